import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/ui/Button';
import { Chip, ChipWrap } from '../../../components/ui/Chip';
import { Row, Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { searchesCleared } from '../../../store/browsing';

export function RecentSearches({ onPick }) {
  const dispatch = useDispatch();
  const searches = useSelector((state) => state.browsing.recentSearches);
  if (searches.length === 0) return null;
  return (
    <Stack gap={0} style={{ marginHorizontal: 6 }}>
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
        {searches.map((text) => (
          <Chip
            key={text}
            icon="time-outline"
            label={text}
            onPress={() => onPick(text)}
          />
        ))}
      </ChipWrap>
    </Stack>
  );
}
