import { Icon } from './Icon';
import { ListRow } from './ListRow';

const MARKS = {
  passed: { name: 'check-circle', tone: 'success' },
  failed: { name: 'close-circle-outline', tone: 'warning' },
  unconfirmed: { name: 'checkbox-blank-outline', tone: 'accent' },
  active: { name: 'progress-clock', tone: 'accent' },
  pending: { name: 'circle-outline', tone: 'neutral' },
};

/** A condition or step with a check mark. With `onPress`, the user sets the mark. */
export function CheckRow({ status, ...props }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={status === 'passed'}
      aria-disabled={!props.onPress}
      aria-label={[props.title, props.value].filter(Boolean).join(', ')}
      leading={<Icon {...MARKS[status]} size={24} />}
      trailing={null}
      {...props}
    />
  );
}
