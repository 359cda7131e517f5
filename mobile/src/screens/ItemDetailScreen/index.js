import { periodOfDays } from '@nearlend/rules/days';
import { ItemStatus, ReportKind } from '@nearlend/rules/vocabulary';
import { useState } from 'react';
import { View } from 'react-native';
import { itemCalls } from '../../api/items';
import { ItemPresentation } from '../../components/items/ItemPresentation';
import { PriceWithFees } from '../../components/items/PriceWithFees';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { ReportButton } from '../../components/profile/ReportButton';
import { Reviews } from '../../components/profile/Reviews';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { Loaded } from '../../components/ui/Loaded';
import { Card } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useDatesTotal } from '../../hooks/useDatesTotal';
import { useNow } from '../../hooks/useNow';
import { useRoom } from '../../hooks/useRoom';
import { isTaken } from '../../services/rental-period';
import { filtersOf } from '../../services/search-filters';
import { useStyles } from './ItemDetailScreen.styles';
import { Availability, NOT_BACK_YET } from './components/Availability';
import { LenderItems, SimilarItems } from './components/OtherItems';
import { TopBar } from './components/TopBar';
import { useShownItem } from './hooks/useShownItem';

const PHOTO_GONE_AT = 240;

const ItemReviews = ({ item: { id, ratingCount } }) => (
  <Reviews
    count={ratingCount}
    query={itemCalls.useReviewsInfiniteQuery(id, { skip: ratingCount === 0 })}
  />
);

/** On the chosen days or, with none, right now. */
const cannotBeHad = (item, { from, to }, now) =>
  item.status === ItemStatus.PAUSED ||
  item.notBackYet ||
  isTaken(item, from ? periodOfDays(from, to) : { start: now, end: now + 1 });

export function ItemDetailScreen({ navigation, route: { params } }) {
  const { id } = params;
  const { from, to } = filtersOf(params);
  const dates = { from, to };
  const styles = useStyles();
  const now = useNow();
  const { fitsTwo } = useRoom();
  const totalOf = useDatesTotal(dates);
  const [isScrolled, setIsScrolled] = useState(false);
  const { query, item, distanceKm, whyGone } = useShownItem(id);
  const similar = <SimilarItems id={id} dates={dates} />;

  if (whyGone || !item) {
    return (
      <Screen header={<Header title="Item" onBack={navigation.goBack} />}>
        {whyGone ? (
          <Scroll gap={0}>
            <EmptyState
              icon="cube-outline"
              title="This item is not listed"
              body={whyGone}
            >
              <Button
                label="See what is nearby"
                onPress={() => navigation.popTo('Tabs', { screen: 'Feed' })}
              />
            </EmptyState>
            {similar}
          </Scroll>
        ) : (
          <Loaded query={query} />
        )}
      </Screen>
    );
  }

  const paused = item.status === ItemStatus.PAUSED;
  const leadsElsewhere =
    query.currentData && !item.mine && cannotBeHad(item, dates, now);
  const booking = (
    <ButtonRow shares={[1.4, 1]} align="center">
      <PriceWithFees of={item} total={totalOf(item)} />
      {item.mine ? (
        <Button
          label="Edit"
          onPress={() => navigation.navigate('EditItem', { id })}
        />
      ) : (
        <Button
          label="Request"
          writes
          disabled={paused || item.notBackYet}
          note={item.notBackYet && NOT_BACK_YET}
          onPress={() => navigation.navigate('RequestForm', { id, ...dates })}
        />
      )}
    </ButtonRow>
  );
  const notice = (
    <>
      {paused && (
        <Card style={styles.paused}>
          <Text tone="warning">
            This item is paused, and is not taking requests.
          </Text>
        </Card>
      )}
      {leadsElsewhere && similar}
    </>
  );

  return (
    <Screen bleed wide={fitsTwo} footer={!fitsTwo && booking}>
      <Scroll
        padding={0}
        onOffset={(offset) =>
          setIsScrolled(offset > (fitsTwo ? 0 : PHOTO_GONE_AT))
        }
      >
        {fitsTwo && <View style={styles.barRoom} />}
        <ItemPresentation
          item={item}
          distanceKm={distanceKm}
          notice={notice}
          panel={fitsTwo && booking}
          onOwner={() => navigation.push('Member', { id: item.ownerId })}
        >
          <Loaded query={query}>
            {(loaded) => (
              <>
                <ItemReviews item={loaded} />
                <Availability item={loaded} />
                {!leadsElsewhere && !item.mine && similar}
                <LenderItems item={loaded} dates={dates} />
                {!item.mine && (
                  <ReportButton kind={ReportKind.ITEM} subjectId={id} />
                )}
              </>
            )}
          </Loaded>
        </ItemPresentation>
      </Scroll>
      <TopBar item={item} solid={isScrolled} />
    </Screen>
  );
}
