export type { Phone } from './openPhone';
export { addTag, logEvent } from './panelControls';
export { signIn } from './signIn';
export { startBrowserEnvironment } from './startBrowserEnvironment';
