import {
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { countTap } from '../../services/double-taps';
import { GUTTER, raised, RADIUS, stylesHook, WIDTH } from '../../theme';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Row } from './Stack';
import { Heading } from './Text';

/** A bottom sheet on a phone, and a centred dialog in a wide window. */
export function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const wide = useWindowDimensions().width > WIDTH.readable;
  // Paper stops a dialog at the home bar, and a sheet goes on under it.
  const docked = [
    styles.docked,
    { marginBottom: -bottom, paddingBottom: bottom },
  ];

  return (
    <Overlay name={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Dialog
            visible
            onDismiss={(event) => countTap('backdrop', event) && onClose()}
            style={[styles.sheet, wide ? styles.centred : docked]}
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
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = stylesHook((colors) => ({
  fill: { flex: 1 },
  sheet: {
    ...raised(colors, RADIUS.feedCard),
    flexShrink: 1,
    marginHorizontal: 0,
  },
  centred: { width: 460, alignSelf: 'center', marginTop: GUTTER },
  docked: {
    marginTop: 'auto',
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
  },
  header: { marginTop: 8, paddingLeft: GUTTER, paddingRight: 6 },
  content: { padding: GUTTER, paddingTop: 8, gap: 16 },
}));
