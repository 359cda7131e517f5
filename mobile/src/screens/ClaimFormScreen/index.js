import { idOfParty } from '@nearlend/rules/booking-flow';
import {
  claimRefusal,
  notReturnedOpensAt,
  RESPONSE_HOURS,
} from '@nearlend/rules/claims';
import { CLAIM_FIELDS } from '@nearlend/rules/fields';
import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import {
  ClaimSeverity,
  ClaimType,
  PhotoPurpose,
} from '@nearlend/rules/vocabulary';
import { useController } from 'react-hook-form';
import { claimCalls } from '../../api/claims';
import { CLAIM_TYPE_NAMES } from '../../components/claims/ClaimTags';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { FormText } from '../../components/form/TextField';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { PhotosField } from '../../components/photos/PhotosField';
import { RadioRow } from '../../components/ui/InfoRow';
import { Card } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useBooking } from '../../hooks/useBooking';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNow } from '../../hooks/useNow';
import { useScreenPhotos } from '../../hooks/usePhotoList';
import { formatMoment } from '../../utils/format';

const ICONS = {
  [ClaimType.DAMAGED]: 'hammer-outline',
  [ClaimType.MISSING_PARTS]: 'extension-puzzle-outline',
  [ClaimType.NOT_RETURNED]: 'help-circle-outline',
};

function TypeChoice({ form, booking }) {
  const now = useNow();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'type',
  });
  const { party } = booking;
  const ownClaims = booking.claims.filter(
    ({ filerId }) => filerId === idOfParty(booking, party),
  );

  function choice(type) {
    const refusal = claimRefusal({ booking, party, type, ownClaims, now });
    if (refusal === REFUSALS.WRONG_PARTY) return null;
    const why =
      refusal === REFUSALS.CLAIM_TOO_EARLY
        ? `Possible from ${formatMoment(notReturnedOpensAt(booking))}`
        : refusal?.message;
    return (
      <RadioRow
        key={type}
        icon={ICONS[type]}
        title={CLAIM_TYPE_NAMES[type]}
        detail={why}
        chosen={field.value === type}
        disabled={Boolean(refusal)}
        onPress={() => field.onChange(type)}
      />
    );
  }

  return (
    <Field label="What went wrong?" error={fieldState.error?.message}>
      <Card role="radiogroup" aria-label="What went wrong?">
        {Object.values(ClaimType).map(choice)}
      </Card>
    </Field>
  );
}

function ClaimForm({ booking, header, navigation }) {
  const [fileClaim] = claimCalls.useFileClaimMutation();
  const form = useCheckedForm(
    { type: CLAIM_FIELDS.type, description: CLAIM_FIELDS.description },
    { type: null, description: '' },
  );
  const photos = useScreenPhotos({
    purpose: PhotoPurpose.CLAIM,
    max: LIMITS.claimPhotos,
  });
  const leave = useLeaveGuard(form.isDirty || photos.photos.length > 0);
  const submit = form.submit(async (fields, key) => {
    const { id } = await fileClaim({
      ...fields,
      key,
      booking,
      photoUrls: await photos.urls(),
    }).unwrap();
    leave(() => navigation.replace('ClaimStatus', { id }));
  });

  return (
    <FormScreen
      header={header}
      form={form}
      submit={{ label: 'Send claim', onPress: submit }}
    >
      <Text quiet>
        Lender services will answer about “{booking.title}” within{' '}
        {RESPONSE_HOURS[ClaimSeverity.HIGH]} to{' '}
        {RESPONSE_HOURS[ClaimSeverity.LOW]} hours.
      </Text>
      <TypeChoice form={form} booking={booking} />
      <FormText form={form} name="description" label="Description" multiline />
      <PhotosField list={photos} optional />
    </FormScreen>
  );
}

export const ClaimFormScreen = ({ navigation, route }) => (
  <LoadedScreen title="File a claim" modal query={useBooking(route.params.id)}>
    {(booking, header) => (
      <ClaimForm booking={booking} header={header} navigation={navigation} />
    )}
  </LoadedScreen>
);
