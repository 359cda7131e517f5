import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useCode } from '../../hooks/useCode';
import { codeLoader } from '../../services/connection/code-loader';
import { reloadApp } from '../../services/connection/offline-shell';
import { Button } from './Button';
import { Spinner } from './Spinner';
import { Stack } from './Stack';
import { Text } from './Text';

/** Draws the component that the loader's code exports as `name`, or why it cannot yet. */
export function LoadedPart({ loader, name, height, props }) {
  const { code, failed, outdated } = useCode(loader);
  const Part = code?.[name];
  if (code) return <Part {...props} />;
  if (!failed) return <Spinner style={{ height }} />;
  return (
    <Stack align="center" style={[styles.failure, { minHeight: height }]}>
      <Text quiet centre>
        {outdated
          ? 'Nearlend has been updated. Reload it to see this part.'
          : 'This part could not be loaded. Check your connection.'}
      </Text>
      <Button
        label={outdated ? 'Reload' : 'Try again'}
        kind="soft"
        onPress={outdated ? reloadApp : loader.load}
      />
    </Stack>
  );
}

/** A component whose code loads when it is first shown. Unlike `React.lazy`, a failed load is tried again. */
export function lazily(importCode, { height }) {
  const loader = codeLoader(importCode);
  return (props) => (
    <LoadedPart name="default" {...{ loader, height, props }} />
  );
}

/** Holds the loader of `navigation/later-parts.js`. */
export const LaterParts = createContext(null);

/**
 * One of the components there, by its name as `part`. The feed draws them through this,
 * since importing one would load it before the first card.
 */
export function LaterPart({ part, ...props }) {
  const { code } = useCode(useContext(LaterParts));
  const Part = code?.[part];
  return code && <Part {...props} />;
}

const styles = StyleSheet.create({ failure: { justifyContent: 'center' } });
