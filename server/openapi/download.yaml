paths:
  /downloads:
    get:
      operationId: downloadFile
      summary: Serves a stored file as an attachment. The signed token stands in for a sign-in.
      security: []
      parameters:
        - { name: token, in: query, required: true, schema: { type: string, maxLength: 4000 } }
      responses:
        '200':
          description: The file.
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    DownloadLink:
      type: object
      required: [url, expiresAt, fileName, mimeType]
      properties:
        url: { type: string }
        expiresAt: { type: string, format: date-time }
        fileName: { type: string }
        mimeType: { type: string }
