import { LIMITS } from '@nearlend/rules/limits';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useDistance } from '../../hooks/useDistance';
import { NO_POSITION, useLocate } from '../../hooks/useLocate';
import {
  areaChosen,
  selectArea,
  selectHome,
  Where,
} from '../../store/browsing';
import { Field } from '../form/Field';
import { Button } from '../ui/Button';
import { RadioRow } from '../ui/InfoRow';
import { Segments } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';
import { Spinner } from '../ui/Spinner';
import { Stack } from '../ui/Stack';
import { Problem } from '../ui/Text';
import { PinPicker } from './PinPicker';
import { PLACES } from './places';

const RADII = [2, 5, 10, LIMITS.radiusKm, LIMITS.radiusMaxKm];

function AreaSheet({ onPickSpot, onClose }) {
  const dispatch = useDispatch();
  const locate = useLocate();
  const area = useSelector(selectArea);
  const home = useSelector(selectHome);
  const distance = useDistance();
  const [locating, setLocating] = useState(false);
  const [problem, setProblem] = useState(null);

  async function chooseDevice() {
    setLocating(true);
    const here = await locate();
    setLocating(false);
    setProblem(here ? null : NO_POSITION);
    if (here) dispatch(areaChosen({ where: Where.DEVICE }));
  }

  const choice = (where, onPress, detail) => (
    <RadioRow
      icon={PLACES[where].icon}
      title={PLACES[where].label}
      detail={detail}
      chosen={area.where === where}
      end={locating && where === Where.DEVICE && <Spinner />}
      onPress={onPress}
    />
  );

  return (
    <Sheet title="Where to look" onClose={onClose}>
      <Stack role="radiogroup" aria-label="Look around">
        {choice(Where.DEVICE, chooseDevice)}
        {home &&
          choice(Where.HOME, () => dispatch(areaChosen({ where: Where.HOME })))}
        {choice(Where.SPOT, onPickSpot, 'Pick on the map')}
      </Stack>
      <Problem>{problem}</Problem>
      <Field label="Within">
        <Segments
          name="Radius"
          choices={RADII.map((value) => ({
            value,
            label: distance.radius(value),
          }))}
          value={area.radius}
          onChange={(radius) => dispatch(areaChosen({ radius }))}
        />
      </Field>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

/** The sheet that changes where lists look, and the map that it leads to. */
export function AreaChooser({ onClose }) {
  const dispatch = useDispatch();
  const { origin } = useSelector(selectArea);
  const [onMap, setOnMap] = useState(false);
  if (!onMap)
    return <AreaSheet onPickSpot={() => setOnMap(true)} onClose={onClose} />;
  return (
    <PinPicker
      title="Where to look"
      note="Items are listed by their distance from this spot."
      start={origin}
      rough
      onPick={(spot) => dispatch(areaChosen({ where: Where.SPOT, spot }))}
      onClose={onClose}
    />
  );
}
