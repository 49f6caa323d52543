import { Card, Row, Skeleton, SkeletonGroup } from '../../ui';

export function PostSkeleton({ cardCount = 1 }: { cardCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={42} height={42} radius={21} />
            <Skeleton width="40%" height={16} />
          </Row>
          <Skeleton width="100%" height={14} />
          <Skeleton width="90%" height={14} />
          <Skeleton width="55%" height={14} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
