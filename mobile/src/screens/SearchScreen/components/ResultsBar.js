import { Match } from '@nearlend/rules/search';
import { skipToken } from '@reduxjs/toolkit/query';
import { searchCalls } from '../../../api/search';
import { ColumnsButton } from '../../../components/items/CardList';
import { IconButton } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { useStyles } from '../SearchScreen.styles';
import { KeepSearch } from './KeepSearch';

/** Full matches come first, so a first page that holds any other, or is the last, has them all. */
function useMatchCount({ sort, ...search }, page) {
  const full = page?.items.filter(
    ({ match }) => match !== Match.PARTIAL,
  ).length;
  const mayBeMore = page?.nextCursor && full === page.items.length;
  const { currentData } = searchCalls.useMatchCountQuery(
    mayBeMore ? search : skipToken,
  );
  return mayBeMore ? currentData : page && { count: full };
}

const countInWords = ({ count, hasMore }) =>
  `${count}${hasMore ? '+' : ''} ${count === 1 ? 'match' : 'matches'}`;

/** `page` is the search's first, once it has come. */
export function ResultsBar({ search, page, onMap }) {
  const counted = useMatchCount(search, page);
  return (
    <Row gap={0} style={useStyles().resultsBar}>
      <Text type="label" quiet grow aria-live="polite">
        {counted && countInWords(counted)}
      </Text>
      <KeepSearch search={search} />
      <IconButton name="Map" icon="map-outline" onPress={onMap} />
      <ColumnsButton />
    </Row>
  );
}
