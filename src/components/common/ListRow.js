import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { AppText, Hint } from './AppText';
import { Icon, IconTile } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

/**
 * A row with a title. `leading` and `trailing` are decorations inside the pressable area, and
 * `actions` are buttons beside it. A pressable row without either on its right shows a chevron.
 */
export function ListRow({
  title,
  titleTone,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  actions,
  style,
  onPress,
  ...props
}) {
  const hasChevron = Boolean(onPress) && trailing === undefined && !actions && !titleTone;
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Column gap={1} style={styles.titles}>
        <AppText variant="label" tone={titleTone}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? <Hint>{subtitle}</Hint> : subtitle}
      </Column>
      {value !== undefined && <Hint style={styles.value}>{value}</Hint>}
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );

  return (
    <Row gap={0}>
      {onPress ? (
        <Touchable style={[styles.content, style]} onPress={onPress} {...props}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={[styles.content, style]} {...props}>
          {content}
        </View>
      )}
      {actions}
    </Row>
  );
}

/** The last row of a list, which adds an entry. */
export function AddRow(props) {
  return <ListRow icon="plus" titleTone="accent" {...props} />;
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: 10,
  },
  titles: { flex: 1, minWidth: 64 },
  value: { flexShrink: 1, maxWidth: '62%', textAlign: 'right' },
});
