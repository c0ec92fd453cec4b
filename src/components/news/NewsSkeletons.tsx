import {
  Column,
  repeatElement,
  Row,
  Skeleton,
  SkeletonCard,
  SkeletonCircle,
  SkeletonCoverCard,
  SkeletonGroup,
  SkeletonHeroGroup,
  SkeletonRow,
  SkeletonText,
} from '../ui';

export function SkeletonPostCard() {
  return (
    <SkeletonCard>
      <SkeletonRow />
      <SkeletonText widths={['100%', '65%']} height={14} />
      <Skeleton height={10} width="45%" />
    </SkeletonCard>
  );
}

export function SkeletonArticleRow() {
  return (
    <Row gap="md">
      <Column fill>
        <SkeletonText widths={['45%', '100%', '65%']} />
      </Column>
      <Skeleton height={76} width={104} />
    </Row>
  );
}

export function SkeletonLeadCard() {
  return (
    <SkeletonCoverCard coverHeight={200}>
      <SkeletonText widths={['35%', '90%', '50%']} height={14} />
    </SkeletonCoverCard>
  );
}

export function PostFeedSkeleton() {
  return <SkeletonGroup>{repeatElement(5, <SkeletonPostCard />)}</SkeletonGroup>;
}

export function ArticleListSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonLeadCard />
      {repeatElement(4, <SkeletonArticleRow />)}
    </SkeletonGroup>
  );
}

export function VideoListSkeleton() {
  return <SkeletonGroup>{repeatElement(2, <SkeletonLeadCard />)}</SkeletonGroup>;
}

export function EpisodeListSkeleton() {
  return (
    <SkeletonGroup>
      {repeatElement(
        6,
        <Row gap="md">
          <Skeleton height={80} width={80} />
          <Column fill>
            <SkeletonText widths={['45%', '100%', '60%']} />
          </Column>
          <SkeletonCircle size={40} />
        </Row>,
      )}
    </SkeletonGroup>
  );
}

export function ReaderSkeleton() {
  return (
    <SkeletonHeroGroup>
      <Skeleton height={10} width="35%" />
      <SkeletonText widths={['95%', '60%']} height={22} />
      <SkeletonRow />
      {repeatElement(2, <SkeletonText widths={['100%', '96%', '100%', '55%']} height={14} />)}
    </SkeletonHeroGroup>
  );
}
