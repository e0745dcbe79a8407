import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { AppText, Hint } from './AppText';
import { Column, Row } from './Stack';

/** A row of `figures`, which are `{ label, value }`. */
export function FigureRow({ figures }) {
  const fontSize = useLayout().isNarrow ? 16 : 19;
  return (
    <Row gap={6} style={styles.row}>
      {figures.map(({ label, value }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          isCentered
          style={styles.figure}
        >
          <AppText variant="value" isCentered style={{ fontSize }}>
            {value}
          </AppText>
          <Hint isCentered>{label}</Hint>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  figure: { flex: 1 },
});
