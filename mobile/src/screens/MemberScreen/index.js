import { dayOf } from '@nearlend/rules/days';
import { ReportKind } from '@nearlend/rules/vocabulary';
import { useSelector } from 'react-redux';
import { memberCalls } from '../../api/members';
import { moderationCalls } from '../../api/moderation';
import { CardList } from '../../components/items/CardList';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Screen } from '../../components/layout/Screen';
import { BlockButton } from '../../components/profile/BlockButton';
import { ReportButton } from '../../components/profile/ReportButton';
import { Reviews } from '../../components/profile/Reviews';
import { Avatar } from '../../components/ui/Photo';
import { Rating } from '../../components/ui/Rating';
import { Row, Stack } from '../../components/ui/Stack';
import { Heading, Text } from '../../components/ui/Text';
import { selectUser } from '../../store/session';
import { formatMonth } from '../../utils/days';
import { nameOf } from '../../utils/format';
import { useStyles } from './MemberScreen.styles';

function MemberPage({ member, header }) {
  const styles = useStyles();
  const { id, ratingCount, createdAt } = member;
  const reviews = memberCalls.useMemberReviewsInfiniteQuery(id, {
    skip: ratingCount === 0,
  });
  const isOwn = useSelector(selectUser)?.id === id;
  const block = moderationCalls.useBlockQuery(id, { skip: isOwn }).currentData;
  const about = (
    <Stack gap={16} style={styles.about}>
      <Stack gap={4} align="center">
        <Avatar user={member} size={96} />
        <Heading type="headline" centre>
          {nameOf(member)}
        </Heading>
        <Rating of={member} />
        <Text type="small" quiet centre>
          Joined in {formatMonth(dayOf(createdAt).slice(0, 7))}
        </Text>
        {block && (
          <Row wrap gap={0}>
            <ReportButton kind={ReportKind.MEMBER} subjectId={id} />
            <BlockButton member={member} blocked={block.blocked} />
          </Row>
        )}
      </Stack>
      <Reviews count={ratingCount} query={reviews} saysSide />
      <Heading>Items</Heading>
    </Stack>
  );
  return (
    <Screen wide header={header}>
      <CardList
        query={memberCalls.useMemberItemsInfiniteQuery(id)}
        header={about}
        empty={
          <Text quiet style={styles.about}>
            {block?.blocked
              ? 'You have blocked this member, so their items are hidden.'
              : 'Nothing is listed right now.'}
          </Text>
        }
      />
    </Screen>
  );
}

export const MemberScreen = ({ route }) => (
  <LoadedScreen
    title="Member"
    query={memberCalls.useMemberQuery(route.params.id)}
  >
    {(member, header) => <MemberPage member={member} header={header} />}
  </LoadedScreen>
);
