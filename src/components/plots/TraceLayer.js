import { useId } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';
import { TRACE_TONES } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';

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
          <Path d={frames[filledIndex].area} fill={`url(#${gradientId})`} />
        </>
      )}
      {frames.map(({ line }, index) => (
        <Path
          key={index}
          d={line}
          fill="none"
          stroke={getColor(index)}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {children}
    </Svg>
  );
}
