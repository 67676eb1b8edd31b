// An entry point imports this module before the app's other modules, so that
// an error thrown while they load is reported.
import { initializeCrashReports } from './crashReports';

initializeCrashReports();
