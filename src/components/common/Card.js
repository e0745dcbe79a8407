import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, RADIUS } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';

export function Card({ style, ...props }) {
  const { card, cardBorder, cardShadow } = usePalette();
  const colors = { backgroundColor: card, borderColor: cardBorder, boxShadow: cardShadow };
  return <View style={[styles.card, colors, style]} {...props} />;
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: usePalette().border }]} />;
}

/** Puts a divider between its children. */
export function DividedList({ children }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of rows. */
export function ListCard({ children }) {
  return (
    <Card style={styles.listCard}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

/** One row of a virtualized list that looks like a ListCard. */
export function ListCardSegment({ isFirst, isLast, children }) {
  const { card, cardBorder } = usePalette();
  const colors = { backgroundColor: card, borderColor: cardBorder };
  return (
    <View
      style={[styles.segment, colors, isFirst && styles.firstSegment, isLast && styles.lastSegment]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP, padding: 16, borderWidth: 1, borderRadius: RADIUS.card },
  listCard: { paddingVertical: 2, borderRadius: RADIUS.tile },
  divider: { height: 1 },
  segment: { paddingHorizontal: 16, borderLeftWidth: 1, borderRightWidth: 1 },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.tile,
    borderTopRightRadius: RADIUS.tile,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.tile,
    borderBottomRightRadius: RADIUS.tile,
  },
});
