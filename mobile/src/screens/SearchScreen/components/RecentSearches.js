import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/ui/Button';
import { ChipWrap } from '../../../components/ui/Chip';
import { Row, Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { searchesCleared } from '../../../store/browsing';
import { useStyles } from '../SearchScreen.styles';
import { SearchChips } from './SearchChips';

export function RecentSearches({ onPick }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const searches = useSelector((state) => state.browsing.recentSearches);
  if (searches.length === 0) return null;
  return (
    <Stack gap={0} style={styles.recent}>
      <Row spread>
        <Text type="label" quiet>
          Recent searches
        </Text>
        <Button
          label="Clear"
          name="Clear recent searches"
          kind="link"
          onPress={() => dispatch(searchesCleared())}
        />
      </Row>
      <ChipWrap>
        <SearchChips searches={searches} icon="time-outline" onPick={onPick} />
      </ChipWrap>
    </Stack>
  );
}
