import { ScrollView, View } from 'react-native';
import { GUTTER, raised, RADIUS, stylesHook, TOUCH } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

/** Drawn 36 high inside a full-size target. A chip that is a choice takes `role`. */
export function Chip({ label, name, icon, selected = false, role, ...touch }) {
  const styles = useStyles();
  return (
    <Touch
      role={role}
      aria-label={name}
      aria-checked={role && selected}
      style={styles.target}
      {...touch}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && (
          <Icon name={icon} size={14} tone={selected ? 'onFill' : 'primary'} />
        )}
        <Text
          type="label"
          tone={selected ? 'onFill' : 'onSurface'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touch>
  );
}

export function ChipRow({ ref, children, ...props }) {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View style={styles.row} {...props}>
        {children}
      </View>
    </ScrollView>
  );
}

export const ChipWrap = (props) => <View style={useStyles().wrap} {...props} />;

const useStyles = stylesHook((colors) => ({
  target: {
    minHeight: TOUCH,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  chip: {
    ...raised(colors, RADIUS.pill),
    minHeight: 36,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  selected: { backgroundColor: colors.fill, borderColor: colors.fill },
  label: { fontWeight: '600' },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
}));
