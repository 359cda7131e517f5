import { useState } from 'react';
import { CARD_SHAPE, RADIUS, stylesHook } from '../../theme';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Photo } from '../ui/Photo';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { Problem, Text } from '../ui/Text';
import { PhotoFramer } from './PhotoFramer';

export function PhotoSheet({ list, index, hasCover, onClose }) {
  const styles = useStyles();
  const { key, previewUri, url, problem } = list.photos[index];
  const andClose = (change) => () => {
    change();
    onClose();
  };
  const moveTo = (place) => andClose(() => list.moveTo(key, place));
  const [framing, setFraming] = useState(false);
  const isReadable = !problem && Boolean(previewUri ?? url);

  if (framing)
    return (
      <PhotoFramer
        photo={list.photos[index]}
        onFramed={(file) => list.replace(key, file)}
        onClose={() => setFraming(false)}
      />
    );
  return (
    <Sheet title={`Photo ${index + 1}`} onClose={onClose}>
      <Problem>{problem}</Problem>
      {isReadable && hasCover && (
        <Stack>
          <Photo uri={previewUri} path={url} style={styles.onCard} />
          <Text type="caption" quiet centre>
            {index === 0 ? 'As the card shows it' : 'As the card would show it'}
          </Text>
          <Button
            label="Rotate or crop"
            icon="crop"
            kind="soft"
            onPress={() => setFraming(true)}
          />
        </Stack>
      )}
      {isReadable && !hasCover && (
        <Photo uri={previewUri} path={url} fit="contain" style={styles.whole} />
      )}
      <ButtonRow gap={8}>
        <Button
          label="Move earlier"
          icon="arrow-back"
          kind="plain"
          disabled={index === 0}
          onPress={moveTo(index - 1)}
        />
        <Button
          label="Move later"
          icon="arrow-forward"
          kind="plain"
          disabled={index === list.photos.length - 1}
          onPress={moveTo(index + 1)}
        />
      </ButtonRow>
      <ButtonRow gap={8}>
        {hasCover && (
          <Button
            label="Make cover"
            icon="star"
            kind="soft"
            disabled={index === 0}
            onPress={moveTo(0)}
          />
        )}
        <Button
          label="Remove"
          icon="trash"
          kind="danger"
          onPress={andClose(() => list.remove(key))}
        />
      </ButtonRow>
    </Sheet>
  );
}

const useStyles = stylesHook(() => ({
  whole: { height: 220 },
  onCard: { width: '100%', aspectRatio: CARD_SHAPE, borderRadius: RADIUS.card },
}));
