import { REQUEST_FIELDS } from '@nearlend/rules/fields';
import { rentalPeriodProblems } from '@nearlend/rules/periods';
import { quote } from '@nearlend/rules/pricing';
import { REFUSALS } from '@nearlend/rules/refusals';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { itemCalls } from '../../api/items';
import { CardField } from '../../components/bookings/CardField';
import { Charges } from '../../components/bookings/Charges';
import { FormScreen } from '../../components/form/FormScreen';
import { FormText } from '../../components/form/TextField';
import { Price } from '../../components/items/Price';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Row, Stack } from '../../components/layout/Stack';
import { Thumbnail } from '../../components/ui/Photo';
import { Text } from '../../components/ui/Text';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMoney } from '../../hooks/useMoney';
import { useNow } from '../../hooks/useNow';
import { authorize, cardToken } from '../../services/payments';
import { firstFreePeriod } from '../../services/rental-period';
import { PeriodFields } from './components/PeriodFields';

const CHECKS = { message: REQUEST_FIELDS.message, paymentMethod: cardToken };

function RequestForm({ item, header, navigation }) {
  const dispatch = useDispatch();
  const money = useMoney();
  const now = useNow();
  const scroll = useRef(null);
  const [period, setPeriod] = useState(() => firstFreePeriod(item, now));
  const form = useCheckedForm(CHECKS, { message: '', paymentMethod: '' });
  const leave = useLeaveGuard(Boolean(form.watch('message')));
  const problems = rentalPeriodProblems(period, now);
  const charges = !problems && quote(item, period);

  const submit = form.submit(async (fields, key) => {
    if (problems) return scroll.current.revealFirst(Object.keys(problems));
    const request = {
      ...fields,
      key,
      itemId: item.id,
      start: period.start.toISOString(),
      end: period.end.toISOString(),
      expectedTotal: charges.total,
    };
    const { id } = await dispatch(authorize(request)).catch((failure) => {
      if (failure.code !== REFUSALS.PRICE_CHANGED.code) throw failure;
      throw {
        message: `The price has changed, and the total is now ${money.exact(failure.total)}. Nothing was charged.`,
      };
    });
    leave(() => navigation.replace('BookingDetail', { id }));
  });

  function changePeriod(changed) {
    form.clearFailure();
    setPeriod(changed);
  }

  return (
    <FormScreen
      header={header}
      form={form}
      scrollRef={scroll}
      submit={{
        label: charges
          ? `Send request · ${money.exact(charges.total)}`
          : 'Send request',
        onPress: submit,
      }}
    >
      <Row gap={12}>
        <Thumbnail path={item.cardUrl} placeholder={item.placeholder} />
        <Stack gap={0} grow>
          <Text type="strong">{item.title}</Text>
          <Price of={item} type="strong" />
        </Stack>
      </Row>
      <PeriodFields
        item={item}
        period={period}
        problems={problems}
        onChange={changePeriod}
      />
      {charges && (
        <Charges of={{ ...item, ...period, ...charges }}>
          <Text type="caption" quiet>
            Your card is authorized now, and charged only if the lender
            approves.
          </Text>
        </Charges>
      )}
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
      <RequestForm item={item} header={header} navigation={navigation} />
    )}
  </LoadedScreen>
);
