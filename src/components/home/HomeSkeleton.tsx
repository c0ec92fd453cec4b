import { radii } from '../../styles';
import { Card, Column, Row, Skeleton } from '../ui';

function TeamSkeleton() {
  return (
    <Column align="center" gap="sm">
      <Skeleton height={56} width={56} radius={radii.round} />
      <Skeleton height={12} width={68} />
      <Skeleton height={10} width={40} />
    </Column>
  );
}

function HeadlineSkeleton() {
  return (
    <Column gap="sm">
      <Skeleton height={14} />
      <Skeleton height={14} width="65%" />
    </Column>
  );
}

function ArticleSkeleton() {
  return (
    <Row gap="md">
      <Column fill gap="md">
        <Skeleton height={10} width="45%" />
        <HeadlineSkeleton />
      </Column>
      <Skeleton height={76} width={104} radius={radii.tile} />
    </Row>
  );
}

export function HomeSkeleton() {
  return (
    <Column gap="md" accessible aria-label="Loading">
      <Card>
        <Row justify="space-around">
          <TeamSkeleton />
          <Skeleton height={40} width={104} radius={radii.tile} />
          <TeamSkeleton />
        </Row>
      </Card>
      <Skeleton height={46} radius={radii.control} />
      <Skeleton height={24} width="25%" />
      <Card>
        <Column gap="md">
          <Row gap="sm">
            <Skeleton height={30} width={30} radius={radii.round} />
            <Skeleton height={12} width="40%" />
          </Row>
          <HeadlineSkeleton />
          <Skeleton height={10} width="45%" />
        </Column>
      </Card>
      <Skeleton height={24} width="25%" />
      <ArticleSkeleton />
      <ArticleSkeleton />
    </Column>
  );
}
