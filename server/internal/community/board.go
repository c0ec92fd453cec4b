package community

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/visibility"
)

const (
	gameBoardID   = "game-threads"
	ticketBoardID = "ticket-exchange"
)

type board struct {
	ID          string
	Name        string
	Description string
	Kind        apitypes.BoardKind
	Premium     bool
	SportID     *string
}

// ListBoards returns every board. A board that the viewer can read names its latest thread.
func (s *Service) ListBoards(ctx context.Context, viewer profile.Profile) (apitypes.BoardList, error) {
	type previewedBoard struct {
		Board          board `gorm:"embedded"`
		Title          *string
		LastActivityAt *time.Time
	}
	db, now := s.db.WithContext(ctx), s.clock.Now()
	latestThread := filterListed(db.Table("threads"), viewer.ID).Select("title, last_activity_at").
		Where("board_id = boards.id AND boards.id <> ?", ticketBoardID).Order("last_activity_at DESC, threads.id DESC").Limit(1)
	var rows []previewedBoard
	err := db.Table("boards").Select("boards.*, latest.*").Joins("LEFT JOIN LATERAL (?) AS latest ON true", latestThread).
		Order("sort_order").Find(&rows).Error
	if err != nil {
		return apitypes.BoardList{}, fmt.Errorf("read boards: %w", err)
	}
	counts, err := s.countAvailableListings(ctx, viewer.ID)
	if err != nil {
		return apitypes.BoardList{}, err
	}
	return apitypes.BoardList{Items: sliceutil.Map(rows, func(row previewedBoard) apitypes.Board {
		view := apitypes.Board{
			ID:          row.Board.ID,
			Name:        row.Board.Name,
			Description: row.Board.Description,
			Kind:        row.Board.Kind,
			Premium:     row.Board.Premium,
			Locked:      row.Board.Premium && !visibility.CanReadPremium(viewer, now),
			SportID:     row.Board.SportID,
		}
		if view.ID == ticketBoardID {
			view.ListingCount = &counts.total
		}
		if row.Title != nil && !view.Locked {
			view.LatestThread = &apitypes.BoardPreview{Title: *row.Title, LastActivityAt: *row.LastActivityAt}
		}
		return view
	})}, nil
}

func getReadableBoard(db *gorm.DB, viewer profile.Profile, boardID string, now time.Time) (board, error) {
	found, err := database.TakeRow[board](db.Where("id = ?", boardID), "board", boardID)
	if err == nil && found.Premium {
		err = visibility.RequirePremium(viewer, now)
	}
	return found, err
}
