import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { TextButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ConfirmButton } from '../../components/common/ConfirmButton';
import { TextField } from '../../components/common/Fields';
import { FormExit } from '../../components/common/LeaveGuard';
import { Screen } from '../../components/common/Screen';
import { Column, Row } from '../../components/common/Stack';
import { parseCustomItemForm } from '../../services/customItems/customItemForm';
import { MAX_FORMULA_LENGTH } from '../../services/obd/formula';
import {
  addCustomItems,
  deleteCustomItems,
  selectCustomItems,
  updateCustomItem,
} from '../../store/customItemsSlice';
import { LiveTestCard } from './LiveTestCard';

const FIELDS = {
  label: { label: 'Label', placeholder: 'Shown on the gauge', maxLength: 100 },
  header: {
    label: 'Module header',
    kind: 'code',
    placeholder: 'Automatic',
    hint: 'An address such as 7E0. On a Duramax, also ECM or TCM.',
  },
  request: { label: 'Request', kind: 'code', hint: 'Hex digits that start with 01, 09, 21 or 22.' },
  // One extra character lets an overlong pasted formula be refused instead of silently cut.
  formula: {
    label: 'Formula',
    kind: 'literal',
    maxLength: MAX_FORMULA_LENGTH + 1,
    hint: 'A, B, C… are the reply bytes, as in (A*256+B)/10.',
  },
  unit: {
    label: 'Unit',
    kind: 'literal',
    hint: 'A known unit, such as C or psi, can be converted.',
  },
  min: { label: 'Gauge minimum', kind: 'signed', placeholder: '0' },
  max: { label: 'Gauge maximum', kind: 'signed', placeholder: '100' },
  name: {
    label: 'Full name',
    placeholder: 'Same as the label',
    maxLength: 100,
    hint: 'Other formulas can use it as VAL{Full name}.',
  },
};

export function CustomItemScreen({ navigation, route }) {
  const { itemId } = route.params;
  const dispatch = useDispatch();
  const customItems = useSelector(selectCustomItems);
  const [savedItem] = useState(() => customItems.find(({ id }) => id === itemId));
  const [initialTexts] = useState(() =>
    Object.fromEntries(
      Object.keys(FIELDS).map((field) => [field, String(savedItem?.[field] ?? '')]),
    ),
  );
  const [texts, setTexts] = useState(initialTexts);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const { definition, errors } = useMemo(
    () => parseCustomItemForm(itemId, texts, customItems),
    [itemId, texts, customItems],
  );
  const hasNewUnit = Boolean(savedItem && definition) && definition.unit !== savedItem.unit;
  const dependentNames = customItems
    .filter(({ referenceIds }) => referenceIds.includes(itemId))
    .map(({ name }) => name);

  function finishWith(action) {
    dispatch(action);
    setIsFinished(true);
  }

  function saveItem() {
    setShowsErrors(true);
    if (definition)
      finishWith(
        savedItem ? updateCustomItem({ definition, hasNewUnit }) : addCustomItems([definition]),
      );
  }

  const renderField = (field, overrides) => (
    <TextField
      value={texts[field]}
      error={showsErrors ? errors[field] : undefined}
      onChangeText={(text) => setTexts({ ...texts, [field]: text })}
      {...FIELDS[field]}
      {...overrides}
    />
  );

  return (
    <Screen
      title={savedItem ? 'Edit item' : 'New item'}
      left={<TextButton title="Cancel" onPress={navigation.goBack} />}
      right={<TextButton title="Save" isBold isDisabled={isFinished} onPress={saveItem} />}
    >
      <Card>
        {renderField('label')}
        {renderField('header')}
        {renderField('request')}
        {renderField('formula')}
        {renderField(
          'unit',
          hasNewUnit && { hint: 'A new unit resets this item’s alarm and gauge settings.' },
        )}
      </Card>
      <LiveTestCard definition={definition} onInvalid={() => setShowsErrors(true)} />
      <Card>
        <Row style={styles.range}>
          <Column isFlexible>{renderField('min')}</Column>
          <Column isFlexible>{renderField('max')}</Column>
        </Row>
        {renderField('name')}
      </Card>
      {savedItem && (
        <ConfirmButton
          buttonTitle="Delete item"
          title={`Delete ${savedItem.label}?`}
          message={`Its gauges and alarms go too. Recordings stay readable.${dependentNames.length > 0 ? ` These items need it and will stop working: ${dependentNames.join(', ')}.` : ''}`}
          confirmTitle="Delete"
          onConfirm={() => finishWith(deleteCustomItems([itemId]))}
        />
      )}
      <FormExit hasChanges={texts !== initialTexts} isFinished={isFinished} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  range: { alignItems: 'flex-start' },
});
