import { LOG_KINDS } from '@estatecrew/domain/logbook/rules.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '../../../components/layout/Row.js';
import AgendaCard from '../../../components/lists/AgendaCard.js';
import AppText from '../../../components/ui/AppText.js';
import TintedIcon from '../../../components/ui/TintedIcon.js';
import Touchable from '../../../components/ui/Touchable.js';
import { COLORS } from '../../../constants/theme.js';
import { openScreen } from '../../../utils/navigate.js';
import { KIND_APPEARANCE } from '../utils/appearance.js';

/** Starts an entry of each kind from Home. */
export default function LogCard() {
  const { t } = useTranslation();
  return (
    <AgendaCard
      title={t('logbook.log')}
      link={{
        label: t('screens.Logbook'),
        onPress: () => openScreen('Logbook'),
      }}
    >
      <Row wraps gap={4}>
        {LOG_KINDS.map(kind => (
          <Touchable
            key={kind}
            onPress={() => openScreen('NewLogEntry', { kind })}
            style={styles.tile}
          >
            <TintedIcon
              name={KIND_APPEARANCE[kind].icon}
              tone={KIND_APPEARANCE[kind].tone}
            />
            <AppText variant="caption" color={COLORS.body} style={styles.label}>
              {t(`logbook.kinds.${kind}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </AgendaCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 6 },
  label: { fontWeight: '600' },
});
