import { IconButton } from '../../components/common/Button';
import { NumberRow } from '../../components/common/Fields';
import { useServices } from '../../contexts/ServicesContext';
import { useLiveValue } from '../../hooks/useLiveValue';
import { formatRate } from '../../utils/formatting';

const RATE_STEPS_HZ = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 30, 40, 50];

export function RateRow({ display, text, error, onChange }) {
  const { bus } = useServices();
  const subtitle = useLiveValue(() => {
    if (!bus.getFreshSample(display.item.id)) return 'No live data';
    const measuredRateHz = bus.getMeasuredRateHz(display.item.id);
    return measuredRateHz === null ? 'Measuring…' : `Measured ${formatRate(measuredRateHz)}`;
  }, 1000);

  function renderStepButton(icon, label, rateHz) {
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={!rateHz}
        onPress={() => onChange(String(rateHz))}
      />
    );
  }

  const { rateHz } = display.config;
  return (
    <NumberRow
      label="Rate"
      subtitle={subtitle}
      suffix="Hz"
      width={78}
      value={text}
      error={error}
      onChangeText={onChange}
      before={renderStepButton(
        'minus-circle-outline',
        'Slower',
        RATE_STEPS_HZ.findLast((step) => step < rateHz),
      )}
      after={renderStepButton(
        'plus-circle-outline',
        'Faster',
        RATE_STEPS_HZ.find((step) => step > rateHz),
      )}
    />
  );
}
