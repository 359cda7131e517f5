import { InfoRow } from '../ui/InfoRow';
import { Field } from './Field';
import { useFieldBox } from './field-box';

/** A field whose value is chosen somewhere else, such as on a map. */
export function ButtonField({
  icon,
  title,
  detail,
  onPress,
  children,
  ...field
}) {
  const styles = useFieldBox();
  return (
    <Field {...field}>
      <InfoRow
        aria-label={`${field.label}: ${title}`}
        {...{ icon, title, detail, onPress }}
        style={[styles.box, styles.button, field.error && styles.wrong]}
      />
      {children}
    </Field>
  );
}
