package httpapi

import (
	"errors"
	"net/http"
	"strconv"

	"github.com/gofiber/fiber/v2"

	"siteskiff/server/api"
	"siteskiff/server/internal/apierror"
)

//exhaustive:enforce
var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:      http.StatusBadRequest,
	api.ErrorCodeUnauthorized:        http.StatusUnauthorized,
	api.ErrorCodeCodeIncorrect:       http.StatusUnauthorized,
	api.ErrorCodeCodeExpired:         http.StatusUnauthorized,
	api.ErrorCodeTierRequired:        http.StatusForbidden,
	api.ErrorCodeRouteNotFound:       http.StatusNotFound,
	api.ErrorCodeVaultNotFound:       http.StatusNotFound,
	api.ErrorCodeVersionConflict:     http.StatusConflict,
	api.ErrorCodePurchaseClaimed:     http.StatusConflict,
	api.ErrorCodeBodyTooLarge:        http.StatusRequestEntityTooLarge,
	api.ErrorCodeReceiptInvalid:      http.StatusUnprocessableEntity,
	api.ErrorCodeRateLimited:         http.StatusTooManyRequests,
	api.ErrorCodeInternal:            http.StatusInternalServerError,
	api.ErrorCodeMailUnavailable:     http.StatusServiceUnavailable,
	api.ErrorCodeStoreNotConfigured:  http.StatusServiceUnavailable,
	api.ErrorCodeDatabaseUnavailable: http.StatusServiceUnavailable,
}

var (
	errRouteNotFound = apierror.New(api.ErrorCodeRouteNotFound, "no operation has this method and path")
	errBodyTooLarge  = apierror.New(api.ErrorCodeBodyTooLarge, "request body exceeds %d bytes", maxBodyBytes)
	errInternal      = apierror.New(api.ErrorCodeInternal, "internal server error")
)

func (h *handlers) sendError(c *fiber.Ctx, err error) error {
	failure := classifyError(err)
	if failure.Code == api.ErrorCodeInternal {
		h.Logger.Error("request failed", "route", c.Route().Path, "error", err)
	}
	if failure.RetryAfter > 0 {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(failure.RetryAfter.Seconds())))
	}
	return c.Status(statusByErrorCode[failure.Code]).
		JSON(api.Error{Code: failure.Code, Message: failure.Message, Fields: failure.Fields})
}

func classifyError(err error) *apierror.Error {
	if failure, ok := errors.AsType[*apierror.Error](err); ok {
		return failure
	}
	// Fiber raises its own errors for requests that it cannot read or route.
	fiberErr, ok := errors.AsType[*fiber.Error](err)
	if !ok {
		return errInternal
	}
	switch fiberErr.Code {
	case http.StatusNotFound, http.StatusMethodNotAllowed:
		return errRouteNotFound
	case http.StatusRequestEntityTooLarge:
		return errBodyTooLarge
	default:
		return apierror.New(api.ErrorCodeInvalidRequest, "%s", http.StatusText(fiberErr.Code))
	}
}
