export type { ServerConfig } from './config';
export { createDatabase, type Database } from './database/createDatabase';
export { migrateToLatest } from './database/migrateToLatest';
export { createOrganisation, createUser } from './features/accounts/queries';
export type { SignInLimits } from './features/auth/signInLimiter';
export { saveTemplate } from './features/templates/saveTemplate';
export { createOpenApiDocument } from './openapi/createOpenApiDocument';
export { type RunningServer, startServer } from './startServer';
