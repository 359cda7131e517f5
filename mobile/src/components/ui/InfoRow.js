import { useIsCramped } from '../../hooks/useRoom';
import { stylesHook, TOUCH } from '../../theme';
import { Icon, IconDisc } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touch } from './Touch';

/** An icon, a title and a line of detail. With `onPress` it leads somewhere. */
export function InfoRow({
  icon,
  title,
  detail,
  end,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const content = (
    <Row gap={12} wrap={isCramped}>
      {!isCramped && <IconDisc name={icon} />}
      <Stack gap={0} grow style={isCramped && styles.words}>
        <Text type="strong">{title}</Text>
        {Boolean(detail) && (
          <Text type="small" quiet>
            {detail}
          </Text>
        )}
      </Stack>
      {end ??
        (onPress && (
          <Icon name="chevron-forward" size={18} tone="onSurfaceVariant" />
        ))}
    </Row>
  );
  return onPress ? (
    <Touch onPress={onPress} style={[styles.target, style]} {...props}>
      {content}
    </Touch>
  ) : (
    content
  );
}

export function RadioRow({ chosen, disabled, end, ...row }) {
  const styles = useStyles();
  const mark = (
    <Icon
      name={chosen ? 'radio-button-on' : 'radio-button-off'}
      size={22}
      tone={chosen ? 'primary' : 'onSurfaceVariant'}
    />
  );
  return (
    <InfoRow
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      end={end || mark}
      style={disabled && styles.disabled}
      {...row}
    />
  );
}

const useStyles = stylesHook(() => ({
  target: { minHeight: TOUCH, justifyContent: 'center', borderRadius: 8 },
  words: { minWidth: '70%' },
  disabled: { opacity: 0.6 },
}));
