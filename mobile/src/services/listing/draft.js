import { checkFields } from '@nearlend/rules/checks';
import { ITEM_FIELDS } from '@nearlend/rules/fields';
import { priceAsTyped } from '@nearlend/rules/money';
import { PriceUnit } from '@nearlend/rules/vocabulary';
import { daysOfPeriods, periodsOfDays, today } from '../days';
import { newId } from '../ids';
import { suggestCategory } from './suggest-category';

/**
 * `category` and `pin` stay null until the lender chooses. `blockedDays` stays
 * null until they change it, so that an edit from another time zone moves no day.
 */
export const blankDraft = () => ({
  requestId: newId(),
  photoKeys: [],
  title: '',
  category: null,
  priceText: '',
  priceUnit: PriceUnit.DAY,
  pin: null,
  description: '',
  meetupPref: '',
  blockedDays: null,
});

export const draftOfItem = ({
  photoUrls,
  title,
  category,
  price,
  priceUnit,
  lat,
  lng,
  description,
  meetupPref,
}) => ({
  ...blankDraft(),
  photoKeys: photoUrls,
  priceText: priceAsTyped(price),
  pin: { lat, lng },
  title,
  category,
  priceUnit,
  description,
  meetupPref,
});

const categoryOf = (draft) => draft.category ?? suggestCategory(draft.title);

export const blockedDaysOf = (draft, item) =>
  draft.blockedDays?.filter((day) => day >= today()) ??
  daysOfPeriods(item?.blockedPeriods ?? []);

/** The item's fields, apart from its photos, and a message for each field that is wrong. */
export function readDraft(draft, { defaultPin, parsePrice }) {
  const { photoUrls, ...checks } = ITEM_FIELDS;
  const price = parsePrice(draft.priceText);
  const pin = draft.pin ?? defaultPin;
  const { values, errors } = checkFields(checks, {
    ...draft,
    ...pin,
    category: categoryOf(draft),
    price: price.value,
  });
  return {
    fields: {
      ...values,
      ...(draft.blockedDays && {
        blockedPeriods: periodsOfDays(draft.blockedDays),
      }),
    },
    problems: {
      ...errors,
      ...(draft.photoKeys.length === 0 && {
        photoUrls: 'Add at least one photo.',
      }),
      ...(price.error && { price: price.error }),
      ...(!pin && { lat: 'Choose where the item is.' }),
    },
  };
}
