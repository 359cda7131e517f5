import { countOf } from '@nearlend/rules/counting';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { WantedNearby } from '../../../components/listing/WantedNearby';
import { VerifyEmail } from '../../../components/profile/VerifyEmail';
import { Chip, ChipWrap } from '../../../components/ui/Chip';
import { InfoRow } from '../../../components/ui/InfoRow';
import { Card } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { useAwayClashes } from '../../../hooks/useAwayClashes';
import { selectDefaultPin } from '../../../services/listing/defaults';
import { selectArea } from '../../../store/browsing';
import { selectAwayPeriods } from '../../../store/session';
import { daysOfPeriods, formatDays, stretchesOf } from '../../../utils/days';
import { useStyles } from '../MyItemsScreen.styles';

function AwayCard({ onPress }) {
  const styles = useStyles();
  const periods = useSelector(selectAwayPeriods);
  const clashes = useAwayClashes(periods).length;
  const [next, ...later] = stretchesOf(daysOfPeriods(periods));
  if (!next) return null;
  return (
    <Card gap={4} style={styles.row}>
      <InfoRow
        icon="airplane-outline"
        title={`Away ${formatDays(next)}`}
        detail={
          later.length > 0 && `And ${countOf(later.length, 'later period')}`
        }
        onPress={onPress}
      />
      {clashes > 0 && (
        <Text type="small" tone="warning">
          {countOf(clashes, 'booking')} while you are away
        </Text>
      )}
    </Card>
  );
}

export function LenderTools() {
  const styles = useStyles();
  const navigation = useNavigation();
  const around = useSelector(
    (state) => selectDefaultPin(state) ?? selectArea(state).origin,
  );
  const opens = (screen) => () => navigation.navigate(screen);
  return (
    <>
      <ChipWrap style={styles.tools}>
        <Chip
          label="List several"
          icon="images-outline"
          onPress={opens('ListSeveral')}
        />
        <Chip label="Away" icon="airplane-outline" onPress={opens('Away')} />
        <Chip
          label="Earnings"
          icon="wallet-outline"
          onPress={opens('Earnings')}
        />
      </ChipWrap>
      <VerifyEmail style={styles.row} />
      <AwayCard onPress={opens('Away')} />
      <WantedNearby around={around} most={2} style={styles.row} />
    </>
  );
}
