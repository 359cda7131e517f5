import { useSelector } from 'react-redux';

const unitOf = (name, km) => ({
  name,
  km,
  // Public points are about 250 m apart, so a finer figure would be false precision.
  rough(distanceKm) {
    const amount = distanceKm / km;
    if (amount < 0.2) return `< 0.2 ${name}`;
    return `${amount < 9.95 ? amount.toFixed(1) : Math.round(amount)} ${name}`;
  },
  radius: (radiusKm) => `${Number((radiusKm / km).toPrecision(2))} ${name}`,
});

const KILOMETRES = unitOf('km', 1);
const MILES = unitOf('mi', 1.609344);

/** Puts kilometres into words, in the unit that the member has chosen. */
export const useDistance = () =>
  useSelector((state) => state.device.inMiles) ? MILES : KILOMETRES;
