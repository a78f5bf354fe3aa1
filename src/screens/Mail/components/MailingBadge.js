import {
  countDeliveries,
  DELIVERY_GROUPS,
} from '@estatecrew/domain/mail/entities.js';
import { t } from 'i18next';
import Badge from '../../../components/ui/Badge.js';

const GROUP_TONES = {
  pending: 'blue',
  printable: 'amber',
  sent: 'green',
  skipped: 'grey',
};

/** The first of DELIVERY_GROUPS that has one of the mailing's deliveries. */
export const getMailingState = mailing =>
  Object.keys(DELIVERY_GROUPS).find(
    group => countDeliveries(mailing, group) > 0,
  );

export const countAddressees = ({ counts }) =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);

export const formatProgress = mailing =>
  t('mail.progress', {
    sentCount: mailing.counts.sent,
    totalCount: countAddressees(mailing),
  });

export default function MailingBadge({ mailing }) {
  const group = getMailingState(mailing);
  return (
    <Badge
      tone={GROUP_TONES[group]}
      label={t(`mail.summaries.${group}`, {
        deliveryCount: countDeliveries(mailing, group),
      })}
    />
  );
}
