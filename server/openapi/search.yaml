paths:
  /search:
    get:
      operationId: search
      summary: Finds records by name, e-mail address, phone number or city.
      parameters:
        - name: query
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 200 }
        - name: limit
          in: query
          description: The number of matches per entity; 20 when omitted.
          schema: { type: integer, minimum: 1, maximum: 100 }
      responses:
        '200':
          description: The matches of each searchable entity, by entity name, ordered by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SearchResults' }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    SearchResults:
      type: object
      x-go-type: map[string][]any
      required: [contacts, organizations]
      properties:
        contacts: { type: array, items: { $ref: '#/components/schemas/Contact' } }
        organizations: { type: array, items: { $ref: '#/components/schemas/Organization' } }
      additionalProperties: { type: array, items: { type: object, additionalProperties: true } }
