import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import {
  useAppStore,
  usePlatform,
  useStoreApi,
} from '../../../store/context.js';
import { usePermissionStatus } from '../hooks/usePermissionStatus.js';

export default function NotificationOfferCard() {
  const { t } = useTranslation();
  const { devicePermissions } = usePlatform();
  const { saveSettings } = useStoreApi().getState();
  const { offeredPermissions = [] } = useAppStore(state => state.settings);
  const [status] = usePermissionStatus('notifications');
  const answerOffer = useAction(async isAccepted => {
    if (isAccepted) {
      await devicePermissions.request('notifications');
    }
    await saveSettings({
      offeredPermissions: [...offeredPermissions, 'notifications'],
    });
  });
  if (
    status !== 'undetermined' ||
    offeredPermissions.includes('notifications')
  ) {
    return null;
  }
  return (
    <Card
      title={t('permissions.titles.notifications')}
      icon="notifications-outline"
      actions={
        <>
          <Button
            grow
            variant="secondary"
            label={t('permissions.notNow')}
            onPress={() => answerOffer(false)}
          />
          <Button
            grow
            label={t('permissions.steps.request')}
            onPress={() => answerOffer(true)}
          />
        </>
      }
    >
      <AppText>{t('permissions.reasons.notifications')}</AppText>
    </Card>
  );
}
