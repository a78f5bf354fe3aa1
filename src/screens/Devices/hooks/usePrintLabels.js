import { getLabelText } from '@estatecrew/domain/checks/labels.js';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/forms/useAction.js';
import { usePlatform, useProject } from '../../../store/context.js';
import { createLabelSheet } from '../../../utils/labelSheet.js';
import { joinParts } from '../../../utils/text.js';

export const MAX_LABEL_COUNT = 600;

/** Returns `printLabels(devices)`. */
export function usePrintLabels() {
  const { t } = useTranslation();
  const { documentPrinter } = usePlatform();
  const project = useProject();
  return useAction(devices => {
    if (devices.length > MAX_LABEL_COUNT) {
      throw new DomainError(
        'too_many_labels',
        `${devices.length} labels exceed ${MAX_LABEL_COUNT}`,
        {
          details: { max: MAX_LABEL_COUNT },
        },
      );
    }
    return documentPrinter.printDocument(
      createLabelSheet({
        project,
        title: t('devices.labelSheet'),
        labels: devices.map(device => ({
          qrText: getLabelText(device),
          title: device.code,
          caption: joinParts(device.name, device.locationText),
        })),
      }),
    );
  });
}
