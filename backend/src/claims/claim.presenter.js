import pick from 'lodash/pick.js';

const SHOWN = [
  'id',
  'bookingId',
  'filerId',
  'type',
  'description',
  'severity',
  'status',
  'resolution',
  'filedAt',
  'dueBy',
  'answeredAt',
  'escalatedAt',
  'closedAt',
];

export const presentClaim = (claim, links) => ({
  ...pick(claim, SHOWN),
  title: claim.booking.title,
  photoUrls: claim.photos.map(({ photoId }) => links.restrictedUrl(photoId)),
  replies: claim.replies.map((reply) =>
    pick(reply, ['id', 'agentId', 'body', 'at']),
  ),
});
