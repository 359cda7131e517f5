import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { alertCalls } from '../../../api/alerts';
import { isSignedOut } from '../../../api/http';
import { Button, IconButton } from '../../../components/ui/Button';
import { useEntries } from '../../../components/ui/PagedList';
import { toastShown } from '../../../store/toast';

// An alert has no dates, since it waits for an item and not for a free day.
const KEPT = ['lat', 'lng', 'radius', 'q', 'category', 'maxPrice', 'priceUnit'];
const ALERTS = ['Saved', { show: 'alerts' }];

/** Makes the search an alert, or leads to the alert that it is. */
export function KeepSearch({ search, large }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [keepSearch] = alertCalls.useKeepSearchMutation();
  const isKept = useEntries(
    alertCalls.useAlertsInfiniteQuery().currentData,
  )?.some((alert) =>
    KEPT.every((field) => (alert[field] || 0) === (search[field] || 0)),
  );

  async function keep() {
    const { error } = await keepSearch(
      Object.fromEntries(KEPT.map((field) => [field, search[field]])),
    );
    if (error && isSignedOut(error)) return;
    dispatch(
      toastShown(
        error?.message ?? 'You will be told when one is listed.',
        ALERTS,
        'Alerts',
      ),
    );
  }

  const Control = large ? Button : IconButton;
  const label = isKept ? 'You will be told' : 'Tell me when one appears';
  return (
    <Control
      {...(large ? { label, large } : { name: label })}
      icon={isKept ? 'notifications' : 'notifications-outline'}
      kind={isKept ? 'soft' : undefined}
      writes={!isKept}
      onPress={isKept ? () => navigation.navigate(...ALERTS) : keep}
    />
  );
}
