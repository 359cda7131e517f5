import { Category } from '@nearlend/rules/vocabulary';
import { View } from 'react-native';
import { useRoom } from '../../hooks/useRoom';
import { centred, RADIUS, raised, stylesHook } from '../../theme';
import { choicesOf } from '../../utils/format';
import { Field } from '../form/Field';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

export const CATEGORY_ICONS = {
  [Category.TOOLS]: 'construct',
  [Category.VEHICLES]: 'bicycle',
  [Category.WATER]: 'boat',
  [Category.OUTDOOR]: 'bonfire',
  [Category.ELECTRONICS]: 'camera',
  [Category.PARTY]: 'balloon',
  [Category.HOME]: 'bed',
  [Category.OTHER]: 'ellipsis-horizontal',
};

export function CategoryTiles({ listing: { draft, fields, change }, error }) {
  const styles = useStyles();
  const { width: screen, textScale } = useRoom();
  const width = screen / textScale < 320 ? '50%' : '25%';
  return (
    <Field
      name="category"
      label="Category"
      aside={!draft.category && fields.category && 'Suggested from the title'}
      error={error}
    >
      <Row
        wrap
        gap={0}
        role="radiogroup"
        aria-label="Category"
        style={styles.tiles}
      >
        {choicesOf(Category).map(({ value, label }) => {
          const chosen = value === fields.category;
          const tone = chosen ? 'onSurface' : 'onSurfaceVariant';
          return (
            <View key={value} style={[styles.cell, { width }]}>
              <Touch
                role="radio"
                aria-checked={chosen}
                onPress={() => change({ category: value })}
                style={[
                  styles.tile,
                  chosen && styles.chosenTile,
                  error && styles.wrongTile,
                ]}
              >
                <Icon name={CATEGORY_ICONS[value]} size={22} tone={tone} />
                <Text type="caption" tone={tone}>
                  {label}
                </Text>
              </Touch>
            </View>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = stylesHook((colors) => ({
  tiles: { margin: -4 },
  cell: { padding: 4 },
  tile: {
    ...raised(colors, RADIUS.button),
    ...centred,
    minHeight: 64,
    paddingVertical: 8,
    gap: 4,
  },
  chosenTile: {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
  },
  wrongTile: { borderColor: colors.error },
}));
