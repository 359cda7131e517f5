import { countOf } from '@nearlend/rules/counting';
import { itemCalls } from '../../../api/items';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { useEntries } from '../../../components/ui/PagedList';
import { Avatar } from '../../../components/ui/Photo';
import { STARS } from '../../../components/ui/Rating';
import { Card, Row, Stack } from '../../../components/ui/Stack';
import { Heading, Problem, Text } from '../../../components/ui/Text';
import { useNextPage } from '../../../hooks/useNextPage';
import { formatDay, nameOf } from '../../../utils/format';

const Review = ({ review: { author, stars, comment, createdAt } }) => (
  <Stack gap={6}>
    <Row gap={10}>
      <Avatar user={author} size={36} />
      <Stack gap={0} grow>
        <Text type="label">{nameOf(author)}</Text>
        <Text type="caption" quiet>
          {formatDay(createdAt)}
        </Text>
      </Stack>
      <Row gap={1} accessible role="img" aria-label={countOf(stars, 'star')}>
        {STARS.map((star) => (
          <Icon
            key={star}
            name={star <= stars ? 'star' : 'star-outline'}
            size={14}
            tone="warning"
          />
        ))}
      </Row>
    </Row>
    {Boolean(comment) && <Text>{comment}</Text>}
  </Stack>
);

export function Reviews({ item }) {
  const none = item.ratingCount === 0;
  const query = itemCalls.useReviewsInfiniteQuery(item.id, { skip: none });
  const reviews = useEntries(query.currentData);
  const wantNextPage = useNextPage(query);
  return (
    <Card gap={none ? 4 : 16}>
      <Heading>
        {none ? 'Reviews' : countOf(item.ratingCount, 'review')}
      </Heading>
      {none && (
        <Text type="small" quiet>
          No reviews yet. Borrowers leave one after a rental.
        </Text>
      )}
      {reviews?.map((review) => (
        <Review key={review.id} review={review} />
      ))}
      <Problem>
        {(!reviews || query.isFetchNextPageError) && query.error?.message}
      </Problem>
      {query.hasNextPage && (
        <Button
          label="Show more reviews"
          kind="soft"
          busy={query.isFetchingNextPage}
          onPress={
            query.isFetchNextPageError ? query.fetchNextPage : wantNextPage
          }
        />
      )}
    </Card>
  );
}
