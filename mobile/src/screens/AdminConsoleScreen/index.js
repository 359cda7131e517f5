import { useWindowDimensions } from 'react-native';
import { claimCalls } from '../../api/claims';
import { CLAIM_TYPE_NAMES, ClaimTags } from '../../components/claims/ClaimTags';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Card, Row, Stack } from '../../components/layout/Stack';
import { ContentWidth } from '../../components/layout/content-width';
import { EmptyState } from '../../components/ui/EmptyState';
import {
  PagedList,
  RefreshButton,
  reloadList,
} from '../../components/ui/PagedList';
import { Text } from '../../components/ui/Text';
import { formatMoment } from '../../services/format';
import { useStyles } from './AdminConsoleScreen.styles';
import { ClaimDesk } from './components/ClaimDesk';

const SIDE_BY_SIDE_FROM = 860;

export function AdminConsoleScreen({ navigation, route }) {
  const styles = useStyles();
  const wide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const query = claimCalls.useClaimQueueInfiniteQuery();
  const openId = route.params?.claim;
  const open = (claim) => navigation.setParams({ claim });

  const renderItem = ({ item }) => (
    <Card
      gap={6}
      role="link"
      onPress={() => open(item.id)}
      style={[styles.entry, item.id === openId && styles.openEntry]}
    >
      <Text type="strong" numberOfLines={1}>
        {item.title}
      </Text>
      <Text type="small" quiet>
        {CLAIM_TYPE_NAMES[item.type]} · due {formatMoment(item.dueBy)}
      </Text>
      <ClaimTags claim={item} />
    </Card>
  );
  const header = (
    <Header
      title="Admin console"
      onBack={openId && !wide ? () => open(undefined) : navigation.goBack}
    >
      <RefreshButton onPress={() => reloadList(query)} />
    </Header>
  );

  return (
    <Screen wide header={header}>
      <ContentWidth.Provider value={Infinity}>
        <Row grow gap={0} align="stretch" style={styles.panes}>
          {(wide || !openId) && (
            <Stack grow={!wide} style={wide && styles.queue}>
              <PagedList
                query={query}
                renderItem={renderItem}
                empty={
                  <EmptyState
                    icon="checkmark-done-outline"
                    title="No open claims"
                    body="New ones appear here, soonest due first."
                  />
                }
              />
            </Stack>
          )}
          {(wide || openId) && (
            <Stack grow>
              {openId ? (
                <ClaimDesk key={openId} id={openId} />
              ) : (
                <EmptyState
                  icon="shield-outline"
                  title="Choose a claim"
                  body="The queue is in order of due time."
                />
              )}
            </Stack>
          )}
        </Row>
      </ContentWidth.Provider>
    </Screen>
  );
}
