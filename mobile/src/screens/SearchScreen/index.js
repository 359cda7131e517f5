import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { searchCalls } from '../../api/search';
import { CardSkeletons } from '../../components/items/CardList';
import { CategoryChips } from '../../components/items/CategoryChips';
import { NoPlace } from '../../components/items/NoPlace';
import { Screen } from '../../components/layout/Screen';
import { IconButton } from '../../components/ui/Button';
import { Row, Stack } from '../../components/ui/Stack';
import { useDatesTotal } from '../../hooks/useDatesTotal';
import { useDebounced } from '../../hooks/useDebounced';
import { filtersOf, queryOf } from '../../services/search-filters';
import { searchMade, selectArea } from '../../store/browsing';
import { useStyles } from './SearchScreen.styles';
import { FilterChips } from './components/FilterChips';
import { NoResults } from './components/NoResults';
import { RecentSearches } from './components/RecentSearches';
import { Results } from './components/Results';
import { ResultsBar } from './components/ResultsBar';
import { SearchBox } from './components/SearchBox';
import { Suggestions } from './components/Suggestions';

const TYPING_PAUSE_MS = 150;

export function SearchScreen({ navigation, route }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const area = useSelector(selectArea);
  const filters = filtersOf(route.params);
  const { q = '', from, to } = filters;
  const totalOf = useDatesTotal(filters);

  const [text, setText] = useState(q);
  const [submitted, setSubmitted] = useState(q);
  const typed = useDebounced(text, TYPING_PAUSE_MS).trim();
  useEffect(
    () => navigation.setParams({ q: typed || undefined }),
    [navigation, typed],
  );
  const remember = useCallback(
    () => void (typed && dispatch(searchMade(typed))),
    [dispatch, typed],
  );
  function submit(words) {
    setText(words);
    setSubmitted(words);
    if (words.trim()) dispatch(searchMade(words.trim()));
    Keyboard.dismiss();
  }

  // Each search has its own cache entry, so a late answer can never replace a newer one.
  const search = area.origin ? queryOf(filters, area) : skipToken;
  const results = searchCalls.useSearchInfiniteQuery(search);
  // The last cards stay up while the next are on their way, so that typing does not flicker.
  const shown = results.isFetching
    ? { ...results, currentData: results.data }
    : results;
  const isAwaited =
    results.isFetching || text.trim() !== (route.params?.q ?? '');

  const header = (
    <Stack gap={0}>
      <Row gap={4} style={styles.bar}>
        <IconButton name="Back" icon="arrow-back" onPress={navigation.goBack} />
        <SearchBox
          text={text}
          busy={results.isFetching && !results.currentData}
          onChange={setText}
          onSubmit={() => submit(text)}
        />
      </Row>
      {area.origin && q !== '' && text !== submitted && (
        <Suggestions search={search} onPick={submit} />
      )}
      <CategoryChips
        value={filters.category}
        onChange={(category) => navigation.setParams({ category })}
      />
      <FilterChips filters={filters} onChange={navigation.setParams} />
    </Stack>
  );
  const nothing = (
    <NoResults
      search={search}
      onChange={navigation.setParams}
      onClearWords={() => setText('')}
    />
  );

  return (
    <Screen wide header={header}>
      {area.origin ? (
        <Results
          query={shown}
          about={[area.origin, filters]}
          dates={{ from, to }}
          onOpen={remember}
          header={
            <>
              {text === '' && <RecentSearches onPick={submit} />}
              {shown.currentData?.pages[0].items.length > 0 && (
                <ResultsBar
                  search={search}
                  page={results.currentData?.pages[0]}
                  onMap={() => navigation.navigate('ResultsMap', filters)}
                />
              )}
            </>
          }
          extrasOf={from && ((card) => ({ note: totalOf(card) }))}
          empty={isAwaited ? <CardSkeletons /> : nothing}
        />
      ) : (
        <NoPlace />
      )}
    </Screen>
  );
}
