import { useState } from 'react';
import { mediaUri } from '../../api/http';
import {
  MOST_ZOOM,
  moved,
  turned,
  UNTOUCHED,
  zoomed,
} from '../../services/photos/framing';
import { reframePhoto } from '../../services/photos/reframe-photo';
import { OverlayScreen } from '../layout/OverlayScreen';
import { Button, IconButton } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Segments } from '../ui/Segments';
import { Row } from '../ui/Stack';
import { Problem } from '../ui/Text';
import { FramingStage } from './FramingStage';

const ZOOM_STEP = 0.25;
const MOVE_STEP = 0.05;
const MOVES = [
  ['left', 'arrow-back', -1, 0],
  ['up', 'arrow-up', 0, -1],
  ['down', 'arrow-down', 0, 1],
  ['right', 'arrow-forward', 1, 0],
];
const MODES = [
  { value: false, label: 'Whole photo' },
  { value: true, label: 'Crop to the card' },
];
const NOT_READ =
  'This photo could not be read. Check your connection, and try again.';

/** Turns and crops a photo, and gives `onFramed` the new file. */
export function PhotoFramer({ photo, onFramed, onClose }) {
  const uri = photo.previewUri ?? mediaUri(photo.url);
  const [size, setSize] = useState(null);
  const [framing, setFraming] = useState(UNTOUCHED);
  const [failed, setFailed] = useState(false);
  const { turns, crops, zoom } = framing;

  async function finish() {
    if (turns === 0 && !crops) return onClose();
    const file = await reframePhoto(uri, framing).catch(() => null);
    setFailed(!file);
    if (file) onFramed(file);
  }

  const tool = (name, icon, next, atEnd) => (
    <IconButton
      key={name}
      name={name}
      icon={icon}
      kind="soft"
      disabled={!size || atEnd}
      onPress={() => setFraming(next())}
    />
  );
  const footer = (
    <>
      <Segments
        name="Keep"
        choices={MODES}
        value={crops}
        onChange={(value) => setFraming({ ...UNTOUCHED, turns, crops: value })}
      />
      <Row wrap spread gap={2}>
        {tool(
          'Zoom out',
          'remove',
          () => zoomed(framing, -ZOOM_STEP),
          zoom === 1,
        )}
        {tool(
          'Zoom in',
          'add',
          () => zoomed(framing, ZOOM_STEP),
          zoom === MOST_ZOOM,
        )}
        {MOVES.map(([way, icon, right, down]) =>
          tool(`Move the frame ${way}`, icon, () =>
            moved(
              turned(size, framing),
              framing,
              right * MOVE_STEP,
              down * MOVE_STEP,
            ),
          ),
        )}
      </Row>
      <Problem centre>{failed && NOT_READ}</Problem>
      <ButtonRow>
        <Button
          label="Rotate"
          icon="refresh"
          kind="plain"
          large
          onPress={() =>
            setFraming({ ...UNTOUCHED, crops, turns: (turns + 1) % 4 })
          }
        />
        <Button label="Done" onPress={finish} />
      </ButtonRow>
    </>
  );
  return (
    <OverlayScreen title="Rotate or crop" onClose={onClose} footer={footer}>
      <FramingStage
        uri={uri}
        size={size}
        framing={framing}
        onSize={({ width, height }) => setSize({ width, height })}
        onChange={setFraming}
      />
    </OverlayScreen>
  );
}
