WITH ledger AS (
    SELECT user_id, window_id, sum(amount) AS amount
    FROM coin_txns, LATERAL (VALUES
        ('week:' || to_char(date_trunc('week', earned_on::timestamp), 'YYYY-MM-DD')),
        ('season:' || to_char(earned_on - interval '7 months', 'YYYY') || '-08-01')
    ) AS windows (window_id)
    WHERE earned_on IS NOT NULL
    GROUP BY user_id, window_id
)
SELECT format('leaderboard total of user %s in %s is %s, but the ledger sums to %s',
    user_id, window_id, coalesce(coins, 0), coalesce(amount, 0))
FROM leaderboard_totals
FULL JOIN ledger USING (user_id, window_id)
WHERE coalesce(coins, 0) <> coalesce(amount, 0)
ORDER BY user_id, window_id
