import { View } from 'react-native';
import { RECONNECT_TO_CONTINUE } from '../../api/events';
import { useAction } from '../../hooks/useAction';
import { centred, covering, RADIUS, stylesHook, TOUCH } from '../../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touch } from './Touch';

const AWAITS_ANSWER = 'Reconnect to see if this went through';

const TONES = {
  main: 'onFill',
  plain: 'onSurface',
  soft: 'primary',
  danger: 'error',
  link: 'primary',
  scrim: 'onScrim',
  bare: 'onSurface',
};

/** `onPress` may be async. Mark a button that changes anything on the server with `writes`. */
export function Button({
  label,
  name = label,
  icon,
  kind = 'main',
  large = kind === 'main',
  grow,
  note,
  ...action
}) {
  const styles = useStyles();
  const { press, isBusy, isDisabled, needsConnection } = useAction(action);
  const tone = TONES[kind];
  const offlineNote = isBusy
    ? AWAITS_ANSWER
    : kind === 'main' && RECONNECT_TO_CONTINUE;
  const shownNote = (needsConnection && offlineNote) || note;
  return (
    <View style={[styles.holder, grow && { flex: Number(grow) }]}>
      <View
        style={[
          kind === 'main' && !isDisabled && styles.glow,
          isDisabled && styles.disabled,
        ]}
      >
        <Touch
          aria-label={name}
          aria-busy={isBusy}
          disabled={isDisabled}
          onPress={press}
          style={[styles.button, large && styles.large, styles[kind]]}
        >
          <View style={[styles.content, isBusy && styles.hidden]}>
            {icon && <Icon name={icon} size={18} tone={tone} />}
            <Text type={large ? 'strong' : 'label'} tone={tone} centre>
              {label}
            </Text>
          </View>
          {isBusy && <Spinner tone={tone} style={covering} />}
        </Touch>
      </View>
      {Boolean(shownNote) && (
        <Text type="caption" quiet centre>
          {shownNote}
        </Text>
      )}
    </View>
  );
}

export function IconButton({ name, icon, kind = 'bare', style, ...action }) {
  const styles = useStyles();
  const { press, isBusy, isDisabled } = useAction(action);
  return (
    <Touch
      aria-label={name}
      disabled={isDisabled}
      onPress={press}
      style={[styles.round, styles[kind], isDisabled && styles.disabled, style]}
    >
      {isBusy ? (
        <Spinner tone={TONES[kind]} />
      ) : (
        <Icon name={icon} size={22} tone={TONES[kind]} />
      )}
    </Touch>
  );
}

const useStyles = stylesHook((colors) => ({
  holder: { gap: 4, flexShrink: 1 },
  button: {
    ...centred,
    minHeight: TOUCH,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  large: { minHeight: 52 },
  round: { ...centred, width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2 },
  content: { ...centred, flexDirection: 'row', gap: 8, maxWidth: '100%' },
  hidden: { opacity: 0 },
  disabled: { opacity: 0.45 },
  glow: { borderRadius: RADIUS.button, boxShadow: `0 4px 14px ${colors.glow}` },
  main: { backgroundColor: colors.fill },
  plain: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  soft: { backgroundColor: colors.primaryContainer },
  danger: { backgroundColor: colors.errorContainer },
  scrim: { backgroundColor: colors.scrim },
}));
