import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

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
import { handleError, handleUnknownRoute } from './http/errors';
import type { Mailer } from './mail/Mailer';
import { swaggerOptions } from './openapi/swaggerOptions';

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
    // PostgreSQL's error detail quotes row values, such as positions.
    logger: { level: logLevel, redact: ['err.detail'] },
    trustProxy: trustedProxies,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.register(helmet);
  server.register(swagger, swaggerOptions);
  server.register(websocket, websocketOptions);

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
