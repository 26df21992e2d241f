/** Logs one line for each response. Headers, query strings and bodies are never logged. */
export function logRequest(req, res, next) {
  const { method, path } = req;
  const startMs = performance.now();

  res.once('finish', () => {
    const { logger, actor } = req.context;
    const durationMs = Math.round(performance.now() - startMs);
    logger.info({ method, path, status: res.statusCode, durationMs, memberId: actor?.id });
  });
  next();
}
