import { ScrollView, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { GUTTER, raised, RADIUS, stylesHook, TOUCH } from '../../theme';
import { Icon } from './Icon';
import { Touch } from './Touch';

/**
 * A chip that is a choice takes `role`. Paper's Chip is 36 high and cannot say that it
 * is checked, so a full-size target around it takes the taps and speaks for it.
 */
export function Chip({ label, icon, selected = false, role, ...touch }) {
  const styles = useStyles();
  const drawIcon = () => (
    <Icon name={icon} size={14} tone={selected ? 'onFill' : 'primary'} />
  );
  return (
    <Touch
      role={role}
      aria-label={label}
      aria-checked={role && selected}
      style={styles.target}
      {...touch}
    >
      <PaperChip
        mode="outlined"
        icon={icon && drawIcon}
        aria-hidden
        accessibilityRole="none"
        pointerEvents="none"
        style={[
          styles.chip,
          icon && styles.withIcon,
          selected && styles.selected,
        ]}
        textStyle={[
          styles.label,
          icon && styles.afterIcon,
          selected && styles.selectedLabel,
        ]}
      >
        {label}
      </PaperChip>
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

export const ChipWrap = ({ style, ...props }) => (
  <View style={[useStyles().wrap, style]} {...props} />
);

const useStyles = stylesHook((colors) => ({
  target: {
    minHeight: TOUCH,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  chip: raised(colors, RADIUS.pill),
  withIcon: { paddingLeft: 6 },
  selected: { backgroundColor: colors.fill, borderColor: colors.fill },
  label: {
    flexShrink: 1,
    marginVertical: 7,
    marginLeft: 14,
    marginRight: 14,
    fontWeight: '600',
    color: colors.onSurface,
  },
  afterIcon: { marginLeft: 6 },
  selectedLabel: { color: colors.onFill },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
}));
