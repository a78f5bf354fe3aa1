/** A response's status and error code, as in `422 bill_paid`. */
export const getOutcome = ({ status, body }) =>
  [status, body.error?.code].filter(Boolean).join(' ');

/** A response as `[status, error code, ...paths of the rejected fields]`. */
export const summarizeRejection = ({ status, body: { error } }) => [
  status,
  error?.code,
  ...Object.keys(error?.fields ?? {}),
];

/** The HTTP status of a rejection, with the error code of each of its fields. */
export const summarizeFieldErrors = ({ status, body }) => [
  status,
  Object.fromEntries(
    Object.entries(body.error?.fields ?? {}).map(([path, { code }]) => [
      path,
      code,
    ]),
  ),
];
