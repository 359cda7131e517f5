import { ItemStatus } from '@nearlend/rules/vocabulary';
import { View } from 'react-native';
import { itemCalls } from '../../api/items';
import { CardList, ColumnsButton } from '../../components/items/CardList';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { Segments } from '../../components/ui/Segments';
import { choicesOf } from '../../utils/format';
import { useStyles } from './SavedScreen.styles';
import { Alerts } from './components/Alerts';

const SIDES = choicesOf(['items', 'alerts']);

const NEWS = {
  [ItemStatus.PAUSED]: { tag: 'Paused', note: 'Not taking requests for now' },
  [ItemStatus.DELETED]: { tag: 'Gone', note: 'No longer listed' },
};
const newsOf = ({ status }) => NEWS[status];

const SavedItems = () => (
  <CardList
    query={itemCalls.useSavedItemsInfiniteQuery()}
    extrasOf={newsOf}
    empty={
      <EmptyState
        icon="heart-outline"
        title="Nothing saved yet"
        body="Tap the heart on an item to keep it here."
      />
    }
  />
);

export function SavedScreen({ navigation, route }) {
  const styles = useStyles();
  const showsAlerts = route.params?.show === 'alerts';
  const header = (
    <>
      <Header title="Saved" onBack={navigation.goBack}>
        {!showsAlerts && <ColumnsButton />}
      </Header>
      <View style={styles.sides}>
        <Segments
          name="Show"
          choices={SIDES}
          value={showsAlerts ? 'alerts' : 'items'}
          onChange={(show) => navigation.setParams({ show })}
        />
      </View>
    </>
  );
  return (
    <Screen wide={!showsAlerts} header={header}>
      {showsAlerts ? <Alerts /> : <SavedItems />}
    </Screen>
  );
}
