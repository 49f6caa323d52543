import { useSocketEvent } from '../../../queries';
import type { TimelinePaging } from '../../../queries/chat/useTimelinePaging';
import { PagedListFooter } from '../../ui';

/** Stands at an end of the list that has more messages. A failed page loads again on reconnect. */
export function PagingIndicator({
  paging: { error, loadPage },
}: {
  paging: TimelinePaging;
}) {
  useSocketEvent('connected', () => {
    if (error) {
      loadPage();
    }
  });
  return (
    <PagedListFooter isLoading={!error} error={error} onRetry={loadPage} />
  );
}
