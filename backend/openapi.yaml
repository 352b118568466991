openapi: 3.0.3
info:
  title: Tsela API
  version: 1.0.0
  description: 'Cross-border road transport permits: applications, payments, reviews
    and notifications.'
paths:
  /api/applications:
    get:
      operationId: applications_list
      description: |-
        An operator's own applications, newest first, or every submitted application for a reviewer.

        A reviewer's list is oldest first when `status` is an open status, and otherwise newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: minAgeDays
        schema:
          type: integer
          maximum: 3650
          minimum: 0
        description: Days since submission.
      - in: query
        name: scope
        schema:
          enum:
          - current
          - past
          type: string
          x-spec-enum-id: 4eb4e218060206d4
          minLength: 1
        description: '`current` is draft or open.'
      - in: query
        name: search
        schema:
          type: string
          maxLength: 120
        description: Part of the business name, registration or permit number of a
          submitted application.
      - in: query
        name: status
        schema:
          enum:
          - draft
          - awaiting_payment
          - under_review
          - info_requested
          - approved
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: d12cba650ededd29
          minLength: 1
      tags:
      - applications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedApplicationSummaryList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
    post:
      operationId: applications_create
      description: Start a draft.
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewDraftRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApplicationDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/applications/{id}:
    get:
      operationId: applications_retrieve
      description: Both roles can read. Only an operator can write.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApplicationDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
    patch:
      operationId: applications_partial_update
      description: Edit a draft, or the route and start date while information is
        requested.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDraftFieldsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApplicationDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
    delete:
      operationId: applications_destroy
      description: Delete a draft.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/applications/{id}/apply-again:
    post:
      operationId: applications_apply_again_create
      description: Start a pre-filled draft from a rejected or cancelled application,
        or one whose permit has ended.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApplyAgainRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApplicationDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/applications/{id}/approve:
    post:
      operationId: applications_approve_create
      description: Approve and issue the permit. A changed application is refused
        with `stale_version`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApplicationDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/applications/{id}/cancel:
    post:
      operationId: applications_cancel_create
      description: Cancel an unpaid application. One that the gateway reports as paid
        is refused with `already_paid`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApplicationDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/applications/{id}/pay:
    post:
      operationId: applications_pay_create
      description: Return the gateway page of the pending attempt, or of a new one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/applications/{id}/refresh-payment:
    post:
      operationId: applications_refresh_payment_create
      description: Ask the gateway about the application's unsettled attempts.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApplicationDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/applications/{id}/reject:
    post:
      operationId: applications_reject_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RejectionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApplicationDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/applications/{id}/request-info:
    post:
      operationId: applications_request_info_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InformationRequestRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApplicationDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/applications/{id}/resubmit:
    post:
      operationId: applications_resubmit_create
      description: Return the application to review after a request for information.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApplicationDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/applications/{id}/reuse-documents:
    post:
      operationId: applications_reuse_documents_create
      description: Attach all of a draft's `reusableDocuments`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApplicationDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/applications/{id}/submit:
    post:
      operationId: applications_submit_create
      description: Submit a draft for payment. A duplicate is refused with `duplicate_application`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - applications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApplicationDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/applications/queue-counts:
    get:
      operationId: applications_queue_counts_retrieve
      tags:
      - applications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QueueCounts'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
  /api/catalog:
    get:
      operationId: catalog_retrieve
      description: The fees, required documents, destination countries and border
        posts, and the agency's contact details.
      tags:
      - catalog
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Catalog'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
  /api/deletion-request:
    post:
      operationId: deletion_request_create
      description: Ask staff to clear this account's personal data within 30 days.
      tags:
      - deletion-request
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionReceipt'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/documents:
    post:
      operationId: documents_create
      description: Issue a signed upload link. The file is attached only when the
        upload is confirmed.
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PendingUpload'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/documents/{id}:
    get:
      operationId: documents_retrieve
      description: Both roles can read. Only an operator can write.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkedDocument'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
    delete:
      operationId: documents_destroy
      description: Remove a document. One that a reviewer has seen is kept as superseded.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/documents/{id}/confirm:
    post:
      operationId: documents_confirm_create
      description: |-
        Check the uploaded bytes and attach the document.

        A refused file is a 400 with the code `file_type`, `file_too_large`, `file_damaged`, `image_too_large` or
        `pdf_password`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkedDocument'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
  /api/me/push-token:
    put:
      operationId: me_push_token_update
      description: Store the installation id with this device's session.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/messages:
    get:
      operationId: messages_list
      description: An application's messages, newest first.
      parameters:
      - in: query
        name: applicationId
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - messages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
    post:
      operationId: messages_create
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/messages/read:
    post:
      operationId: messages_read_create
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ThreadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/notifications:
    get:
      operationId: notifications_list
      description: The inbox, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: unread
        schema:
          type: boolean
          default: false
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
  /api/notifications/read:
    post:
      operationId: notifications_read_create
      description: Mark the listed notifications as read, or all of them if `notificationIds`
        is absent.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkReadRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/notifications/unread-count:
    get:
      operationId: notifications_unread_count_retrieve
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
  /api/permits:
    get:
      operationId: permits_list
      description: The operator's permits, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: scope
        schema:
          enum:
          - current
          - past
          type: string
          x-spec-enum-id: 4eb4e218060206d4
          minLength: 1
        description: 'current: validTo is today or later. past: the rest.'
      tags:
      - permits
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPermitList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
  /api/permits/{id}:
    get:
      operationId: permits_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - permits
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Permit'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
  /api/permits/{id}/pdf:
    get:
      operationId: permits_pdf_retrieve
      description: The permit's details and QR code on one A4 page.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - permits
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
  /api/permits/{id}/renew:
    post:
      operationId: permits_renew_create
      description: Start a pre-filled renewal draft, or return the renewal that is
        already in progress.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - permits
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApplicationDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/permits/{id}/revoke:
    post:
      operationId: permits_revoke_create
      description: Revoke the permit. An approved renewal is revoked with it, and
        an open one is cancelled.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - permits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RevocationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Permit'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/permits/{id}/surrender:
    post:
      operationId: permits_surrender_create
      description: Give up one's own permit, which has the same effect as revoking
        it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - permits
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Permit'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/prefs:
    get:
      operationId: prefs_retrieve
      tags:
      - prefs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPref'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
    put:
      operationId: prefs_update
      tags:
      - prefs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationPrefRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPref'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/profile:
    put:
      operationId: profile_update
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/session:
    post:
      operationId: session_create
      description: Exchange a sign-in code for this device's bearer token.
      tags:
      - session
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeExchangeRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
    delete:
      operationId: session_destroy
      description: Sign this device out.
      tags:
      - session
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/vehicles:
    get:
      operationId: vehicles_list
      description: The operator's vehicles, ordered by registration.
      parameters:
      - in: query
        name: applicationId
        schema:
          type: string
          format: uuid
        description: Sets each vehicle's unavailableReason.
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - vehicles
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVehicleList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
    post:
      operationId: vehicles_create
      tags:
      - vehicles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewVehicleRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vehicle'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
  /api/vehicles/{id}:
    get:
      operationId: vehicles_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vehicle'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
    put:
      operationId: vehicles_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VehicleInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vehicle'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
    delete:
      operationId: vehicles_destroy
      description: Refused with `vehicle_in_use` while the vehicle is on an active
        permit or an open application.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No valid token
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Wrong role
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Absent, or another operator's
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Refused in the record's present state
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body too large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Body is not JSON
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Rate limit reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The payment gateway or the file storage is unreachable
components:
  schemas:
    Agency:
      type: object
      properties:
        name:
          type: string
        email:
          type: string
        phone:
          type: string
      required:
      - email
      - name
      - phone
    Applicant:
      type: object
      properties:
        legalName:
          type: string
        idNumber:
          type: string
        phone:
          type: string
        email:
          type: string
        businessName:
          type: string
        regNumber:
          type: string
        taxNumber:
          type: string
          nullable: true
      required:
      - businessName
      - email
      - idNumber
      - legalName
      - phone
      - regNumber
      - taxNumber
    ApplicationDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - new
          - renewal
          type: string
          x-spec-enum-id: 32cea9df9ac4116b
        status:
          enum:
          - draft
          - awaiting_payment
          - under_review
          - info_requested
          - approved
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: d12cba650ededd29
        permitType:
          enum:
          - goods
          - passenger
          - tourist
          - null
          type: string
          x-spec-enum-id: 173e964a0817a5c8
          nullable: true
        country:
          type: string
          nullable: true
        countryName:
          type: string
          nullable: true
        registration:
          type: string
          nullable: true
        businessName:
          type: string
          nullable: true
        draftStep:
          type: integer
        submittedAt:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
        permitId:
          type: string
          format: uuid
          nullable: true
        hasUnreadMessages:
          type: boolean
        renewedPermitValidTo:
          type: string
          format: date
          nullable: true
        version:
          type: integer
        vehicleId:
          type: string
          format: uuid
          nullable: true
        vehicle:
          allOf:
          - $ref: '#/components/schemas/ApplicationVehicle'
          nullable: true
        entryPost:
          type: string
          nullable: true
        exitPost:
          type: string
          nullable: true
        entryPostName:
          type: string
          nullable: true
        exitPostName:
          type: string
          nullable: true
        startDate:
          type: string
          format: date
          nullable: true
        feeCents:
          type: integer
          nullable: true
        currency:
          type: string
        decidedAt:
          type: string
          format: date-time
          nullable: true
        decisionReason:
          type: string
          nullable: true
        infoRequest:
          type: string
          nullable: true
          description: The latest request for information.
        renewsPermitId:
          type: string
          format: uuid
          nullable: true
        requiredDocumentKinds:
          type: array
          items:
            enum:
            - vehicle_registration
            - roadworthy
            - id_copy
            - operating_licence
            - insurance
            type: string
            x-spec-enum-id: 523878c6ac4d4205
        events:
          type: array
          items:
            $ref: '#/components/schemas/ApplicationEvent'
          description: Oldest first.
        documents:
          type: array
          items:
            $ref: '#/components/schemas/Document'
        reusableDocuments:
          type: array
          items:
            $ref: '#/components/schemas/ReusableDocument'
        payments:
          type: array
          items:
            $ref: '#/components/schemas/ApplicationPayment'
          description: Newest first.
        permit:
          allOf:
          - $ref: '#/components/schemas/Permit'
          nullable: true
        proposedValidity:
          allOf:
          - $ref: '#/components/schemas/ValidityPeriod'
          nullable: true
          description: Set while under review.
        applicant:
          allOf:
          - $ref: '#/components/schemas/Applicant'
          nullable: true
          description: For a reviewer only.
        vinConflicts:
          type: array
          items:
            $ref: '#/components/schemas/VinConflict'
          description: For a reviewer only.
      required:
      - applicant
      - businessName
      - country
      - countryName
      - currency
      - decidedAt
      - decisionReason
      - documents
      - draftStep
      - entryPost
      - entryPostName
      - events
      - exitPost
      - exitPostName
      - feeCents
      - hasUnreadMessages
      - id
      - infoRequest
      - kind
      - payments
      - permit
      - permitId
      - permitType
      - proposedValidity
      - registration
      - renewedPermitValidTo
      - renewsPermitId
      - requiredDocumentKinds
      - reusableDocuments
      - startDate
      - status
      - submittedAt
      - updatedAt
      - vehicle
      - vehicleId
      - version
      - vinConflicts
    ApplicationEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - draft
          - awaiting_payment
          - under_review
          - info_requested
          - approved
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: d12cba650ededd29
          description: The status after the change.
        note:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - note
      - status
    ApplicationPayment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - pending
          - paid
          - failed
          type: string
          x-spec-enum-id: f19a86eb3d38103a
        amountCents:
          type: integer
        gatewayRef:
          type: string
          nullable: true
        updatedAt:
          type: string
          format: date-time
      required:
      - amountCents
      - gatewayRef
      - id
      - status
      - updatedAt
    ApplicationSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - new
          - renewal
          type: string
          x-spec-enum-id: 32cea9df9ac4116b
        status:
          enum:
          - draft
          - awaiting_payment
          - under_review
          - info_requested
          - approved
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: d12cba650ededd29
        permitType:
          enum:
          - goods
          - passenger
          - tourist
          - null
          type: string
          x-spec-enum-id: 173e964a0817a5c8
          nullable: true
        country:
          type: string
          nullable: true
        countryName:
          type: string
          nullable: true
        registration:
          type: string
          nullable: true
        businessName:
          type: string
          nullable: true
        draftStep:
          type: integer
        submittedAt:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
        permitId:
          type: string
          format: uuid
          nullable: true
        hasUnreadMessages:
          type: boolean
        renewedPermitValidTo:
          type: string
          format: date
          nullable: true
      required:
      - businessName
      - country
      - countryName
      - draftStep
      - hasUnreadMessages
      - id
      - kind
      - permitId
      - permitType
      - registration
      - renewedPermitValidTo
      - status
      - submittedAt
      - updatedAt
    ApplicationVehicle:
      type: object
      properties:
        registration:
          type: string
        vin:
          type: string
        make:
          type: string
        type:
          enum:
          - truck
          - bus
          - minibus
          - car
          type: string
          x-spec-enum-id: 9bab51aac8a4ff96
        gvmKg:
          type: integer
        seats:
          type: integer
      required:
      - gvmKg
      - make
      - registration
      - seats
      - type
      - vin
    ApplyAgainRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, to make a retry safe.
    BorderPost:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
        counterpartPostName:
          type: string
      required:
      - code
      - counterpartPostName
      - name
    Catalog:
      type: object
      properties:
        permitTypes:
          type: array
          items:
            $ref: '#/components/schemas/Tariff'
        countries:
          type: array
          items:
            $ref: '#/components/schemas/Country'
        agency:
          $ref: '#/components/schemas/Agency'
      required:
      - agency
      - countries
      - permitTypes
    CodeExchangeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 128
        codeVerifier:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9._~-]{43,128}$
      required:
      - code
      - codeVerifier
    Country:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
        borderPosts:
          type: array
          items:
            $ref: '#/components/schemas/BorderPost'
      required:
      - borderPosts
      - code
      - name
    DecisionRequest:
      type: object
      properties:
        expectedVersion:
          type: integer
          minimum: 1
          description: The `version` that the reviewer saw.
      required:
      - expectedVersion
    DeletionReceipt:
      type: object
      properties:
        deletionRequestedAt:
          type: string
          format: date-time
      required:
      - deletionRequestedAt
    Document:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - vehicle_registration
          - roadworthy
          - id_copy
          - operating_licence
          - insurance
          type: string
          x-spec-enum-id: 523878c6ac4d4205
        mime:
          enum:
          - image/jpeg
          - image/png
          - application/pdf
          type: string
          x-spec-enum-id: a60a08dbd117b7e9
        uploadedAt:
          type: string
          format: date-time
        sizeBytes:
          type: integer
        isSuperseded:
          type: boolean
        isNew:
          type: boolean
          description: Added since the last request for information.
        isReused:
          type: boolean
        isPossiblyOutdated:
          type: boolean
      required:
      - id
      - isNew
      - isPossiblyOutdated
      - isReused
      - isSuperseded
      - kind
      - mime
      - sizeBytes
      - uploadedAt
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - fieldErrors
      - message
    InformationRequestRequest:
      type: object
      properties:
        expectedVersion:
          type: integer
          minimum: 1
          description: The `version` that the reviewer saw.
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - expectedVersion
      - text
    LinkedDocument:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - vehicle_registration
          - roadworthy
          - id_copy
          - operating_licence
          - insurance
          type: string
          x-spec-enum-id: 523878c6ac4d4205
        mime:
          enum:
          - image/jpeg
          - image/png
          - application/pdf
          type: string
          x-spec-enum-id: a60a08dbd117b7e9
        uploadedAt:
          type: string
          format: date-time
        sizeBytes:
          type: integer
        isSuperseded:
          type: boolean
        isNew:
          type: boolean
          description: Added since the last request for information.
        isReused:
          type: boolean
        isPossiblyOutdated:
          type: boolean
        url:
          type: string
          description: A signed link that expires after 10 minutes.
      required:
      - id
      - isNew
      - isPossiblyOutdated
      - isReused
      - isSuperseded
      - kind
      - mime
      - sizeBytes
      - uploadedAt
      - url
    MarkReadRequest:
      type: object
      properties:
        notificationIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
    Me:
      type: object
      properties:
        id:
          type: string
          format: uuid
        role:
          enum:
          - operator
          - reviewer
          type: string
          x-spec-enum-id: abfb05871ad34744
        email:
          type: string
        profile:
          allOf:
          - $ref: '#/components/schemas/Profile'
          nullable: true
      required:
      - email
      - id
      - profile
      - role
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        applicationId:
          type: string
          format: uuid
        senderRole:
          enum:
          - operator
          - reviewer
          type: string
          x-spec-enum-id: abfb05871ad34744
        body:
          type: string
        sentAt:
          type: string
          format: date-time
      required:
      - applicationId
      - body
      - id
      - senderRole
      - sentAt
    NewDraftRequest:
      type: object
      properties:
        permitType:
          enum:
          - goods
          - passenger
          - tourist
          type: string
          x-spec-enum-id: 173e964a0817a5c8
        country:
          type: string
          minLength: 1
          maxLength: 2
        vehicleId:
          type: string
          format: uuid
        entryPost:
          type: string
          minLength: 1
          maxLength: 60
        exitPost:
          type: string
          minLength: 1
          maxLength: 60
        startDate:
          type: string
          format: date
        draftStep:
          type: integer
          maximum: 5
          minimum: 1
        id:
          type: string
          format: uuid
          description: Chosen by the client, to make a retry safe.
    NewMessageRequest:
      type: object
      properties:
        applicationId:
          type: string
          format: uuid
        id:
          type: string
          format: uuid
          description: Chosen by the client, to make a retry safe.
        body:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - applicationId
      - body
    NewUploadRequest:
      type: object
      properties:
        applicationId:
          type: string
          format: uuid
        kind:
          enum:
          - vehicle_registration
          - roadworthy
          - id_copy
          - operating_licence
          - insurance
          type: string
          x-spec-enum-id: 523878c6ac4d4205
        mime:
          enum:
          - image/jpeg
          - image/png
          - application/pdf
          type: string
          x-spec-enum-id: a60a08dbd117b7e9
        sizeBytes:
          type: integer
          maximum: 10485760
          minimum: 1
      required:
      - applicationId
      - kind
      - mime
      - sizeBytes
    NewVehicleRequest:
      type: object
      properties:
        registration:
          type: string
          minLength: 1
          maxLength: 60
        vin:
          type: string
          minLength: 1
          maxLength: 60
        make:
          type: string
          minLength: 1
          maxLength: 60
        type:
          enum:
          - truck
          - bus
          - minibus
          - car
          type: string
          x-spec-enum-id: 9bab51aac8a4ff96
        gvmKg:
          type: integer
          maximum: 200000
          minimum: 500
        seats:
          type: integer
          maximum: 120
          minimum: 1
        id:
          type: string
          format: uuid
          description: Chosen by the client, to make a retry safe.
      required:
      - gvmKg
      - make
      - registration
      - seats
      - type
      - vin
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category:
          enum:
          - expiry
          - status
          - required
          - messages
          type: string
          x-spec-enum-id: 6a4a80da66eefea0
        eventType:
          enum:
          - payment_received
          - payment_failed
          - info_requested
          - resubmitted
          - approved
          - rejected
          - cancelled
          - revoked
          - expiring
          - expired
          - message
          type: string
          x-spec-enum-id: 97429af9ce018908
        title:
          type: string
        body:
          type: string
        targetType:
          enum:
          - application
          - permit
          type: string
          x-spec-enum-id: 55b6b31d404a3b53
        targetId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
          nullable: true
        shouldAlert:
          type: boolean
      required:
      - body
      - category
      - createdAt
      - eventType
      - id
      - readAt
      - shouldAlert
      - targetId
      - targetType
      - title
    NotificationPref:
      type: object
      properties:
        expiry:
          type: boolean
        required:
          type: boolean
        messages:
          type: boolean
        leadDays:
          type: array
          items:
            enum:
            - 60
            - 30
            - 14
            - 7
            - 1
            type: integer
            x-spec-enum-id: f6cbb2ba19ff965a
      required:
      - expiry
      - leadDays
      - messages
      - required
    NotificationPrefRequest:
      type: object
      properties:
        expiry:
          type: boolean
        required:
          type: boolean
        messages:
          type: boolean
        leadDays:
          type: array
          items:
            enum:
            - 60
            - 30
            - 14
            - 7
            - 1
            type: integer
            x-spec-enum-id: f6cbb2ba19ff965a
      required:
      - expiry
      - leadDays
      - messages
      - required
    PaginatedApplicationSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ApplicationSummary'
        next:
          type: string
          nullable: true
    PaginatedMessageList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type: string
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          nullable: true
    PaginatedPermitList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Permit'
        next:
          type: string
          nullable: true
    PaginatedVehicleList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Vehicle'
        next:
          type: string
          nullable: true
    PatchedDraftFieldsRequest:
      type: object
      properties:
        permitType:
          enum:
          - goods
          - passenger
          - tourist
          type: string
          x-spec-enum-id: 173e964a0817a5c8
        country:
          type: string
          minLength: 1
          maxLength: 2
        vehicleId:
          type: string
          format: uuid
        entryPost:
          type: string
          minLength: 1
          maxLength: 60
        exitPost:
          type: string
          minLength: 1
          maxLength: 60
        startDate:
          type: string
          format: date
        draftStep:
          type: integer
          maximum: 5
          minimum: 1
    PayRequest:
      type: object
      properties:
        returnUrl:
          type: string
          minLength: 1
          description: Must be in the server's allowlist.
          maxLength: 2000
      required:
      - returnUrl
    PaymentPage:
      type: object
      properties:
        paymentUrl:
          type: string
          format: uri
      required:
      - paymentUrl
    PendingUpload:
      type: object
      properties:
        id:
          type: string
          format: uuid
        upload:
          allOf:
          - $ref: '#/components/schemas/UploadLink'
          description: POST `fields` and then `file` to `url`, as multipart form data.
      required:
      - id
      - upload
    Permit:
      type: object
      description: A permit, with all that the app displays.
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        status:
          enum:
          - active
          - expired
          - revoked
          type: string
          x-spec-enum-id: 74653d8455011918
        permitType:
          enum:
          - goods
          - passenger
          - tourist
          type: string
          x-spec-enum-id: 173e964a0817a5c8
        country:
          type: string
        countryName:
          type: string
        businessName:
          type: string
        vehicleId:
          type: string
          format: uuid
        registration:
          type: string
        entryPostName:
          type: string
        exitPostName:
          type: string
        validFrom:
          type: string
          format: date
        validTo:
          type: string
          format: date
        revokedAt:
          type: string
          format: date-time
          nullable: true
        revocationReason:
          type: string
          nullable: true
          readOnly: true
        publicCheckUrl:
          type: string
          readOnly: true
          description: The content of the QR code.
        applicationId:
          type: string
          format: uuid
          nullable: true
        renewalApplicationId:
          type: string
          format: uuid
          nullable: true
          description: The draft or open renewal.
        isRenewed:
          type: boolean
          description: An approved renewal exists, and its permit is not revoked.
      required:
      - applicationId
      - businessName
      - country
      - countryName
      - entryPostName
      - exitPostName
      - id
      - isRenewed
      - number
      - permitType
      - publicCheckUrl
      - registration
      - renewalApplicationId
      - revocationReason
      - revokedAt
      - status
      - validFrom
      - validTo
      - vehicleId
    Profile:
      type: object
      properties:
        legalName:
          type: string
          maxLength: 120
        idNumber:
          type: string
          maxLength: 40
        phone:
          type: string
          maxLength: 40
        businessName:
          type: string
          maxLength: 120
        regNumber:
          type: string
          maxLength: 40
        taxNumber:
          type: string
          nullable: true
          maxLength: 40
        deletionRequestedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - businessName
      - deletionRequestedAt
      - idNumber
      - legalName
      - phone
      - regNumber
    ProfileRequest:
      type: object
      properties:
        legalName:
          type: string
          minLength: 1
          maxLength: 120
        idNumber:
          type: string
          minLength: 1
          maxLength: 40
        phone:
          type: string
          minLength: 1
          maxLength: 40
        businessName:
          type: string
          minLength: 1
          maxLength: 120
        regNumber:
          type: string
          minLength: 1
          maxLength: 40
        taxNumber:
          type: string
          nullable: true
          maxLength: 40
      required:
      - businessName
      - idNumber
      - legalName
      - phone
      - regNumber
    PushTokenRequest:
      type: object
      properties:
        pushToken:
          type: string
          minLength: 1
          maxLength: 255
      required:
      - pushToken
    QueueCounts:
      type: object
      properties:
        underReview:
          type: integer
        infoRequested:
          type: integer
      required:
      - infoRequested
      - underReview
    RejectionRequest:
      type: object
      properties:
        expectedVersion:
          type: integer
          minimum: 1
          description: The `version` that the reviewer saw.
        reason:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - expectedVersion
      - reason
    ReusableDocument:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - vehicle_registration
          - roadworthy
          - id_copy
          - operating_licence
          - insurance
          type: string
          x-spec-enum-id: 523878c6ac4d4205
        mime:
          enum:
          - image/jpeg
          - image/png
          - application/pdf
          type: string
          x-spec-enum-id: a60a08dbd117b7e9
        uploadedAt:
          type: string
          format: date-time
      required:
      - id
      - kind
      - mime
      - uploadedAt
    RevocationRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - reason
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/Me'
      required:
      - token
      - user
    Tariff:
      type: object
      properties:
        permitType:
          enum:
          - goods
          - passenger
          - tourist
          type: string
          x-spec-enum-id: 173e964a0817a5c8
        feeCents:
          type: integer
        currency:
          type: string
          readOnly: true
        requiredDocumentKinds:
          type: array
          items:
            enum:
            - vehicle_registration
            - roadworthy
            - id_copy
            - operating_licence
            - insurance
            type: string
            x-spec-enum-id: 523878c6ac4d4205
      required:
      - currency
      - feeCents
      - permitType
      - requiredDocumentKinds
    ThreadRequest:
      type: object
      properties:
        applicationId:
          type: string
          format: uuid
      required:
      - applicationId
    UnreadCount:
      type: object
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
    UploadLink:
      type: object
      properties:
        url:
          type: string
        fields:
          type: object
          additionalProperties:
            type: string
      required:
      - fields
      - url
    ValidityPeriod:
      type: object
      properties:
        validFrom:
          type: string
          format: date
        validTo:
          type: string
          format: date
      required:
      - validFrom
      - validTo
    Vehicle:
      type: object
      properties:
        id:
          type: string
          format: uuid
        registration:
          type: string
        vin:
          type: string
        make:
          type: string
        type:
          enum:
          - truck
          - bus
          - minibus
          - car
          type: string
          x-spec-enum-id: 9bab51aac8a4ff96
        gvmKg:
          type: integer
        seats:
          type: integer
        activePermitCount:
          type: integer
        hasOpenApplication:
          type: boolean
        unavailableReason:
          type: string
          nullable: true
          readOnly: true
      required:
      - activePermitCount
      - gvmKg
      - hasOpenApplication
      - id
      - make
      - registration
      - seats
      - type
      - unavailableReason
      - vin
    VehicleInputRequest:
      type: object
      properties:
        registration:
          type: string
          minLength: 1
          maxLength: 60
        vin:
          type: string
          minLength: 1
          maxLength: 60
        make:
          type: string
          minLength: 1
          maxLength: 60
        type:
          enum:
          - truck
          - bus
          - minibus
          - car
          type: string
          x-spec-enum-id: 9bab51aac8a4ff96
        gvmKg:
          type: integer
          maximum: 200000
          minimum: 500
        seats:
          type: integer
          maximum: 120
          minimum: 1
      required:
      - gvmKg
      - make
      - registration
      - seats
      - type
      - vin
    VinConflict:
      type: object
      properties:
        businessName:
          type: string
        registration:
          type: string
        recordType:
          enum:
          - permit
          - application
          type: string
          x-spec-enum-id: c4bdc96e32d48fd6
      required:
      - businessName
      - recordType
      - registration
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
