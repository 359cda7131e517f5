/** Logs the route's pattern, never the URL, which may hold a position or a token. */
export const logRequests = (log) => (request, response, next) => {
  const started = performance.now();
  response.on('finish', () => {
    if (!request.route) return;
    const ms = Math.round(performance.now() - started);
    // Reads that went well would drown everything else.
    const routine = request.method === 'GET' && response.statusCode < 400;
    log[routine ? 'debug' : 'info']({
      method: request.method,
      route: request.route.path,
      status: response.statusCode,
      ms,
    });
  });
  next();
};
