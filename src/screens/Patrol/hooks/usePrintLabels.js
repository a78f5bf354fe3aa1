import { DomainError } from '@estatecrew/domain/core/errors.js';
import { getLabelText } from '@estatecrew/domain/patrol/labels.js';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/forms/useAction.js';
import { usePlatform, useProject } from '../../../store/context.js';
import { createLabelSheet } from '../../../utils/labelSheet.js';

export const hasLabels = ({ archivedAt, checkpoints }) =>
  !archivedAt && checkpoints.some(({ isIndoor }) => isIndoor);

function listLabels(route) {
  const labeled = route.checkpoints.filter(({ isIndoor }) => isIndoor);
  if (labeled.some(({ qrToken }) => !qrToken)) {
    throw new DomainError(
      'label_not_synced',
      `route ${route.id} awaits a qrToken from the server`,
    );
  }
  return labeled.map(({ name, qrToken }) => ({
    qrText: getLabelText(qrToken),
    title: name,
    caption: route.name,
  }));
}

/** Returns `printLabels(...routes)`, which prints the labels of their indoor checkpoints. */
export function usePrintLabels() {
  const { t } = useTranslation();
  const { documentPrinter } = usePlatform();
  const project = useProject();
  return useAction((...routes) =>
    documentPrinter.printDocument(
      createLabelSheet({
        project,
        title: t('routes.labels.title'),
        subtitle: t('routes.labels.sheetHint'),
        labels: routes.flatMap(listLabels),
      }),
    ),
  );
}
