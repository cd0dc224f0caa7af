import helmet from '@fastify/helmet';
import type {FastifyInstance} from 'fastify';

const SELF = "'self'";

export const setSecurityHeaders = (app: FastifyInstance) =>
  app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // SQLite is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:'],
        fontSrc: [SELF, 'data:'],
        // The user may name another server, and a calendar's address.
        connectSrc: [SELF, 'https:', 'http:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    xFrameOptions: {action: 'deny'},
    // The server speaks plain HTTP, so this is for the proxy in front to say.
    strictTransportSecurity: false,
  });
