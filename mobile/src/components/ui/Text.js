import { Children, useState } from 'react';
import { Platform } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sizeOfType, stylesHook, useColors } from '../../theme';

const LIVE_ROLES = ['alert', 'status'];

const wordsOf = (children) =>
  Children.toArray(children)
    .map((child) => (child.props ? wordsOf(child.props.children) : child))
    .join('');

/** A phone's Text ignores `aria-live`, and its roles announce nothing. */
function LiveText(props) {
  const words = wordsOf(props.children);
  // A message is news from the start, and any other text once it changes.
  const [silent, setSilent] = useState(
    LIVE_ROLES.includes(props.role) ? null : words,
  );
  if (silent !== null && silent !== words) setSilent(null);
  useAnnouncement(silent === null && words);
  return <PaperText accessibilityLiveRegion="polite" {...props} />;
}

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
  const styles = useStyles();
  const color = useColors()[quiet ? 'onSurfaceVariant' : tone];
  const live = props['aria-live'] || LIVE_ROLES.includes(props.role);
  const Words = live && Platform.OS !== 'web' ? LiveText : PaperText;
  return (
    <Words
      variant={type}
      style={[
        styles.text,
        Platform.OS === 'web' && styles.fits,
        centre && styles.centre,
        grow && styles.grow,
        { color },
        props.maxFontSizeMultiplier &&
          sizeOfType(type, props.maxFontSizeMultiplier),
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

const useStyles = stylesHook(() => ({
  text: { flexShrink: 1 },
  // Browsers would otherwise widen a text to its longest word, whatever that pushes out.
  fits: { minWidth: 0, maxWidth: '100%' },
  centre: { textAlign: 'center' },
  grow: { flex: 1 },
}));
