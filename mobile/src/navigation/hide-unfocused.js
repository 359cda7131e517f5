import { useIsFocused } from '@react-navigation/native';
import { Platform, View } from 'react-native';

// A browser would still let the keyboard reach the screens that lie underneath.
function HiddenUnlessFocused({ children }) {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={[{ flex: 1 }, hidden && { visibility: 'hidden' }]}>
      {children}
    </View>
  );
}

/** A navigator's `screenLayout`. */
export const hideUnfocused = ({ children }) => (
  <HiddenUnlessFocused>{children}</HiddenUnlessFocused>
);
