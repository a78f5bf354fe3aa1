import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../sheets/ConfirmSheet.js';
import Note from '../ui/Note.js';
import Sheet from '../sheets/Sheet.js';
import { useStoreApi } from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import { useUnsentCounts } from './useUnsentCounts.js';

export default function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const { getApi, signOut } = useStoreApi().getState();
  const counts = useUnsentCounts();

  async function deleteAccount() {
    await getApi().request({ method: 'delete', url: '/me' });
    await signOut({ erasesUserData: true });
    showToast(t('profile.deleted'));
  }

  if (counts?.sendableCount > 0) {
    return (
      <Sheet title={t('profile.deleteAccount')} onClose={onClose}>
        <Note
          text={t('profile.deleteUnsent', { count: counts.sendableCount })}
        />
      </Sheet>
    );
  }
  return (
    counts && (
      <ConfirmSheet
        isDestructive
        title={t('profile.deleteTitle')}
        message={t('profile.deleteMessage')}
        confirmLabel={t('profile.deleteAccount')}
        onConfirm={deleteAccount}
        onClose={onClose}
      >
        {counts.totalCount > 0 && (
          <Note
            text={t('profile.deleteRefused', { count: counts.totalCount })}
          />
        )}
      </ConfirmSheet>
    )
  );
}
