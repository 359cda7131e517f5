import { stylesHook } from '../../theme';
import { Stack } from '../ui/Stack';

/** A `Stack` of fields that nothing can reach while it is `locked`. */
export function Locked({ locked, ...stack }) {
  const styles = useStyles();
  return (
    <Stack
      collapsable={false}
      inert={locked}
      importantForAccessibility={locked ? 'no-hide-descendants' : 'auto'}
      accessibilityElementsHidden={locked}
      style={locked && styles.locked}
      {...stack}
    />
  );
}

const useStyles = stylesHook(() => ({
  locked: { opacity: 0.5, pointerEvents: 'none' },
}));
