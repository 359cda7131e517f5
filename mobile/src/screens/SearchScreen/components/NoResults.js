import { searchCalls } from '../../../api/search';
import { WidenButton } from '../../../components/items/WidenRadius';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useDistance } from '../../../hooks/useDistance';
import { KeepSearch } from './KeepSearch';

/** Offers only the changes that the server says would find something. */
export function NoResults({ search, onChange, onClearWords }) {
  const { currentData: loosenings } = searchCalls.useLooseningsQuery(search);
  const distance = useDistance();
  const offers = {
    maxPrice: ['Remove the max price', () => onChange({ maxPrice: undefined })],
    dates: [
      'Search any dates',
      () => onChange({ from: undefined, to: undefined }),
    ],
    priceUnit: ['Allow any unit', () => onChange({ priceUnit: undefined })],
    category: [
      'Search all categories',
      () => onChange({ category: undefined }),
    ],
    sort: ['Show partial matches', () => onChange({ sort: undefined })],
    q: ['Clear the words', onClearWords],
  };
  const body =
    loosenings?.length === 0
      ? 'Try other words, fewer filters, or another place.'
      : 'Be told when one is listed, or make one change that finds something.';

  return (
    <EmptyState
      icon="search-outline"
      title={`Nothing matches within ${distance.radius(search.radius)}`}
      body={loosenings ? body : ' '}
    >
      <KeepSearch search={search} large />
      {loosenings?.map((name) =>
        offers[name] ? (
          <Button
            key={name}
            label={offers[name][0]}
            kind="soft"
            onPress={offers[name][1]}
          />
        ) : (
          <WidenButton key={name} kind="soft" />
        ),
      )}
    </EmptyState>
  );
}
