import { useEffect } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { covering } from '../../theme';

/** A layer over the whole app. Not a native modal, since iOS cannot open a picker or browser while one closes. */
export function Overlay({ name, onClose, children }) {
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <View
        aria-modal
        aria-label={name}
        onAccessibilityEscape={onClose}
        style={covering}
      >
        {children}
      </View>
    </Portal>
  );
}
