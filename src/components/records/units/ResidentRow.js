import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../hooks/useToday.js';
import { formatDate } from '../../../utils/dates.js';
import { joinParts } from '../../../utils/text.js';
import Row from '../../layout/Row.js';
import ListRow from '../../lists/ListRow.js';
import { formatResidentRole } from '../fees/feeText.js';
import CallButton from './CallButton.js';

/** A resident's name, role and dates, above `detail`, with a button that calls them. */
export default function ResidentRow({ resident, detail, onPress }) {
  const { t } = useTranslation();
  const today = useToday();
  const { name, fromDate, toDate, isPrimary } = resident;
  const tenure = joinParts(
    formatResidentRole(resident, today),
    fromDate && t('unitResidents.from', { date: formatDate(fromDate) }),
    toDate && t('unitResidents.until', { date: formatDate(toDate) }),
  );
  return (
    <Row>
      <View style={styles.row}>
        <ListRow
          icon="person-outline"
          tone={isPrimary && !toDate ? 'blue' : 'grey'}
          title={name ?? t('unitResidents.unknown')}
          hint={[tenure, detail].filter(Boolean).join('\n')}
          {...(onPress && { onPress })}
        />
      </View>
      <CallButton resident={resident} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flex: 1 } });
