import { Modal } from 'react-native';

// On the web, Modal brings the focus trap and the Escape key.
export const Overlay = ({ name, onClose, children }) => (
  <Modal transparent aria-label={name} onRequestClose={onClose}>
    {children}
  </Modal>
);
