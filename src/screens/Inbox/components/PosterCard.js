import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/lists/ListRow.js';
import Badge from '../../../components/ui/Badge.js';
import Card from '../../../components/ui/Card.js';
import { useAppStore, useProject } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import { joinParts } from '../../../utils/text.js';
import { findSubject } from '../utils/reportText.js';

export const getPosterScope = link =>
  ['deviceId', 'areaId'].find(field => link[field]) ?? 'community';

export default function PosterCard({ link, children, ...cardProps }) {
  const { t } = useTranslation();
  const { name, timeZone } = useProject();
  const subject = useAppStore(({ records }) => findSubject(link, records));
  return (
    <Card {...cardProps}>
      <ListRow
        icon="qr-code"
        tone={link.revokedAt ? 'grey' : 'blue'}
        title={subject ?? name}
        hint={joinParts(
          t(`posters.scopes.${getPosterScope(link)}`),
          formatDateTime(link.createdAt, timeZone),
        )}
        accessory={
          link.revokedAt && <Badge label={t('posters.tabs.revoked')} />
        }
      />
      {children}
    </Card>
  );
}
