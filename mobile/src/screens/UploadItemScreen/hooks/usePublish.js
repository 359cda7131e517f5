import { REFUSALS } from '@nearlend/rules/refusals';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useLatest } from '../../../hooks/useLatest';
import { useListingErrors } from '../../../hooks/useListingErrors';
import { usePayoutsFirst } from '../../../hooks/usePayoutsFirst';
import { useStoreEvent } from '../../../hooks/useStoreEvent';
import {
  publishDraft,
  stopPublishing,
} from '../../../services/listing/publish';
import { draftFinished, draftRemoved, runEnded } from '../../../store/drafts';
import { selectUser } from '../../../store/session';

const lacksPayouts = (failure) =>
  failure?.code === REFUSALS.PAYOUTS_REQUIRED.code;

/**
 * Publishes a listing from `useListingDraft`, or follows a run that is under way. Problems
 * show from the first try on, and `onProblems` is told the fields so that it can scroll to them.
 */
export function usePublish(listing, { onProblems, onDone }) {
  const {
    name,
    item,
    problems,
    progress: { failure },
  } = listing;
  const dispatch = useDispatch();
  const offerPayouts = usePayoutsFirst();
  const hasPayouts = useSelector((state) => selectUser(state)?.payoutsEnabled);
  const [errors, setTried] = useListingErrors(listing);

  const showErrors = useLatest(() => onProblems(Object.keys(errors)));
  useEffect(() => {
    if (failure) showErrors.current();
  }, [failure, showErrors]);

  useStoreEvent(draftFinished, (ended) => ended === name && onDone());
  useStoreEvent(draftRemoved, (ended) => ended === name && setTried(false));
  useStoreEvent(
    runEnded,
    (run) => run.name === name && lacksPayouts(run.failure) && offerPayouts(),
  );

  function publish() {
    setTried(true);
    if (item && listing.changed.length === 0) {
      listing.discard();
      return onDone();
    }
    if (Object.keys(problems).length > 0)
      return onProblems(Object.keys(problems));
    Keyboard.dismiss();
    dispatch(publishDraft(name, item));
  }

  const gotPayouts = lacksPayouts(failure) && hasPayouts;
  return {
    publish,
    stop: () => void dispatch(stopPublishing(name)),
    errors,
    gotPayouts,
    problem: !gotPayouts && !failure?.fields && failure?.message,
  };
}
