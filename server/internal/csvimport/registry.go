// Package csvimport reads CSV files as spreadsheets save them, and imports each in one transaction.
package csvimport

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"

	"gorm.io/gorm"

	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
)

var errDryRun = errors.New("dry run")

// Importer stores one kind of file.
type Importer struct {
	Kind    string
	Columns Columns
	// Import reads every row, returns table.Err() if there is one, and only then writes.
	// Importing the same file again must leave the same data.
	Import func(tx *gorm.DB, table *Table) error
}

// Result describes a successful import.
type Result struct {
	RowCount int
	// Notes lists the effects that the rows do not show, such as removals.
	Notes []string
}

// Registry holds the importers by kind.
type Registry struct {
	db             *gorm.DB
	importers      map[string]Importer
	defaults       map[string]string
	ignoredColumns []string
}

// NewRegistry returns an empty registry.
func NewRegistry(db *gorm.DB) *Registry {
	return &Registry{db: db, importers: map[string]Importer{}}
}

// Register adds importers. It panics when a kind is registered twice.
func (r *Registry) Register(importers ...Importer) {
	for _, importer := range importers {
		if _, exists := r.importers[importer.Kind]; exists {
			panic(fmt.Sprintf("import kind %q is registered twice", importer.Kind))
		}
		r.importers[importer.Kind] = importer
	}
}

// WithDefaults returns a registry that reads the given value, by column, wherever a file has none.
func (r *Registry) WithDefaults(defaults map[string]string) *Registry {
	changed := *r
	changed.defaults = defaults
	return &changed
}

// WithIgnoredColumns returns a registry that skips the columns with these header names.
func (r *Registry) WithIgnoredColumns(names []string) *Registry {
	changed := *r
	changed.ignoredColumns = names
	return &changed
}

// ListKinds returns the registered kinds in alphabetical order.
func (r *Registry) ListKinds() []string {
	return slices.Sorted(maps.Keys(r.importers))
}

// Import stores the whole file or nothing. A fault in the file is a 400 problem that names its row and column.
func (r *Registry) Import(ctx context.Context, kind string, file io.Reader) (Result, error) {
	return r.runImporter(ctx, kind, file, false)
}

// DryRun does the work of Import and rolls it back.
func (r *Registry) DryRun(ctx context.Context, kind string, file io.Reader) (Result, error) {
	return r.runImporter(ctx, kind, file, true)
}

func (r *Registry) runImporter(ctx context.Context, kind string, file io.Reader, isDryRun bool) (Result, error) {
	importer, exists := r.importers[kind]
	if !exists {
		return Result{}, newFileError("unknown kind %q: use one of %s", kind, strings.Join(r.ListKinds(), ", "))
	}
	importer.Columns.defaults, importer.Columns.Ignored = r.defaults, r.ignoredColumns
	table, err := ReadTable(file, importer.Columns)
	if err != nil {
		return Result{}, err
	}
	err = r.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Importers match rows against stored data, so concurrent imports must serialize.
		if err := database.LockKey(tx, "csv-import"); err != nil {
			return err
		}
		importErr := importer.Import(tx, table)
		if err := cmp.Or(table.Err(), importErr); err != nil || !isDryRun {
			return err
		}
		return errDryRun
	})
	if err != nil && !errors.Is(err, errDryRun) {
		return Result{}, err
	}
	return Result{RowCount: len(table.Rows), Notes: table.notes}, nil
}

func newFileError(format string, args ...any) error {
	return problem.Invalid("invalid_request", format, args...)
}
