import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { CardList, ColumnsButton } from '../../components/items/CardList';
import { CategoryChips } from '../../components/items/CategoryChips';
import { NoPlace } from '../../components/items/NoPlace';
import { EndOfNearby, WidenButton } from '../../components/items/WidenRadius';
import { SEARCH_PROMPT } from '../../components/items/search-pill';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { AreaChip } from '../../components/location/AreaChip';
import { Button, IconButton } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Icon } from '../../components/ui/Icon';
import { RefreshButton, reloadList } from '../../components/ui/PagedList';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { LaterPart } from '../../components/ui/lazily';
import { useDistance } from '../../hooks/useDistance';
import { useFollowDevice } from '../../hooks/useLocate';
import { useOnline } from '../../hooks/useOnline';
import { selectArea } from '../../store/browsing';
import { newId } from '../../utils/ids';
import { useStyles } from './FeedScreen.styles';
import { NotCached, SavedElsewhere } from './components/CacheNotes';
import { useFeed } from './hooks/useFeed';

export function FeedScreen({ navigation }) {
  const styles = useStyles();
  const { origin, radius } = useSelector(selectArea);
  const [category, setCategory] = useState();
  const feed = useFeed(category);
  const distance = useDistance();
  const online = useOnline();
  const list = useRef(null);
  useScrollToTop(list);
  const follow = useFollowDevice();

  function refresh() {
    follow();
    list.current?.scrollToOffset({ offset: 0, animated: false });
    return origin && reloadList(feed);
  }

  const header = (
    <Stack gap={4}>
      <TabHeader title="Nearby">
        <RefreshButton onPress={refresh} />
        <AreaChip />
      </TabHeader>
      <Row gap={0} style={styles.searchRow}>
        <Touch
          aria-label="Search"
          onPress={() => navigation.navigate('Search', { category })}
          style={styles.search}
        >
          <Icon name="search" tone="onSurfaceVariant" />
          <Text quiet numberOfLines={1}>
            {SEARCH_PROMPT}
          </Text>
        </Touch>
        <IconButton
          name="Map"
          icon="map-outline"
          disabled={!origin}
          onPress={() => navigation.navigate('ResultsMap', { category })}
        />
        <IconButton
          name="Saved"
          icon="heart-outline"
          onPress={() => navigation.navigate('Saved')}
        />
        <ColumnsButton />
      </Row>
      <CategoryChips value={category} onChange={setCategory} />
    </Stack>
  );

  const empty = (
    <EmptyState
      icon="compass-outline"
      title={`No items within ${distance.radius(radius)} yet`}
      body={
        category
          ? 'Try another category, or look a little further.'
          : 'Look a little further, or be the first to lend something here.'
      }
    >
      <WidenButton />
      <Button
        label="List an item"
        kind="link"
        onPress={() => navigation.navigate('UploadItem', { id: newId() })}
      />
      <LaterPart part="WantedNearby" around={origin} most={3} />
    </EmptyState>
  );

  return (
    <Screen wide header={header}>
      {!origin ? (
        <NoPlace />
      ) : online || feed.currentData ? (
        <CardList
          ref={list}
          query={feed}
          about={[origin, category]}
          header={<SavedElsewhere km={feed.savedKmAway} />}
          empty={empty}
          end={<EndOfNearby />}
          onRefresh={refresh}
        />
      ) : (
        <NotCached category={category} onShowAll={() => setCategory()} />
      )}
    </Screen>
  );
}
