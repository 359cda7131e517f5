import { PinPicker } from './PinPicker';

export const HomePicker = (props) => (
  <PinPicker
    title="Home area"
    note="Only you see this. The feed uses it when your position is not available."
    {...props}
  />
);
