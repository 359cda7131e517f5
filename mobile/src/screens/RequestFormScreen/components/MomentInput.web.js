import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFieldBox } from '../../../components/form/field-box';

const asText = (moment) => lightFormat(moment, "yyyy-MM-dd'T'HH:mm");

export function MomentInput({ label, value, earliest, wrong, onChange }) {
  const styles = useFieldBox();
  const theme = useTheme();
  // While a part is being retyped the input holds no date, and must not be reset under the cursor.
  const [incomplete, setIncomplete] = useState(null);

  function change({ target }) {
    const complete = /^2\d{3}-/.test(target.value);
    setIncomplete(complete ? null : target.value);
    if (complete) onChange(new Date(target.value));
  }

  return (
    <View style={[styles.box, wrong && styles.wrong]}>
      <input
        type="datetime-local"
        aria-label={label}
        value={incomplete ?? asText(value)}
        min={asText(earliest)}
        max="2999-12-31T23:59"
        onChange={change}
        onBlur={() => setIncomplete(null)}
        style={inputCss(theme)}
      />
    </View>
  );
}

const inputCss = ({ dark, colors }) => ({
  flex: 1,
  minWidth: 0,
  height: 54,
  border: 0,
  background: 'none',
  font: 'min(1rem, 20px) -apple-system, Segoe UI, Roboto, sans-serif',
  color: colors.onSurface,
  colorScheme: dark ? 'dark' : 'light',
});
