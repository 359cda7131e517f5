import { itemCalls } from '../../api/items';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListingForm } from './components/ListingForm';

export const UploadItemScreen = ({ route }) => (
  <ListingForm slot={route.params?.id} />
);

export const EditItemScreen = ({ route }) => (
  <LoadedScreen
    title="Edit item"
    modal
    query={itemCalls.useItemQuery(route.params.id)}
  >
    {(item, header) =>
      item.mine ? (
        <ListingForm item={item} />
      ) : (
        <Screen header={header}>
          <EmptyState
            icon="lock-closed-outline"
            title="This is not your item"
            body="Only its lender can edit it."
          />
        </Screen>
      )
    }
  </LoadedScreen>
);
