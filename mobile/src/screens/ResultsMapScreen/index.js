import { countOf } from '@nearlend/rules/counting';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { CategoryChips } from '../../components/items/CategoryChips';
import { NoPlace } from '../../components/items/NoPlace';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { PlaceMap } from '../../components/location/PlaceMap';
import { Button } from '../../components/ui/Button';
import { Waiting } from '../../components/ui/Loaded';
import { Text } from '../../components/ui/Text';
import { useMoney } from '../../hooks/useMoney';
import { filtersInWords, filtersOf } from '../../services/search-filters';
import { selectArea, selectFix, selectHome } from '../../store/browsing';
import { useStyles } from './ResultsMapScreen.styles';
import { ItemsAtPin } from './components/ItemsAtPin';
import { useMapSearch } from './hooks/useMapSearch';
import { usePins } from './hooks/usePins';

function Prompt({ search: { query, hasMoved, isTooWide, searchHere } }) {
  const styles = useStyles();
  const say = (text) => (
    <Text role="status" type="small" centre style={styles.message}>
      {text}
    </Text>
  );
  if (isTooWide) return say('Zoom in to search here.');
  if (hasMoved || query.isFetching)
    return (
      <Button
        label="Search this area"
        large={false}
        busy={query.isFetching}
        onPress={searchHere}
      />
    );
  if (query.isError)
    return (
      <>
        {say(query.error.message)}
        <Button label="Try again" kind="soft" onPress={query.refetch} />
      </>
    );
  return (
    query.data?.count === 0 && say('Nothing here. Move the map, or zoom out.')
  );
}

export function ResultsMapScreen({ navigation, route }) {
  const styles = useStyles();
  const money = useMoney();
  const area = useSelector(selectArea);
  const home = useSelector(selectHome);
  const fix = useSelector(selectFix);
  // The map shows full matches only, in no order.
  const { sort, ...filters } = filtersOf(route.params);
  const search = useMapSearch(filters, area);
  const [chosen, setChosen] = useState(null);
  const found = search.query.data;
  const pins = usePins(found?.pins, chosen);

  function choose(pin) {
    setChosen(pin?.price ? pin : null);
    if (pin && !pin.price) search.zoomTo(pin);
  }

  const header = (
    <>
      <Header
        title={filters.q ?? 'Map'}
        subtitle={[
          found ? `${countOf(found.count, 'item')} here` : 'Looking…',
          ...filtersInWords({ ...filters, category: null }, money),
        ].join(' · ')}
        onBack={navigation.goBack}
      />
      <CategoryChips
        value={filters.category}
        onChange={(category) => {
          setChosen(null);
          navigation.setParams({ category });
        }}
      />
    </>
  );
  if (!search.focus)
    return (
      <Screen wide header={header}>
        {area.origin ? <Waiting /> : <NoPlace />}
      </Screen>
    );

  return (
    <Screen wide header={header}>
      <PlaceMap
        focus={search.focus}
        onView={search.onView}
        {...{ pins, home, fix }}
        onPin={choose}
        withoutMap={{
          body: 'The list has the same items.',
          children: (
            <Button label="Back to the list" onPress={navigation.goBack} />
          ),
        }}
      />
      <View style={styles.top}>
        <Prompt search={search} />
      </View>
      {chosen && (
        <ItemsAtPin
          key={`${chosen.lat} ${chosen.lng}`}
          pin={chosen}
          filters={filters}
        />
      )}
    </Screen>
  );
}
