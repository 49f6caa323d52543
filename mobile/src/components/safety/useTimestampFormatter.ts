import { useFormatters } from '../../i18n';

/** Unlike `formatDateTime`, the returned function includes the year: a suspension can last that long. */
export function useTimestampFormatter() {
  const { formatInstant } = useFormatters();
  return (timestamp: string) =>
    formatInstant(timestamp, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    });
}
