// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"siteskiff/server/migrations"
)

const (
	maxConnectionCount = 10

	migrationLockRetrySeconds = 1
	migrationLockRetryCount   = 300
)

// Open connects to databaseURL and applies pending migrations.
func Open(ctx context.Context, databaseURL string) (db *gorm.DB, closeDatabase func(), err error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	poolConfig.MaxConns = maxConnectionCount
	// pgxpool serves waiting queries in order. database/sql's own pool picks one at random, which raises tail latency.
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, nil, fmt.Errorf("create connection pool: %w", err)
	}
	sqlDB := stdlib.OpenDBFromPool(pool)
	closeDatabase = func() {
		_ = sqlDB.Close()
		pool.Close()
	}

	db, err = gorm.Open(postgres.New(postgres.Config{Conn: sqlDB}), &gorm.Config{
		// GORM's log includes statement parameters, such as email addresses and ciphertext.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		// PostgreSQL stores microseconds, and a timestamp must read back as it was written.
		NowFunc: func() time.Time { return time.Now().Truncate(time.Microsecond) },
	})
	if err != nil {
		closeDatabase()
		return nil, nil, fmt.Errorf("connect to database: %w", err)
	}
	if err := applyMigrations(ctx, sqlDB); err != nil {
		closeDatabase()
		return nil, nil, fmt.Errorf("migrate database: %w", err)
	}
	return db, closeDatabase, nil
}

// applyMigrations holds an advisory lock, so that replicas can start concurrently.
func applyMigrations(ctx context.Context, sqlDB *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockRetryCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, sqlDB, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
