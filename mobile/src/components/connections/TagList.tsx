import { Row, StatusBadge } from '../ui';

export function TagList({ labels }: { labels: string[] }) {
  // A culture and its language often have the same name.
  const distinctLabels = [...new Set(labels)];
  return (
    <Row canWrap>
      {distinctLabels.map(label => (
        <StatusBadge key={label} label={label} />
      ))}
    </Row>
  );
}
