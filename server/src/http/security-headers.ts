import type { FastifyHelmetOptions } from '@fastify/helmet';

const self = "'self'";

/** The web app may load from, and talk to, its own server and no other. */
export const securityHeaders: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    // The defaults would upgrade requests to HTTPS, which breaks a trial run on localhost.
    useDefaults: false,
    directives: {
      defaultSrc: [self],
      // react-native-web writes its styles into the page.
      styleSrc: [self, "'unsafe-inline'"],
      // Photos are shown and read from memory before they are uploaded.
      imgSrc: [self, 'blob:', 'data:'],
      connectSrc: [self, 'blob:', 'data:'],
      objectSrc: ["'none'"],
      baseUri: [self],
      formAction: [self],
      frameAncestors: ["'none'"],
    },
  },
  // The firm's other subdomains are not ours to decide for.
  strictTransportSecurity: { includeSubDomains: false },
};
