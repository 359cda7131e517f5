import { memo } from 'react';
import { View } from 'react-native';
import { useDistance } from '../../hooks/useDistance';
import { useRoom } from '../../hooks/useRoom';
import { CARD_SHAPE, RADIUS, raised, stylesHook } from '../../theme';
import { Icon } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Rating } from '../ui/Rating';
import { Row, Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Heading, Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { Heart } from './Heart';
import { Price } from './Price';

function Whereabouts({ card }) {
  const distance = useDistance();
  return (
    <Row wrap gap={10} lineGap={0}>
      {card.distanceKm !== undefined && (
        <Row gap={3}>
          <Icon name="location-outline" size={14} tone="onSurfaceVariant" />
          <Text type="small" quiet>
            {distance.rough(card.distanceKm)}
          </Text>
        </Row>
      )}
      {card.ratingCount > 0 && <Rating of={card} />}
    </Row>
  );
}

/** A `narrow` one is half a phone wide. `note` is a line under the rest, and `tag` lies on the photo. */
export const ItemCard = memo(function ItemCard({
  card,
  narrow,
  note,
  tag = card.mine && 'Yours',
  onOpen,
  style,
}) {
  const styles = useStyles();
  const { textScale } = useRoom();
  // Large text leaves a title no room beside the price.
  const isStacked = narrow || textScale > 1.4;
  const Frame = onOpen ? Touch : View;
  return (
    <View style={[styles.card, style]}>
      <Frame
        {...(onOpen && { role: 'link', onPress: () => onOpen(card) })}
        testID="item-card"
        style={styles.fills}
      >
        <Photo
          path={card.cardUrl}
          uri={card.cardUri}
          placeholder={card.placeholder}
          style={styles.photo}
        />
        {isStacked ? (
          <Stack gap={2} style={styles.narrowWords}>
            <Heading type="label" numberOfLines={2}>
              {card.title}
            </Heading>
            <Price of={card} type="strong" />
            <Whereabouts card={card} />
          </Stack>
        ) : (
          <Stack gap={6} style={styles.words}>
            <Row wrap align="baseline" gap={12} lineGap={0}>
              <Heading numberOfLines={2} style={styles.title}>
                {card.title}
              </Heading>
              <Price of={card} />
            </Row>
            <Row wrap spread gap={4}>
              <Text type="tag" tone="primary" style={styles.category}>
                {card.category}
              </Text>
              <Whereabouts card={card} />
            </Row>
          </Stack>
        )}
        {Boolean(note) && (
          <Text
            type="label"
            style={[styles.note, isStacked && styles.narrowNote]}
          >
            {note}
          </Text>
        )}
        {Boolean(tag) && <Tag label={tag} tone="onFill" style={styles.tag} />}
      </Frame>
      {onOpen && !card.mine && (
        <Heart key={card.id} item={card} style={styles.heart} />
      )}
    </View>
  );
});

export function CardSkeleton({ style }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <View style={[styles.photo, styles.blank]} />
      <Stack gap={12} style={styles.words}>
        <View style={[styles.blank, styles.line]} />
        <View style={[styles.blank, styles.line, styles.shortLine]} />
      </Stack>
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  card: { ...raised(colors, RADIUS.feedCard), overflow: 'hidden' },
  photo: { width: '100%', aspectRatio: CARD_SHAPE },
  words: { paddingHorizontal: 16, paddingVertical: 14 },
  category: { textTransform: 'uppercase', letterSpacing: 1 },
  narrowWords: { padding: 10 },
  fills: { flexGrow: 1 },
  title: { flexGrow: 1, flexBasis: '55%' },
  note: { marginTop: -8, marginBottom: 14, marginHorizontal: 16 },
  narrowNote: { marginBottom: 10, marginHorizontal: 10 },
  heart: { position: 'absolute', top: 4, right: 4 },
  tag: { position: 'absolute', top: 12, left: 12 },
  blank: { backgroundColor: colors.surfaceVariant },
  line: { width: '60%', height: 18, borderRadius: 6 },
  shortLine: { width: '35%' },
}));
