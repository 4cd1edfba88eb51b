openapi: 3.1.0
info:
  title: Panelkin API
  version: 1.2.0
  description: >-
    Text lengths count code points after trimming and NFC normalization. Image URLs are relative
    to the server's root. Another user's resource answers 404. Any route can also answer
    400 invalid_request, 401 unauthenticated, 404 not_found, 413 payload_too_large,
    429 rate_limited and 500 internal_error.
servers:
  - url: /
security:
  - bearerToken: []

x-photo-limits:
  maxBytes: 15728640
  # A 64 MP phone camera gives 9248 x 6936 px, which is 64.1 million.
  maxPixels: 65000000
  # Progressive JPEGs and interlaced PNGs cannot be streamed: decoding takes up to 8 bytes a pixel.
  maxProgressivePixels: 25000000
  minShortSide: 512
  maxStoredLongSide: 2048
  maxSubjectCount: 6
  # Two subjects of one kind whose boxes have a higher intersection over union are duplicates.
  maxSubjectOverlap: 0.8
# artAspectRatio is width / height of a cell, and so of the art and of a lettered panel.
# A script puts at most maxBalloonCount balloons and dialogueLength Latin characters in a panel.
x-page-grids:
  4: { columnCount: 2, rowCount: 2, artAspectRatio: 0.76, maxBalloonCount: 2, dialogueLength: 70 }
  6: { columnCount: 2, rowCount: 3, artAspectRatio: 1.17, maxBalloonCount: 2, dialogueLength: 60 }
  9: { columnCount: 3, rowCount: 3, artAspectRatio: 0.76, maxBalloonCount: 2, dialogueLength: 50 }
  12: { columnCount: 3, rowCount: 4, artAspectRatio: 1.03, maxBalloonCount: 1, dialogueLength: 40 }
  16: { columnCount: 4, rowCount: 4, artAspectRatio: 0.76, maxBalloonCount: 1, dialogueLength: 32 }
x-initial-free-credits: 2
x-allowances:
  redrawsPerComic: { free: 3, pro: 20 }
  scriptsPerDay: { free: 10, pro: 100 }

paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports whether the database is reachable.
      security: []
      responses:
        '200':
          description: Healthy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default:
          $ref: '#/components/responses/Error'
  /auth/signup:
    post:
      operationId: signUp
      summary: Creates an account with two free credits.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default:
          $ref: '#/components/responses/Error'
          description: 409 email_taken.
  /auth/login:
    post:
      operationId: logIn
      summary: Starts a session.
      description: >-
        A successful sign-in, sign-up or password reset sets the cookie panelkin_device (Path=/auth,
        HttpOnly, Secure, SameSite=Strict). It grants no access. A sign-in or reset request that sends
        it has rate limits that other clients' guesses do not use.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LogInRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default:
          $ref: '#/components/responses/Error'
          description: 401 invalid_credentials.
  /auth/logout:
    post:
      operationId: logOut
      summary: Ends the session and removes its device token.
      responses:
        '204':
          description: Signed out.
        default:
          $ref: '#/components/responses/Error'
  /auth/providers:
    get:
      operationId: listIdentityProviders
      summary: Lists the configured identity providers.
      security: []
      responses:
        '200':
          description: Providers.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/IdentityProvider' } }
        default:
          $ref: '#/components/responses/Error'
  /auth/apple:
    post:
      operationId: logInWithApple
      summary: Starts a session from an ID token issued by Apple.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IdentityTokenRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default:
          $ref: '#/components/responses/Error'
          description: 401 invalid_identity_token; 503 provider_unavailable.
  /auth/google:
    post:
      operationId: logInWithGoogle
      summary: Starts a session from an ID token issued by Google.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IdentityTokenRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default:
          $ref: '#/components/responses/Error'
          description: 401 invalid_identity_token; 503 provider_unavailable.
  /auth/callback:
    post:
      operationId: forwardIdentityToken
      summary: Receives a provider's form post and forwards it to the app.
      description: >-
        Redirects to panelkin://auth with id_token, code and state, or error and state, in the fragment.
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/IdentityCallbackRequest' }
      responses:
        '303':
          description: Redirect to the app.
        default:
          $ref: '#/components/responses/Error'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a reset code. The reply is the same for an unknown address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204':
          description: Accepted.
        default:
          $ref: '#/components/responses/Error'
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Sets a new password, ends every session and starts a new one.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default:
          $ref: '#/components/responses/Error'
          description: 400 invalid_reset_code.
  /account:
    get:
      operationId: getAccount
      summary: Returns the signed-in user.
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateAccount
      summary: Changes preferences.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountChanges' }
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteAccount
      summary: Deletes the account with all its photos, comics and links.
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Error'
  /device-token:
    put:
      operationId: setDeviceToken
      summary: Registers the session's device for push notifications.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceToken' }
      responses:
        '204':
          description: Registered.
        default:
          $ref: '#/components/responses/Error'
  /subscription:
    post:
      operationId: verifyPurchase
      summary: Verifies a store purchase and binds it to the account.
      description: >-
        The purchase must carry the user's id as appAccountToken or obfuscatedExternalAccountId.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Purchase' }
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default:
          $ref: '#/components/responses/Error'
          description: 422 invalid_receipt; 409 receipt_in_use; 503 store_unavailable.
  /subscription/notifications/app-store:
    post:
      operationId: receiveAppStoreNotification
      summary: Receives an App Store Server Notification, version 2.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppStoreNotification' }
      responses:
        '204':
          description: Processed.
        default:
          $ref: '#/components/responses/Error'
  /subscription/notifications/google-play:
    post:
      operationId: receiveGooglePlayNotification
      summary: Receives a Google Play developer notification through a Pub/Sub push.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GooglePlayNotification' }
      responses:
        '204':
          description: Processed.
        default:
          $ref: '#/components/responses/Error'
  /analytics/events:
    post:
      operationId: recordAnalyticsEvents
      summary: Records anonymous events, only when the server runs in the EU region.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnalyticsBatch' }
      responses:
        '204':
          description: Accepted.
        default:
          $ref: '#/components/responses/Error'
  /templates:
    get:
      operationId: listTemplates
      summary: Lists story templates, translated by Accept-Language.
      security: []
      responses:
        '200':
          description: Templates in display order.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Template' } }
        default:
          $ref: '#/components/responses/Error'
  /styles:
    get:
      operationId: listStyles
      summary: Lists global styles, then template looks, translated by Accept-Language.
      security: []
      responses:
        '200':
          description: Styles in display order.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Style' } }
        default:
          $ref: '#/components/responses/Error'
  /caption-languages:
    get:
      operationId: listCaptionLanguages
      summary: Lists caption languages, translated by Accept-Language.
      security: []
      responses:
        '200':
          description: Languages.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/CaptionLanguage' } }
        default:
          $ref: '#/components/responses/Error'
  /printable-characters:
    get:
      operationId: getPrintableCharacters
      summary: Lists the characters that a page can print. Other text is refused with unprintable_text.
      security: []
      responses:
        '200':
          description: The characters.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PrintableCharacters' }
        '304':
          description: Unchanged.
        default:
          $ref: '#/components/responses/Error'
  /story-ideas:
    get:
      operationId: listStoryIdeas
      summary: Lists one-line stories, translated by Accept-Language.
      security: []
      responses:
        '200':
          description: Ideas.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/StoryIdea' } }
        default:
          $ref: '#/components/responses/Error'
  /legal/{document}:
    get:
      operationId: getLegalDocument
      summary: Returns the privacy policy or the terms, in the language of Accept-Language.
      security: []
      parameters:
        - name: document
          in: path
          required: true
          schema: { type: string, enum: [privacy, terms] }
      responses:
        '200':
          description: The document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LegalDocument' }
        default:
          $ref: '#/components/responses/Error'
  /photos/detect:
    post:
      operationId: detectSubjects
      summary: Finds people and pets in a photo. Stores nothing and calls no model server.
      security: []
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/DetectionRequest' }
      responses:
        '200':
          description: The subjects.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Detection' }
        default:
          $ref: '#/components/responses/Error'
          description: 413 payload_too_large; 415 unsupported_format; 422 corrupt_image, photo_too_small, too_many_pixels, no_subject, too_many_subjects; 503 server_busy.
  /photos:
    post:
      operationId: uploadPhoto
      summary: Checks and stores a photo. A repeated upload returns the same photo.
      description: When the story model is slow, the first render checks the photo.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoUpload' }
      responses:
        '201':
          description: The photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default:
          $ref: '#/components/responses/Error'
          description: The errors of /photos/detect; 400 invalid_request for duplicate subjects; 403 consent_required; 422 unsafe.
  /subjects:
    get:
      operationId: listSubjects
      summary: Lists the people and pets of earlier comics, last used first.
      responses:
        '200':
          description: The subjects.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedSubjectList' }
        default:
          $ref: '#/components/responses/Error'
  /subjects/{id}:
    patch:
      operationId: updateSubject
      summary: Renames a subject. Existing comics keep their names.
      parameters:
        - $ref: '#/components/parameters/SubjectId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubjectUpdate' }
      responses:
        '200':
          description: The subject.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedSubject' }
        default:
          $ref: '#/components/responses/Error'
          description: 422 unprintable_text.
    delete:
      operationId: deleteSubject
      summary: Deletes a subject, its photo and every subject with the same photoId. Finished comics stay.
      parameters:
        - $ref: '#/components/parameters/SubjectId'
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Error'
  /subjects/{id}/image:
    get:
      operationId: getSubjectImage
      summary: Returns the crop that the models get.
      parameters:
        - $ref: '#/components/parameters/SubjectId'
      responses:
        '200':
          description: The image.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        '304':
          description: Unchanged.
        default:
          $ref: '#/components/responses/Error'
  /scripts:
    post:
      operationId: createScript
      summary: Queues a script preview. It costs no credit, but needs one left or Pro.
      description: >-
        The base is `scriptId` with its `scriptEdits`, or else the user's latest preview with the
        same choices, if any. It is rewritten by `note`, or without a note replaced by a different
        story. A failed preview is not counted.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScriptRequest' }
      responses:
        '201':
          description: The script.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Script' }
        default:
          $ref: '#/components/responses/Error'
          description: The errors of POST /comics, except text_does_not_fit.
  /scripts/{id}:
    get:
      operationId: getScript
      summary: Returns a script preview. Polled while it is pending.
      parameters:
        - $ref: '#/components/parameters/ScriptId'
      responses:
        '200':
          description: The script.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Script' }
        default:
          $ref: '#/components/responses/Error'
          description: 410 script_expired, and 404 once the expired script is deleted.
  /scripts/{id}/panels/{index}/fit:
    post:
      operationId: checkScriptPanelFit
      summary: Says whether a panel's edited words fit. Stores nothing and calls no model.
      parameters:
        - $ref: '#/components/parameters/ScriptId'
        - $ref: '#/components/parameters/PanelIndex'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScriptPanelEdits' }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScriptPanelFit' }
        default:
          $ref: '#/components/responses/Error'
          description: 409 script_mismatch unless the script is done; 410 script_expired; 422 unprintable_text; 503 server_busy.
  /comics:
    get:
      operationId: listComics
      summary: Lists the user's comics, newest first.
      parameters:
        - name: cursor
          in: query
          description: The nextCursor of the previous page.
          schema: { type: string, pattern: '^[0-9]{1,18}$' }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 100, default: 24 }
        - name: idempotencyKey
          in: query
          description: Lists only the comic that was created with this Idempotency-Key.
          schema: { $ref: '#/components/schemas/IdempotencyKey' }
        - name: seriesId
          in: query
          description: Lists only the episodes of this series.
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ComicList' }
        '304':
          description: Unchanged.
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createComic
      summary: Reserves a credit and queues a render.
      description: >-
        When the story model is slow, the render checks the story and the names, and a refusal
        fails the comic with failureCode unsafe. For a day after a comic's deletion, its
        Idempotency-Key gives idempotency_key_reused.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ComicRequest' }
      responses:
        '201':
          description: The comic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comic' }
        default:
          $ref: '#/components/responses/Error'
          description: 402 no_credit; 403 consent_required; 404 photo_not_found, or not_found for previousComicId or scriptId; 409 idempotency_key_reused, comic_not_finished, script_mismatch; 410 script_expired, photo_expired; 422 unsafe, unprintable_text, text_does_not_fit; 429 daily_limit_reached.
  /comics/{id}:
    get:
      operationId: getComic
      summary: Returns a comic. Polled during a render, with its last ETag in If-None-Match.
      parameters:
        - $ref: '#/components/parameters/ComicId'
      responses:
        '200':
          description: The comic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comic' }
        '304':
          description: Unchanged.
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: editComic
      summary: Changes the title, the dedication or the cover panel, and recomposes the page.
      parameters:
        - $ref: '#/components/parameters/ComicId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ComicChanges' }
      responses:
        '200':
          description: The comic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comic' }
        '202':
          description: The comic, unchanged. The safety check is slow or an earlier edit is pending, so a job applies the edit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comic' }
        default:
          $ref: '#/components/responses/Error'
          description: 409 comic_not_finished, comic_busy; 422 unsafe, unprintable_text.
    delete:
      operationId: deleteComic
      summary: Deletes a comic, its images and its link. A running render is canceled first.
      parameters:
        - $ref: '#/components/parameters/ComicId'
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Error'
  /comics/{id}/cancel:
    post:
      operationId: cancelComic
      summary: Cancels a render and returns its free credit.
      parameters:
        - $ref: '#/components/parameters/ComicId'
      responses:
        '200':
          description: The comic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comic' }
        default:
          $ref: '#/components/responses/Error'
          description: 409 comic_already_finished.
  /comics/{id}/translate:
    post:
      operationId: translateComic
      summary: Queues a translation of the title and the lettering.
      description: pendingCaptionLang is set until it ends, and updateFailureCode if it fails.
      parameters:
        - $ref: '#/components/parameters/ComicId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TranslationRequest' }
      responses:
        '202':
          description: The comic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comic' }
        default:
          $ref: '#/components/responses/Error'
          description: 409 comic_not_finished, comic_busy.
  /comics/{id}/panels/{index}:
    patch:
      operationId: editPanel
      summary: Changes a panel's lettering or version, and recomposes the page.
      parameters:
        - $ref: '#/components/parameters/ComicId'
        - $ref: '#/components/parameters/PanelIndex'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PanelChanges' }
      responses:
        '200':
          description: The comic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comic' }
        '202':
          description: The comic, unchanged. The safety check is slow or an earlier edit is pending, so a job applies the edit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comic' }
        default:
          $ref: '#/components/responses/Error'
          description: 409 comic_not_finished, comic_busy; 422 unsafe, unprintable_text, text_does_not_fit.
  /comics/{id}/panels/{index}/preview:
    post:
      operationId: previewPanel
      summary: Letters a panel as its PATCH with this body would. Stores nothing and calls no model.
      parameters:
        - $ref: '#/components/parameters/ComicId'
        - $ref: '#/components/parameters/PanelIndex'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PanelChanges' }
      responses:
        '200':
          description: The preview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PanelPreview' }
        default:
          $ref: '#/components/responses/Error'
          description: 409 comic_not_finished; 422 unprintable_text; 503 server_busy.
  /comics/{id}/panels/{index}/redraw:
    post:
      operationId: redrawPanel
      summary: Draws another version of a done panel, which then becomes the current one.
      description: Costs no credit. A failed redraw sets redrawFailureCode and is not counted.
      parameters:
        - $ref: '#/components/parameters/ComicId'
        - $ref: '#/components/parameters/PanelIndex'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RedrawRequest' }
      responses:
        '202':
          description: The comic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comic' }
        default:
          $ref: '#/components/responses/Error'
          description: 402 no_redraws_left; 403 consent_required; 409 comic_not_finished, panel_not_redoable, comic_busy (this panel is being redrawn), idempotency_key_reused; 410 photo_expired; 422 unsafe; 429 daily_limit_reached.
  /comics/{id}/panels/{index}/redo:
    post:
      operationId: redoPanel
      summary: Redraws a failed panel of a partial comic, at no cost.
      parameters:
        - $ref: '#/components/parameters/ComicId'
        - $ref: '#/components/parameters/PanelIndex'
      responses:
        '202':
          description: The comic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comic' }
        default:
          $ref: '#/components/responses/Error'
          description: 403 consent_required; 409 panel_not_redoable; 410 photo_expired; 429 daily_limit_reached.
  /comics/{id}/images/{fileName}:
    get:
      operationId: getComicImage
      summary: Returns an image. An edit gives a new file name, so a client can keep its copy.
      parameters:
        - $ref: '#/components/parameters/ComicId'
        - name: fileName
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: The image.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        '304':
          description: Unchanged.
        default:
          $ref: '#/components/responses/Error'
  /comics/{id}/pdf:
    get:
      operationId: getComicPdf
      summary: Returns the page, or a book with a cover, a dedication, the characters and large panels.
      parameters:
        - $ref: '#/components/parameters/ComicId'
        - name: layout
          in: query
          schema: { type: string, enum: [page, book, series], default: page }
        - $ref: '#/components/parameters/PaperSize'
      responses:
        '200':
          description: The document.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default:
          $ref: '#/components/responses/Error'
          description: 403 comic_taken_down; 409 comic_not_finished; 503 server_busy.
  /comics/{id}/cover:
    get:
      operationId: getComicCover
      summary: Returns a preview of the book's cover, made from `panelIndex` or from the comic's cover panel.
      parameters:
        - $ref: '#/components/parameters/ComicId'
        - name: layout
          in: query
          schema: { type: string, enum: [book, series], default: book }
        - $ref: '#/components/parameters/PaperSize'
        - $ref: '#/components/parameters/SelectedPanelIndex'
      responses:
        '200':
          description: The cover, 900 pixels wide.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default:
          $ref: '#/components/responses/Error'
          description: 403 comic_taken_down; 404 not_found for a panel that has no art; 409 comic_not_finished; 503 server_busy.
  /comics/{id}/social-image:
    get:
      operationId: getComicSocialImage
      summary: Returns the page, or the panel at `panelIndex`, composed for a post or a story.
      parameters:
        - $ref: '#/components/parameters/ComicId'
        - name: format
          in: query
          description: '`portrait` is 1080 x 1350, and `story` is 1080 x 1920.'
          schema: { type: string, enum: [portrait, story], default: portrait }
        - $ref: '#/components/parameters/SelectedPanelIndex'
      responses:
        '200':
          description: The image.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default:
          $ref: '#/components/responses/Error'
          description: 403 comic_taken_down; 404 not_found for a panel that has no art; 409 comic_not_finished; 503 server_busy.
  /comics/{id}/share:
    post:
      operationId: shareComic
      summary: Returns the active link, creating one if there is none.
      parameters:
        - $ref: '#/components/parameters/ComicId'
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareLink' }
        default:
          $ref: '#/components/responses/Error'
          description: 403 comic_taken_down; 409 comic_not_finished.
    delete:
      operationId: stopSharingComic
      summary: Revokes the active link.
      parameters:
        - $ref: '#/components/parameters/ComicId'
      responses:
        '204':
          description: Revoked.
        default:
          $ref: '#/components/responses/Error'
  /comics/{id}/reports:
    post:
      operationId: reportComic
      summary: Reports the comic's content to the operator. A repeated report is stored once.
      parameters:
        - $ref: '#/components/parameters/ComicId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportRequest' }
      responses:
        '204':
          description: Received.
        default:
          $ref: '#/components/responses/Error'
  /s/{slug}:
    get:
      operationId: getSharedPage
      summary: Returns the read-only web page of a shared comic.
      security: []
      parameters:
        - name: slug
          in: path
          required: true
          schema: { type: string }
      responses:
        '200':
          description: The page.
          content:
            text/html:
              schema: { type: string }
        '410':
          description: The comic is no longer shared.
          content:
            text/html:
              schema: { type: string }
        default:
          $ref: '#/components/responses/Error'

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }

  parameters:
    ComicId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    ScriptId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    SubjectId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: A repeated request gives the current state of the first one's result, and spends nothing.
      schema: { $ref: '#/components/schemas/IdempotencyKey' }
    PaperSize:
      name: paperSize
      in: query
      schema: { type: string, enum: [a4, letter], default: a4 }
    SelectedPanelIndex:
      name: panelIndex
      in: query
      schema: { type: integer, minimum: 0, maximum: 15 }
    PanelIndex:
      name: index
      in: path
      required: true
      schema: { type: integer, minimum: 0, maximum: 15 }

  responses:
    Error:
      description: An error with a stable code.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    # The length excludes the urn:uuid: form, which PostgreSQL does not accept.
    Id: { type: string, format: uuid, maxLength: 36 }
    IdempotencyKey: { type: string, pattern: '^[^\u0000]*$', minLength: 1, maxLength: 200 }
    Email:
      type: string
      pattern: '^[^\s@]+@[^\s@]+\.[^\s@]+$'
      maxLength: 254
      description: The domain may be international. Any character beyond ASCII before the @ gives 422 unsupported_email.
    AccountEmail:
      type: string
      pattern: '^[^\s@]+@[^\s@]+$'
      maxLength: 254
      description: The Email of an existing account, whose domain may have no dot.
    Password: { type: string, minLength: 8, maxLength: 128 }
    ResetCode: { type: string, pattern: '^[0-9]+$', minLength: 6, maxLength: 6 }
    StoryText: { type: string, minLength: 5, maxLength: 200 }
    SubjectName: { type: string, maxLength: 20, description: Empty for an unnamed subject. }
    SubjectNames:
      type: array
      maxItems: 6
      description: In the order of the subjects. Past its end, a subject of subjectIds has its saved name.
      items: { $ref: '#/components/schemas/SubjectName' }
    SubjectIds:
      type: array
      minItems: 1
      maxItems: 6
      description: The comic's subjects in order, from any of the user's photos, each once.
      items: { $ref: '#/components/schemas/Id' }
    LeadIndex:
      type: [integer, 'null']
      minimum: 0
      maximum: 5
      description: The index of the subject whom the story is about.
    DetailText:
      type: [string, 'null']
      maxLength: 90
      description: A personal line that the script works in. Null or empty for none.
    Note:
      type: string
      maxLength: 200
      description: What should change in a script or a panel. Empty for none.
    Title: { type: string, minLength: 1, maxLength: 60 }
    CaptionText: { type: string, maxLength: 90, description: Empty for no caption. }
    BalloonText: { type: string, minLength: 1, maxLength: 90 }
    BalloonKind: { type: string, enum: [speech, thought, shout] }
    SoundEffect: { type: [string, 'null'], maxLength: 12, description: Null or empty for none. }
    Dedication:
      type: [string, 'null']
      maxLength: 200
      pattern: '^[^\n]*(\n[^\n]*){0,5}$'
      x-max-line-count: 6
      description: Null or empty for none.
    PanelCount: { type: integer, enum: [4, 6, 9, 12, 16] }
    AppLanguage: { type: string, enum: [en, de, fr, es, it, pt, ja, ko] }
    LanguageCode:
      { type: string, pattern: '^([a-z]{2}|zh-Hant)$', description: One of /caption-languages. }
    CatalogId: { type: string, pattern: '^[a-z0-9-]{1,40}$' }
    Fraction: { type: number, minimum: 0, maximum: 1 }
    Error:
      type: object
      additionalProperties: false
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/ErrorDetail' }
    ErrorDetail:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code:
          {
            type: string,
            enum:
              [
                invalid_request,
                unauthenticated,
                not_found,
                payload_too_large,
                rate_limited,
                internal_error,
                server_busy,
                email_taken,
                invalid_credentials,
                invalid_identity_token,
                provider_unavailable,
                invalid_reset_code,
                invalid_receipt,
                receipt_in_use,
                store_unavailable,
                unsupported_format,
                corrupt_image,
                photo_too_small,
                too_many_pixels,
                no_subject,
                too_many_subjects,
                unsafe,
                unprintable_text,
                text_does_not_fit,
                daily_limit_reached,
                no_credit,
                photo_not_found,
                photo_expired,
                idempotency_key_reused,
                comic_not_finished,
                comic_already_finished,
                comic_busy,
                panel_not_redoable,
                no_redraws_left,
                script_expired,
                script_mismatch,
                consent_required,
                comic_taken_down,
                unsupported_email,
              ],
          }
        message: { type: string }
        character: { type: string, description: 'With unprintable_text, the first such character.' }
        panelIndex: { type: integer, description: 'With text_does_not_fit, the panel.' }
        isAccountDeleted:
          type: boolean
          description: With unauthenticated, the session ended because its account was deleted.
    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    User:
      type: object
      additionalProperties: false
      required:
        [
          id,
          email,
          createdAt,
          freeCreditsLeft,
          isPro,
          proPlan,
          proExpiresAt,
          locale,
          tourSeen,
          hasAiConsent,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: [string, 'null'] }
        createdAt: { type: string, format: date-time }
        freeCreditsLeft: { type: integer }
        isPro: { type: boolean }
        proPlan: { type: [string, 'null'], enum: [weekly, monthly, annual, null] }
        proExpiresAt: { type: [string, 'null'], format: date-time }
        locale: { $ref: '#/components/schemas/AppLanguage' }
        tourSeen: { type: boolean }
        hasAiConsent: { type: [boolean, 'null'], description: Null until the user has been asked. }
    Session:
      type: object
      additionalProperties: false
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    SignUpRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
    LogInRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/AccountEmail' }
        password: { type: string, minLength: 1, maxLength: 128 }
    IdentityProvider:
      type: object
      additionalProperties: false
      required: [id, clientId, authorizationEndpoint, redirectUri, responseType, scopes]
      properties:
        id: { type: string, enum: [apple, google] }
        clientId: { type: string }
        authorizationEndpoint: { type: string }
        redirectUri: { type: string }
        responseType: { type: string }
        scopes: { type: array, items: { type: string } }
    IdentityTokenRequest:
      type: object
      additionalProperties: false
      required: [idToken, nonce]
      properties:
        idToken: { type: string, minLength: 1, maxLength: 8192 }
        nonce:
          {
            type: string,
            minLength: 16,
            maxLength: 200,
            description: "Accepted for 60 s after its first use, so that a request can be retried. The token's nonce claim is its SHA-256 hash in hex.",
          }
        authorizationCode:
          type: string
          minLength: 1
          maxLength: 1024
          description: Apple only. Lets account deletion revoke the sign-in.
    IdentityCallbackRequest:
      type: object
      properties:
        id_token: { type: string, maxLength: 8192 }
        code: { type: string, maxLength: 1024 }
        state: { type: string, maxLength: 200 }
        error: { type: string, maxLength: 200 }
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/AccountEmail' }
    PasswordResetConfirmation:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/AccountEmail' }
        code: { $ref: '#/components/schemas/ResetCode' }
        password: { $ref: '#/components/schemas/Password' }
    AccountChanges:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        locale: { $ref: '#/components/schemas/AppLanguage' }
        tourSeen: { type: boolean }
        hasAiConsent: { type: boolean }
    DeviceToken:
      type: object
      additionalProperties: false
      required: [platform, token]
      properties:
        platform: { type: string, enum: [ios, android] }
        token: { type: string, pattern: '^[A-Za-z0-9_:.-]+$', maxLength: 1024 }
    Purchase:
      type: object
      additionalProperties: false
      required: [store, token]
      properties:
        store: { type: string, maxLength: 20, description: app-store or google-play. }
        token:
          {
            type: string,
            minLength: 1,
            maxLength: 20000,
            description: A signed transaction or a purchase token.,
          }
    AppStoreNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload: { type: string }
    GooglePlayNotification:
      type: object
      required: [message]
      properties:
        message: { type: object, required: [data], properties: { data: { type: string } } }
    AnalyticsBatch:
      type: object
      additionalProperties: false
      required: [events]
      properties:
        events:
          {
            type: array,
            minItems: 1,
            maxItems: 50,
            items: { $ref: '#/components/schemas/AnalyticsEvent' },
          }
    AnalyticsEvent:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name:
          {
            type: string,
            enum:
              [
                tour_completed,
                template_viewed,
                style_viewed,
                signed_in,
                photo_selected,
                render_started,
                render_canceled,
                comic_shared,
                comic_exported,
                paywall_viewed,
                purchase_completed,
              ],
          }
        properties: { $ref: '#/components/schemas/AnalyticsProperties' }
    AnalyticsProperties:
      type: object
      description: No property takes free text. Ids must exist in the catalog.
      additionalProperties: false
      properties:
        templateId: { $ref: '#/components/schemas/CatalogId' }
        styleId: { $ref: '#/components/schemas/CatalogId' }
        panelCount: { $ref: '#/components/schemas/PanelCount' }
        captionLang: { $ref: '#/components/schemas/LanguageCode' }
        subjectCount: { type: integer, minimum: 0, maximum: 6 }
        plan: { type: string, enum: [weekly, monthly, annual] }
        method:
          { type: string, enum: [email, apple, google, camera, library, image, link, page, book] }
    Template:
      type: object
      additionalProperties: false
      required:
        [
          id,
          title,
          genre,
          tagline,
          outline,
          defaultStyleId,
          lookStyleId,
          thumbUrl,
          coverUrl,
          sampleUrls,
          order,
          occasion,
          leadQuestion,
          detailPlaceholder,
        ]
      properties:
        id: { $ref: '#/components/schemas/CatalogId' }
        title: { type: string }
        genre: { type: string }
        tagline: { type: string }
        outline: { type: array, items: { type: string } }
        defaultStyleId: { $ref: '#/components/schemas/CatalogId' }
        lookStyleId: { type: [string, 'null'] }
        thumbUrl: { type: string }
        coverUrl: { type: string }
        sampleUrls: { type: array, items: { type: string } }
        order: { type: integer }
        occasion:
          type: object
          additionalProperties: false
          required: [id, name]
          properties: { id: { type: string }, name: { type: string } }
        leadQuestion: { type: [string, 'null'], description: Null for a template without a lead. }
        detailPlaceholder: { type: string }
    Style:
      type: object
      additionalProperties: false
      required: [id, name, description, kind, promptKey, thumbUrl, sampleUrls]
      properties:
        id: { $ref: '#/components/schemas/CatalogId' }
        name: { type: string }
        description: { type: string }
        kind: { type: string, enum: [global, template] }
        promptKey: { type: string }
        thumbUrl: { type: string }
        sampleUrls: { type: array, items: { type: string } }
    CaptionLanguage:
      type: object
      additionalProperties: false
      required: [code, name, nativeName, englishName, isRightToLeft]
      properties:
        code: { $ref: '#/components/schemas/LanguageCode' }
        name: { type: string }
        nativeName: { type: string }
        englishName: { type: string }
        isRightToLeft: { type: boolean }
    PrintableCharacters:
      type: object
      additionalProperties: false
      required: [ranges]
      properties:
        ranges:
          type: array
          description: The first and last code point of each range, in ascending order.
          items: { type: array, minItems: 2, maxItems: 2, items: { type: integer } }
    StoryIdea:
      type: object
      additionalProperties: false
      required: [id, label, storyText]
      properties:
        id: { type: string }
        label: { type: string }
        storyText: { $ref: '#/components/schemas/StoryText' }
    BoundingBox:
      type: object
      description: Fractions of the upright photo's width and height.
      additionalProperties: false
      required: [x, y, width, height]
      properties:
        x: { $ref: '#/components/schemas/Fraction' }
        y: { $ref: '#/components/schemas/Fraction' }
        width: { $ref: '#/components/schemas/Fraction' }
        height: { $ref: '#/components/schemas/Fraction' }
    Subject:
      type: object
      additionalProperties: false
      required: [kind, boundingBox]
      properties:
        kind: { type: string, enum: [person, pet] }
        boundingBox: { $ref: '#/components/schemas/BoundingBox' }
        isFace:
          { type: boolean, description: 'In responses: the box holds a face, not a whole body.' }
        id: { $ref: '#/components/schemas/Id', description: Only for a stored photo. }
        cropBox:
          $ref: '#/components/schemas/BoundingBox'
          description: 'From detection: the crop that the models get, unless the box is edited.'
        blurBox:
          $ref: '#/components/schemas/BoundingBox'
          description: 'From detection: the region that is blurred if the subject is removed.'
    SubjectCorrection:
      type: object
      description: >-
        A subject whose boundingBox equals its detectedBox gets the cropBox of the detection.
        Any other subject with a detectedBox, null included, is cropped to exactly its boundingBox.
        Without detectedBox, the item keeps the detected subject that has nearly the same box and
        the same kind, or exactly the same box, and its crop gets margins.
      required: [kind, boundingBox]
      properties:
        kind: { type: string, enum: [person, pet] }
        boundingBox: { $ref: '#/components/schemas/BoundingBox' }
        detectedBox:
          description: The boundingBox of the detected subject that this item keeps; null for an added subject.
          oneOf: [{ $ref: '#/components/schemas/BoundingBox' }, { type: 'null' }]
    SavedSubject:
      type: object
      additionalProperties: false
      required: [id, photoId, kind, name, imageUrl, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        photoId:
          $ref: '#/components/schemas/Id'
          description: The subjects of one photo are listed and deleted together.
        kind: { type: string, enum: [person, pet] }
        name: { type: string, description: Empty for an unnamed subject. }
        imageUrl: { type: string }
        expiresAt: { type: string, format: date-time }
    SavedSubjectList:
      type: object
      additionalProperties: false
      required: [subjects]
      properties:
        subjects: { type: array, items: { $ref: '#/components/schemas/SavedSubject' } }
    SubjectUpdate:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/SubjectName' }
    DetectionRequest:
      type: object
      additionalProperties: false
      required: [photo]
      properties:
        photo: { type: string, format: binary, description: A JPEG or PNG file. }
    PhotoUpload:
      type: object
      additionalProperties: false
      required: [photo]
      properties:
        photo: { type: string, format: binary, description: A JPEG or PNG file. }
        subjects:
          {
            type: string,
            maxLength: 4000,
            description: 'A JSON array of SubjectCorrection that replaces the detected list. Detected subjects that no item keeps are blurred, whatever other boxes cover them.',
          }
        blurBoxes:
          type: string
          maxLength: 6000
          description: A JSON array of up to 36 BoundingBox to blur besides, such as people who were removed before the photo was cropped. Kept faces and smaller kept bodies are spared.
    Detection:
      type: object
      additionalProperties: false
      required: [subjectCount, subjects]
      properties:
        subjectCount: { type: integer }
        subjects:
          {
            type: array,
            description: 'Left to right, by the centre of the box.',
            items: { $ref: '#/components/schemas/Subject' },
          }
        backgroundFaces:
          type: array
          description: >-
            Faces that are too small to be subjects. The upload blurs each one's blurBox. A person
            whose boundingBox does not hold the centre of its detectedBox, such as an added one,
            keeps sharp every background face in that box whose centre is not in one of blurBoxes.
          items: { $ref: '#/components/schemas/Subject' }
    Photo:
      type: object
      additionalProperties: false
      required: [id, subjectCount, subjects]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        subjectCount: { type: integer }
        subjects:
          {
            type: array,
            description: 'Left to right, by the centre of the box.',
            items: { $ref: '#/components/schemas/Subject' },
          }
    ComicRequest:
      type: object
      description: >-
        Takes one of photoId and subjectIds, one of templateId and storyText, and styleId, panelCount
        and captionLang. A look needs its own template. A sequel (previousComicId, of a comic with a
        page) may omit any of these: it then keeps the subjects, their names and the other choices,
        the look included, and the script invents the story.
        With scriptId, every choice but styleId must equal the script's.
      additionalProperties: false
      properties:
        photoId: { $ref: '#/components/schemas/Id' }
        subjectIds: { $ref: '#/components/schemas/SubjectIds' }
        subjectNames: { $ref: '#/components/schemas/SubjectNames', default: [] }
        templateId: { $ref: '#/components/schemas/CatalogId' }
        storyText: { $ref: '#/components/schemas/StoryText' }
        leadIndex: { $ref: '#/components/schemas/LeadIndex' }
        detailText: { $ref: '#/components/schemas/DetailText' }
        previousComicId: { $ref: '#/components/schemas/Id' }
        styleId: { $ref: '#/components/schemas/CatalogId' }
        panelCount: { $ref: '#/components/schemas/PanelCount' }
        captionLang: { $ref: '#/components/schemas/LanguageCode' }
        scriptId: { $ref: '#/components/schemas/Id' }
        scriptEdits: { $ref: '#/components/schemas/ScriptEdits' }
    ScriptRequest:
      type: object
      description: The choices of ComicRequest, under the same rules.
      additionalProperties: false
      properties:
        photoId: { $ref: '#/components/schemas/Id' }
        subjectIds: { $ref: '#/components/schemas/SubjectIds' }
        subjectNames: { $ref: '#/components/schemas/SubjectNames', default: [] }
        templateId: { $ref: '#/components/schemas/CatalogId' }
        storyText: { $ref: '#/components/schemas/StoryText' }
        leadIndex: { $ref: '#/components/schemas/LeadIndex' }
        detailText: { $ref: '#/components/schemas/DetailText' }
        previousComicId: { $ref: '#/components/schemas/Id' }
        styleId: { $ref: '#/components/schemas/CatalogId' }
        panelCount: { $ref: '#/components/schemas/PanelCount' }
        captionLang: { $ref: '#/components/schemas/LanguageCode' }
        note: { $ref: '#/components/schemas/Note' }
        scriptId: { $ref: '#/components/schemas/Id' }
        scriptEdits: { $ref: '#/components/schemas/ScriptEdits' }
    ScriptEdits:
      type: object
      description: Whatever is absent stays as the script has it.
      additionalProperties: false
      properties:
        title: { $ref: '#/components/schemas/Title' }
        panels:
          type: array
          maxItems: 16
          description: In the order of the script's panels.
          items: { $ref: '#/components/schemas/ScriptPanelEdits' }
    ScriptPanelEdits:
      type: object
      additionalProperties: false
      properties:
        captionText: { $ref: '#/components/schemas/CaptionText' }
        balloons: { $ref: '#/components/schemas/BalloonList' }
        soundEffect: { $ref: '#/components/schemas/SoundEffect' }
    ScriptPanelFit:
      type: object
      additionalProperties: false
      required: [isFitting]
      properties:
        isFitting:
          { type: boolean, description: False when POST /comics would give text_does_not_fit. }
    ScriptPanel:
      type: object
      additionalProperties: false
      required: [summary, captionText, balloons, soundEffect]
      properties:
        summary: { type: string, description: What happens. It is not printed. }
        captionText: { $ref: '#/components/schemas/CaptionText' }
        balloons: { type: array, items: { $ref: '#/components/schemas/Balloon' } }
        soundEffect: { $ref: '#/components/schemas/SoundEffect' }
    Script:
      type: object
      additionalProperties: false
      required: [id, status, failureCode, title, panels, previewsLeft, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        status: { type: string, enum: [pending, done, failed] }
        failureCode: { $ref: '#/components/schemas/FailureCode' }
        title: { type: [string, 'null'], description: Null unless the script is done. }
        panels:
          type: array
          description: Empty unless the script is done.
          items: { $ref: '#/components/schemas/ScriptPanel' }
        previewsLeft: { type: integer }
        expiresAt: { type: string, format: date-time }
    FailureCode:
      type: [string, 'null']
      enum: [unsafe, render_failed, photo_expired, consent_required, null]
    RedrawRequest:
      type: object
      additionalProperties: false
      properties:
        note: { $ref: '#/components/schemas/Note' }
    ComicChanges:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        title: { $ref: '#/components/schemas/Title' }
        dedication: { $ref: '#/components/schemas/Dedication' }
        coverPanelIndex:
          type: [integer, 'null']
          description: The index of a done panel; null lets the server choose.
    PanelChanges:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        captionText: { $ref: '#/components/schemas/CaptionText' }
        balloons: { $ref: '#/components/schemas/BalloonList' }
        soundEffect: { $ref: '#/components/schemas/SoundEffect' }
        versionId: { $ref: '#/components/schemas/Id', description: One of the panel's versions. }
    BalloonList:
      type: array
      maxItems: 4
      description: >-
        Replaces the panel's balloons. One with a box stays there, or as near as the heads
        allow. One without is positioned by the server.
      items: { $ref: '#/components/schemas/Balloon' }
    PanelPreview:
      type: object
      additionalProperties: false
      required: [isFitting, balloons, imageDataUri]
      properties:
        isFitting:
          { type: boolean, description: False when the PATCH would give text_does_not_fit. }
        balloons: { type: array, items: { $ref: '#/components/schemas/Balloon' } }
        imageDataUri: { type: string, description: The lettered panel as a JPEG. }
    TranslationRequest:
      type: object
      additionalProperties: false
      required: [captionLang]
      properties:
        captionLang: { $ref: '#/components/schemas/LanguageCode' }
    Balloon:
      type: object
      additionalProperties: false
      required: [speakerIndex, kind, text]
      properties:
        speakerIndex:
          type: [integer, 'null']
          minimum: 0
          maximum: 5
          description: An index of the comic's subjects; null for anyone else.
        kind: { $ref: '#/components/schemas/BalloonKind' }
        text: { $ref: '#/components/schemas/BalloonText' }
        box:
          description: In fractions of the lettered panel; null until the panel is drawn.
          oneOf: [{ $ref: '#/components/schemas/BoundingBox' }, { type: 'null' }]
        isPinned:
          type: boolean
          description: The user positioned it. Ignored in a request, where any box pins the balloon.
    Panel:
      type: object
      additionalProperties: false
      required:
        [
          index,
          status,
          captionText,
          balloons,
          soundEffect,
          imageUrl,
          letteredImageUrl,
          attempts,
          versionId,
          versions,
          isRedrawing,
          redrawFailureCode,
          heads,
          pageBox,
        ]
      properties:
        index: { type: integer }
        status: { type: string, enum: [pending, done, failed] }
        captionText: { type: string, description: Empty until the script is written and checked. }
        balloons: { type: array, items: { $ref: '#/components/schemas/Balloon' } }
        soundEffect: { $ref: '#/components/schemas/SoundEffect' }
        imageUrl:
          type: [string, 'null']
          description: The bare art; at preview size in a canceled or failed comic.
        letteredImageUrl: { type: [string, 'null'], description: The panel as it is on the page. }
        attempts: { type: integer }
        versionId: { type: [string, 'null'], description: The current version; null without art. }
        versions:
          type: array
          description: Oldest first, with the current one.
          items: { $ref: '#/components/schemas/PanelVersion' }
        isRedrawing: { type: boolean }
        redrawFailureCode:
          $ref: '#/components/schemas/FailureCode'
          description: Why the panel's last redraw changed nothing. Its next redraw clears it.
        heads: { type: array, items: { $ref: '#/components/schemas/Head' } }
        pageBox:
          description: The panel's cell, in fractions of the page image; null without a page.
          oneOf: [{ $ref: '#/components/schemas/BoundingBox' }, { type: 'null' }]
    PanelVersion:
      type: object
      additionalProperties: false
      required: [id, imageUrl, letteredImageUrl]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        imageUrl: { type: string }
        letteredImageUrl: { type: string, description: With the panel's current lettering. }
    Head:
      type: object
      additionalProperties: false
      required: [subjectIndex, box]
      properties:
        subjectIndex:
          { type: [integer, 'null'], description: Null for anyone who is not a subject. }
        box:
          $ref: '#/components/schemas/BoundingBox'
          description: In fractions of the bare art.
    ComicSubject:
      type: object
      additionalProperties: false
      required: [id, kind, name]
      properties:
        id: { type: [string, 'null'], description: Null once its photo is deleted. }
        kind:
          type: [string, 'null']
          enum: [person, pet, null]
          description: Null in a comic whose photo was deleted before kinds were stored.
        name: { $ref: '#/components/schemas/SubjectName' }
    Comic:
      type: object
      additionalProperties: false
      required:
        [
          id,
          userId,
          title,
          dedication,
          coverPanelIndex,
          photoId,
          templateId,
          storyText,
          subjectNames,
          subjects,
          leadIndex,
          detailText,
          previousComicId,
          episodeNumber,
          seriesId,
          seriesTitle,
          episodeCount,
          canRedraw,
          redrawsLeft,
          isTakenDown,
          styleId,
          panelCount,
          captionLang,
          status,
          failureCode,
          panelsDone,
          estimatedSecondsLeft,
          waitReason,
          isUpdating,
          updateFailureCode,
          pendingCaptionLang,
          pageImageKey,
          pageImageUrl,
          previewImageUrl,
          thumbnailUrl,
          shareSlug,
          creditUsed,
          createdAt,
          updatedAt,
          panels,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/Title' }
        dedication: { $ref: '#/components/schemas/Dedication' }
        coverPanelIndex:
          type: [integer, 'null']
          description: The chosen panel, or else the server's choice; null while no panel is done.
        photoId: { $ref: '#/components/schemas/Id', description: The photo of the first subject. }
        templateId: { type: [string, 'null'] }
        storyText: { type: [string, 'null'] }
        subjectNames: { type: array, items: { type: string } }
        subjects: { type: array, items: { $ref: '#/components/schemas/ComicSubject' } }
        leadIndex: { $ref: '#/components/schemas/LeadIndex' }
        detailText: { $ref: '#/components/schemas/DetailText' }
        previousComicId:
          type: [string, 'null']
          description: The episode that this one continues; null for none, or once it is deleted.
        episodeNumber:
          type: integer
          description: 1 for a first comic. A failed, canceled or deleted episode frees its number.
        seriesId: { $ref: '#/components/schemas/Id', description: Shared by all episodes. }
        seriesTitle: { type: string, description: The title of the earliest remaining episode. }
        episodeCount:
          {
            type: integer,
            description: 'The episodes that are neither failed nor canceled, and at least 1.',
          }
        canRedraw: { type: boolean, description: The photos of all subjects still exist. }
        redrawsLeft: { type: integer }
        isTakenDown:
          { type: boolean, description: The operator has stopped its sharing and export. }
        styleId: { type: string }
        panelCount: { $ref: '#/components/schemas/PanelCount' }
        captionLang: { $ref: '#/components/schemas/LanguageCode' }
        status: { type: string, enum: [queued, rendering, done, partial, failed, canceled] }
        failureCode: { $ref: '#/components/schemas/FailureCode' }
        panelsDone: { type: integer }
        estimatedSecondsLeft:
          {
            type: [integer, 'null'],
            description: As of updatedAt; null before the first image and during an outage.,
          }
        waitReason:
          type: [string, 'null']
          enum: [queue, outage, null]
          description: >-
            Why a render or an update is not advancing: it waits for its turn at a model, or a
            service is down or overdue. Null while it advances.
        isUpdating:
          type: boolean
          description: A redo, a redraw, a translation or an edit that was answered with 202 is running.
        updateFailureCode:
          type: [string, 'null']
          enum: [unsafe, update_failed, null]
          description: Why the last redo, translation or edit changed nothing. The next update clears it.
        pendingCaptionLang: { type: [string, 'null'] }
        pageImageKey: { type: [string, 'null'] }
        pageImageUrl: { type: [string, 'null'], description: 2480 x 3508 pixels. }
        previewImageUrl: { type: [string, 'null'], description: The page at screen size. }
        thumbnailUrl: { type: [string, 'null'] }
        shareSlug: { type: [string, 'null'] }
        creditUsed: { type: string, enum: [free, pro] }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        panels:
          {
            type: array,
            description: A canceled comic keeps only the panels that had finished.,
            items: { $ref: '#/components/schemas/Panel' },
          }
    ComicList:
      type: object
      additionalProperties: false
      required: [comics, nextCursor]
      properties:
        comics: { type: array, items: { $ref: '#/components/schemas/Comic' } }
        nextCursor: { type: [string, 'null'] }
    ReportRequest:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { type: string, enum: [offensive, privacy, other] }
        comment: { type: string, maxLength: 500 }
    LegalDocument:
      type: object
      additionalProperties: false
      required: [title, summary, updatedAt, sections]
      properties:
        title: { type: string }
        summary: { type: string }
        updatedAt: { type: string, format: date }
        sections:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [id, heading, paragraphs]
            properties:
              id: { type: string }
              heading: { type: string }
              paragraphs: { type: array, items: { type: string } }
    ShareLink:
      type: object
      additionalProperties: false
      required: [slug, url]
      properties:
        slug: { type: string, minLength: 10, maxLength: 10 }
        url: { type: string }
