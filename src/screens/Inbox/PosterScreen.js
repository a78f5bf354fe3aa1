import { getReportPath } from '@estatecrew/domain/inbox/rules.js';
import encodeQr from 'qr';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import Button from '../../components/ui/Button.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { usePublicUrl } from '../../store/context.js';
import MissingPhoneNote from './components/MissingPhoneNote.js';
import PosterCard from './components/PosterCard.js';
import RevokeSheet from './components/RevokeSheet.js';
import { usePrintPosters } from './hooks/usePrintPosters.js';

// It fits a card of the narrowest screen.
const CODE_SIZE = 180;

function Poster({ link }) {
  const { t } = useTranslation();
  const url = usePublicUrl() + getReportPath(link);
  const printPosters = useAction(usePrintPosters());
  const openPage = useAction(() => Linking.openURL(url));
  const [isRevoking, setIsRevoking] = useState(false);
  const isActive = !link.revokedAt;
  return (
    <Screen
      title={t('screens.Poster')}
      footer={
        isActive && (
          <>
            <Button
              grow
              variant="secondary"
              label={t('posters.revoke')}
              onPress={() => setIsRevoking(true)}
            />
            <Button
              grow={2}
              icon="print-outline"
              label={t('posters.print')}
              onPress={() => printPosters([link])}
            />
          </>
        )
      }
    >
      {isActive && <MissingPhoneNote />}
      <PosterCard link={link}>
        {isActive && (
          <>
            <View role="img" aria-label={t('posters.code')} style={styles.code}>
              <SvgXml
                xml={encodeQr(url, 'svg')}
                width={CODE_SIZE}
                height={CODE_SIZE}
              />
            </View>
            <Button
              variant="link"
              icon="open-outline"
              label={t('posters.open')}
              onPress={openPage}
            />
          </>
        )}
      </PosterCard>
      {isRevoking && (
        <RevokeSheet records={[link]} onClose={() => setIsRevoking(false)} />
      )}
    </Screen>
  );
}

export default function PosterScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="reportLinks"
      id={params.id}
      title={t('screens.Poster')}
    >
      {link => <Poster link={link} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({ code: { alignSelf: 'center' } });
