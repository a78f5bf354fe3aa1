import { closeLogEntry } from '@estatecrew/domain/logbook/commands.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useWorkspace } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import { joinParts } from '../../../utils/text.js';
import { openCloseSheet } from '../utils/closeSheetStore.js';
import { describeEntry, formatEvent } from '../utils/entryText.js';

/** Closes `entry` in one tap. A parcel goes to its addressee or its unit's resident, or else asks who collected it. */
export default function CloseButtons({ entry, variant }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const isParcel = entry.kind === 'parcel';
  const collectorName = isParcel
    ? (entry.personName ?? (entry.unitId && t('logbook.resident')))
    : null;
  const closeEntry = useAction(async () => {
    const payload = { text: collectorName };
    await workspace.dispatch(closeLogEntry, { recordId: entry.id, payload });
    showToast(
      joinParts(
        describeEntry(entry).title,
        formatEvent(entry, { kind: 'close', ...payload }),
      ),
    );
  });
  const askForCollector = () => openCloseSheet(entry);
  return (
    <>
      <Button
        grow={2}
        variant={variant}
        icon={collectorName ? undefined : 'checkmark'}
        tone={variant && 'green'}
        label={
          collectorName
            ? t('logbook.handTo', { name: collectorName })
            : t(`logbook.closeActions.${entry.kind}`)
        }
        onPress={isParcel && !collectorName ? askForCollector : closeEntry}
      />
      {collectorName && (
        <Button
          grow
          variant={variant ?? 'secondary'}
          label={t('logbook.someoneElse')}
          onPress={askForCollector}
        />
      )}
    </>
  );
}
