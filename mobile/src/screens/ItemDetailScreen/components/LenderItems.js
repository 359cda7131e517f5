import { itemCalls } from '../../../api/items';
import { Price } from '../../../components/items/Price';
import { Thumbnail } from '../../../components/ui/Photo';
import { Card, Row, Stack } from '../../../components/ui/Stack';
import { Heading, Text } from '../../../components/ui/Text';
import { Touch } from '../../../components/ui/Touch';
import { useOpenItem } from '../../../hooks/useOpenItem';
import { nameOf } from '../../../utils/format';

export function LenderItems({ item, dates }) {
  const open = useOpenItem(dates);
  const others =
    itemCalls
      .useLenderItemsQuery(item.ownerId)
      .currentData?.items.filter(({ id }) => id !== item.id) ?? [];
  if (others.length === 0) return null;
  return (
    <Card>
      <Heading>More from {item.mine ? 'you' : nameOf(item.owner)}</Heading>
      {others.map((card) => (
        <Touch key={card.id} role="link" onPress={() => open(card)}>
          <Row gap={12}>
            <Thumbnail
              path={card.cardUrl}
              placeholder={card.placeholder}
              size={56}
            />
            <Stack gap={0} grow>
              <Text type="strong" numberOfLines={1}>
                {card.title}
              </Text>
              <Price of={card} type="label" />
            </Stack>
          </Row>
        </Touch>
      ))}
    </Card>
  );
}
