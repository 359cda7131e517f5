import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { isSignedOut } from '../../api/http';
import { itemCalls } from '../../api/items';
import { useAction } from '../../hooks/useAction';
import { toastShown } from '../../store/toast';
import { centred, stylesHook, TOUCH } from '../../theme';
import { Icon } from '../ui/Icon';
import { Touch } from '../ui/Touch';

/** It changes at the tap, and goes back if the server refuses. Key it by the item in a recycled list. */
export function Heart({ item: { id, title, saved }, size = 34, style }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const [saveItem, { isLoading, originalArgs }] =
    itemCalls.useSaveItemMutation();
  const isSaved = Boolean(isLoading ? originalArgs.saved : saved);
  const { press, isDisabled } = useAction({
    writes: true,
    async onPress() {
      const { error } = await saveItem({ id, saved: !saved });
      if (error && !isSignedOut(error)) dispatch(toastShown(error.message));
    },
  });
  return (
    <Touch
      role="checkbox"
      aria-label={`Save ${title}`}
      aria-checked={isSaved}
      disabled={isDisabled}
      onPress={press}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.disc,
          isSaved && styles.saved,
          { width: size, height: size },
        ]}
      >
        <Icon name={isSaved ? 'heart' : 'heart-outline'} tone="onScrim" />
      </View>
    </Touch>
  );
}

const useStyles = stylesHook((colors) => ({
  target: { ...centred, width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2 },
  disc: { ...centred, borderRadius: TOUCH / 2, backgroundColor: colors.scrim },
  saved: { backgroundColor: colors.fill },
}));
