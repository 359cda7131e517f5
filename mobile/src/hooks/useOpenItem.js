import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** `from` and `to` are the days chosen in Search, which travel on to the request form. */
export function useOpenItem({ from, to } = {}) {
  const navigation = useNavigation();
  return useCallback(
    ({ id }) => navigation.push('ItemDetail', { id, from, to }),
    [from, navigation, to],
  );
}
