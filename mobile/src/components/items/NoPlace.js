import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { accountCalls } from '../../api/accounts';
import { NO_POSITION, useLocate } from '../../hooks/useLocate';
import { useTabBarRoom } from '../../hooks/useTabBarRoom';
import { selectArea } from '../../store/browsing';
import { toastShown } from '../../store/toast';
import { GUTTER, HALF_GAP } from '../../theme';
import { Scroll } from '../layout/Scroll';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LaterPart } from '../ui/lazily';
import { CardSkeletons } from './CardList';

/** Stands in for a list of nearby items while there is nowhere to measure from. */
export function NoPlace() {
  const dispatch = useDispatch();
  const locate = useLocate();
  const { room } = useTabBarRoom();
  const { locating } = useSelector(selectArea);
  const [saveProfile, saving] = accountCalls.useSaveProfileMutation();
  const [picking, setPicking] = useState(false);
  // After a failed save the map opens there again.
  const [picked, setPicked] = useState(null);

  async function saveHome({ lat, lng }) {
    setPicked({ lat, lng });
    const { error } = await saveProfile({ homeLat: lat, homeLng: lng });
    if (error) dispatch(toastShown(error.message));
  }

  return (
    <Scroll padding={GUTTER - HALF_GAP} bottomRoom={room}>
      {locating ? (
        <CardSkeletons />
      ) : (
        <EmptyState
          icon="location-outline"
          title="Where should we look?"
          body="Your position is not available. Set a home area to see what your neighbours lend."
        >
          <Button
            label="Set home area"
            writes
            busy={saving.isLoading}
            onPress={() => setPicking(true)}
          />
          <Button
            label="Try my position again"
            kind="link"
            onPress={async () =>
              (await locate()) || dispatch(toastShown(NO_POSITION))
            }
          />
        </EmptyState>
      )}
      {picking && (
        <LaterPart
          part="HomePicker"
          start={picked}
          onPick={saveHome}
          onClose={() => setPicking(false)}
        />
      )}
    </Scroll>
  );
}
