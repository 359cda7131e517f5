import { View } from 'react-native';
import { Badge } from 'react-native-paper';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touch } from '../components/ui/Touch';
import { useRoom } from '../hooks/useRoom';
import { useTabBarRoom } from '../hooks/useTabBarRoom';
import { centred, column, raised, stylesHook, TAB_BAR } from '../theme';

export function FloatingTabBar({ state, descriptors, navigation }) {
  const styles = useStyles();
  const { bottom } = useTabBarRoom();
  const { isWide } = useRoom();

  const tab = (route, index) => {
    const { title, icon, activeIcon, count, counted, opensWith } =
      descriptors[route.key].options;
    const active = index === state.index;
    const tone = active ? 'primary' : 'onSurfaceVariant';
    function press() {
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      navigation.navigate(route.name, opensWith ?? route.params);
    }
    return (
      <Touch
        key={route.key}
        role="tab"
        aria-selected={active}
        aria-label={count ? `${title}, ${count} ${counted}` : title}
        onPress={press}
        style={styles.tab}
      >
        <Icon name={active ? activeIcon : icon} size={23} tone={tone} />
        <Text
          type="tag"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
        {count > 0 && (
          <Badge size={18} style={styles.badge}>
            {count > 99 ? '99+' : count}
          </Badge>
        )}
      </Touch>
    );
  };

  return (
    <View style={isWide ? styles.side : [styles.place, { bottom }]}>
      <View
        role="tablist"
        style={[styles.bar, isWide ? styles.down : styles.across]}
      >
        {state.routes.map(tab)}
      </View>
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  place: {
    position: 'absolute',
    left: TAB_BAR.margin,
    right: TAB_BAR.margin,
    pointerEvents: 'box-none',
  },
  bar: {
    ...raised(colors, 30),
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  across: {
    ...column(520),
    height: TAB_BAR.height,
    flexDirection: 'row',
    paddingHorizontal: 6,
  },
  side: {
    width: TAB_BAR.sideWidth,
    justifyContent: 'center',
    paddingLeft: TAB_BAR.margin,
  },
  down: {
    height: 5 * TAB_BAR.height + 12,
    maxHeight: '100%',
    paddingVertical: 6,
  },
  tab: { ...centred, flex: 1, gap: 4, borderRadius: 24 },
  badge: {
    position: 'absolute',
    top: 7,
    left: '52%',
    backgroundColor: colors.fill,
    color: colors.onFill,
    fontWeight: '700',
    fontSize: 11,
  },
}));
