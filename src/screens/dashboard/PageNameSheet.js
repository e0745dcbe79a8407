import { FormSheet } from '../../components/common/FormSheet';
import { InputError, parseFields } from '../../utils/InputError';

function parsePageName(text) {
  if (text.trim() === '') throw new InputError('Enter a name.');
  return text.trim();
}

export function PageNameSheet({ title, initialName, onSubmit, onClose }) {
  return (
    <FormSheet
      title={title}
      fields={{ name: { label: 'Page name', initialText: initialName, maxLength: 24 } }}
      parse={(texts) => parseFields({ name: () => parsePageName(texts.name) })}
      onSubmit={onSubmit}
      onClose={onClose}
    />
  );
}
