import { TextInput as NativeInput } from 'react-native';
import { TextInput } from 'react-native-paper';
import { RADIUS, sizeOfType, stylesHook, TEXT_BOX_HEIGHT } from '../../theme';
import { Row } from '../ui/Stack';

const ANY_TEXT_SIZE = 0;

/** The box that every text is typed in. Paper would hide an affix of an empty box, so `prefix` and `suffix` share the input's row. */
export function TextBox({
  prefix,
  suffix,
  gap = 6,
  wrong = false,
  style,
  outlineStyle,
  contentStyle,
  ...input
}) {
  const styles = useStyles();
  return (
    <TextInput
      mode="outlined"
      dense
      error={wrong}
      aria-invalid={wrong}
      maxFontSizeMultiplier={ANY_TEXT_SIZE}
      style={[styles.box, style]}
      outlineStyle={[styles.outline, outlineStyle]}
      contentStyle={[styles.input, contentStyle]}
      render={(props) => (
        <Row gap={gap} style={styles.row}>
          {prefix}
          <NativeInput {...props} />
          {suffix}
        </Row>
      )}
      {...input}
    />
  );
}

const useStyles = stylesHook((colors) => ({
  box: { paddingHorizontal: 15, backgroundColor: colors.surface },
  outline: { borderWidth: 1, borderRadius: RADIUS.field },
  row: { flexGrow: 1 },
  input: {
    fontSize: sizeOfType('body').fontSize,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    height: 'auto',
    minHeight: TEXT_BOX_HEIGHT,
    paddingTop: 12,
    paddingBottom: 12,
    paddingHorizontal: 0,
  },
}));
