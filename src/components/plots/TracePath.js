import { Path } from 'react-native-svg';
import { PATH_UNITS_PER_PIXEL } from '../../utils/tracePath';

const TRANSFORM = `scale(${1 / PATH_UNITS_PER_PIXEL})`;
const STROKE_WIDTH = 2 * PATH_UNITS_PER_PIXEL;

/** Draws a path from `buildTracePaths`, with a `stroke` or a `fill`. */
export function TracePath(props) {
  return (
    <Path
      transform={TRANSFORM}
      fill="none"
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...props}
    />
  );
}
