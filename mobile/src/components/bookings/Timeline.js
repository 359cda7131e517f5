import { Role } from '@nearlend/rules/vocabulary';
import { formatMoment } from '../../utils/format';
import { Icon } from '../ui/Icon';
import { Card, Row, Stack } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';

const EVENTS = {
  requested: 'Requested',
  approved: 'Approved',
  charge_failed: 'The card could not be charged',
  resent: 'Sent again with another card',
  denied: 'Denied',
  withdrawn: 'Request cancelled',
  expired: 'Expired with no answer',
  expired_unpaid: 'Expired, as the card could not be charged',
  spot_moved: 'Meetup spot moved',
  handover_confirmed: 'Handover confirmed',
  handed_over: 'Handover confirmed',
  cancelled: 'Cancelled',
  start_reached: 'Start time reached',
  never_collected: 'Cancelled, as it was never collected',
  no_show_reported: 'No-show reported',
  no_show_agreed: 'No-show agreed',
  no_show_unanswered: 'Cancelled, as the no-show report had no answer',
  no_show_objected: 'No-show disputed',
  cancel_disputed: 'Handover disputed with a cancel',
  handover_disputed: 'Disputed, as only the lender confirmed the handover',
  ruled_refund_all: 'Settled with a full refund',
  ruled_late_cancel: 'Settled as a late cancel',
  ruled_handed_over: 'Settled as handed over',
  ended: 'Rental ended',
  offered_back: 'Offered back early',
  called_off: 'Cancelled by lender services',
  returned: 'Return confirmed',
  completed_by_time: 'Completed automatically',
};

function inWords({ event, by }, party) {
  // The lender's approval led to that failure, but it is not their doing.
  if (!by || event === 'charge_failed') return EVENTS[event];
  const other = by === Role.AGENT ? 'lender services' : `the ${by}`;
  return `${EVENTS[event]} by ${by === party ? 'you' : other}`;
}

export const Timeline = ({ booking: { timeline, party } }) => (
  <Card>
    <Heading>Timeline</Heading>
    {timeline.map(({ event, by, at, note }, index) => (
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
          <Text type="label">{inWords({ event, by }, party)}</Text>
          {Boolean(note) && (
            <Text type="small" selectable>
              {note}
            </Text>
          )}
          <Text type="caption" quiet>
            {formatMoment(at)}
          </Text>
        </Stack>
      </Row>
    ))}
  </Card>
);
