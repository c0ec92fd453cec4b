-- redemptions.sql checks that the ledger has paid for each redemption counted here.
WITH redeemed AS (
    SELECT reward_id AS id, count(*) AS unit_count FROM redemptions WHERE state NOT IN ('rejected', 'canceled') GROUP BY reward_id
)
SELECT format('stock of reward %s is %s, but %s of its %s units are redeemed', id, stock, coalesce(unit_count, 0), supply)
FROM rewards
LEFT JOIN redeemed USING (id)
WHERE stock <> supply - coalesce(unit_count, 0)
ORDER BY id
