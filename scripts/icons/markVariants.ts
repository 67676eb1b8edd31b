import { readFileSync } from 'node:fs';
import path from 'node:path';

export const APP_DIRECTORY = path.join(import.meta.dirname, '../../App');
export const MARK_DIRECTORY = `${APP_DIRECTORY}/app/components/BrandMark`;

const MARK_VIEW_BOX = '0 0 96 96';
// A launcher shows the central two thirds of an adaptive icon's layers.
const ADAPTIVE_VIEW_BOX = '-24 -24 144 144';
const FINCH_VIEW_BOX = '8 8 80 80';

const mark = readFileSync(`${MARK_DIRECTORY}/mark.svg`, 'utf8');

function buildSvg(viewBox: string, css: string, content = mark): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"><style>${css}</style>${content}</svg>`;
}

/** Android reads only the alpha channel, so the wing and eye are transparent. */
function buildSilhouette(viewBox: string): string {
  return buildSvg(
    viewBox,
    'path { fill: white } #tile, #wing, #eye { fill: black }',
    `<mask id="mask">${mark}</mask><rect width="96" height="96" fill="white" mask="url(#mask)"/>`,
  );
}

/** SVG documents derived from mark.svg through the ids of its elements. */
export const MARK_VARIANTS = {
  original: mark,
  round: buildSvg(
    MARK_VIEW_BOX,
    '#tile { clip-path: url(#circle) }',
    `<clipPath id="circle"><circle cx="48" cy="48" r="48"/></clipPath>${mark}`,
  ),
  // The enlarged tile's rounded corners are outside the view box.
  square: buildSvg(
    MARK_VIEW_BOX,
    '#tile { transform: translate(-48px, -48px) scale(2) }',
  ),
  background: buildSvg(FINCH_VIEW_BOX, '#finch { display: none }'),
  foreground: buildSvg(ADAPTIVE_VIEW_BOX, '#tile { display: none }'),
  monochrome: buildSilhouette(ADAPTIVE_VIEW_BOX),
  notification: buildSilhouette(FINCH_VIEW_BOX),
};
