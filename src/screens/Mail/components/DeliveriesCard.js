import {
  countDeliveries,
  DELIVERY_GROUPS,
} from '@estatecrew/domain/mail/entities.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import LoadState from '../../../components/layout/LoadState.js';
import ListRow from '../../../components/lists/ListRow.js';
import SearchBar from '../../../components/lists/SearchBar.js';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import ChipGroup from '../../../components/ui/ChipGroup.js';
import { useDeliveries } from '../hooks/useDeliveries.js';
import { countAddressees } from './MailingBadge.js';

const MAX_UNFILTERED_COUNT = 5;
const STATUS_TONES = {
  queued: 'blue',
  retrying: 'violet',
  waiting: 'violet',
  sent: 'green',
  unaddressed: 'amber',
  failed: 'red',
  cancelled: 'red',
  skipped: 'grey',
};

export default function DeliveriesCard({ mailing }) {
  const { t } = useTranslation();
  const [statusGroup, setStatusGroup] = useState(null);
  const [search, setSearch] = useState('');
  const { deliveries, hasMore, error, loadMore } = useDeliveries(mailing, {
    statusGroup,
    search,
  });
  const groupOptions = Object.keys(DELIVERY_GROUPS)
    .filter(group => group === statusGroup || countDeliveries(mailing, group))
    .map(value => ({
      value,
      label: `${t(`mail.groups.${value}`)} ${countDeliveries(mailing, value)}`,
    }));
  return (
    <Card title={t('mail.deliveries')} icon="people">
      {countAddressees(mailing) > MAX_UNFILTERED_COUNT && (
        <>
          <SearchBar
            value={search}
            onChange={setSearch}
            placeholder={t('common.search')}
          />
          <ChipGroup
            label={t('mail.fields.status')}
            options={[{ value: null, label: t('common.all') }, ...groupOptions]}
            value={statusGroup}
            onChange={setStatusGroup}
          />
        </>
      )}
      {!deliveries && <LoadState error={error} onRetry={loadMore} />}
      {deliveries?.map(({ id, addressee, email, status }) => (
        <ListRow
          key={id}
          wraps
          title={addressee || t('orders.unnamedCaller')}
          hint={email}
          accessory={
            <Badge
              tone={STATUS_TONES[status]}
              label={t(`mail.statuses.${status}`)}
            />
          }
        />
      ))}
      {deliveries?.length === 0 && (
        <AppText variant="detail">
          {mailing.changeSeq
            ? t('common.noMatches')
            : t('orders.eventUnsynced')}
        </AppText>
      )}
      {hasMore && (
        <Button
          variant="link"
          label={t('common.showMore')}
          onPress={loadMore}
        />
      )}
    </Card>
  );
}
