// Package devdatabase creates and drops databases on the PostgreSQL server that DATABASE_URL names.
package devdatabase

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"

	"isara/backend/internal/database"
	"isara/backend/migrations"
)

// templateLockID is the advisory lock that serializes template creation across test processes.
const templateLockID = 4_711_001

// EnsureExists creates the database of databaseURL if it is missing, and migrates it.
func EnsureExists(ctx context.Context, databaseURL string) error {
	parsed, err := url.Parse(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	err = runOnServer(ctx, databaseURL, func(conn *pgx.Conn) error {
		name := strings.TrimPrefix(parsed.Path, "/")
		exists, err := checkExists(ctx, conn, name)
		if err != nil || exists {
			return err
		}
		return execute(ctx, conn, "CREATE DATABASE %s", name)
	})
	if err != nil {
		return err
	}
	return database.Migrate(databaseURL)
}

// CreateTemporary clones an empty, migrated database and returns its URL. Drop removes it.
func CreateTemporary(ctx context.Context, serverURL string) (string, error) {
	name := "isara_test_" + strings.ToLower(rand.Text())
	err := runOnServer(ctx, serverURL, func(conn *pgx.Conn) error {
		templateName, err := ensureTemplate(ctx, conn, serverURL)
		if err != nil {
			return err
		}
		return execute(ctx, conn, "CREATE DATABASE %s TEMPLATE %s", name, templateName)
	})
	return replaceName(serverURL, name), err
}

// Drop removes a database from CreateTemporary.
func Drop(ctx context.Context, databaseURL string) error {
	parsed, err := url.Parse(databaseURL)
	if err != nil {
		return err
	}
	return runOnServer(ctx, databaseURL, func(conn *pgx.Conn) error {
		return execute(ctx, conn, "DROP DATABASE %s WITH (FORCE)", strings.TrimPrefix(parsed.Path, "/"))
	})
}

// ensureTemplate names the template after the migrations' hash, so a changed schema gets a new one.
func ensureTemplate(ctx context.Context, conn *pgx.Conn, serverURL string) (string, error) {
	hash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := "isara_template_" + hash
	if exists, err := checkExists(ctx, conn, name); err != nil || exists {
		return name, err
	}
	// The lock is released when conn closes.
	if _, err := conn.Exec(ctx, "SELECT pg_advisory_lock($1)", templateLockID); err != nil {
		return "", err
	}
	if exists, err := checkExists(ctx, conn, name); err != nil || exists {
		return name, err
	}
	// Migrating under another name keeps a half-built template from being cloned.
	partialName := name + "_partial"
	for _, statement := range []string{"DROP DATABASE IF EXISTS %s", "CREATE DATABASE %s"} {
		if err := execute(ctx, conn, statement, partialName); err != nil {
			return "", err
		}
	}
	if err := database.Migrate(replaceName(serverURL, partialName)); err != nil {
		return "", err
	}
	return name, execute(ctx, conn, "ALTER DATABASE %s RENAME TO %s", partialName, name)
}

func hashMigrations() (string, error) {
	paths, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, path := range paths {
		content, err := migrations.Files.ReadFile(path)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%x", hash.Sum(nil)[:8]), nil
}

func runOnServer(ctx context.Context, databaseURL string, run func(conn *pgx.Conn) error) error {
	conn, err := pgx.Connect(ctx, replaceName(databaseURL, "postgres"))
	if err != nil {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return fmt.Errorf("PostgreSQL is unreachable: start it or set DATABASE_URL (%s)", cause)
	}
	defer conn.Close(ctx)
	return run(conn)
}

func checkExists(ctx context.Context, conn *pgx.Conn, name string) (exists bool, err error) {
	err = conn.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	return exists, err
}

// execute fills each %s of statement with a quoted identifier.
func execute(ctx context.Context, conn *pgx.Conn, statement string, names ...string) error {
	identifiers := make([]any, len(names))
	for index, name := range names {
		identifiers[index] = pgx.Identifier{name}.Sanitize()
	}
	_, err := conn.Exec(ctx, fmt.Sprintf(statement, identifiers...))
	return err
}

// replaceName returns an unparsable URL unchanged, for pgx to report.
func replaceName(databaseURL, name string) string {
	parsed, err := url.Parse(databaseURL)
	if err != nil {
		return databaseURL
	}
	parsed.Path = "/" + name
	return parsed.String()
}
