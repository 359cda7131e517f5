import { useScrollPlace } from '../layout/Scroll';
import { Row, Stack } from '../ui/Stack';
import { Problem, Text } from '../ui/Text';

/** A label, a control, and its error or hint. The page can scroll to it by `name`, and keeps it in view while it is `focused`. */
export function Field({
  name,
  focused,
  label,
  aside,
  optional,
  error,
  hint,
  children,
}) {
  const frame = useScrollPlace(name, focused);

  return (
    <Stack ref={frame} collapsable={false}>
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
    </Stack>
  );
}
