import { useState } from 'react';
import { useController } from 'react-hook-form';
import { stylesHook } from '../../theme';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Field } from './Field';
import { TextBox } from './TextBox';

/** A `Field` with a `TextBox` in it. `beside` sits next to the box, and `children` under it. */
export function TextField({ prefix, beside, children, ...props }) {
  const { name, label, aside, optional, error, hint, ...input } = props;
  const styles = useStyles();
  const [focused, setFocused] = useState(false);

  return (
    <Field {...{ name, label, aside, optional, error, hint, focused }}>
      <Row wrap align="stretch">
        <TextBox
          aria-label={label}
          wrong={Boolean(error)}
          prefix={prefix && <Text quiet>{prefix}</Text>}
          style={styles.box}
          contentStyle={input.multiline && styles.lines}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          {...input}
        />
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

const useStyles = stylesHook(() => ({
  box: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  lines: { minHeight: 106 },
}));
