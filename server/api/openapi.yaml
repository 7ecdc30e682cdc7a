openapi: 3.0.3
info:
  title: Bendline API
  version: 1.0.0
  description: |
    Accounts and shared shop data for the Bendline app. Lengths are millimetres and angles are
    degrees. A body is at most 1 MiB, and a field that its schema lacks is refused. Fields marked
    `readOnly` may be sent back and are ignored, except `version`, which an update must carry.

    Each operation's `x-access` names the least access that it needs: `public`, `signedIn`
    (any account), `member` (an approved account), `setup` (setup lead or administrator) or `admin`.
security:
  - bearerAuth: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that this is a Bendline server and that it reaches its database
      x-access: public
      security: []
      responses:
        "200":
          description: The server is ready.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        default: { $ref: "#/components/responses/Failure" }

  /auth/register:
    post:
      operationId: register
      summary: Create credentials and sign in
      description: |
        The account's status is `none` until it sends an access request.
        Fails with `username_taken` or `rate_limited`.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Credentials" }
      responses:
        "201":
          description: The new session's tokens.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Tokens" }
        default: { $ref: "#/components/responses/Failure" }

  /auth/session:
    post:
      operationId: createSession
      summary: Sign in
      description: |
        Fails with `invalid_credentials` or `rate_limited`.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Credentials" }
      responses:
        "200":
          description: The new session's tokens.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Tokens" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteSession
      summary: Sign out
      x-access: signedIn
      responses:
        "204":
          description: The access token's session is revoked.
        default: { $ref: "#/components/responses/Failure" }

  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Exchange a refresh token for new tokens
      description: |
        A refresh token stays valid until its successor is used. Using it after that revokes the
        session. Fails with `unauthenticated`.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RefreshInput" }
      responses:
        "200":
          description: The next tokens.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Tokens" }
        default: { $ref: "#/components/responses/Failure" }

  /auth/password:
    post:
      operationId: changePassword
      summary: Change the password and revoke the account's other sessions
      description: |
        Fails with `incorrect_password` or `rate_limited`.
      x-access: signedIn
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordChangeInput" }
      responses:
        "204":
          description: The password is changed.
        default: { $ref: "#/components/responses/Failure" }

  /auth/password-reset:
    post:
      operationId: resetPassword
      summary: Set a password with a reset code, revoke all sessions and sign in
      description: |
        Fails with `invalid_reset_code` or `rate_limited`.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordResetInput" }
      responses:
        "200":
          description: The new session's tokens.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Tokens" }
        default: { $ref: "#/components/responses/Failure" }

  /me:
    get:
      operationId: getMe
      summary: Get the caller's account
      x-access: signedIn
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Me" }
        default: { $ref: "#/components/responses/Failure" }

  /access-requests:
    get:
      operationId: listAccessRequests
      summary: List the shop's pending requests, oldest first
      x-access: admin
      responses:
        "200":
          description: The pending requests.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AccessRequestList" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createAccessRequest
      summary: Ask to join a shop or to create one
      description: |
        With `shopCode` the request goes to that shop. Without it, it goes to the one shop named
        `shopName`; if there is not exactly one, or `isNewShop` is true, it asks the server
        administrator for a new shop. It replaces the caller's earlier request, under a new ID.
        Fails with `unknown_shop_code`, `already_member` or `rate_limited`.
      x-access: signedIn
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/AccessRequestInput" }
      responses:
        "201":
          description: The pending request.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AccessRequest" }
        default: { $ref: "#/components/responses/Failure" }

  /access-requests/{id}/approve:
    parameters:
      - $ref: "#/components/parameters/PathId"
    post:
      operationId: approveAccessRequest
      summary: Make the applicant a member
      description: |
        Fails with `request_already_decided`, or `not_found` if the applicant replaced the request.
      x-access: admin
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ApprovalInput" }
      responses:
        "200":
          description: The approved request.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AccessRequest" }
        default: { $ref: "#/components/responses/Failure" }

  /access-requests/{id}/reject:
    parameters:
      - $ref: "#/components/parameters/PathId"
    post:
      operationId: rejectAccessRequest
      summary: Reject a request
      description: |
        Fails with `request_already_decided`, or `not_found` if the applicant replaced the request.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RejectionInput" }
      responses:
        "200":
          description: The rejected request.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AccessRequest" }
        default: { $ref: "#/components/responses/Failure" }

  /members:
    get:
      operationId: listMembers
      summary: List the shop's members by name
      x-access: admin
      responses:
        "200":
          description: The members.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MemberList" }
        default: { $ref: "#/components/responses/Failure" }

  /members/{id}:
    parameters:
      - $ref: "#/components/parameters/PathId"
    put:
      operationId: updateMember
      summary: Change a member's role
      description: |
        Fails with `last_administrator`.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MemberInput" }
      responses:
        "200":
          description: The changed member.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Member" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: removeMember
      summary: Remove a member from the shop
      description: |
        Fails with `last_administrator`.
      x-access: admin
      responses:
        "204":
          description: The account's status is `removed`.
        default: { $ref: "#/components/responses/Failure" }

  /members/{id}/reset-code:
    parameters:
      - $ref: "#/components/parameters/PathId"
    post:
      operationId: createResetCode
      summary: Issue a password reset code
      x-access: admin
      responses:
        "201":
          description: A single-use code, valid for an hour. It replaces the member's earlier code.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ResetCode" }
        default: { $ref: "#/components/responses/Failure" }

  /parts:
    get:
      operationId: listParts
      summary: List the parts that are not deleted
      x-access: member
      parameters:
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page, in ID order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PartPage" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createPart
      summary: Create a part
      x-access: member
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Part" }
      responses:
        "201":
          description: The part at version 1.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Part" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }

  /parts/{id}:
    parameters:
      - $ref: "#/components/parameters/PathId"
    get:
      operationId: getPart
      summary: Get a part that is not deleted
      x-access: member
      responses:
        "200":
          description: The part.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Part" }
        default: { $ref: "#/components/responses/Failure" }
    put:
      operationId: updatePart
      summary: Replace a part that is not deleted
      x-access: member
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Part" }
      responses:
        "200":
          description: The part at its next version.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Part" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deletePart
      summary: Delete a part and its sequences
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ExpectedVersion"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "200":
          description: The tombstone.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Part" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }

  /sequences:
    get:
      operationId: listSequences
      summary: List the sequences that are not deleted
      x-access: member
      parameters:
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page, in ID order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SequencePage" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createSequence
      summary: Create a sequence
      x-access: member
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Sequence" }
      responses:
        "201":
          description: The sequence at version 1.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Sequence" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }

  /sequences/{id}:
    parameters:
      - $ref: "#/components/parameters/PathId"
    get:
      operationId: getSequence
      summary: Get a sequence that is not deleted
      x-access: member
      responses:
        "200":
          description: The sequence.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Sequence" }
        default: { $ref: "#/components/responses/Failure" }
    put:
      operationId: updateSequence
      summary: Replace a sequence, or restore a deleted one
      x-access: member
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Sequence" }
      responses:
        "200":
          description: The sequence at its next version.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Sequence" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteSequence
      summary: Delete a sequence
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ExpectedVersion"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "200":
          description: The tombstone.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Sequence" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }

  /machines:
    get:
      operationId: listMachines
      summary: List the machines that are not deleted
      x-access: member
      parameters:
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page, in ID order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MachinePage" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createMachine
      summary: Create a machine
      x-access: setup
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Machine" }
      responses:
        "201":
          description: The machine at version 1.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Machine" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }

  /machines/{id}:
    parameters:
      - $ref: "#/components/parameters/PathId"
    get:
      operationId: getMachine
      summary: Get a machine, also a deleted one
      x-access: member
      responses:
        "200":
          description: The machine.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Machine" }
        default: { $ref: "#/components/responses/Failure" }
    put:
      operationId: updateMachine
      summary: Replace a machine, or restore a deleted one
      x-access: setup
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Machine" }
      responses:
        "200":
          description: The machine at its next version.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Machine" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteMachine
      summary: Delete a machine
      x-access: setup
      parameters:
        - $ref: "#/components/parameters/ExpectedVersion"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "200":
          description: The tombstone.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Machine" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }

  /tools:
    get:
      operationId: listTools
      summary: List the tools that are not deleted
      x-access: member
      parameters:
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page, in ID order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ToolPage" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createTool
      summary: Create a tool
      x-access: setup
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Tool" }
      responses:
        "201":
          description: The tool at version 1.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Tool" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }

  /tools/{id}:
    parameters:
      - $ref: "#/components/parameters/PathId"
    get:
      operationId: getTool
      summary: Get a tool, also a deleted one
      x-access: member
      responses:
        "200":
          description: The tool.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Tool" }
        default: { $ref: "#/components/responses/Failure" }
    put:
      operationId: updateTool
      summary: Replace a tool, or restore a deleted one
      x-access: setup
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Tool" }
      responses:
        "200":
          description: The tool at its next version.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Tool" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteTool
      summary: Delete a tool
      x-access: setup
      parameters:
        - $ref: "#/components/parameters/ExpectedVersion"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "200":
          description: The tombstone.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Tool" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }

  /materials:
    get:
      operationId: listMaterials
      summary: List the materials that are not deleted
      x-access: member
      parameters:
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page, in ID order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MaterialPage" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createMaterial
      summary: Create a material
      x-access: setup
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Material" }
      responses:
        "201":
          description: The material at version 1.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Material" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }

  /materials/{id}:
    parameters:
      - $ref: "#/components/parameters/PathId"
    get:
      operationId: getMaterial
      summary: Get a material, also a deleted one
      x-access: member
      responses:
        "200":
          description: The material.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Material" }
        default: { $ref: "#/components/responses/Failure" }
    put:
      operationId: updateMaterial
      summary: Replace a material, or restore a deleted one
      x-access: setup
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Material" }
      responses:
        "200":
          description: The material at its next version.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Material" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteMaterial
      summary: Delete a material
      x-access: setup
      parameters:
        - $ref: "#/components/parameters/ExpectedVersion"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "200":
          description: The tombstone.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Material" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }

  /test-bends:
    get:
      operationId: listTestBends
      summary: List the test bends that are not deleted
      x-access: member
      parameters:
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page, in ID order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TestBendPage" }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createTestBend
      summary: Create a test bend
      x-access: member
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TestBend" }
      responses:
        "201":
          description: The test bend at version 1.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TestBend" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }

  /test-bends/{id}:
    parameters:
      - $ref: "#/components/parameters/PathId"
    get:
      operationId: getTestBend
      summary: Get a test bend that is not deleted
      x-access: member
      responses:
        "200":
          description: The test bend.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TestBend" }
        default: { $ref: "#/components/responses/Failure" }
    put:
      operationId: updateTestBend
      summary: Replace a test bend, or restore a deleted one
      description: |
        Only its author, a setup lead or an administrator may do this.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TestBend" }
      responses:
        "200":
          description: The test bend at its next version.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TestBend" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteTestBend
      summary: Delete a test bend
      description: |
        Only its author, a setup lead or an administrator may do this.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ExpectedVersion"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "200":
          description: The tombstone.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TestBend" }
        "409": { $ref: "#/components/responses/VersionConflict" }
        default: { $ref: "#/components/responses/Failure" }

  /changes:
    get:
      operationId: listChanges
      summary: Pull the records that changed after a cursor
      description: |
        Tombstones are included, also without a cursor. On `cursor_expired`, pull again without one.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ChangeCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: The oldest changes after the cursor, from one snapshot.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Changes" }
        default: { $ref: "#/components/responses/Failure" }

  /events:
    get:
      operationId: streamEvents
      summary: Open a WebSocket that announces the shop's changes
      description: |
        Messages are JSON text. The client sends one `AuthenticateMessage` within 10 seconds. The
        server sends a `ChangedMessage` at once, and again whenever the shop's records, members or
        access requests change. It closes with 4401 when the token is invalid or has expired, or its
        session is revoked, and with 4403 when the account is not an approved member.
      x-access: public
      security: []
      responses:
        "101":
          description: The WebSocket is open.
        default: { $ref: "#/components/responses/Failure" }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    PathId:
      name: id
      in: path
      required: true
      schema: { $ref: "#/components/schemas/Id" }
    ExpectedVersion:
      name: version
      in: query
      required: true
      description: The version that the client last saw.
      schema: { type: integer, minimum: 0, maximum: 2147483647 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: For 90 days, repeating a successful write under its key returns the first answer.
      schema: { type: string, pattern: "^[ -~]+$", maxLength: 200 }
    PageCursor:
      name: cursor
      in: query
      description: The previous page's `nextCursor`.
      schema: { $ref: "#/components/schemas/Id" }
    ChangeCursor:
      name: cursor
      in: query
      description: The previous pull's `cursor`. Absent or empty for a full load.
      allowEmptyValue: true
      schema: { type: string, maxLength: 200 }
    PageLimit:
      name: limit
      in: query
      description: The most records to return.
      schema: { type: integer, minimum: 1, maximum: 1000, default: 500 }

  responses:
    Failure:
      description: The request failed. `ProblemCode` gives each code's status.
      content:
        application/problem+json:
          schema: { $ref: "#/components/schemas/Problem" }
    VersionConflict:
      description: |
        `version_conflict`: the version is stale, the ID already exists, or the part is deleted.
        `currentRecord` is the server's copy, which may be a tombstone.
      content:
        application/problem+json:
          schema: { $ref: "#/components/schemas/Problem" }

  schemas:
    Id: { type: string, format: uuid }
    Name: { type: string, maxLength: 200, pattern: '\S' }
    Timestamp: { type: string, format: date-time, maxLength: 40 }
    PositiveLengthMm: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 100000 }
    NonNegativeLengthMm: { type: number, minimum: 0, maximum: 100000 }
    PositionMm: { type: number, minimum: -100000, maximum: 100000 }

    ProblemCode:
      type: string
      description: |
        | Status | Codes |
        | --- | --- |
        | 400 | `malformed_request` |
        | 401 | `unauthenticated`, `invalid_credentials` |
        | 403 | `account_not_approved`, `role_required` |
        | 404 | `not_found`, `reference_not_found` |
        | 405 | `method_not_allowed` |
        | 409 | `version_conflict`, `username_taken`, `already_member`, `request_already_decided`, `last_administrator` |
        | 410 | `cursor_expired` |
        | 413 | `body_too_large` |
        | 415 | `unsupported_media_type` |
        | 422 | `validation_failed`, `unknown_shop_code`, `incorrect_password`, `invalid_reset_code`, `idempotency_key_reused` |
        | 429 | `rate_limited`, with a `Retry-After` header in seconds |
        | 500 | `internal_error` |
        | 503 | `service_unavailable` |
      enum:
        - malformed_request
        - unauthenticated
        - invalid_credentials
        - account_not_approved
        - role_required
        - not_found
        - reference_not_found
        - method_not_allowed
        - version_conflict
        - username_taken
        - already_member
        - request_already_decided
        - last_administrator
        - cursor_expired
        - body_too_large
        - unsupported_media_type
        - validation_failed
        - unknown_shop_code
        - incorrect_password
        - invalid_reset_code
        - idempotency_key_reused
        - rate_limited
        - internal_error
        - service_unavailable
    Problem:
      type: object
      description: RFC 9457 problem details.
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: "#/components/schemas/ProblemCode" }
        detail: { type: string, description: Technical English for programmers. }
        field:
          type: string
          description: The body field or parameter at fault, such as `flanges.2.lengthMm`.
        currentRecord: { $ref: "#/components/schemas/ShopRecord" }

    Health:
      type: object
      required: [service, status]
      properties:
        service: { type: string, enum: [bendline] }
        status: { type: string, enum: [ok] }

    Username:
      type: string
      description: Letter case and outer spaces are ignored.
      maxLength: 200
      pattern: '\S'
    Password:
      type: string
      description: 8 to 72 bytes of UTF-8.
      maxLength: 72
    Credentials:
      type: object
      additionalProperties: false
      required: [username, password]
      properties:
        username: { $ref: "#/components/schemas/Username" }
        password: { $ref: "#/components/schemas/Password" }
    Tokens:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string, description: Valid for 15 minutes. }
        refreshToken: { type: string, description: Valid for 30 days. }
    RefreshInput:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { type: string }
    PasswordChangeInput:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: "#/components/schemas/Password" }
        newPassword: { $ref: "#/components/schemas/Password" }
    PasswordResetInput:
      type: object
      additionalProperties: false
      required: [username, resetCode, newPassword]
      properties:
        username: { $ref: "#/components/schemas/Username" }
        resetCode:
          type: string
          description: Letter case, spaces and hyphens are ignored.
          maxLength: 200
        newPassword: { $ref: "#/components/schemas/Password" }
    ResetCode:
      type: object
      required: [resetCode, expiresAt]
      properties:
        resetCode: { type: string, description: Eight capital letters and digits. }
        expiresAt: { $ref: "#/components/schemas/Timestamp" }

    Role: { type: string, enum: [operator, setup, admin] }
    AccountStatus:
      type: string
      description: The status is `none` until the account sends its first access request.
      enum: [none, pending, approved, rejected, removed]
    Shop:
      type: object
      required: [id, name, code]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { $ref: "#/components/schemas/Name" }
        code: { type: string, minLength: 6, maxLength: 6 }
    Me:
      type: object
      description: |
        `role` and `shop` are present while the status is `approved`. `name` and `accessRequest`,
        the latest one, are present unless it is `none`.
      required: [id, username, status]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        username: { $ref: "#/components/schemas/Username" }
        name: { $ref: "#/components/schemas/Name" }
        status: { $ref: "#/components/schemas/AccountStatus" }
        role: { $ref: "#/components/schemas/Role" }
        shop: { $ref: "#/components/schemas/Shop" }
        accessRequest: { $ref: "#/components/schemas/AccessRequest" }
        rejectionReason: { type: string, description: Present while the status is `rejected`. }
        pendingRequestCount: { type: integer, description: Present for an administrator. }

    AccessRequestInput:
      type: object
      additionalProperties: false
      required: [name, shopName]
      properties:
        name: { $ref: "#/components/schemas/Name" }
        shopName: { $ref: "#/components/schemas/Name" }
        shopCode:
          type: string
          description: Six characters. Letter case, spaces and hyphens are ignored; blank is absent.
          maxLength: 20
        isNewShop: { type: boolean }
    AccessRequestStatus: { type: string, enum: [pending, approved, rejected] }
    Approver:
      type: string
      description: Who decides the request. The server administrator decides on new shops.
      enum: [shopAdministrator, serverAdministrator]
    AccessRequest:
      type: object
      description: "`name`, `shopName`, `shopCode` and `isNewShop` are the applicant's input."
      required: [id, userId, username, name, shopName, isNewShop, approver, status, createdAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        userId: { $ref: "#/components/schemas/Id" }
        username: { $ref: "#/components/schemas/Username" }
        name: { $ref: "#/components/schemas/Name" }
        shopName: { $ref: "#/components/schemas/Name" }
        shopCode: { type: string }
        isNewShop: { type: boolean }
        approver: { $ref: "#/components/schemas/Approver" }
        status: { $ref: "#/components/schemas/AccessRequestStatus" }
        reason: { type: string, description: Present on a rejected request. }
        createdAt: { $ref: "#/components/schemas/Timestamp" }
    AccessRequestList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/AccessRequest" } }
    ApprovalInput:
      type: object
      additionalProperties: false
      description: Without `role` the applicant becomes an operator.
      properties:
        role: { $ref: "#/components/schemas/Role" }
    RejectionInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { type: string, maxLength: 1000, pattern: '\S' }

    Member:
      type: object
      required: [id, username, name, role]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        username: { $ref: "#/components/schemas/Username" }
        name: { $ref: "#/components/schemas/Name" }
        role: { $ref: "#/components/schemas/Role" }
    MemberList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Member" } }
    MemberInput:
      type: object
      additionalProperties: false
      required: [role]
      properties:
        role: { $ref: "#/components/schemas/Role" }

    RecordVersion:
      type: integer
      description: Starts at 1 and rises by 1 with each write. An update carries the one last seen.
      readOnly: true
      minimum: 0
      maximum: 2147483647
    ServerSetId: { type: string, description: A UUID., readOnly: true }
    ServerSetTimestamp:
      type: string
      description: UTC with milliseconds, such as `2027-01-08T06:30:00.000Z`.
      readOnly: true
    ShopRecord:
      description: Any record. A tombstone keeps all its fields and has `deletedAt`.
      x-go-type: json.RawMessage
      x-go-type-skip-optional-pointer: true
      anyOf:
        - $ref: "#/components/schemas/Part"
        - $ref: "#/components/schemas/Sequence"
        - $ref: "#/components/schemas/Machine"
        - $ref: "#/components/schemas/Tool"
        - $ref: "#/components/schemas/Material"
        - $ref: "#/components/schemas/TestBend"
    Point:
      type: object
      additionalProperties: false
      required: [x, "y"]
      properties:
        x: { type: number, minimum: -10000000, maximum: 10000000 }
        "y": { type: number, minimum: -10000000, maximum: 10000000 }

    BendAngleDeg:
      type: number
      description: The turn from flat. The inside angle is 180 minus this.
      minimum: 1
      maximum: 179
    ThicknessMm: { type: number, minimum: 0.5, maximum: 25 }
    BendDirection: { type: string, enum: [up, down] }
    DimensionReference:
      type: string
      description: Where a bent end is measured. Absent means `outside`.
      enum: [outside, inside, tangent]
    Flange:
      type: object
      additionalProperties: false
      description: "`index` is its position in the part. Only the last flange lacks `bendAngleDeg`."
      required: [index, lengthMm, critical, direction]
      properties:
        index: { type: integer, minimum: 0, maximum: 11 }
        lengthMm: { $ref: "#/components/schemas/PositiveLengthMm" }
        critical: { type: boolean }
        adjustedLengthMm: { type: number, description: As calculated when the part was saved. }
        bendAngleDeg: { $ref: "#/components/schemas/BendAngleDeg" }
        direction: { $ref: "#/components/schemas/BendDirection" }
        startReference: { $ref: "#/components/schemas/DimensionReference" }
        endReference: { $ref: "#/components/schemas/DimensionReference" }
    Part:
      type: object
      additionalProperties: false
      required:
        [id, version, shopId, ownerId, updatedAt, name, materialId, thicknessMm, sketch, flanges]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        version: { $ref: "#/components/schemas/RecordVersion" }
        shopId: { $ref: "#/components/schemas/ServerSetId" }
        ownerId: { $ref: "#/components/schemas/ServerSetId" }
        updatedAt: { $ref: "#/components/schemas/ServerSetTimestamp" }
        deletedAt: { $ref: "#/components/schemas/ServerSetTimestamp" }
        name: { $ref: "#/components/schemas/Name" }
        materialId: { $ref: "#/components/schemas/Id" }
        thicknessMm: { $ref: "#/components/schemas/ThicknessMm" }
        insideRadiusOverrideMm: { $ref: "#/components/schemas/NonNegativeLengthMm" }
        sketch: { type: array, maxItems: 13, items: { $ref: "#/components/schemas/Point" } }
        flanges:
          type: array
          minItems: 2
          maxItems: 12
          items: { $ref: "#/components/schemas/Flange" }
        blankLengthMm: { $ref: "#/components/schemas/PositiveLengthMm" }
        bendLengthMm: { $ref: "#/components/schemas/PositiveLengthMm" }

    GaugeSide:
      type: string
      description: The end of the profile that points to the backgauge.
      enum: [start, end]
    Step:
      type: object
      additionalProperties: false
      description: Axis values are as calculated when it was saved, and null where none exists.
      required:
        - order
        - bendIndex
        - gaugeSide
        - punchId
        - punchReversed
        - dieId
        - flip
        - rotate
        - depthMm
        - backgaugeMm
        - gaugeHeightMm
        - retractMm
        - collision
      properties:
        order: { type: integer, minimum: 0, maximum: 11 }
        bendIndex: { type: integer, minimum: 0, maximum: 10 }
        gaugeSide: { $ref: "#/components/schemas/GaugeSide" }
        punchId: { $ref: "#/components/schemas/Id" }
        punchReversed: { type: boolean }
        dieId: { $ref: "#/components/schemas/Id" }
        flip: { type: boolean }
        rotate: { type: boolean }
        depthMm: { type: number, nullable: true }
        backgaugeMm: { type: number, nullable: true }
        gaugeHeightMm: { type: number, nullable: true }
        retractMm: { type: number, minimum: 0 }
        backgaugeCorrectionMm: { type: number, minimum: -5, maximum: 5 }
        collision: { type: boolean }
    Sequence:
      type: object
      additionalProperties: false
      description: |
        No two steps have the same `bendIndex`. A part's active sequence has the latest `savedAt`,
        which the client sets, or `updatedAt` where that is absent.
      required: [id, version, shopId, updatedAt, partId, name, machineId, steps, hasCollision]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        version: { $ref: "#/components/schemas/RecordVersion" }
        shopId: { $ref: "#/components/schemas/ServerSetId" }
        updatedAt: { $ref: "#/components/schemas/ServerSetTimestamp" }
        deletedAt: { $ref: "#/components/schemas/ServerSetTimestamp" }
        partId: { $ref: "#/components/schemas/Id" }
        name: { $ref: "#/components/schemas/Name" }
        machineId: { $ref: "#/components/schemas/Id" }
        steps: { type: array, maxItems: 11, items: { $ref: "#/components/schemas/Step" } }
        hasCollision: { type: boolean }
        savedAt: { $ref: "#/components/schemas/Timestamp" }

    ColumnLabels:
      type: object
      additionalProperties: false
      required: [step, angle, depth, backgauge, r, punch, die, flip]
      properties:
        step: { $ref: "#/components/schemas/Name" }
        angle: { $ref: "#/components/schemas/Name" }
        depth: { $ref: "#/components/schemas/Name" }
        backgauge: { $ref: "#/components/schemas/Name" }
        r: { $ref: "#/components/schemas/Name" }
        punch: { $ref: "#/components/schemas/Name" }
        die: { $ref: "#/components/schemas/Name" }
        flip: { $ref: "#/components/schemas/Name" }
    LengthUnit: { type: string, enum: [mm, inch] }
    AngleConvention: { type: string, enum: [inside, bend] }
    ForceUnit:
      type: string
      description: Absent means `tonne`.
      enum: [tonne, usTon, kilonewton]
    RamDirection:
      type: string
      description: How the Y reading moves as the ram goes down.
      enum: [rises, falls]
    RamReference:
      type: object
      additionalProperties: false
      description: The Y reading at sheet contact, for a stack of punch, sheet and die.
      required: [readingMm, direction, stackHeightMm]
      properties:
        readingMm: { $ref: "#/components/schemas/PositionMm" }
        direction: { $ref: "#/components/schemas/RamDirection" }
        stackHeightMm: { $ref: "#/components/schemas/PositiveLengthMm" }
    Machine:
      type: object
      additionalProperties: false
      description: |
        `backgaugeMinMm` is below `backgaugeMaxMm`. `gaugeHeightMinMm` is at most
        `gaugeHeightMaxMm`; they are equal for a finger of fixed height.
      required:
        - id
        - version
        - shopId
        - updatedAt
        - name
        - maxTonnage
        - gaugeFingerOffsetMm
        - columnLabels
        - ramThicknessMm
        - tableWidthMm
        - fingerHeightMm
        - backgaugeMinMm
        - backgaugeMaxMm
        - gaugeHeightMinMm
        - gaugeHeightMaxMm
        - hasGaugeHeightAxis
        - lengthUnit
        - angleConvention
      properties:
        id: { $ref: "#/components/schemas/Id" }
        version: { $ref: "#/components/schemas/RecordVersion" }
        shopId: { $ref: "#/components/schemas/ServerSetId" }
        updatedAt: { $ref: "#/components/schemas/ServerSetTimestamp" }
        deletedAt: { $ref: "#/components/schemas/ServerSetTimestamp" }
        name: { $ref: "#/components/schemas/Name" }
        maxTonnage:
          type: number
          description: Metric tonnes.
          minimum: 0
          exclusiveMinimum: true
          maximum: 100000
        gaugeFingerOffsetMm: { $ref: "#/components/schemas/PositionMm" }
        columnLabels: { $ref: "#/components/schemas/ColumnLabels" }
        ramThicknessMm: { $ref: "#/components/schemas/PositiveLengthMm" }
        tableWidthMm: { $ref: "#/components/schemas/PositiveLengthMm" }
        fingerHeightMm: { $ref: "#/components/schemas/PositiveLengthMm" }
        backgaugeMinMm: { $ref: "#/components/schemas/PositionMm" }
        backgaugeMaxMm: { $ref: "#/components/schemas/PositionMm" }
        gaugeHeightMinMm: { $ref: "#/components/schemas/PositionMm" }
        gaugeHeightMaxMm: { $ref: "#/components/schemas/PositionMm" }
        hasGaugeHeightAxis: { type: boolean }
        lengthUnit: { $ref: "#/components/schemas/LengthUnit" }
        angleConvention: { $ref: "#/components/schemas/AngleConvention" }
        forceUnit: { $ref: "#/components/schemas/ForceUnit" }
        ramReference: { $ref: "#/components/schemas/RamReference" }
        hasTypicalValues: { $ref: "#/components/schemas/HasTypicalValues" }

    HasTypicalValues:
      type: boolean
      description: True for starter values that the shop has not checked yet.
    ToolKind: { type: string, enum: [punch, die] }
    ToolTemplate:
      type: string
      description: Absent for an imported outline.
      enum: [straightPunch, gooseneckPunch, acutePunch, vDie]
    Tool:
      type: object
      additionalProperties: false
      description: |
        A die has `dieOpeningMm`. `template` suits `kind`, and `kind` never changes. `heightMm` is
        the working height, without the tang.
      required:
        - id
        - version
        - shopId
        - updatedAt
        - kind
        - name
        - angleDeg
        - tipRadiusMm
        - heightMm
        - profilePolygon
      properties:
        id: { $ref: "#/components/schemas/Id" }
        version: { $ref: "#/components/schemas/RecordVersion" }
        shopId: { $ref: "#/components/schemas/ServerSetId" }
        updatedAt: { $ref: "#/components/schemas/ServerSetTimestamp" }
        deletedAt: { $ref: "#/components/schemas/ServerSetTimestamp" }
        kind: { $ref: "#/components/schemas/ToolKind" }
        name: { $ref: "#/components/schemas/Name" }
        angleDeg: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 180 }
        tipRadiusMm: { $ref: "#/components/schemas/NonNegativeLengthMm" }
        dieOpeningMm: { $ref: "#/components/schemas/PositiveLengthMm" }
        dieShoulderRadiusMm: { $ref: "#/components/schemas/NonNegativeLengthMm" }
        heightMm: { $ref: "#/components/schemas/PositiveLengthMm" }
        profilePolygon:
          type: array
          minItems: 3
          maxItems: 2000
          items: { $ref: "#/components/schemas/Point" }
        maxLoadKnPerM: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 100000 }
        template: { $ref: "#/components/schemas/ToolTemplate" }
        templateParameters:
          type: object
          maxProperties: 32
          additionalProperties: { type: number }
        hasTypicalValues: { $ref: "#/components/schemas/HasTypicalValues" }

    GaugeTable: { type: string, enum: [steel, galvanized, stainless, aluminum] }
    Material:
      type: object
      additionalProperties: false
      required:
        [id, version, shopId, updatedAt, name, tensileMPa, kFactor, radiusFactor, springbackDeg]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        version: { $ref: "#/components/schemas/RecordVersion" }
        shopId: { $ref: "#/components/schemas/ServerSetId" }
        updatedAt: { $ref: "#/components/schemas/ServerSetTimestamp" }
        deletedAt: { $ref: "#/components/schemas/ServerSetTimestamp" }
        name: { $ref: "#/components/schemas/Name" }
        tensileMPa: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 5000 }
        kFactor: { type: number, minimum: 0.25, maximum: 0.5 }
        radiusFactor:
          type: number
          description: Inside radius divided by die opening.
          minimum: 0
          exclusiveMinimum: true
          maximum: 1
        springbackDeg: { type: number, description: Per 90° of bend., minimum: 0, maximum: 45 }
        gaugeTable: { $ref: "#/components/schemas/GaugeTable" }
        hasTypicalValues: { $ref: "#/components/schemas/HasTypicalValues" }

    TestBend:
      type: object
      additionalProperties: false
      required:
        - id
        - version
        - shopId
        - ownerId
        - updatedAt
        - machineId
        - materialId
        - punchId
        - dieId
        - thicknessMm
        - depthMm
        - measuredBendAngleDeg
      properties:
        id: { $ref: "#/components/schemas/Id" }
        version: { $ref: "#/components/schemas/RecordVersion" }
        shopId: { $ref: "#/components/schemas/ServerSetId" }
        ownerId: { $ref: "#/components/schemas/ServerSetId" }
        updatedAt: { $ref: "#/components/schemas/ServerSetTimestamp" }
        deletedAt: { $ref: "#/components/schemas/ServerSetTimestamp" }
        machineId: { $ref: "#/components/schemas/Id" }
        materialId: { $ref: "#/components/schemas/Id" }
        punchId: { $ref: "#/components/schemas/Id" }
        dieId: { $ref: "#/components/schemas/Id" }
        thicknessMm: { $ref: "#/components/schemas/ThicknessMm" }
        depthMm: { $ref: "#/components/schemas/PositiveLengthMm" }
        measuredBendAngleDeg: { $ref: "#/components/schemas/BendAngleDeg" }
        targetBendAngleDeg: { $ref: "#/components/schemas/BendAngleDeg" }
        measuredAt: { $ref: "#/components/schemas/Timestamp" }
        setupFingerprint:
          type: string
          description: Identifies the tools' geometry and the machine's reference when it was made.
          maxLength: 200

    PartPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Part" } }
        nextCursor: { $ref: "#/components/schemas/Id" }
    SequencePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Sequence" } }
        nextCursor: { $ref: "#/components/schemas/Id" }
    MachinePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Machine" } }
        nextCursor: { $ref: "#/components/schemas/Id" }
    ToolPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Tool" } }
        nextCursor: { $ref: "#/components/schemas/Id" }
    MaterialPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Material" } }
        nextCursor: { $ref: "#/components/schemas/Id" }
    TestBendPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/TestBend" } }
        nextCursor: { $ref: "#/components/schemas/Id" }

    Changes:
      type: object
      required: [cursor, hasMore, parts, sequences, machines, tools, materials, testBends]
      properties:
        cursor: { type: string, description: Opaque. Send it with the next pull. }
        hasMore: { type: boolean, description: True when another page follows. }
        parts: { type: array, items: { $ref: "#/components/schemas/Part" } }
        sequences: { type: array, items: { $ref: "#/components/schemas/Sequence" } }
        machines: { type: array, items: { $ref: "#/components/schemas/Machine" } }
        tools: { type: array, items: { $ref: "#/components/schemas/Tool" } }
        materials: { type: array, items: { $ref: "#/components/schemas/Material" } }
        testBends: { type: array, items: { $ref: "#/components/schemas/TestBend" } }
    AuthenticateMessage:
      type: object
      required: [accessToken]
      properties:
        accessToken: { type: string }
    ChangedMessage:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [changed] }
