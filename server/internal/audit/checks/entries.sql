-- The reference of an award is its game's ID, optionally followed by a slash and the award's name.
WITH ledger AS (
    SELECT user_id, split_part(ref_id, '/', 1) AS game_id, sum(amount) AS amount
    FROM coin_txns
    WHERE earned_on IS NOT NULL AND reason <> 'streak'
    GROUP BY user_id, game_id
)
SELECT format('entry of user %s in game %s records %s coins, but the ledger sums to %s',
    user_id, game_id, coalesce(coins_awarded, 0), coalesce(amount, 0))
FROM arcade_entries
FULL JOIN ledger USING (user_id, game_id)
WHERE coalesce(coins_awarded, 0) <> coalesce(amount, 0)
ORDER BY user_id, game_id
