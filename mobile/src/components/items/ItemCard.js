import { memo } from 'react';
import { View } from 'react-native';
import { CARD_SHAPE, RADIUS, raised, stylesHook } from '../../theme';
import { formatDistance } from '../../utils/format';
import { Icon } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Rating } from '../ui/Rating';
import { Row, Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Heading, Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { Price } from './Price';

export const ItemCard = memo(function ItemCard({ card, onOpen, style }) {
  const styles = useStyles();
  const Frame = onOpen ? Touch : View;
  return (
    <Frame
      {...(onOpen && { role: 'link', onPress: () => onOpen(card) })}
      testID="item-card"
      style={[styles.card, style]}
    >
      <Photo
        path={card.cardUrl}
        uri={card.cardUri}
        placeholder={card.placeholder}
        style={styles.photo}
      />
      <Stack gap={6} style={styles.words}>
        <Row align="baseline" gap={12}>
          <Heading grow numberOfLines={2}>
            {card.title}
          </Heading>
          <Price of={card} />
        </Row>
        <Row wrap spread gap={4}>
          <Text type="tag" tone="primary" style={styles.category}>
            {card.category}
          </Text>
          <Row wrap gap={12}>
            {card.distanceKm !== undefined && (
              <Row gap={3}>
                <Icon
                  name="location-outline"
                  size={14}
                  tone="onSurfaceVariant"
                />
                <Text type="small" quiet>
                  {formatDistance(card.distanceKm)}
                </Text>
              </Row>
            )}
            <Rating of={card} />
          </Row>
        </Row>
      </Stack>
      {card.mine && <Tag label="Yours" tone="onFill" style={styles.yours} />}
    </Frame>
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
  category: { textTransform: 'uppercase', letterSpacing: 1, fontSize: 12 },
  yours: { position: 'absolute', top: 12, left: 12 },
  blank: { backgroundColor: colors.surfaceVariant },
  line: { width: '60%', height: 18, borderRadius: 6 },
  shortLine: { width: '35%' },
}));
