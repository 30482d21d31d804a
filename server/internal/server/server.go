// Package server assembles and runs one replica. The entries hand it a mailer and the receipt verifiers.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"time"

	"github.com/go-co-op/gocron/v2"
	"github.com/gofiber/fiber/v2"
	"golang.org/x/sync/errgroup"

	"siteskiff/server/internal/account"
	"siteskiff/server/internal/auth"
	"siteskiff/server/internal/database"
	"siteskiff/server/internal/events"
	"siteskiff/server/internal/httpapi"
	"siteskiff/server/internal/receipt"
	"siteskiff/server/internal/vault"
)

const (
	cleanupInterval = 10 * time.Minute
	shutdownTimeout = 20 * time.Second
)

// Options configures a replica. Replicas of one database must have the same SigningSecret.
type Options struct {
	ListenAddress  string
	DatabaseURL    string
	SigningSecret  string
	TrustedProxies []netip.Prefix
	Mailer         auth.Mailer
	Verifiers      receipt.Verifiers
	Middlewares    []fiber.Handler
	Logger         *slog.Logger
}

// Run migrates the database, calls onReady with the bound address, and serves until ctx is done. It then completes
// the requests in progress and closes the sockets before it returns.
func Run(ctx context.Context, options Options, onReady func(address net.Addr)) (err error) {
	db, closeDatabase, err := database.Open(ctx, options.DatabaseURL)
	if err != nil {
		return err
	}
	defer closeDatabase()

	hub := events.NewHub()
	accounts := account.NewService(db)
	authService := auth.NewService(db, options.Mailer, options.SigningSecret, options.Logger)
	app, err := httpapi.NewApp(httpapi.Dependencies{
		Auth:           authService,
		Accounts:       accounts,
		Vaults:         vault.NewService(db, accounts),
		Verifiers:      options.Verifiers,
		Hub:            hub,
		DB:             db,
		Logger:         options.Logger,
		TrustedProxies: options.TrustedProxies,
	}, options.Middlewares...)
	if err != nil {
		return err
	}

	scheduler, err := startCleanup(authService, options.Logger)
	if err != nil {
		return fmt.Errorf("schedule cleanup: %w", err)
	}
	defer func() { err = errors.Join(err, scheduler.Shutdown()) }()

	httpListener, err := net.Listen("tcp", options.ListenAddress)
	if err != nil {
		return err
	}
	eventListener, err := events.NewListener(ctx, options.DatabaseURL, hub, options.Logger)
	if err != nil {
		return errors.Join(err, httpListener.Close())
	}
	onReady(httpListener.Addr())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return app.Listener(httpListener) })
	group.Go(func() error {
		eventListener.Run(ctx)
		// Fiber's shutdown does not wait for upgraded connections.
		hub.WaitForSubscribers()
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		// Fiber closes httpListener only if it has already started to accept from it.
		defer httpListener.Close()
		return app.ShutdownWithTimeout(shutdownTimeout)
	})
	return group.Wait()
}

// startCleanup needs no coordination between replicas, because the deletions are idempotent.
func startCleanup(authService *auth.Service, logger *slog.Logger) (gocron.Scheduler, error) {
	scheduler, err := gocron.NewScheduler()
	if err != nil {
		return nil, err
	}
	task := gocron.NewTask(func(ctx context.Context) {
		if err := authService.DeleteExpiredRows(ctx); err != nil && ctx.Err() == nil {
			logger.ErrorContext(ctx, "cleanup failed", "error", err)
		}
	})
	_, err = scheduler.NewJob(gocron.DurationJob(cleanupInterval), task, gocron.WithStartAt(gocron.WithStartImmediately()))
	if err != nil {
		return nil, errors.Join(err, scheduler.Shutdown())
	}
	scheduler.Start()
	return scheduler, nil
}
