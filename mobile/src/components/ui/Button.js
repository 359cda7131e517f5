import { Platform, View } from 'react-native';
import {
  Button as PaperButton,
  IconButton as PaperIconButton,
} from 'react-native-paper';
import { RECONNECT_TO_CONTINUE } from '../../api/events';
import { useAction } from '../../hooks/useAction';
import { useTap } from '../../hooks/useTap';
import {
  covering,
  RADIUS,
  sizeOfType,
  stylesHook,
  TOUCH,
  TYPE,
  useColors,
} from '../../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const AWAITS_ANSWER = 'Reconnect to see if this went through';

// Paper's label is one line, so large text may grow it only until it fills a small phone.
const LETTERS_IN_A_LINE = 30;

const TONES = {
  main: 'onFill',
  plain: 'onSurface',
  soft: 'primary',
  danger: 'error',
  link: 'primary',
  scrim: 'onScrim',
  bare: 'onSurface',
};

// Paper's Button has no prop for the busy state.
const sayBusy = (isBusy) =>
  Platform.OS === 'web'
    ? { touchableRef: (element) => element?.setAttribute('aria-busy', isBusy) }
    : { accessibilityHint: isBusy ? 'Busy' : undefined };

/** `onPress` may be async. Mark a button that changes anything on the server with `writes`. */
export function Button({
  label,
  name = label,
  icon,
  kind = 'main',
  large,
  note,
  ...action
}) {
  const styles = useStyles();
  const { press, isBusy, isDisabled, needsConnection } = useAction(action);
  const tap = useTap(name, press);
  const isMain = kind === 'main';
  const isLarge = large ?? isMain;
  const tone = TONES[kind];
  const color = useColors()[tone];
  const offlineNote = isBusy ? AWAITS_ANSWER : isMain && RECONNECT_TO_CONTINUE;
  const shownNote = (needsConnection && offlineNote) || note;
  const mostScale = Math.max(
    1,
    (LETTERS_IN_A_LINE - (icon ? 3 : 0)) / label.length,
  );
  const drawIcon = () => (
    <View style={isBusy && styles.hidden}>
      <Icon name={icon} size={18} tone={tone} />
    </View>
  );

  return (
    <View style={styles.holder}>
      <View style={isDisabled ? styles.disabled : isMain && styles.glow}>
        <PaperButton
          mode="contained"
          compact
          icon={icon && drawIcon}
          textColor={color}
          accessibilityLabel={name}
          {...sayBusy(isBusy)}
          maxFontSizeMultiplier={mostScale}
          disabled={isDisabled}
          onPress={tap}
          style={[styles.button, styles[kind]]}
          contentStyle={[
            styles.content,
            icon && styles.withIcon,
            isLarge && styles.large,
            kind === 'plain' && styles.outlined,
          ]}
          labelStyle={[
            styles.label,
            isLarge && styles.largeLabel,
            sizeOfType(isLarge ? 'strong' : 'label', mostScale),
            isBusy && styles.hidden,
            { color },
          ]}
        >
          {label}
        </PaperButton>
        {isBusy && <Spinner tone={tone} style={styles.spinner} />}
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
  const tap = useTap(name, press);
  const tone = TONES[kind];
  return (
    <PaperIconButton
      icon={() =>
        isBusy ? (
          <Spinner tone={tone} />
        ) : (
          <Icon name={icon} size={22} tone={tone} />
        )
      }
      accessibilityLabel={name}
      // It is a full target already, and must not reach over its neighbours.
      hitSlop={0}
      disabled={isDisabled}
      onPress={tap}
      style={[styles.round, styles[kind], isDisabled && styles.disabled, style]}
      contentStyle={styles.circle}
    />
  );
}

const useStyles = stylesHook((colors) => ({
  holder: { gap: 4, maxWidth: '100%' },
  button: { borderRadius: RADIUS.button },
  content: { minHeight: TOUCH, paddingHorizontal: 14, gap: 8 },
  withIcon: { paddingLeft: 6 },
  large: { minHeight: 52 },
  outlined: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, marginHorizontal: 0, marginVertical: 8 },
  largeLabel: TYPE.strong,
  spinner: { ...covering, pointerEvents: 'none' },
  round: { width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2, margin: 0 },
  circle: { borderRadius: TOUCH / 2 },
  hidden: { opacity: 0 },
  disabled: { opacity: 0.45 },
  glow: { borderRadius: RADIUS.button, boxShadow: `0 4px 14px ${colors.glow}` },
  main: { backgroundColor: colors.fill },
  plain: { backgroundColor: colors.surface },
  soft: { backgroundColor: colors.primaryContainer },
  danger: { backgroundColor: colors.errorContainer },
  link: { backgroundColor: 'transparent' },
  scrim: { backgroundColor: colors.scrim },
}));
