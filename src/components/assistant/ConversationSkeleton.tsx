import { Column, Skeleton, SkeletonGroup } from '../ui';
import { AssistantRow } from './AssistantRow';

const QUESTION_WIDTHS = ['70%', '52%'] as const;

export function ConversationSkeleton() {
  return (
    <SkeletonGroup>
      {QUESTION_WIDTHS.map(width => (
        <Column key={width} gap="md">
          <Column align="flex-end">
            <Skeleton height={38} width={width} />
          </Column>
          <AssistantRow>
            <Skeleton height={14} />
            <Skeleton height={14} />
            <Skeleton height={14} width="60%" />
          </AssistantRow>
        </Column>
      ))}
    </SkeletonGroup>
  );
}
