package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/ratelimit"
)

const (
	codeLifetime       = 10 * time.Minute
	maxWrongTryCount   = 5
	maxCodesPerAddress = 5
	addressLimitWindow = time.Hour
	emailSubjectPrefix = "email:"
)

// A stadium's Wi-Fi puts thousands of fans behind one address.
var codeRequestsPerIP = ratelimit.Rule{Name: "email-code-requests", Count: 2000, Period: 10 * time.Minute}

type emailCode struct {
	ID            uuid.UUID
	Email         string
	CodeHash      []byte
	WrongTryCount int
	Used          bool
	CreatedAt     time.Time
}

// BuildEmailSubject returns the sign-in identity of an email address.
func BuildEmailSubject(email string) string {
	return emailSubjectPrefix + strings.ToLower(email)
}

// RequestEmailCode emails a six-digit code, which replaces the address's earlier codes.
func (s *Service) RequestEmailCode(ctx context.Context, email, clientIP string) error {
	email = strings.ToLower(email)
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return problem.Invalid("email_invalid", "email is not a single plain address")
	}
	if err := s.options.Limiter.CountEvent(ctx, codeRequestsPerIP, clientIP); err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate email code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	stored := emailCode{ID: database.NewID(), Email: email, CodeHash: s.hashCode(email, code)}
	if err := s.storeCode(ctx, stored); err != nil {
		return err
	}
	// A client that disconnects must not cancel the send, or it could receive mail that is never counted.
	ctx = context.WithoutCancel(ctx)
	if err := s.options.Mailer.SendEmail(ctx, buildCodeEmail(email, code)); err != nil {
		// An unsent code neither counts toward the limit nor replaces a code that did arrive.
		return problem.Unavailable("service_unavailable", "email", errors.Join(err, s.db.WithContext(ctx).Delete(&stored).Error))
	}
	return nil
}

// VerifyEmailCode consumes the address's latest code and starts a session.
func (s *Service) VerifyEmailCode(ctx context.Context, email, code string) (apitypes.Tokens, error) {
	email = strings.ToLower(email)
	// A wrong try must commit its count, so it leaves the transaction as nil tokens instead of an error.
	tokens, err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (*apitypes.Tokens, error) {
		latest, err := s.lockUsableCode(tx, email)
		if err != nil {
			return nil, err
		}
		if !hmac.Equal(latest.CodeHash, s.hashCode(email, code)) {
			return nil, tx.Model(&latest).Update("wrong_try_count", latest.WrongTryCount+1).Error
		}
		if err := tx.Model(&latest).Update("used", true).Error; err != nil {
			return nil, err
		}
		user, err := s.findOrCreateUser(tx, BuildEmailSubject(email))
		if err != nil {
			return nil, err
		}
		tokens, err := s.StartSession(tx, user.ID)
		return &tokens, err
	})
	if err != nil {
		return apitypes.Tokens{}, fmt.Errorf("verify email code: %w", err)
	}
	if tokens == nil {
		return apitypes.Tokens{}, problem.Invalid("code_incorrect", "code does not match the latest code of the address")
	}
	return *tokens, nil
}

// DeleteOldCodes removes the codes that no longer count toward any limit.
func (s *Service) DeleteOldCodes(ctx context.Context) error {
	return s.db.WithContext(ctx).Delete(&emailCode{}, "created_at <= ?", s.clock.Now().Add(-addressLimitWindow)).Error
}

func (s *Service) storeCode(ctx context.Context, code emailCode) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, "email-code:"+code.Email); err != nil {
			return err
		}
		var recentCount int64
		windowStart := s.clock.Now().Add(-addressLimitWindow)
		err := tx.Model(&emailCode{}).Where("email = ? AND created_at > ?", code.Email, windowStart).Count(&recentCount).Error
		if err != nil {
			return fmt.Errorf("count recent email codes: %w", err)
		}
		if recentCount >= maxCodesPerAddress {
			return problem.TooManyRequests("rate_limited", "an address gets %d codes per %s", maxCodesPerAddress, addressLimitWindow)
		}
		return tx.Create(&code).Error
	})
}

func (s *Service) lockUsableCode(tx *gorm.DB, email string) (emailCode, error) {
	var latest emailCode
	result := tx.Clauses(database.ForUpdate).Where("email = ? AND created_at > ?", email, s.clock.Now().Add(-codeLifetime)).
		Order("created_at DESC, id DESC").Limit(1).Find(&latest)
	if result.Error != nil {
		return latest, result.Error
	}
	if result.RowsAffected == 0 || latest.Used || latest.WrongTryCount >= maxWrongTryCount {
		return latest, problem.Invalid("code_expired", "the address has no usable code")
	}
	return latest, nil
}

func (s *Service) hashCode(email, code string) []byte {
	return s.computeKeyedHash("email-code", email+":"+code)
}

func buildCodeEmail(email, code string) Email {
	return Email{
		To:      email,
		Subject: code + " is your Redcrest code",
		Body: fmt.Sprintf("Enter this code to sign in to Redcrest:\n\n%s\n\nIt works once and expires in %.0f minutes. "+
			"If you didn't ask for it, you can ignore this email.\n", code, codeLifetime.Minutes()),
	}
}
