openapi: 3.1.0
info:
  title: Guaya
  version: 1.1.1
components:
  securitySchemes:
    token:
      type: http
      scheme: bearer
  schemas: {}
paths:
  /health:
    get:
      summary: Whether the database answers
      description: "Access: public."
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  status:
                    type: string
                required:
                  - status
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /auth/register:
    post:
      summary: Create an account
      description: "Access: public."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 120
                email:
                  type: string
                  minLength: 1
                  maxLength: 254
                  pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
                phone:
                  type: string
                  minLength: 1
                  maxLength: 30
                password:
                  type: string
                  minLength: 8
                  maxLength: 200
                acceptsPrivacyPolicy:
                  type: boolean
                role:
                  type: string
                  enum:
                    - owner
                    - admin
              required:
                - name
                - email
                - phone
                - password
                - acceptsPrivacyPolicy
                - role
      security: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  accessToken:
                    type: string
                  refreshToken:
                    type: string
                  user:
                    type: object
                    properties:
                      id:
                        type: string
                      name:
                        type: string
                      email:
                        type: string
                      phone:
                        type: string
                      role:
                        type: string
                        enum:
                          - owner
                          - admin
                          - mechanic
                      workshopId:
                        type:
                          - string
                          - "null"
                      permissions:
                        type: object
                        properties:
                          canEditInventory:
                            type: boolean
                          canSeeIncome:
                            type: boolean
                          canCreateOrders:
                            type: boolean
                          canManageAppointments:
                            type: boolean
                        required:
                          - canEditInventory
                          - canSeeIncome
                          - canCreateOrders
                          - canManageAppointments
                        additionalProperties: false
                      erasures:
                        default: 0
                        type: number
                      version:
                        type: number
                      createdAt:
                        type: string
                    required:
                      - id
                      - name
                      - email
                      - phone
                      - role
                      - workshopId
                      - permissions
                      - erasures
                      - version
                      - createdAt
                    additionalProperties: false
                required:
                  - accessToken
                  - refreshToken
                  - user
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /auth/login:
    post:
      summary: Sign in
      description: "Access: public."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  minLength: 1
                  maxLength: 254
                  pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
                password:
                  type: string
                  minLength: 1
                  maxLength: 200
              required:
                - email
                - password
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  accessToken:
                    type: string
                  refreshToken:
                    type: string
                  user:
                    type: object
                    properties:
                      id:
                        type: string
                      name:
                        type: string
                      email:
                        type: string
                      phone:
                        type: string
                      role:
                        type: string
                        enum:
                          - owner
                          - admin
                          - mechanic
                      workshopId:
                        type:
                          - string
                          - "null"
                      permissions:
                        type: object
                        properties:
                          canEditInventory:
                            type: boolean
                          canSeeIncome:
                            type: boolean
                          canCreateOrders:
                            type: boolean
                          canManageAppointments:
                            type: boolean
                        required:
                          - canEditInventory
                          - canSeeIncome
                          - canCreateOrders
                          - canManageAppointments
                        additionalProperties: false
                      erasures:
                        default: 0
                        type: number
                      version:
                        type: number
                      createdAt:
                        type: string
                    required:
                      - id
                      - name
                      - email
                      - phone
                      - role
                      - workshopId
                      - permissions
                      - erasures
                      - version
                      - createdAt
                    additionalProperties: false
                required:
                  - accessToken
                  - refreshToken
                  - user
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /auth/refresh:
    post:
      summary: Get a new access token
      description: "Access: public."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                refreshToken:
                  type: string
                  minLength: 1
                  maxLength: 200
              required:
                - refreshToken
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  accessToken:
                    type: string
                  refreshToken:
                    type: string
                  user:
                    type: object
                    properties:
                      id:
                        type: string
                      name:
                        type: string
                      email:
                        type: string
                      phone:
                        type: string
                      role:
                        type: string
                        enum:
                          - owner
                          - admin
                          - mechanic
                      workshopId:
                        type:
                          - string
                          - "null"
                      permissions:
                        type: object
                        properties:
                          canEditInventory:
                            type: boolean
                          canSeeIncome:
                            type: boolean
                          canCreateOrders:
                            type: boolean
                          canManageAppointments:
                            type: boolean
                        required:
                          - canEditInventory
                          - canSeeIncome
                          - canCreateOrders
                          - canManageAppointments
                        additionalProperties: false
                      erasures:
                        default: 0
                        type: number
                      version:
                        type: number
                      createdAt:
                        type: string
                    required:
                      - id
                      - name
                      - email
                      - phone
                      - role
                      - workshopId
                      - permissions
                      - erasures
                      - version
                      - createdAt
                    additionalProperties: false
                required:
                  - accessToken
                  - refreshToken
                  - user
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /auth/logout:
    post:
      summary: Revoke a refresh token and its access tokens
      description: "Access: public."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                refreshToken:
                  type: string
                  minLength: 1
                  maxLength: 200
              required:
                - refreshToken
      security: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /me:
    get:
      summary: The signed-in user
      description: "Access: signedIn."
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  email:
                    type: string
                  phone:
                    type: string
                  role:
                    type: string
                    enum:
                      - owner
                      - admin
                      - mechanic
                  workshopId:
                    type:
                      - string
                      - "null"
                  permissions:
                    type: object
                    properties:
                      canEditInventory:
                        type: boolean
                      canSeeIncome:
                        type: boolean
                      canCreateOrders:
                        type: boolean
                      canManageAppointments:
                        type: boolean
                    required:
                      - canEditInventory
                      - canSeeIncome
                      - canCreateOrders
                      - canManageAppointments
                    additionalProperties: false
                  erasures:
                    default: 0
                    type: number
                  version:
                    type: number
                  createdAt:
                    type: string
                required:
                  - id
                  - name
                  - email
                  - phone
                  - role
                  - workshopId
                  - permissions
                  - erasures
                  - version
                  - createdAt
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    put:
      summary: Edit the caller's profile. A new e-mail needs the password
      description: "Access: signedIn."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 120
                email:
                  type: string
                  minLength: 1
                  maxLength: 254
                  pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
                phone:
                  type: string
                  minLength: 1
                  maxLength: 30
                version:
                  type: integer
                  minimum: 1
                  maximum: 2147483647
                password:
                  type: string
                  minLength: 1
                  maxLength: 200
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  email:
                    type: string
                  phone:
                    type: string
                  role:
                    type: string
                    enum:
                      - owner
                      - admin
                      - mechanic
                  workshopId:
                    type:
                      - string
                      - "null"
                  permissions:
                    type: object
                    properties:
                      canEditInventory:
                        type: boolean
                      canSeeIncome:
                        type: boolean
                      canCreateOrders:
                        type: boolean
                      canManageAppointments:
                        type: boolean
                    required:
                      - canEditInventory
                      - canSeeIncome
                      - canCreateOrders
                      - canManageAppointments
                    additionalProperties: false
                  erasures:
                    default: 0
                    type: number
                  version:
                    type: number
                  createdAt:
                    type: string
                required:
                  - id
                  - name
                  - email
                  - phone
                  - role
                  - workshopId
                  - permissions
                  - erasures
                  - version
                  - createdAt
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    delete:
      summary: Delete the caller's account. An admin's workshop closes with it
      description: "Access: signedIn."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                password:
                  type: string
                  minLength: 1
                  maxLength: 200
              required:
                - password
      security:
        - token: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /me/password:
    post:
      summary: Change the password, and sign out the caller's other phones
      description: "Access: signedIn."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                password:
                  type: string
                  minLength: 1
                  maxLength: 200
                newPassword:
                  type: string
                  minLength: 8
                  maxLength: 200
              required:
                - password
                - newPassword
      security:
        - token: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /auth/delete-account:
    post:
      summary: Delete an account without signing in, as a deactivated mechanic must
      description: "Access: public."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  minLength: 1
                  maxLength: 254
                  pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
                password:
                  type: string
                  minLength: 1
                  maxLength: 200
              required:
                - email
                - password
      security: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /workshop:
    get:
      summary: The caller's workshop
      description: "Access: staff."
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  address:
                    type: string
                  city:
                    type: string
                  lat:
                    type: number
                  lon:
                    type: number
                  phone:
                    type: string
                  services:
                    type: array
                    items:
                      type: string
                  prices:
                    type: array
                    items:
                      type: object
                      properties:
                        service:
                          type: string
                        price:
                          type: number
                      required:
                        - service
                        - price
                      additionalProperties: false
                  hours:
                    type: object
                    propertyNames:
                      type: string
                      enum:
                        - mon
                        - tue
                        - wed
                        - thu
                        - fri
                        - sat
                        - sun
                    additionalProperties:
                      type: array
                      items:
                        type: object
                        properties:
                          from:
                            type: string
                          to:
                            type: string
                        required:
                          - from
                          - to
                        additionalProperties: false
                    required:
                      - mon
                      - tue
                      - wed
                      - thu
                      - fri
                      - sat
                      - sun
                  logoKey:
                    type:
                      - string
                      - "null"
                  signatureKey:
                    type:
                      - string
                      - "null"
                  listed:
                    type: boolean
                  opensOnHolidays:
                    type: boolean
                  closedDates:
                    type: array
                    items:
                      type: object
                      properties:
                        from:
                          type: string
                        to:
                          type: string
                        note:
                          type:
                            - string
                            - "null"
                      required:
                        - from
                        - to
                        - note
                      additionalProperties: false
                  capacity:
                    type: number
                  autoConfirm:
                    type: boolean
                  minNoticeMinutes:
                    type: number
                  version:
                    type: number
                  closuresVersion:
                    type: number
                required:
                  - id
                  - name
                  - address
                  - city
                  - lat
                  - lon
                  - phone
                  - services
                  - prices
                  - hours
                  - logoKey
                  - signatureKey
                  - listed
                  - opensOnHolidays
                  - closedDates
                  - capacity
                  - autoConfirm
                  - minNoticeMinutes
                  - version
                  - closuresVersion
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    put:
      summary: Edit the admin's workshop, or create it from a whole profile
      description: "Access: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                lat:
                  type: number
                lon:
                  type: number
                  minimum: -180
                  maximum: 180
                name:
                  type: string
                  minLength: 1
                  maxLength: 120
                address:
                  type: string
                  minLength: 1
                  maxLength: 200
                city:
                  type: string
                  minLength: 1
                  maxLength: 80
                phone:
                  type: string
                  minLength: 1
                  maxLength: 30
                services:
                  maxItems: 30
                  type: array
                  items:
                    type: string
                    minLength: 1
                    maxLength: 60
                prices:
                  maxItems: 30
                  type: array
                  items:
                    type: object
                    properties:
                      service:
                        type: string
                        minLength: 1
                        maxLength: 60
                      price:
                        anyOf:
                          - anyOf:
                              - type: number
                              - type: string
                                maxLength: 40
                          - type: "null"
                    required:
                      - service
                listed:
                  type: boolean
                hours:
                  type: object
                  properties:
                    mon:
                      maxItems: 4
                      type: array
                      items:
                        type: object
                        properties:
                          from:
                            type: string
                            pattern: ^(([01]\d|2[0-3]):[0-5]\d|24:00)$
                          to:
                            type: string
                            pattern: ^(([01]\d|2[0-3]):[0-5]\d|24:00)$
                        required:
                          - from
                          - to
                    tue:
                      maxItems: 4
                      type: array
                      items:
                        type: object
                        properties:
                          from:
                            type: string
                            pattern: ^(([01]\d|2[0-3]):[0-5]\d|24:00)$
                          to:
                            type: string
                            pattern: ^(([01]\d|2[0-3]):[0-5]\d|24:00)$
                        required:
                          - from
                          - to
                    wed:
                      maxItems: 4
                      type: array
                      items:
                        type: object
                        properties:
                          from:
                            type: string
                            pattern: ^(([01]\d|2[0-3]):[0-5]\d|24:00)$
                          to:
                            type: string
                            pattern: ^(([01]\d|2[0-3]):[0-5]\d|24:00)$
                        required:
                          - from
                          - to
                    thu:
                      maxItems: 4
                      type: array
                      items:
                        type: object
                        properties:
                          from:
                            type: string
                            pattern: ^(([01]\d|2[0-3]):[0-5]\d|24:00)$
                          to:
                            type: string
                            pattern: ^(([01]\d|2[0-3]):[0-5]\d|24:00)$
                        required:
                          - from
                          - to
                    fri:
                      maxItems: 4
                      type: array
                      items:
                        type: object
                        properties:
                          from:
                            type: string
                            pattern: ^(([01]\d|2[0-3]):[0-5]\d|24:00)$
                          to:
                            type: string
                            pattern: ^(([01]\d|2[0-3]):[0-5]\d|24:00)$
                        required:
                          - from
                          - to
                    sat:
                      maxItems: 4
                      type: array
                      items:
                        type: object
                        properties:
                          from:
                            type: string
                            pattern: ^(([01]\d|2[0-3]):[0-5]\d|24:00)$
                          to:
                            type: string
                            pattern: ^(([01]\d|2[0-3]):[0-5]\d|24:00)$
                        required:
                          - from
                          - to
                    sun:
                      maxItems: 4
                      type: array
                      items:
                        type: object
                        properties:
                          from:
                            type: string
                            pattern: ^(([01]\d|2[0-3]):[0-5]\d|24:00)$
                          to:
                            type: string
                            pattern: ^(([01]\d|2[0-3]):[0-5]\d|24:00)$
                        required:
                          - from
                          - to
                  required:
                    - mon
                    - tue
                    - wed
                    - thu
                    - fri
                    - sat
                    - sun
                capacity:
                  type: integer
                  minimum: 1
                  maximum: 20
                autoConfirm:
                  type: boolean
                minNoticeMinutes:
                  type: integer
                  minimum: 0
                  maximum: 10080
                version:
                  type: integer
                  minimum: 1
                  maximum: 2147483647
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  address:
                    type: string
                  city:
                    type: string
                  lat:
                    type: number
                  lon:
                    type: number
                  phone:
                    type: string
                  services:
                    type: array
                    items:
                      type: string
                  prices:
                    type: array
                    items:
                      type: object
                      properties:
                        service:
                          type: string
                        price:
                          type: number
                      required:
                        - service
                        - price
                      additionalProperties: false
                  hours:
                    type: object
                    propertyNames:
                      type: string
                      enum:
                        - mon
                        - tue
                        - wed
                        - thu
                        - fri
                        - sat
                        - sun
                    additionalProperties:
                      type: array
                      items:
                        type: object
                        properties:
                          from:
                            type: string
                          to:
                            type: string
                        required:
                          - from
                          - to
                        additionalProperties: false
                    required:
                      - mon
                      - tue
                      - wed
                      - thu
                      - fri
                      - sat
                      - sun
                  logoKey:
                    type:
                      - string
                      - "null"
                  signatureKey:
                    type:
                      - string
                      - "null"
                  listed:
                    type: boolean
                  opensOnHolidays:
                    type: boolean
                  closedDates:
                    type: array
                    items:
                      type: object
                      properties:
                        from:
                          type: string
                        to:
                          type: string
                        note:
                          type:
                            - string
                            - "null"
                      required:
                        - from
                        - to
                        - note
                      additionalProperties: false
                  capacity:
                    type: number
                  autoConfirm:
                    type: boolean
                  minNoticeMinutes:
                    type: number
                  version:
                    type: number
                  closuresVersion:
                    type: number
                required:
                  - id
                  - name
                  - address
                  - city
                  - lat
                  - lon
                  - phone
                  - services
                  - prices
                  - hours
                  - logoKey
                  - signatureKey
                  - listed
                  - opensOnHolidays
                  - closedDates
                  - capacity
                  - autoConfirm
                  - minNoticeMinutes
                  - version
                  - closuresVersion
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /workshop/closures:
    put:
      summary: Set the closed dates, and whether the workshop opens on holidays
      description: "Access: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                opensOnHolidays:
                  type: boolean
                closedDates:
                  maxItems: 50
                  type: array
                  items:
                    type: object
                    properties:
                      from:
                        type: string
                        format: date
                        allOf:
                          - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                          - pattern: ^(19|20)\d\d-
                      to:
                        type: string
                        format: date
                        allOf:
                          - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                          - pattern: ^(19|20)\d\d-
                      note:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 80
                          - type: "null"
                    required:
                      - from
                      - to
                version:
                  type: integer
                  minimum: 1
                  maximum: 2147483647
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  address:
                    type: string
                  city:
                    type: string
                  lat:
                    type: number
                  lon:
                    type: number
                  phone:
                    type: string
                  services:
                    type: array
                    items:
                      type: string
                  prices:
                    type: array
                    items:
                      type: object
                      properties:
                        service:
                          type: string
                        price:
                          type: number
                      required:
                        - service
                        - price
                      additionalProperties: false
                  hours:
                    type: object
                    propertyNames:
                      type: string
                      enum:
                        - mon
                        - tue
                        - wed
                        - thu
                        - fri
                        - sat
                        - sun
                    additionalProperties:
                      type: array
                      items:
                        type: object
                        properties:
                          from:
                            type: string
                          to:
                            type: string
                        required:
                          - from
                          - to
                        additionalProperties: false
                    required:
                      - mon
                      - tue
                      - wed
                      - thu
                      - fri
                      - sat
                      - sun
                  logoKey:
                    type:
                      - string
                      - "null"
                  signatureKey:
                    type:
                      - string
                      - "null"
                  listed:
                    type: boolean
                  opensOnHolidays:
                    type: boolean
                  closedDates:
                    type: array
                    items:
                      type: object
                      properties:
                        from:
                          type: string
                        to:
                          type: string
                        note:
                          type:
                            - string
                            - "null"
                      required:
                        - from
                        - to
                        - note
                      additionalProperties: false
                  capacity:
                    type: number
                  autoConfirm:
                    type: boolean
                  minNoticeMinutes:
                    type: number
                  version:
                    type: number
                  closuresVersion:
                    type: number
                required:
                  - id
                  - name
                  - address
                  - city
                  - lat
                  - lon
                  - phone
                  - services
                  - prices
                  - hours
                  - logoKey
                  - signatureKey
                  - listed
                  - opensOnHolidays
                  - closedDates
                  - capacity
                  - autoConfirm
                  - minNoticeMinutes
                  - version
                  - closuresVersion
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /workshops:
    get:
      summary: Listed workshops, nearest first to a position, or else to the town in
        `q` or to Bogotá
      description: "Access: signedIn."
      parameters:
        - schema:
            default: 20
            type: integer
            minimum: 1
            maximum: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
        - schema:
            type: number
          in: query
          name: lat
          required: false
        - schema:
            type: number
          in: query
          name: lon
          required: false
        - schema:
            type: string
            maxLength: 100
          in: query
          name: q
          required: false
        - schema:
            type: string
            minLength: 1
            maxLength: 60
          in: query
          name: service
          required: false
        - schema:
            type: string
          in: query
          name: openNow
          required: false
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        address:
                          type: string
                        city:
                          type: string
                        lat:
                          type: number
                        lon:
                          type: number
                        phone:
                          type: string
                        services:
                          type: array
                          items:
                            type: string
                        prices:
                          type: array
                          items:
                            type: object
                            properties:
                              service:
                                type: string
                              price:
                                type: number
                            required:
                              - service
                              - price
                            additionalProperties: false
                        hours:
                          type: object
                          propertyNames:
                            type: string
                            enum:
                              - mon
                              - tue
                              - wed
                              - thu
                              - fri
                              - sat
                              - sun
                          additionalProperties:
                            type: array
                            items:
                              type: object
                              properties:
                                from:
                                  type: string
                                to:
                                  type: string
                              required:
                                - from
                                - to
                              additionalProperties: false
                          required:
                            - mon
                            - tue
                            - wed
                            - thu
                            - fri
                            - sat
                            - sun
                        logoKey:
                          type:
                            - string
                            - "null"
                        opensOnHolidays:
                          type: boolean
                        closedDates:
                          type: array
                          items:
                            type: object
                            properties:
                              from:
                                type: string
                              to:
                                type: string
                              note:
                                type:
                                  - string
                                  - "null"
                            required:
                              - from
                              - to
                              - note
                            additionalProperties: false
                        today:
                          type: object
                          properties:
                            day:
                              type: string
                            closure:
                              anyOf:
                                - oneOf:
                                    - type: object
                                      properties:
                                        kind:
                                          type: string
                                          enum:
                                            - closedDates
                                        note:
                                          type:
                                            - string
                                            - "null"
                                      required:
                                        - kind
                                        - note
                                      additionalProperties: false
                                    - type: object
                                      properties:
                                        kind:
                                          type: string
                                          enum:
                                            - holiday
                                        name:
                                          type: object
                                          properties:
                                            es:
                                              type: string
                                            en:
                                              type: string
                                          required:
                                            - es
                                            - en
                                          additionalProperties: false
                                      required:
                                        - kind
                                        - name
                                      additionalProperties: false
                                    - type: object
                                      properties:
                                        kind:
                                          type: string
                                          enum:
                                            - dayOff
                                      required:
                                        - kind
                                      additionalProperties: false
                                - type: "null"
                            nextOpenDay:
                              type:
                                - string
                                - "null"
                          required:
                            - day
                            - closure
                            - nextOpenDay
                          additionalProperties: false
                        distanceKm:
                          type:
                            - number
                            - "null"
                        nextFreeAt:
                          type:
                            - string
                            - "null"
                        matchedService:
                          type:
                            - string
                            - "null"
                        ignoredWords:
                          type: array
                          items:
                            type: string
                      required:
                        - id
                        - name
                        - address
                        - city
                        - lat
                        - lon
                        - phone
                        - services
                        - prices
                        - hours
                        - logoKey
                        - opensOnHolidays
                        - closedDates
                        - today
                        - distanceKm
                        - nextFreeAt
                        - matchedService
                        - ignoredWords
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /geocode:
    get:
      summary: Places among the listed workshops' cities and addresses
      description: "Access: signedIn."
      parameters:
        - schema:
            type: string
            maxLength: 100
          in: query
          name: q
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        address:
                          type:
                            - string
                            - "null"
                        city:
                          type: string
                        lat:
                          type: number
                        lon:
                          type: number
                      required:
                        - address
                        - city
                        - lat
                        - lon
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /workshops/{id}:
    get:
      summary: A listed workshop, or the caller's own
      description: "Access: signedIn."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  address:
                    type: string
                  city:
                    type: string
                  lat:
                    type: number
                  lon:
                    type: number
                  phone:
                    type: string
                  services:
                    type: array
                    items:
                      type: string
                  prices:
                    type: array
                    items:
                      type: object
                      properties:
                        service:
                          type: string
                        price:
                          type: number
                      required:
                        - service
                        - price
                      additionalProperties: false
                  hours:
                    type: object
                    propertyNames:
                      type: string
                      enum:
                        - mon
                        - tue
                        - wed
                        - thu
                        - fri
                        - sat
                        - sun
                    additionalProperties:
                      type: array
                      items:
                        type: object
                        properties:
                          from:
                            type: string
                          to:
                            type: string
                        required:
                          - from
                          - to
                        additionalProperties: false
                    required:
                      - mon
                      - tue
                      - wed
                      - thu
                      - fri
                      - sat
                      - sun
                  logoKey:
                    type:
                      - string
                      - "null"
                  opensOnHolidays:
                    type: boolean
                  closedDates:
                    type: array
                    items:
                      type: object
                      properties:
                        from:
                          type: string
                        to:
                          type: string
                        note:
                          type:
                            - string
                            - "null"
                      required:
                        - from
                        - to
                        - note
                      additionalProperties: false
                  today:
                    type: object
                    properties:
                      day:
                        type: string
                      closure:
                        anyOf:
                          - oneOf:
                              - type: object
                                properties:
                                  kind:
                                    type: string
                                    enum:
                                      - closedDates
                                  note:
                                    type:
                                      - string
                                      - "null"
                                required:
                                  - kind
                                  - note
                                additionalProperties: false
                              - type: object
                                properties:
                                  kind:
                                    type: string
                                    enum:
                                      - holiday
                                  name:
                                    type: object
                                    properties:
                                      es:
                                        type: string
                                      en:
                                        type: string
                                    required:
                                      - es
                                      - en
                                    additionalProperties: false
                                required:
                                  - kind
                                  - name
                                additionalProperties: false
                              - type: object
                                properties:
                                  kind:
                                    type: string
                                    enum:
                                      - dayOff
                                required:
                                  - kind
                                additionalProperties: false
                          - type: "null"
                      nextOpenDay:
                        type:
                          - string
                          - "null"
                    required:
                      - day
                      - closure
                      - nextOpenDay
                    additionalProperties: false
                  distanceKm:
                    type:
                      - number
                      - "null"
                required:
                  - id
                  - name
                  - address
                  - city
                  - lat
                  - lon
                  - phone
                  - services
                  - prices
                  - hours
                  - logoKey
                  - opensOnHolidays
                  - closedDates
                  - today
                  - distanceKm
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /customers/{id}/motorcycles:
    post:
      summary: Add a motorcycle to a customer
      description: "Access: book."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                plate:
                  type: string
                  minLength: 1
                  maxLength: 20
                  pattern: ^[A-Z]{3}\d{2}[A-Z\d]$
                brand:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 40
                    - type: "null"
                model:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 60
                    - type: "null"
                year:
                  anyOf:
                    - anyOf:
                        - type: number
                        - type: string
                          maxLength: 40
                    - type: "null"
                color:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 40
                    - type: "null"
                currentKm:
                  anyOf:
                    - anyOf:
                        - type: number
                        - type: string
                          maxLength: 40
                    - type: "null"
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                takesOver:
                  anyOf:
                    - type: object
                      properties:
                        customerId:
                          type: string
                          format: uuid
                          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                        motorcycleId:
                          type: string
                          format: uuid
                          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                      required:
                        - customerId
                        - motorcycleId
                    - type: "null"
                claimId:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                    - type: "null"
              required:
                - plate
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  plate:
                    type: string
                  brand:
                    type:
                      - string
                      - "null"
                  model:
                    type:
                      - string
                      - "null"
                  year:
                    type:
                      - number
                      - "null"
                  color:
                    type:
                      - string
                      - "null"
                  currentKm:
                    type:
                      - number
                      - "null"
                  nfcTagId:
                    type:
                      - string
                      - "null"
                  linked:
                    type: boolean
                  orderStatus:
                    anyOf:
                      - type: string
                        enum:
                          - received
                          - diagnosing
                          - inProgress
                          - waitingParts
                          - ready
                      - type: "null"
                  version:
                    type: number
                required:
                  - id
                  - plate
                  - brand
                  - model
                  - year
                  - color
                  - currentKm
                  - nfcTagId
                  - linked
                  - orderStatus
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /customers/{id}/motorcycles/{motorcycleId}:
    put:
      summary: Edit a customer’s motorcycle
      description: "Access: book."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                plate:
                  type: string
                  minLength: 1
                  maxLength: 20
                  pattern: ^[A-Z]{3}\d{2}[A-Z\d]$
                brand:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 40
                    - type: "null"
                model:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 60
                    - type: "null"
                year:
                  anyOf:
                    - anyOf:
                        - type: number
                        - type: string
                          maxLength: 40
                    - type: "null"
                color:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 40
                    - type: "null"
                currentKm:
                  anyOf:
                    - anyOf:
                        - type: number
                        - type: string
                          maxLength: 40
                    - type: "null"
                version:
                  type: integer
                  minimum: 1
                  maximum: 2147483647
              required:
                - version
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: motorcycleId
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  plate:
                    type: string
                  brand:
                    type:
                      - string
                      - "null"
                  model:
                    type:
                      - string
                      - "null"
                  year:
                    type:
                      - number
                      - "null"
                  color:
                    type:
                      - string
                      - "null"
                  currentKm:
                    type:
                      - number
                      - "null"
                  nfcTagId:
                    type:
                      - string
                      - "null"
                  linked:
                    type: boolean
                  orderStatus:
                    anyOf:
                      - type: string
                        enum:
                          - received
                          - diagnosing
                          - inProgress
                          - waitingParts
                          - ready
                      - type: "null"
                  version:
                    type: number
                required:
                  - id
                  - plate
                  - brand
                  - model
                  - year
                  - color
                  - currentKm
                  - nfcTagId
                  - linked
                  - orderStatus
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    delete:
      summary: Remove a customer’s motorcycle; its orders stay
      description: "Access: book."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: motorcycleId
          required: true
      security:
        - token: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /customers/{id}/motorcycles/{motorcycleId}/transfer:
    post:
      summary: Transfer a sold motorcycle to another customer
      description: "Access: book."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                toCustomerId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
              required:
                - toCustomerId
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: motorcycleId
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  plate:
                    type: string
                  brand:
                    type:
                      - string
                      - "null"
                  model:
                    type:
                      - string
                      - "null"
                  year:
                    type:
                      - number
                      - "null"
                  color:
                    type:
                      - string
                      - "null"
                  currentKm:
                    type:
                      - number
                      - "null"
                  nfcTagId:
                    type:
                      - string
                      - "null"
                  linked:
                    type: boolean
                  orderStatus:
                    anyOf:
                      - type: string
                        enum:
                          - received
                          - diagnosing
                          - inProgress
                          - waitingParts
                          - ready
                      - type: "null"
                  version:
                    type: number
                required:
                  - id
                  - plate
                  - brand
                  - model
                  - year
                  - color
                  - currentKm
                  - nfcTagId
                  - linked
                  - orderStatus
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /motorcycles/{id}/link-code:
    post:
      summary: Make a code that lets one workshop link this motorcycle
      description: "Access: owner."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  expiresAt:
                    type: string
                required:
                  - code
                  - expiresAt
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /motorcycles/{id}/workshops:
    get:
      summary: The workshops linked to a motorcycle
      description: "Access: owner."
      parameters:
        - schema:
            default: 20
            type: integer
            minimum: 1
            maximum: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        city:
                          type: string
                      required:
                        - id
                        - name
                        - city
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /motorcycles/{id}/workshops/{workshopId}:
    delete:
      summary: Unlink a motorcycle from a workshop
      description: "Access: owner."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: workshopId
          required: true
      security:
        - token: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /link-codes/redeem:
    post:
      summary: Exchange an owner’s code for their details and a claim to link
      description: "Access: book."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                code:
                  type: string
                  minLength: 1
                  maxLength: 30
              required:
                - code
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  claim:
                    type: object
                    properties:
                      id:
                        type: string
                      owner:
                        type: object
                        properties:
                          name:
                            type: string
                          phone:
                            type: string
                        required:
                          - name
                          - phone
                        additionalProperties: false
                      motorcycle:
                        type: object
                        properties:
                          plate:
                            type: string
                          brand:
                            type: string
                          model:
                            type: string
                          year:
                            type:
                              - number
                              - "null"
                          currentKm:
                            type:
                              - number
                              - "null"
                        required:
                          - plate
                          - brand
                          - model
                          - year
                          - currentKm
                        additionalProperties: false
                    required:
                      - id
                      - owner
                      - motorcycle
                    additionalProperties: false
                  candidates:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        otherPhones:
                          type: array
                          items:
                            type: string
                        documentType:
                          anyOf:
                            - type: string
                              enum:
                                - CC
                                - NIT
                                - CE
                                - PPT
                                - TI
                                - passport
                            - type: "null"
                        nationalId:
                          type:
                            - string
                            - "null"
                        email:
                          type:
                            - string
                            - "null"
                        address:
                          type:
                            - string
                            - "null"
                        notes:
                          type:
                            - string
                            - "null"
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              id:
                                type: string
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                              year:
                                type:
                                  - number
                                  - "null"
                              color:
                                type:
                                  - string
                                  - "null"
                              currentKm:
                                type:
                                  - number
                                  - "null"
                              nfcTagId:
                                type:
                                  - string
                                  - "null"
                              linked:
                                type: boolean
                              orderStatus:
                                anyOf:
                                  - type: string
                                    enum:
                                      - received
                                      - diagnosing
                                      - inProgress
                                      - waitingParts
                                      - ready
                                  - type: "null"
                              version:
                                type: number
                            required:
                              - id
                              - plate
                              - brand
                              - model
                              - year
                              - color
                              - currentKm
                              - nfcTagId
                              - linked
                              - orderStatus
                              - version
                            additionalProperties: false
                        lastVisitAt:
                          type:
                            - string
                            - "null"
                        appointmentTimes:
                          type: array
                          items:
                            type: string
                        createdAt:
                          type: string
                        version:
                          type: number
                      required:
                        - id
                        - name
                        - phone
                        - otherPhones
                        - documentType
                        - nationalId
                        - email
                        - address
                        - notes
                        - motorcycles
                        - lastVisitAt
                        - appointmentTimes
                        - createdAt
                        - version
                      additionalProperties: false
                required:
                  - claim
                  - candidates
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /customers/{id}/motorcycles/{motorcycleId}/link:
    post:
      summary: Link a customer’s motorcycle to its owner’s app
      description: "Access: book."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                claimId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                correctsPlate:
                  default: false
                  type: boolean
              required:
                - claimId
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: motorcycleId
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  plate:
                    type: string
                  brand:
                    type:
                      - string
                      - "null"
                  model:
                    type:
                      - string
                      - "null"
                  year:
                    type:
                      - number
                      - "null"
                  color:
                    type:
                      - string
                      - "null"
                  currentKm:
                    type:
                      - number
                      - "null"
                  nfcTagId:
                    type:
                      - string
                      - "null"
                  linked:
                    type: boolean
                  orderStatus:
                    anyOf:
                      - type: string
                        enum:
                          - received
                          - diagnosing
                          - inProgress
                          - waitingParts
                          - ready
                      - type: "null"
                  version:
                    type: number
                required:
                  - id
                  - plate
                  - brand
                  - model
                  - year
                  - color
                  - currentKm
                  - nfcTagId
                  - linked
                  - orderStatus
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    delete:
      summary: Unlink a customer’s motorcycle from its owner’s app
      description: "Access: book."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: motorcycleId
          required: true
      security:
        - token: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /customers:
    post:
      summary: Register a customer with their motorcycles
      description: "Access: book."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                documentType:
                  anyOf:
                    - type: string
                      enum:
                        - CC
                        - NIT
                        - CE
                        - PPT
                        - TI
                        - passport
                    - type: "null"
                nationalId:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 30
                    - type: "null"
                name:
                  type: string
                  minLength: 1
                  maxLength: 120
                phone:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 30
                    - type: "null"
                otherPhones:
                  maxItems: 9
                  type: array
                  items:
                    type: string
                    minLength: 1
                    maxLength: 30
                email:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 254
                      pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
                    - type: "null"
                address:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 200
                    - type: "null"
                notes:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 2000
                    - type: "null"
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                consent:
                  type: boolean
                motorcycles:
                  maxItems: 200
                  type: array
                  items:
                    type: object
                    properties:
                      plate:
                        type: string
                        minLength: 1
                        maxLength: 20
                        pattern: ^[A-Z]{3}\d{2}[A-Z\d]$
                      brand:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 40
                          - type: "null"
                      model:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 60
                          - type: "null"
                      year:
                        anyOf:
                          - anyOf:
                              - type: number
                              - type: string
                                maxLength: 40
                          - type: "null"
                      color:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 40
                          - type: "null"
                      currentKm:
                        anyOf:
                          - anyOf:
                              - type: number
                              - type: string
                                maxLength: 40
                          - type: "null"
                      id:
                        type: string
                        format: uuid
                        pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                      takesOver:
                        anyOf:
                          - type: object
                            properties:
                              customerId:
                                type: string
                                format: uuid
                                pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                              motorcycleId:
                                type: string
                                format: uuid
                                pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                            required:
                              - customerId
                              - motorcycleId
                          - type: "null"
                      claimId:
                        anyOf:
                          - type: string
                            format: uuid
                            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                          - type: "null"
                    required:
                      - plate
              required:
                - name
                - consent
      security:
        - token: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  phone:
                    type:
                      - string
                      - "null"
                  otherPhones:
                    type: array
                    items:
                      type: string
                  documentType:
                    anyOf:
                      - type: string
                        enum:
                          - CC
                          - NIT
                          - CE
                          - PPT
                          - TI
                          - passport
                      - type: "null"
                  nationalId:
                    type:
                      - string
                      - "null"
                  email:
                    type:
                      - string
                      - "null"
                  address:
                    type:
                      - string
                      - "null"
                  notes:
                    type:
                      - string
                      - "null"
                  motorcycles:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        plate:
                          type: string
                        brand:
                          type:
                            - string
                            - "null"
                        model:
                          type:
                            - string
                            - "null"
                        year:
                          type:
                            - number
                            - "null"
                        color:
                          type:
                            - string
                            - "null"
                        currentKm:
                          type:
                            - number
                            - "null"
                        nfcTagId:
                          type:
                            - string
                            - "null"
                        linked:
                          type: boolean
                        orderStatus:
                          anyOf:
                            - type: string
                              enum:
                                - received
                                - diagnosing
                                - inProgress
                                - waitingParts
                                - ready
                            - type: "null"
                        version:
                          type: number
                        customerId:
                          type: string
                      required:
                        - id
                        - plate
                        - brand
                        - model
                        - year
                        - color
                        - currentKm
                        - nfcTagId
                        - linked
                        - orderStatus
                        - version
                        - customerId
                      additionalProperties: false
                  lastVisitAt:
                    type:
                      - string
                      - "null"
                  appointmentTimes:
                    type: array
                    items:
                      type: string
                  createdAt:
                    type: string
                  version:
                    type: number
                  workshopId:
                    type: string
                required:
                  - id
                  - name
                  - phone
                  - otherPhones
                  - documentType
                  - nationalId
                  - email
                  - address
                  - notes
                  - motorcycles
                  - lastVisitAt
                  - appointmentTimes
                  - createdAt
                  - version
                  - workshopId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    get:
      summary: Find customers, best match first, or list them by name
      description: "Access: book."
      parameters:
        - schema:
            default: 20
            type: integer
            minimum: 1
            maximum: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            maxLength: 100
          in: query
          name: q
          required: false
        - schema:
            type: string
            enum:
              - inShop
              - lastMonth
              - lapsed
              - incomplete
          in: query
          name: filter
          required: false
        - schema:
            type: string
            pattern: ^[\dA-F]{8,32}$
          in: query
          name: tag
          required: false
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        otherPhones:
                          type: array
                          items:
                            type: string
                        documentType:
                          anyOf:
                            - type: string
                              enum:
                                - CC
                                - NIT
                                - CE
                                - PPT
                                - TI
                                - passport
                            - type: "null"
                        nationalId:
                          type:
                            - string
                            - "null"
                        email:
                          type:
                            - string
                            - "null"
                        address:
                          type:
                            - string
                            - "null"
                        notes:
                          type:
                            - string
                            - "null"
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              id:
                                type: string
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                              year:
                                type:
                                  - number
                                  - "null"
                              color:
                                type:
                                  - string
                                  - "null"
                              currentKm:
                                type:
                                  - number
                                  - "null"
                              nfcTagId:
                                type:
                                  - string
                                  - "null"
                              linked:
                                type: boolean
                              orderStatus:
                                anyOf:
                                  - type: string
                                    enum:
                                      - received
                                      - diagnosing
                                      - inProgress
                                      - waitingParts
                                      - ready
                                  - type: "null"
                              version:
                                type: number
                              customerId:
                                type: string
                            required:
                              - id
                              - plate
                              - brand
                              - model
                              - year
                              - color
                              - currentKm
                              - nfcTagId
                              - linked
                              - orderStatus
                              - version
                              - customerId
                            additionalProperties: false
                        lastVisitAt:
                          type:
                            - string
                            - "null"
                        appointmentTimes:
                          type: array
                          items:
                            type: string
                        createdAt:
                          type: string
                        version:
                          type: number
                        workshopId:
                          type: string
                      required:
                        - id
                        - name
                        - phone
                        - otherPhones
                        - documentType
                        - nationalId
                        - email
                        - address
                        - notes
                        - motorcycles
                        - lastVisitAt
                        - appointmentTimes
                        - createdAt
                        - version
                        - workshopId
                      additionalProperties: false
                  similar:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        otherPhones:
                          type: array
                          items:
                            type: string
                        documentType:
                          anyOf:
                            - type: string
                              enum:
                                - CC
                                - NIT
                                - CE
                                - PPT
                                - TI
                                - passport
                            - type: "null"
                        nationalId:
                          type:
                            - string
                            - "null"
                        email:
                          type:
                            - string
                            - "null"
                        address:
                          type:
                            - string
                            - "null"
                        notes:
                          type:
                            - string
                            - "null"
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              id:
                                type: string
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                              year:
                                type:
                                  - number
                                  - "null"
                              color:
                                type:
                                  - string
                                  - "null"
                              currentKm:
                                type:
                                  - number
                                  - "null"
                              nfcTagId:
                                type:
                                  - string
                                  - "null"
                              linked:
                                type: boolean
                              orderStatus:
                                anyOf:
                                  - type: string
                                    enum:
                                      - received
                                      - diagnosing
                                      - inProgress
                                      - waitingParts
                                      - ready
                                  - type: "null"
                              version:
                                type: number
                              customerId:
                                type: string
                            required:
                              - id
                              - plate
                              - brand
                              - model
                              - year
                              - color
                              - currentKm
                              - nfcTagId
                              - linked
                              - orderStatus
                              - version
                              - customerId
                            additionalProperties: false
                        lastVisitAt:
                          type:
                            - string
                            - "null"
                        appointmentTimes:
                          type: array
                          items:
                            type: string
                        createdAt:
                          type: string
                        version:
                          type: number
                        workshopId:
                          type: string
                      required:
                        - id
                        - name
                        - phone
                        - otherPhones
                        - documentType
                        - nationalId
                        - email
                        - address
                        - notes
                        - motorcycles
                        - lastVisitAt
                        - appointmentTimes
                        - createdAt
                        - version
                        - workshopId
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - similar
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /customers/{id}:
    get:
      summary: A customer with their motorcycles
      description: "Access: book."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  phone:
                    type:
                      - string
                      - "null"
                  otherPhones:
                    type: array
                    items:
                      type: string
                  documentType:
                    anyOf:
                      - type: string
                        enum:
                          - CC
                          - NIT
                          - CE
                          - PPT
                          - TI
                          - passport
                      - type: "null"
                  nationalId:
                    type:
                      - string
                      - "null"
                  email:
                    type:
                      - string
                      - "null"
                  address:
                    type:
                      - string
                      - "null"
                  notes:
                    type:
                      - string
                      - "null"
                  motorcycles:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        plate:
                          type: string
                        brand:
                          type:
                            - string
                            - "null"
                        model:
                          type:
                            - string
                            - "null"
                        year:
                          type:
                            - number
                            - "null"
                        color:
                          type:
                            - string
                            - "null"
                        currentKm:
                          type:
                            - number
                            - "null"
                        nfcTagId:
                          type:
                            - string
                            - "null"
                        linked:
                          type: boolean
                        orderStatus:
                          anyOf:
                            - type: string
                              enum:
                                - received
                                - diagnosing
                                - inProgress
                                - waitingParts
                                - ready
                            - type: "null"
                        version:
                          type: number
                        customerId:
                          type: string
                      required:
                        - id
                        - plate
                        - brand
                        - model
                        - year
                        - color
                        - currentKm
                        - nfcTagId
                        - linked
                        - orderStatus
                        - version
                        - customerId
                      additionalProperties: false
                  lastVisitAt:
                    type:
                      - string
                      - "null"
                  appointmentTimes:
                    type: array
                    items:
                      type: string
                  createdAt:
                    type: string
                  version:
                    type: number
                  workshopId:
                    type: string
                required:
                  - id
                  - name
                  - phone
                  - otherPhones
                  - documentType
                  - nationalId
                  - email
                  - address
                  - notes
                  - motorcycles
                  - lastVisitAt
                  - appointmentTimes
                  - createdAt
                  - version
                  - workshopId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    put:
      summary: Edit a customer
      description: "Access: book."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                documentType:
                  anyOf:
                    - type: string
                      enum:
                        - CC
                        - NIT
                        - CE
                        - PPT
                        - TI
                        - passport
                    - type: "null"
                nationalId:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 30
                    - type: "null"
                name:
                  type: string
                  minLength: 1
                  maxLength: 120
                phone:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 30
                    - type: "null"
                otherPhones:
                  maxItems: 9
                  type: array
                  items:
                    type: string
                    minLength: 1
                    maxLength: 30
                email:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 254
                      pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
                    - type: "null"
                address:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 200
                    - type: "null"
                notes:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 2000
                    - type: "null"
                version:
                  type: integer
                  minimum: 1
                  maximum: 2147483647
              required:
                - version
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  phone:
                    type:
                      - string
                      - "null"
                  otherPhones:
                    type: array
                    items:
                      type: string
                  documentType:
                    anyOf:
                      - type: string
                        enum:
                          - CC
                          - NIT
                          - CE
                          - PPT
                          - TI
                          - passport
                      - type: "null"
                  nationalId:
                    type:
                      - string
                      - "null"
                  email:
                    type:
                      - string
                      - "null"
                  address:
                    type:
                      - string
                      - "null"
                  notes:
                    type:
                      - string
                      - "null"
                  motorcycles:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        plate:
                          type: string
                        brand:
                          type:
                            - string
                            - "null"
                        model:
                          type:
                            - string
                            - "null"
                        year:
                          type:
                            - number
                            - "null"
                        color:
                          type:
                            - string
                            - "null"
                        currentKm:
                          type:
                            - number
                            - "null"
                        nfcTagId:
                          type:
                            - string
                            - "null"
                        linked:
                          type: boolean
                        orderStatus:
                          anyOf:
                            - type: string
                              enum:
                                - received
                                - diagnosing
                                - inProgress
                                - waitingParts
                                - ready
                            - type: "null"
                        version:
                          type: number
                        customerId:
                          type: string
                      required:
                        - id
                        - plate
                        - brand
                        - model
                        - year
                        - color
                        - currentKm
                        - nfcTagId
                        - linked
                        - orderStatus
                        - version
                        - customerId
                      additionalProperties: false
                  lastVisitAt:
                    type:
                      - string
                      - "null"
                  appointmentTimes:
                    type: array
                    items:
                      type: string
                  createdAt:
                    type: string
                  version:
                    type: number
                  workshopId:
                    type: string
                required:
                  - id
                  - name
                  - phone
                  - otherPhones
                  - documentType
                  - nationalId
                  - email
                  - address
                  - notes
                  - motorcycles
                  - lastVisitAt
                  - appointmentTimes
                  - createdAt
                  - version
                  - workshopId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    delete:
      summary: Erase a customer’s personal data; order amounts stay
      description: "Access: admin."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /customers/{id}/consent:
    get:
      summary: Who recorded a customer’s consent, and when
      description: "Access: book."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  recordedBy:
                    type:
                      - string
                      - "null"
                  recordedAt:
                    type: string
                required:
                  - recordedBy
                  - recordedAt
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /customers/{id}/merge:
    post:
      summary: Merge a duplicate record into this customer
      description: "Access: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                duplicateId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                version:
                  type: integer
                  minimum: 1
                  maximum: 2147483647
                duplicateVersion:
                  type: integer
                  minimum: 1
                  maximum: 2147483647
              required:
                - duplicateId
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  phone:
                    type:
                      - string
                      - "null"
                  otherPhones:
                    type: array
                    items:
                      type: string
                  documentType:
                    anyOf:
                      - type: string
                        enum:
                          - CC
                          - NIT
                          - CE
                          - PPT
                          - TI
                          - passport
                      - type: "null"
                  nationalId:
                    type:
                      - string
                      - "null"
                  email:
                    type:
                      - string
                      - "null"
                  address:
                    type:
                      - string
                      - "null"
                  notes:
                    type:
                      - string
                      - "null"
                  motorcycles:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        plate:
                          type: string
                        brand:
                          type:
                            - string
                            - "null"
                        model:
                          type:
                            - string
                            - "null"
                        year:
                          type:
                            - number
                            - "null"
                        color:
                          type:
                            - string
                            - "null"
                        currentKm:
                          type:
                            - number
                            - "null"
                        nfcTagId:
                          type:
                            - string
                            - "null"
                        linked:
                          type: boolean
                        orderStatus:
                          anyOf:
                            - type: string
                              enum:
                                - received
                                - diagnosing
                                - inProgress
                                - waitingParts
                                - ready
                            - type: "null"
                        version:
                          type: number
                        customerId:
                          type: string
                      required:
                        - id
                        - plate
                        - brand
                        - model
                        - year
                        - color
                        - currentKm
                        - nfcTagId
                        - linked
                        - orderStatus
                        - version
                        - customerId
                      additionalProperties: false
                  lastVisitAt:
                    type:
                      - string
                      - "null"
                  appointmentTimes:
                    type: array
                    items:
                      type: string
                  createdAt:
                    type: string
                  version:
                    type: number
                  workshopId:
                    type: string
                required:
                  - id
                  - name
                  - phone
                  - otherPhones
                  - documentType
                  - nationalId
                  - email
                  - address
                  - notes
                  - motorcycles
                  - lastVisitAt
                  - appointmentTimes
                  - createdAt
                  - version
                  - workshopId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /customers/import:
    post:
      summary: Add and complete customers from up to 20,000 rows, all or none
      description: "Access: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                consent:
                  type: boolean
                rows:
                  minItems: 1
                  type: array
                  items:
                    type: object
                    properties:
                      documentType:
                        anyOf:
                          - type: string
                            enum:
                              - CC
                              - NIT
                              - CE
                              - PPT
                              - TI
                              - passport
                          - type: "null"
                      nationalId:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 30
                          - type: "null"
                      name:
                        type: string
                        minLength: 1
                        maxLength: 120
                      phone:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 30
                          - type: "null"
                      otherPhones:
                        maxItems: 9
                        type: array
                        items:
                          type: string
                          minLength: 1
                          maxLength: 30
                      email:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 254
                            pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
                          - type: "null"
                      address:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 200
                          - type: "null"
                      notes:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 2000
                          - type: "null"
                      plate:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 20
                            pattern: ^[A-Z]{3}\d{2}[A-Z\d]$
                          - type: "null"
                      brand:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 40
                          - type: "null"
                      model:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 60
                          - type: "null"
                      year:
                        anyOf:
                          - anyOf:
                              - type: number
                              - type: string
                                maxLength: 40
                          - type: "null"
                      color:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 40
                          - type: "null"
                      currentKm:
                        anyOf:
                          - anyOf:
                              - type: number
                              - type: string
                                maxLength: 40
                          - type: "null"
                      otherMotorcycles:
                        maxItems: 200
                        type: array
                        items:
                          type: object
                          properties:
                            plate:
                              type: string
                              minLength: 1
                              maxLength: 20
                              pattern: ^[A-Z]{3}\d{2}[A-Z\d]$
                            brand:
                              anyOf:
                                - type: string
                                  minLength: 1
                                  maxLength: 40
                                - type: "null"
                            model:
                              anyOf:
                                - type: string
                                  minLength: 1
                                  maxLength: 60
                                - type: "null"
                            year:
                              anyOf:
                                - anyOf:
                                    - type: number
                                    - type: string
                                      maxLength: 40
                                - type: "null"
                            color:
                              anyOf:
                                - type: string
                                  minLength: 1
                                  maxLength: 40
                                - type: "null"
                            currentKm:
                              anyOf:
                                - anyOf:
                                    - type: number
                                    - type: string
                                      maxLength: 40
                                - type: "null"
                          required:
                            - plate
                      lastVisit:
                        anyOf:
                          - type: string
                            format: date
                            allOf:
                              - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                              - pattern: ^(19|20)\d\d-
                          - type: "null"
                      since:
                        anyOf:
                          - type: string
                            format: date
                            allOf:
                              - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                              - pattern: ^(19|20)\d\d-
                          - type: "null"
                    required:
                      - name
              required:
                - consent
                - rows
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  created:
                    type: number
                  updated:
                    type: number
                  id:
                    type: string
                required:
                  - created
                  - updated
                  - id
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    get:
      summary: The latest five imports that can be undone
      description: "Access: admin."
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        created:
                          type: number
                        updated:
                          type: number
                        id:
                          type: string
                        createdAt:
                          type: string
                      required:
                        - created
                        - updated
                        - id
                        - createdAt
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /customers/import/{id}/undo:
    post:
      summary: Remove the customers whom an import created and nobody has used since
      description: "Access: admin."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  removed:
                    type: number
                  kept:
                    type: number
                required:
                  - removed
                  - kept
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /customers/{id}/motorcycles/{motorcycleId}/tag:
    put:
      summary: Link an NFC tag to a motorcycle, replacing any that it had
      description: "Access: book."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                nfcTagId:
                  type: string
                  pattern: ^[\dA-F]{8,32}$
                takesOver:
                  default: false
                  type: boolean
              required:
                - nfcTagId
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: motorcycleId
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  plate:
                    type: string
                  brand:
                    type:
                      - string
                      - "null"
                  model:
                    type:
                      - string
                      - "null"
                  year:
                    type:
                      - number
                      - "null"
                  color:
                    type:
                      - string
                      - "null"
                  currentKm:
                    type:
                      - number
                      - "null"
                  nfcTagId:
                    type:
                      - string
                      - "null"
                  linked:
                    type: boolean
                  orderStatus:
                    anyOf:
                      - type: string
                        enum:
                          - received
                          - diagnosing
                          - inProgress
                          - waitingParts
                          - ready
                      - type: "null"
                  version:
                    type: number
                required:
                  - id
                  - plate
                  - brand
                  - model
                  - year
                  - color
                  - currentKm
                  - nfcTagId
                  - linked
                  - orderStatus
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    delete:
      summary: Unlink a motorcycle’s NFC tag
      description: "Access: book."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: motorcycleId
          required: true
      security:
        - token: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /customers/changes:
    get:
      summary: What changed in the book since a revision, removals included
      description: "Access: book."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: query
          name: since
          required: false
        - schema:
            type: string
            enum:
              - plain
              - packed
          in: query
          name: layout
          required: false
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                anyOf:
                  - type: object
                    properties:
                      startsOver:
                        type: boolean
                      customers:
                        type: array
                        items:
                          type: object
                          properties:
                            id:
                              type: string
                            name:
                              type: string
                            phone:
                              type:
                                - string
                                - "null"
                            otherPhones:
                              type: array
                              items:
                                type: string
                            documentType:
                              anyOf:
                                - type: string
                                  enum:
                                    - CC
                                    - NIT
                                    - CE
                                    - PPT
                                    - TI
                                    - passport
                                - type: "null"
                            nationalId:
                              type:
                                - string
                                - "null"
                            email:
                              type:
                                - string
                                - "null"
                            address:
                              type:
                                - string
                                - "null"
                            notes:
                              type:
                                - string
                                - "null"
                            motorcycles:
                              type: array
                              items:
                                type: object
                                properties:
                                  id:
                                    type: string
                                  plate:
                                    type: string
                                  brand:
                                    type:
                                      - string
                                      - "null"
                                  model:
                                    type:
                                      - string
                                      - "null"
                                  year:
                                    type:
                                      - number
                                      - "null"
                                  color:
                                    type:
                                      - string
                                      - "null"
                                  currentKm:
                                    type:
                                      - number
                                      - "null"
                                  nfcTagId:
                                    type:
                                      - string
                                      - "null"
                                  linked:
                                    type: boolean
                                  orderStatus:
                                    anyOf:
                                      - type: string
                                        enum:
                                          - received
                                          - diagnosing
                                          - inProgress
                                          - waitingParts
                                          - ready
                                      - type: "null"
                                  version:
                                    type: number
                                required:
                                  - id
                                  - plate
                                  - brand
                                  - model
                                  - year
                                  - color
                                  - currentKm
                                  - nfcTagId
                                  - linked
                                  - orderStatus
                                  - version
                                additionalProperties: false
                            lastVisitAt:
                              type:
                                - string
                                - "null"
                            appointmentTimes:
                              type: array
                              items:
                                type: string
                            createdAt:
                              type: string
                            version:
                              type: number
                          required:
                            - id
                            - name
                            - phone
                            - otherPhones
                            - documentType
                            - nationalId
                            - email
                            - address
                            - notes
                            - motorcycles
                            - lastVisitAt
                            - appointmentTimes
                            - createdAt
                            - version
                          additionalProperties: false
                      removedIds:
                        type: array
                        items:
                          type: string
                      revision:
                        type:
                          - string
                          - "null"
                      hasMore:
                        type: boolean
                    required:
                      - startsOver
                      - customers
                      - removedIds
                      - revision
                      - hasMore
                    additionalProperties: false
                  - type: object
                    properties:
                      startsOver:
                        type: boolean
                      customers:
                        type: object
                        properties:
                          ids:
                            type: string
                          columns:
                            type: object
                            propertyNames:
                              type: string
                            additionalProperties:
                              type: array
                              items: {}
                        required:
                          - ids
                          - columns
                        additionalProperties: false
                      removedIds:
                        type: array
                        items:
                          type: string
                      revision:
                        type:
                          - string
                          - "null"
                      hasMore:
                        type: boolean
                      motorcycles:
                        type: object
                        properties:
                          ids:
                            type: string
                          columns:
                            type: object
                            propertyNames:
                              type: string
                            additionalProperties:
                              type: array
                              items: {}
                        required:
                          - ids
                          - columns
                        additionalProperties: false
                    required:
                      - startsOver
                      - customers
                      - removedIds
                      - revision
                      - hasMore
                      - motorcycles
                    additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /appointments:
    get:
      summary: The caller's appointments
      description: "Access: owner, canManageAppointments."
      parameters:
        - schema:
            default: 20
            type: integer
            minimum: 1
            maximum: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            enum:
              - upcoming
              - past
              - waiting
              - proposed
              - expired
              - unfiled
          in: query
          name: view
          required: false
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: query
          name: customerId
          required: false
        - schema:
            type: string
            format: date
            allOf:
              - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
              - pattern: ^(19|20)\d\d-
          in: query
          name: confirmedOn
          required: false
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        workshopId:
                          type: string
                        ownerUserId:
                          type:
                            - string
                            - "null"
                        motorcycleId:
                          type:
                            - string
                            - "null"
                        start:
                          type: string
                        reason:
                          type: string
                        status:
                          type: string
                          enum:
                            - requested
                            - confirmed
                            - declined
                            - done
                            - cancelled
                        proposedStart:
                          type:
                            - string
                            - "null"
                        turnedDownStart:
                          type:
                            - string
                            - "null"
                        proposedBy:
                          type: string
                          enum:
                            - owner
                            - workshop
                        cancellation:
                          anyOf:
                            - type: string
                              enum:
                                - byOwner
                                - byWorkshop
                                - noShow
                            - type: "null"
                        closingReason:
                          type:
                            - string
                            - "null"
                        isTimeTaken:
                          type: boolean
                        isClosedThen:
                          type: boolean
                        isProposalClosed:
                          type: boolean
                        isOverCapacity:
                          type: boolean
                        isReminded:
                          type: boolean
                        workshop:
                          type: object
                          properties:
                            name:
                              type: string
                            address:
                              type: string
                            city:
                              type: string
                            phone:
                              type: string
                            listed:
                              type: boolean
                            hasLeft:
                              type: boolean
                          required:
                            - name
                            - address
                            - city
                            - phone
                            - listed
                            - hasLeft
                          additionalProperties: false
                        motorcycle:
                          anyOf:
                            - type: object
                              properties:
                                plate:
                                  type: string
                                brand:
                                  type:
                                    - string
                                    - "null"
                                model:
                                  type:
                                    - string
                                    - "null"
                              required:
                                - plate
                                - brand
                                - model
                              additionalProperties: false
                            - type: "null"
                        person:
                          anyOf:
                            - type: object
                              properties:
                                name:
                                  type: string
                                phone:
                                  type:
                                    - string
                                    - "null"
                              required:
                                - name
                                - phone
                              additionalProperties: false
                            - type: "null"
                        customerId:
                          type:
                            - string
                            - "null"
                        rivals:
                          type: number
                      required:
                        - id
                        - workshopId
                        - ownerUserId
                        - motorcycleId
                        - start
                        - reason
                        - status
                        - proposedStart
                        - turnedDownStart
                        - proposedBy
                        - cancellation
                        - closingReason
                        - isTimeTaken
                        - isClosedThen
                        - isProposalClosed
                        - isOverCapacity
                        - isReminded
                        - workshop
                        - motorcycle
                        - person
                        - customerId
                        - rivals
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    post:
      summary: Ask a listed workshop for an appointment
      description: "Access: owner."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                workshopId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                motorcycleId:
                  type: string
                  minLength: 1
                inquiryId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                start:
                  type: string
                  minLength: 1
                reason:
                  type: string
                  minLength: 1
                  maxLength: 500
              required:
                - workshopId
                - motorcycleId
                - start
                - reason
      security:
        - token: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type:
                      - string
                      - "null"
                  start:
                    type: string
                  reason:
                    type: string
                  status:
                    type: string
                    enum:
                      - requested
                      - confirmed
                      - declined
                      - done
                      - cancelled
                  proposedStart:
                    type:
                      - string
                      - "null"
                  turnedDownStart:
                    type:
                      - string
                      - "null"
                  proposedBy:
                    type: string
                    enum:
                      - owner
                      - workshop
                  cancellation:
                    anyOf:
                      - type: string
                        enum:
                          - byOwner
                          - byWorkshop
                          - noShow
                      - type: "null"
                  closingReason:
                    type:
                      - string
                      - "null"
                  isTimeTaken:
                    type: boolean
                  isClosedThen:
                    type: boolean
                  isProposalClosed:
                    type: boolean
                  isOverCapacity:
                    type: boolean
                  isReminded:
                    type: boolean
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      address:
                        type: string
                      city:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                      hasLeft:
                        type: boolean
                    required:
                      - name
                      - address
                      - city
                      - phone
                      - listed
                      - hasLeft
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          plate:
                            type: string
                          brand:
                            type:
                              - string
                              - "null"
                          model:
                            type:
                              - string
                              - "null"
                        required:
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  person:
                    anyOf:
                      - type: object
                        properties:
                          name:
                            type: string
                          phone:
                            type:
                              - string
                              - "null"
                        required:
                          - name
                          - phone
                        additionalProperties: false
                      - type: "null"
                  customerId:
                    type:
                      - string
                      - "null"
                  rivals:
                    type: number
                  lookalikes:
                    type: array
                    items:
                      type: object
                      properties:
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        id:
                          type: string
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                            required:
                              - plate
                              - brand
                              - model
                            additionalProperties: false
                      required:
                        - name
                        - phone
                        - id
                        - motorcycles
                      additionalProperties: false
                  customerMotorcycleId:
                    type:
                      - string
                      - "null"
                  motorcycleHolder:
                    anyOf:
                      - type: object
                        properties:
                          customerId:
                            type: string
                          name:
                            type: string
                          motorcycleId:
                            type: string
                        required:
                          - customerId
                          - name
                          - motorcycleId
                        additionalProperties: false
                      - type: "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  orderMechanicId:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - motorcycleId
                  - start
                  - reason
                  - status
                  - proposedStart
                  - turnedDownStart
                  - proposedBy
                  - cancellation
                  - closingReason
                  - isTimeTaken
                  - isClosedThen
                  - isProposalClosed
                  - isOverCapacity
                  - isReminded
                  - workshop
                  - motorcycle
                  - person
                  - customerId
                  - rivals
                  - lookalikes
                  - customerMotorcycleId
                  - motorcycleHolder
                  - orderId
                  - orderMechanicId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /appointments/{id}:
    get:
      summary: One appointment
      description: "Access: owner, canManageAppointments."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type:
                      - string
                      - "null"
                  start:
                    type: string
                  reason:
                    type: string
                  status:
                    type: string
                    enum:
                      - requested
                      - confirmed
                      - declined
                      - done
                      - cancelled
                  proposedStart:
                    type:
                      - string
                      - "null"
                  turnedDownStart:
                    type:
                      - string
                      - "null"
                  proposedBy:
                    type: string
                    enum:
                      - owner
                      - workshop
                  cancellation:
                    anyOf:
                      - type: string
                        enum:
                          - byOwner
                          - byWorkshop
                          - noShow
                      - type: "null"
                  closingReason:
                    type:
                      - string
                      - "null"
                  isTimeTaken:
                    type: boolean
                  isClosedThen:
                    type: boolean
                  isProposalClosed:
                    type: boolean
                  isOverCapacity:
                    type: boolean
                  isReminded:
                    type: boolean
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      address:
                        type: string
                      city:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                      hasLeft:
                        type: boolean
                    required:
                      - name
                      - address
                      - city
                      - phone
                      - listed
                      - hasLeft
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          plate:
                            type: string
                          brand:
                            type:
                              - string
                              - "null"
                          model:
                            type:
                              - string
                              - "null"
                        required:
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  person:
                    anyOf:
                      - type: object
                        properties:
                          name:
                            type: string
                          phone:
                            type:
                              - string
                              - "null"
                        required:
                          - name
                          - phone
                        additionalProperties: false
                      - type: "null"
                  customerId:
                    type:
                      - string
                      - "null"
                  rivals:
                    type: number
                  lookalikes:
                    type: array
                    items:
                      type: object
                      properties:
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        id:
                          type: string
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                            required:
                              - plate
                              - brand
                              - model
                            additionalProperties: false
                      required:
                        - name
                        - phone
                        - id
                        - motorcycles
                      additionalProperties: false
                  customerMotorcycleId:
                    type:
                      - string
                      - "null"
                  motorcycleHolder:
                    anyOf:
                      - type: object
                        properties:
                          customerId:
                            type: string
                          name:
                            type: string
                          motorcycleId:
                            type: string
                        required:
                          - customerId
                          - name
                          - motorcycleId
                        additionalProperties: false
                      - type: "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  orderMechanicId:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - motorcycleId
                  - start
                  - reason
                  - status
                  - proposedStart
                  - turnedDownStart
                  - proposedBy
                  - cancellation
                  - closingReason
                  - isTimeTaken
                  - isClosedThen
                  - isProposalClosed
                  - isOverCapacity
                  - isReminded
                  - workshop
                  - motorcycle
                  - person
                  - customerId
                  - rivals
                  - lookalikes
                  - customerMotorcycleId
                  - motorcycleHolder
                  - orderId
                  - orderMechanicId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /inquiries/{id}/appointments:
    post:
      summary: Book whoever sent an inquiry, and file them in the book
      description: "Access: canManageAppointments."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                start:
                  type: string
                  minLength: 1
                reason:
                  type: string
                  minLength: 1
                  maxLength: 500
              required:
                - start
                - reason
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type:
                      - string
                      - "null"
                  start:
                    type: string
                  reason:
                    type: string
                  status:
                    type: string
                    enum:
                      - requested
                      - confirmed
                      - declined
                      - done
                      - cancelled
                  proposedStart:
                    type:
                      - string
                      - "null"
                  turnedDownStart:
                    type:
                      - string
                      - "null"
                  proposedBy:
                    type: string
                    enum:
                      - owner
                      - workshop
                  cancellation:
                    anyOf:
                      - type: string
                        enum:
                          - byOwner
                          - byWorkshop
                          - noShow
                      - type: "null"
                  closingReason:
                    type:
                      - string
                      - "null"
                  isTimeTaken:
                    type: boolean
                  isClosedThen:
                    type: boolean
                  isProposalClosed:
                    type: boolean
                  isOverCapacity:
                    type: boolean
                  isReminded:
                    type: boolean
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      address:
                        type: string
                      city:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                      hasLeft:
                        type: boolean
                    required:
                      - name
                      - address
                      - city
                      - phone
                      - listed
                      - hasLeft
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          plate:
                            type: string
                          brand:
                            type:
                              - string
                              - "null"
                          model:
                            type:
                              - string
                              - "null"
                        required:
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  person:
                    anyOf:
                      - type: object
                        properties:
                          name:
                            type: string
                          phone:
                            type:
                              - string
                              - "null"
                        required:
                          - name
                          - phone
                        additionalProperties: false
                      - type: "null"
                  customerId:
                    type:
                      - string
                      - "null"
                  rivals:
                    type: number
                  lookalikes:
                    type: array
                    items:
                      type: object
                      properties:
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        id:
                          type: string
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                            required:
                              - plate
                              - brand
                              - model
                            additionalProperties: false
                      required:
                        - name
                        - phone
                        - id
                        - motorcycles
                      additionalProperties: false
                  customerMotorcycleId:
                    type:
                      - string
                      - "null"
                  motorcycleHolder:
                    anyOf:
                      - type: object
                        properties:
                          customerId:
                            type: string
                          name:
                            type: string
                          motorcycleId:
                            type: string
                        required:
                          - customerId
                          - name
                          - motorcycleId
                        additionalProperties: false
                      - type: "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  orderMechanicId:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - motorcycleId
                  - start
                  - reason
                  - status
                  - proposedStart
                  - turnedDownStart
                  - proposedBy
                  - cancellation
                  - closingReason
                  - isTimeTaken
                  - isClosedThen
                  - isProposalClosed
                  - isOverCapacity
                  - isReminded
                  - workshop
                  - motorcycle
                  - person
                  - customerId
                  - rivals
                  - lookalikes
                  - customerMotorcycleId
                  - motorcycleHolder
                  - orderId
                  - orderMechanicId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /agenda:
    get:
      summary: Up to seven days of appointments, free slots and blocked hours
      description: "Access: canManageAppointments."
      parameters:
        - schema:
            type: string
            format: date
            allOf:
              - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
              - pattern: ^(19|20)\d\d-
          in: query
          name: from
          required: true
        - schema:
            default: 7
            type: integer
            minimum: 1
            maximum: 7
          in: query
          name: days
          required: false
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  capacity:
                    type: number
                  days:
                    type: array
                    items:
                      type: object
                      properties:
                        day:
                          type: string
                        closure:
                          anyOf:
                            - oneOf:
                                - type: object
                                  properties:
                                    kind:
                                      type: string
                                      enum:
                                        - closedDates
                                    note:
                                      type:
                                        - string
                                        - "null"
                                  required:
                                    - kind
                                    - note
                                  additionalProperties: false
                                - type: object
                                  properties:
                                    kind:
                                      type: string
                                      enum:
                                        - holiday
                                    name:
                                      type: object
                                      properties:
                                        es:
                                          type: string
                                        en:
                                          type: string
                                      required:
                                        - es
                                        - en
                                      additionalProperties: false
                                  required:
                                    - kind
                                    - name
                                  additionalProperties: false
                                - type: object
                                  properties:
                                    kind:
                                      type: string
                                      enum:
                                        - dayOff
                                  required:
                                    - kind
                                  additionalProperties: false
                            - type: "null"
                        freeTimes:
                          type: array
                          items:
                            type: string
                        placesLeft:
                          type: object
                          propertyNames:
                            type: string
                          additionalProperties:
                            type: number
                      required:
                        - day
                        - closure
                        - freeTimes
                        - placesLeft
                      additionalProperties: false
                  entries:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        start:
                          type: string
                        reason:
                          type: string
                        status:
                          type: string
                          enum:
                            - requested
                            - confirmed
                            - declined
                            - done
                            - cancelled
                        proposedStart:
                          type:
                            - string
                            - "null"
                        proposedBy:
                          type: string
                          enum:
                            - owner
                            - workshop
                        cancellation:
                          anyOf:
                            - type: string
                              enum:
                                - byOwner
                                - byWorkshop
                                - noShow
                            - type: "null"
                        isReminded:
                          type: boolean
                        name:
                          type:
                            - string
                            - "null"
                        plate:
                          type:
                            - string
                            - "null"
                        model:
                          type:
                            - string
                            - "null"
                      required:
                        - id
                        - start
                        - reason
                        - status
                        - proposedStart
                        - proposedBy
                        - cancellation
                        - isReminded
                        - name
                        - plate
                        - model
                      additionalProperties: false
                  blocks:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        day:
                          type: string
                        from:
                          type: string
                        to:
                          type: string
                        note:
                          type:
                            - string
                            - "null"
                      required:
                        - id
                        - day
                        - from
                        - to
                        - note
                      additionalProperties: false
                required:
                  - capacity
                  - days
                  - entries
                  - blocks
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    post:
      summary: Book a caller or walk-in from the customer book
      description: "Access: canManageAppointments."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                customerId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                motorcycleId:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                    - type: "null"
                start:
                  type: string
                  minLength: 1
                reason:
                  type: string
                  minLength: 1
                  maxLength: 500
              required:
                - customerId
                - start
                - reason
      security:
        - token: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type:
                      - string
                      - "null"
                  start:
                    type: string
                  reason:
                    type: string
                  status:
                    type: string
                    enum:
                      - requested
                      - confirmed
                      - declined
                      - done
                      - cancelled
                  proposedStart:
                    type:
                      - string
                      - "null"
                  turnedDownStart:
                    type:
                      - string
                      - "null"
                  proposedBy:
                    type: string
                    enum:
                      - owner
                      - workshop
                  cancellation:
                    anyOf:
                      - type: string
                        enum:
                          - byOwner
                          - byWorkshop
                          - noShow
                      - type: "null"
                  closingReason:
                    type:
                      - string
                      - "null"
                  isTimeTaken:
                    type: boolean
                  isClosedThen:
                    type: boolean
                  isProposalClosed:
                    type: boolean
                  isOverCapacity:
                    type: boolean
                  isReminded:
                    type: boolean
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      address:
                        type: string
                      city:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                      hasLeft:
                        type: boolean
                    required:
                      - name
                      - address
                      - city
                      - phone
                      - listed
                      - hasLeft
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          plate:
                            type: string
                          brand:
                            type:
                              - string
                              - "null"
                          model:
                            type:
                              - string
                              - "null"
                        required:
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  person:
                    anyOf:
                      - type: object
                        properties:
                          name:
                            type: string
                          phone:
                            type:
                              - string
                              - "null"
                        required:
                          - name
                          - phone
                        additionalProperties: false
                      - type: "null"
                  customerId:
                    type:
                      - string
                      - "null"
                  rivals:
                    type: number
                  lookalikes:
                    type: array
                    items:
                      type: object
                      properties:
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        id:
                          type: string
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                            required:
                              - plate
                              - brand
                              - model
                            additionalProperties: false
                      required:
                        - name
                        - phone
                        - id
                        - motorcycles
                      additionalProperties: false
                  customerMotorcycleId:
                    type:
                      - string
                      - "null"
                  motorcycleHolder:
                    anyOf:
                      - type: object
                        properties:
                          customerId:
                            type: string
                          name:
                            type: string
                          motorcycleId:
                            type: string
                        required:
                          - customerId
                          - name
                          - motorcycleId
                        additionalProperties: false
                      - type: "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  orderMechanicId:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - motorcycleId
                  - start
                  - reason
                  - status
                  - proposedStart
                  - turnedDownStart
                  - proposedBy
                  - cancellation
                  - closingReason
                  - isTimeTaken
                  - isClosedThen
                  - isProposalClosed
                  - isOverCapacity
                  - isReminded
                  - workshop
                  - motorcycle
                  - person
                  - customerId
                  - rivals
                  - lookalikes
                  - customerMotorcycleId
                  - motorcycleHolder
                  - orderId
                  - orderMechanicId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /agenda/week:
    get:
      summary: How full each of seven days is
      description: "Access: canManageAppointments."
      parameters:
        - schema:
            type: string
            format: date
            allOf:
              - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
              - pattern: ^(19|20)\d\d-
          in: query
          name: from
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        day:
                          type: string
                        closure:
                          anyOf:
                            - oneOf:
                                - type: object
                                  properties:
                                    kind:
                                      type: string
                                      enum:
                                        - closedDates
                                    note:
                                      type:
                                        - string
                                        - "null"
                                  required:
                                    - kind
                                    - note
                                  additionalProperties: false
                                - type: object
                                  properties:
                                    kind:
                                      type: string
                                      enum:
                                        - holiday
                                    name:
                                      type: object
                                      properties:
                                        es:
                                          type: string
                                        en:
                                          type: string
                                      required:
                                        - es
                                        - en
                                      additionalProperties: false
                                  required:
                                    - kind
                                    - name
                                  additionalProperties: false
                                - type: object
                                  properties:
                                    kind:
                                      type: string
                                      enum:
                                        - dayOff
                                  required:
                                    - kind
                                  additionalProperties: false
                            - type: "null"
                        places:
                          type: number
                        booked:
                          type: number
                        requested:
                          type: number
                      required:
                        - day
                        - closure
                        - places
                        - booked
                        - requested
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /agenda/blocks:
    post:
      summary: Block some hours of one day
      description: "Access: canManageAppointments."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                day:
                  type: string
                  format: date
                  allOf:
                    - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                    - pattern: ^(19|20)\d\d-
                from:
                  type: string
                  minLength: 1
                  pattern: ^(([01]\d|2[0-3]):[03]0|24:00)$
                to:
                  type: string
                  minLength: 1
                  pattern: ^(([01]\d|2[0-3]):[03]0|24:00)$
                note:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 80
                    - type: "null"
              required:
                - day
                - from
                - to
      security:
        - token: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  day:
                    type: string
                  from:
                    type: string
                  to:
                    type: string
                  note:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - day
                  - from
                  - to
                  - note
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /agenda/blocks/{id}:
    delete:
      summary: Free blocked hours again
      description: "Access: canManageAppointments."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /workshop/stranded:
    get:
      summary: Appointments, requests and proposals that the hours or the capacity no
        longer fit
      description: "Access: canManageAppointments."
      parameters:
        - schema:
            default: 20
            type: integer
            minimum: 1
            maximum: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        workshopId:
                          type: string
                        ownerUserId:
                          type:
                            - string
                            - "null"
                        motorcycleId:
                          type:
                            - string
                            - "null"
                        start:
                          type: string
                        reason:
                          type: string
                        status:
                          type: string
                          enum:
                            - requested
                            - confirmed
                            - declined
                            - done
                            - cancelled
                        proposedStart:
                          type:
                            - string
                            - "null"
                        turnedDownStart:
                          type:
                            - string
                            - "null"
                        proposedBy:
                          type: string
                          enum:
                            - owner
                            - workshop
                        cancellation:
                          anyOf:
                            - type: string
                              enum:
                                - byOwner
                                - byWorkshop
                                - noShow
                            - type: "null"
                        closingReason:
                          type:
                            - string
                            - "null"
                        isTimeTaken:
                          type: boolean
                        isClosedThen:
                          type: boolean
                        isProposalClosed:
                          type: boolean
                        isOverCapacity:
                          type: boolean
                        isReminded:
                          type: boolean
                        workshop:
                          type: object
                          properties:
                            name:
                              type: string
                            address:
                              type: string
                            city:
                              type: string
                            phone:
                              type: string
                            listed:
                              type: boolean
                            hasLeft:
                              type: boolean
                          required:
                            - name
                            - address
                            - city
                            - phone
                            - listed
                            - hasLeft
                          additionalProperties: false
                        motorcycle:
                          anyOf:
                            - type: object
                              properties:
                                plate:
                                  type: string
                                brand:
                                  type:
                                    - string
                                    - "null"
                                model:
                                  type:
                                    - string
                                    - "null"
                              required:
                                - plate
                                - brand
                                - model
                              additionalProperties: false
                            - type: "null"
                        person:
                          anyOf:
                            - type: object
                              properties:
                                name:
                                  type: string
                                phone:
                                  type:
                                    - string
                                    - "null"
                              required:
                                - name
                                - phone
                              additionalProperties: false
                            - type: "null"
                        customerId:
                          type:
                            - string
                            - "null"
                        rivals:
                          type: number
                      required:
                        - id
                        - workshopId
                        - ownerUserId
                        - motorcycleId
                        - start
                        - reason
                        - status
                        - proposedStart
                        - turnedDownStart
                        - proposedBy
                        - cancellation
                        - closingReason
                        - isTimeTaken
                        - isClosedThen
                        - isProposalClosed
                        - isOverCapacity
                        - isReminded
                        - workshop
                        - motorcycle
                        - person
                        - customerId
                        - rivals
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /appointments/{id}/confirm:
    post:
      summary: Confirm a request, and file its owner in the book
      description: "Access: canManageAppointments."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                start:
                  type: string
                  format: date-time
                  allOf:
                    - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    - pattern: ^(19|20)\d\d-
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type:
                      - string
                      - "null"
                  start:
                    type: string
                  reason:
                    type: string
                  status:
                    type: string
                    enum:
                      - requested
                      - confirmed
                      - declined
                      - done
                      - cancelled
                  proposedStart:
                    type:
                      - string
                      - "null"
                  turnedDownStart:
                    type:
                      - string
                      - "null"
                  proposedBy:
                    type: string
                    enum:
                      - owner
                      - workshop
                  cancellation:
                    anyOf:
                      - type: string
                        enum:
                          - byOwner
                          - byWorkshop
                          - noShow
                      - type: "null"
                  closingReason:
                    type:
                      - string
                      - "null"
                  isTimeTaken:
                    type: boolean
                  isClosedThen:
                    type: boolean
                  isProposalClosed:
                    type: boolean
                  isOverCapacity:
                    type: boolean
                  isReminded:
                    type: boolean
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      address:
                        type: string
                      city:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                      hasLeft:
                        type: boolean
                    required:
                      - name
                      - address
                      - city
                      - phone
                      - listed
                      - hasLeft
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          plate:
                            type: string
                          brand:
                            type:
                              - string
                              - "null"
                          model:
                            type:
                              - string
                              - "null"
                        required:
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  person:
                    anyOf:
                      - type: object
                        properties:
                          name:
                            type: string
                          phone:
                            type:
                              - string
                              - "null"
                        required:
                          - name
                          - phone
                        additionalProperties: false
                      - type: "null"
                  customerId:
                    type:
                      - string
                      - "null"
                  rivals:
                    type: number
                  lookalikes:
                    type: array
                    items:
                      type: object
                      properties:
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        id:
                          type: string
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                            required:
                              - plate
                              - brand
                              - model
                            additionalProperties: false
                      required:
                        - name
                        - phone
                        - id
                        - motorcycles
                      additionalProperties: false
                  customerMotorcycleId:
                    type:
                      - string
                      - "null"
                  motorcycleHolder:
                    anyOf:
                      - type: object
                        properties:
                          customerId:
                            type: string
                          name:
                            type: string
                          motorcycleId:
                            type: string
                        required:
                          - customerId
                          - name
                          - motorcycleId
                        additionalProperties: false
                      - type: "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  orderMechanicId:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - motorcycleId
                  - start
                  - reason
                  - status
                  - proposedStart
                  - turnedDownStart
                  - proposedBy
                  - cancellation
                  - closingReason
                  - isTimeTaken
                  - isClosedThen
                  - isProposalClosed
                  - isOverCapacity
                  - isReminded
                  - workshop
                  - motorcycle
                  - person
                  - customerId
                  - rivals
                  - lookalikes
                  - customerMotorcycleId
                  - motorcycleHolder
                  - orderId
                  - orderMechanicId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /appointments/{id}/decline:
    post:
      summary: Decline a request, with a reason
      description: "Access: canManageAppointments."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                reason:
                  type: string
                  minLength: 1
                  maxLength: 500
              required:
                - reason
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type:
                      - string
                      - "null"
                  start:
                    type: string
                  reason:
                    type: string
                  status:
                    type: string
                    enum:
                      - requested
                      - confirmed
                      - declined
                      - done
                      - cancelled
                  proposedStart:
                    type:
                      - string
                      - "null"
                  turnedDownStart:
                    type:
                      - string
                      - "null"
                  proposedBy:
                    type: string
                    enum:
                      - owner
                      - workshop
                  cancellation:
                    anyOf:
                      - type: string
                        enum:
                          - byOwner
                          - byWorkshop
                          - noShow
                      - type: "null"
                  closingReason:
                    type:
                      - string
                      - "null"
                  isTimeTaken:
                    type: boolean
                  isClosedThen:
                    type: boolean
                  isProposalClosed:
                    type: boolean
                  isOverCapacity:
                    type: boolean
                  isReminded:
                    type: boolean
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      address:
                        type: string
                      city:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                      hasLeft:
                        type: boolean
                    required:
                      - name
                      - address
                      - city
                      - phone
                      - listed
                      - hasLeft
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          plate:
                            type: string
                          brand:
                            type:
                              - string
                              - "null"
                          model:
                            type:
                              - string
                              - "null"
                        required:
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  person:
                    anyOf:
                      - type: object
                        properties:
                          name:
                            type: string
                          phone:
                            type:
                              - string
                              - "null"
                        required:
                          - name
                          - phone
                        additionalProperties: false
                      - type: "null"
                  customerId:
                    type:
                      - string
                      - "null"
                  rivals:
                    type: number
                  lookalikes:
                    type: array
                    items:
                      type: object
                      properties:
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        id:
                          type: string
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                            required:
                              - plate
                              - brand
                              - model
                            additionalProperties: false
                      required:
                        - name
                        - phone
                        - id
                        - motorcycles
                      additionalProperties: false
                  customerMotorcycleId:
                    type:
                      - string
                      - "null"
                  motorcycleHolder:
                    anyOf:
                      - type: object
                        properties:
                          customerId:
                            type: string
                          name:
                            type: string
                          motorcycleId:
                            type: string
                        required:
                          - customerId
                          - name
                          - motorcycleId
                        additionalProperties: false
                      - type: "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  orderMechanicId:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - motorcycleId
                  - start
                  - reason
                  - status
                  - proposedStart
                  - turnedDownStart
                  - proposedBy
                  - cancellation
                  - closingReason
                  - isTimeTaken
                  - isClosedThen
                  - isProposalClosed
                  - isOverCapacity
                  - isReminded
                  - workshop
                  - motorcycle
                  - person
                  - customerId
                  - rivals
                  - lookalikes
                  - customerMotorcycleId
                  - motorcycleHolder
                  - orderId
                  - orderMechanicId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /appointments/{id}/reschedule:
    post:
      summary: Propose another time or edit the reason. The workshop may set a time
        agreed by phone
      description: "Access: owner, canManageAppointments."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                start:
                  anyOf:
                    - type: string
                      format: date-time
                      allOf:
                        - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                        - pattern: ^(19|20)\d\d-
                    - type: "null"
                reason:
                  type: string
                  minLength: 1
                  maxLength: 500
                agreed:
                  default: false
                  type: boolean
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type:
                      - string
                      - "null"
                  start:
                    type: string
                  reason:
                    type: string
                  status:
                    type: string
                    enum:
                      - requested
                      - confirmed
                      - declined
                      - done
                      - cancelled
                  proposedStart:
                    type:
                      - string
                      - "null"
                  turnedDownStart:
                    type:
                      - string
                      - "null"
                  proposedBy:
                    type: string
                    enum:
                      - owner
                      - workshop
                  cancellation:
                    anyOf:
                      - type: string
                        enum:
                          - byOwner
                          - byWorkshop
                          - noShow
                      - type: "null"
                  closingReason:
                    type:
                      - string
                      - "null"
                  isTimeTaken:
                    type: boolean
                  isClosedThen:
                    type: boolean
                  isProposalClosed:
                    type: boolean
                  isOverCapacity:
                    type: boolean
                  isReminded:
                    type: boolean
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      address:
                        type: string
                      city:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                      hasLeft:
                        type: boolean
                    required:
                      - name
                      - address
                      - city
                      - phone
                      - listed
                      - hasLeft
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          plate:
                            type: string
                          brand:
                            type:
                              - string
                              - "null"
                          model:
                            type:
                              - string
                              - "null"
                        required:
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  person:
                    anyOf:
                      - type: object
                        properties:
                          name:
                            type: string
                          phone:
                            type:
                              - string
                              - "null"
                        required:
                          - name
                          - phone
                        additionalProperties: false
                      - type: "null"
                  customerId:
                    type:
                      - string
                      - "null"
                  rivals:
                    type: number
                  lookalikes:
                    type: array
                    items:
                      type: object
                      properties:
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        id:
                          type: string
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                            required:
                              - plate
                              - brand
                              - model
                            additionalProperties: false
                      required:
                        - name
                        - phone
                        - id
                        - motorcycles
                      additionalProperties: false
                  customerMotorcycleId:
                    type:
                      - string
                      - "null"
                  motorcycleHolder:
                    anyOf:
                      - type: object
                        properties:
                          customerId:
                            type: string
                          name:
                            type: string
                          motorcycleId:
                            type: string
                        required:
                          - customerId
                          - name
                          - motorcycleId
                        additionalProperties: false
                      - type: "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  orderMechanicId:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - motorcycleId
                  - start
                  - reason
                  - status
                  - proposedStart
                  - turnedDownStart
                  - proposedBy
                  - cancellation
                  - closingReason
                  - isTimeTaken
                  - isClosedThen
                  - isProposalClosed
                  - isOverCapacity
                  - isReminded
                  - workshop
                  - motorcycle
                  - person
                  - customerId
                  - rivals
                  - lookalikes
                  - customerMotorcycleId
                  - motorcycleHolder
                  - orderId
                  - orderMechanicId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /appointments/{id}/withdraw:
    post:
      summary: Withdraw a time that the caller proposed
      description: "Access: owner, canManageAppointments."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                start:
                  type: string
                  format: date-time
                  allOf:
                    - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    - pattern: ^(19|20)\d\d-
              required:
                - start
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type:
                      - string
                      - "null"
                  start:
                    type: string
                  reason:
                    type: string
                  status:
                    type: string
                    enum:
                      - requested
                      - confirmed
                      - declined
                      - done
                      - cancelled
                  proposedStart:
                    type:
                      - string
                      - "null"
                  turnedDownStart:
                    type:
                      - string
                      - "null"
                  proposedBy:
                    type: string
                    enum:
                      - owner
                      - workshop
                  cancellation:
                    anyOf:
                      - type: string
                        enum:
                          - byOwner
                          - byWorkshop
                          - noShow
                      - type: "null"
                  closingReason:
                    type:
                      - string
                      - "null"
                  isTimeTaken:
                    type: boolean
                  isClosedThen:
                    type: boolean
                  isProposalClosed:
                    type: boolean
                  isOverCapacity:
                    type: boolean
                  isReminded:
                    type: boolean
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      address:
                        type: string
                      city:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                      hasLeft:
                        type: boolean
                    required:
                      - name
                      - address
                      - city
                      - phone
                      - listed
                      - hasLeft
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          plate:
                            type: string
                          brand:
                            type:
                              - string
                              - "null"
                          model:
                            type:
                              - string
                              - "null"
                        required:
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  person:
                    anyOf:
                      - type: object
                        properties:
                          name:
                            type: string
                          phone:
                            type:
                              - string
                              - "null"
                        required:
                          - name
                          - phone
                        additionalProperties: false
                      - type: "null"
                  customerId:
                    type:
                      - string
                      - "null"
                  rivals:
                    type: number
                  lookalikes:
                    type: array
                    items:
                      type: object
                      properties:
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        id:
                          type: string
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                            required:
                              - plate
                              - brand
                              - model
                            additionalProperties: false
                      required:
                        - name
                        - phone
                        - id
                        - motorcycles
                      additionalProperties: false
                  customerMotorcycleId:
                    type:
                      - string
                      - "null"
                  motorcycleHolder:
                    anyOf:
                      - type: object
                        properties:
                          customerId:
                            type: string
                          name:
                            type: string
                          motorcycleId:
                            type: string
                        required:
                          - customerId
                          - name
                          - motorcycleId
                        additionalProperties: false
                      - type: "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  orderMechanicId:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - motorcycleId
                  - start
                  - reason
                  - status
                  - proposedStart
                  - turnedDownStart
                  - proposedBy
                  - cancellation
                  - closingReason
                  - isTimeTaken
                  - isClosedThen
                  - isProposalClosed
                  - isOverCapacity
                  - isReminded
                  - workshop
                  - motorcycle
                  - person
                  - customerId
                  - rivals
                  - lookalikes
                  - customerMotorcycleId
                  - motorcycleHolder
                  - orderId
                  - orderMechanicId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /appointments/{id}/accept:
    post:
      summary: Accept the time that the other side proposed
      description: "Access: owner, canManageAppointments."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                start:
                  type: string
                  format: date-time
                  allOf:
                    - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    - pattern: ^(19|20)\d\d-
              required:
                - start
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type:
                      - string
                      - "null"
                  start:
                    type: string
                  reason:
                    type: string
                  status:
                    type: string
                    enum:
                      - requested
                      - confirmed
                      - declined
                      - done
                      - cancelled
                  proposedStart:
                    type:
                      - string
                      - "null"
                  turnedDownStart:
                    type:
                      - string
                      - "null"
                  proposedBy:
                    type: string
                    enum:
                      - owner
                      - workshop
                  cancellation:
                    anyOf:
                      - type: string
                        enum:
                          - byOwner
                          - byWorkshop
                          - noShow
                      - type: "null"
                  closingReason:
                    type:
                      - string
                      - "null"
                  isTimeTaken:
                    type: boolean
                  isClosedThen:
                    type: boolean
                  isProposalClosed:
                    type: boolean
                  isOverCapacity:
                    type: boolean
                  isReminded:
                    type: boolean
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      address:
                        type: string
                      city:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                      hasLeft:
                        type: boolean
                    required:
                      - name
                      - address
                      - city
                      - phone
                      - listed
                      - hasLeft
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          plate:
                            type: string
                          brand:
                            type:
                              - string
                              - "null"
                          model:
                            type:
                              - string
                              - "null"
                        required:
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  person:
                    anyOf:
                      - type: object
                        properties:
                          name:
                            type: string
                          phone:
                            type:
                              - string
                              - "null"
                        required:
                          - name
                          - phone
                        additionalProperties: false
                      - type: "null"
                  customerId:
                    type:
                      - string
                      - "null"
                  rivals:
                    type: number
                  lookalikes:
                    type: array
                    items:
                      type: object
                      properties:
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        id:
                          type: string
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                            required:
                              - plate
                              - brand
                              - model
                            additionalProperties: false
                      required:
                        - name
                        - phone
                        - id
                        - motorcycles
                      additionalProperties: false
                  customerMotorcycleId:
                    type:
                      - string
                      - "null"
                  motorcycleHolder:
                    anyOf:
                      - type: object
                        properties:
                          customerId:
                            type: string
                          name:
                            type: string
                          motorcycleId:
                            type: string
                        required:
                          - customerId
                          - name
                          - motorcycleId
                        additionalProperties: false
                      - type: "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  orderMechanicId:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - motorcycleId
                  - start
                  - reason
                  - status
                  - proposedStart
                  - turnedDownStart
                  - proposedBy
                  - cancellation
                  - closingReason
                  - isTimeTaken
                  - isClosedThen
                  - isProposalClosed
                  - isOverCapacity
                  - isReminded
                  - workshop
                  - motorcycle
                  - person
                  - customerId
                  - rivals
                  - lookalikes
                  - customerMotorcycleId
                  - motorcycleHolder
                  - orderId
                  - orderMechanicId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /appointments/{id}/turn-down:
    post:
      summary: Turn down the time that the other side proposed
      description: "Access: owner, canManageAppointments."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                start:
                  type: string
                  format: date-time
                  allOf:
                    - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    - pattern: ^(19|20)\d\d-
              required:
                - start
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type:
                      - string
                      - "null"
                  start:
                    type: string
                  reason:
                    type: string
                  status:
                    type: string
                    enum:
                      - requested
                      - confirmed
                      - declined
                      - done
                      - cancelled
                  proposedStart:
                    type:
                      - string
                      - "null"
                  turnedDownStart:
                    type:
                      - string
                      - "null"
                  proposedBy:
                    type: string
                    enum:
                      - owner
                      - workshop
                  cancellation:
                    anyOf:
                      - type: string
                        enum:
                          - byOwner
                          - byWorkshop
                          - noShow
                      - type: "null"
                  closingReason:
                    type:
                      - string
                      - "null"
                  isTimeTaken:
                    type: boolean
                  isClosedThen:
                    type: boolean
                  isProposalClosed:
                    type: boolean
                  isOverCapacity:
                    type: boolean
                  isReminded:
                    type: boolean
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      address:
                        type: string
                      city:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                      hasLeft:
                        type: boolean
                    required:
                      - name
                      - address
                      - city
                      - phone
                      - listed
                      - hasLeft
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          plate:
                            type: string
                          brand:
                            type:
                              - string
                              - "null"
                          model:
                            type:
                              - string
                              - "null"
                        required:
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  person:
                    anyOf:
                      - type: object
                        properties:
                          name:
                            type: string
                          phone:
                            type:
                              - string
                              - "null"
                        required:
                          - name
                          - phone
                        additionalProperties: false
                      - type: "null"
                  customerId:
                    type:
                      - string
                      - "null"
                  rivals:
                    type: number
                  lookalikes:
                    type: array
                    items:
                      type: object
                      properties:
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        id:
                          type: string
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                            required:
                              - plate
                              - brand
                              - model
                            additionalProperties: false
                      required:
                        - name
                        - phone
                        - id
                        - motorcycles
                      additionalProperties: false
                  customerMotorcycleId:
                    type:
                      - string
                      - "null"
                  motorcycleHolder:
                    anyOf:
                      - type: object
                        properties:
                          customerId:
                            type: string
                          name:
                            type: string
                          motorcycleId:
                            type: string
                        required:
                          - customerId
                          - name
                          - motorcycleId
                        additionalProperties: false
                      - type: "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  orderMechanicId:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - motorcycleId
                  - start
                  - reason
                  - status
                  - proposedStart
                  - turnedDownStart
                  - proposedBy
                  - cancellation
                  - closingReason
                  - isTimeTaken
                  - isClosedThen
                  - isProposalClosed
                  - isOverCapacity
                  - isReminded
                  - workshop
                  - motorcycle
                  - person
                  - customerId
                  - rivals
                  - lookalikes
                  - customerMotorcycleId
                  - motorcycleHolder
                  - orderId
                  - orderMechanicId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /appointments/{id}/cancel:
    post:
      summary: Cancel a request or an appointment
      description: "Access: owner, canManageAppointments."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                reason:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 500
                    - type: "null"
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type:
                      - string
                      - "null"
                  start:
                    type: string
                  reason:
                    type: string
                  status:
                    type: string
                    enum:
                      - requested
                      - confirmed
                      - declined
                      - done
                      - cancelled
                  proposedStart:
                    type:
                      - string
                      - "null"
                  turnedDownStart:
                    type:
                      - string
                      - "null"
                  proposedBy:
                    type: string
                    enum:
                      - owner
                      - workshop
                  cancellation:
                    anyOf:
                      - type: string
                        enum:
                          - byOwner
                          - byWorkshop
                          - noShow
                      - type: "null"
                  closingReason:
                    type:
                      - string
                      - "null"
                  isTimeTaken:
                    type: boolean
                  isClosedThen:
                    type: boolean
                  isProposalClosed:
                    type: boolean
                  isOverCapacity:
                    type: boolean
                  isReminded:
                    type: boolean
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      address:
                        type: string
                      city:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                      hasLeft:
                        type: boolean
                    required:
                      - name
                      - address
                      - city
                      - phone
                      - listed
                      - hasLeft
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          plate:
                            type: string
                          brand:
                            type:
                              - string
                              - "null"
                          model:
                            type:
                              - string
                              - "null"
                        required:
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  person:
                    anyOf:
                      - type: object
                        properties:
                          name:
                            type: string
                          phone:
                            type:
                              - string
                              - "null"
                        required:
                          - name
                          - phone
                        additionalProperties: false
                      - type: "null"
                  customerId:
                    type:
                      - string
                      - "null"
                  rivals:
                    type: number
                  lookalikes:
                    type: array
                    items:
                      type: object
                      properties:
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        id:
                          type: string
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                            required:
                              - plate
                              - brand
                              - model
                            additionalProperties: false
                      required:
                        - name
                        - phone
                        - id
                        - motorcycles
                      additionalProperties: false
                  customerMotorcycleId:
                    type:
                      - string
                      - "null"
                  motorcycleHolder:
                    anyOf:
                      - type: object
                        properties:
                          customerId:
                            type: string
                          name:
                            type: string
                          motorcycleId:
                            type: string
                        required:
                          - customerId
                          - name
                          - motorcycleId
                        additionalProperties: false
                      - type: "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  orderMechanicId:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - motorcycleId
                  - start
                  - reason
                  - status
                  - proposedStart
                  - turnedDownStart
                  - proposedBy
                  - cancellation
                  - closingReason
                  - isTimeTaken
                  - isClosedThen
                  - isProposalClosed
                  - isOverCapacity
                  - isReminded
                  - workshop
                  - motorcycle
                  - person
                  - customerId
                  - rivals
                  - lookalikes
                  - customerMotorcycleId
                  - motorcycleHolder
                  - orderId
                  - orderMechanicId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /appointments/{id}/done:
    post:
      summary: Note that the customer has come, also early or after a no-show
      description: "Access: canManageAppointments."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type:
                      - string
                      - "null"
                  start:
                    type: string
                  reason:
                    type: string
                  status:
                    type: string
                    enum:
                      - requested
                      - confirmed
                      - declined
                      - done
                      - cancelled
                  proposedStart:
                    type:
                      - string
                      - "null"
                  turnedDownStart:
                    type:
                      - string
                      - "null"
                  proposedBy:
                    type: string
                    enum:
                      - owner
                      - workshop
                  cancellation:
                    anyOf:
                      - type: string
                        enum:
                          - byOwner
                          - byWorkshop
                          - noShow
                      - type: "null"
                  closingReason:
                    type:
                      - string
                      - "null"
                  isTimeTaken:
                    type: boolean
                  isClosedThen:
                    type: boolean
                  isProposalClosed:
                    type: boolean
                  isOverCapacity:
                    type: boolean
                  isReminded:
                    type: boolean
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      address:
                        type: string
                      city:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                      hasLeft:
                        type: boolean
                    required:
                      - name
                      - address
                      - city
                      - phone
                      - listed
                      - hasLeft
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          plate:
                            type: string
                          brand:
                            type:
                              - string
                              - "null"
                          model:
                            type:
                              - string
                              - "null"
                        required:
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  person:
                    anyOf:
                      - type: object
                        properties:
                          name:
                            type: string
                          phone:
                            type:
                              - string
                              - "null"
                        required:
                          - name
                          - phone
                        additionalProperties: false
                      - type: "null"
                  customerId:
                    type:
                      - string
                      - "null"
                  rivals:
                    type: number
                  lookalikes:
                    type: array
                    items:
                      type: object
                      properties:
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        id:
                          type: string
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                            required:
                              - plate
                              - brand
                              - model
                            additionalProperties: false
                      required:
                        - name
                        - phone
                        - id
                        - motorcycles
                      additionalProperties: false
                  customerMotorcycleId:
                    type:
                      - string
                      - "null"
                  motorcycleHolder:
                    anyOf:
                      - type: object
                        properties:
                          customerId:
                            type: string
                          name:
                            type: string
                          motorcycleId:
                            type: string
                        required:
                          - customerId
                          - name
                          - motorcycleId
                        additionalProperties: false
                      - type: "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  orderMechanicId:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - motorcycleId
                  - start
                  - reason
                  - status
                  - proposedStart
                  - turnedDownStart
                  - proposedBy
                  - cancellation
                  - closingReason
                  - isTimeTaken
                  - isClosedThen
                  - isProposalClosed
                  - isOverCapacity
                  - isReminded
                  - workshop
                  - motorcycle
                  - person
                  - customerId
                  - rivals
                  - lookalikes
                  - customerMotorcycleId
                  - motorcycleHolder
                  - orderId
                  - orderMechanicId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /appointments/{id}/no-show:
    post:
      summary: Cancel an appointment because nobody came
      description: "Access: canManageAppointments."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type:
                      - string
                      - "null"
                  start:
                    type: string
                  reason:
                    type: string
                  status:
                    type: string
                    enum:
                      - requested
                      - confirmed
                      - declined
                      - done
                      - cancelled
                  proposedStart:
                    type:
                      - string
                      - "null"
                  turnedDownStart:
                    type:
                      - string
                      - "null"
                  proposedBy:
                    type: string
                    enum:
                      - owner
                      - workshop
                  cancellation:
                    anyOf:
                      - type: string
                        enum:
                          - byOwner
                          - byWorkshop
                          - noShow
                      - type: "null"
                  closingReason:
                    type:
                      - string
                      - "null"
                  isTimeTaken:
                    type: boolean
                  isClosedThen:
                    type: boolean
                  isProposalClosed:
                    type: boolean
                  isOverCapacity:
                    type: boolean
                  isReminded:
                    type: boolean
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      address:
                        type: string
                      city:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                      hasLeft:
                        type: boolean
                    required:
                      - name
                      - address
                      - city
                      - phone
                      - listed
                      - hasLeft
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          plate:
                            type: string
                          brand:
                            type:
                              - string
                              - "null"
                          model:
                            type:
                              - string
                              - "null"
                        required:
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  person:
                    anyOf:
                      - type: object
                        properties:
                          name:
                            type: string
                          phone:
                            type:
                              - string
                              - "null"
                        required:
                          - name
                          - phone
                        additionalProperties: false
                      - type: "null"
                  customerId:
                    type:
                      - string
                      - "null"
                  rivals:
                    type: number
                  lookalikes:
                    type: array
                    items:
                      type: object
                      properties:
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        id:
                          type: string
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                            required:
                              - plate
                              - brand
                              - model
                            additionalProperties: false
                      required:
                        - name
                        - phone
                        - id
                        - motorcycles
                      additionalProperties: false
                  customerMotorcycleId:
                    type:
                      - string
                      - "null"
                  motorcycleHolder:
                    anyOf:
                      - type: object
                        properties:
                          customerId:
                            type: string
                          name:
                            type: string
                          motorcycleId:
                            type: string
                        required:
                          - customerId
                          - name
                          - motorcycleId
                        additionalProperties: false
                      - type: "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  orderMechanicId:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - motorcycleId
                  - start
                  - reason
                  - status
                  - proposedStart
                  - turnedDownStart
                  - proposedBy
                  - cancellation
                  - closingReason
                  - isTimeTaken
                  - isClosedThen
                  - isProposalClosed
                  - isOverCapacity
                  - isReminded
                  - workshop
                  - motorcycle
                  - person
                  - customerId
                  - rivals
                  - lookalikes
                  - customerMotorcycleId
                  - motorcycleHolder
                  - orderId
                  - orderMechanicId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /appointments/{id}/reopen:
    post:
      summary: Undo "done" or "no-show"
      description: "Access: canManageAppointments."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type:
                      - string
                      - "null"
                  start:
                    type: string
                  reason:
                    type: string
                  status:
                    type: string
                    enum:
                      - requested
                      - confirmed
                      - declined
                      - done
                      - cancelled
                  proposedStart:
                    type:
                      - string
                      - "null"
                  turnedDownStart:
                    type:
                      - string
                      - "null"
                  proposedBy:
                    type: string
                    enum:
                      - owner
                      - workshop
                  cancellation:
                    anyOf:
                      - type: string
                        enum:
                          - byOwner
                          - byWorkshop
                          - noShow
                      - type: "null"
                  closingReason:
                    type:
                      - string
                      - "null"
                  isTimeTaken:
                    type: boolean
                  isClosedThen:
                    type: boolean
                  isProposalClosed:
                    type: boolean
                  isOverCapacity:
                    type: boolean
                  isReminded:
                    type: boolean
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      address:
                        type: string
                      city:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                      hasLeft:
                        type: boolean
                    required:
                      - name
                      - address
                      - city
                      - phone
                      - listed
                      - hasLeft
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          plate:
                            type: string
                          brand:
                            type:
                              - string
                              - "null"
                          model:
                            type:
                              - string
                              - "null"
                        required:
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  person:
                    anyOf:
                      - type: object
                        properties:
                          name:
                            type: string
                          phone:
                            type:
                              - string
                              - "null"
                        required:
                          - name
                          - phone
                        additionalProperties: false
                      - type: "null"
                  customerId:
                    type:
                      - string
                      - "null"
                  rivals:
                    type: number
                  lookalikes:
                    type: array
                    items:
                      type: object
                      properties:
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        id:
                          type: string
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                            required:
                              - plate
                              - brand
                              - model
                            additionalProperties: false
                      required:
                        - name
                        - phone
                        - id
                        - motorcycles
                      additionalProperties: false
                  customerMotorcycleId:
                    type:
                      - string
                      - "null"
                  motorcycleHolder:
                    anyOf:
                      - type: object
                        properties:
                          customerId:
                            type: string
                          name:
                            type: string
                          motorcycleId:
                            type: string
                        required:
                          - customerId
                          - name
                          - motorcycleId
                        additionalProperties: false
                      - type: "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  orderMechanicId:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - motorcycleId
                  - start
                  - reason
                  - status
                  - proposedStart
                  - turnedDownStart
                  - proposedBy
                  - cancellation
                  - closingReason
                  - isTimeTaken
                  - isClosedThen
                  - isProposalClosed
                  - isOverCapacity
                  - isReminded
                  - workshop
                  - motorcycle
                  - person
                  - customerId
                  - rivals
                  - lookalikes
                  - customerMotorcycleId
                  - motorcycleHolder
                  - orderId
                  - orderMechanicId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /appointments/{id}/reminded:
    post:
      summary: Note that the customer was sent a reminder of this time
      description: "Access: canManageAppointments."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                start:
                  type: string
                  format: date-time
                  allOf:
                    - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    - pattern: ^(19|20)\d\d-
              required:
                - start
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type:
                      - string
                      - "null"
                  start:
                    type: string
                  reason:
                    type: string
                  status:
                    type: string
                    enum:
                      - requested
                      - confirmed
                      - declined
                      - done
                      - cancelled
                  proposedStart:
                    type:
                      - string
                      - "null"
                  turnedDownStart:
                    type:
                      - string
                      - "null"
                  proposedBy:
                    type: string
                    enum:
                      - owner
                      - workshop
                  cancellation:
                    anyOf:
                      - type: string
                        enum:
                          - byOwner
                          - byWorkshop
                          - noShow
                      - type: "null"
                  closingReason:
                    type:
                      - string
                      - "null"
                  isTimeTaken:
                    type: boolean
                  isClosedThen:
                    type: boolean
                  isProposalClosed:
                    type: boolean
                  isOverCapacity:
                    type: boolean
                  isReminded:
                    type: boolean
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      address:
                        type: string
                      city:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                      hasLeft:
                        type: boolean
                    required:
                      - name
                      - address
                      - city
                      - phone
                      - listed
                      - hasLeft
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          plate:
                            type: string
                          brand:
                            type:
                              - string
                              - "null"
                          model:
                            type:
                              - string
                              - "null"
                        required:
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  person:
                    anyOf:
                      - type: object
                        properties:
                          name:
                            type: string
                          phone:
                            type:
                              - string
                              - "null"
                        required:
                          - name
                          - phone
                        additionalProperties: false
                      - type: "null"
                  customerId:
                    type:
                      - string
                      - "null"
                  rivals:
                    type: number
                  lookalikes:
                    type: array
                    items:
                      type: object
                      properties:
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        id:
                          type: string
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                            required:
                              - plate
                              - brand
                              - model
                            additionalProperties: false
                      required:
                        - name
                        - phone
                        - id
                        - motorcycles
                      additionalProperties: false
                  customerMotorcycleId:
                    type:
                      - string
                      - "null"
                  motorcycleHolder:
                    anyOf:
                      - type: object
                        properties:
                          customerId:
                            type: string
                          name:
                            type: string
                          motorcycleId:
                            type: string
                        required:
                          - customerId
                          - name
                          - motorcycleId
                        additionalProperties: false
                      - type: "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  orderMechanicId:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - motorcycleId
                  - start
                  - reason
                  - status
                  - proposedStart
                  - turnedDownStart
                  - proposedBy
                  - cancellation
                  - closingReason
                  - isTimeTaken
                  - isClosedThen
                  - isProposalClosed
                  - isOverCapacity
                  - isReminded
                  - workshop
                  - motorcycle
                  - person
                  - customerId
                  - rivals
                  - lookalikes
                  - customerMotorcycleId
                  - motorcycleHolder
                  - orderId
                  - orderMechanicId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /appointments/{id}/file:
    post:
      summary: Say whether the owner is a customer with their plate or phone
      description: "Access: canManageAppointments."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                customerId:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                    - type: "null"
                changedHands:
                  default: false
                  type: boolean
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type:
                      - string
                      - "null"
                  start:
                    type: string
                  reason:
                    type: string
                  status:
                    type: string
                    enum:
                      - requested
                      - confirmed
                      - declined
                      - done
                      - cancelled
                  proposedStart:
                    type:
                      - string
                      - "null"
                  turnedDownStart:
                    type:
                      - string
                      - "null"
                  proposedBy:
                    type: string
                    enum:
                      - owner
                      - workshop
                  cancellation:
                    anyOf:
                      - type: string
                        enum:
                          - byOwner
                          - byWorkshop
                          - noShow
                      - type: "null"
                  closingReason:
                    type:
                      - string
                      - "null"
                  isTimeTaken:
                    type: boolean
                  isClosedThen:
                    type: boolean
                  isProposalClosed:
                    type: boolean
                  isOverCapacity:
                    type: boolean
                  isReminded:
                    type: boolean
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      address:
                        type: string
                      city:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                      hasLeft:
                        type: boolean
                    required:
                      - name
                      - address
                      - city
                      - phone
                      - listed
                      - hasLeft
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          plate:
                            type: string
                          brand:
                            type:
                              - string
                              - "null"
                          model:
                            type:
                              - string
                              - "null"
                        required:
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  person:
                    anyOf:
                      - type: object
                        properties:
                          name:
                            type: string
                          phone:
                            type:
                              - string
                              - "null"
                        required:
                          - name
                          - phone
                        additionalProperties: false
                      - type: "null"
                  customerId:
                    type:
                      - string
                      - "null"
                  rivals:
                    type: number
                  lookalikes:
                    type: array
                    items:
                      type: object
                      properties:
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        id:
                          type: string
                        motorcycles:
                          type: array
                          items:
                            type: object
                            properties:
                              plate:
                                type: string
                              brand:
                                type:
                                  - string
                                  - "null"
                              model:
                                type:
                                  - string
                                  - "null"
                            required:
                              - plate
                              - brand
                              - model
                            additionalProperties: false
                      required:
                        - name
                        - phone
                        - id
                        - motorcycles
                      additionalProperties: false
                  customerMotorcycleId:
                    type:
                      - string
                      - "null"
                  motorcycleHolder:
                    anyOf:
                      - type: object
                        properties:
                          customerId:
                            type: string
                          name:
                            type: string
                          motorcycleId:
                            type: string
                        required:
                          - customerId
                          - name
                          - motorcycleId
                        additionalProperties: false
                      - type: "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  orderMechanicId:
                    type:
                      - string
                      - "null"
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - motorcycleId
                  - start
                  - reason
                  - status
                  - proposedStart
                  - turnedDownStart
                  - proposedBy
                  - cancellation
                  - closingReason
                  - isTimeTaken
                  - isClosedThen
                  - isProposalClosed
                  - isOverCapacity
                  - isReminded
                  - workshop
                  - motorcycle
                  - person
                  - customerId
                  - rivals
                  - lookalikes
                  - customerMotorcycleId
                  - motorcycleHolder
                  - orderId
                  - orderMechanicId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /workshops/{id}/days:
    get:
      summary: Every day that can be booked, with its free times or closure
      description: "Access: signedIn."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        day:
                          type: string
                        closure:
                          anyOf:
                            - oneOf:
                                - type: object
                                  properties:
                                    kind:
                                      type: string
                                      enum:
                                        - closedDates
                                    note:
                                      type:
                                        - string
                                        - "null"
                                  required:
                                    - kind
                                    - note
                                  additionalProperties: false
                                - type: object
                                  properties:
                                    kind:
                                      type: string
                                      enum:
                                        - holiday
                                    name:
                                      type: object
                                      properties:
                                        es:
                                          type: string
                                        en:
                                          type: string
                                      required:
                                        - es
                                        - en
                                      additionalProperties: false
                                  required:
                                    - kind
                                    - name
                                  additionalProperties: false
                                - type: object
                                  properties:
                                    kind:
                                      type: string
                                      enum:
                                        - dayOff
                                  required:
                                    - kind
                                  additionalProperties: false
                            - type: "null"
                        freeTimes:
                          type: array
                          items:
                            type: string
                      required:
                        - day
                        - closure
                        - freeTimes
                      additionalProperties: false
                  nextCursor:
                    type: "null"
                  minNoticeMinutes:
                    type: number
                  autoConfirm:
                    type: boolean
                required:
                  - items
                  - nextCursor
                  - minNoticeMinutes
                  - autoConfirm
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /workshops/{id}/slots:
    get:
      summary: One day's free slots, or why the workshop is shut
      description: "Access: signedIn."
      parameters:
        - schema:
            type: string
            format: date
            allOf:
              - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
              - pattern: ^(19|20)\d\d-
          in: query
          name: date
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        start:
                          type: string
                      required:
                        - start
                      additionalProperties: false
                  nextCursor:
                    type: "null"
                  closure:
                    anyOf:
                      - oneOf:
                          - type: object
                            properties:
                              kind:
                                type: string
                                enum:
                                  - closedDates
                              note:
                                type:
                                  - string
                                  - "null"
                            required:
                              - kind
                              - note
                            additionalProperties: false
                          - type: object
                            properties:
                              kind:
                                type: string
                                enum:
                                  - holiday
                              name:
                                type: object
                                properties:
                                  es:
                                    type: string
                                  en:
                                    type: string
                                required:
                                  - es
                                  - en
                                additionalProperties: false
                            required:
                              - kind
                              - name
                            additionalProperties: false
                          - type: object
                            properties:
                              kind:
                                type: string
                                enum:
                                  - dayOff
                            required:
                              - kind
                            additionalProperties: false
                      - type: "null"
                required:
                  - items
                  - nextCursor
                  - closure
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /blocked-owners:
    get:
      summary: The owners whom the workshop has blocked, latest first
      description: "Access: canManageAppointments."
      parameters:
        - schema:
            default: 20
            type: integer
            minimum: 1
            maximum: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        blockedAt:
                          type: string
                      required:
                        - id
                        - name
                        - blockedAt
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /owners/{id}/block:
    get:
      summary: Whether the workshop has blocked an owner
      description: "Access: canManageAppointments."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  blocked:
                    type: boolean
                required:
                  - blocked
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    put:
      summary: Refuse an owner's requests and messages, or take them again
      description: "Access: canManageAppointments."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                blocked:
                  type: boolean
              required:
                - blocked
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  blocked:
                    type: boolean
                required:
                  - blocked
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /saved-replies:
    get:
      summary: All of the workshop's saved replies, latest first
      description: "Access: canManageAppointments."
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        text:
                          type: string
                      required:
                        - id
                        - text
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /saved-replies/{id}:
    put:
      summary: Save a reply under an id made on the phone, or reword it
      description: "Access: canManageAppointments."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                text:
                  type: string
                  minLength: 1
                  maxLength: 1000
              required:
                - text
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  text:
                    type: string
                required:
                  - id
                  - text
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    delete:
      summary: Delete a saved reply
      description: "Access: canManageAppointments."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /inquiries:
    get:
      summary: The caller's inquiries, latest first
      description: "Access: owner, canManageAppointments."
      parameters:
        - schema:
            default: 20
            type: integer
            minimum: 1
            maximum: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            enum:
              - open
              - answered
          in: query
          name: status
          required: false
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        workshopId:
                          type: string
                        ownerUserId:
                          type: string
                        workshop:
                          type: object
                          properties:
                            name:
                              type: string
                            phone:
                              type: string
                            listed:
                              type: boolean
                          required:
                            - name
                            - phone
                            - listed
                          additionalProperties: false
                        owner:
                          type: object
                          properties:
                            name:
                              type: string
                            phone:
                              type: string
                          required:
                            - name
                            - phone
                          additionalProperties: false
                        motorcycle:
                          anyOf:
                            - type: object
                              properties:
                                id:
                                  type: string
                                plate:
                                  type: string
                                brand:
                                  type: string
                                model:
                                  type: string
                              required:
                                - id
                                - plate
                                - brand
                                - model
                              additionalProperties: false
                            - type: "null"
                        status:
                          type: string
                          enum:
                            - open
                            - answered
                        settled:
                          type: boolean
                        message:
                          type: string
                        reply:
                          type:
                            - string
                            - "null"
                        unread:
                          type: boolean
                        updatedAt:
                          type: string
                      required:
                        - id
                        - workshopId
                        - ownerUserId
                        - workshop
                        - owner
                        - motorcycle
                        - status
                        - settled
                        - message
                        - reply
                        - unread
                        - updatedAt
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    post:
      summary: Send an inquiry to a listed workshop
      description: "Access: owner."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                workshopId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                motorcycleId:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                    - type: "null"
                message:
                  type: string
                  minLength: 1
                  maxLength: 1000
              required:
                - workshopId
                - message
      security:
        - token: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type: string
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                    required:
                      - name
                      - phone
                      - listed
                    additionalProperties: false
                  owner:
                    type: object
                    properties:
                      name:
                        type: string
                      phone:
                        type: string
                    required:
                      - name
                      - phone
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          id:
                            type: string
                          plate:
                            type: string
                          brand:
                            type: string
                          model:
                            type: string
                        required:
                          - id
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  status:
                    type: string
                    enum:
                      - open
                      - answered
                  settled:
                    type: boolean
                  message:
                    type: string
                  reply:
                    type:
                      - string
                      - "null"
                  unread:
                    type: boolean
                  updatedAt:
                    type: string
                  blocked:
                    type: boolean
                  appointments:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        workshopId:
                          type: string
                        ownerUserId:
                          type:
                            - string
                            - "null"
                        motorcycleId:
                          type:
                            - string
                            - "null"
                        start:
                          type: string
                        reason:
                          type: string
                        status:
                          type: string
                          enum:
                            - requested
                            - confirmed
                            - declined
                            - done
                            - cancelled
                        proposedStart:
                          type:
                            - string
                            - "null"
                        turnedDownStart:
                          type:
                            - string
                            - "null"
                        proposedBy:
                          type: string
                          enum:
                            - owner
                            - workshop
                        cancellation:
                          anyOf:
                            - type: string
                              enum:
                                - byOwner
                                - byWorkshop
                                - noShow
                            - type: "null"
                        closingReason:
                          type:
                            - string
                            - "null"
                        isTimeTaken:
                          type: boolean
                        isClosedThen:
                          type: boolean
                        isProposalClosed:
                          type: boolean
                        isOverCapacity:
                          type: boolean
                        isReminded:
                          type: boolean
                        workshop:
                          type: object
                          properties:
                            name:
                              type: string
                            address:
                              type: string
                            city:
                              type: string
                            phone:
                              type: string
                            listed:
                              type: boolean
                            hasLeft:
                              type: boolean
                          required:
                            - name
                            - address
                            - city
                            - phone
                            - listed
                            - hasLeft
                          additionalProperties: false
                        motorcycle:
                          anyOf:
                            - type: object
                              properties:
                                plate:
                                  type: string
                                brand:
                                  type:
                                    - string
                                    - "null"
                                model:
                                  type:
                                    - string
                                    - "null"
                              required:
                                - plate
                                - brand
                                - model
                              additionalProperties: false
                            - type: "null"
                        person:
                          anyOf:
                            - type: object
                              properties:
                                name:
                                  type: string
                                phone:
                                  type:
                                    - string
                                    - "null"
                              required:
                                - name
                                - phone
                              additionalProperties: false
                            - type: "null"
                        customerId:
                          type:
                            - string
                            - "null"
                        rivals:
                          type: number
                      required:
                        - id
                        - workshopId
                        - ownerUserId
                        - motorcycleId
                        - start
                        - reason
                        - status
                        - proposedStart
                        - turnedDownStart
                        - proposedBy
                        - cancellation
                        - closingReason
                        - isTimeTaken
                        - isClosedThen
                        - isProposalClosed
                        - isOverCapacity
                        - isReminded
                        - workshop
                        - motorcycle
                        - person
                        - customerId
                        - rivals
                      additionalProperties: false
                  messages:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        author:
                          type: string
                          enum:
                            - owner
                            - workshop
                        text:
                          type: string
                        createdAt:
                          type: string
                      required:
                        - id
                        - author
                        - text
                        - createdAt
                      additionalProperties: false
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - workshop
                  - owner
                  - motorcycle
                  - status
                  - settled
                  - message
                  - reply
                  - unread
                  - updatedAt
                  - blocked
                  - appointments
                  - messages
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /inquiries/{id}:
    get:
      summary: An inquiry with its messages
      description: "Access: owner, canManageAppointments."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type: string
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                    required:
                      - name
                      - phone
                      - listed
                    additionalProperties: false
                  owner:
                    type: object
                    properties:
                      name:
                        type: string
                      phone:
                        type: string
                    required:
                      - name
                      - phone
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          id:
                            type: string
                          plate:
                            type: string
                          brand:
                            type: string
                          model:
                            type: string
                        required:
                          - id
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  status:
                    type: string
                    enum:
                      - open
                      - answered
                  settled:
                    type: boolean
                  message:
                    type: string
                  reply:
                    type:
                      - string
                      - "null"
                  unread:
                    type: boolean
                  updatedAt:
                    type: string
                  blocked:
                    type: boolean
                  appointments:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        workshopId:
                          type: string
                        ownerUserId:
                          type:
                            - string
                            - "null"
                        motorcycleId:
                          type:
                            - string
                            - "null"
                        start:
                          type: string
                        reason:
                          type: string
                        status:
                          type: string
                          enum:
                            - requested
                            - confirmed
                            - declined
                            - done
                            - cancelled
                        proposedStart:
                          type:
                            - string
                            - "null"
                        turnedDownStart:
                          type:
                            - string
                            - "null"
                        proposedBy:
                          type: string
                          enum:
                            - owner
                            - workshop
                        cancellation:
                          anyOf:
                            - type: string
                              enum:
                                - byOwner
                                - byWorkshop
                                - noShow
                            - type: "null"
                        closingReason:
                          type:
                            - string
                            - "null"
                        isTimeTaken:
                          type: boolean
                        isClosedThen:
                          type: boolean
                        isProposalClosed:
                          type: boolean
                        isOverCapacity:
                          type: boolean
                        isReminded:
                          type: boolean
                        workshop:
                          type: object
                          properties:
                            name:
                              type: string
                            address:
                              type: string
                            city:
                              type: string
                            phone:
                              type: string
                            listed:
                              type: boolean
                            hasLeft:
                              type: boolean
                          required:
                            - name
                            - address
                            - city
                            - phone
                            - listed
                            - hasLeft
                          additionalProperties: false
                        motorcycle:
                          anyOf:
                            - type: object
                              properties:
                                plate:
                                  type: string
                                brand:
                                  type:
                                    - string
                                    - "null"
                                model:
                                  type:
                                    - string
                                    - "null"
                              required:
                                - plate
                                - brand
                                - model
                              additionalProperties: false
                            - type: "null"
                        person:
                          anyOf:
                            - type: object
                              properties:
                                name:
                                  type: string
                                phone:
                                  type:
                                    - string
                                    - "null"
                              required:
                                - name
                                - phone
                              additionalProperties: false
                            - type: "null"
                        customerId:
                          type:
                            - string
                            - "null"
                        rivals:
                          type: number
                      required:
                        - id
                        - workshopId
                        - ownerUserId
                        - motorcycleId
                        - start
                        - reason
                        - status
                        - proposedStart
                        - turnedDownStart
                        - proposedBy
                        - cancellation
                        - closingReason
                        - isTimeTaken
                        - isClosedThen
                        - isProposalClosed
                        - isOverCapacity
                        - isReminded
                        - workshop
                        - motorcycle
                        - person
                        - customerId
                        - rivals
                      additionalProperties: false
                  messages:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        author:
                          type: string
                          enum:
                            - owner
                            - workshop
                        text:
                          type: string
                        createdAt:
                          type: string
                      required:
                        - id
                        - author
                        - text
                        - createdAt
                      additionalProperties: false
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - workshop
                  - owner
                  - motorcycle
                  - status
                  - settled
                  - message
                  - reply
                  - unread
                  - updatedAt
                  - blocked
                  - appointments
                  - messages
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /inquiries/{id}/messages:
    post:
      summary: Write in an inquiry
      description: "Access: owner, canManageAppointments."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                text:
                  type: string
                  minLength: 1
                  maxLength: 1000
              required:
                - text
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type: string
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                    required:
                      - name
                      - phone
                      - listed
                    additionalProperties: false
                  owner:
                    type: object
                    properties:
                      name:
                        type: string
                      phone:
                        type: string
                    required:
                      - name
                      - phone
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          id:
                            type: string
                          plate:
                            type: string
                          brand:
                            type: string
                          model:
                            type: string
                        required:
                          - id
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  status:
                    type: string
                    enum:
                      - open
                      - answered
                  settled:
                    type: boolean
                  message:
                    type: string
                  reply:
                    type:
                      - string
                      - "null"
                  unread:
                    type: boolean
                  updatedAt:
                    type: string
                  blocked:
                    type: boolean
                  appointments:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        workshopId:
                          type: string
                        ownerUserId:
                          type:
                            - string
                            - "null"
                        motorcycleId:
                          type:
                            - string
                            - "null"
                        start:
                          type: string
                        reason:
                          type: string
                        status:
                          type: string
                          enum:
                            - requested
                            - confirmed
                            - declined
                            - done
                            - cancelled
                        proposedStart:
                          type:
                            - string
                            - "null"
                        turnedDownStart:
                          type:
                            - string
                            - "null"
                        proposedBy:
                          type: string
                          enum:
                            - owner
                            - workshop
                        cancellation:
                          anyOf:
                            - type: string
                              enum:
                                - byOwner
                                - byWorkshop
                                - noShow
                            - type: "null"
                        closingReason:
                          type:
                            - string
                            - "null"
                        isTimeTaken:
                          type: boolean
                        isClosedThen:
                          type: boolean
                        isProposalClosed:
                          type: boolean
                        isOverCapacity:
                          type: boolean
                        isReminded:
                          type: boolean
                        workshop:
                          type: object
                          properties:
                            name:
                              type: string
                            address:
                              type: string
                            city:
                              type: string
                            phone:
                              type: string
                            listed:
                              type: boolean
                            hasLeft:
                              type: boolean
                          required:
                            - name
                            - address
                            - city
                            - phone
                            - listed
                            - hasLeft
                          additionalProperties: false
                        motorcycle:
                          anyOf:
                            - type: object
                              properties:
                                plate:
                                  type: string
                                brand:
                                  type:
                                    - string
                                    - "null"
                                model:
                                  type:
                                    - string
                                    - "null"
                              required:
                                - plate
                                - brand
                                - model
                              additionalProperties: false
                            - type: "null"
                        person:
                          anyOf:
                            - type: object
                              properties:
                                name:
                                  type: string
                                phone:
                                  type:
                                    - string
                                    - "null"
                              required:
                                - name
                                - phone
                              additionalProperties: false
                            - type: "null"
                        customerId:
                          type:
                            - string
                            - "null"
                        rivals:
                          type: number
                      required:
                        - id
                        - workshopId
                        - ownerUserId
                        - motorcycleId
                        - start
                        - reason
                        - status
                        - proposedStart
                        - turnedDownStart
                        - proposedBy
                        - cancellation
                        - closingReason
                        - isTimeTaken
                        - isClosedThen
                        - isProposalClosed
                        - isOverCapacity
                        - isReminded
                        - workshop
                        - motorcycle
                        - person
                        - customerId
                        - rivals
                      additionalProperties: false
                  messages:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        author:
                          type: string
                          enum:
                            - owner
                            - workshop
                        text:
                          type: string
                        createdAt:
                          type: string
                      required:
                        - id
                        - author
                        - text
                        - createdAt
                      additionalProperties: false
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - workshop
                  - owner
                  - motorcycle
                  - status
                  - settled
                  - message
                  - reply
                  - unread
                  - updatedAt
                  - blocked
                  - appointments
                  - messages
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /inquiries/{id}/settled:
    put:
      summary: Take an inquiry out of the inbox without answering, or put it back
      description: "Access: canManageAppointments."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                settled:
                  type: boolean
                count:
                  type: integer
                  minimum: 0
                  maximum: 200
              required:
                - settled
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  ownerUserId:
                    type: string
                  workshop:
                    type: object
                    properties:
                      name:
                        type: string
                      phone:
                        type: string
                      listed:
                        type: boolean
                    required:
                      - name
                      - phone
                      - listed
                    additionalProperties: false
                  owner:
                    type: object
                    properties:
                      name:
                        type: string
                      phone:
                        type: string
                    required:
                      - name
                      - phone
                    additionalProperties: false
                  motorcycle:
                    anyOf:
                      - type: object
                        properties:
                          id:
                            type: string
                          plate:
                            type: string
                          brand:
                            type: string
                          model:
                            type: string
                        required:
                          - id
                          - plate
                          - brand
                          - model
                        additionalProperties: false
                      - type: "null"
                  status:
                    type: string
                    enum:
                      - open
                      - answered
                  settled:
                    type: boolean
                  message:
                    type: string
                  reply:
                    type:
                      - string
                      - "null"
                  unread:
                    type: boolean
                  updatedAt:
                    type: string
                  blocked:
                    type: boolean
                  appointments:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        workshopId:
                          type: string
                        ownerUserId:
                          type:
                            - string
                            - "null"
                        motorcycleId:
                          type:
                            - string
                            - "null"
                        start:
                          type: string
                        reason:
                          type: string
                        status:
                          type: string
                          enum:
                            - requested
                            - confirmed
                            - declined
                            - done
                            - cancelled
                        proposedStart:
                          type:
                            - string
                            - "null"
                        turnedDownStart:
                          type:
                            - string
                            - "null"
                        proposedBy:
                          type: string
                          enum:
                            - owner
                            - workshop
                        cancellation:
                          anyOf:
                            - type: string
                              enum:
                                - byOwner
                                - byWorkshop
                                - noShow
                            - type: "null"
                        closingReason:
                          type:
                            - string
                            - "null"
                        isTimeTaken:
                          type: boolean
                        isClosedThen:
                          type: boolean
                        isProposalClosed:
                          type: boolean
                        isOverCapacity:
                          type: boolean
                        isReminded:
                          type: boolean
                        workshop:
                          type: object
                          properties:
                            name:
                              type: string
                            address:
                              type: string
                            city:
                              type: string
                            phone:
                              type: string
                            listed:
                              type: boolean
                            hasLeft:
                              type: boolean
                          required:
                            - name
                            - address
                            - city
                            - phone
                            - listed
                            - hasLeft
                          additionalProperties: false
                        motorcycle:
                          anyOf:
                            - type: object
                              properties:
                                plate:
                                  type: string
                                brand:
                                  type:
                                    - string
                                    - "null"
                                model:
                                  type:
                                    - string
                                    - "null"
                              required:
                                - plate
                                - brand
                                - model
                              additionalProperties: false
                            - type: "null"
                        person:
                          anyOf:
                            - type: object
                              properties:
                                name:
                                  type: string
                                phone:
                                  type:
                                    - string
                                    - "null"
                              required:
                                - name
                                - phone
                              additionalProperties: false
                            - type: "null"
                        customerId:
                          type:
                            - string
                            - "null"
                        rivals:
                          type: number
                      required:
                        - id
                        - workshopId
                        - ownerUserId
                        - motorcycleId
                        - start
                        - reason
                        - status
                        - proposedStart
                        - turnedDownStart
                        - proposedBy
                        - cancellation
                        - closingReason
                        - isTimeTaken
                        - isClosedThen
                        - isProposalClosed
                        - isOverCapacity
                        - isReminded
                        - workshop
                        - motorcycle
                        - person
                        - customerId
                        - rivals
                      additionalProperties: false
                  messages:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        author:
                          type: string
                          enum:
                            - owner
                            - workshop
                        text:
                          type: string
                        createdAt:
                          type: string
                      required:
                        - id
                        - author
                        - text
                        - createdAt
                      additionalProperties: false
                required:
                  - id
                  - workshopId
                  - ownerUserId
                  - workshop
                  - owner
                  - motorcycle
                  - status
                  - settled
                  - message
                  - reply
                  - unread
                  - updatedAt
                  - blocked
                  - appointments
                  - messages
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /inquiries/{id}/read:
    post:
      summary: Mark an inquiry's messages as read
      description: "Access: owner, canManageAppointments."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                count:
                  type: integer
                  minimum: 0
                  maximum: 200
              required:
                - count
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /activity:
    get:
      summary: What waits and what is new, held for up to `wait` seconds until there
        is news
      description: "Access: signedIn."
      parameters:
        - schema:
            type: integer
            minimum: 0
            maximum: 9007199254740991
          in: query
          name: after
          required: false
        - schema:
            type: number
            minimum: 0
            maximum: 120
          in: query
          name: wait
          required: false
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  waiting:
                    type: object
                    properties:
                      appointments:
                        type: number
                      inquiries:
                        type: number
                    required:
                      - appointments
                      - inquiries
                    additionalProperties: false
                  notices:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: number
                        kind:
                          type: string
                          enum:
                            - appointmentRequested
                            - appointmentConfirmed
                            - appointmentDeclined
                            - appointmentCancelled
                            - appointmentMoved
                            - timeProposed
                            - proposalAccepted
                            - proposalRejected
                            - proposalWithdrawn
                            - appointmentChangeRequested
                            - appointmentBooked
                            - appointmentRebooked
                            - timeTaken
                            - workshopClosed
                            - inquiryMessage
                            - orderReady
                        appointmentId:
                          type:
                            - string
                            - "null"
                        inquiryId:
                          type:
                            - string
                            - "null"
                        motorcycleId:
                          type:
                            - string
                            - "null"
                        from:
                          type:
                            - string
                            - "null"
                        start:
                          type:
                            - string
                            - "null"
                        text:
                          type:
                            - string
                            - "null"
                      required:
                        - id
                        - kind
                        - appointmentId
                        - inquiryId
                        - motorcycleId
                        - from
                        - start
                        - text
                      additionalProperties: false
                  areas:
                    type: array
                    items:
                      type: string
                      enum:
                        - account
                        - activity
                        - advisor
                        - appointments
                        - customers
                        - dashboard
                        - directory
                        - inquiries
                        - inventory
                        - media
                        - motorcycles
                        - orders
                        - team
                        - workshop
                  cursor:
                    type: number
                required:
                  - waiting
                  - notices
                  - areas
                  - cursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /orders:
    get:
      summary: List orders. A mechanic gets those assigned to them
      description: "Access: staff."
      parameters:
        - schema:
            default: 20
            type: integer
            minimum: 1
            maximum: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            enum:
              - received
              - diagnosing
              - inProgress
              - waitingParts
              - ready
              - delivered
              - cancelled
              - open
          in: query
          name: status
          required: false
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: query
          name: customerId
          required: false
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: query
          name: motorcycleId
          required: false
        - schema:
            type: string
            format: date
            allOf:
              - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
              - pattern: ^(19|20)\d\d-
          in: query
          name: deliveredSince
          required: false
        - schema:
            type: string
            maxLength: 100
          in: query
          name: q
          required: false
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        workshopId:
                          type: string
                        number:
                          type: number
                        status:
                          type: string
                          enum:
                            - received
                            - diagnosing
                            - inProgress
                            - waitingParts
                            - ready
                            - delivered
                            - cancelled
                        customerId:
                          type: string
                        customerName:
                          type:
                            - string
                            - "null"
                        customerPhone:
                          type:
                            - string
                            - "null"
                        customerOtherPhones:
                          type: array
                          items:
                            type: string
                        customerAddress:
                          type:
                            - string
                            - "null"
                        motorcycleId:
                          type: string
                        plate:
                          type: string
                        brand:
                          type:
                            - string
                            - "null"
                        model:
                          type:
                            - string
                            - "null"
                        mechanicId:
                          type:
                            - string
                            - "null"
                        mechanicName:
                          type:
                            - string
                            - "null"
                        isMechanicDeactivated:
                          type: boolean
                        kmIn:
                          type: number
                        complaint:
                          type: string
                        isOilChange:
                          type: boolean
                        lines:
                          type: array
                          items:
                            type: object
                            properties:
                              id:
                                type: string
                              kind:
                                type: string
                                enum:
                                  - labor
                                  - part
                              itemId:
                                type:
                                  - string
                                  - "null"
                              description:
                                type: string
                              qty:
                                type: number
                              unitPrice:
                                type: number
                              inStock:
                                type:
                                  - number
                                  - "null"
                            required:
                              - id
                              - kind
                              - itemId
                              - description
                              - qty
                              - unitPrice
                              - inStock
                            additionalProperties: false
                        total:
                          type: number
                        deposit:
                          type: number
                        promisedOn:
                          type:
                            - string
                            - "null"
                        createdAt:
                          type: string
                        deliveredAt:
                          type:
                            - string
                            - "null"
                        link:
                          type: string
                          enum:
                            - linked
                            - unlinked
                            - gone
                        receiptKey:
                          type:
                            - string
                            - "null"
                        receiptIsCurrent:
                          type: boolean
                        version:
                          type: number
                      required:
                        - id
                        - workshopId
                        - number
                        - status
                        - customerId
                        - customerName
                        - customerPhone
                        - customerOtherPhones
                        - customerAddress
                        - motorcycleId
                        - plate
                        - brand
                        - model
                        - mechanicId
                        - mechanicName
                        - isMechanicDeactivated
                        - kmIn
                        - complaint
                        - isOilChange
                        - lines
                        - total
                        - deposit
                        - promisedOn
                        - createdAt
                        - deliveredAt
                        - link
                        - receiptKey
                        - receiptIsCurrent
                        - version
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    post:
      summary: Open an order
      description: "Access: canCreateOrders."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                kmIn:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
                complaint:
                  type: string
                  minLength: 1
                  maxLength: 2000
                isOilChange:
                  default: false
                  type: boolean
                deposit:
                  anyOf:
                    - anyOf:
                        - type: number
                        - type: string
                          maxLength: 40
                    - type: "null"
                promisedOn:
                  anyOf:
                    - type: string
                      format: date
                      allOf:
                        - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                        - pattern: ^(19|20)\d\d-
                    - type: "null"
                lines:
                  maxItems: 200
                  type: array
                  items:
                    type: object
                    properties:
                      id:
                        type: string
                        format: uuid
                        pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                      kind:
                        type: string
                        enum:
                          - labor
                          - part
                      itemId:
                        anyOf:
                          - type: string
                            format: uuid
                            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                          - type: "null"
                      description:
                        type: string
                        minLength: 1
                        maxLength: 200
                      qty:
                        anyOf:
                          - type: number
                          - type: string
                            maxLength: 40
                      unitPrice:
                        anyOf:
                          - type: number
                          - type: string
                            maxLength: 40
                    required:
                      - kind
                      - description
                      - qty
                      - unitPrice
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                customerId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                motorcycleId:
                  type: string
                  minLength: 1
                mechanicId:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                    - type: "null"
                appointmentId:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                    - type: "null"
              required:
                - kmIn
                - complaint
                - lines
                - customerId
                - motorcycleId
      security:
        - token: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  number:
                    type: number
                  status:
                    type: string
                    enum:
                      - received
                      - diagnosing
                      - inProgress
                      - waitingParts
                      - ready
                      - delivered
                      - cancelled
                  customerId:
                    type: string
                  customerName:
                    type:
                      - string
                      - "null"
                  customerPhone:
                    type:
                      - string
                      - "null"
                  customerOtherPhones:
                    type: array
                    items:
                      type: string
                  customerAddress:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type: string
                  plate:
                    type: string
                  brand:
                    type:
                      - string
                      - "null"
                  model:
                    type:
                      - string
                      - "null"
                  mechanicId:
                    type:
                      - string
                      - "null"
                  mechanicName:
                    type:
                      - string
                      - "null"
                  isMechanicDeactivated:
                    type: boolean
                  kmIn:
                    type: number
                  complaint:
                    type: string
                  isOilChange:
                    type: boolean
                  lines:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        kind:
                          type: string
                          enum:
                            - labor
                            - part
                        itemId:
                          type:
                            - string
                            - "null"
                        description:
                          type: string
                        qty:
                          type: number
                        unitPrice:
                          type: number
                        inStock:
                          type:
                            - number
                            - "null"
                      required:
                        - id
                        - kind
                        - itemId
                        - description
                        - qty
                        - unitPrice
                        - inStock
                      additionalProperties: false
                  total:
                    type: number
                  deposit:
                    type: number
                  promisedOn:
                    type:
                      - string
                      - "null"
                  createdAt:
                    type: string
                  deliveredAt:
                    type:
                      - string
                      - "null"
                  link:
                    type: string
                    enum:
                      - linked
                      - unlinked
                      - gone
                  receiptKey:
                    type:
                      - string
                      - "null"
                  receiptIsCurrent:
                    type: boolean
                  version:
                    type: number
                required:
                  - id
                  - workshopId
                  - number
                  - status
                  - customerId
                  - customerName
                  - customerPhone
                  - customerOtherPhones
                  - customerAddress
                  - motorcycleId
                  - plate
                  - brand
                  - model
                  - mechanicId
                  - mechanicName
                  - isMechanicDeactivated
                  - kmIn
                  - complaint
                  - isOilChange
                  - lines
                  - total
                  - deposit
                  - promisedOn
                  - createdAt
                  - deliveredAt
                  - link
                  - receiptKey
                  - receiptIsCurrent
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /orders/{id}:
    get:
      summary: One order, with its lines
      description: "Access: staff."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  number:
                    type: number
                  status:
                    type: string
                    enum:
                      - received
                      - diagnosing
                      - inProgress
                      - waitingParts
                      - ready
                      - delivered
                      - cancelled
                  customerId:
                    type: string
                  customerName:
                    type:
                      - string
                      - "null"
                  customerPhone:
                    type:
                      - string
                      - "null"
                  customerOtherPhones:
                    type: array
                    items:
                      type: string
                  customerAddress:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type: string
                  plate:
                    type: string
                  brand:
                    type:
                      - string
                      - "null"
                  model:
                    type:
                      - string
                      - "null"
                  mechanicId:
                    type:
                      - string
                      - "null"
                  mechanicName:
                    type:
                      - string
                      - "null"
                  isMechanicDeactivated:
                    type: boolean
                  kmIn:
                    type: number
                  complaint:
                    type: string
                  isOilChange:
                    type: boolean
                  lines:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        kind:
                          type: string
                          enum:
                            - labor
                            - part
                        itemId:
                          type:
                            - string
                            - "null"
                        description:
                          type: string
                        qty:
                          type: number
                        unitPrice:
                          type: number
                        inStock:
                          type:
                            - number
                            - "null"
                      required:
                        - id
                        - kind
                        - itemId
                        - description
                        - qty
                        - unitPrice
                        - inStock
                      additionalProperties: false
                  total:
                    type: number
                  deposit:
                    type: number
                  promisedOn:
                    type:
                      - string
                      - "null"
                  createdAt:
                    type: string
                  deliveredAt:
                    type:
                      - string
                      - "null"
                  link:
                    type: string
                    enum:
                      - linked
                      - unlinked
                      - gone
                  receiptKey:
                    type:
                      - string
                      - "null"
                  receiptIsCurrent:
                    type: boolean
                  version:
                    type: number
                required:
                  - id
                  - workshopId
                  - number
                  - status
                  - customerId
                  - customerName
                  - customerPhone
                  - customerOtherPhones
                  - customerAddress
                  - motorcycleId
                  - plate
                  - brand
                  - model
                  - mechanicId
                  - mechanicName
                  - isMechanicDeactivated
                  - kmIn
                  - complaint
                  - isOilChange
                  - lines
                  - total
                  - deposit
                  - promisedOn
                  - createdAt
                  - deliveredAt
                  - link
                  - receiptKey
                  - receiptIsCurrent
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    put:
      summary: Edit an open order. `lines` replaces all of its lines
      description: "Access: staff."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                kmIn:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
                complaint:
                  type: string
                  minLength: 1
                  maxLength: 2000
                isOilChange:
                  type: boolean
                deposit:
                  anyOf:
                    - anyOf:
                        - type: number
                        - type: string
                          maxLength: 40
                    - type: "null"
                promisedOn:
                  anyOf:
                    - type: string
                      format: date
                      allOf:
                        - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                        - pattern: ^(19|20)\d\d-
                    - type: "null"
                lines:
                  maxItems: 200
                  type: array
                  items:
                    type: object
                    properties:
                      id:
                        type: string
                        format: uuid
                        pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                      kind:
                        type: string
                        enum:
                          - labor
                          - part
                      itemId:
                        anyOf:
                          - type: string
                            format: uuid
                            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                          - type: "null"
                      description:
                        type: string
                        minLength: 1
                        maxLength: 200
                      qty:
                        anyOf:
                          - type: number
                          - type: string
                            maxLength: 40
                      unitPrice:
                        anyOf:
                          - type: number
                          - type: string
                            maxLength: 40
                    required:
                      - kind
                      - description
                      - qty
                      - unitPrice
                version:
                  type: integer
                  minimum: 1
                  maximum: 2147483647
              required:
                - version
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  number:
                    type: number
                  status:
                    type: string
                    enum:
                      - received
                      - diagnosing
                      - inProgress
                      - waitingParts
                      - ready
                      - delivered
                      - cancelled
                  customerId:
                    type: string
                  customerName:
                    type:
                      - string
                      - "null"
                  customerPhone:
                    type:
                      - string
                      - "null"
                  customerOtherPhones:
                    type: array
                    items:
                      type: string
                  customerAddress:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type: string
                  plate:
                    type: string
                  brand:
                    type:
                      - string
                      - "null"
                  model:
                    type:
                      - string
                      - "null"
                  mechanicId:
                    type:
                      - string
                      - "null"
                  mechanicName:
                    type:
                      - string
                      - "null"
                  isMechanicDeactivated:
                    type: boolean
                  kmIn:
                    type: number
                  complaint:
                    type: string
                  isOilChange:
                    type: boolean
                  lines:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        kind:
                          type: string
                          enum:
                            - labor
                            - part
                        itemId:
                          type:
                            - string
                            - "null"
                        description:
                          type: string
                        qty:
                          type: number
                        unitPrice:
                          type: number
                        inStock:
                          type:
                            - number
                            - "null"
                      required:
                        - id
                        - kind
                        - itemId
                        - description
                        - qty
                        - unitPrice
                        - inStock
                      additionalProperties: false
                  total:
                    type: number
                  deposit:
                    type: number
                  promisedOn:
                    type:
                      - string
                      - "null"
                  createdAt:
                    type: string
                  deliveredAt:
                    type:
                      - string
                      - "null"
                  link:
                    type: string
                    enum:
                      - linked
                      - unlinked
                      - gone
                  receiptKey:
                    type:
                      - string
                      - "null"
                  receiptIsCurrent:
                    type: boolean
                  version:
                    type: number
                required:
                  - id
                  - workshopId
                  - number
                  - status
                  - customerId
                  - customerName
                  - customerPhone
                  - customerOtherPhones
                  - customerAddress
                  - motorcycleId
                  - plate
                  - brand
                  - model
                  - mechanicId
                  - mechanicName
                  - isMechanicDeactivated
                  - kmIn
                  - complaint
                  - isOilChange
                  - lines
                  - total
                  - deposit
                  - promisedOn
                  - createdAt
                  - deliveredAt
                  - link
                  - receiptKey
                  - receiptIsCurrent
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /orders/{id}/status:
    post:
      summary: Move an order forward, deliver it or cancel it. A repeat changes nothing
      description: "Access: staff."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                status:
                  type: string
                  enum:
                    - received
                    - diagnosing
                    - inProgress
                    - waitingParts
                    - ready
                    - delivered
                    - cancelled
                version:
                  type: integer
                  minimum: 1
                  maximum: 2147483647
              required:
                - status
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  number:
                    type: number
                  status:
                    type: string
                    enum:
                      - received
                      - diagnosing
                      - inProgress
                      - waitingParts
                      - ready
                      - delivered
                      - cancelled
                  customerId:
                    type: string
                  customerName:
                    type:
                      - string
                      - "null"
                  customerPhone:
                    type:
                      - string
                      - "null"
                  customerOtherPhones:
                    type: array
                    items:
                      type: string
                  customerAddress:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type: string
                  plate:
                    type: string
                  brand:
                    type:
                      - string
                      - "null"
                  model:
                    type:
                      - string
                      - "null"
                  mechanicId:
                    type:
                      - string
                      - "null"
                  mechanicName:
                    type:
                      - string
                      - "null"
                  isMechanicDeactivated:
                    type: boolean
                  kmIn:
                    type: number
                  complaint:
                    type: string
                  isOilChange:
                    type: boolean
                  lines:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        kind:
                          type: string
                          enum:
                            - labor
                            - part
                        itemId:
                          type:
                            - string
                            - "null"
                        description:
                          type: string
                        qty:
                          type: number
                        unitPrice:
                          type: number
                        inStock:
                          type:
                            - number
                            - "null"
                      required:
                        - id
                        - kind
                        - itemId
                        - description
                        - qty
                        - unitPrice
                        - inStock
                      additionalProperties: false
                  total:
                    type: number
                  deposit:
                    type: number
                  promisedOn:
                    type:
                      - string
                      - "null"
                  createdAt:
                    type: string
                  deliveredAt:
                    type:
                      - string
                      - "null"
                  link:
                    type: string
                    enum:
                      - linked
                      - unlinked
                      - gone
                  receiptKey:
                    type:
                      - string
                      - "null"
                  receiptIsCurrent:
                    type: boolean
                  version:
                    type: number
                required:
                  - id
                  - workshopId
                  - number
                  - status
                  - customerId
                  - customerName
                  - customerPhone
                  - customerOtherPhones
                  - customerAddress
                  - motorcycleId
                  - plate
                  - brand
                  - model
                  - mechanicId
                  - mechanicName
                  - isMechanicDeactivated
                  - kmIn
                  - complaint
                  - isOilChange
                  - lines
                  - total
                  - deposit
                  - promisedOn
                  - createdAt
                  - deliveredAt
                  - link
                  - receiptKey
                  - receiptIsCurrent
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /orders/{id}/mechanic:
    put:
      summary: Assign an open order to a mechanic, or to nobody
      description: "Access: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                mechanicId:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                    - type: "null"
              required:
                - mechanicId
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  number:
                    type: number
                  status:
                    type: string
                    enum:
                      - received
                      - diagnosing
                      - inProgress
                      - waitingParts
                      - ready
                      - delivered
                      - cancelled
                  customerId:
                    type: string
                  customerName:
                    type:
                      - string
                      - "null"
                  customerPhone:
                    type:
                      - string
                      - "null"
                  customerOtherPhones:
                    type: array
                    items:
                      type: string
                  customerAddress:
                    type:
                      - string
                      - "null"
                  motorcycleId:
                    type: string
                  plate:
                    type: string
                  brand:
                    type:
                      - string
                      - "null"
                  model:
                    type:
                      - string
                      - "null"
                  mechanicId:
                    type:
                      - string
                      - "null"
                  mechanicName:
                    type:
                      - string
                      - "null"
                  isMechanicDeactivated:
                    type: boolean
                  kmIn:
                    type: number
                  complaint:
                    type: string
                  isOilChange:
                    type: boolean
                  lines:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        kind:
                          type: string
                          enum:
                            - labor
                            - part
                        itemId:
                          type:
                            - string
                            - "null"
                        description:
                          type: string
                        qty:
                          type: number
                        unitPrice:
                          type: number
                        inStock:
                          type:
                            - number
                            - "null"
                      required:
                        - id
                        - kind
                        - itemId
                        - description
                        - qty
                        - unitPrice
                        - inStock
                      additionalProperties: false
                  total:
                    type: number
                  deposit:
                    type: number
                  promisedOn:
                    type:
                      - string
                      - "null"
                  createdAt:
                    type: string
                  deliveredAt:
                    type:
                      - string
                      - "null"
                  link:
                    type: string
                    enum:
                      - linked
                      - unlinked
                      - gone
                  receiptKey:
                    type:
                      - string
                      - "null"
                  receiptIsCurrent:
                    type: boolean
                  version:
                    type: number
                required:
                  - id
                  - workshopId
                  - number
                  - status
                  - customerId
                  - customerName
                  - customerPhone
                  - customerOtherPhones
                  - customerAddress
                  - motorcycleId
                  - plate
                  - brand
                  - model
                  - mechanicId
                  - mechanicName
                  - isMechanicDeactivated
                  - kmIn
                  - complaint
                  - isOilChange
                  - lines
                  - total
                  - deposit
                  - promisedOn
                  - createdAt
                  - deliveredAt
                  - link
                  - receiptKey
                  - receiptIsCurrent
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /media/{key}:
    get:
      summary: A stored file, for those who may see it
      description: "Access: signedIn."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: key
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            image/png: &a1
              schema:
                type: string
                format: binary
            image/jpeg: *a1
            application/pdf: *a1
        default:
          description: Default Response
          content:
            image/png: &a2
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
            image/jpeg: *a2
            application/pdf: *a2
  /workshop/branding/{kind}:
    delete:
      summary: Remove the logo or the signature
      description: "Access: admin."
      parameters:
        - schema:
            type: string
            enum:
              - logo
              - signature
          in: path
          name: kind
          required: true
      security:
        - token: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /inventory:
    get:
      summary: List or search the inventory
      description: "Access: staff."
      parameters:
        - schema:
            default: 20
            type: integer
            minimum: 1
            maximum: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
        - schema:
            default: ""
            type: string
            maxLength: 100
          in: query
          name: q
          required: false
        - schema:
            type: string
          in: query
          name: low
          required: false
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        workshopId:
                          type: string
                        sku:
                          type:
                            - string
                            - "null"
                        name:
                          type: string
                        qty:
                          type: number
                        minQty:
                          type: number
                        cost:
                          type: number
                        price:
                          type: number
                        supplierId:
                          type:
                            - string
                            - "null"
                        supplierName:
                          type:
                            - string
                            - "null"
                        low:
                          type: boolean
                        version:
                          type: number
                      required:
                        - id
                        - workshopId
                        - sku
                        - name
                        - qty
                        - minQty
                        - price
                        - supplierId
                        - supplierName
                        - low
                        - version
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    post:
      summary: Add an item
      description: "Access: canEditInventory."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                sku:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 60
                    - type: "null"
                name:
                  type: string
                  minLength: 1
                  maxLength: 200
                qty:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
                minQty:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
                cost:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
                price:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
                supplierId:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                    - type: "null"
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
              required:
                - name
                - qty
                - minQty
                - cost
                - price
      security:
        - token: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  sku:
                    type:
                      - string
                      - "null"
                  name:
                    type: string
                  qty:
                    type: number
                  minQty:
                    type: number
                  cost:
                    type: number
                  price:
                    type: number
                  supplierId:
                    type:
                      - string
                      - "null"
                  supplierName:
                    type:
                      - string
                      - "null"
                  low:
                    type: boolean
                  version:
                    type: number
                required:
                  - id
                  - workshopId
                  - sku
                  - name
                  - qty
                  - minQty
                  - price
                  - supplierId
                  - supplierName
                  - low
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /inventory/{id}:
    get:
      summary: One item
      description: "Access: staff."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  sku:
                    type:
                      - string
                      - "null"
                  name:
                    type: string
                  qty:
                    type: number
                  minQty:
                    type: number
                  cost:
                    type: number
                  price:
                    type: number
                  supplierId:
                    type:
                      - string
                      - "null"
                  supplierName:
                    type:
                      - string
                      - "null"
                  low:
                    type: boolean
                  version:
                    type: number
                required:
                  - id
                  - workshopId
                  - sku
                  - name
                  - qty
                  - minQty
                  - price
                  - supplierId
                  - supplierName
                  - low
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    put:
      summary: Edit an item
      description: "Access: canEditInventory."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                sku:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 60
                    - type: "null"
                name:
                  type: string
                  minLength: 1
                  maxLength: 200
                qty:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
                minQty:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
                cost:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
                price:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
                supplierId:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                    - type: "null"
                version:
                  type: integer
                  minimum: 1
                  maximum: 2147483647
              required:
                - version
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  sku:
                    type:
                      - string
                      - "null"
                  name:
                    type: string
                  qty:
                    type: number
                  minQty:
                    type: number
                  cost:
                    type: number
                  price:
                    type: number
                  supplierId:
                    type:
                      - string
                      - "null"
                  supplierName:
                    type:
                      - string
                      - "null"
                  low:
                    type: boolean
                  version:
                    type: number
                required:
                  - id
                  - workshopId
                  - sku
                  - name
                  - qty
                  - minQty
                  - price
                  - supplierId
                  - supplierName
                  - low
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    delete:
      summary: Delete an item. Orders keep their lines
      description: "Access: canEditInventory."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /inventory/{id}/use:
    get:
      summary: The open orders that use an item
      description: "Access: canEditInventory."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  orderNumbers:
                    type: array
                    items:
                      type: number
                required:
                  - orderNumbers
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /suppliers:
    get:
      summary: List or search the suppliers
      description: "Access: staff."
      parameters:
        - schema:
            default: 20
            type: integer
            minimum: 1
            maximum: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
        - schema:
            default: ""
            type: string
            maxLength: 100
          in: query
          name: q
          required: false
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        workshopId:
                          type: string
                        name:
                          type: string
                        phone:
                          type:
                            - string
                            - "null"
                        contact:
                          type:
                            - string
                            - "null"
                        version:
                          type: number
                      required:
                        - id
                        - workshopId
                        - name
                        - phone
                        - contact
                        - version
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    post:
      summary: Add a supplier
      description: "Access: canEditInventory."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 120
                phone:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 30
                    - type: "null"
                contact:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 120
                    - type: "null"
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
              required:
                - name
      security:
        - token: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  name:
                    type: string
                  phone:
                    type:
                      - string
                      - "null"
                  contact:
                    type:
                      - string
                      - "null"
                  version:
                    type: number
                required:
                  - id
                  - workshopId
                  - name
                  - phone
                  - contact
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /suppliers/{id}:
    get:
      summary: One supplier
      description: "Access: staff."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  name:
                    type: string
                  phone:
                    type:
                      - string
                      - "null"
                  contact:
                    type:
                      - string
                      - "null"
                  version:
                    type: number
                required:
                  - id
                  - workshopId
                  - name
                  - phone
                  - contact
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    put:
      summary: Edit a supplier
      description: "Access: canEditInventory."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 120
                phone:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 30
                    - type: "null"
                contact:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 120
                    - type: "null"
                version:
                  type: integer
                  minimum: 1
                  maximum: 2147483647
              required:
                - version
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  workshopId:
                    type: string
                  name:
                    type: string
                  phone:
                    type:
                      - string
                      - "null"
                  contact:
                    type:
                      - string
                      - "null"
                  version:
                    type: number
                required:
                  - id
                  - workshopId
                  - name
                  - phone
                  - contact
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    delete:
      summary: Delete a supplier. Their items stay
      description: "Access: canEditInventory."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /inventory/import/preview:
    post:
      summary: Which rows of an import would update an item. Saves nothing
      description: "Access: canEditInventory."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                rows:
                  minItems: 1
                  type: array
                  items:
                    type: object
                    properties:
                      sku:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 60
                          - type: "null"
                      name:
                        type: string
                        minLength: 1
                        maxLength: 200
                      qty:
                        anyOf:
                          - type: number
                          - type: string
                            maxLength: 40
                      minQty:
                        anyOf:
                          - type: number
                          - type: string
                            maxLength: 40
                      cost:
                        anyOf:
                          - type: number
                          - type: string
                            maxLength: 40
                      price:
                        anyOf:
                          - type: number
                          - type: string
                            maxLength: 40
                      supplier:
                        type: string
                        minLength: 1
                        maxLength: 120
                    required:
                      - name
              required:
                - rows
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  updates:
                    type: array
                    items:
                      type: boolean
                  ambiguous:
                    type: array
                    items:
                      type: number
                required:
                  - updates
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /inventory/import:
    post:
      summary: Add and update up to 5,000 items, all or none
      description: "Access: canEditInventory."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                rows:
                  minItems: 1
                  type: array
                  items:
                    type: object
                    properties:
                      sku:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 60
                          - type: "null"
                      name:
                        type: string
                        minLength: 1
                        maxLength: 200
                      qty:
                        anyOf:
                          - type: number
                          - type: string
                            maxLength: 40
                      minQty:
                        anyOf:
                          - type: number
                          - type: string
                            maxLength: 40
                      cost:
                        anyOf:
                          - type: number
                          - type: string
                            maxLength: 40
                      price:
                        anyOf:
                          - type: number
                          - type: string
                            maxLength: 40
                      supplier:
                        type: string
                        minLength: 1
                        maxLength: 120
                    required:
                      - name
              required:
                - rows
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  created:
                    type: number
                  updated:
                    type: number
                required:
                  - created
                  - updated
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /team/invites:
    post:
      summary: Make a single-use code for a mechanic to join with
      description: "Access: admin."
      security:
        - token: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  createdAt:
                    type: string
                  expiresAt:
                    type: string
                  code:
                    type: string
                required:
                  - id
                  - createdAt
                  - expiresAt
                  - code
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    get:
      summary: The invites that can still be used, without their codes
      description: "Access: admin."
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        createdAt:
                          type: string
                        expiresAt:
                          type: string
                      required:
                        - id
                        - createdAt
                        - expiresAt
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /team/invites/{id}:
    delete:
      summary: Revoke an invite
      description: "Access: admin."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /auth/invite/accept:
    post:
      summary: Join a workshop as a mechanic
      description: "Access: public."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 120
                email:
                  type: string
                  minLength: 1
                  maxLength: 254
                  pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
                phone:
                  type: string
                  minLength: 1
                  maxLength: 30
                password:
                  type: string
                  minLength: 8
                  maxLength: 200
                acceptsPrivacyPolicy:
                  type: boolean
                code:
                  type: string
                  minLength: 1
                  maxLength: 30
              required:
                - name
                - email
                - phone
                - password
                - acceptsPrivacyPolicy
                - code
      security: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  accessToken:
                    type: string
                  refreshToken:
                    type: string
                  user:
                    type: object
                    properties:
                      id:
                        type: string
                      name:
                        type: string
                      email:
                        type: string
                      phone:
                        type: string
                      role:
                        type: string
                        enum:
                          - owner
                          - admin
                          - mechanic
                      workshopId:
                        type:
                          - string
                          - "null"
                      permissions:
                        type: object
                        properties:
                          canEditInventory:
                            type: boolean
                          canSeeIncome:
                            type: boolean
                          canCreateOrders:
                            type: boolean
                          canManageAppointments:
                            type: boolean
                        required:
                          - canEditInventory
                          - canSeeIncome
                          - canCreateOrders
                          - canManageAppointments
                        additionalProperties: false
                      erasures:
                        default: 0
                        type: number
                      version:
                        type: number
                      createdAt:
                        type: string
                    required:
                      - id
                      - name
                      - email
                      - phone
                      - role
                      - workshopId
                      - permissions
                      - erasures
                      - version
                      - createdAt
                    additionalProperties: false
                required:
                  - accessToken
                  - refreshToken
                  - user
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /team:
    get:
      summary: The workshop’s mechanics, active ones first
      description: "Access: admin."
      parameters:
        - schema:
            default: 20
            type: integer
            minimum: 1
            maximum: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        email:
                          type: string
                        phone:
                          type: string
                        permissions:
                          type: object
                          properties:
                            canEditInventory:
                              type: boolean
                            canSeeIncome:
                              type: boolean
                            canCreateOrders:
                              type: boolean
                            canManageAppointments:
                              type: boolean
                          required:
                            - canEditInventory
                            - canSeeIncome
                            - canCreateOrders
                            - canManageAppointments
                          additionalProperties: false
                        active:
                          type: boolean
                      required:
                        - id
                        - name
                        - email
                        - phone
                        - permissions
                        - active
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /team/{id}:
    get:
      summary: One mechanic
      description: "Access: admin."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  email:
                    type: string
                  phone:
                    type: string
                  permissions:
                    type: object
                    properties:
                      canEditInventory:
                        type: boolean
                      canSeeIncome:
                        type: boolean
                      canCreateOrders:
                        type: boolean
                      canManageAppointments:
                        type: boolean
                    required:
                      - canEditInventory
                      - canSeeIncome
                      - canCreateOrders
                      - canManageAppointments
                    additionalProperties: false
                  active:
                    type: boolean
                required:
                  - id
                  - name
                  - email
                  - phone
                  - permissions
                  - active
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    delete:
      summary: Remove a mechanic and their account. Their orders stay, unassigned
      description: "Access: admin."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /team/{id}/permissions:
    put:
      summary: Set what a mechanic may do
      description: "Access: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                canEditInventory:
                  type: boolean
                canSeeIncome:
                  type: boolean
                canCreateOrders:
                  type: boolean
                canManageAppointments:
                  type: boolean
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  email:
                    type: string
                  phone:
                    type: string
                  permissions:
                    type: object
                    properties:
                      canEditInventory:
                        type: boolean
                      canSeeIncome:
                        type: boolean
                      canCreateOrders:
                        type: boolean
                      canManageAppointments:
                        type: boolean
                    required:
                      - canEditInventory
                      - canSeeIncome
                      - canCreateOrders
                      - canManageAppointments
                    additionalProperties: false
                  active:
                    type: boolean
                required:
                  - id
                  - name
                  - email
                  - phone
                  - permissions
                  - active
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /team/{id}/active:
    put:
      summary: Deactivate or reactivate a mechanic
      description: "Access: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                active:
                  type: boolean
              required:
                - active
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  email:
                    type: string
                  phone:
                    type: string
                  permissions:
                    type: object
                    properties:
                      canEditInventory:
                        type: boolean
                      canSeeIncome:
                        type: boolean
                      canCreateOrders:
                        type: boolean
                      canManageAppointments:
                        type: boolean
                    required:
                      - canEditInventory
                      - canSeeIncome
                      - canCreateOrders
                      - canManageAppointments
                    additionalProperties: false
                  active:
                    type: boolean
                required:
                  - id
                  - name
                  - email
                  - phone
                  - permissions
                  - active
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /dashboard:
    get:
      summary: The workshop's figures that the caller may see
      description: "Access: staff."
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  day:
                    type: string
                  incomeToday:
                    type: number
                  incomeThisMonth:
                    type: number
                  openOrders:
                    type: number
                  openByStatus:
                    type: object
                    propertyNames:
                      type: string
                      enum:
                        - received
                        - diagnosing
                        - inProgress
                        - waitingParts
                        - ready
                    additionalProperties:
                      type: number
                  criticalStock:
                    type: number
                  hasOrders:
                    type: boolean
                  appointmentsToday:
                    type: number
                required:
                  - day
                  - openOrders
                  - openByStatus
                  - criticalStock
                  - hasOrders
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /motorcycles:
    get:
      summary: The owner's motorcycles, by plate
      description: "Access: owner."
      parameters:
        - schema:
            default: 20
            type: integer
            minimum: 1
            maximum: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        plate:
                          type: string
                        brand:
                          type: string
                        model:
                          type: string
                        year:
                          type:
                            - number
                            - "null"
                        currentKm:
                          type:
                            - number
                            - "null"
                        lastOilKm:
                          type:
                            - number
                            - "null"
                        lastOilDate:
                          type:
                            - string
                            - "null"
                        lastInspectionDate:
                          type:
                            - string
                            - "null"
                        oilIntervalKm:
                          type: number
                        oilIntervalDays:
                          type: number
                        inspectionIntervalDays:
                          type: number
                        previousKm:
                          type:
                            - number
                            - "null"
                        odometer:
                          type: object
                          properties:
                            currentKm:
                              type:
                                - number
                                - "null"
                            previousKm:
                              type:
                                - number
                                - "null"
                          required:
                            - currentKm
                            - previousKm
                          additionalProperties: false
                        stated:
                          type: object
                          properties:
                            lastOilKm:
                              type:
                                - number
                                - "null"
                            lastOilDate:
                              type:
                                - string
                                - "null"
                            lastInspectionDate:
                              type:
                                - string
                                - "null"
                          required:
                            - lastOilKm
                            - lastOilDate
                            - lastInspectionDate
                          additionalProperties: false
                        careRecords:
                          type: array
                          items:
                            type: object
                            properties:
                              id:
                                type: string
                              type:
                                type: string
                              date:
                                type: string
                              km:
                                type: number
                              countsAsMileage:
                                default: true
                                type: boolean
                            required:
                              - id
                              - type
                              - date
                              - km
                              - countsAsMileage
                            additionalProperties: false
                        inService:
                          anyOf:
                            - type: object
                              properties:
                                workshopName:
                                  type: string
                                status:
                                  type: string
                                  enum:
                                    - received
                                    - diagnosing
                                    - inProgress
                                    - waitingParts
                                    - ready
                                promisedOn:
                                  type: string
                              required:
                                - workshopName
                                - status
                              additionalProperties: false
                            - type: "null"
                        health:
                          anyOf:
                            - type: string
                              enum:
                                - ok
                                - dueSoon
                                - overdue
                            - type: "null"
                        reminders:
                          type: array
                          items:
                            type: object
                            properties:
                              type:
                                type: string
                                enum:
                                  - oil
                                  - inspection
                              state:
                                type: string
                                enum:
                                  - ok
                                  - dueSoon
                                  - overdue
                              dueDate:
                                type: string
                              daysToGo:
                                type: number
                              dueKm:
                                type:
                                  - number
                                  - "null"
                              kmToGo:
                                type:
                                  - number
                                  - "null"
                            required:
                              - type
                              - state
                              - dueDate
                              - daysToGo
                              - dueKm
                              - kmToGo
                            additionalProperties: false
                        version:
                          type: number
                      required:
                        - id
                        - plate
                        - brand
                        - model
                        - year
                        - currentKm
                        - lastOilKm
                        - lastOilDate
                        - lastInspectionDate
                        - oilIntervalKm
                        - oilIntervalDays
                        - inspectionIntervalDays
                        - previousKm
                        - odometer
                        - stated
                        - careRecords
                        - inService
                        - health
                        - reminders
                        - version
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    post:
      summary: Add a motorcycle
      description: "Access: owner."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                plate:
                  type: string
                  minLength: 1
                  maxLength: 20
                  pattern: ^[A-Z]{3}\d{2}[A-Z\d]$
                brand:
                  type: string
                  minLength: 1
                  maxLength: 40
                model:
                  type: string
                  minLength: 1
                  maxLength: 60
                year:
                  anyOf:
                    - anyOf:
                        - type: number
                        - type: string
                          maxLength: 40
                    - type: "null"
                lastOilKm:
                  anyOf:
                    - anyOf:
                        - type: number
                        - type: string
                          maxLength: 40
                    - type: "null"
                lastOilDate:
                  anyOf:
                    - type: string
                      format: date
                      allOf:
                        - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                        - pattern: ^(19|20)\d\d-
                    - type: "null"
                lastInspectionDate:
                  anyOf:
                    - type: string
                      format: date
                      allOf:
                        - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                        - pattern: ^(19|20)\d\d-
                    - type: "null"
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                currentKm:
                  anyOf:
                    - anyOf:
                        - type: number
                        - type: string
                          maxLength: 40
                    - type: "null"
              required:
                - plate
                - brand
                - model
      security:
        - token: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  plate:
                    type: string
                  brand:
                    type: string
                  model:
                    type: string
                  year:
                    type:
                      - number
                      - "null"
                  currentKm:
                    type:
                      - number
                      - "null"
                  lastOilKm:
                    type:
                      - number
                      - "null"
                  lastOilDate:
                    type:
                      - string
                      - "null"
                  lastInspectionDate:
                    type:
                      - string
                      - "null"
                  oilIntervalKm:
                    type: number
                  oilIntervalDays:
                    type: number
                  inspectionIntervalDays:
                    type: number
                  previousKm:
                    type:
                      - number
                      - "null"
                  odometer:
                    type: object
                    properties:
                      currentKm:
                        type:
                          - number
                          - "null"
                      previousKm:
                        type:
                          - number
                          - "null"
                    required:
                      - currentKm
                      - previousKm
                    additionalProperties: false
                  stated:
                    type: object
                    properties:
                      lastOilKm:
                        type:
                          - number
                          - "null"
                      lastOilDate:
                        type:
                          - string
                          - "null"
                      lastInspectionDate:
                        type:
                          - string
                          - "null"
                    required:
                      - lastOilKm
                      - lastOilDate
                      - lastInspectionDate
                    additionalProperties: false
                  careRecords:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        type:
                          type: string
                        date:
                          type: string
                        km:
                          type: number
                        countsAsMileage:
                          default: true
                          type: boolean
                      required:
                        - id
                        - type
                        - date
                        - km
                        - countsAsMileage
                      additionalProperties: false
                  inService:
                    anyOf:
                      - type: object
                        properties:
                          workshopName:
                            type: string
                          status:
                            type: string
                            enum:
                              - received
                              - diagnosing
                              - inProgress
                              - waitingParts
                              - ready
                          promisedOn:
                            type: string
                        required:
                          - workshopName
                          - status
                        additionalProperties: false
                      - type: "null"
                  health:
                    anyOf:
                      - type: string
                        enum:
                          - ok
                          - dueSoon
                          - overdue
                      - type: "null"
                  reminders:
                    type: array
                    items:
                      type: object
                      properties:
                        type:
                          type: string
                          enum:
                            - oil
                            - inspection
                        state:
                          type: string
                          enum:
                            - ok
                            - dueSoon
                            - overdue
                        dueDate:
                          type: string
                        daysToGo:
                          type: number
                        dueKm:
                          type:
                            - number
                            - "null"
                        kmToGo:
                          type:
                            - number
                            - "null"
                      required:
                        - type
                        - state
                        - dueDate
                        - daysToGo
                        - dueKm
                        - kmToGo
                      additionalProperties: false
                  version:
                    type: number
                required:
                  - id
                  - plate
                  - brand
                  - model
                  - year
                  - currentKm
                  - lastOilKm
                  - lastOilDate
                  - lastInspectionDate
                  - oilIntervalKm
                  - oilIntervalDays
                  - inspectionIntervalDays
                  - previousKm
                  - odometer
                  - stated
                  - careRecords
                  - inService
                  - health
                  - reminders
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /motorcycles/{id}:
    get:
      summary: One motorcycle, with its reminders
      description: "Access: owner."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  plate:
                    type: string
                  brand:
                    type: string
                  model:
                    type: string
                  year:
                    type:
                      - number
                      - "null"
                  currentKm:
                    type:
                      - number
                      - "null"
                  lastOilKm:
                    type:
                      - number
                      - "null"
                  lastOilDate:
                    type:
                      - string
                      - "null"
                  lastInspectionDate:
                    type:
                      - string
                      - "null"
                  oilIntervalKm:
                    type: number
                  oilIntervalDays:
                    type: number
                  inspectionIntervalDays:
                    type: number
                  previousKm:
                    type:
                      - number
                      - "null"
                  odometer:
                    type: object
                    properties:
                      currentKm:
                        type:
                          - number
                          - "null"
                      previousKm:
                        type:
                          - number
                          - "null"
                    required:
                      - currentKm
                      - previousKm
                    additionalProperties: false
                  stated:
                    type: object
                    properties:
                      lastOilKm:
                        type:
                          - number
                          - "null"
                      lastOilDate:
                        type:
                          - string
                          - "null"
                      lastInspectionDate:
                        type:
                          - string
                          - "null"
                    required:
                      - lastOilKm
                      - lastOilDate
                      - lastInspectionDate
                    additionalProperties: false
                  careRecords:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        type:
                          type: string
                        date:
                          type: string
                        km:
                          type: number
                        countsAsMileage:
                          default: true
                          type: boolean
                      required:
                        - id
                        - type
                        - date
                        - km
                        - countsAsMileage
                      additionalProperties: false
                  inService:
                    anyOf:
                      - type: object
                        properties:
                          workshopName:
                            type: string
                          status:
                            type: string
                            enum:
                              - received
                              - diagnosing
                              - inProgress
                              - waitingParts
                              - ready
                          promisedOn:
                            type: string
                        required:
                          - workshopName
                          - status
                        additionalProperties: false
                      - type: "null"
                  health:
                    anyOf:
                      - type: string
                        enum:
                          - ok
                          - dueSoon
                          - overdue
                      - type: "null"
                  reminders:
                    type: array
                    items:
                      type: object
                      properties:
                        type:
                          type: string
                          enum:
                            - oil
                            - inspection
                        state:
                          type: string
                          enum:
                            - ok
                            - dueSoon
                            - overdue
                        dueDate:
                          type: string
                        daysToGo:
                          type: number
                        dueKm:
                          type:
                            - number
                            - "null"
                        kmToGo:
                          type:
                            - number
                            - "null"
                      required:
                        - type
                        - state
                        - dueDate
                        - daysToGo
                        - dueKm
                        - kmToGo
                      additionalProperties: false
                  version:
                    type: number
                required:
                  - id
                  - plate
                  - brand
                  - model
                  - year
                  - currentKm
                  - lastOilKm
                  - lastOilDate
                  - lastInspectionDate
                  - oilIntervalKm
                  - oilIntervalDays
                  - inspectionIntervalDays
                  - previousKm
                  - odometer
                  - stated
                  - careRecords
                  - inService
                  - health
                  - reminders
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    put:
      summary: Edit a motorcycle
      description: "Access: owner."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                plate:
                  type: string
                  minLength: 1
                  maxLength: 20
                  pattern: ^[A-Z]{3}\d{2}[A-Z\d]$
                brand:
                  type: string
                  minLength: 1
                  maxLength: 40
                model:
                  type: string
                  minLength: 1
                  maxLength: 60
                year:
                  anyOf:
                    - anyOf:
                        - type: number
                        - type: string
                          maxLength: 40
                    - type: "null"
                lastOilKm:
                  anyOf:
                    - anyOf:
                        - type: number
                        - type: string
                          maxLength: 40
                    - type: "null"
                lastOilDate:
                  anyOf:
                    - type: string
                      format: date
                      allOf:
                        - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                        - pattern: ^(19|20)\d\d-
                    - type: "null"
                lastInspectionDate:
                  anyOf:
                    - type: string
                      format: date
                      allOf:
                        - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                        - pattern: ^(19|20)\d\d-
                    - type: "null"
                version:
                  type: integer
                  minimum: 1
                  maximum: 2147483647
              required:
                - version
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  plate:
                    type: string
                  brand:
                    type: string
                  model:
                    type: string
                  year:
                    type:
                      - number
                      - "null"
                  currentKm:
                    type:
                      - number
                      - "null"
                  lastOilKm:
                    type:
                      - number
                      - "null"
                  lastOilDate:
                    type:
                      - string
                      - "null"
                  lastInspectionDate:
                    type:
                      - string
                      - "null"
                  oilIntervalKm:
                    type: number
                  oilIntervalDays:
                    type: number
                  inspectionIntervalDays:
                    type: number
                  previousKm:
                    type:
                      - number
                      - "null"
                  odometer:
                    type: object
                    properties:
                      currentKm:
                        type:
                          - number
                          - "null"
                      previousKm:
                        type:
                          - number
                          - "null"
                    required:
                      - currentKm
                      - previousKm
                    additionalProperties: false
                  stated:
                    type: object
                    properties:
                      lastOilKm:
                        type:
                          - number
                          - "null"
                      lastOilDate:
                        type:
                          - string
                          - "null"
                      lastInspectionDate:
                        type:
                          - string
                          - "null"
                    required:
                      - lastOilKm
                      - lastOilDate
                      - lastInspectionDate
                    additionalProperties: false
                  careRecords:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        type:
                          type: string
                        date:
                          type: string
                        km:
                          type: number
                        countsAsMileage:
                          default: true
                          type: boolean
                      required:
                        - id
                        - type
                        - date
                        - km
                        - countsAsMileage
                      additionalProperties: false
                  inService:
                    anyOf:
                      - type: object
                        properties:
                          workshopName:
                            type: string
                          status:
                            type: string
                            enum:
                              - received
                              - diagnosing
                              - inProgress
                              - waitingParts
                              - ready
                          promisedOn:
                            type: string
                        required:
                          - workshopName
                          - status
                        additionalProperties: false
                      - type: "null"
                  health:
                    anyOf:
                      - type: string
                        enum:
                          - ok
                          - dueSoon
                          - overdue
                      - type: "null"
                  reminders:
                    type: array
                    items:
                      type: object
                      properties:
                        type:
                          type: string
                          enum:
                            - oil
                            - inspection
                        state:
                          type: string
                          enum:
                            - ok
                            - dueSoon
                            - overdue
                        dueDate:
                          type: string
                        daysToGo:
                          type: number
                        dueKm:
                          type:
                            - number
                            - "null"
                        kmToGo:
                          type:
                            - number
                            - "null"
                      required:
                        - type
                        - state
                        - dueDate
                        - daysToGo
                        - dueKm
                        - kmToGo
                      additionalProperties: false
                  version:
                    type: number
                required:
                  - id
                  - plate
                  - brand
                  - model
                  - year
                  - currentKm
                  - lastOilKm
                  - lastOilDate
                  - lastInspectionDate
                  - oilIntervalKm
                  - oilIntervalDays
                  - inspectionIntervalDays
                  - previousKm
                  - odometer
                  - stated
                  - careRecords
                  - inService
                  - health
                  - reminders
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    delete:
      summary: Delete a motorcycle and its history
      description: "Access: owner."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /motorcycles/{id}/mileage:
    post:
      summary: Update the mileage
      description: "Access: owner."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                km:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
              required:
                - km
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  plate:
                    type: string
                  brand:
                    type: string
                  model:
                    type: string
                  year:
                    type:
                      - number
                      - "null"
                  currentKm:
                    type:
                      - number
                      - "null"
                  lastOilKm:
                    type:
                      - number
                      - "null"
                  lastOilDate:
                    type:
                      - string
                      - "null"
                  lastInspectionDate:
                    type:
                      - string
                      - "null"
                  oilIntervalKm:
                    type: number
                  oilIntervalDays:
                    type: number
                  inspectionIntervalDays:
                    type: number
                  previousKm:
                    type:
                      - number
                      - "null"
                  odometer:
                    type: object
                    properties:
                      currentKm:
                        type:
                          - number
                          - "null"
                      previousKm:
                        type:
                          - number
                          - "null"
                    required:
                      - currentKm
                      - previousKm
                    additionalProperties: false
                  stated:
                    type: object
                    properties:
                      lastOilKm:
                        type:
                          - number
                          - "null"
                      lastOilDate:
                        type:
                          - string
                          - "null"
                      lastInspectionDate:
                        type:
                          - string
                          - "null"
                    required:
                      - lastOilKm
                      - lastOilDate
                      - lastInspectionDate
                    additionalProperties: false
                  careRecords:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        type:
                          type: string
                        date:
                          type: string
                        km:
                          type: number
                        countsAsMileage:
                          default: true
                          type: boolean
                      required:
                        - id
                        - type
                        - date
                        - km
                        - countsAsMileage
                      additionalProperties: false
                  inService:
                    anyOf:
                      - type: object
                        properties:
                          workshopName:
                            type: string
                          status:
                            type: string
                            enum:
                              - received
                              - diagnosing
                              - inProgress
                              - waitingParts
                              - ready
                          promisedOn:
                            type: string
                        required:
                          - workshopName
                          - status
                        additionalProperties: false
                      - type: "null"
                  health:
                    anyOf:
                      - type: string
                        enum:
                          - ok
                          - dueSoon
                          - overdue
                      - type: "null"
                  reminders:
                    type: array
                    items:
                      type: object
                      properties:
                        type:
                          type: string
                          enum:
                            - oil
                            - inspection
                        state:
                          type: string
                          enum:
                            - ok
                            - dueSoon
                            - overdue
                        dueDate:
                          type: string
                        daysToGo:
                          type: number
                        dueKm:
                          type:
                            - number
                            - "null"
                        kmToGo:
                          type:
                            - number
                            - "null"
                      required:
                        - type
                        - state
                        - dueDate
                        - daysToGo
                        - dueKm
                        - kmToGo
                      additionalProperties: false
                  version:
                    type: number
                required:
                  - id
                  - plate
                  - brand
                  - model
                  - year
                  - currentKm
                  - lastOilKm
                  - lastOilDate
                  - lastInspectionDate
                  - oilIntervalKm
                  - oilIntervalDays
                  - inspectionIntervalDays
                  - previousKm
                  - odometer
                  - stated
                  - careRecords
                  - inService
                  - health
                  - reminders
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /motorcycles/{id}/mileage/undo:
    post:
      summary: Undo the last update, which set the mileage to `km`
      description: "Access: owner."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                km:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
              required:
                - km
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  plate:
                    type: string
                  brand:
                    type: string
                  model:
                    type: string
                  year:
                    type:
                      - number
                      - "null"
                  currentKm:
                    type:
                      - number
                      - "null"
                  lastOilKm:
                    type:
                      - number
                      - "null"
                  lastOilDate:
                    type:
                      - string
                      - "null"
                  lastInspectionDate:
                    type:
                      - string
                      - "null"
                  oilIntervalKm:
                    type: number
                  oilIntervalDays:
                    type: number
                  inspectionIntervalDays:
                    type: number
                  previousKm:
                    type:
                      - number
                      - "null"
                  odometer:
                    type: object
                    properties:
                      currentKm:
                        type:
                          - number
                          - "null"
                      previousKm:
                        type:
                          - number
                          - "null"
                    required:
                      - currentKm
                      - previousKm
                    additionalProperties: false
                  stated:
                    type: object
                    properties:
                      lastOilKm:
                        type:
                          - number
                          - "null"
                      lastOilDate:
                        type:
                          - string
                          - "null"
                      lastInspectionDate:
                        type:
                          - string
                          - "null"
                    required:
                      - lastOilKm
                      - lastOilDate
                      - lastInspectionDate
                    additionalProperties: false
                  careRecords:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        type:
                          type: string
                        date:
                          type: string
                        km:
                          type: number
                        countsAsMileage:
                          default: true
                          type: boolean
                      required:
                        - id
                        - type
                        - date
                        - km
                        - countsAsMileage
                      additionalProperties: false
                  inService:
                    anyOf:
                      - type: object
                        properties:
                          workshopName:
                            type: string
                          status:
                            type: string
                            enum:
                              - received
                              - diagnosing
                              - inProgress
                              - waitingParts
                              - ready
                          promisedOn:
                            type: string
                        required:
                          - workshopName
                          - status
                        additionalProperties: false
                      - type: "null"
                  health:
                    anyOf:
                      - type: string
                        enum:
                          - ok
                          - dueSoon
                          - overdue
                      - type: "null"
                  reminders:
                    type: array
                    items:
                      type: object
                      properties:
                        type:
                          type: string
                          enum:
                            - oil
                            - inspection
                        state:
                          type: string
                          enum:
                            - ok
                            - dueSoon
                            - overdue
                        dueDate:
                          type: string
                        daysToGo:
                          type: number
                        dueKm:
                          type:
                            - number
                            - "null"
                        kmToGo:
                          type:
                            - number
                            - "null"
                      required:
                        - type
                        - state
                        - dueDate
                        - daysToGo
                        - dueKm
                        - kmToGo
                      additionalProperties: false
                  version:
                    type: number
                required:
                  - id
                  - plate
                  - brand
                  - model
                  - year
                  - currentKm
                  - lastOilKm
                  - lastOilDate
                  - lastInspectionDate
                  - oilIntervalKm
                  - oilIntervalDays
                  - inspectionIntervalDays
                  - previousKm
                  - odometer
                  - stated
                  - careRecords
                  - inService
                  - health
                  - reminders
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /motorcycles/{id}/mileage/correction:
    post:
      summary: Replace a mileage that was mistyped
      description: "Access: owner."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                mistypedKm:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
                currentKm:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
                lastOilKm:
                  anyOf:
                    - anyOf:
                        - type: number
                        - type: string
                          maxLength: 40
                    - type: "null"
              required:
                - mistypedKm
                - currentKm
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  plate:
                    type: string
                  brand:
                    type: string
                  model:
                    type: string
                  year:
                    type:
                      - number
                      - "null"
                  currentKm:
                    type:
                      - number
                      - "null"
                  lastOilKm:
                    type:
                      - number
                      - "null"
                  lastOilDate:
                    type:
                      - string
                      - "null"
                  lastInspectionDate:
                    type:
                      - string
                      - "null"
                  oilIntervalKm:
                    type: number
                  oilIntervalDays:
                    type: number
                  inspectionIntervalDays:
                    type: number
                  previousKm:
                    type:
                      - number
                      - "null"
                  odometer:
                    type: object
                    properties:
                      currentKm:
                        type:
                          - number
                          - "null"
                      previousKm:
                        type:
                          - number
                          - "null"
                    required:
                      - currentKm
                      - previousKm
                    additionalProperties: false
                  stated:
                    type: object
                    properties:
                      lastOilKm:
                        type:
                          - number
                          - "null"
                      lastOilDate:
                        type:
                          - string
                          - "null"
                      lastInspectionDate:
                        type:
                          - string
                          - "null"
                    required:
                      - lastOilKm
                      - lastOilDate
                      - lastInspectionDate
                    additionalProperties: false
                  careRecords:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        type:
                          type: string
                        date:
                          type: string
                        km:
                          type: number
                        countsAsMileage:
                          default: true
                          type: boolean
                      required:
                        - id
                        - type
                        - date
                        - km
                        - countsAsMileage
                      additionalProperties: false
                  inService:
                    anyOf:
                      - type: object
                        properties:
                          workshopName:
                            type: string
                          status:
                            type: string
                            enum:
                              - received
                              - diagnosing
                              - inProgress
                              - waitingParts
                              - ready
                          promisedOn:
                            type: string
                        required:
                          - workshopName
                          - status
                        additionalProperties: false
                      - type: "null"
                  health:
                    anyOf:
                      - type: string
                        enum:
                          - ok
                          - dueSoon
                          - overdue
                      - type: "null"
                  reminders:
                    type: array
                    items:
                      type: object
                      properties:
                        type:
                          type: string
                          enum:
                            - oil
                            - inspection
                        state:
                          type: string
                          enum:
                            - ok
                            - dueSoon
                            - overdue
                        dueDate:
                          type: string
                        daysToGo:
                          type: number
                        dueKm:
                          type:
                            - number
                            - "null"
                        kmToGo:
                          type:
                            - number
                            - "null"
                      required:
                        - type
                        - state
                        - dueDate
                        - daysToGo
                        - dueKm
                        - kmToGo
                      additionalProperties: false
                  version:
                    type: number
                required:
                  - id
                  - plate
                  - brand
                  - model
                  - year
                  - currentKm
                  - lastOilKm
                  - lastOilDate
                  - lastInspectionDate
                  - oilIntervalKm
                  - oilIntervalDays
                  - inspectionIntervalDays
                  - previousKm
                  - odometer
                  - stated
                  - careRecords
                  - inService
                  - health
                  - reminders
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /motorcycles/{id}/intervals:
    put:
      summary: Set the reminders' intervals
      description: "Access: owner."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                oilIntervalKm:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
                oilIntervalDays:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
                inspectionIntervalDays:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  plate:
                    type: string
                  brand:
                    type: string
                  model:
                    type: string
                  year:
                    type:
                      - number
                      - "null"
                  currentKm:
                    type:
                      - number
                      - "null"
                  lastOilKm:
                    type:
                      - number
                      - "null"
                  lastOilDate:
                    type:
                      - string
                      - "null"
                  lastInspectionDate:
                    type:
                      - string
                      - "null"
                  oilIntervalKm:
                    type: number
                  oilIntervalDays:
                    type: number
                  inspectionIntervalDays:
                    type: number
                  previousKm:
                    type:
                      - number
                      - "null"
                  odometer:
                    type: object
                    properties:
                      currentKm:
                        type:
                          - number
                          - "null"
                      previousKm:
                        type:
                          - number
                          - "null"
                    required:
                      - currentKm
                      - previousKm
                    additionalProperties: false
                  stated:
                    type: object
                    properties:
                      lastOilKm:
                        type:
                          - number
                          - "null"
                      lastOilDate:
                        type:
                          - string
                          - "null"
                      lastInspectionDate:
                        type:
                          - string
                          - "null"
                    required:
                      - lastOilKm
                      - lastOilDate
                      - lastInspectionDate
                    additionalProperties: false
                  careRecords:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        type:
                          type: string
                        date:
                          type: string
                        km:
                          type: number
                        countsAsMileage:
                          default: true
                          type: boolean
                      required:
                        - id
                        - type
                        - date
                        - km
                        - countsAsMileage
                      additionalProperties: false
                  inService:
                    anyOf:
                      - type: object
                        properties:
                          workshopName:
                            type: string
                          status:
                            type: string
                            enum:
                              - received
                              - diagnosing
                              - inProgress
                              - waitingParts
                              - ready
                          promisedOn:
                            type: string
                        required:
                          - workshopName
                          - status
                        additionalProperties: false
                      - type: "null"
                  health:
                    anyOf:
                      - type: string
                        enum:
                          - ok
                          - dueSoon
                          - overdue
                      - type: "null"
                  reminders:
                    type: array
                    items:
                      type: object
                      properties:
                        type:
                          type: string
                          enum:
                            - oil
                            - inspection
                        state:
                          type: string
                          enum:
                            - ok
                            - dueSoon
                            - overdue
                        dueDate:
                          type: string
                        daysToGo:
                          type: number
                        dueKm:
                          type:
                            - number
                            - "null"
                        kmToGo:
                          type:
                            - number
                            - "null"
                      required:
                        - type
                        - state
                        - dueDate
                        - daysToGo
                        - dueKm
                        - kmToGo
                      additionalProperties: false
                  version:
                    type: number
                required:
                  - id
                  - plate
                  - brand
                  - model
                  - year
                  - currentKm
                  - lastOilKm
                  - lastOilDate
                  - lastInspectionDate
                  - oilIntervalKm
                  - oilIntervalDays
                  - inspectionIntervalDays
                  - previousKm
                  - odometer
                  - stated
                  - careRecords
                  - inService
                  - health
                  - reminders
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /motorcycles/{id}/records:
    get:
      summary: A motorcycle's history, newest first
      description: "Access: owner."
      parameters:
        - schema:
            default: 20
            type: integer
            minimum: 1
            maximum: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        motorcycleId:
                          type: string
                        date:
                          type: string
                        km:
                          type: number
                        type:
                          type: string
                        notes:
                          type: string
                        cost:
                          type: number
                        source:
                          type: string
                          enum:
                            - manual
                            - workshop
                        workshopId:
                          type:
                            - string
                            - "null"
                        workshopName:
                          type:
                            - string
                            - "null"
                        orderId:
                          type:
                            - string
                            - "null"
                        version:
                          type: number
                      required:
                        - id
                        - motorcycleId
                        - date
                        - km
                        - type
                        - notes
                        - cost
                        - source
                        - workshopId
                        - workshopName
                        - orderId
                        - version
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    post:
      summary: Add a service record. A higher km raises the mileage
      description: "Access: owner."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                date:
                  type: string
                  format: date
                  allOf:
                    - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                    - pattern: ^(19|20)\d\d-
                km:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
                type:
                  type: string
                  minLength: 1
                  maxLength: 60
                notes:
                  default: ""
                  type: string
                  maxLength: 2000
                cost:
                  anyOf:
                    - anyOf:
                        - type: number
                        - type: string
                          maxLength: 40
                    - type: "null"
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
              required:
                - date
                - km
                - type
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - token: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  motorcycleId:
                    type: string
                  date:
                    type: string
                  km:
                    type: number
                  type:
                    type: string
                  notes:
                    type: string
                  cost:
                    type: number
                  source:
                    type: string
                    enum:
                      - manual
                      - workshop
                  workshopId:
                    type:
                      - string
                      - "null"
                  workshopName:
                    type:
                      - string
                      - "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  version:
                    type: number
                required:
                  - id
                  - motorcycleId
                  - date
                  - km
                  - type
                  - notes
                  - cost
                  - source
                  - workshopId
                  - workshopName
                  - orderId
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /motorcycles/{id}/records/{recordId}:
    get:
      summary: One service record
      description: "Access: owner."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: recordId
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  motorcycleId:
                    type: string
                  date:
                    type: string
                  km:
                    type: number
                  type:
                    type: string
                  notes:
                    type: string
                  cost:
                    type: number
                  source:
                    type: string
                    enum:
                      - manual
                      - workshop
                  workshopId:
                    type:
                      - string
                      - "null"
                  workshopName:
                    type:
                      - string
                      - "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  version:
                    type: number
                required:
                  - id
                  - motorcycleId
                  - date
                  - km
                  - type
                  - notes
                  - cost
                  - source
                  - workshopId
                  - workshopName
                  - orderId
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    put:
      summary: Edit a record that the owner added
      description: "Access: owner."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                date:
                  type: string
                  format: date
                  allOf:
                    - pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                    - pattern: ^(19|20)\d\d-
                km:
                  anyOf:
                    - type: number
                    - type: string
                      maxLength: 40
                type:
                  type: string
                  minLength: 1
                  maxLength: 60
                notes:
                  type: string
                  maxLength: 2000
                cost:
                  anyOf:
                    - anyOf:
                        - type: number
                        - type: string
                          maxLength: 40
                    - type: "null"
                version:
                  type: integer
                  minimum: 1
                  maximum: 2147483647
              required:
                - version
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: recordId
          required: true
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  motorcycleId:
                    type: string
                  date:
                    type: string
                  km:
                    type: number
                  type:
                    type: string
                  notes:
                    type: string
                  cost:
                    type: number
                  source:
                    type: string
                    enum:
                      - manual
                      - workshop
                  workshopId:
                    type:
                      - string
                      - "null"
                  workshopName:
                    type:
                      - string
                      - "null"
                  orderId:
                    type:
                      - string
                      - "null"
                  version:
                    type: number
                required:
                  - id
                  - motorcycleId
                  - date
                  - km
                  - type
                  - notes
                  - cost
                  - source
                  - workshopId
                  - workshopName
                  - orderId
                  - version
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    delete:
      summary: Delete a record that the owner added
      description: "Access: owner."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: recordId
          required: true
      security:
        - token: []
      responses:
        "204":
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /advisor:
    get:
      summary: The owner's latest chat, and the messages left today
      description: "Access: owner."
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  configured:
                    type: boolean
                  day:
                    type: string
                  leftToday:
                    type: number
                  messages:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        motorcycleId:
                          type:
                            - string
                            - "null"
                        role:
                          type: string
                          enum:
                            - user
                            - assistant
                        text:
                          type: string
                        createdAt:
                          type: string
                      required:
                        - id
                        - motorcycleId
                        - role
                        - text
                        - createdAt
                      additionalProperties: false
                  hasEarlier:
                    type: boolean
                required:
                  - configured
                  - day
                  - leftToday
                  - messages
                  - hasEarlier
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
    post:
      summary: Ask the advisor, about one motorcycle or in general
      description: "Access: owner."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                message:
                  type: string
                  minLength: 1
                  maxLength: 1000
                motorcycleId:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                    - type: "null"
              required:
                - message
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  motorcycleId:
                    type:
                      - string
                      - "null"
                  role:
                    type: string
                    enum:
                      - user
                      - assistant
                  text:
                    type: string
                  createdAt:
                    type: string
                required:
                  - id
                  - motorcycleId
                  - role
                  - text
                  - createdAt
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /advisor/exchanges:
    get:
      summary: The owner's questions with their answers, newest first
      description: "Access: owner."
      parameters:
        - schema:
            default: 20
            type: integer
            minimum: 1
            maximum: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: query
          name: before
          required: false
      security:
        - token: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        motorcycleId:
                          type:
                            - string
                            - "null"
                        question:
                          type: string
                        answer:
                          type: string
                        createdAt:
                          type: string
                      required:
                        - id
                        - motorcycleId
                        - question
                        - answer
                        - createdAt
                      additionalProperties: false
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
  /media:
    post:
      summary: Store the logo, the signature or an order's receipt, in place of the last
      description: "Access: staff."
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                kind:
                  type: string
                  enum:
                    - logo
                    - signature
                    - receipt
                orderId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                orderVersion:
                  type: integer
                  minimum: 1
                  maximum: 9007199254740991
                orderStatus:
                  type: string
                  enum:
                    - received
                    - diagnosing
                    - inProgress
                    - waitingParts
                    - ready
                    - delivered
                    - cancelled
                file:
                  type: string
                  format: binary
              required:
                - file
      security:
        - token: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  key:
                    type: string
                    format: uuid
                    pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                required:
                  - key
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  fields:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type: string
                  details:
                    type: object
                    propertyNames:
                      type: string
                    additionalProperties:
                      type:
                        - string
                        - number
                required:
                  - code
                  - message
                additionalProperties: false
