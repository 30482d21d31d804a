-- Triggers publish the notifications that internal/events receives. They are delivered only if the change
-- commits, and they also cover cascading deletes and an operator's own statements.

-- +goose Up

-- +goose StatementBegin
CREATE FUNCTION notify_vault_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('account_changes', json_build_object(
        'type', 'vaultChanged', 'accountId', NEW.account_id, 'vaultVersion', NEW.version)::text);
    RETURN NULL;
END $$;

CREATE FUNCTION notify_tier_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('account_changes', json_build_object(
        'type', 'tierChanged', 'accountId', NEW.id, 'tier', NEW.tier)::text);
    RETURN NULL;
END $$;

CREATE FUNCTION notify_session_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('account_changes', json_build_object(
        'type', 'sessionRevoked', 'accountId', OLD.account_id, 'sessionId', OLD.id)::text);
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER vault_changed AFTER INSERT OR UPDATE ON vaults
    FOR EACH ROW EXECUTE FUNCTION notify_vault_changed();
CREATE TRIGGER tier_changed AFTER UPDATE ON accounts
    FOR EACH ROW WHEN (OLD.tier <> NEW.tier) EXECUTE FUNCTION notify_tier_changed();
CREATE TRIGGER session_revoked AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_session_revoked();

-- +goose Down
DROP FUNCTION notify_vault_changed, notify_tier_changed, notify_session_revoked CASCADE;
