import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/**
 * One line of text that changes several times a second. It has a fixed size and is out of the layout
 * flow, so a change neither measures the text nor lays out the views around it.
 */
export function FixedSizeText({ width, height, style, ...props }) {
  return (
    <View style={{ width, height }}>
      <AppText
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.text, { width, height, lineHeight: height }, style]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute', top: 0, left: 0 },
});
