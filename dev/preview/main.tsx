import { createRoot } from 'react-dom/client';

import axios from 'axios';

import { App } from '@app/App';
import { createAppRuntime } from '@app/createAppRuntime';

import { ROUTE_DESTINATION } from '../demo/demoRoute';
import { createFakeServices } from '../fakes/createFakeServices';
import { fakeViews } from '../fakes/fakeViews';
import { chooseImageFile } from '../fakes/photos/chooseImageFile';
import { API_PROXY_PATH } from '../server/addresses';
import { createControlApi } from './controlApi';
import { NotificationBanners } from './NotificationBanners';
import { InboxSection } from './panel/InboxSection';
import { PhoneSection } from './panel/PhoneSection';
import { TagsSection } from './panel/TagsSection';
import { restoreRadioSettings } from './phoneSettings';
import { TagReplicas } from './TagReplicas';

function createRootById(ownerDocument: Document, id: string) {
  const container = ownerDocument.getElementById(id);
  if (!container) throw new Error(`${ownerDocument.URL} has no element #${id}`);
  return createRoot(container);
}

const controlApi = createControlApi(location.origin);
const tagReplicas = new TagReplicas(controlApi);
const services = createFakeServices({
  os: 'android',
  serverUrl: location.origin + API_PROXY_PATH,
  getTags: tagReplicas.getTags,
  transports: {
    httpAdapter: axios.getAdapter('xhr'),
    createWebSocket: url => new WebSocket(url),
  },
  persistence: sessionStorage,
  views: fakeViews,
});
services.location.setPosition(ROUTE_DESTINATION);
services.imagePicker.setUserAction(chooseImageFile);
restoreRadioSettings(services);

createRootById(parent.document, 'panel').render(
  <>
    <InboxSection controlApi={controlApi} />
    <TagsSection controlApi={controlApi} tagReplicas={tagReplicas} />
    <PhoneSection services={services} />
  </>,
);
createRootById(parent.document, 'notifications').render(
  <NotificationBanners notifications={services.notifications} />,
);
createRootById(document, 'app').render(
  <App runtime={createAppRuntime(services)} />,
);
