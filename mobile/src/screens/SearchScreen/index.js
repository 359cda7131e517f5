import { LIMITS } from '@nearlend/rules/limits';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { itemCalls } from '../../api/items';
import { useFieldBox } from '../../components/form/field-box';
import { CardList } from '../../components/items/CardList';
import { CategoryChips } from '../../components/items/CategoryChips';
import { NoPlace } from '../../components/items/NoPlace';
import { EndOfNearby } from '../../components/items/WidenRadius';
import {
  SEARCH_PROMPT,
  useSearchPill,
} from '../../components/items/search-pill';
import { Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { IconButton } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Spinner } from '../../components/ui/Spinner';
import { Text } from '../../components/ui/Text';
import { useDebounced } from '../../hooks/useDebounced';
import { filtersOf, queryOf } from '../../services/search-filters';
import { searchMade, selectArea } from '../../store/browsing';
import { useColors } from '../../theme';
import { useStyles } from './SearchScreen.styles';
import { FilterChips } from './components/FilterChips';
import { NoResults } from './components/NoResults';
import { RecentSearches } from './components/RecentSearches';

const TYPING_PAUSE_MS = 150;

export function SearchScreen({ navigation, route }) {
  const styles = useStyles();
  const { pill } = useSearchPill();
  const { input } = useFieldBox();
  const colors = useColors();
  const dispatch = useDispatch();
  const area = useSelector(selectArea);
  const filters = filtersOf(route.params);

  const [text, setText] = useState(filters.q ?? '');
  const typed = useDebounced(text, TYPING_PAUSE_MS).trim();
  useEffect(
    () => navigation.setParams({ q: typed || undefined }),
    [navigation, typed],
  );
  const remember = useCallback(
    () => void (typed && dispatch(searchMade(typed))),
    [dispatch, typed],
  );

  // Each search has its own cache entry, so a late answer can never replace a newer one.
  const search = area.origin ? queryOf(filters, area) : skipToken;
  const results = itemCalls.useSearchInfiniteQuery(search);
  // The last results stay up while the next are on their way, so that typing does not flicker.
  const shown = results.isFetching
    ? { ...results, currentData: results.data }
    : results;
  const corrected = shown.currentData?.pages[0].correctedQuery;

  const header = (
    <Stack gap={0}>
      <Row gap={4} style={styles.bar}>
        <IconButton name="Back" icon="arrow-back" onPress={navigation.goBack} />
        <View style={[pill, styles.pill]}>
          {results.isFetching && !results.currentData ? (
            <Spinner size={20} />
          ) : (
            <Icon name="search" tone="onSurfaceVariant" />
          )}
          <TextInput
            role="searchbox"
            aria-label="Search"
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            returnKeyType="search"
            maxLength={LIMITS.searchText}
            placeholder={SEARCH_PROMPT}
            placeholderTextColor={colors.onSurfaceVariant}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() =>
              text.trim() && dispatch(searchMade(text.trim()))
            }
            style={input}
          />
          {text !== '' && (
            <IconButton
              name="Clear the search"
              icon="close-circle"
              onPress={() => setText('')}
            />
          )}
        </View>
      </Row>
      <CategoryChips
        value={filters.category}
        onChange={(category) => navigation.setParams({ category })}
      />
      <FilterChips filters={filters} onChange={navigation.setParams} />
    </Stack>
  );

  return (
    <Screen wide header={header}>
      {area.origin ? (
        <CardList
          query={shown}
          about={[area.origin, filters]}
          onOpen={remember}
          header={
            <>
              {text === '' && <RecentSearches onPick={setText} />}
              {corrected && (
                <Text role="status" quiet style={styles.note}>
                  Showing results for <Text type="strong">{corrected}</Text>
                </Text>
              )}
            </>
          }
          empty={
            <NoResults
              search={search}
              onChange={navigation.setParams}
              onClearWords={() => setText('')}
            />
          }
          end={<EndOfNearby />}
        />
      ) : (
        <NoPlace />
      )}
    </Screen>
  );
}
