import { countOf } from '@nearlend/rules/counting';
import { selectBatch, selectRowsUnderWay } from '../../store/batch';
import { batchEnded } from '../../store/drafts';
import { selectUser } from '../../store/session';
import { toastShown } from '../../store/toast';
import { isOnScreen } from './failures';

const FORM = ['ListSeveral'];

/** Once Publish all has no run left, ends it and says how it went. */
export const sumUpBatch = () => (dispatch, getState) => {
  const { isPublishing, published, names } = selectBatch(getState());
  if (!isPublishing || selectRowsUnderWay(getState()) > 0) return;
  const left = names.length;
  dispatch(batchEnded({ userId: selectUser(getState()).id, published, left }));
  if (left > 0 && isOnScreen(FORM)) return;

  const done = `Published ${countOf(published, 'item')}.`;
  dispatch(
    left > 0
      ? toastShown(`${done} ${countOf(left, 'draft')} left.`, FORM)
      : toastShown(done, FORM, 'List more'),
  );
};
