import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePhotoDrops } from '../../hooks/usePhotoDrops';
import { stylesHook, WIDTH } from '../../theme';
import { Field } from '../form/Field';
import { Row } from '../ui/Stack';
import { Problem } from '../ui/Text';
import { PhotoSheet } from './PhotoSheet';
import { AddTile, PhotoTile } from './PhotoTile';
import { fromCamera, fromGallery } from './photo-sources';

function tilesAcross(width) {
  if (width < WIDTH.cramped) return 2;
  return width < WIDTH.readable ? 4 : 5;
}

/** `list` comes from `usePhotoList`. With `hasCover`, the first photo is the cover. */
export function PhotosField({ list, hasCover, ...field }) {
  const styles = useStyles();
  const { photos, max, notice } = list;
  const width = `${100 / tilesAcross(useWindowDimensions().width)}%`;
  // Earlier tiles lie on top, since their remove button reaches over the next one.
  const cell = (index) => [styles.cell, { width, zIndex: max - index }];
  const dragging = usePhotoDrops(list.add);
  const [openKey, setOpenKey] = useState(null);
  const openIndex = photos.findIndex(({ key }) => key === openKey);
  const hint = dragging
    ? 'Drop to add.'
    : hasCover &&
      photos.length > 0 &&
      'Tap a photo to rotate, crop or move it.';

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
}));
