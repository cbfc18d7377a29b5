import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** Keeps the page to its own origin, and away from location and microphone. */
export function securityHeaders({ https }: { https: boolean }): RequestHandler {
  const setHelmetHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles while it runs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: https && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });

  return (request, response, next) => {
    response.setHeader(
      'Permissions-Policy',
      'geolocation=(), microphone=(), camera=()'
    );
    setHelmetHeaders(request, response, next);
  };
}
