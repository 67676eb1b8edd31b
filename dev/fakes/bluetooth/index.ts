export { fakeBase64 } from './fakeBase64';
export { FakeBleCentral } from './FakeBleCentral';
export { FakeTag } from './FakeTag';
export type { FakeTagEvent, FakeTagState } from './FakeTagState';
