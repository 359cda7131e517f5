import { View } from 'react-native';
import { Portal } from 'react-native-paper';

export const TapCatcher = ({ box }) => (
  <Portal>
    <View
      testID="tap-shield"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={box}
    />
  </Portal>
);
