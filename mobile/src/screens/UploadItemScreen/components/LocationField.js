import { distanceKm } from '@nearlend/rules/geography';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ButtonField } from '../../../components/form/ButtonField';
import { PinPicker } from '../../../components/location/PinPicker';
import { selectHome } from '../../../store/browsing';
import { formatDistance } from '../../../utils/format';

function describe({ pin, pinIsRemembered }, home) {
  if (!pin) return 'Choose on the map';
  const fromHome = home && distanceKm(home, pin);
  if (fromHome === 0) return 'Home area';
  const name = pinIsRemembered ? 'Last pin used' : 'Pinned';
  return home ? `${name}, ${formatDistance(fromHome)} from home` : name;
}

export function LocationField({ listing, error }) {
  const home = useSelector(selectHome);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ButtonField
        name="lat"
        label="Location"
        icon="location"
        title={describe(listing, home)}
        detail="Exact spot is shared after you approve"
        error={error}
        onPress={() => setPicking(true)}
      />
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
