import { addMonths } from '@estatecrew/domain/core/months.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import IconButton from '../../../components/ui/IconButton.js';
import { GAP } from '../../../constants/theme.js';
import { formatMonth } from '../../../utils/dates.js';

export default function MonthStepper({ period, onChange }) {
  const { t } = useTranslation();
  const renderButton = (monthCount, icon, label) => (
    <IconButton
      isRepeatable
      variant="outlined"
      icon={icon}
      label={label}
      onPress={() => onChange(addMonths(period, monthCount))}
    />
  );
  return (
    <Row gap={GAP} style={styles.row}>
      {renderButton(-1, 'chevron-back', t('monthEnd.previousMonth'))}
      <AppText variant="section" headingLevel={2}>
        {formatMonth(period)}
      </AppText>
      {renderButton(1, 'chevron-forward', t('monthEnd.nextMonth'))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1 } });
