import { bookingCalls } from '../../api/bookings';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { RowPicture } from '../../components/ui/Photo';
import { Card, Row, Stack } from '../../components/ui/Stack';
import { Heading, Text } from '../../components/ui/Text';
import { useMoney } from '../../hooks/useMoney';
import { useRoom } from '../../hooks/useRoom';
import { formatMonth } from '../../utils/days';
import { useStyles } from './EarningsScreen.styles';

const NAME_WIDTH = 90;

function Line({ name, paid, upcoming, children }) {
  const styles = useStyles();
  const { exact } = useMoney();
  return (
    <Row wrap gap={12}>
      {children}
      <Text
        style={[styles.name, { flexBasis: NAME_WIDTH * useRoom().textScale }]}
      >
        {name}
      </Text>
      <Stack gap={0} align="flex-end" style={styles.amounts}>
        <Text type="strong">{exact(paid)}</Text>
        {upcoming > 0 && (
          <Text type="small" tone="primary">
            {exact(upcoming)} to come
          </Text>
        )}
      </Stack>
    </Row>
  );
}

const Total = ({ label, cents, tone }) => (
  <Card gap={2} style={useStyles().total}>
    <Text type="small" quiet>
      {label}
    </Text>
    <Text type="headline" tone={tone}>
      {useMoney().exact(cents)}
    </Text>
  </Card>
);

const Summary = ({ paid, upcoming, months }) => (
  <Stack gap={12} style={useStyles().block}>
    <Row wrap gap={12} align="stretch">
      <Total label="Paid" cents={paid} />
      <Total label="Still to come" cents={upcoming} tone="primary" />
    </Row>
    <Text type="small" quiet>
      Your share of a rental is paid when you confirm its return.
    </Text>
    <Heading>By month</Heading>
    <Card>
      {months.map(({ month, ...totals }) => (
        <Line key={month} name={formatMonth(month)} {...totals} />
      ))}
    </Card>
    <Heading>By item</Heading>
  </Stack>
);

export function EarningsScreen({ navigation }) {
  const styles = useStyles();
  const query = bookingCalls.useEarningsInfiniteQuery();
  const summary = query.currentData?.pages[0];
  const renderItem = ({ item }) => (
    <Card style={styles.block}>
      <Line name={item.title} paid={item.paid} upcoming={item.upcoming}>
        <RowPicture path={item.cardUrl} size={48} />
      </Line>
    </Card>
  );
  return (
    <Screen header={<Header title="Earnings" onBack={navigation.goBack} />}>
      <PagedList
        query={query}
        renderItem={renderItem}
        header={summary?.months.length > 0 && <Summary {...summary} />}
        empty={
          <EmptyState
            icon="wallet-outline"
            title="Nothing earned yet"
            body="Your share of a rental shows here once you have approved it."
          />
        }
      />
    </Screen>
  );
}
