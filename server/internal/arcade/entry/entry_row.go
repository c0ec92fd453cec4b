package entry

import (
	"encoding/json"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"redcrest/server/internal/database"
)

// queueEntryRead fills in the entry of target.UserID and the version of its game's row. A missing row leaves its zero values.
func queueEntryRead[Response any](reads *pgx.Batch, target *Entry[Response], version *gameVersion) {
	reads.Queue("SELECT xmin FROM arcade_games WHERE id = $1", version.gameID).QueryRow(func(row pgx.Row) error {
		return ignoreNoRows(row.Scan(&version.rowVersion))
	})
	reads.Queue(`
		SELECT id, response, play_count, score, finished, coins_awarded, unannounced_coins, settled_revision, created_at
		FROM arcade_entries WHERE user_id = $1 AND game_id = $2 AND kind = $3`, target.UserID, target.GameID, string(target.Kind),
	).QueryRow(func(row pgx.Row) error {
		var response []byte
		err := row.Scan(&target.ID, &response, &target.PlayCount, &target.Score, &target.Finished, &target.CoinsAwarded,
			&target.UnannouncedCoins, &target.SettledRevision, &target.CreatedAt)
		if err != nil {
			return ignoreNoRows(err)
		}
		return json.Unmarshal(response, &target.Response)
	})
}

func ignoreNoRows(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	return err
}

// saveEntry does without GORM's statement builder, because every play runs it.
func saveEntry[Response any](tx *gorm.DB, changed *Entry[Response]) error {
	response, err := json.Marshal(changed.Response)
	if err != nil {
		return fmt.Errorf("encode response in game %s: %w", changed.GameID, err)
	}
	statement := `
		UPDATE arcade_entries SET response = ?, play_count = ?, score = ?, finished = ?, coins_awarded = ? WHERE user_id = ? AND game_id = ?`
	values := []any{string(response), changed.PlayCount, changed.Score, changed.Finished, changed.CoinsAwarded, changed.UserID, changed.GameID}
	if !changed.IsStored() {
		changed.ID, changed.CreatedAt = database.NewID(), tx.NowFunc()
		statement = `
			INSERT INTO arcade_entries (
				response, play_count, score, finished, coins_awarded, user_id, game_id, id, kind, created_at, unannounced_coins, settled_revision
			) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 0, 0)`
		values = append(values, changed.ID, changed.Kind, changed.CreatedAt)
	}
	if err := tx.Exec(statement, values...).Error; err != nil {
		return fmt.Errorf("store entry of user %s in game %s: %w", changed.UserID, changed.GameID, err)
	}
	return nil
}
