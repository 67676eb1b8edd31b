export { fitViewport } from './fitViewport';
export { getEndpoints } from './getEndpoints';
export { MarkerIcon } from './MarkerSymbol';
export { PATH_WIDTH, TrackDiagram } from './TrackDiagram';
export { TrackFrame } from './TrackFrame';
