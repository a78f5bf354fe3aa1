import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import {
  usePlatform,
  useProject,
  useWorkspace,
} from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import CodeText from './CodeText.js';

export default function InviteCard() {
  const { t } = useTranslation();
  const { copyText } = usePlatform();
  const { api, synchronize } = useWorkspace();
  const { id, name, inviteCode } = useProject();
  const [isRotating, setIsRotating] = useState(false);

  const shareInvitation = useAction(async () => {
    const message = t('staff.invitation', {
      name,
      inviteCode,
      url: `${api.serverUrl}/app/`,
    });
    if (copyText) {
      await copyText(message);
      showToast(t('staff.copied'));
    } else {
      await Share.share({ message });
    }
  });

  return (
    <Card
      title={t('staff.inviteCode')}
      icon="ticket"
      actions={
        <>
          <Button
            grow
            variant="pill"
            tone="blue"
            icon="share-outline"
            label={t('staff.share')}
            onPress={shareInvitation}
          />
          <Button
            grow
            variant="pill"
            tone="amber"
            icon="refresh"
            label={t('staff.rotate')}
            onPress={() => setIsRotating(true)}
          />
        </>
      }
    >
      <CodeText code={inviteCode} />
      <AppText variant="detail">{t('staff.inviteCodeHint')}</AppText>
      {isRotating && (
        <ConfirmSheet
          title={t('staff.rotateTitle')}
          message={t('staff.rotateMessage')}
          confirmLabel={t('staff.rotate')}
          onConfirm={() =>
            api.post(`/projects/${id}/invite-code`).then(synchronize)
          }
          onClose={() => setIsRotating(false)}
        />
      )}
    </Card>
  );
}
