import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** A size can be reported after its row has gone, and FlashList throws if the list has shrunk meanwhile. */
export function ListCell({ onLayout, ref, style, children }) {
  const listener = useRef(null);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => void (listener.current = null);
  }, [onLayout]);
  return (
    <View
      ref={ref}
      style={style}
      onLayout={(event) => listener.current?.(event)}
    >
      {children}
    </View>
  );
}
