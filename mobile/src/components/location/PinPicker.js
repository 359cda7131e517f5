import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { NO_POSITION, PATIENT_WAIT_MS, useLocate } from '../../hooks/useLocate';
import { selectHome } from '../../store/browsing';
import { centred, covering } from '../../theme';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { Row } from '../layout/Stack';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Overlay } from '../ui/Overlay';
import { Problem, Text } from '../ui/Text';
import { MAP_AVAILABLE, PlaceMap } from './PlaceMap';

const PIN_SIZE = 44;
// Raised by its own height, so that the tip marks the centre.
const PIN_LAYER = {
  ...covering,
  ...centred,
  paddingBottom: PIN_SIZE,
  pointerEvents: 'none',
};

/** Full screen. The map moves under a fixed pin. */
export function PinPicker({ title, note, start, onPick, onClose }) {
  const locate = useLocate();
  const home = useSelector(selectHome);
  const fix = useSelector((state) => state.browsing.fix);
  const [focus, setFocus] = useState(start ?? home ?? fix);
  const [point, setPoint] = useState(focus);
  const [problem, setProblem] = useState(null);

  function goTo({ lat, lng }) {
    setFocus({ lat, lng });
    setPoint({ lat, lng });
    setProblem(null);
  }

  async function goToDevice() {
    const here = await locate(PATIENT_WAIT_MS);
    if (here) goTo(here);
    else setProblem(NO_POSITION);
  }

  function confirm() {
    if (!point)
      return setProblem('Move the map to the place, or use your position.');
    onPick(point);
    onClose();
  }

  const footer = (
    <>
      <Row>
        <Button
          label="Use my position"
          icon="navigate"
          kind="soft"
          grow
          onPress={goToDevice}
        />
        {home && (
          <Button
            label="Home area"
            icon="home"
            kind="soft"
            grow
            onPress={() => goTo(home)}
          />
        )}
      </Row>
      <Problem centre>{problem}</Problem>
      <Text type="small" quiet centre>
        {note}
      </Text>
      <Row gap={12}>
        <Button label="Cancel" kind="plain" large grow onPress={onClose} />
        <Button label="Confirm" grow={2} onPress={confirm} />
      </Row>
    </>
  );

  return (
    <Overlay name={title} onClose={onClose}>
      <Screen
        header={<Header title={title} modal onBack={onClose} />}
        footer={footer}
      >
        {MAP_AVAILABLE ? (
          <>
            <PlaceMap focus={focus} onMove={setPoint} home={home} fix={fix} />
            <View style={PIN_LAYER}>
              <Icon name="location" size={PIN_SIZE} tone="primary" />
            </View>
          </>
        ) : (
          <EmptyState
            icon="map-outline"
            title="No map in this build"
            body={
              point
                ? `Chosen: ${point.lat.toFixed(4)}, ${point.lng.toFixed(4)}`
                : 'Use your position instead.'
            }
          />
        )}
      </Screen>
    </Overlay>
  );
}
