import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import {
  usePlatform,
  useProject,
  usePublicUrl,
  useWorkspace,
} from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import CodeText from './CodeText.js';

export default function InviteCard() {
  const { t } = useTranslation();
  const { copyText } = usePlatform();
  const { api, synchronize } = useWorkspace();
  const { id, name, inviteCode } = useProject();
  const publicUrl = usePublicUrl();
  const isWide = useIsWide();
  const [isRotating, setIsRotating] = useState(false);

  const shareInvitation = useAction(async () => {
    const message = t('staff.invitation', {
      name,
      inviteCode,
      url: `${publicUrl}/app/`,
    });
    if (copyText) {
      await copyText(message);
      showToast(t('staff.copied'));
    } else {
      await Share.share({ message });
    }
  });

  const buttons = (
    <>
      <Button
        grow={!isWide}
        variant="pill"
        tone="blue"
        icon="share-outline"
        label={t('staff.share')}
        onPress={shareInvitation}
      />
      <Button
        grow={!isWide}
        variant="pill"
        tone="amber"
        icon="refresh"
        label={t('staff.rotate')}
        onPress={() => setIsRotating(true)}
      />
    </>
  );
  const hint = <AppText variant="detail">{t('staff.inviteCodeHint')}</AppText>;
  return (
    <>
      {isWide ? (
        <Card style={styles.bar}>
          <Row wraps gap={12}>
            <View>
              <AppText variant="overline">{t('staff.inviteCode')}</AppText>
              <AppText selectable variant="heading" style={styles.code}>
                {inviteCode}
              </AppText>
            </View>
            <View style={styles.hint}>{hint}</View>
            {buttons}
          </Row>
        </Card>
      ) : (
        <Card title={t('staff.inviteCode')} icon="ticket" actions={buttons}>
          <CodeText code={inviteCode} />
          {hint}
        </Card>
      )}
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
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 10 },
  code: { letterSpacing: 3 },
  hint: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingLeft: 8 },
});
