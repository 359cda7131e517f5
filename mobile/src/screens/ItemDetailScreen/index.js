import { ItemStatus } from '@nearlend/rules/vocabulary';
import { useDispatch } from 'react-redux';
import { SERVER_URL } from '../../api/server-address';
import { ItemPresentation } from '../../components/items/ItemPresentation';
import { PriceWithFees } from '../../components/items/PriceWithFees';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { Button, IconButton } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { Loaded } from '../../components/ui/Loaded';
import { Card, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useTopRoom } from '../../components/ui/banner-height';
import { useSideRoom } from '../../components/ui/content-width';
import { shareLink } from '../../services/share';
import { toastShown } from '../../store/toast';
import { useStyles } from './ItemDetailScreen.styles';
import { Availability, NOT_BACK_YET } from './components/Availability';
import { LenderItems } from './components/LenderItems';
import { Reviews } from './components/Reviews';
import { useShownItem } from './hooks/useShownItem';

export function ItemDetailScreen({
  navigation,
  route: {
    params: { id, from, to },
  },
}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const sideRoom = useSideRoom();
  const top = useTopRoom();
  const { query, item, distanceKm, whyGone } = useShownItem(id);
  const dates = { from, to };

  if (whyGone || !item) {
    return (
      <Screen header={<Header title="Item" onBack={navigation.goBack} />}>
        {whyGone ? (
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
        ) : (
          <Loaded query={query} />
        )}
      </Screen>
    );
  }

  async function share() {
    const url = `${SERVER_URL}/items/${id}`;
    const copied = await shareLink({ title: item.title, url }).catch(
      () => void dispatch(toastShown(url)),
    );
    if (copied) dispatch(toastShown('Link copied'));
  }

  const paused = item.status === ItemStatus.PAUSED;
  const footer = (
    <ButtonRow shares={[1.4, 1]} align="center">
      <PriceWithFees of={item} />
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

  return (
    <Screen bleed footer={footer}>
      <Scroll padding={0}>
        <ItemPresentation
          item={item}
          distanceKm={distanceKm}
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
                <LenderItems item={loaded} dates={dates} />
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
