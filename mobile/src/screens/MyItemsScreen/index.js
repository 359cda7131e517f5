import { useSelector } from 'react-redux';
import { listingCalls } from '../../api/listings';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/layout/Stack';
import { Button, IconButton } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { InfoRow } from '../../components/ui/InfoRow';
import {
  HALF_GAP,
  PagedList,
  RefreshButton,
  reloadList,
} from '../../components/ui/PagedList';
import { draftName } from '../../store/drafts';
import { selectUser } from '../../store/session';
import { OwnItem } from './components/OwnItem';

const renderItem = ({ item }) => <OwnItem key={item.id} item={item} />;

export function MyItemsScreen({ navigation }) {
  const query = listingCalls.useOwnItemsInfiniteQuery();
  const draftTitle = useSelector(
    (state) => state.drafts.byName[draftName(selectUser(state)?.id)]?.title,
  );
  const upload = () => navigation.navigate('UploadItem');

  const header = (
    <TabHeader title="My items">
      <RefreshButton onPress={() => reloadList(query)} />
      <IconButton name="Upload item" icon="add" kind="main" onPress={upload} />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <PagedList
        query={query}
        renderItem={renderItem}
        header={
          draftTitle !== undefined && (
            <Card style={{ margin: HALF_GAP }}>
              <InfoRow
                icon="create-outline"
                title="Continue your draft"
                detail={draftTitle.trim() || 'No title yet'}
                onPress={upload}
              />
            </Card>
          )
        }
        empty={
          <EmptyState
            icon="cube-outline"
            title="Lend your first item"
            body="A drill, a tent, a ladder: a photo, a title and a price are all it takes."
          >
            <Button label="List an item" onPress={upload} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
