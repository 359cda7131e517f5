import { countOf } from '@nearlend/rules/counting';
import { useSelector } from 'react-redux';
import { Icon } from '../../../components/ui/Icon';
import { Photo } from '../../../components/ui/Photo';
import { Spinner } from '../../../components/ui/Spinner';
import { Tag } from '../../../components/ui/Tag';
import { Touch } from '../../../components/ui/Touch';
import { PhotoState } from '../../../store/photos';
import { useStyles } from '../ListSeveralScreen.styles';
import { useSmallCopy } from '../hooks/useSmallCopy';

/** A row's cover, which opens its whole form. */
export function RowPhoto({ photos, number, onPress }) {
  const styles = useStyles();
  const [cover] = photos;
  const uri = useSelector((state) => state.photos.live[cover?.key]?.previewUri);
  const small = useSmallCopy(uri);
  const isUploading = photos.some(({ state }) => state === PhotoState.WORKING);
  const count = countOf(photos.length, 'photo');
  return (
    <Touch
      aria-label={`Item ${number}: ${count}${isUploading ? ', uploading' : ''}`}
      onPress={onPress}
      style={styles.photo}
    >
      {uri || cover?.url ? (
        <Photo
          uri={small}
          path={uri ? undefined : cover.url}
          style={styles.covering}
        />
      ) : (
        !isUploading && <Icon name="images-outline" tone="onSurfaceVariant" />
      )}
      {isUploading && <Spinner aria-hidden />}
      {photos.length > 1 && (
        <Tag label={count} tone="onScrim" style={styles.photoTag} />
      )}
    </Touch>
  );
}
