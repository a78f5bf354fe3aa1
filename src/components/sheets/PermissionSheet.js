import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import {
  isPermissionUsable,
  PERMISSIONS,
} from '../../constants/permissions.js';
import { GAP } from '../../constants/theme.js';
import { useForm } from '../../hooks/forms/useForm.js';
import { useOnForeground } from '../../hooks/useOnForeground.js';
import { usePlatform } from '../../store/context.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Note from '../ui/Note.js';
import Row from '../layout/Row.js';
import Sheet from './Sheet.js';
import TintedIcon from '../ui/TintedIcon.js';

function getNextStep(status, hasSettings) {
  const stepByStatus = {
    undetermined: 'request',
    'not-installed': 'install',
    unavailable: 'check',
  };
  return stepByStatus[status] ?? (hasSettings ? 'settings' : 'check');
}

/** Explains the permission `name`, and offers the next request until `onClose(usableStatus | null)`. */
export default function PermissionSheet({ name, initialStatus, onClose }) {
  const { t } = useTranslation();
  const { devicePermissions } = usePlatform();
  const [status, setStatus] = useState(initialStatus);
  const nextStep = getNextStep(status, Boolean(devicePermissions.openSettings));
  const applyStatus = newStatus =>
    isPermissionUsable(newStatus) ? onClose(newStatus) : setStatus(newStatus);
  const checkStatus = async () =>
    applyStatus(await devicePermissions.check(name));

  const form = useForm({
    onSubmit: {
      request: async () => applyStatus(await devicePermissions.request(name)),
      settings: () => devicePermissions.openSettings(name),
      install: () => devicePermissions.openSettings(name),
      check: checkStatus,
    }[nextStep],
  });
  // The system's own dialog also returns the app to the foreground, and `request` reports its result.
  useOnForeground(() => nextStep !== 'request' && checkStatus());

  return (
    <Sheet
      title={t(`permissions.titles.${name}`)}
      onClose={() => onClose(null)}
      form={form}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            label={t('permissions.notNow')}
            onPress={() => onClose(null)}
          />
          <Button
            grow
            label={t(`permissions.steps.${nextStep}`)}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <Row gap={GAP}>
        <TintedIcon
          name={PERMISSIONS[name].icon}
          tone={PERMISSIONS[name].tone}
        />
        <AppText style={styles.reason}>
          {t(`permissions.reasons.${name}`)}
        </AppText>
      </Row>
      {name === 'location' &&
        nextStep === 'request' &&
        Platform.OS !== 'web' && (
          <Note tone="blue" text={t('permissions.backgroundHint')} />
        )}
      {status !== 'undetermined' && (
        <Note
          role="alert"
          text={
            status === 'blocked' && nextStep === 'check'
              ? t('permissions.blockedInBrowser')
              : t(`permissions.problems.${status}`)
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reason: { flex: 1 },
});
