import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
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
import { formOf } from '../../services/listing/failures';
import { freeName } from '../../services/listing/new-drafts';
import { partsOfName, runStarted } from '../../store/drafts';
import { Drafts } from './components/Drafts';
import { Finder } from './components/Finder';
import { ItemMenu } from './components/ItemMenu';
import { LenderTools } from './components/LenderTools';
import { OwnItem, SelectableItem } from './components/OwnItem';
import { SelectionBar } from './components/SelectionBar';
import { useItemActions } from './hooks/useItemActions';
import { useOwnItems } from './hooks/useOwnItems';

export function MyItemsScreen({ navigation }) {
  const dispatch = useDispatch();
  const own = useOwnItems();
  const actions = useItemActions();
  const [inMenu, setInMenu] = useState(null);
  const [chosen, setChosen] = useState(null);
  const list = useRef(null);
  // A new listing shows at the top, first as a draft and then as an item.
  useStoreEvent(runStarted, ({ name }) => {
    if (partsOfName(name).itemId) return;
    own.showAll();
    list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  const upload = () => navigation.navigate(...formOf(dispatch(freeName())));
  const toggle = (id) =>
    setChosen((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );

  const renderItem = ({ item }) =>
    chosen ? (
      <SelectableItem
        key={item.id}
        item={item}
        chosen={chosen.includes(item.id)}
        onToggle={toggle}
      />
    ) : (
      <OwnItem key={item.id} item={item} onMenu={setInMenu} />
    );

  const header = chosen ? (
    <SelectionBar
      ids={chosen}
      query={own.query}
      onChange={setChosen}
      onDone={() => setChosen(null)}
    />
  ) : (
    <TabHeader title="My items">
      <RefreshButton onPress={() => reloadList(own.query)} />
      <IconButton name="Upload item" icon="add" kind="main" onPress={upload} />
    </TabHeader>
  );
  const aboveItems = (
    <>
      {!chosen && <LenderTools />}
      {!chosen && <Drafts />}
      {(own.hasAny || own.isNarrowed) && (
        <Finder own={own} onSelect={chosen ? undefined : () => setChosen([])} />
      )}
    </>
  );
  const empty = own.isNarrowed ? (
    <EmptyState
      icon="search"
      title="No such item"
      body="None of your items matches this."
    >
      <Button label="Show all my items" kind="soft" onPress={own.showAll} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="cube-outline"
      title="Lend your first item"
      body="A drill, a tent, a ladder: a photo, a title and a price are all it takes."
    >
      <Button label="List an item" onPress={upload} />
    </EmptyState>
  );

  return (
    <Screen header={header}>
      <PagedList
        ref={list}
        query={own.query}
        renderItem={renderItem}
        header={aboveItems}
        empty={empty}
      />
      {inMenu && (
        <ItemMenu
          item={inMenu}
          actions={actions}
          // A slow answer must not close the menu of another item.
          onClose={() => setInMenu((now) => (now === inMenu ? null : now))}
        />
      )}
    </Screen>
  );
}
