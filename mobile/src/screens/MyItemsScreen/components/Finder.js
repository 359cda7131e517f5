import { LIMITS } from '@nearlend/rules/limits';
import { ShelfFilter } from '@nearlend/rules/vocabulary';
import { View } from 'react-native';
import { TextBox } from '../../../components/form/TextBox';
import { Button } from '../../../components/ui/Button';
import { Chip, ChipRow } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { Row, Stack } from '../../../components/ui/Stack';
import { useStyles } from '../MyItemsScreen.styles';

const FILTERS = [
  { label: 'All' },
  { label: 'Requests', value: ShelfFilter.REQUESTED },
  { label: 'On loan', value: ShelfFilter.OUT },
  { label: 'Active', value: ShelfFilter.ACTIVE },
  { label: 'Paused', value: ShelfFilter.PAUSED },
];

/** `own` comes from `useOwnItems`. */
export function Finder({ own, onSelect }) {
  const styles = useStyles();
  return (
    <Stack gap={4} style={styles.finder}>
      <Row style={styles.tools}>
        <TextBox
          role="searchbox"
          aria-label="Search my items"
          placeholder="Search my items"
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          maxLength={LIMITS.searchText}
          prefix={<Icon name="search" size={18} tone="onSurfaceVariant" />}
          value={own.text}
          onChangeText={own.setText}
          style={styles.search}
          contentStyle={styles.searchInput}
        />
        {onSelect && <Button label="Select" kind="plain" onPress={onSelect} />}
      </Row>
      <View style={styles.chips}>
        <ChipRow role="radiogroup" aria-label="Show">
          {FILTERS.map(({ label, value }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              selected={value === own.status}
              onPress={() => own.setStatus(value)}
            />
          ))}
        </ChipRow>
      </View>
    </Stack>
  );
}
