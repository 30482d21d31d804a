// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	_ "github.com/jackc/pgx/v5/stdlib" // Registers the "pgx" driver.
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"siteskiff/server/migrations"
)

const (
	maxConnectionCount    = 10
	maxConnectionIdleTime = 5 * time.Minute

	migrationLockRetrySeconds = 1
	migrationLockRetryCount   = 300
)

// Open connects to databaseURL and applies pending migrations. The caller closes the returned pool.
func Open(ctx context.Context, databaseURL string) (*gorm.DB, *sql.DB, error) {
	pool, err := sql.Open("pgx", databaseURL)
	if err != nil {
		return nil, nil, fmt.Errorf("open database: %w", err)
	}
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's log includes statement parameters, such as email addresses and ciphertext.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		// PostgreSQL stores microseconds, and a timestamp must read back as it was written.
		NowFunc: func() time.Time { return time.Now().Truncate(time.Microsecond) },
	})
	if err != nil {
		return nil, nil, errors.Join(fmt.Errorf("connect to database: %w", err), pool.Close())
	}
	if err := applyMigrations(ctx, pool); err != nil {
		return nil, nil, errors.Join(fmt.Errorf("migrate database: %w", err), pool.Close())
	}
	return db, pool, nil
}

// applyMigrations holds an advisory lock, so that replicas can start concurrently.
func applyMigrations(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockRetryCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
