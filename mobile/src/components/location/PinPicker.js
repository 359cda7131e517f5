import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { usePinChoice } from '../../hooks/usePinChoice';
import { selectFix, selectHome } from '../../store/browsing';
import { centred, covering, stylesHook } from '../../theme';
import { OverlayScreen } from '../layout/OverlayScreen';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Icon } from '../ui/Icon';
import { Problem, Text } from '../ui/Text';
import { PlaceMap } from './PlaceMap';

const PIN_SIZE = 44;

/** Full screen. The map moves under a fixed pin. For a `rough` place, any position of the device will do. */
export function PinPicker({ title, note, start, rough, onPick, onClose }) {
  const styles = useStyles();
  const home = useSelector(selectHome);
  const fix = useSelector(selectFix);
  const { focus, point, problem, goTo, goToDevice, onMove, undoMoves, refuse } =
    usePinChoice({ start, rough });

  function confirm() {
    if (!point) return refuse();
    onPick(point);
    onClose();
  }

  const footer = (
    <>
      <Problem centre>{problem}</Problem>
      <ButtonRow gap={8}>
        <Button
          label="Use my position"
          icon="navigate"
          kind="soft"
          onPress={goToDevice}
        />
        {home && (
          <Button
            label="Home area"
            icon="home"
            kind="soft"
            onPress={() => goTo(home)}
          />
        )}
      </ButtonRow>
      <Text type="small" quiet centre>
        {note}
      </Text>
      <ButtonRow shares={[1, 2]}>
        <Button label="Cancel" kind="plain" large onPress={onClose} />
        <Button label="Confirm" onPress={confirm} />
      </ButtonRow>
    </>
  );

  return (
    <OverlayScreen title={title} onClose={onClose} footer={footer}>
      <PlaceMap
        focus={focus}
        home={home}
        fix={fix}
        onMove={onMove}
        onBlank={undoMoves}
        withoutMap={{
          body: point
            ? `Chosen: ${point.lat.toFixed(4)}, ${point.lng.toFixed(4)}`
            : 'Use your position instead.',
        }}
      />
      <View style={styles.pinLayer}>
        <Icon
          name="location"
          size={PIN_SIZE}
          tone={point ? 'primary' : 'onSurfaceVariant'}
        />
      </View>
    </OverlayScreen>
  );
}

const useStyles = stylesHook(() => ({
  // Raised by its own height, so that the tip marks the centre.
  pinLayer: {
    ...covering,
    ...centred,
    paddingBottom: PIN_SIZE,
    pointerEvents: 'none',
  },
}));
