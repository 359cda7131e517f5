import { Image } from 'expo-image';
import { mediaUri } from '../../api/http';
import { useImageRetry } from '../../hooks/useImageRetry';
import { useIsCramped } from '../../hooks/useRoom';
import { RADIUS, stylesHook } from '../../theme';
import { IconDisc } from './Icon';

/** `path` is a photo on the server, and `uri` one on the device. Without `alt` it is decoration. */
export function Photo({
  path,
  uri = path && mediaUri(path),
  placeholder,
  alt = '',
  fit = 'cover',
  style,
  onSize,
}) {
  const styles = useStyles();
  // A signed URL changes while its photo does not.
  const cacheKey = uri?.split('?')[0];
  const { attempt, onError, onLoad } = useImageRetry(uri);
  return (
    <Image
      key={attempt}
      onError={onError}
      onLoad={(event) => {
        onLoad();
        onSize?.(event.source);
      }}
      source={uri ? { uri, cacheKey } : null}
      recyclingKey={cacheKey}
      placeholder={placeholder && { thumbhash: placeholder }}
      placeholderContentFit={fit}
      contentFit={fit}
      accessibilityLabel={alt}
      accessible={Boolean(alt)}
      style={[fit === 'cover' && styles.ground, style]}
    />
  );
}

export const Thumbnail = ({ size = 64, ...photo }) => (
  <Photo
    {...photo}
    style={[useStyles().thumbnail, { width: size, height: size }]}
  />
);

/** An item's picture beside its title. */
export const RowPicture = (props) =>
  useIsCramped() ? null : <Thumbnail {...props} />;

export function Avatar({ user, uri, size = 48 }) {
  if (!uri && !user.photoUrl) return <IconDisc name="person" size={size} />;
  return (
    <Photo
      path={user.photoUrl}
      uri={uri}
      alt={`Photo of ${user.displayName || 'you'}`}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}

const useStyles = stylesHook((colors) => ({
  ground: { backgroundColor: colors.surfaceVariant },
  thumbnail: { borderRadius: RADIUS.button },
}));
