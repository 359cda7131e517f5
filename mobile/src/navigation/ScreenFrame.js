import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useReducer } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CountWrites, WritesUnderWay } from '../hooks/screen-writes';
import { raiseShield } from '../services/double-taps';

function ScreenFrame({ children }) {
  const focused = useIsFocused();
  const [writes, countWrites] = useReducer((sum, change) => sum + change, 0);
  useLayoutEffect(() => raiseShield(), [focused]);
  // A browser would still let the keyboard reach the screens that lie underneath.
  const hidden = !focused && Platform.OS === 'web';
  return (
    <CountWrites.Provider value={countWrites}>
      <WritesUnderWay.Provider value={writes}>
        <View style={[styles.frame, hidden && styles.hidden]}>{children}</View>
      </WritesUnderWay.Provider>
    </CountWrites.Provider>
  );
}

/** A navigator's `screenLayout`. A screen that a toast or link turns to another booking or item starts afresh. */
export const frameScreen = ({ route, children }) => (
  <ScreenFrame key={route.params?.id}>{children}</ScreenFrame>
);

const styles = StyleSheet.create({
  frame: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
