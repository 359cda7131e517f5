import { useEffect, useState } from 'react';
import { Button } from './Button';
import { Spinner } from './Spinner';
import { Stack } from './Stack';
import { Text } from './Text';

/** A component whose code loads when it is first shown. Unlike `React.lazy`, a failed load can be tried again. */
export function lazily(load, { height }) {
  let Component;
  return function Lazy(props) {
    const [state, setState] = useState(Component ? 'loaded' : 'loading');
    useEffect(() => {
      if (state !== 'loading') return;
      load().then(
        (loaded) => {
          Component = loaded.default;
          setState('loaded');
        },
        () => setState('failed'),
      );
    }, [state]);

    if (state === 'loaded') return <Component {...props} />;
    if (state === 'loading') return <Spinner style={{ height }} />;
    return (
      <Stack
        align="center"
        style={{ minHeight: height, justifyContent: 'center' }}
      >
        <Text quiet centre>
          This part could not be loaded. Check your connection.
        </Text>
        <Button
          label="Try again"
          kind="soft"
          onPress={() => setState('loading')}
        />
      </Stack>
    );
  };
}
