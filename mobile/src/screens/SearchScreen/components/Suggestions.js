import { searchCalls } from '../../../api/search';
import { ChipRow } from '../../../components/ui/Chip';
import { SearchChips } from './SearchChips';

/** The last suggestions stay up while the next are on their way, so that the rows below do not jump. */
export function Suggestions({
  search: { lat, lng, radius, category, q },
  onPick,
}) {
  const query = searchCalls.useSearchSuggestionsQuery({
    lat,
    lng,
    radius,
    category,
    q,
  });
  const { suggestions = [] } =
    (query.isFetching ? query.data : query.currentData) ?? {};
  return (
    suggestions.length > 0 && (
      <ChipRow role="group" aria-label="Suggestions">
        <SearchChips searches={suggestions} icon="search" onPick={onPick} />
      </ChipRow>
    )
  );
}
