import { REFUSALS } from '@nearlend/rules/refusals';
import { useState } from 'react';
import { useConfirm } from '../components/ui/Confirm';
import { usePayoutSetup } from './usePayoutSetup';

const PAYOUTS_FIRST = {
  title: 'Set up payouts first',
  body: 'Lenders need a payout account before they publish. Your draft is saved, and will be here when you come back.',
  yes: 'Set up payouts',
};

/**
 * Publishes a listing from `useListingDraft`. Problems show from the first try
 * on, and `onProblems` is told the fields so that it can scroll to them.
 */
export function usePublish(listing, { onProblems, onDone }) {
  const confirm = useConfirm();
  const setUpPayouts = usePayoutSetup();
  const [tried, setTried] = useState(false);
  const [refused, setRefused] = useState(null);
  // What the server said of a draft stops applying once the draft changes.
  const failure = refused?.draft === listing.draft ? refused.failure : null;

  async function publish() {
    setTried(true);
    setRefused(null);
    if (Object.keys(listing.problems).length > 0)
      return onProblems(Object.keys(listing.problems));
    try {
      await listing.publish();
      setTried(false);
      onDone();
    } catch (error) {
      if (error.code === REFUSALS.PAYOUTS_REQUIRED.code)
        return (await confirm(PAYOUTS_FIRST)) && setUpPayouts();
      setRefused({ draft: listing.latestDraft(), failure: error });
      onProblems(Object.keys(error.fields ?? {}));
    }
  }

  return {
    publish,
    errors: tried ? { ...failure?.fields, ...listing.problems } : {},
    problem: failure && !failure.fields && failure.message,
    reset: () => setTried(false),
  };
}
