import { distanceKm, publicPoint } from '@nearlend/rules/geography';
import { REFUSALS } from '@nearlend/rules/refusals';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { itemCalls } from '../../api/items';
import { ItemPresentation } from '../../components/items/ItemPresentation';
import { PriceWithFees } from '../../components/items/PriceWithFees';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { Card, Row } from '../../components/layout/Stack';
import { useSideRoom } from '../../components/layout/content-width';
import { Button, IconButton } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Loaded } from '../../components/ui/Loaded';
import { Text } from '../../components/ui/Text';
import { cardThatOpened } from '../../hooks/useOpenItem';
import { linkToItem } from '../../navigation/links';
import { shareLink } from '../../services/share';
import { selectArea } from '../../store/browsing';
import { toastShown } from '../../store/toast';
import { useStyles } from './ItemDetailScreen.styles';
import { Availability } from './components/Availability';
import { LenderItems } from './components/LenderItems';
import { Reviews } from './components/Reviews';

const GONE = [
  REFUSALS.ITEM_DELETED,
  REFUSALS.NOT_FOUND,
  REFUSALS.INVALID_INPUT,
].map(({ code }) => code);

export function ItemDetailScreen({
  navigation,
  route: {
    params: { id },
  },
}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const sideRoom = useSideRoom();
  const { top } = useSafeAreaInsets();
  const { origin } = useSelector(selectArea);
  const query = itemCalls.useItemQuery(id);
  const item = query.currentData ?? cardThatOpened(id);
  const gone = GONE.includes(query.error?.code);

  if (gone || !item) {
    const body =
      query.error?.code === REFUSALS.ITEM_DELETED.code
        ? query.error.message
        : 'The link may be incomplete.';
    return (
      <Screen header={<Header title="Item" onBack={navigation.goBack} />}>
        {gone ? (
          <EmptyState
            icon="cube-outline"
            title="This item is not listed"
            body={body}
          >
            <Button
              label="See what is nearby"
              onPress={() => navigation.popTo('Tabs', { screen: 'Feed' })}
            />
          </EmptyState>
        ) : (
          <Loaded query={query} />
        )}
      </Screen>
    );
  }

  async function share() {
    const url = linkToItem(id);
    const copied = await shareLink({ title: item.title, url }).catch(
      () => void dispatch(toastShown(url)),
    );
    if (copied) dispatch(toastShown('Link copied'));
  }

  const paused = item.status === ItemStatus.PAUSED;
  const footer = (
    <Row gap={12}>
      <PriceWithFees of={item} />
      {item.mine ? (
        <Button
          label="Edit"
          grow
          onPress={() => navigation.navigate('EditItem', { id })}
        />
      ) : (
        <Button
          label="Request"
          grow
          writes
          disabled={paused}
          onPress={() => navigation.navigate('RequestForm', { id })}
        />
      )}
    </Row>
  );

  return (
    <Screen bleed footer={footer}>
      <Scroll padding={0}>
        <ItemPresentation
          item={item}
          distanceKm={
            origin && item.lat !== undefined
              ? distanceKm(origin, publicPoint(item))
              : item.distanceKm
          }
          notice={
            paused && (
              <Card style={styles.paused}>
                <Text tone="warning">
                  This item is paused, and is not taking requests.
                </Text>
              </Card>
            )
          }
        >
          <Loaded query={query}>
            {(loaded) => (
              <>
                <Availability item={loaded} />
                <Reviews item={loaded} />
                <LenderItems item={loaded} />
              </>
            )}
          </Loaded>
        </ItemPresentation>
      </Scroll>
      <Row
        spread
        style={[
          styles.overPhoto,
          { top: top + 12, marginHorizontal: sideRoom },
        ]}
      >
        <IconButton
          name="Back"
          icon="arrow-back"
          kind="scrim"
          onPress={navigation.goBack}
        />
        <IconButton
          name="Share"
          icon="share-outline"
          kind="scrim"
          onPress={share}
        />
      </Row>
    </Screen>
  );
}
