import { distanceKm } from '@nearlend/rules/geography';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { searchCalls } from '../../../api/search';
import { CardSkeleton, ItemCard } from '../../../components/items/ItemCard';
import { useEntries } from '../../../components/ui/PagedList';
import { Problem } from '../../../components/ui/Text';
import { useDatesTotal } from '../../../hooks/useDatesTotal';
import { useNextPage } from '../../../hooks/useNextPage';
import { useOpenItem } from '../../../hooks/useOpenItem';
import { useRoom } from '../../../hooks/useRoom';
import { queryOf } from '../../../services/search-filters';
import { selectArea } from '../../../store/browsing';
import { HALF_GAP } from '../../../theme';
import { useStyles } from '../ResultsMapScreen.styles';

// The next public point is at least ten times as far.
const SAME_POINT_KM = 0.02;
const WIDEST_CARD = 320;
const ABOVE_CREDITS = 24;

/** A card for each item at the pin, in a row to swipe. */
export function ItemsAtPin({ pin: { lat, lng }, filters }) {
  const styles = useStyles();
  const { origin } = useSelector(selectArea);
  const open = useOpenItem(filters);
  const totalOf = useDatesTotal(filters);
  const query = searchCalls.useSearchInfiniteQuery(
    queryOf(filters, { origin: { lat, lng }, radius: SAME_POINT_KM }),
  );
  const cards = useEntries(query.currentData);
  const wantNextPage = useNextPage(query);
  // The next card shows its edge.
  const width = Math.min(WIDEST_CARD, 0.78 * useRoom().width);
  const bottom = useSafeAreaInsets().bottom + ABOVE_CREDITS;
  const problem = cards
    ? cards.length === 0 && 'This is no longer listed.'
    : query.error?.message;

  const renderItem = ({ item }) => (
    <ItemCard
      card={{ ...item, distanceKm: origin && distanceKm(origin, { lat, lng }) }}
      note={totalOf(item)}
      onOpen={open}
      style={[styles.card, { width }]}
    />
  );
  return (
    <View style={[styles.chosen, { bottom }]}>
      <Problem style={[styles.message, styles.alone]}>{problem}</Problem>
      {!cards && !problem && (
        <CardSkeleton style={[styles.card, styles.alone, { width }]} />
      )}
      <FlatList
        horizontal
        data={cards}
        renderItem={renderItem}
        snapToInterval={width + 2 * HALF_GAP}
        decelerationRate="fast"
        onEndReached={wantNextPage}
        style={styles.row}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}
