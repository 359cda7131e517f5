import { checkFields } from '@nearlend/rules/checks';
import { ITEM_FIELDS } from '@nearlend/rules/fields';
import { EVERY_DAY, limitsHandover } from '@nearlend/rules/handover-days';
import { LIMITS } from '@nearlend/rules/limits';
import { parsePrice, priceAsTyped } from '@nearlend/rules/money';
import { PriceUnit } from '@nearlend/rules/vocabulary';
import { shallowEqual } from 'react-redux';
import { deviceZone, today } from '../../utils/days';
import { LOCALE } from '../../utils/format';
import { newId } from '../../utils/ids';
import { blockedDaysOf, clashProblem, fieldsForDays } from './blocked-days';
import { mergeLists } from './merge-lists';

/*
 * What is stored of a draft is only what the member has changed. Laid over the item
 * as it is now, or over a blank listing, it gives the whole draft that the form shows.
 */

/** `category` and `pin` stay null until the lender chooses. */
export const BLANK = Object.freeze({
  photoKeys: [],
  title: '',
  category: null,
  priceText: '',
  priceUnit: PriceUnit.DAY,
  pin: null,
  description: '',
  meetupPref: '',
  blockedDays: [],
  handoverDays: EVERY_DAY,
  condition: '',
  worthText: '',
  pickupNote: '',
});

// Another device may change other entries of a list, so an edit notes the `basis` that it changed.
const LISTS = ['photoKeys', 'blockedDays'];

export const changesLists = (stored) => LISTS.some((list) => stored[list]);

/** `kept` is the device's photos by key. One that the item has by now keeps its key. */
function startOf(item, { photoKeys = [] }, kept) {
  if (!item) return BLANK;
  const keyOf = (url) => photoKeys.find((key) => kept[key]?.url === url) ?? url;
  return {
    photoKeys: item.photoUrls.map(keyOf),
    title: item.title,
    category: item.category,
    priceText: priceAsTyped(item.price),
    priceUnit: item.priceUnit,
    pin: { lat: item.lat, lng: item.lng },
    description: item.description,
    meetupPref: item.meetupPref,
    blockedDays: blockedDaysOf(item),
    handoverDays: item.handoverDays ?? EVERY_DAY,
    condition: item.condition ?? '',
    worthText: item.worth ? priceAsTyped(item.worth) : '',
    pickupNote: item.pickupNote ?? '',
  };
}

/** The changes that make a blank listing another like `item`. Its blocked days are its own. */
export const copyOf = (item) => ({
  ...startOf(item, {}, {}),
  blockedDays: BLANK.blockedDays,
});

/**
 * The whole `draft`, and the names of its parts that are `changed` from the item's. Until its
 * first change, a new listing shows what is `remembered` of the last, and from then on holds it.
 */
export function openDraft({
  remembered = {},
  stored = remembered,
  item,
  kept,
}) {
  const start = startOf(item, stored, kept);
  const merged = (list) =>
    stored[list]
      ? mergeLists({
          fresh: start[list],
          mine: stored[list],
          basis: stored.basis?.[list],
        })
      : start[list];
  const earliest = today(item?.timeZone);
  const draft = {
    ...start,
    ...stored,
    photoKeys: merged('photoKeys'),
    blockedDays: merged('blockedDays')
      .filter((day) => day >= earliest)
      .sort(),
  };
  const changed = Object.keys(start).filter(
    (part) => stored !== remembered && !shallowEqual(draft[part], start[part]),
  );
  return { draft, changed };
}

/** What to store after `changes`, or null if nothing is left that differs. */
export function changeDraft(
  { remembered = {}, stored = remembered, item, kept },
  changes,
) {
  const start = startOf(item, stored, kept);
  const {
    requestId = newId(),
    basis: earlier,
    ...held
  } = { ...stored, ...changes };
  const basis = { ...earlier };
  for (const part of Object.keys(changes)) {
    if (shallowEqual(held[part], start[part]) && !(part in remembered))
      delete held[part];
    else if (item && LISTS.includes(part)) basis[part] = start[part];
  }
  if (shallowEqual(held, remembered)) return null;
  return item ? { ...held, basis } : { ...held, requestId };
}

const present = (entries) =>
  Object.fromEntries(Object.entries(entries).filter(([, value]) => value));

/** The item's fields, apart from its lists, and a message for each field that is wrong. */
export function readDraft(
  draft,
  { item, defaultPin, currency, suggestedCategory },
) {
  const { photoUrls, ...checks } = ITEM_FIELDS;
  const price = parsePrice(draft.priceText, { currency, locale: LOCALE });
  const worth = draft.worthText.trim()
    ? parsePrice(draft.worthText, {
        currency,
        locale: LOCALE,
        noun: 'value',
        most: LIMITS.worthMax,
      })
    : { value: null };
  const pin = draft.pin ?? defaultPin;
  const { values, errors } = checkFields(checks, {
    ...draft,
    ...pin,
    category: draft.category ?? suggestedCategory,
    price: price.value,
    worth: worth.value,
    condition: draft.condition || null,
    handoverDays: shallowEqual(draft.handoverDays, EVERY_DAY)
      ? null
      : draft.handoverDays,
  });
  return {
    fields: values,
    problems: {
      ...errors,
      ...present({
        photoUrls:
          draft.photoKeys.length === 0
            ? 'Add at least one photo.'
            : photoUrls(draft.photoKeys).error,
        price: price.error,
        worth: worth.error,
        lat: !pin && 'Choose where the item is.',
        blockedPeriods: clashProblem(draft.blockedDays, item),
      }),
    },
  };
}

const PART_OF_FIELD = {
  photoUrls: 'photoKeys',
  price: 'priceText',
  worth: 'worthText',
  lat: 'pin',
  lng: 'pin',
  blockedPeriods: 'blockedDays',
  timeZone: 'blockedDays',
};

/** What to send: all of a new listing, and of an edit only the parts that the member changed. */
export function requestOf({ stored, draft, fields, photos, item }) {
  const all = {
    ...fields,
    photoUrls: photos.map(({ url }) => url),
    ...fieldsForDays(draft.blockedDays, item),
  };
  const request = Object.fromEntries(
    Object.entries(all).filter(
      ([field]) => !item || stored[PART_OF_FIELD[field] ?? field] != null,
    ),
  );
  return limitsHandover(request) && !item?.timeZone
    ? { ...request, timeZone: deviceZone() }
    : request;
}
