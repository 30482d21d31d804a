// Package localdb creates databases for development, tests and the benchmark. The release entry does not import it.
package localdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	// defaultURL has no host or user, so it connects as psql does: over the local socket, as the current user.
	defaultURL = "postgres:///siteskiff_dev"

	sqlStateInvalidCatalogName = "3D000"
)

// CreateIfMissing returns the URL of the development database, creating the database on first use.
func CreateIfMissing(ctx context.Context) (string, error) {
	databaseURL, err := getConfiguredURL()
	if err != nil {
		return "", err
	}
	connection, err := openConnection(ctx, databaseURL)
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok && pgErr.Code == sqlStateInvalidCatalogName {
		return databaseURL.String(), executeAdminStatement(ctx, databaseURL, "CREATE DATABASE %s")
	}
	if err != nil {
		return "", err
	}
	return databaseURL.String(), connection.Close(ctx)
}

// CreateTemporary creates a randomly named database beside the development database.
func CreateTemporary(ctx context.Context) (temporaryURL string, dropDatabase func() error, err error) {
	databaseURL, err := getConfiguredURL()
	if err != nil {
		return "", nil, err
	}
	databaseURL.Path = "/siteskiff_temp_" + strings.ToLower(rand.Text())
	if err := executeAdminStatement(ctx, databaseURL, "CREATE DATABASE %s"); err != nil {
		return "", nil, err
	}
	return databaseURL.String(), func() error {
		return executeAdminStatement(context.WithoutCancel(ctx), databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
	}, nil
}

func getConfiguredURL() (url.URL, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil || databaseURL.Scheme == "" {
		return url.URL{}, errors.New("DATABASE_URL must be a postgres:// URL")
	}
	return *databaseURL, nil
}

// executeAdminStatement runs format in the maintenance database, with the database name of databaseURL for its %s.
func executeAdminStatement(ctx context.Context, databaseURL url.URL, format string) error {
	databaseName := pgx.Identifier{strings.TrimPrefix(databaseURL.Path, "/")}
	databaseURL.Path = "/postgres"
	connection, err := openConnection(ctx, databaseURL)
	if err != nil {
		return err
	}
	statement := fmt.Sprintf(format, databaseName.Sanitize())
	if _, err = connection.Exec(ctx, statement); err != nil {
		err = fmt.Errorf("%s failed; the role in DATABASE_URL needs CREATEDB: %w", statement, err)
	}
	return errors.Join(err, connection.Close(ctx))
}

func openConnection(ctx context.Context, databaseURL url.URL) (*pgx.Conn, error) {
	connection, err := pgx.Connect(ctx, databaseURL.String())
	if err != nil {
		return nil, fmt.Errorf("cannot connect to PostgreSQL; start it, or set DATABASE_URL "+
			"(for example postgres://user:password@localhost:5432/siteskiff_dev): %w", err)
	}
	return connection, nil
}
