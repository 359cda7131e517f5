import { Modal } from 'react-native';
import { useTapShield } from '../../hooks/useTapShield';
import { BannerHeight } from './banner-height';

// On the web, Modal brings the focus trap and the Escape key.
export function Overlay({ name, onClose, children }) {
  useTapShield();
  return (
    <Modal transparent aria-label={name} onRequestClose={onClose}>
      {/* It covers the offline banner too. */}
      <BannerHeight.Provider value={0}>{children}</BannerHeight.Provider>
    </Modal>
  );
}
