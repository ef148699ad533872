openapi: 3.0.3
info:
  title: Floodlit fixtures service
  version: 1.0.0
  description: >-
    Read-only fixtures, places and drive times, and anonymous telemetry. No authentication. Limits,
    errors and caching are described in docs/api.md.
paths:
  /v1/fixtures:
    get:
      operationId: getFixtures
      summary: Unplayed matches within a radius and a time range
      parameters:
        - name: from
          in: query
          required: true
          allowReserved: true
          description: Inclusive.
          schema: { type: string, format: date-time }
        - name: to
          in: query
          required: true
          allowReserved: true
          description: Exclusive, and at most 32 days after `from`.
          schema: { type: string, format: date-time }
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lon'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: '#/components/parameters/CompetitionIds'
      responses:
        '200':
          description: Every matching match, ordered by kick-off and id. Never truncated.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FixtureSet' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/fixture-counts:
    get:
      operationId: getFixtureCounts
      summary: Scheduled matches per day around a point, for the season ahead
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lon'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: '#/components/parameters/CompetitionIds'
        - name: timeZone
          in: query
          allowReserved: true
          description: IANA zone in which days are counted. By default, each stadium's own.
          schema: { type: string, minLength: 1, maxLength: 64 }
      responses:
        '200':
          description: Days with at least one match, in order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FixtureCounts' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/matches:
    get:
      operationId: getMatches
      summary: Matches by id, whatever their date or status
      parameters:
        - name: ids
          in: query
          required: true
          allowReserved: true
          description: At most 100 comma-separated ids.
          schema: { type: string, minLength: 1, maxLength: 12000 }
      responses:
        '200':
          description: The matches that exist. An unknown id is left out.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FixtureSet' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/stadiums/{id}:
    get:
      operationId: getStadium
      summary: A stadium with its unplayed matches for the season ahead
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: '`clubs` includes the home clubs, even those without a match.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StadiumDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/clubs/{id}:
    get:
      operationId: getClub
      summary: A club with its unplayed home and away matches for the season ahead
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: '`stadiums` includes the home stadium, even without a match there.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClubDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/competitions:
    get:
      operationId: getCompetitions
      summary: Every configured competition
      responses:
        '200':
          description: Includes competitions without upcoming matches.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Competition' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/search:
    get:
      operationId: search
      summary: Clubs, stadiums, competitions and upcoming matches by name
      parameters:
        - $ref: '#/components/parameters/Query'
      responses:
        '200':
          description: Each group is ordered best first; matches by kick-off.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SearchResults' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/places:
    get:
      operationId: searchPlaces
      summary: Towns and cities by name
      parameters:
        - $ref: '#/components/parameters/Query'
      responses:
        '200':
          description: Best first.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/eta:
    get:
      operationId: getEta
      summary: Estimated drive time without traffic
      parameters:
        - { name: fromLat, in: query, required: true, schema: { $ref: '#/components/schemas/Lat' } }
        - { name: fromLon, in: query, required: true, schema: { $ref: '#/components/schemas/Lon' } }
        - { name: toLat, in: query, required: true, schema: { $ref: '#/components/schemas/Lat' } }
        - { name: toLon, in: query, required: true, schema: { $ref: '#/components/schemas/Lon' } }
      responses:
        '200':
          description: '`driveMinutes` is null when no road connects the points.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Eta' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/meta:
    get:
      operationId: getMeta
      summary: The extent of the season data
      responses:
        '200':
          description: '`lastSeasonDate` is null while no match is stored.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Meta' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/events:
    post:
      operationId: postEvents
      summary: Store a batch of anonymous events and crash reports
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventBatch' }
      responses:
        '204': { description: Stored. }
        default: { $ref: '#/components/responses/Problem' }
  /healthz:
    get:
      operationId: getHealth
      summary: Whether this instance can reach PostgreSQL
      responses:
        '200':
          description: Healthy.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, maxLength: 120 } }
    Lat: { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Lat' } }
    Lon: { name: lon, in: query, required: true, schema: { $ref: '#/components/schemas/Lon' } }
    RadiusKm:
      name: radiusKm
      in: query
      required: true
      schema: { type: number, minimum: 1, maximum: 510 }
    CompetitionIds:
      name: competitionIds
      in: query
      allowReserved: true
      allowEmptyValue: true
      description: At most 300 comma-separated ids. Empty or absent means all.
      schema: { type: string, maxLength: 6000 }
    Query:
      name: q
      in: query
      required: true
      allowReserved: true
      schema: { type: string, minLength: 2, maxLength: 100 }
  responses:
    Problem:
      description: An RFC 9457 problem. `detail` names the parameter at fault.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Lat: { type: number, minimum: -90, maximum: 90 }
    Lon: { type: number, minimum: -180, maximum: 180 }
    Problem:
      type: object
      required: [title, status, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        detail: { type: string }
    Competition:
      type: object
      required:
        - id
        - name
        - countryCode
        - countryName
        - associationCode
        - tier
        - upcomingMatchCount
        - sourceName
        - lastCheckedAt
        - lastResultDate
        - firstMissingResultDate
        - isSample
      properties:
        id: { type: string }
        name: { type: string }
        countryCode:
          {
            type: string,
            nullable: true,
            description: ISO 3166-1 alpha-2; null for a continental cup.,
          }
        countryName: { type: string }
        associationCode:
          type: string
          description: FIFA code (ENG, SCO, GER) or confederation (UEFA, CONMEBOL).
        tier: { type: integer, nullable: true, description: Null for a cup. }
        upcomingMatchCount: { type: integer }
        sourceName: { type: string }
        lastCheckedAt: { type: string, format: date-time, nullable: true }
        lastResultDate:
          type: string
          format: date
          nullable: true
          description: Date of the latest match for which the source has a result.
        firstMissingResultDate:
          type: string
          format: date
          nullable: true
          description: Date of the first past match after `lastResultDate` that has no result.
        isSample: { type: boolean, description: The fixtures are generated for development. }
    Club:
      type: object
      required:
        [id, name, shortName, abbreviation, primaryColor, websiteUrl, homeStadiumId, leagueName]
      properties:
        id: { type: string }
        name: { type: string }
        shortName: { type: string }
        abbreviation: { type: string }
        primaryColor: { type: string, nullable: true, pattern: '^#[0-9a-fA-F]{6}$' }
        websiteUrl: { type: string, nullable: true }
        homeStadiumId: { type: string, nullable: true }
        leagueName: { type: string, nullable: true }
    Stadium:
      type: object
      required:
        - id
        - name
        - city
        - countryCode
        - lat
        - lon
        - timeZone
        - capacity
        - photoUrl
        - photoAuthor
        - photoLicense
        - photoPageUrl
        - clubIds
      properties:
        id: { type: string }
        name: { type: string }
        city: { type: string }
        countryCode: { type: string }
        lat: { type: number }
        lon: { type: number }
        timeZone: { type: string }
        capacity: { type: integer, nullable: true }
        photoUrl: { type: string, nullable: true }
        photoAuthor: { type: string, nullable: true }
        photoLicense: { type: string, nullable: true }
        photoPageUrl: { type: string, nullable: true }
        clubIds: { type: array, items: { type: string } }
    Match:
      type: object
      required:
        - id
        - competitionId
        - homeClubId
        - awayClubId
        - stadiumId
        - kickoffUtc
        - kickoffConfirmed
        - hasKickoffTime
        - stadiumUtcOffsetMinutes
        - status
        - roundName
        - updatedAt
      properties:
        id: { type: string }
        competitionId: { type: string }
        homeClubId: { type: string }
        awayClubId: { type: string }
        stadiumId: { type: string }
        kickoffUtc: { type: string, format: date-time, example: '2027-01-16T15:00:00Z' }
        kickoffConfirmed: { type: boolean }
        hasKickoffTime:
          type: boolean
          description: When false, `kickoffUtc` is 12:00 stadium time and only its date has meaning.
        stadiumUtcOffsetMinutes: { type: integer, description: The offset at kick-off. }
        status: { type: string, enum: [scheduled, postponed, cancelled, played] }
        roundName: { type: string, nullable: true, example: Matchday 21 }
        updatedAt: { type: string, format: date-time }
    RelatedEntities:
      type: object
      description: The entities that matches refer to, each once.
      required: [stadiums, clubs, competitions]
      properties:
        stadiums: { type: array, items: { $ref: '#/components/schemas/Stadium' } }
        clubs: { type: array, items: { $ref: '#/components/schemas/Club' } }
        competitions: { type: array, items: { $ref: '#/components/schemas/Competition' } }
    FixtureSet:
      allOf:
        - $ref: '#/components/schemas/RelatedEntities'
        - type: object
          required: [matches]
          properties:
            matches: { type: array, items: { $ref: '#/components/schemas/Match' } }
    StadiumDetail:
      allOf:
        - $ref: '#/components/schemas/FixtureSet'
        - type: object
          required: [stadium]
          properties:
            stadium: { $ref: '#/components/schemas/Stadium' }
    ClubDetail:
      allOf:
        - $ref: '#/components/schemas/FixtureSet'
        - type: object
          required: [club]
          properties:
            club: { $ref: '#/components/schemas/Club' }
    SearchResults:
      description: >-
        The four lists are the hits. `related` has every entity that a hit match refers to, and the
        home stadium of each hit club.
      allOf:
        - $ref: '#/components/schemas/FixtureSet'
        - type: object
          required: [related]
          properties:
            related: { $ref: '#/components/schemas/RelatedEntities' }
    FixtureCounts:
      type: object
      required: [stadiums, days]
      properties:
        stadiums:
          type: array
          description: Positions, so that a client can recount around its exact, unsent anchor.
          items:
            type: object
            required: [lat, lon]
            properties:
              lat: { type: number }
              lon: { type: number }
        days:
          type: array
          items:
            type: object
            required: [date, matchCount, stadiumIndexes]
            properties:
              date: { type: string, format: date }
              matchCount: { type: integer }
              stadiumIndexes:
                type: array
                description: One index into `stadiums` per match.
                items: { type: integer }
    Place:
      type: object
      required: [label, lat, lon, region, country, countryCode, matchedName]
      properties:
        label: { type: string, example: Köln }
        lat: { type: number }
        lon: { type: number }
        region: { type: string, nullable: true }
        country: { type: string }
        countryCode: { type: string }
        matchedName:
          type: string
          nullable: true
          description: The alternate name that matched `q`; null when `label` matched.
          example: Cologne
    Eta:
      type: object
      required: [driveMinutes]
      properties:
        driveMinutes: { type: integer, nullable: true }
    Meta:
      type: object
      required: [lastSeasonDate]
      properties:
        lastSeasonDate: { type: string, format: date, nullable: true }
    EventBatch:
      type: object
      additionalProperties: false
      required: [installId, platform, events]
      properties:
        installId: { type: string, format: uuid, maxLength: 36 }
        platform: { type: string, enum: [ios, android, other] }
        events:
          type: array
          minItems: 1
          maxItems: 50
          items:
            type: object
            additionalProperties: false
            required: [occurredAt, appVersion, event]
            properties:
              occurredAt: { type: string, format: date-time }
              appVersion: { type: string, pattern: '^[0-9A-Za-z.+-]{1,32}$' }
              event: { $ref: '#/components/schemas/TelemetryEvent' }
    TelemetryEvent:
      oneOf:
        - $ref: '#/components/schemas/ActionEvent'
        - $ref: '#/components/schemas/FixturesLoadedEvent'
        - $ref: '#/components/schemas/SearchPerformedEvent'
        - $ref: '#/components/schemas/DirectionsOpenedEvent'
        - $ref: '#/components/schemas/CrashEvent'
    ActionEvent:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name:
          type: string
          enum:
            [
              app_opened,
              stadium_shared,
              place_saved,
              trip_match_added,
              trip_shared,
              map_load_failed,
            ]
    FixturesLoadedEvent:
      type: object
      additionalProperties: false
      required: [name, matchCount, radiusKm, dayCount]
      properties:
        name: { type: string, enum: [fixtures_loaded] }
        matchCount: { type: integer, minimum: 0, maximum: 1000000 }
        radiusKm: { type: integer, minimum: 25, maximum: 500 }
        dayCount: { type: integer, minimum: 1, maximum: 31 }
    SearchPerformedEvent:
      type: object
      additionalProperties: false
      required: [name, resultCount]
      properties:
        name: { type: string, enum: [search_performed] }
        resultCount: { type: integer, minimum: 0, maximum: 1000 }
    DirectionsOpenedEvent:
      type: object
      additionalProperties: false
      required: [name, navigationApp]
      properties:
        name: { type: string, enum: [directions_opened] }
        navigationApp: { type: string, enum: [apple, google, waze] }
    CrashEvent:
      type: object
      description: Has no error message, because a message can contain search text or a URL.
      additionalProperties: false
      required: [name, errorName, isFatal, stackFrames]
      properties:
        name: { type: string, enum: [crash] }
        errorName: { type: string, pattern: '^[A-Za-z0-9_]{1,64}$' }
        isFatal: { type: boolean }
        stackFrames:
          type: array
          maxItems: 12
          items:
            type: string
            description: '`function:line:column`'
            pattern: '^[A-Za-z0-9_$.<>]{1,64}:[0-9]{1,9}:[0-9]{1,9}$'
