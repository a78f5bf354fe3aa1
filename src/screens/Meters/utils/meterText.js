import {
  MAX_VALUE,
  VALUE_DECIMAL_COUNT,
  VALUE_SCALE,
} from '@estatecrew/domain/meters/rules.js';
import { findUnitLabel } from '../../../components/records/fees/feeText.js';
import { parseAmountField } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';

export const getMeterTitle = (records, meter) =>
  meter && joinParts(findUnitLabel(records, meter.unitId), meter.name);

/** The meter value that is typed in `values[name]`, or that field's error. */
export const parseValueField = (values, name) =>
  parseAmountField(values, name, {
    decimalCount: VALUE_DECIMAL_COUNT,
    max: MAX_VALUE * VALUE_SCALE,
    allowsZero: true,
  }) / VALUE_SCALE;
