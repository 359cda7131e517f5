import { periodOfDays } from '@nearlend/rules/days';
import { useSelector } from 'react-redux';
import { itemCalls } from '../../../api/items';
import { searchCalls } from '../../../api/search';
import { Price } from '../../../components/items/Price';
import { RowPicture } from '../../../components/ui/Photo';
import { Card, Row, Stack } from '../../../components/ui/Stack';
import { Heading, Text } from '../../../components/ui/Text';
import { Touch } from '../../../components/ui/Touch';
import { useDistance } from '../../../hooks/useDistance';
import { useOpenItem } from '../../../hooks/useOpenItem';
import { selectArea } from '../../../store/browsing';
import { nameOf } from '../../../utils/format';

function OtherItems({ title, cards = [], dates }) {
  const open = useOpenItem(dates);
  const distance = useDistance();
  if (cards.length === 0) return null;
  return (
    <Card>
      <Heading>{title}</Heading>
      {cards.map((card) => (
        <Touch key={card.id} role="link" onPress={() => open(card)}>
          <Row gap={12}>
            <RowPicture
              path={card.cardUrl}
              placeholder={card.placeholder}
              size={56}
            />
            <Stack gap={0} grow>
              <Text type="strong" numberOfLines={2}>
                {card.title}
              </Text>
              <Row wrap spread>
                <Price of={card} type="label" />
                {card.distanceKm !== undefined && (
                  <Text type="small" quiet>
                    {distance.rough(card.distanceKm)}
                  </Text>
                )}
              </Row>
            </Stack>
          </Row>
        </Touch>
      ))}
    </Card>
  );
}

export const LenderItems = ({ item, dates }) => (
  <OtherItems
    title={`More from ${item.mine ? 'you' : nameOf(item.owner)}`}
    cards={itemCalls
      .useLenderItemsQuery(item.ownerId)
      .currentData?.items.filter(({ id }) => id !== item.id)}
    dates={dates}
  />
);

/** Those that are free on the `dates`, if any are chosen. */
export function SimilarItems({ id, dates }) {
  const { origin } = useSelector(selectArea);
  const { currentData } = searchCalls.useSimilarItemsQuery({
    id,
    ...origin,
    ...(dates.from && periodOfDays(dates.from, dates.to)),
  });
  // With no place of the member's, the distances are from the item.
  const cards = currentData?.items.map((card) =>
    origin ? card : { ...card, distanceKm: undefined },
  );
  return (
    <OtherItems title="Similar items nearby" cards={cards} dates={dates} />
  );
}
