import { REFUSALS } from '@nearlend/rules/refusals';
import { column } from '../../theme';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Stack } from './Stack';
import { Heading, Text } from './Text';

const FRAME = { ...column(380), paddingHorizontal: 16, paddingVertical: 48 };

/** `children` are its actions. */
export const EmptyState = ({ icon, title, body, children }) => (
  <Stack gap={20} style={FRAME}>
    <Stack gap={10} align="center">
      <IconDisc name={icon} size={100} />
      <Heading type="headline" centre style={{ marginTop: 12 }}>
        {title}
      </Heading>
      <Text quiet centre>
        {body}
      </Text>
    </Stack>
    <Stack gap={8}>{children}</Stack>
  </Stack>
);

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
