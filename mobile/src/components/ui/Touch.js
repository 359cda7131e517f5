import { Platform } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

const CHOICES = ['radio', 'checkbox', 'tab'];

/** Anything that can be tapped, with Paper's feedback. */
export function Touch({ role = 'button', children, ...props }) {
  // In a browser only buttons answer the space bar by themselves.
  function onKeyDown(event) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    props.onPress();
  }
  return (
    <TouchableRipple
      role={role}
      borderless
      {...(Platform.OS === 'web' && CHOICES.includes(role) && { onKeyDown })}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
