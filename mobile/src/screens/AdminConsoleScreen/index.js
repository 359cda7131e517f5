import { AgentQueue, QueueState } from '@nearlend/rules/vocabulary';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';
import { api } from '../../api';
import { DESK_TAGS } from '../../api/claims';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { RefreshButton } from '../../components/ui/PagedList';
import { Row, Stack } from '../../components/ui/Stack';
import { ContentWidth } from '../../components/ui/content-width';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStyles } from './AdminConsoleScreen.styles';
import { Queue } from './components/Queue';
import { Drafts } from './hooks/useDraftForm';
import { QUEUES } from './queues';

const SIDE_BY_SIDE_FROM = 860;

export function AdminConsoleScreen({ navigation, route: { params = {} } }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const wide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const [state, setState] = useState(QueueState.OPEN);
  const [texts, setTexts] = useState({});
  useLeaveGuard(Object.values(texts).some(Boolean));

  const name = Object.keys(QUEUES).includes(params.queue)
    ? params.queue
    : AgentQueue.CLAIMS;
  const { Desk, param, icon, prompt, about } = QUEUES[name];
  const openId = Desk && params[param];
  const open = (id) => navigation.setParams({ [param]: id });

  function refresh() {
    dispatch(api.util.invalidateTags(DESK_TAGS));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  const header = (
    <Header
      title="Admin console"
      onBack={openId && !wide ? () => open(undefined) : navigation.goBack}
    >
      <RefreshButton onPress={refresh} />
    </Header>
  );

  return (
    <Screen wide header={header}>
      <ContentWidth.Provider value={Infinity}>
        <Row grow gap={0} align="stretch" style={styles.panes}>
          {(wide || !openId) && (
            <Stack grow={!wide} style={wide && styles.queue}>
              <Queue
                name={name}
                state={state}
                openId={openId}
                onQueue={(queue) => navigation.setParams({ queue })}
                onState={setState}
                onOpen={open}
              />
            </Stack>
          )}
          {(wide || openId) && (
            <Stack grow>
              {openId ? (
                <Drafts.Provider value={[texts, setTexts]}>
                  <Desk key={openId} id={openId} />
                </Drafts.Provider>
              ) : (
                <EmptyState icon={icon} title={prompt} body={about} />
              )}
            </Stack>
          )}
        </Row>
      </ContentWidth.Provider>
    </Screen>
  );
}
