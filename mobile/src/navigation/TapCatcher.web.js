import { createPortal } from 'react-dom';

const ABOVE_MODALS = { position: 'fixed', zIndex: 10_000 };

const keepFocus = (event) => event.preventDefault();

// Paper's Portal would lie under the modals, which are outside the app's root.
export const TapCatcher = ({ box }) =>
  createPortal(
    <div onMouseDown={keepFocus} style={{ ...box, ...ABOVE_MODALS }} />,
    document.body,
  );
