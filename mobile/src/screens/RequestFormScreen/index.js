import { REQUEST_FIELDS } from '@nearlend/rules/fields';
import { handoverProblems } from '@nearlend/rules/handover-days';
import { rentalPeriodProblems } from '@nearlend/rules/periods';
import { quote } from '@nearlend/rules/pricing';
import { REFUSALS } from '@nearlend/rules/refusals';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { NO_ANSWER } from '../../api/http';
import { itemCalls } from '../../api/items';
import { CardField } from '../../components/bookings/CardField';
import { Charges } from '../../components/bookings/Charges';
import { FormScreen } from '../../components/form/FormScreen';
import { FormText } from '../../components/form/TextField';
import { Price } from '../../components/items/Price';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { RowPicture } from '../../components/ui/Photo';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMoney } from '../../hooks/useMoney';
import { useNow } from '../../hooks/useNow';
import { useIsCramped } from '../../hooks/useRoom';
import { authorize, cardToken } from '../../services/payments';
import { CancelTerms } from './components/CancelTerms';
import { OwnBookings } from './components/OwnBookings';
import { PeriodFields } from './components/PeriodFields';
import { usePeriodChoice } from './hooks/usePeriodChoice';

const CHECKS = { message: REQUEST_FIELDS.message, paymentMethod: cardToken };

function RequestForm({ item, days, header, navigation }) {
  const dispatch = useDispatch();
  const money = useMoney();
  const now = useNow();
  const isCramped = useIsCramped();
  const scroll = useRef(null);
  const form = useCheckedForm(CHECKS, { message: '', paymentMethod: '' });
  const choice = usePeriodChoice(item, days, form.clearFailure);
  const { period } = choice;
  const message = useWatch({ control: form.control, name: 'message' });
  const leave = useLeaveGuard(Boolean(message));
  const problems =
    rentalPeriodProblems(period, now) ?? handoverProblems(item, period);
  const charges = !problems && quote(item, period);
  const openBooking = ({ id }) => navigation.replace('BookingDetail', { id });

  // Until its answer comes, dates that turn out to be taken may be this very request's.
  const [itemAtSending, setItemAtSending] = useState(item);
  const awaitsAnswer = form.isSubmitting || form.failure?.code === NO_ANSWER;

  async function send(fields, key) {
    if (problems) return scroll.current.revealFirst(Object.keys(problems));
    const request = {
      ...fields,
      key,
      itemId: item.id,
      start: period.start.toISOString(),
      end: period.end.toISOString(),
      expectedTotal: charges.total,
    };
    if (!awaitsAnswer) setItemAtSending(item);
    const booking = await dispatch(authorize(request)).catch((failure) => {
      if (failure.code !== REFUSALS.PRICE_CHANGED.code) throw failure;
      throw {
        message: `The price has changed, and the total is now ${money.exact(failure.total)}. Nothing was charged.`,
      };
    });
    leave(() => openBooking(booking));
  }

  return (
    <FormScreen
      header={header}
      form={form}
      scrollRef={scroll}
      submit={{
        label:
          charges && !isCramped
            ? `Send request · ${money.exact(charges.total)}`
            : 'Send request',
        onPress: () => form.submit(send)(),
      }}
    >
      <Row gap={12}>
        <RowPicture path={item.cardUrl} placeholder={item.placeholder} />
        <Stack gap={0} grow>
          <Text type="strong">{item.title}</Text>
          <Price of={item} type="strong" />
        </Stack>
      </Row>
      <OwnBookings item={item} onOpen={openBooking} />
      <PeriodFields
        item={awaitsAnswer ? itemAtSending : item}
        choice={choice}
        problems={problems}
        now={now}
      />
      {charges && (
        <Charges of={{ ...item, ...period, ...charges }}>
          <Text type="caption" quiet>
            Your card is authorized now, and charged only if the lender
            approves.
          </Text>
        </Charges>
      )}
      {charges && <CancelTerms of={{ ...period, ...charges }} now={now} />}
      <FormText
        form={form}
        name="message"
        label="Message"
        optional
        multiline
        placeholder="Say hello, and what you need it for"
      />
      <CardField form={form} />
    </FormScreen>
  );
}

export const RequestFormScreen = ({ navigation, route }) => (
  <LoadedScreen
    title="Request"
    modal
    query={itemCalls.useItemQuery(route.params.id)}
  >
    {(item, header) => (
      <RequestForm
        item={item}
        days={route.params}
        header={header}
        navigation={navigation}
      />
    )}
  </LoadedScreen>
);
