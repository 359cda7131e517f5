import { countOf } from '@nearlend/rules/counting';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { usePayoutsFirst } from '../../../hooks/usePayoutsFirst';
import { useStoreEvent } from '../../../hooks/useStoreEvent';
import { publishAll } from '../../../services/listing/batch';
import { selectListing } from '../../../services/listing/select-listing';
import { selectBatch } from '../../../store/batch';
import { batchEnded } from '../../../store/drafts';
import { selectUser } from '../../../store/session';

const describeOutcome = ({ published, left }) =>
  `${published > 0 ? `Published ${countOf(published, 'item')}. ` : ''}${countOf(left, 'draft')} left.`;

/** `reveal(names)` scrolls to the first of these rows or fields. */
export function usePublishAll(reveal) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { getState } = useStore();
  const offerPayouts = usePayoutsFirst();
  const hasPayouts = useSelector((state) => selectUser(state)?.payoutsEnabled);
  const rows = useSelector(selectBatch).names;
  const [ended, setEnded] = useState(null);
  const [pinError, setPinError] = useState(null);

  useStoreEvent(batchEnded, (outcome) => {
    setEnded(outcome);
    if (outcome.left > 0) reveal(selectBatch(getState()).names);
    else if (navigation.isFocused())
      navigation.popTo('Tabs', { screen: 'MyItems' });
  });

  function publish() {
    Keyboard.dismiss();
    const pinErrors = rows.map(
      (name) => selectListing(getState(), name).problems.lat,
    );
    if (pinErrors.some(Boolean)) {
      setPinError(pinErrors.find(Boolean));
      reveal(['lat']);
    } else if (hasPayouts) dispatch(publishAll());
    else return offerPayouts();
  }

  return {
    publish,
    pinError,
    outcome: ended?.left === rows.length && describeOutcome(ended),
  };
}
