export const COUNT = { format: 'count' };
export const DURATION = { format: 'duration' };
export const AMOUNT = {
  format: 'money',
  getCents: record => record.amountCents,
};

export const defineRatio = (format, numerator, denominator) => ({
  format,
  numerator,
  denominator,
});
