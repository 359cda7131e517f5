import { setStringAsync } from 'expo-clipboard';
import { useMemo, useState } from 'react';
import { Linking } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectFix, selectHome } from '../../store/browsing';
import { toastShown } from '../../store/toast';
import { OverlayScreen } from '../layout/OverlayScreen';
import { Button } from '../ui/Button';
import { InfoRow } from '../ui/InfoRow';
import { Problem, Text } from '../ui/Text';
import { PlaceMap } from './PlaceMap';

// Covers the whole grid square around a public point.
const APPROXIMATE_M = 300;

// Only Android can be without a map, and there any maps app opens a geo: link.
function MapsAppButton({ lat, lng }) {
  const [failed, setFailed] = useState(false);
  const open = () =>
    Linking.openURL(`geo:0,0?q=${lat},${lng}`).catch(() => setFailed(true));
  return (
    <>
      <Button label="Open in a maps app" onPress={open} />
      <Problem centre>{failed && 'This phone has no maps app.'}</Problem>
    </>
  );
}

function CopyButton({ note, coordinates }) {
  const dispatch = useDispatch();
  async function copy() {
    const text = [note, coordinates].filter(Boolean).join('\n');
    const copied = await setStringAsync(text).catch(() => false);
    dispatch(toastShown(copied ? 'Copied' : 'This could not be copied.'));
  }
  return (
    <Button
      label={note ? 'Copy the note and spot' : 'Copy the spot'}
      icon="copy-outline"
      kind="soft"
      onPress={copy}
    />
  );
}

/** A row that opens a map of an item's place: its exact spot with the lender's `note`, or the area that strangers see. */
export function PlaceRow({ lat, lng, exact, note, title, detail }) {
  const home = useSelector(selectHome);
  const fix = useSelector(selectFix);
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
        onPress={() => setOpen(true)}
      />
      {Boolean(note) && (
        <InfoRow icon="reader-outline" title="Pickup note" detail={note} />
      )}
      {exact && <CopyButton note={note} coordinates={coordinates} />}
      {open && (
        <OverlayScreen
          title={title}
          onClose={close}
          footer={
            <Text type="small" quiet centre selectable>
              {exact ? coordinates : detail}
            </Text>
          }
        >
          <PlaceMap
            focus={area}
            area={area}
            home={home}
            fix={fix}
            withoutMap={{
              body: exact
                ? `The spot is at ${coordinates}.`
                : `The area is around ${coordinates}.`,
              children: <MapsAppButton lat={lat} lng={lng} />,
            }}
          />
        </OverlayScreen>
      )}
    </>
  );
}
