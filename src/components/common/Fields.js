import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { AppText, Hint } from './AppText';
import { ListRow } from './ListRow';
import { Column, Row } from './Stack';

/** TextInput props by kind of content. The decimal pad of iOS has no minus sign. */
const INPUT_KINDS = {
  text: {},
  code: { autoCapitalize: 'characters', autoCorrect: false },
  literal: { autoCapitalize: 'none', autoCorrect: false },
  address: {
    autoCapitalize: 'none',
    autoCorrect: false,
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'url' }),
  },
  integer: { keyboardType: 'number-pad', selectTextOnFocus: true },
  decimal: { keyboardType: 'decimal-pad', selectTextOnFocus: true },
  signed: {
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }),
    selectTextOnFocus: true,
  },
};

function InputBox({ label, kind = 'text', suffix, error, boxStyle, inputStyle, ...props }) {
  const palette = usePalette();
  const borderColor = error ? palette.tones.error.color : palette.control;
  return (
    <Row gap={5} style={[styles.box, { backgroundColor: palette.control, borderColor }, boxStyle]}>
      <TextInput
        aria-label={label}
        maxLength={60}
        maxFontSizeMultiplier={1.4}
        returnKeyType="done"
        placeholderTextColor={palette.secondaryText}
        style={[styles.input, { color: palette.text }, inputStyle]}
        {...INPUT_KINDS[kind]}
        {...props}
      />
      {Boolean(suffix) && <Hint maxFontSizeMultiplier={1.2}>{suffix}</Hint>}
    </Row>
  );
}

function FieldError({ error, style }) {
  if (!error) return null;
  return (
    <AppText role="alert" variant="detail" tone="error" style={style}>
      {error}
    </AppText>
  );
}

/** A full-width input under its label. */
export function TextField({ hint, ...props }) {
  return (
    <Column gap={5}>
      <AppText variant="control" tone="secondary">
        {props.label}
      </AppText>
      <InputBox {...props} />
      <FieldError error={props.error} />
      {!props.error && Boolean(hint) && <Hint>{hint}</Hint>}
    </Column>
  );
}

/** A list row with a short numeric input, optionally between the buttons `before` and `after`. */
export function NumberRow({ label, subtitle, before, after, width = 116, ...props }) {
  const input = (
    <>
      {before}
      <InputBox
        label={label}
        kind="decimal"
        boxStyle={{ width }}
        inputStyle={styles.number}
        {...props}
      />
      {after}
    </>
  );
  return (
    <View>
      <ListRow title={label} subtitle={subtitle} actions={input} />
      <FieldError error={props.error} style={styles.rowError} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 11, borderWidth: 1, borderRadius: RADIUS.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE - 2,
    padding: 0,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  number: { textAlign: 'right', fontWeight: '500' },
  rowError: { paddingBottom: 10 },
});
