import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { selectInstallation } from '../../store/device';
import { selectStoredDraft } from '../../store/drafts';
import { photoByKey } from '../../store/photos';
import { photosProblem } from '../photos/uploads';
import { selectDefaultPin, selectRemembered } from './defaults';
import { openDraft, readDraft } from './draft';

const byKey = weakMapMemoize((keys, ...photos) =>
  Object.fromEntries(photos.map((photo, at) => [keys[at], photo])),
);

/** Only this draft's photos, so that another's upload does not remake it. A batch has 40. */
function selectKeptOf(state, name) {
  const keys = selectStoredDraft(state, name)?.photoKeys;
  return byKey(keys, ...(keys ?? []).map((key) => state.photos.kept[key]));
}

/** `(state, name, item, suggestedCategory)`: a draft as the form shows it, and as it would be sent. */
export const selectListing = createSelector(
  [
    selectStoredDraft,
    (state, name, item) => item,
    (state, name, item, suggestedCategory) => suggestedCategory,
    selectKeptOf,
    selectDefaultPin,
    (state, name, item) => (item ? undefined : selectRemembered(state)),
    (state) => selectInstallation(state).currency,
  ],
  (stored, item, suggestedCategory, kept, defaultPin, remembered, currency) => {
    const { draft, changed } = openDraft({ stored, item, kept, remembered });
    const { fields, problems } = readDraft(draft, {
      item,
      defaultPin,
      currency,
      suggestedCategory,
    });
    const photos = draft.photoKeys.map((key) =>
      photoByKey({ kept, live: {} }, key),
    );
    const failed = photosProblem(photos);
    return {
      stored,
      item,
      draft,
      changed,
      fields,
      photos,
      pin: draft.pin ?? defaultPin,
      problems: { ...(failed && { photoUrls: failed }), ...problems },
    };
  },
);
