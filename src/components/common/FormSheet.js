import { useState } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';
import { parseFields } from '../../utils/InputError';
import { parseNumber } from '../../utils/parseNumber';
import { Hint } from './AppText';
import { Button } from './Button';
import { TextField } from './Fields';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * A short form. `fields` maps each name to TextField props and its `initialText`. `parse(texts)`
 * returns the result of parseFields, whose values go to `onSubmit`.
 */
export function FormSheet({
  title,
  message,
  fields,
  parse,
  submitTitle = 'Save',
  onSubmit,
  onClose,
  children,
}) {
  const fieldEntries = Object.entries(fields);
  const [texts, setTexts] = useState(() =>
    Object.fromEntries(fieldEntries.map(([name, { initialText = '' }]) => [name, initialText])),
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { values, errors, isValid } = parse(texts);

  function submitForm() {
    setHasSubmitted(true);
    if (!isValid) return;
    onClose();
    onSubmit(values);
  }

  return (
    <Sheet
      title={title}
      ignoresBackdrop
      onClose={onClose}
      footer={<Button title={submitTitle} onPress={submitForm} />}
    >
      {Boolean(message) && <Hint>{message}</Hint>}
      {fieldEntries.map(([name, { initialText, ...fieldProps }]) => (
        <TextField
          key={name}
          value={texts[name]}
          error={hasSubmitted ? errors[name] : undefined}
          onChangeText={(text) => setTexts({ ...texts, [name]: text })}
          onSubmitEditing={fieldEntries.length === 1 ? submitForm : undefined}
          {...fieldProps}
        />
      ))}
      {children}
    </Sheet>
  );
}

/** A row that shows a number and edits it in a sheet. `limits` are those of parseNumber. */
export function NumberSettingRow({
  title,
  subtitle,
  message,
  value,
  suffix = '',
  limits,
  onChange,
}) {
  const sheet = useDisclosure();
  const unsignedKind = limits.isInteger ? 'integer' : 'decimal';
  const field = {
    label: title,
    kind: limits.min >= 0 ? unsignedKind : 'signed',
    suffix,
    initialText: String(value ?? ''),
  };
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        value={value === null ? 'Not set' : `${value} ${suffix}`.trim()}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <FormSheet
          title={title}
          message={message}
          fields={{ number: field }}
          parse={(texts) => parseFields({ number: () => parseNumber(texts.number, limits) })}
          onSubmit={({ number }) => onChange(number)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
