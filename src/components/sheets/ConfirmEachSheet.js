import { useTranslation } from 'react-i18next';
import { useDispatchEach } from '../../hooks/forms/useDispatchEach.js';
import { formatList } from '../../utils/text.js';
import ConfirmSheet from './ConfirmSheet.js';

/** Confirms a destructive `command` on each of `records`. The text of `titleKey` may use `count` and `names`. */
export default function ConfirmEachSheet({
  command,
  payload,
  titleKey,
  messageKey,
  labelKey,
  records,
  onDone,
  onClose,
}) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  return (
    <ConfirmSheet
      isDestructive
      title={t(titleKey, {
        count: records.length,
        names: formatList(records.map(({ name }) => name)),
      })}
      message={t(messageKey)}
      confirmLabel={t(labelKey)}
      onConfirm={() => dispatchEach(command, records, payload).then(onDone)}
      onClose={onClose}
    />
  );
}
