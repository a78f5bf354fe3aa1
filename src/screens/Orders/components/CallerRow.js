import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { t } from 'i18next';
import ListRow from '../../../components/lists/ListRow.js';
import IconButton from '../../../components/ui/IconButton.js';
import { useRecord } from '../../../store/context.js';
import { callPhone } from '../../../utils/phoneCalls.js';
import { joinParts } from '../../../utils/text.js';

export const formatCallerName = ({ residentName }) =>
  residentName ?? t('orders.unnamedCaller');

export const describeCallBack = ({ score, calledAt }) =>
  calledAt &&
  (score ? t('orders.events.rate', { score }) : t('orders.views.unreached'));

export default function CallerRow({ caller }) {
  const unit = useRecord('units', caller.unitId);
  const name = formatCallerName(caller);
  const lines = [
    joinParts(unit && formatUnitLabel(unit), caller.residentPhone),
    joinParts(describeCallBack(caller), caller.comment),
  ];
  return (
    <ListRow
      title={name}
      hint={lines.filter(Boolean).join('\n')}
      accessory={
        caller.residentPhone && (
          <IconButton
            variant="outlined"
            icon="call-outline"
            label={t('orders.callCaller', { name })}
            onPress={() => callPhone(caller.residentPhone)}
          />
        )
      }
    />
  );
}
