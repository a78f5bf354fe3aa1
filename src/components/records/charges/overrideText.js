import { t } from 'i18next';
import { formatShortMonth } from '../../../utils/dates.js';
import { formatNumberInput } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';

/** An override's quantity, discount and months, on one line. */
export const describeOverride = ({
  quantity = null,
  discountPercent = null,
  fromPeriod,
  toPeriod,
}) =>
  joinParts(
    quantity !== null && `× ${formatNumberInput(quantity)}`,
    discountPercent !== null &&
      t('charges.percentOff', { percent: formatNumberInput(discountPercent) }),
    fromPeriod &&
      t('unitResidents.from', { date: formatShortMonth(fromPeriod) }),
    toPeriod && t('unitResidents.until', { date: formatShortMonth(toPeriod) }),
  );
