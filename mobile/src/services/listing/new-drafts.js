import { newListingName, selectStoredDraft } from '../../store/drafts';
import { selectUser } from '../../store/session';
import { newId } from '../../utils/ids';
import { copyOf } from './draft';
import { applyChanges } from './settle';

/** The name for a listing that starts blank, beside whatever drafts there are. */
export const freeName = () => (dispatch, getState) => {
  const { id } = selectUser(getState());
  const first = newListingName(id);
  return selectStoredDraft(getState(), first)
    ? newListingName(id, newId())
    : first;
};

/** Starts a draft with these parts, and gives its name. */
export const addDraft = (parts) => (dispatch, getState) => {
  const name = newListingName(selectUser(getState()).id, newId());
  dispatch(applyChanges(name, undefined, parts));
  return name;
};

export const duplicate = (item) => addDraft(copyOf(item));
