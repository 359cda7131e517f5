import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useNextPage } from '../../hooks/useNextPage';
import { useOnline } from '../../hooks/useOnline';
import { useResume } from '../../hooks/useResume';
import { useTabBarRoom } from '../../hooks/useTabBarRoom';
import { GUTTER, HALF_GAP, stylesHook, useColors } from '../../theme';
import { Button, IconButton } from './Button';
import { FailedState } from './EmptyState';
import { ListCell } from './ListCell';
import { Waiting } from './Loaded';
import { Spinner } from './Spinner';
import { Stack } from './Stack';
import { Problem, Text } from './Text';
import { useSideRoom } from './content-width';

const idOf = (entry) => entry.id;

export const useEntries = (data) =>
  useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

export const reloadList = (query) =>
  query.refetch({ refetchCachedPages: false });

/** Browsers have no pull to refresh. */
export const RefreshButton = ({ onPress }) =>
  Platform.OS === 'web' && (
    <IconButton name="Refresh" icon="refresh" onPress={onPress} />
  );

function NextPage({ query }) {
  const styles = useStyles();
  const online = useOnline();
  if (query.isFetching) return <Spinner style={styles.nextLoading} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Stack align="center" style={styles.nextFailed}>
      <Text quiet centre>
        {online
          ? 'The next page could not be loaded.'
          : 'Reconnect to see more.'}
      </Text>
      <Button label="Load more" kind="soft" onPress={query.fetchNextPage} />
    </Stack>
  );
}

/**
 * A recycled list over an infinite query. Loading, empty, failed and
 * next-page-failed each look different. `end` shows after the last entry.
 */
export function PagedList({
  query,
  entries,
  loading,
  empty,
  end,
  header,
  onRefresh = reloadList,
  ...list
}) {
  const styles = useStyles();
  const colors = useColors();
  const online = useOnline();
  const sideRoom = useSideRoom();
  const { room } = useTabBarRoom();
  const [refreshing, setRefreshing] = useState(false);
  const all = useEntries(query.currentData);
  const shown = entries ?? all;
  const onEndReached = useNextPage(query);
  useResume(() => query.isUninitialized || query.refetch());

  async function refresh() {
    setRefreshing(true);
    await onRefresh(query);
    setRefreshing(false);
  }

  const stale = shown && online && query.isError && !query.isFetchNextPageError;
  const nothing = shown ? (
    empty
  ) : query.isError ? (
    <FailedState query={query} />
  ) : (
    (loading ?? <Waiting />)
  );
  return (
    <FlashList
      data={shown}
      CellRendererComponent={ListCell}
      keyExtractor={idOf}
      contentContainerStyle={{
        paddingHorizontal: sideRoom + GUTTER - HALF_GAP,
        paddingBottom: room,
      }}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={2}
      onEndReached={onEndReached}
      refreshControl={
        Platform.OS === 'web' ? undefined : (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={colors.primary}
            colors={[colors.fill]}
          />
        )
      }
      ListHeaderComponent={
        <>
          {header}
          <Problem centre style={styles.stale}>
            {stale && `This may be out of date. ${query.error.message}`}
          </Problem>
        </>
      }
      ListEmptyComponent={nothing}
      ListFooterComponent={
        shown?.length > 0 ? (
          query.hasNextPage ? (
            <NextPage query={query} />
          ) : (
            end
          )
        ) : null
      }
      {...list}
    />
  );
}

const useStyles = stylesHook(() => ({
  nextLoading: { margin: 24 },
  nextFailed: { margin: GUTTER },
  stale: { margin: HALF_GAP },
}));
