import { useConfirm } from './useConfirm';
import { usePayoutSetup } from './usePayoutSetup';

const PAYOUTS_FIRST = {
  title: 'Set up payouts first',
  body: 'Lenders need a payout account before they publish. Your draft is saved, and will be here when you come back.',
  yes: 'Set up payouts',
};

/** Gives a function that offers payout setup to a member who has tried to publish without it. */
export function usePayoutsFirst() {
  const confirm = useConfirm();
  const setUpPayouts = usePayoutSetup();
  return async () => {
    if (await confirm(PAYOUTS_FIRST)) await setUpPayouts();
  };
}
