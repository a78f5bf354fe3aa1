import { formatBuildings } from '@estatecrew/domain/mail/printedPages.js';
import {
  buildInForceQuery,
  createBuildingMatcher,
} from '@estatecrew/domain/notices/rules.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../../constants/theme.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useRecord } from '../../../store/context.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import AppText from '../../ui/AppText.js';
import Note from '../../ui/Note.js';
import Touchable from '../../ui/Touchable.js';

/** Today's notices: all of them, or those for the building of `unitId`. */
export default function NoticesInForce({ unitId }) {
  const { t } = useTranslation();
  const unit = useRecord('units', unitId);
  const notices = useRecords('notices', buildInForceQuery(useToday())).filter(
    ({ buildings }) => !unit || createBuildingMatcher(buildings)(unit.building),
  );
  return (
    notices.length > 0 && (
      <Note tone="blue" text={t('notices.inForce', { count: notices.length })}>
        {notices.map(notice => (
          <Touchable
            key={notice.id}
            style={styles.notice}
            onPress={() => openRecord('notices', notice.id)}
          >
            <AppText variant="strong">{notice.title}</AppText>
            <AppText variant="detail" numberOfLines={2}>
              {joinParts(formatBuildings({ t }, notice), notice.text)}
            </AppText>
          </Touchable>
        ))}
      </Note>
    )
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
});
