import 'react-native-get-random-values';
import '@app/modules/installCrashReports';

import { AppRegistry } from 'react-native';

import { App } from '@app/App';
import { createAppRuntime } from '@app/createAppRuntime';

import { name as appName } from '../../App/app.json';
import { createDemoServices } from './createDemoServices';

const runtime = createAppRuntime(createDemoServices());

function DemoRoot() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => DemoRoot);
