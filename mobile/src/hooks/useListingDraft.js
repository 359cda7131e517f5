import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { blankDraft, draftOfItem, readDraft } from '../services/listing/draft';
import { discardDraft, publishDraft } from '../services/listing/publish';
import { selectHome } from '../store/browsing';
import { draftChanged, draftName } from '../store/drafts';
import { selectUser } from '../store/session';
import { useLatest } from './useLatest';
import { useMoney } from './useMoney';

/** The draft of a new listing or, given `item`, of an edit to it. */
export function useListingDraft(item) {
  const dispatch = useDispatch();
  const money = useMoney();
  const userId = useSelector(selectUser).id;
  const name = draftName(userId, item?.id);

  const saved = useSelector((state) => state.drafts.byName[name]);
  const isSaved = Boolean(saved);
  // Made afresh after a discard, so that a request id is never used for two listings.
  const start = useMemo(
    () => (isSaved ? null : item ? draftOfItem(item) : blankDraft()),
    [item, isSaved],
  );
  const draft = saved ?? start;

  const lastPin = useSelector((state) => state.drafts.lastPins[userId]);
  const home = useSelector(selectHome);
  const defaultPin = lastPin ?? home;

  const { fields, problems } = readDraft(draft, {
    defaultPin,
    parsePrice: money.parse,
  });
  const latest = useLatest({ draft, fields, problems });

  return {
    draft,
    fields,
    problems,
    isSaved,
    pin: draft.pin ?? defaultPin,
    pinIsRemembered: !draft.pin && Boolean(lastPin),
    change: (changes) =>
      dispatch(draftChanged({ name, start: draft, changes })),
    latestDraft: () => latest.current.draft,
    discard: () => dispatch(discardDraft(name)),
    publish: () =>
      dispatch(
        publishDraft({ name, itemId: item?.id, current: () => latest.current }),
      ),
  };
}
