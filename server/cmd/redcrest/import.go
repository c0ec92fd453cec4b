package main

import (
	"errors"
	"fmt"
	"os"

	"github.com/spf13/cobra"

	"redcrest/server/internal/app"
)

type importFlags struct {
	isDryRun       bool
	sport          string
	ignoredColumns []string
}

func init() {
	var flags importFlags
	importCommand := &cobra.Command{
		Use:     "import KIND FILE",
		Short:   "Import a CSV file, all or nothing; docs/data-formats.md describes each KIND",
		Example: "  redcrest import roster samples/roster.csv --dry-run",
		Args:    cobra.ExactArgs(2),
		RunE: func(command *cobra.Command, args []string) error {
			return importFile(command, args[0], args[1], flags)
		},
	}
	importCommand.Flags().BoolVar(&flags.isDryRun, "dry-run", false, "check the file against the database and store nothing")
	importCommand.Flags().StringVar(&flags.sport, "sport", "", "the ID or name of the sport, for a file without a sport column")
	importCommand.Flags().StringArrayVar(&flags.ignoredColumns, "ignore-column", nil, "the header name of a column to skip; repeat it for each one")
	rootCommand.AddCommand(importCommand)
}

func importFile(command *cobra.Command, kind, path string, flags importFlags) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	err = runAdminTask(command.Context(), func(instance *app.App) error {
		importers := instance.Importers.WithDefaults(map[string]string{"sport": flags.sport}).WithIgnoredColumns(flags.ignoredColumns)
		runImport, summaryFormat := importers.Import, "Imported %s. Rows: %d.\n"
		if flags.isDryRun {
			runImport, summaryFormat = importers.DryRun, "Dry run of %s passed, and nothing was stored. Rows: %d.\n"
		}
		result, err := runImport(command.Context(), kind, file)
		if err != nil {
			return fmt.Errorf("nothing was imported from %s:\n%w", path, err)
		}
		command.Printf(summaryFormat, kind, result.RowCount)
		for _, note := range result.Notes {
			command.Println(note)
		}
		return nil
	})
	return errors.Join(err, file.Close())
}
