import { useCallback } from 'react';
import { View } from 'react-native';
import { useScroll } from '../layout/Scroll';
import { Row } from '../ui/Stack';
import { Problem, Text } from '../ui/Text';

/** A label, a control, and its error or hint. `name` lets the page scroll to it. */
export function Field({
  ref,
  name,
  label,
  aside,
  optional,
  error,
  hint,
  children,
}) {
  const fields = useScroll()?.fields;
  const register = useCallback(
    (view) => {
      fields?.set(name, view);
      if (ref) ref.current = view;
    },
    [fields, name, ref],
  );

  return (
    <View ref={register} collapsable={false} style={{ gap: 8 }}>
      <Row spread wrap>
        <Text type="label">
          {label}
          {optional && (
            <Text type="caption" quiet>
              {' '}
              optional
            </Text>
          )}
        </Text>
        {Boolean(aside) && (
          <Text type="caption" quiet>
            {aside}
          </Text>
        )}
      </Row>
      {children}
      <Problem type="caption">{error}</Problem>
      {!error && Boolean(hint) && (
        <Text type="caption" quiet>
          {hint}
        </Text>
      )}
    </View>
  );
}
