import { createSelector } from '@reduxjs/toolkit';
import { selectInstallation } from '../../store/device';
import { selectStoredDraft } from '../../store/drafts';
import { photoByKey } from '../../store/photos';
import { photosProblem } from '../photos/uploads';
import { selectDefaultPin, selectRemembered } from './defaults';
import { openDraft, readDraft } from './draft';

/** `(state, name, item, suggestedCategory)`: a draft as the form shows it, and as it would be sent. */
export const selectListing = createSelector(
  [
    selectStoredDraft,
    (state, name, item) => item,
    (state, name, item, suggestedCategory) => suggestedCategory,
    (state) => state.photos.kept,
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
