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

/** Divides a captured total. `terms` is the percent refunded, and the percent of the lender's share still earned. */
const splitBy =
  (terms) =>
  ({ total, subtotal }) => {
    const refund = percentOf(total, terms.refund);
    // On a total of a few cents, two halves rounded up would exceed it.
    const payout = Math.min(
      percentOf(lenderShare(subtotal), terms.earn),
      total - refund,
    );
    return { refund, payout, keep: total - refund - payout };
  };

export const LATE_CANCEL_PERCENT = Object.freeze({ refund: 50, earn: 50 });

export const fullRefund = splitBy({ refund: 100, earn: 0 });
export const lateCancelSplit = splitBy(LATE_CANCEL_PERCENT);
export const completedSplit = splitBy({ refund: 0, earn: 100 });

export const LATE_CANCEL_HOURS = 24;

/** From this instant the borrower's cancel is a late one. The lender's never is. */
export const lateCancelFrom = ({ start }) =>
  millis(start) - LATE_CANCEL_HOURS * HOUR;

export const cancelSplit = (booking, party, now) =>
  party === Party.BORROWER && millis(now) >= lateCancelFrom(booking)
    ? lateCancelSplit(booking)
    : fullRefund(booking);

/** The money that follows if `reporter`'s report of a no-show stands. */
export const noShowSplit = (booking, reporter) =>
  reporter === Party.LENDER ? lateCancelSplit(booking) : fullRefund(booking);
