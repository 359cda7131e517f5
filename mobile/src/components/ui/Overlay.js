import { useEffect } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useTapShield } from '../../hooks/useTapShield';
import { covering } from '../../theme';
import { useIsTopOverlay } from './open-overlays';

/** A layer over the whole app. Not a native modal, since iOS cannot open a picker or browser while one closes. */
export function Overlay({ name, onClose, children }) {
  const onTop = useIsTopOverlay();
  useTapShield();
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
        accessibilityViewIsModal
        aria-hidden={!onTop}
        aria-label={name}
        onAccessibilityEscape={onClose}
        style={covering}
      >
        {children}
      </View>
    </Portal>
  );
}
