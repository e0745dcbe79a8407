import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { AppText } from './AppText';
import { Row } from './Stack';

export function SectionHeader({ title, children }) {
  return (
    <Row isSpread style={styles.header}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, marginBottom: -8 },
  title: { flexShrink: 1 },
});
