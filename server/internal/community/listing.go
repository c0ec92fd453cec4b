package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sports"
)

// ticketListing is changed only under the lock of its thread. State is never "expired".
type ticketListing struct {
	ThreadID        uuid.UUID `gorm:"primaryKey"`
	Section         string
	Quantity        int
	FaceValueNote   string
	State           apitypes.TicketListingState
	RejectionReason *string
	Revision        int
}

// CreateListing stores a listing that awaits a moderator's approval.
func (s *Service) CreateListing(ctx context.Context, seller profile.Profile, idempotencyKey *string, input apitypes.TicketListingInput) (apitypes.Thread, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (none apitypes.Thread, _ error) {
		earlier, err := findByIdempotencyKey[thread](tx, seller.ID, idempotencyKey)
		if err != nil {
			return none, err
		}
		if earlier != nil {
			view, err := s.getThreadView(tx, seller, earlier.ID)
			if err == nil && !matchesListingInput(view, input) {
				return none, newKeyReuseError(earlier.ID)
			}
			return view, err
		}
		if err := s.checkPost(ctx, tx, seller, threadRateLimit, input.Section, input.FaceValueNote, input.Details); err != nil {
			return none, err
		}
		now := s.clock.Now()
		title, err := buildListingTitle(tx, input, now)
		if err != nil {
			return none, err
		}
		created := newThread(ticketBoardID, title, now)
		created.AuthorID, created.GameID, created.Body, created.IdempotencyKey = &seller.ID, &input.GameID, input.Details, idempotencyKey
		if err := tx.Create(&created).Error; err != nil {
			return none, fmt.Errorf("create listing thread for game %s: %w", input.GameID, err)
		}
		if err := submitListing(tx, ticketListing{ThreadID: created.ID}, input); err != nil {
			return none, err
		}
		return s.getThreadView(tx, seller, created.ID)
	})
}

// UpdateListing replaces the seller's unsold listing, which then awaits approval again.
func (s *Service) UpdateListing(ctx context.Context, seller profile.Profile, threadID uuid.UUID, input apitypes.TicketListingInput) (apitypes.Thread, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (none apitypes.Thread, _ error) {
		if err := s.checkPost(ctx, tx, seller, editRateLimit, input.Section, input.FaceValueNote, input.Details); err != nil {
			return none, err
		}
		now := s.clock.Now()
		listing, err := lockOwnListing(tx, seller, threadID, now)
		if err != nil {
			return none, err
		}
		if listing.State == apitypes.TicketListingStateSold {
			return none, problem.Conflict("listing_sold", "listing %s is sold", threadID)
		}
		title, err := buildListingTitle(tx, input, now)
		if err != nil {
			return none, err
		}
		edited := thread{ID: threadID, GameID: &input.GameID, Title: title, Body: input.Details, EditedAt: &now}
		if err := tx.Select("game_id", "title", "body", "edited_at").Updates(&edited).Error; err != nil {
			return none, fmt.Errorf("update listing thread %s: %w", threadID, err)
		}
		if err := submitListing(tx, listing, input); err != nil {
			return none, err
		}
		return s.getThreadView(tx, seller, threadID)
	})
}

// MarkListingSold takes the seller's approved listing off the exchange. Repeating it changes nothing.
func (s *Service) MarkListingSold(ctx context.Context, seller profile.Profile, threadID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		listing, err := lockOwnListing(tx, seller, threadID, s.clock.Now())
		if err != nil || listing.State == apitypes.TicketListingStateSold {
			return err
		}
		if listing.State != apitypes.TicketListingStateApproved {
			return problem.Conflict("listing_changed", "listing %s is %s, not approved", threadID, listing.State)
		}
		listing.State = apitypes.TicketListingStateSold
		return saveListing(tx, listing)
	})
}

// buildListingTitle refuses a game that is not one of the university's upcoming games.
func buildListingTitle(tx *gorm.DB, input apitypes.TicketListingInput, now time.Time) (string, error) {
	games, err := sports.FindGames(selectTicketGames(tx, now).Where("games.id = ?", input.GameID))
	if err != nil {
		return "", err
	}
	if len(games) == 0 {
		return "", problem.Conflict("listing_game_unavailable", "gameId %q is not an upcoming game of the university", input.GameID)
	}
	return "Tickets for " + games[0].FormatMatchup(), nil
}

func matchesListingInput(view apitypes.Thread, input apitypes.TicketListingInput) bool {
	return view.Listing != nil && input == apitypes.TicketListingInput{
		GameID:        view.Game.ID,
		Section:       view.Listing.Section,
		Quantity:      view.Listing.Quantity,
		FaceValueNote: view.Listing.FaceValueNote,
		Details:       view.Body,
	}
}

// submitListing stores input as the revision after previous.
func submitListing(tx *gorm.DB, previous ticketListing, input apitypes.TicketListingInput) error {
	return saveListing(tx, ticketListing{
		ThreadID:      previous.ThreadID,
		Section:       input.Section,
		Quantity:      input.Quantity,
		FaceValueNote: input.FaceValueNote,
		State:         apitypes.TicketListingStatePending,
		Revision:      previous.Revision + 1,
	})
}

func saveListing(tx *gorm.DB, listing ticketListing) error {
	if err := tx.Save(&listing).Error; err != nil {
		return fmt.Errorf("save listing %s: %w", listing.ThreadID, err)
	}
	return nil
}

func lockOwnListing(tx *gorm.DB, seller profile.Profile, threadID uuid.UUID, now time.Time) (ticketListing, error) {
	if _, err := lockOwnThread(tx, seller, threadID, apitypes.BoardKindTickets, now); err != nil {
		return ticketListing{}, err
	}
	return getListing(tx, threadID)
}

func getListing(tx *gorm.DB, threadID uuid.UUID) (ticketListing, error) {
	return database.TakeRow[ticketListing](tx.Where("thread_id = ?", threadID), "listing", threadID)
}
