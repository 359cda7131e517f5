import { formatMoment } from '../../services/format';
import { Card, Row, Stack } from '../layout/Stack';
import { Icon } from '../ui/Icon';
import { Heading, Text } from '../ui/Text';

const EVENTS = {
  requested: 'Requested',
  approved: 'Approved',
  denied: 'Denied',
  withdrawn: 'Request cancelled',
  expired: 'Expired with no answer',
  handover_confirmed: 'Handover confirmed',
  handed_over: 'Handover confirmed',
  cancelled: 'Cancelled',
  start_reached: 'Start time reached',
  never_collected: 'Cancelled, as it was never collected',
  ended: 'Rental ended',
  returned: 'Return confirmed',
  completed_by_time: 'Completed automatically',
};

export const Timeline = ({ booking: { timeline, party } }) => (
  <Card>
    <Heading>Timeline</Heading>
    {timeline.map(({ event, by, at }, index) => (
      <Row key={index} gap={12} align="flex-start">
        <Icon
          name={
            index === timeline.length - 1
              ? 'radio-button-on'
              : 'checkmark-circle'
          }
          tone="primary"
        />
        <Stack gap={0} grow>
          <Text type="label">
            {EVENTS[event]}
            {by && ` by ${by === party ? 'you' : `the ${by}`}`}
          </Text>
          <Text type="caption" quiet>
            {formatMoment(at)}
          </Text>
        </Stack>
      </Row>
    ))}
  </Card>
);
