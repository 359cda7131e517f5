import { View } from 'react-native';
import { centred, raised, RADIUS, stylesHook, TOUCH } from '../../theme';
import { Text } from './Text';
import { Touch } from './Touch';

/** One of a few `choices`, each `{ value, label }`. */
export function Segments({ name, choices, value, onChange, disabled, style }) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={name}
      style={[styles.track, disabled && styles.disabled, style]}
    >
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touch
            key={choice.label}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text type="label" tone={chosen ? 'onFill' : 'onSurface'} centre>
              {choice.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  track: {
    ...raised(colors, RADIUS.button),
    borderColor: colors.outline,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 4,
  },
  segment: {
    ...centred,
    flexGrow: 1,
    minHeight: TOUCH + 2,
    minWidth: TOUCH,
    paddingHorizontal: 8,
    borderRadius: 8,
  },
  chosen: { backgroundColor: colors.fill },
  disabled: { opacity: 0.45 },
}));
