import { useNavigation } from '@react-navigation/native';
import { Loaded } from '../ui/Loaded';
import { Header } from './Header';
import { Screen } from './Screen';

/** For a screen that can draw nothing until its query answers. `children(data, header)` then draws all of it. */
export function LoadedScreen({ query, title, modal, children }) {
  const header = (
    <Header title={title} modal={modal} onBack={useNavigation().goBack} />
  );
  if (query.currentData) return children(query.currentData, header);
  return (
    <Screen header={header}>
      <Loaded query={query} />
    </Screen>
  );
}
