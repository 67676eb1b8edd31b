import Svg, { Circle, Path, Rect } from 'react-native-svg';

export function BrandMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill="#0B5C8A" />
      <Path d="M72 29l13 7-13 7z" fill="#F5BE4F" />
      <Path
        d="M11 72l36-46.5a15 15 0 0 1 27 9.5v9a28 28 0 0 1-28 28z"
        fill="#FFFFFF"
      />
      <Path d="M25 65l19-24a13.5 13.5 0 0 1-1 24z" fill="#7CC4F2" />
      <Circle cx={63} cy={33} r={3} fill="#0B5C8A" />
    </Svg>
  );
}
