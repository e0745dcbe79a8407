import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Stack';

/** The header of a tab: a large title with `right` beside it. */
export function TabHeader({ title, right }) {
  const { isNarrow, isCompact } = useLayout();
  return (
    <Row isSpread gap={8} style={styles.tabHeader}>
      <AppText role="heading" variant="title" style={(isNarrow || isCompact) && styles.smallTitle}>
        {title}
      </AppText>
      {right}
    </Row>
  );
}

/** The header of a pushed screen. `left` replaces the back button. */
export function StackHeader({ title, left, right }) {
  const navigation = useNavigation();
  return (
    <Row gap={4} style={styles.stackHeader}>
      <Row style={styles.side}>
        {left ?? (
          <Row style={styles.backButton}>
            <IconButton icon="chevron-left" size={32} label="Back" onPress={navigation.goBack} />
          </Row>
        )}
      </Row>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={2}
        isCentered
        style={styles.stackTitle}
      >
        {title}
      </AppText>
      <Row gap={0} style={[styles.side, styles.rightSide]}>
        {right}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: 56 },
  smallTitle: { fontSize: 23 },
  stackHeader: { minHeight: 52 },
  stackTitle: { flexShrink: 1 },
  side: { flexGrow: 1, flexBasis: 0, minWidth: 60 },
  rightSide: { justifyContent: 'flex-end' },
  backButton: { marginLeft: -12 },
});
