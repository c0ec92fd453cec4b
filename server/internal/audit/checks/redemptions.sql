-- A redemption has one debit, and one refund once it is rejected or canceled. A deleted account has no ledger.
WITH expected AS (
    SELECT user_id, id::text AS ref_id, 'redemption' AS reason, -cost_coins AS amount
    FROM redemptions WHERE user_id IS NOT NULL
    UNION ALL
    SELECT user_id, id::text, 'refund', cost_coins
    FROM redemptions WHERE user_id IS NOT NULL AND state IN ('rejected', 'canceled')
), ledger AS (
    SELECT user_id, ref_id, reason, amount FROM coin_txns WHERE reason IN ('redemption', 'refund')
)
SELECT format('redemption %s of user %s needs a %s transaction of %s, but the ledger has %s',
    ref_id, user_id, reason, coalesce(expected.amount, 0), coalesce(ledger.amount, 0))
FROM expected
FULL JOIN ledger USING (user_id, ref_id, reason)
WHERE expected.amount IS DISTINCT FROM ledger.amount
ORDER BY ref_id, reason
