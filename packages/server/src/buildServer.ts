import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import underPressure from '@fastify/under-pressure';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { SECOND_MS } from '@haulfinch/data';

import type { Database } from './database/createDatabase';
import { accountRoutes } from './features/accounts/routes';
import { alertRoutes } from './features/alerts/routes';
import { requireSession } from './features/auth/requireSession';
import { sessionRoutes, signInRoutes } from './features/auth/routes';
import type { SignInLimits } from './features/auth/signInLimiter';
import { eventRoutes } from './features/events/routes';
import { fixRoutes } from './features/fixes/routes';
import { healthRoutes } from './features/health/routes';
import { photoRoutes } from './features/photos/routes';
import type { PushSender } from './features/push/PushSender';
import {
  pushRoutes,
  pushTestRoutes,
  websocketOptions,
} from './features/push/routes';
import { tagRoutes } from './features/tags/routes';
import { teamRoutes } from './features/team/routes';
import { templateRoutes } from './features/templates/routes';
import { timelineRoutes } from './features/timeline/routes';
import { closeConnectionsOnShutdown } from './http/closeConnectionsOnShutdown';
import { handleError, handleUnknownRoute } from './http/errors';
import { LOGGER_OPTIONS } from './loggerOptions';
import type { Mailer } from './mail/Mailer';
import { swaggerOptions } from './openapi/swaggerOptions';

/** The delay is the mean of a sample, so one slow request is no overload. */
const OVERLOAD_OPTIONS = {
  maxEventLoopDelay: SECOND_MS,
  sampleInterval: 5 * SECOND_MS,
};

interface ServerOptions {
  database: Database;
  mailer: Mailer;
  pushSender: PushSender;
  photoDirectory: string;
  logLevel: string;
  trustedProxies?: string[];
  signInLimits?: SignInLimits;
}

export function buildServer({
  database,
  mailer,
  pushSender,
  photoDirectory,
  logLevel,
  trustedProxies = [],
  signInLimits,
}: ServerOptions): FastifyInstance {
  const server = Fastify({
    logger: { level: logLevel, ...LOGGER_OPTIONS },
    // Fastify's own 503 body is no `ErrorResponse`, so these requests are served.
    return503OnClosing: false,
    trustProxy: trustedProxies,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  closeConnectionsOnShutdown(server);
  server.register(helmet);
  server.register(swagger, swaggerOptions);
  server.register(websocket, websocketOptions);
  server.register(underPressure, OVERLOAD_OPTIONS);

  server.register(healthRoutes, { database });
  server.register(signInRoutes, { database, mailer, signInLimits });
  server.register(pushRoutes, { database, pushSender });

  server.register(async authenticated => {
    requireSession(authenticated, database);
    authenticated.register(sessionRoutes, { database });
    authenticated.register(accountRoutes, { database });
    authenticated.register(teamRoutes, { database });
    authenticated.register(tagRoutes, { database });
    authenticated.register(eventRoutes, { database });
    authenticated.register(fixRoutes, { database });
    authenticated.register(timelineRoutes, { database });
    authenticated.register(templateRoutes, { database });
    authenticated.register(photoRoutes, { database, photoDirectory });
    authenticated.register(alertRoutes, { database });
    authenticated.register(pushTestRoutes, { database });
  });
  return server;
}
