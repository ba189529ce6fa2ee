paths:
  /sync/status:
    get:
      operationId: getSyncStatus
      summary: Tells a client which entities to pull.
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncStatus' }
        default: { $ref: '#/components/responses/Error' }
  /sync/socket:
    get:
      operationId: openSyncSocket
      tags: [socket]
      summary: Opens the WebSocket that names the entities which change.
      description: >-
        The client offers the subprotocols `entente.v1` and `bearer.<accessToken>`. The server sends
        `{"entities": ["contacts"]}` after each commit, and an empty list every 25 seconds.
      responses:
        '101': { description: The connection is upgraded. }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    SyncStatus:
      type: object
      x-go-type: record.SyncStatus
      x-go-type-import: { path: entente/server/internal/record }
      required: [syncEpoch, entities]
      properties:
        syncEpoch: { type: string, description: Changes when clients must pull everything again. }
        entities:
          type: object
          description: The latest syncTimestamp by entity name; null for an entity without records.
          additionalProperties: { type: string, format: date-time, nullable: true }
