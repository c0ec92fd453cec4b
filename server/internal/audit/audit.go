// Package audit compares every stored total with the rows that it is derived from.
package audit

import (
	"embed"
	"fmt"
	"io/fs"

	"gorm.io/gorm"
)

// Each check is one query that returns a line of text per mismatch. A single statement reads one snapshot,
// so the checks are exact while the server is running.
//
//go:embed checks/*.sql
var checkFiles embed.FS

// FindMismatches runs every check and describes each mismatch. It changes nothing.
func FindMismatches(db *gorm.DB) ([]string, error) {
	paths, err := fs.Glob(checkFiles, "checks/*.sql")
	if err != nil {
		return nil, err
	}
	var mismatches []string
	for _, path := range paths {
		query, err := checkFiles.ReadFile(path)
		if err != nil {
			return nil, err
		}
		var lines []string
		if err := db.Raw(string(query)).Scan(&lines).Error; err != nil {
			return nil, fmt.Errorf("run audit query %s: %w", path, err)
		}
		mismatches = append(mismatches, lines...)
	}
	return mismatches, nil
}
