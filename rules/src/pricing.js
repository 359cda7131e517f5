import { countOf } from './counting.js';
import { percentOf } from './money.js';
import { DAY, HOUR, MINUTE, millis } from './time.js';
import { Party, PriceUnit } from './vocabulary.js';

export const UNIT_LENGTH = Object.freeze({
  [PriceUnit.HOUR]: HOUR,
  [PriceUnit.DAY]: DAY,
  [PriceUnit.MONTH]: 30 * DAY,
});

export const FEE_PERCENT = Object.freeze({
  service: 10,
  insurance: 5,
  lender: 5,
});

export const lenderShare = (subtotal) =>
  subtotal - percentOf(subtotal, FEE_PERCENT.lender);

export function chargesFor(subtotal) {
  const serviceFee = percentOf(subtotal, FEE_PERCENT.service);
  const insuranceFee = percentOf(subtotal, FEE_PERCENT.insurance);
  return {
    subtotal,
    serviceFee,
    insuranceFee,
    total: subtotal + serviceFee + insuranceFee,
  };
}

const lengthOf = ({ start, end }) => millis(end) - millis(start);

export const unitsIn = (period, priceUnit) =>
  Math.ceil(lengthOf(period) / UNIT_LENGTH[priceUnit]);

/** The request form's preview and the server's charge both come from here. */
export function quote({ price, priceUnit }, period) {
  const units = unitsIn(period, priceUnit);
  return { units, ...chargesFor(price * units) };
}

/** "3 days" for whole units, otherwise "25 h, billed as 2 days". */
export function describeUnits(period, priceUnit) {
  const length = lengthOf(period);
  const billed = countOf(unitsIn(period, priceUnit), priceUnit);
  if (length % UNIT_LENGTH[priceUnit] === 0) return billed;

  const days = length >= 3 * DAY ? Math.floor(length / DAY) : 0;
  const hours = Math.floor((length - days * DAY) / HOUR);
  const minutes = Math.ceil((length % HOUR) / MINUTE);
  const parts = [
    days && `${days} days`,
    hours && `${hours} h`,
    minutes && `${minutes} min`,
  ];
  return `${parts.filter(Boolean).join(' ')}, billed as ${billed}`;
}

const LATE_CANCEL_WITHIN = 24 * HOUR;

/** Percent of the total refunded, and of the lender's share still earned. */
const CANCEL_TERMS = {
  [Party.BORROWER]: {
    early: { refund: 100, earn: 0 },
    late: { refund: 50, earn: 50 },
  },
  [Party.LENDER]: {
    early: { refund: 100, earn: 0 },
    late: { refund: 50, earn: 0 },
  },
};

/** Divides a captured total between borrower, lender and platform. */
export function splitTotal({ total, subtotal }, terms) {
  const refund = percentOf(total, terms.refund);
  // On a total of a few cents, two halves rounded up would exceed it.
  const payout = Math.min(
    percentOf(lenderShare(subtotal), terms.earn),
    total - refund,
  );
  return { refund, payout, keep: total - refund - payout };
}

export function cancelSplit(booking, party, now) {
  const late = millis(booking.start) - millis(now) <= LATE_CANCEL_WITHIN;
  return splitTotal(booking, CANCEL_TERMS[party][late ? 'late' : 'early']);
}
