import { ListCard } from '../../components/common/Card';
import { CheckRow } from '../../components/common/CheckRow';
import { SectionHeader } from '../../components/common/SectionHeader';
import { useServices } from '../../contexts/ServicesContext';
import { useItemDisplay } from '../../hooks/useItems';
import { useLiveValue } from '../../hooks/useLiveValue';
import { preventLineBreaks } from '../../utils/formatting';
import { formatValueWithUnit } from '../../utils/itemDisplay';

function LivePreconditionRow({ precondition }) {
  const { procedures, bus } = useServices();
  const { label, itemId, value: limit, valueNames } = precondition;
  const display = useItemDisplay(itemId);

  function describeValue() {
    const { value } = bus.getFreshSample(itemId);
    return valueNames
      ? (valueNames[value] ?? valueNames.other)
      : formatValueWithUnit(value, display);
  }

  const row = useLiveValue(() => {
    const status = procedures.checkStatus(precondition);
    return status === 'unknown'
      ? { status: 'pending', value: 'No data' }
      : { status, value: describeValue() };
  });
  return (
    <CheckRow
      title={label.replace('{value}', () => preventLineBreaks(formatValueWithUnit(limit, display)))}
      {...row}
    />
  );
}

export function PreconditionList({ run: { preconditions, confirmedLabels } }) {
  const { procedures } = useServices();

  function renderPrecondition(precondition) {
    const { label, itemId } = precondition;
    if (itemId) return <LivePreconditionRow key={label} precondition={precondition} />;
    const isConfirmed = confirmedLabels.includes(label);
    return (
      <CheckRow
        key={label}
        title={label}
        subtitle={isConfirmed ? 'Confirmed by you' : 'Check this yourself, then tap to confirm'}
        status={isConfirmed ? 'passed' : 'unconfirmed'}
        onPress={() => procedures.toggleConfirmation(label)}
      />
    );
  }

  return (
    <>
      <SectionHeader title="Conditions" />
      <ListCard>{preconditions.map(renderPrecondition)}</ListCard>
    </>
  );
}
