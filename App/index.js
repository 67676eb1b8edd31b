// Defines crypto.getRandomValues, which Hermes lacks and uuid calls.
import 'react-native-get-random-values';
import '@app/modules/installCrashReports';

import { AppRegistry } from 'react-native';

import { App } from '@app/App';
import { createAppRuntime } from '@app/createAppRuntime';
import { createNativeServices } from '@app/modules/createNativeServices';

import { name as appName } from './app.json';

const runtime = createAppRuntime(createNativeServices());

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
