import helmet from 'helmet';

/** The web build keeps its tokens in local storage, so no script from elsewhere may run. */
export function securityHeaders({ mapTileUrl }) {
  const tileOrigins = mapTileUrl
    ? [
        new URL(mapTileUrl.replace('{s}', 'any')).origin.replace(
          '//any.',
          '//*.',
        ),
      ]
    : [];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:', ...tileOrigins],
        connectSrc: ["'self'", 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Tile servers ask for a referrer. The origin alone gives away no item or token.
    referrerPolicy: { policy: 'strict-origin' },
  });
}
