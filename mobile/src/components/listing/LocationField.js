import { distanceKm } from '@nearlend/rules/geography';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useDistance } from '../../hooks/useDistance';
import { NO_POSITION, useLocate } from '../../hooks/useLocate';
import { isExact, selectHome } from '../../store/browsing';
import { ButtonField } from '../form/ButtonField';
import { PinPicker } from '../location/PinPicker';
import { Button } from '../ui/Button';

const TOO_ROUGH =
  'Your position is only approximate. Choose the exact place on the map.';

function describe({ pin, pinIsRemembered }, home, distance) {
  if (!pin) return 'Choose on the map';
  const fromHome = home && distanceKm(home, pin);
  if (fromHome === 0) return 'Home area';
  const name = pinIsRemembered ? 'Last pin used' : 'Pinned';
  return home ? `${name}, ${distance.rough(fromHome)} from home` : name;
}

export function LocationField({ listing, error }) {
  const home = useSelector(selectHome);
  const distance = useDistance();
  const [picking, setPicking] = useState(false);
  const locate = useLocate({ forPin: true });
  const [whyNotHere, setWhyNotHere] = useState(null);

  async function pinHere() {
    const here = await locate();
    if (here && isExact(here.metres)) listing.change({ pin: here.point });
    else setWhyNotHere(here ? TOO_ROUGH : NO_POSITION);
  }

  return (
    <>
      <ButtonField
        name="lat"
        label="Location"
        icon="location"
        title={describe(listing, home, distance)}
        detail="Exact spot is shared after you approve"
        error={(!listing.pin && whyNotHere) || error}
        onPress={() => setPicking(true)}
      >
        {!listing.pin && (
          <Button
            label="It is here, where I am"
            icon="navigate"
            kind="soft"
            onPress={pinHere}
          />
        )}
      </ButtonField>
      {picking && (
        <PinPicker
          title="Where is the item?"
          note="Neighbours see only the area. The exact spot is shared only after you approve a request."
          start={listing.pin}
          onPick={(pin) => listing.change({ pin })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
