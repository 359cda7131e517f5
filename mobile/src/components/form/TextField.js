import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { useColors } from '../../theme';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Field } from './Field';
import { useFieldBox } from './field-box';

/** `beside` sits next to the box, and `children` under it. */
export function TextField({
  ref,
  name,
  label,
  aside,
  optional,
  error,
  hint,
  prefix,
  suffix,
  beside,
  children,
  ...input
}) {
  const styles = useFieldBox();
  const colors = useColors();
  const [focused, setFocused] = useState(false);

  return (
    <Field {...{ name, focused, label, aside, optional, error, hint }}>
      <Row wrap align="stretch">
        <View
          style={[
            styles.box,
            { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
            focused && styles.focused,
            error && styles.wrong,
          ]}
        >
          {prefix && <Text quiet>{prefix}</Text>}
          <TextInput
            ref={ref}
            aria-label={label}
            aria-invalid={Boolean(error)}
            placeholderTextColor={colors.onSurfaceVariant}
            style={[styles.input, input.multiline && styles.lines]}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            {...input}
          />
          {suffix}
        </View>
        {beside}
      </Row>
      {children}
    </Field>
  );
}

/** A text field in a form from `useCheckedForm`. */
export function FormText({ form, name, ...props }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      ref={ref}
      name={name}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
