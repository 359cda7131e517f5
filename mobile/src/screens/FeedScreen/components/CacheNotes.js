import { Scroll } from '../../../components/layout/Scroll';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Text } from '../../../components/ui/Text';
import { useDistance } from '../../../hooks/useDistance';
import { useTabBarRoom } from '../../../hooks/useTabBarRoom';
import { useStyles } from '../FeedScreen.styles';

export function SavedElsewhere({ km }) {
  const styles = useStyles();
  const distance = useDistance();
  if (!km) return null;
  return (
    <Text role="status" type="small" quiet centre style={styles.note}>
      Showing items saved {distance.rough(km)} from here.
    </Text>
  );
}

export const NotCached = ({ category, onShowAll }) => (
  <Scroll padding={0} bottomRoom={useTabBarRoom().room}>
    <EmptyState
      icon="cloud-offline-outline"
      title={`This ${category ? 'category' : 'place'} is not cached`}
      body="Nothing from it is saved on this device. It will load when you reconnect."
    >
      {category && (
        <Button label="Show all categories" kind="soft" onPress={onShowAll} />
      )}
    </EmptyState>
  </Scroll>
);
