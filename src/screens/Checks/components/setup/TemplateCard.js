import { editTemplate } from '@estatecrew/domain/checks/templates.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/ui/AppText.js';
import Button from '../../../../components/ui/Button.js';
import Card from '../../../../components/ui/Card.js';
import Row from '../../../../components/layout/Row.js';
import { useAction } from '../../../../hooks/forms/useAction.js';
import { openScreen } from '../../../../utils/navigate.js';
import { useWorkspace } from '../../../../store/context.js';
import { showToast } from '../../../../store/toasts.js';
import { joinParts } from '../../../../utils/text.js';
import KindBadge from '../../../../components/records/checks/KindBadge.js';

export default function TemplateCard({
  template: { id, kind, name, items, archivedAt },
}) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const toggleArchived = useAction(async () => {
    await workspace.dispatch(editTemplate, {
      recordId: id,
      payload: { isArchived: !archivedAt },
    });
    showToast(archivedAt ? t('templates.restored') : t('templates.archived'));
  });
  return (
    <Card
      role="group"
      aria-label={name}
      onPress={() => openScreen('TemplateForm', { id })}
      actions={
        <>
          <Button
            grow
            variant="pill"
            tone="blue"
            icon="copy-outline"
            label={t('templates.duplicate')}
            onPress={() => openScreen('TemplateForm', { sourceId: id })}
          />
          <Button
            grow
            variant="pill"
            tone="amber"
            icon={archivedAt ? 'arrow-undo-outline' : 'archive-outline'}
            label={archivedAt ? t('templates.restore') : t('templates.archive')}
            onPress={toggleArchived}
          />
        </>
      }
    >
      <Row isSpread wraps>
        <KindBadge kind={kind} />
        <AppText variant="caption">
          {t('templates.itemCount', { count: items.length })}
        </AppText>
      </Row>
      <AppText variant="title">{name}</AppText>
      <AppText variant="detail" numberOfLines={2}>
        {joinParts(...items.map(({ label }) => label))}
      </AppText>
    </Card>
  );
}
