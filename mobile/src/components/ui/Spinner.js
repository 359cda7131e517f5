import { ActivityIndicator } from 'react-native';
import { useColors } from '../../theme';

export const Spinner = ({ tone = 'primary', ...props }) => (
  <ActivityIndicator
    aria-label="Loading"
    color={useColors()[tone]}
    {...props}
  />
);
