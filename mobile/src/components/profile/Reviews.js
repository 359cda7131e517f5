import { countOf } from '@nearlend/rules/counting';
import { ReportKind } from '@nearlend/rules/vocabulary';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useNextPage } from '../../hooks/useNextPage';
import { selectUser } from '../../store/session';
import { formatDay, nameOf } from '../../utils/format';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { useEntries } from '../ui/PagedList';
import { Avatar } from '../ui/Photo';
import { STARS } from '../ui/Rating';
import { Card, Row, Stack } from '../ui/Stack';
import { Heading, Problem, Text } from '../ui/Text';
import { ReportButton } from './ReportButton';

const Review = ({
  review: { id, author, itemId, stars, comment, createdAt },
  saysSide,
  isOwn,
}) => (
  <Stack gap={6}>
    <Row wrap gap={10}>
      <Avatar user={author} size={36} />
      <Stack gap={0} style={styles.author}>
        <Text type="label">{nameOf(author)}</Text>
        <Text type="caption" quiet>
          {formatDay(createdAt)}
          {saysSide && (itemId ? ' · borrowed from them' : ' · lent to them')}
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
      {!isOwn && <ReportButton small kind={ReportKind.REVIEW} subjectId={id} />}
    </Row>
    {Boolean(comment) && <Text>{comment}</Text>}
  </Stack>
);

/** The `count` reviews that an infinite `query` pages. With `saysSide`, each says whether it is of a lender or a borrower. */
export function Reviews({ count, query, saysSide }) {
  const viewerId = useSelector(selectUser)?.id;
  const none = count === 0;
  const reviews = useEntries(query.currentData);
  const wantNextPage = useNextPage(query);
  return (
    <Card gap={none ? 4 : 16}>
      <Heading>{none ? 'Reviews' : countOf(count, 'review')}</Heading>
      {none && (
        <Text type="small" quiet>
          Reviews come after a rental, and there are none yet.
        </Text>
      )}
      {reviews?.map((review) => (
        <Review
          key={review.id}
          review={review}
          saysSide={saysSide}
          isOwn={review.author.id === viewerId}
        />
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

const styles = StyleSheet.create({
  author: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
