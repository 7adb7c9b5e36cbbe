openapi: 3.1.0
info:
  title: Faxwren API
  version: '1'
  description: Send and read faxes. api.md has examples, limits and the error codes.
servers:
  - url: https://us-central1-{project}.cloudfunctions.net/api/v1
    variables:
      project: { default: your-project }
security:
  - apiKey: []

paths:
  /faxes:
    post:
      operationId: sendFax
      summary: Send a fax
      parameters:
        - name: Idempotency-Key
          in: header
          description: A repeat within 90 days returns the first fax.
          schema: { type: string, minLength: 1, maxLength: 255 }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [to, file]
              additionalProperties: false
              properties:
                to: { type: string, description: A US or Canadian number in any usual format. }
                file:
                  type: array
                  description: PDFs and images, sent in this order.
                  minItems: 1
                  items: { type: string, contentMediaType: application/octet-stream }
      responses:
        '202': { $ref: '#/components/responses/Fax' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listFaxes
      summary: List faxes, newest first
      parameters:
        - { name: direction, in: query, schema: { $ref: '#/components/schemas/Direction' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/Status' } }
        - { name: from, in: query, schema: { $ref: '#/components/schemas/Time' } }
        - { name: until, in: query, schema: { $ref: '#/components/schemas/Time' } }
        - { name: cursor, in: query, schema: { type: string } }
        - {
            name: limit,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 100, default: 50 },
          }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [data, nextCursor]
                properties:
                  data: { type: array, items: { $ref: '#/components/schemas/Fax' } }
                  nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Error' }

  /faxes/{faxId}:
    parameters: [{ $ref: '#/components/parameters/faxId' }]
    get:
      operationId: getFax
      summary: Get a fax, with its attempts and summary
      responses:
        '200':
          description: The fax.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaxDetail' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteFax
      summary: Delete a finished fax
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }

  /faxes/{faxId}/file:
    parameters: [{ $ref: '#/components/parameters/faxId' }]
    get:
      operationId: getFaxFile
      summary: Download the pages
      responses:
        '200': { $ref: '#/components/responses/Pdf' }
        default: { $ref: '#/components/responses/Error' }

  /faxes/{faxId}/receipt:
    parameters: [{ $ref: '#/components/parameters/faxId' }]
    get:
      operationId: getFaxReceipt
      summary: Download the receipt of a delivered or failed fax
      responses:
        '200': { $ref: '#/components/responses/Pdf' }
        default: { $ref: '#/components/responses/Error' }

  /faxes/{faxId}/cancel:
    parameters: [{ $ref: '#/components/parameters/faxId' }]
    post:
      operationId: cancelFax
      summary: Cancel a fax that is waiting to dial
      responses:
        '200': { $ref: '#/components/responses/Fax' }
        default: { $ref: '#/components/responses/Error' }

  /faxes/{faxId}/retry:
    parameters: [{ $ref: '#/components/parameters/faxId' }]
    post:
      operationId: retryFax
      summary: Send a failed fax again, at today's price
      responses:
        '202': { $ref: '#/components/responses/Fax' }
        default: { $ref: '#/components/responses/Error' }

  /account:
    get:
      operationId: getAccount
      summary: Get the plan and the balance, net of holds
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }

webhooks:
  event:
    post:
      summary: A fax was received, delivered or failed
      security: []
      parameters:
        - { name: Faxwren-Timestamp, in: header, required: true, schema: { type: integer } }
        - { name: Faxwren-Signature, in: header, required: true, schema: { type: string } }
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Event' }
      responses:
        2XX: { description: Received. Any other answer is retried for 24 hours. }

components:
  securitySchemes:
    apiKey: { type: http, scheme: bearer }

  parameters:
    faxId: { name: faxId, in: path, required: true, schema: { type: string } }

  responses:
    Fax:
      description: The fax.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Fax' }
    Pdf:
      description: A PDF.
      content:
        application/pdf: {}
    Error:
      description: The request was refused.
      content:
        application/json:
          schema:
            type: object
            required: [error]
            properties:
              error:
                type: object
                required: [code, message, details]
                properties:
                  code: { type: string }
                  message: { type: string }
                  details: { type: object }

  schemas:
    Direction: { enum: [in, out] }
    Status: { enum: [queued, sending, delivered, failed, received] }
    Time: { type: string, format: date-time }
    OptionalTime: { type: [string, 'null'], format: date-time }
    ResultCode:
      enum:
        - delivered
        - busy
        - no_answer
        - not_fax
        - invalid_number
        - rejected
        - interrupted
        - bad_document
        - canceled
        - unknown
        - carrier_unavailable
        - store_unavailable
        - null

    Fax:
      type: object
      required:
        [
          id,
          direction,
          status,
          remoteNumber,
          localNumber,
          pageCount,
          source,
          resultCode,
          incomplete,
          createdAt,
          completedAt,
          purgeAt,
          readAt,
        ]
      properties:
        id: { type: string }
        direction: { $ref: '#/components/schemas/Direction' }
        status: { $ref: '#/components/schemas/Status' }
        remoteNumber: { type: [string, 'null'], description: Null when the sender withheld it. }
        localNumber: { type: string }
        pageCount: { type: integer }
        source: { enum: [app, api, email, null] }
        resultCode: { $ref: '#/components/schemas/ResultCode' }
        incomplete: { type: boolean, description: A received fax that arrived partial or damaged. }
        createdAt: { $ref: '#/components/schemas/Time' }
        completedAt: { $ref: '#/components/schemas/OptionalTime' }
        purgeAt: { $ref: '#/components/schemas/Time' }
        readAt: { $ref: '#/components/schemas/OptionalTime' }

    FaxDetail:
      type: object
      allOf: [{ $ref: '#/components/schemas/Fax' }]
      required: [coverSheet, attempts, aiResult]
      properties:
        coverSheet:
          type: [object, 'null']
          properties:
            toName: { type: string }
            fromName: { type: string }
            subject: { type: string }
            message: { type: string }
        attempts: { type: array, items: { $ref: '#/components/schemas/Attempt' } }
        aiResult: { $ref: '#/components/schemas/AiResult' }

    Attempt:
      type: object
      required: [id, transmission, startedAt, endedAt, resultCode, pagesSent]
      properties:
        id: { type: string }
        transmission: { type: integer, description: Starts at 1 and rises with each retry. }
        startedAt: { $ref: '#/components/schemas/Time' }
        endedAt: { $ref: '#/components/schemas/OptionalTime' }
        resultCode: { $ref: '#/components/schemas/ResultCode' }
        pagesSent: { type: integer }

    AiResult:
      type: [object, 'null']
      required: [status, category, summary, senderName, fields]
      properties:
        status: { enum: [pending, done, failed] }
        category:
          enum: [medical_record, referral, prescription, legal, contract, invoice, other, null]
        summary: { type: [string, 'null'], maxLength: 300 }
        senderName: { type: [string, 'null'] }
        fields:
          type: array
          items:
            type: object
            required: [label, value]
            properties:
              label: { type: string }
              value: { type: string }

    Account:
      type: object
      required: [plan, creditsCents, includedPagesLeft, number, emailToFaxAddress]
      properties:
        plan: { enum: [free, paid, hipaa] }
        creditsCents: { type: integer }
        includedPagesLeft: { type: integer }
        number: { type: [string, 'null'] }
        emailToFaxAddress: { type: string }

    Event:
      type: object
      required: [id, type, createdAt, data]
      properties:
        id: { type: string, description: The same on every try and replay. }
        type: { enum: [fax.received, fax.delivered, fax.failed, webhook.test] }
        createdAt: { $ref: '#/components/schemas/Time' }
        data:
          type: object
          description: Empty in a test event.
          properties:
            faxId: { type: string }
            direction: { $ref: '#/components/schemas/Direction' }
            status: { $ref: '#/components/schemas/Status' }
            pageCount: { type: integer }
            resultCode: { $ref: '#/components/schemas/ResultCode' }
