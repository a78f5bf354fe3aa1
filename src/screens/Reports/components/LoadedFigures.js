import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Note from '../../../components/ui/Note.js';
import { useProject } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';

/** Frames figures with the time `generatedAt`, a Refresh button, and a note if their reload failed with `error`. */
export default function LoadedFigures({
  generatedAt,
  error,
  onRefresh,
  children,
}) {
  const { t } = useTranslation();
  const time = formatDateTime(generatedAt, useProject().timeZone);
  return (
    <>
      {error && <Note role="status" text={t('reports.stale', { time })} />}
      {children}
      <Row isSpread wraps>
        <AppText variant="caption">{t('reports.asOf', { time })}</AppText>
        <Button
          variant="link"
          icon="refresh"
          label={t('reports.refresh')}
          onPress={onRefresh}
        />
      </Row>
    </>
  );
}
