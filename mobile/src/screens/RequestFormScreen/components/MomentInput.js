import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFieldBox } from '../../../components/form/field-box';
import { Text } from '../../../components/ui/Text';
import { Touch } from '../../../components/ui/Touch';
import { formatMoment } from '../../../utils/format';

/** Android has no picker for a date and a time together, so it asks for one and then the other. */
function askAndroid(value, minimumDate, onChange) {
  const askTime = (event, day) =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: day,
      onValueChange: (_, moment) => onChange(moment),
    });
  DateTimePickerAndroid.open({
    mode: 'date',
    value,
    minimumDate,
    onValueChange: askTime,
  });
}

/** A date and time, in the device's zone. */
export function MomentInput({ label, value, earliest, wrong, onChange }) {
  const styles = useFieldBox();
  const { dark } = useTheme();
  const box = [styles.box, wrong && styles.wrong];

  if (Platform.OS === 'android') {
    return (
      <Touch
        aria-label={`${label}: ${formatMoment(value)}`}
        style={box}
        onPress={() => askAndroid(value, earliest, onChange)}
      >
        <Text>{formatMoment(value)}</Text>
      </Touch>
    );
  }
  return (
    <View style={box}>
      <DateTimePicker
        accessibilityLabel={label}
        mode="datetime"
        display="compact"
        themeVariant={dark ? 'dark' : 'light'}
        value={value}
        minimumDate={earliest}
        onValueChange={(event, moment) => onChange(moment)}
      />
    </View>
  );
}
