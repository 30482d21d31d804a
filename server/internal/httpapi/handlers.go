package httpapi

import (
	"encoding/json"

	"github.com/gofiber/fiber/v2"

	"siteskiff/server/api"
	"siteskiff/server/internal/apierror"
)

// handlers implements api.ServerInterface. Each request has passed the contract middleware.
type handlers struct {
	Dependencies
}

func (h *handlers) RequestCode(c *fiber.Ctx) error {
	body, err := decodeBody[api.CodeRequest](c)
	if err != nil {
		return err
	}
	language := api.LanguageEn
	if body.Language != nil {
		language = *body.Language
	}
	if err := h.Auth.RequestCode(c.UserContext(), body.Email, language, h.getClientAddress(c)); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h *handlers) VerifyCode(c *fiber.Ctx) error {
	body, err := decodeBody[api.CodeVerification](c)
	if err != nil {
		return err
	}
	session, err := h.Auth.VerifyCode(c.UserContext(), body.Email, body.Code, h.getClientAddress(c))
	if err != nil {
		return err
	}
	return c.JSON(session)
}

func (h *handlers) RevokeSession(c *fiber.Ctx) error {
	if err := h.Auth.RevokeSession(c.UserContext(), getSession(c)); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h *handlers) RevokeOtherSessions(c *fiber.Ctx) error {
	if err := h.Auth.RevokeOtherSessions(c.UserContext(), getSession(c)); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h *handlers) GetAccount(c *fiber.Ctx) error {
	account, err := h.Accounts.GetAccount(c.UserContext(), getSession(c).AccountID)
	if err != nil {
		return err
	}
	return c.JSON(account)
}

func (h *handlers) DeleteAccount(c *fiber.Ctx) error {
	if err := h.Accounts.DeleteAccount(c.UserContext(), getSession(c).AccountID); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h *handlers) GetVault(c *fiber.Ctx) error {
	vault, err := h.Vaults.GetVault(c.UserContext(), getSession(c).AccountID)
	if err != nil {
		return err
	}
	// Encoding into the pooled response buffer saves the copy of the ciphertext that c.JSON allocates.
	return json.NewEncoder(c.Type("json")).Encode(vault)
}

func (h *handlers) PutVault(c *fiber.Ctx) error {
	body, err := decodeBody[api.VaultWrite](c)
	if err != nil {
		return err
	}
	revision, err := h.Vaults.PutVault(c.UserContext(), getSession(c).AccountID, body)
	if err != nil {
		return err
	}
	return c.JSON(revision)
}

func (h *handlers) VerifyPurchase(c *fiber.Ctx) error {
	body, err := decodeBody[api.Receipt](c)
	if err != nil {
		return err
	}
	transaction, err := h.Verifiers.VerifyReceipt(body)
	if err != nil {
		return err
	}
	if err := h.Accounts.RecordPurchase(c.UserContext(), getSession(c).AccountID, body.Store, transaction); err != nil {
		return err
	}
	return h.GetAccount(c)
}

func (h *handlers) CheckHealth(c *fiber.Ctx) error {
	if err := h.DB.WithContext(c.UserContext()).Exec("SELECT 1").Error; err != nil {
		h.Logger.Error("database ping failed", "error", err)
		return apierror.New(api.ErrorCodeDatabaseUnavailable, "database is not reachable")
	}
	return c.SendStatus(fiber.StatusOK)
}
