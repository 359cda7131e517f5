import { distanceKm } from '@nearlend/rules/geography';
import { LIMITS } from '@nearlend/rules/limits';
import { useDispatch, useSelector } from 'react-redux';
import { alertCalls } from '../../../api/alerts';
import { IconButton } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { InfoRow } from '../../../components/ui/InfoRow';
import { PagedList } from '../../../components/ui/PagedList';
import { Card } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { useDistance } from '../../../hooks/useDistance';
import { useMoney } from '../../../hooks/useMoney';
import { filtersInWords } from '../../../services/search-filters';
import { selectArea } from '../../../store/browsing';
import { toastShown } from '../../../store/toast';
import { useStyles } from '../SavedScreen.styles';

const ELSEWHERE_KM = 1;

function Alert({ alert }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const money = useMoney();
  const distance = useDistance();
  const { origin } = useSelector(selectArea);
  const [deleteAlert] = alertCalls.useDeleteAlertMutation();
  const title = alert.q || 'Anything';
  const km = origin && distanceKm(origin, alert);
  const where =
    km > ELSEWHERE_KM ? ` of a place ${distance.rough(km)} away` : '';

  async function remove() {
    const { error } = await deleteAlert(alert.id);
    if (error) dispatch(toastShown(error.message));
  }
  return (
    <Card style={styles.alert}>
      <InfoRow
        icon="notifications-outline"
        title={title}
        detail={[
          `Within ${distance.radius(alert.radius)}${where}`,
          ...filtersInWords(alert, money),
        ].join(' · ')}
        end={
          <IconButton
            name={`Delete the alert for ${title}`}
            icon="trash-outline"
            writes
            onPress={remove}
          />
        }
      />
    </Card>
  );
}

export const Alerts = () => (
  <PagedList
    query={alertCalls.useAlertsInfiniteQuery()}
    renderItem={({ item }) => <Alert key={item.id} alert={item} />}
    end={
      <Text type="small" quiet centre>
        You can keep {LIMITS.alerts} alerts.
      </Text>
    }
    empty={
      <EmptyState
        icon="notifications-outline"
        title="No alerts yet"
        body="Tap the bell on any search, and you will be told when such an item is listed."
      />
    }
  />
);
