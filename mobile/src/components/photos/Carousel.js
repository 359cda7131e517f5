import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import { SwiperFlatList } from 'react-native-swiper-flatlist';
import { covering, stylesHook, TOUCH } from '../../theme';
import { IconButton } from '../ui/Button';
import { Photo } from '../ui/Photo';
import { Tag } from '../ui/Tag';

/** `photos` hold a server `url` or a device `uri`. The card size shows until the full one has loaded. */
export function Carousel({ photos, title, start = 0, fit, onOpen, style }) {
  const styles = useStyles();
  const list = useRef(null);
  const [size, setSize] = useState(null);
  const [index, setIndex] = useState(start);
  const step = (by) => list.current.scrollToIndex({ index: index + by });

  const slide = ({ item: { url, uri, cardUrl, placeholder }, index: at }) => {
    const name = `${title}, photo ${at + 1} of ${photos.length}`;
    return (
      <Pressable
        role={onOpen ? 'button' : 'img'}
        aria-label={name}
        tabIndex={0}
        onPress={() => onOpen?.(at)}
        style={size}
      >
        {cardUrl && (
          <Photo
            path={cardUrl}
            placeholder={placeholder}
            fit={fit}
            style={covering}
          />
        )}
        {Boolean(url ?? uri) && (
          <Photo
            path={url}
            uri={uri}
            fit={fit}
            style={[covering, styles.clear]}
          />
        )}
      </Pressable>
    );
  };

  return (
    <View
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 &&
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && (
        <SwiperFlatList
          key={size.width}
          ref={list}
          data={photos}
          index={start}
          renderItem={slide}
          getItemLayout={(_, at) => ({
            index: at,
            length: size.width,
            offset: at * size.width,
          })}
          // The library's own index goes stale in browsers.
          onScroll={({ nativeEvent }) =>
            setIndex(Math.round(nativeEvent.contentOffset.x / size.width))
          }
          scrollEventThrottle={32}
        />
      )}
      {index > 0 && (
        <IconButton
          name="Previous photo"
          icon="chevron-back"
          kind="scrim"
          style={[styles.arrow, styles.previous]}
          onPress={() => step(-1)}
        />
      )}
      {index < photos.length - 1 && (
        <IconButton
          name="Next photo"
          icon="chevron-forward"
          kind="scrim"
          style={[styles.arrow, styles.next]}
          onPress={() => step(1)}
        />
      )}
      {photos.length > 1 && (
        <Tag
          label={`${index + 1} / ${photos.length}`}
          tone="onScrim"
          style={styles.counter}
        />
      )}
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  frame: { backgroundColor: colors.photoGround },
  clear: { backgroundColor: 'transparent' },
  arrow: { position: 'absolute', top: '50%', marginTop: -TOUCH / 2 },
  counter: { position: 'absolute', right: 12, bottom: 12 },
  previous: { left: 8 },
  next: { right: 8 },
}));
