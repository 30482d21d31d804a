-- +goose Up

-- Declared in ascending order, so that tiers compare with < and >.
CREATE TYPE tier AS ENUM ('free', 'personal', 'pro');

CREATE TABLE accounts (
    id           uuid PRIMARY KEY,
    email        text NOT NULL UNIQUE CHECK (email = lower(email)),
    tier         tier NOT NULL,
    purchased_at timestamptz
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE sign_in_codes (
    email_hmac    bytea PRIMARY KEY,
    code_hmac     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    rule_name     text NOT NULL,
    subject_hmac  bytea NOT NULL,
    request_count bigint NOT NULL,
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (rule_name, subject_hmac)
);

CREATE TABLE vaults (
    account_id              uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    version                 bigint NOT NULL CHECK (version > 0),
    ciphertext              bytea NOT NULL,
    nonce                   bytea NOT NULL,
    salt                    bytea NOT NULL,
    kdf_memory_kib          integer NOT NULL,
    kdf_iterations          integer NOT NULL,
    wrapped_key_by_password bytea NOT NULL,
    wrapped_key_by_recovery bytea NOT NULL,
    updated_at              timestamptz NOT NULL
);
-- Ciphertext does not compress.
ALTER TABLE vaults ALTER COLUMN ciphertext SET STORAGE EXTERNAL;

CREATE TABLE purchases (
    store          text NOT NULL,
    transaction_id text NOT NULL,
    account_id     uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    product_id     text NOT NULL,
    purchased_at   timestamptz NOT NULL,
    PRIMARY KEY (store, transaction_id)
);
CREATE INDEX ON purchases (account_id);

-- +goose Down
DROP TABLE purchases, vaults, rate_limits, sign_in_codes, sessions, accounts;
DROP TYPE tier;
