import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { THEMES } from './themes';

export function Themed({ children }) {
  const choice = useSelector((state) => state.device.appearance);
  const system = useColorScheme();
  const theme = THEMES[choice] ?? THEMES[system] ?? THEMES.dark;
  // Pickers, keyboards and the share sheet are the system's, and follow only this.
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(choice in THEMES ? choice : 'unspecified');
  }, [choice]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
