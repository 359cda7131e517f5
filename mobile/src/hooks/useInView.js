import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInFront = () => AppState.currentState === 'active';

/** Whether the member can see this screen: it is on top, and the app is in the foreground. */
export function useInView() {
  const focused = useIsFocused();
  return useSyncExternalStore(subscribe, isInFront) && focused;
}
