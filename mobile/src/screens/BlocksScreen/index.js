import { moderationCalls } from '../../api/moderation';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { BlockButton } from '../../components/profile/BlockButton';
import { MemberRow } from '../../components/profile/MemberRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Card } from '../../components/ui/Stack';
import { useStyles } from './BlocksScreen.styles';

export function BlocksScreen({ navigation }) {
  const styles = useStyles();
  const renderItem = ({ item }) => (
    <Card gap={4} style={styles.entry}>
      <MemberRow user={item} />
      <BlockButton member={item} blocked />
    </Card>
  );
  return (
    <Screen
      header={<Header title="Blocked members" onBack={navigation.goBack} />}
    >
      <PagedList
        query={moderationCalls.useBlocksInfiniteQuery()}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="ban-outline"
            title="Nobody is blocked"
            body="You can block a member from their page."
          />
        }
      />
    </Screen>
  );
}
