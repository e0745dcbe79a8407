import { Callout } from './Callout';
import { LoadingState } from './EmptyState';

/** Shows the loading or failed state of a useQuery result, and `children` when its list is empty. */
export function QueryStatus({ query: { data, hasFailed, retry }, children = null }) {
  if (hasFailed) {
    return (
      <Callout
        tone="warning"
        title="Your saved data could not be read"
        actions={[{ title: 'Try again', onPress: retry }]}
      />
    );
  }
  if (data === undefined) return <LoadingState />;
  return data.length === 0 ? children : null;
}
