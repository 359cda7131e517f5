import { View } from 'react-native';
import { GUTTER, stylesHook, TOUCH } from '../../theme';
import { IconButton } from '../ui/Button';
import { Row } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';

export function TabHeader({ title, children }) {
  const styles = useStyles();
  return (
    <Row wrap spread gap={0} style={styles.tab}>
      <Heading level={1} type="title">
        {title}
      </Heading>
      <Row gap={2} style={styles.shrinks}>
        {children}
      </Row>
    </Row>
  );
}

/** A `modal` has a cross where a pushed screen has an arrow. */
export function Header({ title, subtitle, modal, onBack, children }) {
  const styles = useStyles();
  return (
    <Row gap={4} style={styles.bar}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            name={modal ? 'Close' : 'Back'}
            icon={modal ? 'close' : 'arrow-back'}
            onPress={onBack}
          />
        )}
      </View>
      <View style={styles.shrinks}>
        <Heading level={1} centre numberOfLines={1}>
          {title}
        </Heading>
        {Boolean(subtitle) && (
          <Text type="caption" quiet centre numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.side, children && styles.end]}>{children}</View>
    </Row>
  );
}

const useStyles = stylesHook(() => ({
  tab: {
    minHeight: 68,
    paddingHorizontal: GUTTER,
    paddingTop: 16,
    paddingBottom: 8,
  },
  bar: { minHeight: 56, paddingHorizontal: 6 },
  shrinks: { flexShrink: 1 },
  side: { flex: 1, minWidth: TOUCH },
  end: { alignItems: 'flex-end', minWidth: 'auto' },
}));
