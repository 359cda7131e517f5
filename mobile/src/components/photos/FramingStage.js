import { useRef, useState } from 'react';
import { View } from 'react-native';
import { frameOn, moved, turned } from '../../services/photos/framing';
import { centred, GUTTER, stylesHook } from '../../theme';
import { Photo } from '../ui/Photo';
import { Tag } from '../ui/Tag';

const UNKNOWN = { width: 4, height: 3 };

function fitted(size, room) {
  const scale = Math.min(room.width / size.width, room.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** The photo as it is turned, with the card's frame on it to drag. `size` is the photo's own, once `onSize` has told it. */
export function FramingStage({ uri, size, framing, onSize, onChange }) {
  const styles = useStyles();
  const [room, setRoom] = useState(UNKNOWN);
  const drag = useRef(null);
  const shown = fitted(turned(size ?? UNKNOWN, framing), room);

  function follow({ nativeEvent: { pageX, pageY } }) {
    const { from, ...start } = drag.current;
    const [right, down] = [pageX - start.pageX, pageY - start.pageY];
    onChange(moved(shown, from, right / shown.width, down / shown.height));
  }

  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View
        testID="framing-stage"
        style={[styles.stage, shown]}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
          drag.current = { pageX, pageY, from: framing };
        }}
        onResponderMove={follow}
      >
        <View
          style={[
            styles.passive,
            turned(shown, framing),
            { transform: [{ rotate: `${90 * framing.turns}deg` }] },
          ]}
        >
          <Photo
            uri={uri}
            alt="The photo"
            onSize={onSize}
            style={styles.photo}
          />
        </View>
        {size && (
          <View
            style={[
              styles.passive,
              styles.frame,
              framing.crops && styles.cropping,
              frameOn(shown, framing),
            ]}
          >
            <Tag label="On the card" tone="onScrim" style={styles.tag} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  room: { ...centred, flex: 1, margin: GUTTER },
  stage: {
    ...centred,
    overflow: 'hidden',
    touchAction: 'none',
    userSelect: 'none',
  },
  passive: { position: 'absolute', pointerEvents: 'none' },
  photo: { flex: 1 },
  frame: { borderWidth: 2, borderColor: colors.onScrim },
  cropping: { boxShadow: `0 0 0 2000px ${colors.scrim}` },
  tag: { position: 'absolute', left: 4, top: 4 },
}));
