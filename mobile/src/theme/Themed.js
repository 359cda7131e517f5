import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { THEMES } from './themes';

export function Themed({ children }) {
  const choice = useSelector((state) => state.device.appearance);
  const system = useColorScheme();
  const theme = THEMES[choice] ?? THEMES[system] ?? THEMES.dark;
  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
