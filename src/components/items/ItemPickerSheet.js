import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { ITEM_CATEGORIES } from '../../constants/itemCategories';
import { useDisplaysOf } from '../../hooks/useItems';
import { AppText, Hint } from '../common/AppText';
import { Divider } from '../common/Card';
import { TextField } from '../common/Fields';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet, SHEET_PADDING } from '../common/Sheet';

function matchesQuery({ item, unit }, query) {
  const text = [
    item.label,
    item.name,
    item.keywords,
    item.request,
    unit.label,
    ITEM_CATEGORIES[item.category].name,
  ].join(' ');
  return query
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.toLowerCase().includes(word));
}

/** A searchable list of `items` by category. Those in `usedItemIds` are marked and disabled. */
export function ItemPickerSheet({ title, items, usedItemIds = [], onSelect, onClose }) {
  const [query, setQuery] = useState('');
  const matches = useDisplaysOf(items).filter((display) => matchesQuery(display, query));
  const sections = Object.entries(ITEM_CATEGORIES)
    .map(([key, category]) => ({
      key,
      ...category,
      data: matches.filter(({ item }) => item.category === key),
    }))
    .filter(({ data }) => data.length > 0);

  function selectItem(itemId) {
    onClose();
    onSelect(itemId);
  }

  function renderRow({ item: { item, unit }, section }) {
    const isUsed = usedItemIds.includes(item.id);
    return (
      <ListRow
        title={item.label}
        label={item.label}
        subtitle={item.name}
        icon={section.icon}
        tone={section.tone}
        value={unit.label}
        trailing={<Icon name={isUsed ? 'check' : 'plus'} tone="accent" />}
        isDisabled={isUsed}
        onPress={() => selectItem(item.id)}
      />
    );
  }

  return (
    <Sheet title={title} hasOwnList onClose={onClose}>
      <View style={styles.padded}>
        <TextField
          label="Search"
          kind="literal"
          placeholder="Boost, coolant, rpm…"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <SectionList
        sections={sections}
        keyExtractor={({ item }) => item.id}
        renderItem={renderRow}
        renderSectionHeader={({ section }) => (
          <AppText role="heading" variant="heading" style={styles.sectionTitle}>
            {section.name}
          </AppText>
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Hint isCentered style={styles.sectionTitle}>
            Nothing matches “{query}”. Only the items that this vehicle reports are listed.
          </Hint>
        }
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.padded}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SHEET_PADDING, paddingBottom: 8 },
  sectionTitle: { paddingTop: 16, paddingBottom: 2 },
});
