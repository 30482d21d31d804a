// Command dev is the development entry. It listens on loopback, prints sign-in codes instead of mailing them, and
// accepts the fake billing's receipts.
//
// Its standard output is one line of JSON with its URLs, then one for each code. It runs until it is interrupted
// or its standard input closes.
package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"

	"siteskiff/server/api"
	"siteskiff/server/internal/localdb"
	"siteskiff/server/internal/receipt"
	"siteskiff/server/internal/server"
)

// signingSecret is constant so that development sessions survive a restart.
const signingSecret = "development only"

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() (err error) {
	port := flag.Int("port", 0, "HTTP port; 0 selects a free one")
	previewOrigin := flag.String("preview-origin", "", "origin of the browser preview, to allow through CORS")
	isTemporary := flag.Bool("temporary-database", false, "use a new database, and drop it on exit")
	var logLevel slog.Level
	flag.TextVar(&logLevel, "log-level", slog.LevelWarn, "minimum level to log; info includes each request")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	go func() {
		defer stop()
		_, _ = io.Copy(io.Discard, os.Stdin)
	}()

	options := server.Options{
		ListenAddress: fmt.Sprintf("127.0.0.1:%d", *port),
		SigningSecret: signingSecret,
		Mailer:        printingMailer{},
		Verifiers:     receipt.Verifiers{api.StoreAppStore: fakeVerifier{}, api.StoreGooglePlay: fakeVerifier{}},
		Logger:        slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: logLevel})),
	}
	if *previewOrigin != "" {
		options.Middlewares = []fiber.Handler{
			cors.New(cors.Config{AllowOrigins: *previewOrigin, ExposeHeaders: fiber.HeaderRetryAfter}),
		}
	}

	dropDatabase := func() error { return nil }
	if *isTemporary {
		options.DatabaseURL, dropDatabase, err = localdb.CreateTemporary(ctx)
	} else {
		options.DatabaseURL, err = localdb.CreateIfMissing(ctx)
	}
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, dropDatabase()) }()

	return server.Run(ctx, options, func(address net.Addr) {
		if printJSON(map[string]string{"url": "http://" + address.String(), "databaseUrl": options.DatabaseURL}) != nil {
			stop()
		}
	})
}

func printJSON(fields map[string]string) error {
	return json.NewEncoder(os.Stdout).Encode(fields)
}
