import { useState } from 'react';
import { CheckRow } from '../../components/common/CheckRow';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { Column } from '../../components/common/Stack';

const CONFIRMATIONS = ['The lever is in Park or Neutral', 'The parking brake is set'];

export function StartDialog({ procedure, ...dialogProps }) {
  const [answers, setAnswers] = useState({});
  return (
    <ConfirmDialog
      title={procedure.title}
      message={procedure.safetyText}
      confirmTitle="Confirm and start"
      tone="accent"
      isConfirmDisabled={!CONFIRMATIONS.every((title) => answers[title])}
      {...dialogProps}
    >
      <Column>
        {CONFIRMATIONS.map((title) => (
          <CheckRow
            key={title}
            title={title}
            status={answers[title] ? 'passed' : 'unconfirmed'}
            onPress={() => setAnswers({ ...answers, [title]: !answers[title] })}
          />
        ))}
      </Column>
    </ConfirmDialog>
  );
}
