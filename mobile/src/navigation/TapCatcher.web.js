import { createPortal } from 'react-dom';

const ABOVE_MODALS = 10_000;

const keepFocus = (event) => event.preventDefault();

// Paper's Portal would lie under the modals, which are outside the app's root.
export const TapCatcher = ({ box }) =>
  createPortal(
    <div
      onMouseDown={keepFocus}
      style={{ ...box, position: 'fixed', zIndex: ABOVE_MODALS }}
    />,
    document.body,
  );
