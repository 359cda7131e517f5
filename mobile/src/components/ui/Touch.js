import { Platform } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTap } from '../../hooks/useTap';

const CHOICES = ['radio', 'checkbox', 'tab'];

/** Anything that can be tapped, with Paper's feedback. Under a new `aria-label` it counts as another control. */
export function Touch({ role = 'button', onPress, children, ...props }) {
  const isChoice = CHOICES.includes(role);
  // A choice's name may tell its state, which does not make it another choice.
  const press = useTap(isChoice ? role : props['aria-label'], onPress);

  // In a browser only buttons answer the space bar by themselves.
  function onKeyDown(event) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    press(event);
  }
  return (
    <TouchableRipple
      role={role}
      borderless
      onPress={onPress && press}
      {...(Platform.OS === 'web' && isChoice && { onKeyDown })}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
