import { useId } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, LinearGradient, Stop, Svg } from 'react-native-svg';
import { TRACE_TONES } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { TracePath } from './TracePath';

/** Draws one path per trace frame, a gradient under the one at `filledIndex`, and `children` on top. */
export function TraceLayer({ frames, filledIndex, width, height, children }) {
  const palette = usePalette();
  const gradientId = useId();
  const getColor = (index) => palette.tones[TRACE_TONES[index]].color;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {filledIndex !== undefined && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={getColor(filledIndex)} stopOpacity={0.32} />
              <Stop offset="1" stopColor={getColor(filledIndex)} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <TracePath d={frames[filledIndex].area} fill={`url(#${gradientId})`} />
        </>
      )}
      {frames.map(({ line }, index) => (
        <TracePath key={index} d={line} stroke={getColor(index)} />
      ))}
      {children}
    </Svg>
  );
}
