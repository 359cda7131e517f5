import { useSelector } from 'react-redux';
import { NO_RENDER } from '../api';
import { accountCalls } from '../api/accounts';
import { selectInstallation } from '../store/device';

const FRESH_FOR_SECONDS = 60;

/** The operator's settings as last known. They can change while a member stays signed in, so this asks again. */
export function useInstallation() {
  accountCalls.useInstallationQuery(undefined, {
    refetchOnMountOrArgChange: FRESH_FOR_SECONDS,
    ...NO_RENDER,
  });
  return useSelector(selectInstallation) ?? {};
}
