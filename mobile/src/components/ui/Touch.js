import { useId, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { controlReplaced, countTap } from '../../services/double-taps';

const CHOICES = ['radio', 'checkbox', 'tab'];

/** Anything that can be tapped, with Paper's feedback. Under a new `aria-label` it counts as another control. */
export function Touch({ role = 'button', onPress, children, ...props }) {
  const control = useId();
  const isChoice = CHOICES.includes(role);
  // A choice's name may tell its state, which does not make it another choice.
  const purpose = isChoice ? role : props['aria-label'];
  useLayoutEffect(() => () => controlReplaced(control), [control, purpose]);

  function press(event) {
    if (countTap(control, event)) onPress(event);
  }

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
