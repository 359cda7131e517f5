import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { PhotoState } from '../../store/photos';
import { centred, covering, RADIUS, stylesHook } from '../../theme';
import { Icon } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Spinner } from '../ui/Spinner';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

const STATE_IN_WORDS = {
  [PhotoState.WORKING]: 'uploading',
  [PhotoState.UPLOADED]: 'uploaded',
  [PhotoState.FAILED]: 'upload failed',
  [PhotoState.UNUSABLE]: 'cannot be used',
};

const Caption = ({ icon, size = 22, label, tone }) => (
  <>
    <Icon name={icon} size={size} tone={tone} />
    <Text
      type="caption"
      tone={tone}
      maxFontSizeMultiplier={1.4}
      style={useStyles().caption}
    >
      {label}
    </Text>
  </>
);

export function AddTile({ icon, label, name, lit, onPress }) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={name}
      onPress={onPress}
      style={[styles.tile, styles.add, lit && styles.lit]}
    >
      <Caption icon={icon} label={label} tone="primary" />
    </Touch>
  );
}

export function PhotoTile({
  photo,
  number,
  isCover,
  onOpen,
  onRetry,
  onRemove,
}) {
  const styles = useStyles();
  const { state, previewUri, url, progress = 0 } = photo;
  const failed = state === PhotoState.FAILED;
  const broken = failed || state === PhotoState.UNUSABLE;
  const name = `Photo ${number}${isCover ? ', cover' : ''}, ${STATE_IN_WORDS[state]}`;

  return (
    <View style={styles.tile}>
      <Touch
        aria-label={failed ? `Retry photo ${number}` : name}
        onPress={failed ? onRetry : onOpen}
        style={[styles.face, broken && styles.broken]}
      >
        {Boolean(previewUri ?? url) && (
          <Photo uri={previewUri} path={url} style={covering} />
        )}
        {broken && (
          <View style={styles.badge}>
            <Caption
              icon={failed ? 'refresh' : 'alert-circle-outline'}
              size={14}
              label={failed ? 'Retry' : 'Unusable'}
              tone="error"
            />
          </View>
        )}
        {isCover && state === PhotoState.UPLOADED && (
          <Tag label="Cover" tone="onFill" style={styles.foot} />
        )}
      </Touch>
      {state === PhotoState.WORKING && !previewUri && (
        <Spinner aria-hidden style={styles.passive} />
      )}
      {state === PhotoState.WORKING && (
        <View style={[styles.foot, styles.progress]}>
          <ProgressBar
            aria-label={`Upload of photo ${number}`}
            animatedValue={Math.max(0.06, progress)}
            style={styles.bar}
          />
        </View>
      )}
      <Touch
        aria-label={`Remove photo ${number}`}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={styles.cross}>
          <Icon name="close" size={14} tone="onScrim" />
        </View>
      </Touch>
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  tile: {
    ...centred,
    width: '100%',
    aspectRatio: 1,
    borderRadius: RADIUS.button,
  },
  face: {
    ...covering,
    ...centred,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceVariant,
  },
  broken: {
    justifyContent: 'flex-end',
    borderWidth: 2,
    borderColor: colors.error,
  },
  badge: {
    ...centred,
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 2,
    paddingVertical: 3,
    backgroundColor: colors.errorContainer,
  },
  add: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.primary },
  lit: { backgroundColor: colors.primaryContainer },
  passive: { pointerEvents: 'none' },
  foot: { position: 'absolute', left: 6, bottom: 6 },
  progress: { right: 6, height: 5, pointerEvents: 'none' },
  bar: { height: 5, borderRadius: 3, backgroundColor: colors.scrim },
  // Mostly outside the tile, so that a tap on the photo cannot remove it.
  remove: {
    ...centred,
    position: 'absolute',
    top: -14,
    right: -14,
    width: 44,
    height: 44,
    borderRadius: 22,
  },
  cross: {
    ...centred,
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: colors.photoGround,
    borderWidth: 1,
    borderColor: colors.onScrim,
  },
  caption: { fontWeight: '700' },
}));
