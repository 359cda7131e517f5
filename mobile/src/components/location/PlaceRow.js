import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectHome } from '../../store/browsing';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { InfoRow } from '../ui/InfoRow';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';
import { MAP_AVAILABLE, PlaceMap } from './PlaceMap';

// Covers the whole grid square around a public point.
const APPROXIMATE_M = 300;

/** A row that opens a map of an item's place: its exact spot, or the area that strangers see. */
export function PlaceRow({ lat, lng, exact, title, detail }) {
  const home = useSelector(selectHome);
  const fix = useSelector((state) => state.browsing.fix);
  const [open, setOpen] = useState(false);
  const area = useMemo(
    () => ({ lat, lng, metres: exact ? 0 : APPROXIMATE_M }),
    [exact, lat, lng],
  );
  const close = () => setOpen(false);
  const coordinates = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

  return (
    <>
      <InfoRow
        icon="location-outline"
        title={title}
        detail={detail ?? coordinates}
        onPress={MAP_AVAILABLE ? () => setOpen(true) : undefined}
      />
      {open && (
        <Overlay name={title} onClose={close}>
          <Screen
            header={<Header title={title} modal onBack={close} />}
            footer={
              <Text type="small" quiet centre selectable>
                {exact ? coordinates : detail}
              </Text>
            }
          >
            <PlaceMap focus={area} area={area} home={home} fix={fix} />
          </Screen>
        </Overlay>
      )}
    </>
  );
}
