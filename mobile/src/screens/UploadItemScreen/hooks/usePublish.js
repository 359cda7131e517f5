import { REFUSALS } from '@nearlend/rules/refusals';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useConfirm } from '../../../hooks/useConfirm';
import { useLatest } from '../../../hooks/useLatest';
import { usePayoutSetup } from '../../../hooks/usePayoutSetup';
import { useStoreEvent } from '../../../hooks/useStoreEvent';
import {
  publishDraft,
  stopPublishing,
} from '../../../services/listing/publish';
import { draftFinished, draftRemoved, runEnded } from '../../../store/drafts';
import { selectUser } from '../../../store/session';

const PAYOUTS_FIRST = {
  title: 'Set up payouts first',
  body: 'Lenders need a payout account before they publish. Your draft is saved, and will be here when you come back.',
  yes: 'Set up payouts',
};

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
    progress: { failure },
  } = listing;
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const setUpPayouts = usePayoutSetup();
  const hasPayouts = useSelector((state) => selectUser(state)?.payoutsEnabled);
  const [tried, setTried] = useState(false);

  // A run waits for the suggestion, so a category that is on its way is not missing.
  const { category, ...others } = listing.problems;
  const problems = listing.awaitsCategory ? others : listing.problems;
  const errors = tried || failure ? { ...failure?.fields, ...problems } : {};

  const showErrors = useLatest(() => onProblems(Object.keys(errors)));
  useEffect(() => {
    if (!failure) return;
    setTried(true);
    showErrors.current();
  }, [failure, showErrors]);

  useStoreEvent(draftFinished, (ended) => ended === name && onDone());
  useStoreEvent(draftRemoved, (ended) => ended === name && setTried(false));
  useStoreEvent(runEnded, async (run) => {
    if (
      run.name === name &&
      lacksPayouts(run.failure) &&
      (await confirm(PAYOUTS_FIRST))
    )
      await setUpPayouts();
  });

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
