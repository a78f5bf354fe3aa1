import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import EmptyState from '../../lists/EmptyState.js';
import Icon from '../../ui/Icon.js';
import { isPermissionUsable } from '../../../constants/permissions.js';
import { COLORS, RADII } from '../../../constants/theme.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { usePermissionGate } from '../../../hooks/usePermissionGate.js';
import { usePlatform } from '../../../store/context.js';
import { describeError } from '../../../utils/errorText.js';

/** The camera, which starts by itself once it is allowed. */
export default function Viewfinder({ onScan }) {
  const { t } = useTranslation();
  const { QrScanner, devicePermissions } = usePlatform();
  const { ensurePermission, permissionSheet } = usePermissionGate('camera');
  const [camera, setCamera] = useState(null);
  const startCamera = useAction(async () =>
    setCamera({ isOn: Boolean(await ensurePermission()) }),
  );
  const stopCamera = error => setCamera({ isOn: false, error });

  useEffect(() => {
    devicePermissions
      .check('camera')
      .then(
        status => setCamera({ isOn: isPermissionUsable(status) }),
        stopCamera,
      );
  }, [devicePermissions]);

  if (camera && !camera.isOn) {
    return (
      <Card>
        <EmptyState
          icon="qr-code-outline"
          title={t('scan.cameraOff')}
          hint={
            camera.error ? describeError(camera.error) : t('scan.cameraOffHint')
          }
        >
          <Button
            icon="camera-outline"
            label={t('scan.startCamera')}
            onPress={startCamera}
          />
        </EmptyState>
        {permissionSheet}
      </Card>
    );
  }
  return (
    <View style={styles.frame}>
      {camera && (
        <QrScanner
          onScan={onScan}
          onError={stopCamera}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Icon
        name="scan-outline"
        size={240}
        color={COLORS.onBrand}
        style={styles.guide}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 300,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: COLORS.viewerBackdrop,
  },
  guide: { opacity: 0.7, pointerEvents: 'none' },
});
