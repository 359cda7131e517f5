import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { stylesHook } from '../../theme';
import { IconButton } from '../ui/Button';
import { Overlay } from '../ui/Overlay';
import { Carousel } from './Carousel';

/** Photos whole, on the full screen. */
export function PhotoViewer({ onClose, ...carousel }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay name="Photos" onClose={onClose}>
      <View style={[styles.page, { paddingBottom: bottom }]}>
        <Carousel {...carousel} fit="contain" style={styles.photos} />
        <IconButton
          name="Close"
          icon="close"
          kind="scrim"
          style={[styles.close, { top: top + 12 }]}
          onPress={onClose}
        />
      </View>
    </Overlay>
  );
}

const useStyles = stylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.photoGround },
  photos: { flex: 1 },
  close: { position: 'absolute', left: 12 },
}));
