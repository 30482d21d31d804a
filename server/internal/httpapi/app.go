// Package httpapi serves the OpenAPI contract with Fiber.
package httpapi

import (
	"context"
	"log/slog"
	"net/netip"
	"time"

	"github.com/gofiber/fiber/v2"
	recovermiddleware "github.com/gofiber/fiber/v2/middleware/recover"
	"gorm.io/gorm"

	"siteskiff/server/api"
	"siteskiff/server/internal/account"
	"siteskiff/server/internal/auth"
	"siteskiff/server/internal/events"
	"siteskiff/server/internal/receipt"
	"siteskiff/server/internal/vault"
)

const (
	maxBodyBytes = 4 << 20
	// Past Fiber's own limit the connection closes with the body unread, and a client that is still sending can miss
	// the 413. Reading somewhat more than maxBodyBytes gives a vault that has outgrown the limit a reliable reply.
	maxReadBodyBytes = 2 * maxBodyBytes

	handlerTimeout  = 15 * time.Second
	transferTimeout = time.Minute
	idleTimeout     = 2 * time.Minute
)

// Dependencies is what the handlers use.
type Dependencies struct {
	Auth      *auth.Service
	Accounts  *account.Service
	Vaults    *vault.Service
	Verifiers receipt.Verifiers
	Hub       *events.Hub
	DB        *gorm.DB
	Logger    *slog.Logger
	// TrustedProxies are the peers whose X-Forwarded-For header is used.
	TrustedProxies []netip.Prefix
}

// NewApp returns the Fiber application. middlewares run before each route.
func NewApp(dependencies Dependencies, middlewares ...fiber.Handler) (*fiber.App, error) {
	enforceContract, err := newContractMiddleware(dependencies.Auth)
	if err != nil {
		return nil, err
	}
	h := &handlers{dependencies}
	app := fiber.New(fiber.Config{
		BodyLimit:             maxReadBodyBytes,
		ReadTimeout:           transferTimeout,
		WriteTimeout:          transferTimeout,
		IdleTimeout:           idleTimeout,
		DisableStartupMessage: true,
		ErrorHandler:          h.sendError,

		DisablePreParseMultipartForm: true,
	})
	app.Use(h.logRequest, recovermiddleware.New(recovermiddleware.Config{EnableStackTrace: true}), prepareRequest)
	for _, middleware := range middlewares {
		app.Use(middleware)
	}
	api.RegisterHandlersWithOptions(app, h, api.FiberServerOptions{
		HandlerMiddlewares: []api.HandlerMiddlewareFunc{enforceContract},
	})
	return app, nil
}

func prepareRequest(c *fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.UserContext(), handlerTimeout)
	defer cancel()
	c.SetUserContext(ctx)
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Next()
}

// logRequest logs the matched route instead of the URL, so that the log holds no text that a client chose.
func (h *handlers) logRequest(c *fiber.Ctx) error {
	startTime := time.Now()
	err := c.Next()
	if err != nil {
		err = h.sendError(c, err)
	}
	h.Logger.Info("request", "method", c.Method(), "route", c.Route().Path,
		"status", c.Response().StatusCode(), "durationMs", time.Since(startTime).Milliseconds())
	return err
}
