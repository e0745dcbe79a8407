import { Path, Rect, Svg } from 'react-native-svg';

const COIL_PATH =
  'M11 28V46C11 62 18 72 28 72C38 72 45 60 45 45C45 37 42 32 37.5 32C33 32 30 37 30 45C30 60 39 72 50 72C61 72 70 60 70 45C70 37 67 32 62.5 32C58 32 55 37 55 45C55 60 62 72 72 72C82 72 89 62 89 46V28';

/** The app icon: the glow plug lamp of a diesel's instrument cluster. */
export function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-12 -12 124 124">
      <Rect x={-12} y={-12} width={124} height={124} rx={28} fill="#0B0B0D" />
      <Path d={COIL_PATH} fill="none" stroke="#FFB020" strokeWidth={5.5} strokeLinecap="round" />
    </Svg>
  );
}
