import { useRef } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { listingCalls } from '../../api/listings';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Button, IconButton } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import {
  PagedList,
  RefreshButton,
  reloadList,
} from '../../components/ui/PagedList';
import { useStoreEvent } from '../../hooks/useStoreEvent';
import {
  partsOfName,
  runStarted,
  selectOwnDraftNames,
} from '../../store/drafts';
import { DraftRow } from './components/DraftRow';
import { OwnItem } from './components/OwnItem';

const renderItem = ({ item }) => <OwnItem key={item.id} item={item} />;

export function MyItemsScreen({ navigation }) {
  const query = listingCalls.useOwnItemsInfiniteQuery();
  const drafts = useSelector(selectOwnDraftNames, shallowEqual);
  const list = useRef(null);
  // A new listing shows at the top, first as a draft and then as an item.
  useStoreEvent(runStarted, ({ name }) => {
    if (!partsOfName(name).itemId)
      list.current?.scrollToOffset({ offset: 0, animated: false });
  });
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
        ref={list}
        query={query}
        renderItem={renderItem}
        header={drafts.map((name) => (
          <DraftRow key={name} name={name} />
        ))}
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
