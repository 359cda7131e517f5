import { useCallback } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useOpenItem } from '../../hooks/useOpenItem';
import { HALF_GAP, stylesHook, WIDTH } from '../../theme';
import { PagedList } from '../ui/PagedList';
import { Row } from '../ui/Stack';
import { CardSkeleton, ItemCard } from './ItemCard';

const NARROWEST_CARD = 330;

const typeOf = (row) => (row.heading ? 'heading' : 'card');

function spanHeadings(layout, row, index, columns) {
  layout.span = row.heading ? columns : 1;
}

function useColumns() {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(
    1,
    Math.floor(Math.min(width, WIDTH.wide) / (NARROWEST_CARD * fontScale)),
  );
}

export function CardSkeletons() {
  const { cell } = useStyles();
  const columns = useColumns();
  return (
    <Row wrap gap={0} role="progressbar" aria-label="Loading items">
      {Array.from({ length: 3 * columns }, (_, index) => (
        <View key={index} style={{ width: `${100 / columns}%` }}>
          <CardSkeleton style={cell} />
        </View>
      ))}
    </Row>
  );
}

/**
 * Item cards: one column on a phone, and a grid in a wide window. When `about` changes,
 * it starts from the top. An entry `{ id, heading }` draws that element across the grid.
 */
export function CardList({ about, dates, onOpen, ...list }) {
  const { cell } = useStyles();
  const openItem = useOpenItem(dates);
  const open = useCallback(
    (card) => {
      onOpen?.();
      openItem(card);
    },
    [onOpen, openItem],
  );
  const renderItem = useCallback(
    ({ item }) =>
      item.heading ?? <ItemCard card={item} onOpen={open} style={cell} />,
    [cell, open],
  );
  return (
    <PagedList
      key={JSON.stringify(about)}
      numColumns={useColumns()}
      drawDistance={600}
      renderItem={renderItem}
      getItemType={typeOf}
      overrideItemLayout={spanHeadings}
      loading={<CardSkeletons />}
      {...list}
    />
  );
}

const useStyles = stylesHook(() => ({
  cell: { margin: HALF_GAP, marginVertical: 8, flexGrow: 1 },
}));
