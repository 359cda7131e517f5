import { countOf } from '@nearlend/rules/counting';
import { partsOfName } from '../../store/drafts';
import { PhotoState } from '../../store/photos';

/** A run reads the same wherever its draft appears. */
export function describeRun(name, photos) {
  const left = photos.filter(
    ({ state }) => state === PhotoState.WORKING,
  ).length;
  return {
    ...(partsOfName(name).itemId
      ? { doing: 'Saving…', stop: 'Stop saving' }
      : { doing: 'Publishing…', stop: 'Stop publishing' }),
    waiting: left > 0 ? `Waiting for ${countOf(left, 'photo')}.` : undefined,
  };
}
