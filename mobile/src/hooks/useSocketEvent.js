import { useEffect } from 'react';
import { socket } from '../services/connection/socket';
import { useLatest } from './useLatest';

export function useSocketEvent(event, onEvent) {
  const latest = useLatest(onEvent);
  useEffect(() => {
    const listener = (payload) => latest.current(payload);
    socket.on(event, listener);
    return () => void socket.off(event, listener);
  }, [event, latest]);
}
