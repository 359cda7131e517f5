import { Match } from '@nearlend/rules/search';
import { useMemo } from 'react';
import { CardList } from '../../../components/items/CardList';
import { EndOfNearby } from '../../../components/items/WidenRadius';
import { useEntries } from '../../../components/ui/PagedList';
import { Stack } from '../../../components/ui/Stack';
import { Heading, Text } from '../../../components/ui/Text';
import { useStyles } from '../SearchScreen.styles';

const PartialHeading = ({ isFirst }) => (
  <Stack gap={2} style={useStyles().partialHeading}>
    <Heading>Partial matches</Heading>
    <Text type="small" quiet>
      {isFirst && 'Nothing nearby has all of your words. '}These have some of{' '}
      {isFirst ? 'them' : 'your words'}.
    </Text>
  </Stack>
);

function withHeading(cards) {
  const at = cards?.findIndex(({ match }) => match === Match.PARTIAL) ?? -1;
  if (at < 0) return cards;
  const heading = <PartialHeading isFirst={at === 0} />;
  return [
    ...cards.slice(0, at),
    { id: Match.PARTIAL, heading },
    ...cards.slice(at),
  ];
}

export function Results({ query, header, ...list }) {
  const styles = useStyles();
  const cards = useEntries(query.currentData);
  const corrected = query.currentData?.pages[0].correctedQuery;
  return (
    <CardList
      query={query}
      entries={useMemo(() => withHeading(cards), [cards])}
      header={
        <>
          {header}
          {corrected && (
            <Text role="status" quiet style={styles.note}>
              Showing results for <Text type="strong">{corrected}</Text>
            </Text>
          )}
        </>
      }
      end={<EndOfNearby />}
      {...list}
    />
  );
}
