import { replaceCheckpointLabel } from '@estatecrew/domain/patrol/routeCommands.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/ui/Button.js';
import Card from '../../../../components/ui/Card.js';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet.js';
import ListRow from '../../../../components/lists/ListRow.js';
import { useWorkspace } from '../../../../store/context.js';
import { showToast } from '../../../../store/toasts.js';
import { usePrintLabels } from '../../hooks/usePrintLabels.js';

/** The labels of the saved route's indoor checkpoints. */
export default function RouteLabels({ route }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const printLabels = usePrintLabels();
  const [replaced, setReplaced] = useState(null);
  const labeled = route.checkpoints.filter(({ isIndoor }) => isIndoor);

  async function replaceLabel() {
    await workspace.dispatch(replaceCheckpointLabel, {
      recordId: route.id,
      payload: { checkpointId: replaced.id },
    });
    showToast(t('routes.labels.replaced'));
  }

  return (
    labeled.length > 0 && (
      <Card title={t('routes.labels.title')} icon="qr-code">
        {labeled.map(checkpoint => (
          <ListRow
            key={checkpoint.id}
            title={checkpoint.name}
            accessory={
              <Button
                variant="link"
                label={t('routes.labels.replace')}
                aria-label={t('routes.labels.replaceNamed', {
                  name: checkpoint.name,
                })}
                onPress={() => setReplaced(checkpoint)}
              />
            }
          />
        ))}
        <Button
          variant="pill"
          tone="blue"
          icon="print-outline"
          label={t('routes.labels.print')}
          onPress={() => printLabels(route)}
        />
        {replaced && (
          <ConfirmSheet
            isDestructive
            title={t('routes.labels.replaceNamed', { name: replaced.name })}
            message={t('routes.labels.replaceHint')}
            confirmLabel={t('routes.labels.replace')}
            onConfirm={replaceLabel}
            onClose={() => setReplaced(null)}
          />
        )}
      </Card>
    )
  );
}
