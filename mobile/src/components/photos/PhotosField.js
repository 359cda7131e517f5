import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePhotoDrops } from '../../hooks/usePhotoDrops';
import { stylesHook, WIDTH } from '../../theme';
import { Field } from '../form/Field';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Photo } from '../ui/Photo';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { Problem } from '../ui/Text';
import { AddTile, PhotoTile } from './PhotoTile';
import { fromCamera, fromGallery } from './photo-sources';

function PhotoSheet({ list, index, hasCover, onClose }) {
  const styles = useStyles();
  const { key, previewUri, url, problem } = list.photos[index];
  const andClose = (change) => () => {
    change();
    onClose();
  };
  const moveTo = (place) => andClose(() => list.moveTo(key, place));
  return (
    <Sheet title={`Photo ${index + 1}`} onClose={onClose}>
      {problem ? (
        <Problem>{problem}</Problem>
      ) : (
        <Photo uri={previewUri} path={url} fit="contain" style={styles.large} />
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

/** `list` comes from `usePhotoList`. With `hasCover`, the first photo is the cover. */
export function PhotosField({ list, hasCover, ...field }) {
  const styles = useStyles();
  const { photos, max, notice } = list;
  const width = useWindowDimensions().width < WIDTH.readable ? '25%' : '20%';
  // Earlier tiles lie on top, since their remove button reaches over the next one.
  const cell = (index) => [styles.cell, { width, zIndex: max - index }];
  const dragging = usePhotoDrops(list.add);
  const [openKey, setOpenKey] = useState(null);
  const openIndex = photos.findIndex(({ key }) => key === openKey);
  const hint = dragging
    ? 'Drop to add.'
    : hasCover &&
      photos.length > 1 &&
      'Tap a photo to move it or make it the cover.';

  return (
    <Field
      name="photoUrls"
      label="Photos"
      aside={`${photos.length} of ${max}`}
      hint={hint}
      {...field}
    >
      <Row wrap gap={0} style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.key} style={cell(index)}>
            <PhotoTile
              photo={photo}
              number={index + 1}
              isCover={hasCover && index === 0}
              onOpen={() => setOpenKey(photo.key)}
              onRetry={() => list.retry(photo.key)}
              onRemove={() => list.remove(photo.key)}
            />
          </View>
        ))}
        {photos.length < max && (
          <>
            <View style={cell(max)}>
              <AddTile {...fromGallery(list, 'Add photos')} lit={dragging} />
            </View>
            <View style={cell(max)}>
              <AddTile {...fromCamera(list)} />
            </View>
          </>
        )}
      </Row>
      <Problem type="caption" tone="warning">
        {notice}
      </Problem>
      {photos.map(({ key, problem }, index) => (
        <Problem key={key} type="caption">
          {problem && `Photo ${index + 1}: ${problem}`}
        </Problem>
      ))}
      {openIndex >= 0 && (
        <PhotoSheet
          list={list}
          index={openIndex}
          hasCover={hasCover}
          onClose={() => setOpenKey(null)}
        />
      )}
    </Field>
  );
}

const useStyles = stylesHook(() => ({
  grid: { margin: -4 },
  cell: { padding: 4 },
  large: { height: 220 },
}));
