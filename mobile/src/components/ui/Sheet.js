import {
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { countTap } from '../../services/double-taps';
import {
  column,
  covering,
  GUTTER,
  raised,
  RADIUS,
  stylesHook,
  WIDTH,
} from '../../theme';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Row } from './Stack';
import { Heading } from './Text';

/** A bottom sheet on a phone, and a centred dialog in a wide window. */
export function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width > WIDTH.readable;
  return (
    <Overlay name={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, wide && styles.centre]}
      >
        <View
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) =>
            countTap('backdrop', event) && onClose()
          }
        />
        <View
          style={[
            styles.sheet,
            !wide && styles.docked,
            { marginTop: insets.top + GUTTER, paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <Heading grow>{title}</Heading>
            <IconButton name="Close" icon="close" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = stylesHook((colors) => ({
  frame: { flex: 1, justifyContent: 'flex-end' },
  centre: { justifyContent: 'center' },
  backdrop: { ...covering, backgroundColor: colors.backdrop },
  sheet: { ...raised(colors, RADIUS.feedCard), ...column(460), flexShrink: 1 },
  docked: {
    maxWidth: WIDTH.readable,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
  },
  header: { paddingLeft: GUTTER, paddingRight: 6, paddingTop: 8 },
  content: { padding: GUTTER, paddingTop: 8, gap: 16 },
}));
