import { formatPhone } from '@estatecrew/domain/accounts/phones.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Sheet from '../../../components/sheets/Sheet.js';
import { useProject } from '../../../store/context.js';
import { formatTime } from '../../../utils/dates.js';
import CodeText from './CodeText.js';

export default function PasscodeSheet({ member, passcode, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('signIn.passcode')}
      subtitle={member.name}
      onClose={onClose}
      footer={
        <Button grow label={t('common.done')} onPress={() => onClose()} />
      }
    >
      <CodeText code={passcode.code} />
      <AppText>
        {t('staff.passcodeInstructions', {
          phone: formatPhone(member.phone),
          time: formatTime(passcode.expiresAt, useProject().timeZone),
        })}
      </AppText>
    </Sheet>
  );
}
