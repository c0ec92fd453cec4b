package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

const (
	unattachedLifetime = 24 * time.Hour
	deletionBatchSize  = 200
)

// DeleteUnusedUploads deletes released uploads, those of deleted accounts, and those left unattached for a day.
// A row is deleted after its files, so the next run resumes an interrupted one.
func (s *Service) DeleteUnusedUploads(ctx context.Context) error {
	if s.options.Store == nil {
		return nil
	}
	db := s.db.WithContext(ctx)
	// Clear the owner first, so that a concurrent Attach cannot claim an upload whose files are being deleted.
	err := db.Exec("UPDATE media SET owner_id = NULL WHERE state <> 'attached' AND (state = 'released' OR created_at < ?)",
		s.clock.Now().Add(-unattachedLifetime)).Error
	if err != nil {
		return fmt.Errorf("mark unused uploads: %w", err)
	}
	var batch []record
	var failures []error
	err = db.Where("owner_id IS NULL").FindInBatches(&batch, deletionBatchSize, func(*gorm.DB, int) error {
		for _, unused := range batch {
			if err := s.deleteUpload(ctx, unused); err != nil {
				failures = append(failures, fmt.Errorf("delete media %s: %w", unused.ID, err))
			}
		}
		return nil
	}).Error
	return errors.Join(append(failures, err)...)
}

func (s *Service) deleteUpload(ctx context.Context, unused record) error {
	for _, fileName := range unused.listFileNames() {
		if err := s.options.Store.Delete(ctx, buildStoreKey(unused.ID, fileName)); err != nil {
			return err
		}
	}
	return s.db.WithContext(ctx).Delete(&unused).Error
}
