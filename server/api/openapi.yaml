openapi: 3.0.3
info:
  title: Siteskiff API
  version: 1.0.0
  description: >-
    Accounts, purchases and the store for end-to-end encrypted vaults. Any operation can answer 400
    `invalidRequest`, 413 `bodyTooLarge` (over 4 MiB) or 500 `internal`, and any operation that takes
    a bearer token can answer 401 `unauthorized`.
security:
  - bearerToken: []

paths:
  /auth/code:
    post:
      operationId: requestCode
      summary: Email a six-digit sign-in code
      description: >-
        The code is valid for 10 minutes and replaces the previous one. The reply does not depend on
        whether the account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CodeRequest" }
      responses:
        "204": { description: The mail server accepted the message. }
        "429": { $ref: "#/components/responses/RateLimited" }
        "503":
          description: "`mailUnavailable`: the mail server did not accept the message."
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        default: { $ref: "#/components/responses/Failure" }

  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for a session, creating the account if it is new
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CodeVerification" }
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        "401":
          description: >-
            `codeIncorrect`, or `codeExpired` if the email has no usable code: none was requested, or
            it was used, is over 10 minutes old or has had five attempts.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "429": { $ref: "#/components/responses/RateLimited" }
        default: { $ref: "#/components/responses/Failure" }

  /auth/logout:
    post:
      operationId: revokeSession
      summary: Revoke this session and close its sockets
      responses:
        "204": { description: The session is revoked. }
        default: { $ref: "#/components/responses/Failure" }

  /auth/logout-others:
    post:
      operationId: revokeOtherSessions
      summary: Revoke every other session of the account and close their sockets
      responses:
        "204": { description: The other sessions are revoked. }
        default: { $ref: "#/components/responses/Failure" }

  /account:
    get:
      operationId: getAccount
      summary: Read the account
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Account" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteAccount
      summary: Delete the account, its sessions and its vault
      description: Another account can then restore its purchases.
      responses:
        "204": { description: The account is deleted. }
        default: { $ref: "#/components/responses/Failure" }

  /vault:
    get:
      operationId: getVault
      summary: Read the vault, on any tier
      responses:
        "200":
          description: The vault.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Vault" }
        "404":
          description: "`vaultNotFound`"
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        default: { $ref: "#/components/responses/Failure" }
    put:
      operationId: putVault
      summary: Create or replace the vault
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/VaultWrite" }
      responses:
        "200":
          description: The vault is stored as version `expectedVersion + 1`.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/VaultRevision" }
        "403":
          description: "`tierRequired`: writing needs Personal or Pro."
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "409":
          description: "`versionConflict`: `expectedVersion` is not the stored version (0 without a vault)."
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        default: { $ref: "#/components/responses/Failure" }

  /purchase/verify:
    post:
      operationId: verifyPurchase
      summary: Record a purchase from a store's signed receipt
      description: Repeating a receipt changes nothing, and a purchase never lowers the tier.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Receipt" }
      responses:
        "200":
          description: The account with its resulting tier.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Account" }
        "409":
          description: "`purchaseClaimed`: the transaction belongs to another account."
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "422":
          description: "`receiptInvalid`: wrong signature, app, product, environment or state."
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "503":
          description: "`storeNotConfigured`: this server has no key for the receipt's store."
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        default: { $ref: "#/components/responses/Failure" }

  /events:
    get:
      operationId: streamEvents
      summary: Open a WebSocket that announces vault and tier changes
      description: >-
        Every message is a JSON text frame. The client sends one `AuthenticateMessage` within 10 seconds
        and nothing else. The server answers with a `ReadyEvent`, then sends a `ServerEvent` for each
        change. Close code 4401 means that the token is invalid or revoked. After any other close the
        client reconnects, and the next `ReadyEvent` covers the changes that it missed.
      security: []
      responses:
        "101": { description: The connection is upgraded. }
        default: { $ref: "#/components/responses/Failure" }

  /healthz:
    get:
      operationId: checkHealth
      summary: Check that the server reaches its database
      security: []
      responses:
        "200": { description: The server is healthy. }
        "503":
          description: "`databaseUnavailable`"
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }

  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    RateLimited:
      description: "`rateLimited`: the email or the client address has reached its limit."
      headers:
        Retry-After:
          description: Seconds until the limit resets.
          required: true
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }

  schemas:
    ErrorCode:
      type: string
      enum:
        - invalidRequest
        - unauthorized
        - codeIncorrect
        - codeExpired
        - tierRequired
        - routeNotFound
        - vaultNotFound
        - versionConflict
        - purchaseClaimed
        - bodyTooLarge
        - receiptInvalid
        - rateLimited
        - internal
        - mailUnavailable
        - storeNotConfigured
        - databaseUnavailable
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message: { type: string, description: For developers. The app localizes `code`. }
        fields:
          type: array
          description: With `invalidRequest`, the malformed fields, such as `kdfParams.memKiB`.
          items: { type: string }
          x-go-type-skip-optional-pointer: true

    Email:
      type: string
      description: An ASCII address. Letter case does not matter.
      maxLength: 254
      pattern: "^[A-Za-z0-9#$&'*+/=?^_`{|}~-]+(\\.[A-Za-z0-9#$&'*+/=?^_`{|}~-]+)*@([A-Za-z0-9-]+\\.)+[A-Za-z0-9-]+$"
    Language:
      type: string
      enum: [en, fr, es, it, pt, nl, ja, zh]
    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: "#/components/schemas/Email" }
        language: { $ref: "#/components/schemas/Language" }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { $ref: "#/components/schemas/Email" }
        code: { type: string, pattern: "^[0-9]{6}$" }
    Session:
      type: object
      required: [token, account]
      properties:
        token: { type: string, description: The bearer token. It is valid for 365 days unless revoked. }
        account: { $ref: "#/components/schemas/Account" }

    Tier:
      type: string
      enum: [free, personal, pro]
    Account:
      type: object
      required: [id, email, tier, syncEnabled]
      properties:
        id: { type: string, format: uuid, description: The user id. }
        email: { type: string, description: In lowercase. }
        tier: { $ref: "#/components/schemas/Tier" }
        purchasedAt: { type: string, format: date-time, description: When `tier` was bought. }
        syncEnabled: { type: boolean, description: Whether the account has a vault. }

    KdfParams:
      type: object
      required: [memKiB, iterations]
      properties:
        memKiB: { type: integer, minimum: 1, maximum: 4194304 }
        iterations: { type: integer, minimum: 1, maximum: 1000 }
    VaultContent:
      type: object
      description: Opaque to the server. Binary fields are standard base64 with padding.
      required: [ciphertext, nonce, salt, kdfParams, wrappedKeyByPassword, wrappedKeyByRecovery]
      properties:
        ciphertext: { type: string, format: byte, minLength: 4 }
        nonce: { type: string, format: byte, minLength: 4, maxLength: 128 }
        salt: { type: string, format: byte, minLength: 4, maxLength: 128 }
        kdfParams: { $ref: "#/components/schemas/KdfParams" }
        wrappedKeyByPassword: { type: string, format: byte, minLength: 4, maxLength: 1024 }
        wrappedKeyByRecovery: { type: string, format: byte, minLength: 4, maxLength: 1024 }
    VaultRevision:
      type: object
      required: [version, updatedAt]
      properties:
        version: { type: integer, format: int64 }
        updatedAt: { type: string, format: date-time }
    Vault:
      allOf:
        - $ref: "#/components/schemas/VaultContent"
        - $ref: "#/components/schemas/VaultRevision"
    VaultWrite:
      allOf:
        - $ref: "#/components/schemas/VaultContent"
        - type: object
          required: [expectedVersion]
          properties:
            expectedVersion:
              type: integer
              format: int64
              minimum: 0
              maximum: 9007199254740990
              description: The version being replaced, or 0 to create the vault.

    ProductId:
      type: string
      description: The non-consumable products, with the same ids in both stores.
      enum: [com.siteskiff.app.personal, com.siteskiff.app.pro]
      x-enum-varnames: [Personal, Pro]
    Store:
      type: string
      enum: [appStore, googlePlay]
    Receipt:
      type: object
      required: [store, signedData]
      properties:
        store: { $ref: "#/components/schemas/Store" }
        signedData:
          type: string
          minLength: 1
          maxLength: 32768
          description: StoreKit's `jwsRepresentation` of the transaction, or Google Play's `Purchase.getOriginalJson()`.
        signature:
          type: string
          maxLength: 2048
          description: Google Play's `Purchase.getSignature()`.
          x-go-type-skip-optional-pointer: true

    AuthenticateMessage:
      type: object
      required: [type, token]
      properties:
        type: { type: string, enum: [authenticate] }
        token: { type: string }
    ReadyEvent:
      type: object
      description: The socket is subscribed. Carries the state at that moment.
      required: [type, tier, vaultVersion]
      properties:
        type: { type: string, enum: [ready] }
        tier: { $ref: "#/components/schemas/Tier" }
        vaultVersion: { type: integer, format: int64, description: 0 without a vault. }
    VaultChangedEvent:
      type: object
      description: Sent to every socket of the account, including the writer's.
      required: [type, vaultVersion]
      properties:
        type: { type: string, enum: [vaultChanged] }
        vaultVersion: { type: integer, format: int64 }
    TierChangedEvent:
      type: object
      required: [type, tier]
      properties:
        type: { type: string, enum: [tierChanged] }
        tier: { $ref: "#/components/schemas/Tier" }
    ServerEvent:
      oneOf:
        - $ref: "#/components/schemas/ReadyEvent"
        - $ref: "#/components/schemas/VaultChangedEvent"
        - $ref: "#/components/schemas/TierChangedEvent"
