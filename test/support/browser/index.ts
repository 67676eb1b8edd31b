export type { Phone } from './openPhone';
export { signIn } from './signIn';
export { startBrowserEnvironment } from './startBrowserEnvironment';
