import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from '../../utils/math';
import { AppText } from './AppText';

const MAX_FONT_SCALE = 1.2;

/**
 * One line of live text. It has a fixed size and is out of the layout flow, so a change neither
 * measures the text nor lays out the views around it. With `allowFontScaling`, that size grows with
 * the system's text size.
 */
export function FixedSizeText({ width, height, allowFontScaling = false, style, ...props }) {
  const { fontScale } = useWindowDimensions();
  const scale = allowFontScaling ? clamp(fontScale, 1, MAX_FONT_SCALE) : 1;
  const size = { width: width * scale, height: height * scale };
  return (
    <View style={size}>
      <AppText
        numberOfLines={1}
        allowFontScaling={allowFontScaling}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.text, size, { lineHeight: height }, style]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute', top: 0, left: 0 },
});
