# Generated from openapi/*.yaml by `npm run generate`. Do not edit.
openapi: 3.0.3
info:
  title: Entente API
  version: 1.0.0
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports whether PostgreSQL and Redis answer.
      security: []
      responses:
        "200":
          description: Both answer.
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
