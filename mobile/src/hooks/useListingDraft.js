import { useDispatch, useSelector } from 'react-redux';
import { selectLastPin } from '../services/listing/defaults';
import { isInDoubt } from '../services/listing/failures';
import { selectListing } from '../services/listing/select-listing';
import { applyChanges, discardDraft } from '../services/listing/settle';
import { selectProgress, selectStoredDraft } from '../store/drafts';
import { useSuggestedCategory } from './useSuggestedCategory';

/** The draft of a new listing or, given `item`, of an edit to it. */
export function useListingDraft(name, item) {
  const dispatch = useDispatch();
  const stored = useSelector((state) => selectStoredDraft(state, name));
  const suggestion = useSuggestedCategory(
    item || stored?.category ? '' : stored?.title,
  );
  const listing = useSelector((state) =>
    selectListing(state, name, item, suggestion.category),
  );
  const lastPin = useSelector(selectLastPin);
  const progress = useSelector((state) => selectProgress(state, name));
  const mayHaveArrived = useSelector((state) => isInDoubt(state, name));

  const { category, ...others } = listing.problems;

  return {
    ...listing,
    name,
    progress,
    isPublishing: Boolean(progress.runId),
    mayHaveArrived,
    // A run waits for the suggestion, so a category that is on its way is not missing.
    problems: suggestion.isAwaited ? others : listing.problems,
    pinIsRemembered: !listing.draft.pin && Boolean(lastPin),
    change: (changes) => dispatch(applyChanges(name, item, changes)),
    discard: () => dispatch(discardDraft(name)),
  };
}
