import { useCallback } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useRoom } from '../../hooks/useRoom';
import { columnsChosen } from '../../store/device';
import { HALF_GAP, stylesHook, WIDTH } from '../../theme';
import { IconButton } from '../ui/Button';
import { PagedList } from '../ui/PagedList';
import { Row } from '../ui/Stack';
import { CardSkeleton, ItemCard } from './ItemCard';

const NARROWEST_CARD = 330;

const typeOf = (row) => (row.heading ? 'heading' : 'card');

function spanHeadings(layout, row, index, columns) {
  layout.span = row.heading ? columns : 1;
}

/** Where one card fills the width, the member `mayHalve` it, and the cards are then `narrow`. */
function useColumns() {
  const { width, textScale } = useRoom();
  const wantsTwo = useSelector((state) => state.device.twoColumns);
  const fitting = Math.min(width, WIDTH.wide) / (NARROWEST_CARD * textScale);
  const mayHalve = fitting < 2 && fitting > 0.7;
  const narrow = mayHalve && wantsTwo;
  return {
    mayHalve,
    narrow,
    columns: narrow ? 2 : Math.max(1, Math.floor(fitting)),
  };
}

export function ColumnsButton() {
  const dispatch = useDispatch();
  const { mayHalve, narrow } = useColumns();
  return (
    mayHalve && (
      <IconButton
        name={narrow ? 'Show one column' : 'Show two columns'}
        icon={narrow ? 'square-outline' : 'grid-outline'}
        onPress={() => dispatch(columnsChosen(!narrow))}
      />
    )
  );
}

export function CardSkeletons() {
  const { cell } = useStyles();
  const { columns } = useColumns();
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
 * `extrasOf(card)` gives more of a card's props.
 */
export function CardList({ about, dates, onOpen, extrasOf, ...list }) {
  const { cell } = useStyles();
  const { columns, narrow } = useColumns();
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
      item.heading ?? (
        <ItemCard
          card={item}
          narrow={narrow}
          onOpen={open}
          style={cell}
          {...extrasOf?.(item)}
        />
      ),
    [cell, extrasOf, narrow, open],
  );
  return (
    <PagedList
      key={JSON.stringify([about, narrow])}
      numColumns={columns}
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
