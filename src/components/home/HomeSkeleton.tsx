import { radii } from '../../styles';
import { SkeletonScoreboard } from '../gameDay/GameSkeletons';
import { SkeletonArticleRow, SkeletonPostCard } from '../news/NewsSkeletons';
import { Card, repeatElement, Skeleton, SkeletonGroup, SkeletonHeading } from '../ui';

export function HomeSkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        <SkeletonScoreboard />
      </Card>
      <Skeleton height={46} radius={radii.control} />
      <SkeletonHeading />
      <SkeletonPostCard />
      <SkeletonHeading />
      {repeatElement(2, <SkeletonArticleRow />)}
    </SkeletonGroup>
  );
}
