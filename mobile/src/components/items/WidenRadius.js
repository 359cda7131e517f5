import { LIMITS } from '@nearlend/rules/limits';
import { useDispatch, useSelector } from 'react-redux';
import { useDistance } from '../../hooks/useDistance';
import { areaChosen, selectArea } from '../../store/browsing';
import { stylesHook } from '../../theme';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function WidenButton({ kind }) {
  const dispatch = useDispatch();
  const { radius } = useSelector(selectArea);
  const distance = useDistance();
  const widest = LIMITS.radiusMaxKm;
  return (
    radius < widest && (
      <Button
        label={`Widen to ${distance.radius(widest)}`}
        kind={kind}
        onPress={() => dispatch(areaChosen({ radius: widest }))}
      />
    )
  );
}

export const EndOfNearby = () => (
  <Stack align="center" gap={12} style={useStyles().end}>
    <Text quiet centre>
      That is everything within{' '}
      {useDistance().radius(useSelector(selectArea).radius)}.
    </Text>
    <WidenButton kind="soft" />
  </Stack>
);

const useStyles = stylesHook(() => ({ end: { padding: 20 } }));
