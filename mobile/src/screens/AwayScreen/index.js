import { countOf } from '@nearlend/rules/counting';
import { useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { accountCalls } from '../../api/accounts';
import { BookingSummary } from '../../components/bookings/BookingSummary';
import { DayRanges } from '../../components/form/DayRanges';
import { FormScreen } from '../../components/form/FormScreen';
import { Header } from '../../components/layout/Header';
import { Card, Stack } from '../../components/ui/Stack';
import { Heading, Text } from '../../components/ui/Text';
import { useAwayClashes } from '../../hooks/useAwayClashes';
import { useFailure } from '../../hooks/useFailure';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { mergeLists } from '../../services/listing/merge-lists';
import { selectAwayPeriods } from '../../store/session';
import { toastShown } from '../../store/toast';
import { daysOfPeriods, periodsForDays } from '../../utils/days';
import { useStyles } from './AwayScreen.styles';

export function AwayScreen({ navigation }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const stored = useSelector(selectAwayPeriods);
  // Another device may have changed them.
  accountCalls.useMeQuery();
  const [saveProfile] = accountCalls.useSaveProfileMutation();
  const [failure, setFailure] = useFailure();
  const [edit, setEdit] = useState({});

  const fresh = daysOfPeriods(stored);
  const days = mergeLists({ fresh, ...edit }).sort();
  const awayPeriods = periodsForDays(days, stored);
  const clashes = useAwayClashes(awayPeriods);
  const leave = useLeaveGuard(!shallowEqual(days, fresh));

  function change(mine) {
    setFailure(null);
    setEdit({ mine, basis: fresh });
  }

  async function save() {
    const { error } = await saveProfile({ awayPeriods });
    if (error) return setFailure(error);
    dispatch(toastShown('Your days away are saved.'));
    leave(navigation.goBack);
  }

  return (
    <FormScreen
      header={<Header title="Away" modal onBack={navigation.goBack} />}
      form={{ failure }}
      submit={{
        label: 'Save',
        note:
          clashes.length > 0 &&
          `${countOf(clashes.length, 'booking')} on these days`,
        onPress: save,
      }}
    >
      <Text quiet>
        Nobody can request any of your items for these days. They stay in the
        feed, and neighbours see only that the days are taken.
      </Text>
      <Card style={styles.calendar}>
        <DayRanges days={days} onChange={change} />
      </Card>
      {clashes.length > 0 && (
        <Stack>
          <Heading type="strong" tone="warning">
            Already booked or requested
          </Heading>
          <Text type="small" quiet>
            These stand. Open one to cancel or deny it, or to arrange the
            handover.
          </Text>
          {clashes.map((booking) => (
            <BookingSummary
              key={booking.id}
              booking={booking}
              role="link"
              onPress={() =>
                navigation.push('BookingDetail', { id: booking.id })
              }
            />
          ))}
        </Stack>
      )}
    </FormScreen>
  );
}
