import { Modal as NativeModal } from 'react-native';
import { usePlatform } from '../../store/context.js';
import TapShield from '../ui/TapShield.js';

/** The platform's Modal with a TapShield. Use it instead of React Native's, which iOS cannot nest. */
export default function AppModal({ children, ...props }) {
  const { Modal = NativeModal } = usePlatform();
  return (
    <Modal {...props}>
      {children}
      <TapShield />
    </Modal>
  );
}
