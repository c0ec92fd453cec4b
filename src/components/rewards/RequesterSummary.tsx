import type { RedemptionRequester } from '../../api/schema';
import { useClock } from '../../hooks/useClock';
import { formatCount, formatNumber } from '../../utils/text';
import { DAY_MS, MINUTE_MS } from '../../utils/time';
import { UserAvatar } from '../profile/UserAvatar';
import { UserLabel } from '../profile/UserLabel';
import { Column, Row, Text } from '../ui';

function RequesterActivity({ requester }: { requester: RedemptionRequester }) {
  const accountAgeDays = useClock(
    nowMs => Math.floor((nowMs - Date.parse(requester.accountCreatedAt)) / DAY_MS),
    MINUTE_MS,
  );
  const accountAge = accountAgeDays < 1 ? 'under a day' : formatCount(accountAgeDays, 'day');
  return (
    <>
      <Text variant="caption" color="muted">
        Joined {accountAge} ago · Balance {formatNumber(requester.coins)}
      </Text>
      <Text variant="caption" color="muted">
        Earned {formatCount(requester.recentEarnedCoins, 'coin')} in the last 7 days
      </Text>
    </>
  );
}

/** `requester` is absent for a deleted account. */
export function RequesterSummary({ requester }: { requester: RedemptionRequester | undefined }) {
  return (
    <Row gap="md">
      <UserAvatar user={requester?.user} size={48} />
      <Column fill>
        <UserLabel user={requester?.user} />
        {requester && <RequesterActivity requester={requester} />}
      </Column>
    </Row>
  );
}
