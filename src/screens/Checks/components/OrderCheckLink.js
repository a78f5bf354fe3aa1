import { canDoKind } from '@estatecrew/domain/checks/rules.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import InfoRow from '../../../components/ui/InfoRow.js';
import { COLORS, GAP, RADII } from '../../../constants/theme.js';
import { openRecord } from '../../../utils/navigate.js';
import { useMember, useRecord } from '../../../store/context.js';
import AnswerDetails from './AnswerDetails.js';

/** The check item that raised the order, from the order's own copy of it. */
export default function OrderCheckLink({ order }) {
  const { t } = useTranslation();
  const member = useMember();
  const task = useRecord('checkTasks', order.sourceTaskId);
  if (!order.sourceTaskId || !order.source) {
    return null;
  }
  const { kind, name, item, answer } = order.source;
  const canOpenTask = Boolean(task) || canDoKind(member, kind);
  // What the order's own title and photos show is left out.
  const remainingAnswer = answer && {
    ...answer,
    note: answer.note && order.title.endsWith(answer.note) ? null : answer.note,
    photoKeys: answer.photoKeys.filter(key => !order.photoKeys.includes(key)),
  };
  return (
    <>
      <InfoRow
        icon="link-outline"
        text={t('checks.orderSource', { name })}
        onPress={
          canOpenTask && (() => openRecord('checkTasks', order.sourceTaskId))
        }
      />
      {item && (
        <View style={styles.item}>
          <AnswerDetails
            label={item.label}
            item={item}
            answer={remainingAnswer}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: {
    gap: 8,
    padding: GAP,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
});
