import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../sheets/ConfirmSheet.js';
import Note from '../ui/Note.js';
import { useStoreApi } from '../../store/context.js';
import { useUnsentCounts } from './useUnsentCounts.js';

export default function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const { session, signOut } = useStoreApi().getState();
  const count = useUnsentCounts()?.totalCount;
  return (
    count !== undefined && (
      <ConfirmSheet
        title={t('profile.signOutTitle')}
        message={t(
          session.user.email
            ? 'profile.signOutMessage'
            : 'profile.signOutPhoneMessage',
        )}
        confirmLabel={t('profile.signOut')}
        isDestructive={count > 0}
        onConfirm={signOut}
        onClose={onClose}
      >
        {count > 0 && <Note text={t('profile.signOutUnsent', { count })} />}
      </ConfirmSheet>
    )
  );
}
