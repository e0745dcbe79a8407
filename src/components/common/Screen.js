import { FlatList, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { GAP, SCREEN_MARGIN } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useLayout } from '../../hooks/useLayout';
import { ListCardSegment } from './Card';
import { StackHeader, TabHeader } from './ScreenHeader';
import { Column } from './Stack';

/** Provides the header, footer and safe margins. `renderContent` receives the scroll view's props. */
function ScreenFrame({ isTab, isFullWidth, footer, renderContent, ...headerProps }) {
  const backgroundColor = usePalette().background;
  const { insets, fullWidth, contentWidth, tabBarHeight, tabBarBottom } = useLayout();
  const sideMargin = SCREEN_MARGIN + (isFullWidth ? 0 : (fullWidth - contentWidth) / 2);
  const margins = {
    paddingLeft: insets.left + sideMargin,
    paddingRight: insets.right + sideMargin,
  };
  const bottomClearance = isTab ? tabBarHeight + tabBarBottom : insets.bottom;
  const Header = isTab ? TabHeader : StackHeader;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor, paddingTop: insets.top }]}
    >
      <View style={margins}>
        <Header {...headerProps} />
      </View>
      {renderContent({
        keyboardShouldPersistTaps: 'handled',
        contentContainerStyle: [
          styles.content,
          margins,
          { paddingBottom: SCREEN_MARGIN + (footer ? 0 : bottomClearance) },
        ],
      })}
      {Boolean(footer) && (
        <Column gap={8} style={[styles.footer, margins, { paddingBottom: bottomClearance + GAP }]}>
          {footer}
        </Column>
      )}
    </KeyboardAvoidingView>
  );
}

/** A scrolling screen. Props: `title`, `left`, `right`, `footer`, `isTab` and `isFullWidth`. */
export function Screen({ children, ...frameProps }) {
  const renderContent = (scrollProps) => (
    <ScrollView {...scrollProps}>
      <Column gap={GAP}>{children}</Column>
    </ScrollView>
  );
  return <ScreenFrame renderContent={renderContent} {...frameProps} />;
}

/**
 * A screen with `children` above a virtualized list of `entries`, which have an `id`. The rows
 * share one card unless `hasSeparateCards`.
 */
export function ListScreen({ entries, renderEntry, hasSeparateCards, children, ...frameProps }) {
  function renderItem({ item, index }) {
    if (hasSeparateCards) return <View style={styles.spaced}>{renderEntry(item)}</View>;
    return (
      <ListCardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
        {renderEntry(item)}
      </ListCardSegment>
    );
  }

  const header = (
    <Column gap={GAP} style={styles.spaced}>
      {children}
    </Column>
  );
  const renderContent = (scrollProps) => (
    <FlatList
      data={entries}
      renderItem={renderItem}
      windowSize={7}
      ListHeaderComponent={header}
      {...scrollProps}
    />
  );
  return <ScreenFrame renderContent={renderContent} {...frameProps} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingTop: 4 },
  footer: { paddingTop: 8 },
  spaced: { marginBottom: GAP },
});
