package moderation

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/database"
)

const editSeparator = "\n\nEdited after it was reported:\n"

// textVersion is the text of a target at one time.
type textVersion struct {
	TargetID uuid.UUID
	Title    string
	Body     string
}

// An author who is being deleted is skipped: their deletion can wait for a thread that the report has locked.
const insertSnapshotStatement = `
	INSERT INTO report_snapshots (report_id, author_id, title, body)
	SELECT ?::uuid, id, ?, ? FROM profiles WHERE id = ? FOR KEY SHARE SKIP LOCKED`

// saveSnapshot keeps the reported text, so that an edit cannot erase it. Text without an author cannot be edited.
func saveSnapshot(tx *gorm.DB, reportID uuid.UUID, reported target) error {
	if err := tx.Exec(insertSnapshotStatement, reportID, reported.title, reported.body, reported.authorID).Error; err != nil {
		return fmt.Errorf("save snapshot of %s: %w", reported.id, err)
	}
	return nil
}

// loadSnapshots returns by target ID the distinct texts of the open reports, oldest first.
func loadSnapshots(db *gorm.DB, targetIDs []uuid.UUID) (map[uuid.UUID][]textVersion, error) {
	var versions []textVersion
	err := db.Raw(`
		SELECT target_id, title, body FROM reports JOIN report_snapshots ON report_id = reports.id
		WHERE state = 'open' AND target_id = ANY(?)
		GROUP BY target_id, title, body ORDER BY min(created_at)`, database.Array(targetIDs)).Scan(&versions).Error
	if err != nil {
		return nil, fmt.Errorf("read snapshots of %d targets: %w", len(targetIDs), err)
	}
	versionsByTargetID := map[uuid.UUID][]textVersion{}
	for _, version := range versions {
		versionsByTargetID[version.TargetID] = append(versionsByTargetID[version.TargetID], version)
	}
	return versionsByTargetID, nil
}

// formatReportedText returns the text that was reported first. body continues with each later version, up to the current one.
func formatReportedText(snapshots []textVersion, current target) (title, body string) {
	versions := slices.Compact(append(slices.Clone(snapshots), textVersion{TargetID: current.id, Title: current.title, Body: current.body}))
	sections := []string{versions[0].Body}
	for _, version := range versions[1:] {
		sections = append(sections, strings.TrimSpace(version.Title+"\n"+version.Body))
	}
	return versions[0].Title, strings.Join(sections, editSeparator)
}
