import { Overlay } from '../ui/Overlay';
import { Header } from './Header';
import { Screen } from './Screen';

/** A whole page over the current screen, with a cross to close it. */
export const OverlayScreen = ({ title, onClose, ...screen }) => (
  <Overlay name={title} onClose={onClose}>
    <Screen
      header={<Header title={title} modal onBack={onClose} />}
      {...screen}
    />
  </Overlay>
);
