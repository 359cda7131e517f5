import { useEffect, useRef } from 'react';
import { useScroll } from '../layout/Scroll';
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
  const scroll = useScroll();
  const frame = useRef(null);
  useEffect(() => {
    scroll?.register(name, frame.current);
    return () => scroll?.register(name, null);
  }, [name, scroll]);
  useEffect(() => {
    if (!focused) return undefined;
    scroll?.setFocused(frame.current);
    return () => scroll?.setFocused(null);
  }, [focused, scroll]);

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
