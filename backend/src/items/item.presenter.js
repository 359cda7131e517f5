import { holdsDates, isUnderWay } from '@nearlend/rules/booking-flow';
import { publicPoint } from '@nearlend/rules/geography';
import { mergePeriods } from '@nearlend/rules/periods';
import { averageRating } from '@nearlend/rules/reviews';
import { cardPath, fullPath } from '../media/photo-paths.js';
import { presentUser } from '../users/user.presenter.js';

export const presentCard = (item, viewerId) => ({
  id: item.id,
  title: item.title,
  category: item.category,
  price: item.price,
  priceUnit: item.priceUnit,
  cardUrl: cardPath({ id: item.coverPhotoId }),
  placeholder: item.coverPlaceholder,
  ratingAvg: averageRating(item),
  ratingCount: item.ratingCount,
  mine: item.ownerId === viewerId,
  saved: item.saved,
});

const presentPhoto = (photo) => ({
  url: fullPath(photo),
  cardUrl: cardPath(photo),
  placeholder: photo.placeholder,
  width: photo.width,
  height: photo.height,
});

const presentHolds = (holds) =>
  holds
    .filter(holdsDates)
    .map(({ id, status, start, end, isLate }) => ({
      id,
      status,
      start: new Date(start),
      end: new Date(end),
      notBackYet: isLate,
    }))
    .sort((a, b) => a.start - b.start);

export function presentItem(item, viewerId) {
  const { blockedPeriods, awayPeriods, holds } = item;
  const card = presentCard(item, viewerId);
  const exactPin =
    card.mine ||
    holds.some(
      (booking) => booking.borrowerId === viewerId && isUnderWay(booking),
    );
  const photos = item.photos.map(presentPhoto);
  return {
    ...card,
    ownerId: item.ownerId,
    owner: presentUser(item.owner),
    description: item.description,
    meetupPref: item.meetupPref,
    photoUrls: photos.map(({ url }) => url),
    photos,
    ...(exactPin ? { lat: item.lat, lng: item.lng } : publicPoint(item)),
    exactPin,
    pickupNote: exactPin ? item.pickupNote : null,
    condition: item.condition,
    worth: card.mine ? item.worth : null,
    status: item.status,
    notBackYet: holds.some(({ isLate }) => isLate),
    timeZone: item.timeZone,
    handoverDays: item.handoverDays,
    // Blocked days can say when a home is empty.
    ...(card.mine && {
      blockedPeriods: mergePeriods(blockedPeriods),
      bookings: presentHolds(holds),
    }),
    unavailablePeriods: mergePeriods([
      ...blockedPeriods,
      ...awayPeriods,
      ...holds,
    ]),
    createdAt: item.createdAt,
  };
}
