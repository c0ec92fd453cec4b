// Package scratchdb creates and drops the databases that development and tests use.
package scratchdb

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
)

const connectTimeout = 20 * time.Second

// GetName returns the name of the database that the URL points to.
func GetName(databaseURL string) (string, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return "", err
	}
	return config.Database, nil
}

// ReplaceName returns the URL of another database on the same server.
func ReplaceName(databaseURL, name string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil {
		return "", fmt.Errorf("parse database URL: %w", err)
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}

// CreateIfMissing creates the database that the URL points to, as a copy of templateName unless that is empty.
func CreateIfMissing(ctx context.Context, databaseURL, templateName string) error {
	return RunAsAdmin(ctx, databaseURL, func(admin *pgx.Conn, name string) error {
		if exists, err := CheckExists(ctx, admin, name); err != nil || exists {
			return err
		}
		statement := "CREATE DATABASE " + pgx.Identifier{name}.Sanitize()
		if templateName != "" {
			statement += " TEMPLATE " + pgx.Identifier{templateName}.Sanitize()
		}
		_, err := admin.Exec(ctx, statement)
		return err
	})
}

// Drop deletes the database that the URL points to.
func Drop(ctx context.Context, databaseURL string) error {
	return RunAsAdmin(ctx, databaseURL, func(admin *pgx.Conn, name string) error {
		_, err := admin.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
		return err
	})
}

// CheckExists reports whether the server has a database with the name.
func CheckExists(ctx context.Context, admin *pgx.Conn, name string) (exists bool, err error) {
	err = admin.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	return exists, err
}

// RunAsAdmin calls work with a connection to the server's "postgres" database and the URL's database name.
func RunAsAdmin(ctx context.Context, databaseURL string, work func(admin *pgx.Conn, name string) error) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	name := config.Database
	config.Database, config.ConnectTimeout = "postgres", connectTimeout
	admin, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		// pgx reports one line per address and TLS mode that it tried. The last one has the cause.
		attempts := strings.Split(err.Error(), "\n")
		return errors.New(strings.TrimSpace(attempts[len(attempts)-1]))
	}
	return errors.Join(work(admin, name), admin.Close(ctx))
}
