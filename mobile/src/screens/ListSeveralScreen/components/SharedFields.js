import { ITEM_FIELDS } from '@nearlend/rules/fields';
import { useDispatch, useSelector } from 'react-redux';
import { Locked } from '../../../components/form/Locked';
import { HandoverDaysField } from '../../../components/listing/HandoverDaysField';
import { LocationField } from '../../../components/listing/LocationField';
import { MeetupField } from '../../../components/listing/MeetupField';
import { Heading } from '../../../components/ui/Text';
import { changeAllRows, selectShared } from '../../../services/listing/batch';
import {
  selectDefaultPin,
  selectLastPin,
} from '../../../services/listing/defaults';
import { BLANK } from '../../../services/listing/draft';

export function SharedFields({ locked, pinError }) {
  const dispatch = useDispatch();
  const draft = { ...BLANK, ...useSelector(selectShared) };
  const defaultPin = useSelector(selectDefaultPin);
  const lastPin = useSelector(selectLastPin);
  const listing = {
    draft,
    pin: draft.pin ?? defaultPin,
    pinIsRemembered: !draft.pin && Boolean(lastPin),
    change: (changes) => dispatch(changeAllRows(changes)),
  };
  const errorIn = (field) => ITEM_FIELDS[field](draft[field]).error;
  return (
    <Locked gap={20} locked={locked}>
      <Heading>For all of them</Heading>
      <LocationField listing={listing} error={!listing.pin && pinError} />
      <MeetupField listing={listing} error={errorIn('meetupPref')} />
      <HandoverDaysField listing={listing} error={errorIn('handoverDays')} />
    </Locked>
  );
}
