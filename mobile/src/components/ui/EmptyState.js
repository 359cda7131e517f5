import { REFUSALS } from '@nearlend/rules/refusals';
import { column, GUTTER, stylesHook } from '../../theme';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Stack } from './Stack';
import { Heading, Text } from './Text';

/** `children` are its actions. */
export function EmptyState({ icon, title, body, children }) {
  const styles = useStyles();
  return (
    <Stack gap={20} style={styles.frame}>
      <Stack gap={10} align="center">
        <IconDisc name={icon} size={100} />
        <Heading type="headline" centre style={styles.title}>
          {title}
        </Heading>
        <Text quiet centre>
          {body}
        </Text>
      </Stack>
      <Stack gap={8}>{children}</Stack>
    </Stack>
  );
}

// By status, the answers that another try would only repeat.
const FINAL = {
  400: { icon: 'alert-circle-outline', title: 'This cannot be shown' },
  403: { icon: 'lock-closed-outline', title: 'This is not open to you' },
  404: { icon: 'help-circle-outline', title: 'This is not here' },
};

export function FailedState({ query }) {
  const { code, message } = query.error;
  const final = FINAL[REFUSALS[code?.toUpperCase()]?.status];
  if (final) return <EmptyState {...final} body={message} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="This could not be loaded"
      body={message}
    >
      <Button label="Try again" onPress={query.refetch} />
    </EmptyState>
  );
}

const useStyles = stylesHook(() => ({
  frame: { ...column(380), paddingHorizontal: GUTTER, paddingVertical: 48 },
  title: { marginTop: 12 },
}));
