import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

// Route params go into the web address, so the card travels beside them.
let lastOpened = null;

/** The card that led to an item, so that its screen can draw before the item has loaded. */
export const cardThatOpened = (id) =>
  lastOpened?.id === id ? lastOpened : null;

export function useOpenItem() {
  const navigation = useNavigation();
  return useCallback(
    (card) => {
      lastOpened = card;
      navigation.push('ItemDetail', { id: card.id });
    },
    [navigation],
  );
}
