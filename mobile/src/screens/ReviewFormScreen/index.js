import { countOf } from '@nearlend/rules/counting';
import { REVIEW_FIELDS } from '@nearlend/rules/fields';
import { Party } from '@nearlend/rules/vocabulary';
import { useController } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { bookingCalls } from '../../api/bookings';
import { BookingSummary } from '../../components/bookings/BookingSummary';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { FormText } from '../../components/form/TextField';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Icon } from '../../components/ui/Icon';
import { STARS } from '../../components/ui/Rating';
import { Row } from '../../components/ui/Stack';
import { Touch } from '../../components/ui/Touch';
import { useBooking } from '../../hooks/useBooking';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { toastShown } from '../../store/toast';
import { useStyles } from './ReviewFormScreen.styles';

function Stars({ form, label }) {
  const styles = useStyles();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'stars',
  });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Row gap={0} role="radiogroup" aria-label="Stars">
        {STARS.map((stars) => (
          <Touch
            key={stars}
            role="radio"
            aria-label={countOf(stars, 'star')}
            aria-checked={stars === field.value}
            onPress={() => field.onChange(stars)}
            style={styles.star}
          >
            <Icon
              name={stars <= field.value ? 'star' : 'star-outline'}
              size={36}
              tone="warning"
            />
          </Touch>
        ))}
      </Row>
    </Field>
  );
}

export function ReviewFormScreen({
  navigation,
  route: {
    params: { id },
  },
}) {
  const dispatch = useDispatch();
  const [postReview] = bookingCalls.usePostReviewMutation();
  const form = useCheckedForm(REVIEW_FIELDS, { stars: 0, comment: '' });
  const leave = useLeaveGuard(form.isDirty);
  const submit = form.submit(async (fields, key) => {
    await postReview({ ...fields, key, bookingId: id }).unwrap();
    dispatch(toastShown('Thank you. Your review is posted.'));
    leave(navigation.goBack);
  });

  return (
    <LoadedScreen title="Leave a review" modal query={useBooking(id)}>
      {(booking, header) => (
        <FormScreen
          header={header}
          form={form}
          submit={{ label: 'Post review', onPress: submit }}
        >
          <BookingSummary booking={booking} />
          <Stars
            form={form}
            label={
              booking.party === Party.BORROWER
                ? 'How were the item and the lender?'
                : 'How was the borrower?'
            }
          />
          <FormText
            form={form}
            name="comment"
            label="Comment"
            optional
            multiline
          />
        </FormScreen>
      )}
    </LoadedScreen>
  );
}
