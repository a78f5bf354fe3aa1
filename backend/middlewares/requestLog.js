/** Logs each request by its route's pattern, since URLs, headers and bodies hold personal data. */
export const logRequests = logger => (request, response, next) => {
  const startTime = performance.now();
  response.on('close', () =>
    logger.info(
      {
        method: request.method,
        route: request.route?.path,
        status: response.writableEnded ? response.statusCode : undefined,
        errorCode: response.locals.errorCode,
        durationMs: Math.round(performance.now() - startTime),
      },
      response.writableEnded ? 'request' : 'request aborted',
    ),
  );
  next();
};
