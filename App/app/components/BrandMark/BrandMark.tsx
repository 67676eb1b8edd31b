import { SvgXml } from 'react-native-svg';

import { MARK_SVG } from './markSvg';

export function BrandMark({ size }: { size: number }) {
  return <SvgXml xml={MARK_SVG} width={size} height={size} aria-hidden />;
}
