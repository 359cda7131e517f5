import { Text as PaperText } from 'react-native-paper';
import { useColors } from '../../theme';

/** `type` is a step of the type scale, and `tone` a colour role. */
export function Text({
  type = 'body',
  tone = 'onSurface',
  quiet,
  centre,
  grow,
  style,
  ...props
}) {
  const color = useColors()[quiet ? 'onSurfaceVariant' : tone];
  return (
    <PaperText
      variant={type}
      style={[
        { color, flexShrink: 1 },
        centre && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export const Heading = ({ level = 2, ...props }) => (
  <Text role="heading" aria-level={level} type="heading" {...props} />
);

/** Announced by screen readers when it appears. */
export const Problem = ({ children, ...props }) =>
  children ? (
    <Text role="alert" aria-live="polite" type="small" tone="error" {...props}>
      {children}
    </Text>
  ) : null;
