import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../ui/Card.js';
import ListRow from '../lists/ListRow.js';
import { useAppStore } from '../../store/context.js';
import DeleteAccountSheet from './DeleteAccountSheet.js';
import LanguageSheet from './LanguageSheet.js';
import PrivacySheet from './PrivacySheet.js';
import SignOutSheet from './SignOutSheet.js';

const SHEETS = {
  language: LanguageSheet,
  privacy: PrivacySheet,
  signOut: SignOutSheet,
  deletion: DeleteAccountSheet,
};

/** The account actions of a signed-in user. It needs no open project. */
export default function AccountCard({ onOpenPrivacy }) {
  const { t, i18n } = useTranslation();
  const user = useAppStore(state => state.session?.user);
  const [sheetName, setSheetName] = useState(null);
  const OpenSheet = SHEETS[sheetName];
  return (
    <Card title={t('profile.account')} icon="person-circle">
      <ListRow
        icon="language"
        tone="violet"
        title={t('profile.language')}
        hint={t(`languages.${i18n.language}`)}
        onPress={() => setSheetName('language')}
      />
      <ListRow
        icon="shield-checkmark"
        tone="cyan"
        title={t('screens.Privacy')}
        hint={t('privacy.summary')}
        onPress={onOpenPrivacy ?? (() => setSheetName('privacy'))}
      />
      <ListRow
        icon="log-out"
        tone="grey"
        title={t('profile.signOut')}
        hint={user.email ?? user.name}
        onPress={() => setSheetName('signOut')}
      />
      <ListRow
        icon="trash"
        tone="red"
        title={t('profile.deleteAccount')}
        onPress={() => setSheetName('deletion')}
      />
      {OpenSheet && <OpenSheet onClose={() => setSheetName(null)} />}
    </Card>
  );
}
