// Command siteskiff-server is the release entry. README.md lists its environment variables.
package main

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"slices"
	"syscall"

	"siteskiff/server/internal/config"
	"siteskiff/server/internal/server"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := run(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
	logger.Info("server stopped")
}

func run(logger *slog.Logger) error {
	options, err := config.LoadOptions(os.Environ(), logger)
	if err != nil {
		return err
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	return server.Run(ctx, options, func(address net.Addr) {
		logger.Info("server started", "address", address.String(), "stores", slices.Sorted(maps.Keys(options.Verifiers)))
	})
}
