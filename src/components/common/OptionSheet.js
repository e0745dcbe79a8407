import { useDisclosure } from '../../hooks/useDisclosure';
import { Hint } from './AppText';
import { DividedList } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** Selects one of `options`, which are `{ value, label }` with any further ListRow props. */
export function OptionSheet({ title, message, options, value, onSelect, onClose }) {
  function selectOption(optionValue) {
    onClose();
    onSelect(optionValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {Boolean(message) && <Hint>{message}</Hint>}
      <DividedList>
        {options.map(({ value: optionValue, label, ...rowProps }) => (
          <ListRow
            key={optionValue}
            role="radio"
            aria-checked={optionValue === value}
            title={label}
            trailing={optionValue === value && <Icon name="check" tone="accent" />}
            onPress={() => selectOption(optionValue)}
            {...rowProps}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}

/** A row that shows the selected option and opens an OptionSheet. */
export function OptionRow({ title, subtitle, valueText, ...sheetProps }) {
  const sheet = useDisclosure();
  const selectedOption = sheetProps.options.find(({ value }) => value === sheetProps.value);
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        value={valueText ?? selectedOption?.label}
        onPress={sheet.open}
      />
      {sheet.isOpen && <OptionSheet title={title} onClose={sheet.close} {...sheetProps} />}
    </>
  );
}
