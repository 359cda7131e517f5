import { averageRating } from '@nearlend/rules/reviews';
import { fullPath } from '../media/photo-paths.js';

/** All that one member may know of another. */
export const presentUser = (user) => ({
  id: user.id,
  displayName: user.displayName,
  photoUrl: user.photoId && fullPath({ id: user.photoId }),
  ratingAvg: averageRating(user),
  ratingCount: user.ratingCount,
  createdAt: new Date(user.createdAt),
});

export const presentOwnUser = (user) => ({
  ...presentUser(user),
  authId: user.authId,
  homeLat: user.homeLat,
  homeLng: user.homeLng,
  payoutAccountId: user.payoutAccountId,
  payoutsEnabled: user.payoutsEnabled,
  awayPeriods: user.awayPeriods,
  role: user.role,
});
