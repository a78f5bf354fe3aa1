import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { useProject } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import { joinParts } from '../../../utils/text.js';
import HistoryCard from '../../lists/HistoryCard.js';
import ListRow from '../../lists/ListRow.js';
import Note from '../../ui/Note.js';
import { formatVisit } from './feeText.js';

export default function VisitsCard({ filter }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const getMemberName = useMemberName();
  return (
    <HistoryCard
      entity="visits"
      filter={filter}
      title={t('fees.visit.listTitle')}
      icon="walk"
      renderRow={visit => (
        <View key={visit.id}>
          <ListRow
            title={formatVisit(visit)}
            hint={joinParts(
              getMemberName(visit.collectorId),
              formatDateTime(visit.createdAt, timeZone),
            )}
          />
          {visit.note && <Note text={visit.note} />}
        </View>
      )}
    />
  );
}
