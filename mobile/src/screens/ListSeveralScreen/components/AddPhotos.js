import { LIMITS } from '@nearlend/rules/limits';
import { PhotoPurpose } from '@nearlend/rules/vocabulary';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  fromCamera,
  fromGallery,
} from '../../../components/photos/photo-sources';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Stack } from '../../../components/ui/Stack';
import { Problem, Text } from '../../../components/ui/Text';
import { usePhotoDrops } from '../../../hooks/usePhotoDrops';
import { usePhotoList } from '../../../hooks/usePhotoList';
import { addRows } from '../../../services/listing/batch';
import { selectBatchPhotoKeys } from '../../../store/batch';

export function AddPhotos() {
  const dispatch = useDispatch();
  const keys = useSelector(selectBatchPhotoKeys, shallowEqual);
  const list = usePhotoList({
    keys,
    onChange: (all) => dispatch(addRows(all.slice(keys.length))),
    purpose: PhotoPurpose.ITEM,
    max: LIMITS.batchPhotos,
  });
  const dragging = usePhotoDrops(list.add);
  const button = {
    kind: keys.length > 0 ? 'soft' : 'main',
    disabled: keys.length >= list.max,
  };
  return (
    <Stack>
      <ButtonRow>
        <Button {...fromGallery(list, 'Add photos')} {...button} />
        <Button {...fromCamera(list)} {...button} />
      </ButtonRow>
      <Text type="caption" quiet centre>
        {dragging ? 'Drop to add.' : `${keys.length} of ${list.max} photos`}
      </Text>
      <Problem centre tone="warning">
        {list.notice}
      </Problem>
    </Stack>
  );
}
