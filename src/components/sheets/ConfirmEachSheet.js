import { useTranslation } from 'react-i18next';
import { useDispatchEach } from '../../hooks/forms/useDispatchEach.js';
import { formatList } from '../../utils/text.js';
import ConfirmSheet from './ConfirmSheet.js';

/**
 * Confirms a destructive `command` on each of `records`. `labelKey` is the locale key of its button,
 * and with "Title" and "Message" appended, of its texts. The title may use `count` and `names`.
 */
export default function ConfirmEachSheet({
  command,
  payload,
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
      title={t(`${labelKey}Title`, {
        count: records.length,
        names: formatList(records.map(({ name }) => name)),
      })}
      message={t(`${labelKey}Message`)}
      confirmLabel={t(labelKey)}
      onConfirm={() => dispatchEach(command, records, payload).then(onDone)}
      onClose={onClose}
    />
  );
}
