export type { ServerConfig } from './config';
export { createDatabase, type Database } from './database/createDatabase';
export { migrateToLatest } from './database/migrateToLatest';
export { describeError } from './describeError';
export { createOrganisation, createUser } from './features/accounts/queries';
export { saveTemplate } from './features/templates/saveTemplate';
export { createOpenApiDocument } from './openapi/createOpenApiDocument';
export { startServer } from './startServer';
