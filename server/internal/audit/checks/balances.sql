SELECT format('balance of user %s is %s, but the ledger sums to %s', id, coins, coalesce(amount, 0))
FROM profiles
LEFT JOIN (SELECT user_id AS id, sum(amount) AS amount FROM coin_txns GROUP BY user_id) AS ledger USING (id)
WHERE coins <> coalesce(amount, 0)
ORDER BY id
