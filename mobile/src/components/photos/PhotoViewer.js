import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../theme';
import { IconButton } from '../ui/Button';
import { Overlay } from '../ui/Overlay';
import { Carousel } from './Carousel';

/** Photos whole, on the full screen. */
export function PhotoViewer({ onClose, ...carousel }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay name="Photos" onClose={onClose}>
      <View
        style={{
          flex: 1,
          paddingBottom: bottom,
          backgroundColor: useColors().photoGround,
        }}
      >
        <Carousel {...carousel} fit="contain" style={{ flex: 1 }} />
        <IconButton
          name="Close"
          icon="close"
          kind="scrim"
          style={{ position: 'absolute', top: top + 12, left: 12 }}
          onPress={onClose}
        />
      </View>
    </Overlay>
  );
}
