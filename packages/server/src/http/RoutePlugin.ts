import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Database } from '../database/createDatabase';

export type RoutePlugin<Options = object> = FastifyPluginAsyncZod<
  Options & { database: Database }
>;
