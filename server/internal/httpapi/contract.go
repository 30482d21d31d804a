package httpapi

import (
	"cmp"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v2"
	"sigs.k8s.io/json"

	"siteskiff/server/api"
	"siteskiff/server/internal/apierror"
	"siteskiff/server/internal/auth"
)

type sessionKey struct{}

var validationOptions = []openapi3.SchemaValidationOption{
	openapi3.MultiErrors(),
	// The default for "byte" accepts unpadded and URL-safe base64, which the generated types cannot decode.
	openapi3.WithStringFormatValidator("byte", openapi3.NewCallbackValidator(func(value string) error {
		_, err := base64.StdEncoding.DecodeString(value)
		return err
	})),
}

// newContractMiddleware enforces each operation's security requirement and request schema as the OpenAPI document
// declares them. An operation requires a token unless it declares an empty security list.
func newContractMiddleware(authService *auth.Service) (api.HandlerMiddlewareFunc, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Specification)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	return func(c *fiber.Ctx, next fiber.Handler) error {
		// Fiber also routes HEAD to each GET handler.
		operation := document.Paths.Value(c.Route().Path).GetOperation(c.Method())
		if operation == nil {
			return errRouteNotFound
		}
		if isPublic := operation.Security != nil && len(*operation.Security) == 0; !isPublic {
			session, err := authService.AuthenticateToken(c.UserContext(), getBearerToken(c))
			if err != nil {
				return err
			}
			c.Locals(sessionKey{}, session)
		}
		if operation.RequestBody != nil {
			schema := operation.RequestBody.Value.GetMediaType(fiber.MIMEApplicationJSON).Schema.Value
			if err := validateBody(c, schema); err != nil {
				return err
			}
		}
		return next(c)
	}, nil
}

func getBearerToken(c *fiber.Ctx) string {
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// getSession panics in a public operation.
func getSession(c *fiber.Ctx) auth.Session {
	return c.Locals(sessionKey{}).(auth.Session)
}

// decodeBody matches keys case-sensitively, as the schema does; encoding/json would let an unvalidated "EMAIL"
// overwrite the validated "email". It reads the raw body, because c.Body decompresses without a size limit.
func decodeBody[Body any](c *fiber.Ctx) (Body, error) {
	var body Body
	if err := json.UnmarshalCaseSensitivePreserveInts(c.BodyRaw(), &body); err != nil {
		return body, apierror.New(api.ErrorCodeInvalidRequest, "request body is malformed: %v", err)
	}
	return body, nil
}

func validateBody(c *fiber.Ctx, schema *openapi3.Schema) error {
	if len(c.BodyRaw()) > maxBodyBytes {
		return errBodyTooLarge
	}
	// A web page can send other content types to any origin without a CORS preflight.
	if !c.Is("json") {
		return apierror.New(api.ErrorCodeInvalidRequest, "Content-Type must be %s", fiber.MIMEApplicationJSON)
	}
	body, err := decodeBody[any](c)
	if err != nil {
		return err
	}
	if err := schema.VisitJSON(body, validationOptions...); err != nil {
		return describeViolations(err)
	}
	return nil
}

func describeViolations(err error) *apierror.Error {
	var fields, descriptions []string
	for _, violation := range flattenViolations(err) {
		field := strings.Join(violation.JSONPointer(), ".")
		if field != "" {
			fields = append(fields, field)
		}
		descriptions = append(descriptions, cmp.Or(field, "request body")+": "+violation.Reason)
	}
	return &apierror.Error{
		Code:    api.ErrorCodeInvalidRequest,
		Message: strings.Join(descriptions, "; "),
		Fields:  slices.Compact(fields),
	}
}

func flattenViolations(err error) []*openapi3.SchemaError {
	switch typed := err.(type) { //nolint:errorlint // Walks the error tree one node at a time.
	case nil:
		return nil
	case openapi3.MultiError:
		var violations []*openapi3.SchemaError
		for _, child := range typed {
			violations = append(violations, flattenViolations(child)...)
		}
		return violations
	case *openapi3.SchemaError:
		if typed.SchemaField != "allOf" {
			return []*openapi3.SchemaError{typed}
		}
	}
	return flattenViolations(errors.Unwrap(err))
}
