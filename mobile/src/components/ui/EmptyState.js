import { column } from '../../theme';
import { Stack } from '../layout/Stack';
import { Button } from './Button';
import { IconDisc } from './Icon';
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

export const FailedState = ({ query }) => (
  <EmptyState
    icon="cloud-offline-outline"
    title="This could not be loaded"
    body={query.error.message}
  >
    <Button label="Try again" onPress={query.refetch} />
  </EmptyState>
);
