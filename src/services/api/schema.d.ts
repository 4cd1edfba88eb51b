// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Reports whether the database is reachable. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Creates an account with two free credits. */
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Starts a session.
         * @description A successful sign-in, sign-up or password reset sets the cookie panelkin_device (Path=/auth, HttpOnly, Secure, SameSite=Strict). It grants no access. A sign-in or reset request that sends it has rate limits that other clients' guesses do not use.
         */
        post: operations["logIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ends the session and removes its device token. */
        post: operations["logOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/providers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the configured identity providers. */
        get: operations["listIdentityProviders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/apple": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Starts a session from an ID token issued by Apple. */
        post: operations["logInWithApple"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/google": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Starts a session from an ID token issued by Google. */
        post: operations["logInWithGoogle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/callback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Receives a provider's form post and forwards it to the app.
         * @description Redirects to panelkin://auth with id_token, code and state, or error and state, in the fragment.
         */
        post: operations["forwardIdentityToken"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mails a reset code. The reply is the same for an unknown address. */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sets a new password, ends every session and starts a new one. */
        post: operations["confirmPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the signed-in user. */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        /** Deletes the account with all its photos, comics and links. */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        /** Changes preferences. */
        patch: operations["updateAccount"];
        trace?: never;
    };
    "/device-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Registers the session's device for push notifications. */
        put: operations["setDeviceToken"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscription": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verifies a store purchase and binds it to the account.
         * @description The purchase must carry the user's id as appAccountToken or obfuscatedExternalAccountId.
         */
        post: operations["verifyPurchase"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscription/notifications/app-store": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Receives an App Store Server Notification, version 2. */
        post: operations["receiveAppStoreNotification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscription/notifications/google-play": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Receives a Google Play developer notification through a Pub/Sub push. */
        post: operations["receiveGooglePlayNotification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/analytics/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Records anonymous events, only when the server runs in the EU region. */
        post: operations["recordAnalyticsEvents"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/templates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists story templates, translated by Accept-Language. */
        get: operations["listTemplates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/styles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists global styles, then template looks, translated by Accept-Language. */
        get: operations["listStyles"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/caption-languages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists caption languages, translated by Accept-Language. */
        get: operations["listCaptionLanguages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/printable-characters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the characters that a page can print. Other text is refused with unprintable_text. */
        get: operations["getPrintableCharacters"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/story-ideas": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists one-line stories, translated by Accept-Language. */
        get: operations["listStoryIdeas"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/legal/{document}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the privacy policy or the terms, in the language of Accept-Language. */
        get: operations["getLegalDocument"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/detect": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Finds people and pets in a photo. Stores nothing and calls no model server. */
        post: operations["detectSubjects"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Checks and stores a photo. A repeated upload returns the same photo.
         * @description When the story model is slow, the first render checks the photo.
         */
        post: operations["uploadPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subjects": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the people and pets of earlier comics, last used first. */
        get: operations["listSubjects"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subjects/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Deletes a subject, its photo and every subject with the same photoId. Finished comics stay. */
        delete: operations["deleteSubject"];
        options?: never;
        head?: never;
        /** Renames a subject. Existing comics keep their names. */
        patch: operations["updateSubject"];
        trace?: never;
    };
    "/subjects/{id}/image": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the crop that the models get. */
        get: operations["getSubjectImage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/scripts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Queues a script preview. It costs no credit, but needs one left or Pro.
         * @description The base is `scriptId` with its `scriptEdits`, or else the user's latest preview with the same choices, if any. It is rewritten by `note`, or without a note replaced by a different story. A failed preview is not counted.
         */
        post: operations["createScript"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/scripts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a script preview. Polled while it is pending. */
        get: operations["getScript"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/scripts/{id}/panels/{index}/fit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Says whether a panel's edited words fit. Stores nothing and calls no model. */
        post: operations["checkScriptPanelFit"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the user's comics, newest first. */
        get: operations["listComics"];
        put?: never;
        /**
         * Reserves a credit and queues a render.
         * @description When the story model is slow, the render checks the story and the names, and a refusal fails the comic with failureCode unsafe. For a day after a comic's deletion, its Idempotency-Key gives idempotency_key_reused.
         */
        post: operations["createComic"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comics/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a comic. Polled during a render, with its last ETag in If-None-Match. */
        get: operations["getComic"];
        put?: never;
        post?: never;
        /** Deletes a comic, its images and its link. A running render is canceled first. */
        delete: operations["deleteComic"];
        options?: never;
        head?: never;
        /** Changes the title, the dedication or the cover panel, and recomposes the page. */
        patch: operations["editComic"];
        trace?: never;
    };
    "/comics/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancels a render and returns its free credit. */
        post: operations["cancelComic"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comics/{id}/translate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Queues a translation of the title and the lettering.
         * @description pendingCaptionLang is set until it ends, and updateFailureCode if it fails.
         */
        post: operations["translateComic"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comics/{id}/panels/{index}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Changes a panel's lettering or version, and recomposes the page. */
        patch: operations["editPanel"];
        trace?: never;
    };
    "/comics/{id}/panels/{index}/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Letters a panel as its PATCH with this body would. Stores nothing and calls no model. */
        post: operations["previewPanel"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comics/{id}/panels/{index}/redraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Draws another version of a done panel, which then becomes the current one.
         * @description Costs no credit. A failed redraw sets redrawFailureCode and is not counted.
         */
        post: operations["redrawPanel"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comics/{id}/panels/{index}/redo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Redraws a failed panel of a partial comic, at no cost. */
        post: operations["redoPanel"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comics/{id}/images/{fileName}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns an image. An edit gives a new file name, so a client can keep its copy. */
        get: operations["getComicImage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comics/{id}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the page, or a book with a cover, a dedication, the characters and large panels. */
        get: operations["getComicPdf"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comics/{id}/cover": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a preview of the book's cover, made from `panelIndex` or from the comic's cover panel. */
        get: operations["getComicCover"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comics/{id}/social-image": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the page, or the panel at `panelIndex`, composed for a post or a story. */
        get: operations["getComicSocialImage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comics/{id}/share": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Returns the active link, creating one if there is none. */
        post: operations["shareComic"];
        /** Revokes the active link. */
        delete: operations["stopSharingComic"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comics/{id}/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reports the comic's content to the operator. A repeated report is stored once. */
        post: operations["reportComic"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/s/{slug}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the read-only web page of a shared comic. */
        get: operations["getSharedPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** Format: uuid */
        Id: string;
        IdempotencyKey: string;
        /** @description The domain may be international. Any character beyond ASCII before the @ gives 422 unsupported_email. */
        Email: string;
        /** @description The Email of an existing account, whose domain may have no dot. */
        AccountEmail: string;
        Password: string;
        ResetCode: string;
        StoryText: string;
        /** @description Empty for an unnamed subject. */
        SubjectName: string;
        /** @description In the order of the subjects. Past its end, a subject of subjectIds has its saved name. */
        SubjectNames: components["schemas"]["SubjectName"][];
        /** @description The comic's subjects in order, from any of the user's photos, each once. */
        SubjectIds: components["schemas"]["Id"][];
        /** @description The index of the subject whom the story is about. */
        LeadIndex: number | null;
        /** @description A personal line that the script works in. Null or empty for none. */
        DetailText: string | null;
        /** @description What should change in a script or a panel. Empty for none. */
        Note: string;
        Title: string;
        /** @description Empty for no caption. */
        CaptionText: string;
        BalloonText: string;
        /** @enum {string} */
        BalloonKind: "speech" | "thought" | "shout";
        /** @description Null or empty for none. */
        SoundEffect: string | null;
        /** @description Null or empty for none. */
        Dedication: string | null;
        /** @enum {integer} */
        PanelCount: 4 | 6 | 9 | 12 | 16;
        /** @enum {string} */
        AppLanguage: "en" | "de" | "fr" | "es" | "it" | "pt" | "ja" | "ko";
        /** @description One of /caption-languages. */
        LanguageCode: string;
        CatalogId: string;
        Fraction: number;
        Error: {
            error: components["schemas"]["ErrorDetail"];
        };
        ErrorDetail: {
            /** @enum {string} */
            code: "invalid_request" | "unauthenticated" | "not_found" | "payload_too_large" | "rate_limited" | "internal_error" | "server_busy" | "email_taken" | "invalid_credentials" | "invalid_identity_token" | "provider_unavailable" | "invalid_reset_code" | "invalid_receipt" | "receipt_in_use" | "store_unavailable" | "unsupported_format" | "corrupt_image" | "photo_too_small" | "too_many_pixels" | "no_subject" | "too_many_subjects" | "unsafe" | "unprintable_text" | "text_does_not_fit" | "daily_limit_reached" | "no_credit" | "photo_not_found" | "photo_expired" | "idempotency_key_reused" | "comic_not_finished" | "comic_already_finished" | "comic_busy" | "panel_not_redoable" | "no_redraws_left" | "script_expired" | "script_mismatch" | "consent_required" | "comic_taken_down" | "unsupported_email";
            message: string;
            /** @description With unprintable_text, the first such character. */
            character?: string;
            /** @description With text_does_not_fit, the panel. */
            panelIndex?: number;
            /** @description With unauthenticated, the session ended because its account was deleted. */
            isAccountDeleted?: boolean;
        };
        Health: {
            /** @enum {string} */
            status: "ok";
        };
        User: {
            id: components["schemas"]["Id"];
            email: string | null;
            /** Format: date-time */
            createdAt: string;
            freeCreditsLeft: number;
            isPro: boolean;
            /** @enum {string|null} */
            proPlan: "weekly" | "monthly" | "annual" | null;
            /** Format: date-time */
            proExpiresAt: string | null;
            locale: components["schemas"]["AppLanguage"];
            tourSeen: boolean;
            /** @description Null until the user has been asked. */
            hasAiConsent: boolean | null;
        };
        Session: {
            token: string;
            user: components["schemas"]["User"];
        };
        SignUpRequest: {
            email: components["schemas"]["Email"];
            password: components["schemas"]["Password"];
        };
        LogInRequest: {
            email: components["schemas"]["AccountEmail"];
            password: string;
        };
        IdentityProvider: {
            /** @enum {string} */
            id: "apple" | "google";
            clientId: string;
            authorizationEndpoint: string;
            redirectUri: string;
            responseType: string;
            scopes: string[];
        };
        IdentityTokenRequest: {
            idToken: string;
            /** @description Accepted for 60 s after its first use, so that a request can be retried. The token's nonce claim is its SHA-256 hash in hex. */
            nonce: string;
            /** @description Apple only. Lets account deletion revoke the sign-in. */
            authorizationCode?: string;
        };
        IdentityCallbackRequest: {
            id_token?: string;
            code?: string;
            state?: string;
            error?: string;
        };
        PasswordResetRequest: {
            email: components["schemas"]["AccountEmail"];
        };
        PasswordResetConfirmation: {
            email: components["schemas"]["AccountEmail"];
            code: components["schemas"]["ResetCode"];
            password: components["schemas"]["Password"];
        };
        AccountChanges: {
            locale?: components["schemas"]["AppLanguage"];
            tourSeen?: boolean;
            hasAiConsent?: boolean;
        };
        DeviceToken: {
            /** @enum {string} */
            platform: "ios" | "android";
            token: string;
        };
        Purchase: {
            /** @description app-store or google-play. */
            store: string;
            /** @description A signed transaction or a purchase token. */
            token: string;
        };
        AppStoreNotification: {
            signedPayload: string;
        };
        GooglePlayNotification: {
            message: {
                data: string;
            };
        };
        AnalyticsBatch: {
            events: components["schemas"]["AnalyticsEvent"][];
        };
        AnalyticsEvent: {
            /** @enum {string} */
            name: "tour_completed" | "template_viewed" | "style_viewed" | "signed_in" | "photo_selected" | "render_started" | "render_canceled" | "comic_shared" | "comic_exported" | "paywall_viewed" | "purchase_completed";
            properties?: components["schemas"]["AnalyticsProperties"];
        };
        /** @description No property takes free text. Ids must exist in the catalog. */
        AnalyticsProperties: {
            templateId?: components["schemas"]["CatalogId"];
            styleId?: components["schemas"]["CatalogId"];
            panelCount?: components["schemas"]["PanelCount"];
            captionLang?: components["schemas"]["LanguageCode"];
            subjectCount?: number;
            /** @enum {string} */
            plan?: "weekly" | "monthly" | "annual";
            /** @enum {string} */
            method?: "email" | "apple" | "google" | "camera" | "library" | "image" | "link" | "page" | "book";
        };
        Template: {
            id: components["schemas"]["CatalogId"];
            title: string;
            genre: string;
            tagline: string;
            outline: string[];
            defaultStyleId: components["schemas"]["CatalogId"];
            lookStyleId: string | null;
            thumbUrl: string;
            coverUrl: string;
            sampleUrls: string[];
            order: number;
            occasion: {
                id: string;
                name: string;
            };
            /** @description Null for a template without a lead. */
            leadQuestion: string | null;
            detailPlaceholder: string;
        };
        Style: {
            id: components["schemas"]["CatalogId"];
            name: string;
            description: string;
            /** @enum {string} */
            kind: "global" | "template";
            promptKey: string;
            thumbUrl: string;
            sampleUrls: string[];
        };
        CaptionLanguage: {
            code: components["schemas"]["LanguageCode"];
            name: string;
            nativeName: string;
            englishName: string;
            isRightToLeft: boolean;
        };
        PrintableCharacters: {
            /** @description The first and last code point of each range, in ascending order. */
            ranges: number[][];
        };
        StoryIdea: {
            id: string;
            label: string;
            storyText: components["schemas"]["StoryText"];
        };
        /** @description Fractions of the upright photo's width and height. */
        BoundingBox: {
            x: components["schemas"]["Fraction"];
            y: components["schemas"]["Fraction"];
            width: components["schemas"]["Fraction"];
            height: components["schemas"]["Fraction"];
        };
        Subject: {
            /** @enum {string} */
            kind: "person" | "pet";
            boundingBox: components["schemas"]["BoundingBox"];
            /** @description In responses: the box holds a face, not a whole body. */
            isFace?: boolean;
            /** @description Only for a stored photo. */
            id?: components["schemas"]["Id"];
            /** @description From detection: the crop that the models get, unless the box is edited. */
            cropBox?: components["schemas"]["BoundingBox"];
            /** @description From detection: the region that is blurred if the subject is removed. */
            blurBox?: components["schemas"]["BoundingBox"];
        };
        /** @description A subject whose boundingBox equals its detectedBox gets the cropBox of the detection. Any other subject with a detectedBox, null included, is cropped to exactly its boundingBox. Without detectedBox, the item keeps the detected subject that has nearly the same box and the same kind, or exactly the same box, and its crop gets margins. */
        SubjectCorrection: {
            /** @enum {string} */
            kind: "person" | "pet";
            boundingBox: components["schemas"]["BoundingBox"];
            /** @description The boundingBox of the detected subject that this item keeps; null for an added subject. */
            detectedBox?: components["schemas"]["BoundingBox"] | null;
        };
        SavedSubject: {
            id: components["schemas"]["Id"];
            /** @description The subjects of one photo are listed and deleted together. */
            photoId: components["schemas"]["Id"];
            /** @enum {string} */
            kind: "person" | "pet";
            /** @description Empty for an unnamed subject. */
            name: string;
            imageUrl: string;
            /** Format: date-time */
            expiresAt: string;
        };
        SavedSubjectList: {
            subjects: components["schemas"]["SavedSubject"][];
        };
        SubjectUpdate: {
            name: components["schemas"]["SubjectName"];
        };
        DetectionRequest: {
            /**
             * Format: binary
             * @description A JPEG or PNG file.
             */
            photo: string;
        };
        PhotoUpload: {
            /**
             * Format: binary
             * @description A JPEG or PNG file.
             */
            photo: string;
            /** @description A JSON array of SubjectCorrection that replaces the detected list. Detected subjects that no item keeps are blurred, whatever other boxes cover them. */
            subjects?: string;
            /** @description A JSON array of up to 36 BoundingBox to blur besides, such as people who were removed before the photo was cropped. Kept faces and smaller kept bodies are spared. */
            blurBoxes?: string;
        };
        Detection: {
            subjectCount: number;
            /** @description Left to right, by the centre of the box. */
            subjects: components["schemas"]["Subject"][];
            /** @description Faces that are too small to be subjects. The upload blurs each one's blurBox. A person whose boundingBox does not hold the centre of its detectedBox, such as an added one, keeps sharp every background face in that box whose centre is not in one of blurBoxes. */
            backgroundFaces?: components["schemas"]["Subject"][];
        };
        Photo: {
            id: components["schemas"]["Id"];
            subjectCount: number;
            /** @description Left to right, by the centre of the box. */
            subjects: components["schemas"]["Subject"][];
        };
        /** @description Takes one of photoId and subjectIds, one of templateId and storyText, and styleId, panelCount and captionLang. A look needs its own template. A sequel (previousComicId, of a comic with a page) may omit any of these: it then keeps the subjects, their names and the other choices, the look included, and the script invents the story. With scriptId, every choice but styleId must equal the script's. */
        ComicRequest: {
            photoId?: components["schemas"]["Id"];
            subjectIds?: components["schemas"]["SubjectIds"];
            /** @default [] */
            subjectNames: components["schemas"]["SubjectNames"];
            templateId?: components["schemas"]["CatalogId"];
            storyText?: components["schemas"]["StoryText"];
            leadIndex?: components["schemas"]["LeadIndex"];
            detailText?: components["schemas"]["DetailText"];
            previousComicId?: components["schemas"]["Id"];
            styleId?: components["schemas"]["CatalogId"];
            panelCount?: components["schemas"]["PanelCount"];
            captionLang?: components["schemas"]["LanguageCode"];
            scriptId?: components["schemas"]["Id"];
            scriptEdits?: components["schemas"]["ScriptEdits"];
        };
        /** @description The choices of ComicRequest, under the same rules. */
        ScriptRequest: {
            photoId?: components["schemas"]["Id"];
            subjectIds?: components["schemas"]["SubjectIds"];
            /** @default [] */
            subjectNames: components["schemas"]["SubjectNames"];
            templateId?: components["schemas"]["CatalogId"];
            storyText?: components["schemas"]["StoryText"];
            leadIndex?: components["schemas"]["LeadIndex"];
            detailText?: components["schemas"]["DetailText"];
            previousComicId?: components["schemas"]["Id"];
            styleId?: components["schemas"]["CatalogId"];
            panelCount?: components["schemas"]["PanelCount"];
            captionLang?: components["schemas"]["LanguageCode"];
            note?: components["schemas"]["Note"];
            scriptId?: components["schemas"]["Id"];
            scriptEdits?: components["schemas"]["ScriptEdits"];
        };
        /** @description Whatever is absent stays as the script has it. */
        ScriptEdits: {
            title?: components["schemas"]["Title"];
            /** @description In the order of the script's panels. */
            panels?: components["schemas"]["ScriptPanelEdits"][];
        };
        ScriptPanelEdits: {
            captionText?: components["schemas"]["CaptionText"];
            balloons?: components["schemas"]["BalloonList"];
            soundEffect?: components["schemas"]["SoundEffect"];
        };
        ScriptPanelFit: {
            /** @description False when POST /comics would give text_does_not_fit. */
            isFitting: boolean;
        };
        ScriptPanel: {
            /** @description What happens. It is not printed. */
            summary: string;
            captionText: components["schemas"]["CaptionText"];
            balloons: components["schemas"]["Balloon"][];
            soundEffect: components["schemas"]["SoundEffect"];
        };
        Script: {
            id: components["schemas"]["Id"];
            /** @enum {string} */
            status: "pending" | "done" | "failed";
            failureCode: components["schemas"]["FailureCode"];
            /** @description Null unless the script is done. */
            title: string | null;
            /** @description Empty unless the script is done. */
            panels: components["schemas"]["ScriptPanel"][];
            previewsLeft: number;
            /** Format: date-time */
            expiresAt: string;
        };
        /** @enum {string|null} */
        FailureCode: "unsafe" | "render_failed" | "photo_expired" | "consent_required" | null;
        RedrawRequest: {
            note?: components["schemas"]["Note"];
        };
        ComicChanges: {
            title?: components["schemas"]["Title"];
            dedication?: components["schemas"]["Dedication"];
            /** @description The index of a done panel; null lets the server choose. */
            coverPanelIndex?: number | null;
        };
        PanelChanges: {
            captionText?: components["schemas"]["CaptionText"];
            balloons?: components["schemas"]["BalloonList"];
            soundEffect?: components["schemas"]["SoundEffect"];
            /** @description One of the panel's versions. */
            versionId?: components["schemas"]["Id"];
        };
        /** @description Replaces the panel's balloons. One with a box stays there, or as near as the heads allow. One without is positioned by the server. */
        BalloonList: components["schemas"]["Balloon"][];
        PanelPreview: {
            /** @description False when the PATCH would give text_does_not_fit. */
            isFitting: boolean;
            balloons: components["schemas"]["Balloon"][];
            /** @description The lettered panel as a JPEG. */
            imageDataUri: string;
        };
        TranslationRequest: {
            captionLang: components["schemas"]["LanguageCode"];
        };
        Balloon: {
            /** @description An index of the comic's subjects; null for anyone else. */
            speakerIndex: number | null;
            kind: components["schemas"]["BalloonKind"];
            text: components["schemas"]["BalloonText"];
            /** @description In fractions of the lettered panel; null until the panel is drawn. */
            box?: components["schemas"]["BoundingBox"] | null;
            /** @description The user positioned it. Ignored in a request, where any box pins the balloon. */
            isPinned?: boolean;
        };
        Panel: {
            index: number;
            /** @enum {string} */
            status: "pending" | "done" | "failed";
            /** @description Empty until the script is written and checked. */
            captionText: string;
            balloons: components["schemas"]["Balloon"][];
            soundEffect: components["schemas"]["SoundEffect"];
            /** @description The bare art; at preview size in a canceled or failed comic. */
            imageUrl: string | null;
            /** @description The panel as it is on the page. */
            letteredImageUrl: string | null;
            attempts: number;
            /** @description The current version; null without art. */
            versionId: string | null;
            /** @description Oldest first, with the current one. */
            versions: components["schemas"]["PanelVersion"][];
            isRedrawing: boolean;
            /** @description Why the panel's last redraw changed nothing. Its next redraw clears it. */
            redrawFailureCode: components["schemas"]["FailureCode"];
            heads: components["schemas"]["Head"][];
            /** @description The panel's cell, in fractions of the page image; null without a page. */
            pageBox: components["schemas"]["BoundingBox"] | null;
        };
        PanelVersion: {
            id: components["schemas"]["Id"];
            imageUrl: string;
            /** @description With the panel's current lettering. */
            letteredImageUrl: string;
        };
        Head: {
            /** @description Null for anyone who is not a subject. */
            subjectIndex: number | null;
            /** @description In fractions of the bare art. */
            box: components["schemas"]["BoundingBox"];
        };
        ComicSubject: {
            /** @description Null once its photo is deleted. */
            id: string | null;
            /**
             * @description Null in a comic whose photo was deleted before kinds were stored.
             * @enum {string|null}
             */
            kind: "person" | "pet" | null;
            name: components["schemas"]["SubjectName"];
        };
        Comic: {
            id: components["schemas"]["Id"];
            userId: components["schemas"]["Id"];
            title: components["schemas"]["Title"];
            dedication: components["schemas"]["Dedication"];
            /** @description The chosen panel, or else the server's choice; null while no panel is done. */
            coverPanelIndex: number | null;
            /** @description The photo of the first subject. */
            photoId: components["schemas"]["Id"];
            templateId: string | null;
            storyText: string | null;
            subjectNames: string[];
            subjects: components["schemas"]["ComicSubject"][];
            leadIndex: components["schemas"]["LeadIndex"];
            detailText: components["schemas"]["DetailText"];
            /** @description The episode that this one continues; null for none, or once it is deleted. */
            previousComicId: string | null;
            /** @description 1 for a first comic. A failed, canceled or deleted episode frees its number. */
            episodeNumber: number;
            /** @description Shared by all episodes. */
            seriesId: components["schemas"]["Id"];
            /** @description The title of the earliest remaining episode. */
            seriesTitle: string;
            /** @description The episodes that are neither failed nor canceled, and at least 1. */
            episodeCount: number;
            /** @description The photos of all subjects still exist. */
            canRedraw: boolean;
            redrawsLeft: number;
            /** @description The operator has stopped its sharing and export. */
            isTakenDown: boolean;
            styleId: string;
            panelCount: components["schemas"]["PanelCount"];
            captionLang: components["schemas"]["LanguageCode"];
            /** @enum {string} */
            status: "queued" | "rendering" | "done" | "partial" | "failed" | "canceled";
            failureCode: components["schemas"]["FailureCode"];
            panelsDone: number;
            /** @description As of updatedAt; null before the first image and during an outage. */
            estimatedSecondsLeft: number | null;
            /**
             * @description Why a render or an update is not advancing: it waits for its turn at a model, or a service is down or overdue. Null while it advances.
             * @enum {string|null}
             */
            waitReason: "queue" | "outage" | null;
            /** @description A redo, a redraw, a translation or an edit that was answered with 202 is running. */
            isUpdating: boolean;
            /**
             * @description Why the last redo, translation or edit changed nothing. The next update clears it.
             * @enum {string|null}
             */
            updateFailureCode: "unsafe" | "update_failed" | null;
            pendingCaptionLang: string | null;
            pageImageKey: string | null;
            /** @description 2480 x 3508 pixels. */
            pageImageUrl: string | null;
            /** @description The page at screen size. */
            previewImageUrl: string | null;
            thumbnailUrl: string | null;
            shareSlug: string | null;
            /** @enum {string} */
            creditUsed: "free" | "pro";
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** @description A canceled comic keeps only the panels that had finished. */
            panels: components["schemas"]["Panel"][];
        };
        ComicList: {
            comics: components["schemas"]["Comic"][];
            nextCursor: string | null;
        };
        ReportRequest: {
            /** @enum {string} */
            reason: "offensive" | "privacy" | "other";
            comment?: string;
        };
        LegalDocument: {
            title: string;
            summary: string;
            /** Format: date */
            updatedAt: string;
            sections: {
                id: string;
                heading: string;
                paragraphs: string[];
            }[];
        };
        ShareLink: {
            slug: string;
            url: string;
        };
    };
    responses: {
        /** @description An error with a stable code. */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Error"];
            };
        };
    };
    parameters: {
        ComicId: components["schemas"]["Id"];
        ScriptId: components["schemas"]["Id"];
        SubjectId: components["schemas"]["Id"];
        /** @description A repeated request gives the current state of the first one's result, and spends nothing. */
        IdempotencyKey: components["schemas"]["IdempotencyKey"];
        PaperSize: "a4" | "letter";
        SelectedPanelIndex: number;
        PanelIndex: number;
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Healthy. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    signUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpRequest"];
            };
        };
        responses: {
            /** @description The new session. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description 409 email_taken. */
            default: components["responses"]["Error"];
        };
    };
    logIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LogInRequest"];
            };
        };
        responses: {
            /** @description The new session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description 401 invalid_credentials. */
            default: components["responses"]["Error"];
        };
    };
    logOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Signed out. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listIdentityProviders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Providers. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IdentityProvider"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    logInWithApple: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["IdentityTokenRequest"];
            };
        };
        responses: {
            /** @description The new session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description 401 invalid_identity_token; 503 provider_unavailable. */
            default: components["responses"]["Error"];
        };
    };
    logInWithGoogle: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["IdentityTokenRequest"];
            };
        };
        responses: {
            /** @description The new session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description 401 invalid_identity_token; 503 provider_unavailable. */
            default: components["responses"]["Error"];
        };
    };
    forwardIdentityToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": components["schemas"]["IdentityCallbackRequest"];
            };
        };
        responses: {
            /** @description Redirect to the app. */
            303: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description Accepted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    confirmPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetConfirmation"];
            };
        };
        responses: {
            /** @description The new session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description 400 invalid_reset_code. */
            default: components["responses"]["Error"];
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountChanges"];
            };
        };
        responses: {
            /** @description The user. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setDeviceToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceToken"];
            };
        };
        responses: {
            /** @description Registered. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    verifyPurchase: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Purchase"];
            };
        };
        responses: {
            /** @description The user. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description 422 invalid_receipt; 409 receipt_in_use; 503 store_unavailable. */
            default: components["responses"]["Error"];
        };
    };
    receiveAppStoreNotification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppStoreNotification"];
            };
        };
        responses: {
            /** @description Processed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    receiveGooglePlayNotification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GooglePlayNotification"];
            };
        };
        responses: {
            /** @description Processed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    recordAnalyticsEvents: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AnalyticsBatch"];
            };
        };
        responses: {
            /** @description Accepted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listTemplates: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Templates in display order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Template"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listStyles: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Styles in display order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Style"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listCaptionLanguages: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Languages. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CaptionLanguage"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getPrintableCharacters: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The characters. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PrintableCharacters"];
                };
            };
            /** @description Unchanged. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listStoryIdeas: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Ideas. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoryIdea"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getLegalDocument: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                document: "privacy" | "terms";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The document. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LegalDocument"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    detectSubjects: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["DetectionRequest"];
            };
        };
        responses: {
            /** @description The subjects. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Detection"];
                };
            };
            /** @description 413 payload_too_large; 415 unsupported_format; 422 corrupt_image, photo_too_small, too_many_pixels, no_subject, too_many_subjects; 503 server_busy. */
            default: components["responses"]["Error"];
        };
    };
    uploadPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["PhotoUpload"];
            };
        };
        responses: {
            /** @description The photo. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Photo"];
                };
            };
            /** @description The errors of /photos/detect; 400 invalid_request for duplicate subjects; 403 consent_required; 422 unsafe. */
            default: components["responses"]["Error"];
        };
    };
    listSubjects: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The subjects. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedSubjectList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteSubject: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["SubjectId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateSubject: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["SubjectId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SubjectUpdate"];
            };
        };
        responses: {
            /** @description The subject. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedSubject"];
                };
            };
            /** @description 422 unprintable_text. */
            default: components["responses"]["Error"];
        };
    };
    getSubjectImage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["SubjectId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The image. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            /** @description Unchanged. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    createScript: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated request gives the current state of the first one's result, and spends nothing. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ScriptRequest"];
            };
        };
        responses: {
            /** @description The script. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Script"];
                };
            };
            /** @description The errors of POST /comics, except text_does_not_fit. */
            default: components["responses"]["Error"];
        };
    };
    getScript: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ScriptId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The script. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Script"];
                };
            };
            /** @description 410 script_expired, and 404 once the expired script is deleted. */
            default: components["responses"]["Error"];
        };
    };
    checkScriptPanelFit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ScriptId"];
                index: components["parameters"]["PanelIndex"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ScriptPanelEdits"];
            };
        };
        responses: {
            /** @description The result. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScriptPanelFit"];
                };
            };
            /** @description 409 script_mismatch unless the script is done; 410 script_expired; 422 unprintable_text; 503 server_busy. */
            default: components["responses"]["Error"];
        };
    };
    listComics: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: string;
                limit?: number;
                /** @description Lists only the comic that was created with this Idempotency-Key. */
                idempotencyKey?: components["schemas"]["IdempotencyKey"];
                /** @description Lists only the episodes of this series. */
                seriesId?: components["schemas"]["Id"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ComicList"];
                };
            };
            /** @description Unchanged. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    createComic: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated request gives the current state of the first one's result, and spends nothing. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ComicRequest"];
            };
        };
        responses: {
            /** @description The comic. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comic"];
                };
            };
            /** @description 402 no_credit; 403 consent_required; 404 photo_not_found, or not_found for previousComicId or scriptId; 409 idempotency_key_reused, comic_not_finished, script_mismatch; 410 script_expired, photo_expired; 422 unsafe, unprintable_text, text_does_not_fit; 429 daily_limit_reached. */
            default: components["responses"]["Error"];
        };
    };
    getComic: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ComicId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The comic. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comic"];
                };
            };
            /** @description Unchanged. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    deleteComic: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ComicId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    editComic: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ComicId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ComicChanges"];
            };
        };
        responses: {
            /** @description The comic. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comic"];
                };
            };
            /** @description The comic, unchanged. The safety check is slow or an earlier edit is pending, so a job applies the edit. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comic"];
                };
            };
            /** @description 409 comic_not_finished, comic_busy; 422 unsafe, unprintable_text. */
            default: components["responses"]["Error"];
        };
    };
    cancelComic: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ComicId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The comic. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comic"];
                };
            };
            /** @description 409 comic_already_finished. */
            default: components["responses"]["Error"];
        };
    };
    translateComic: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ComicId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TranslationRequest"];
            };
        };
        responses: {
            /** @description The comic. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comic"];
                };
            };
            /** @description 409 comic_not_finished, comic_busy. */
            default: components["responses"]["Error"];
        };
    };
    editPanel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ComicId"];
                index: components["parameters"]["PanelIndex"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PanelChanges"];
            };
        };
        responses: {
            /** @description The comic. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comic"];
                };
            };
            /** @description The comic, unchanged. The safety check is slow or an earlier edit is pending, so a job applies the edit. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comic"];
                };
            };
            /** @description 409 comic_not_finished, comic_busy; 422 unsafe, unprintable_text, text_does_not_fit. */
            default: components["responses"]["Error"];
        };
    };
    previewPanel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ComicId"];
                index: components["parameters"]["PanelIndex"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PanelChanges"];
            };
        };
        responses: {
            /** @description The preview. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PanelPreview"];
                };
            };
            /** @description 409 comic_not_finished; 422 unprintable_text; 503 server_busy. */
            default: components["responses"]["Error"];
        };
    };
    redrawPanel: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated request gives the current state of the first one's result, and spends nothing. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["ComicId"];
                index: components["parameters"]["PanelIndex"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["RedrawRequest"];
            };
        };
        responses: {
            /** @description The comic. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comic"];
                };
            };
            /** @description 402 no_redraws_left; 403 consent_required; 409 comic_not_finished, panel_not_redoable, comic_busy (this panel is being redrawn), idempotency_key_reused; 410 photo_expired; 422 unsafe; 429 daily_limit_reached. */
            default: components["responses"]["Error"];
        };
    };
    redoPanel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ComicId"];
                index: components["parameters"]["PanelIndex"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The comic. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comic"];
                };
            };
            /** @description 403 consent_required; 409 panel_not_redoable; 410 photo_expired; 429 daily_limit_reached. */
            default: components["responses"]["Error"];
        };
    };
    getComicImage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ComicId"];
                fileName: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The image. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            /** @description Unchanged. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getComicPdf: {
        parameters: {
            query?: {
                layout?: "page" | "book" | "series";
                paperSize?: components["parameters"]["PaperSize"];
            };
            header?: never;
            path: {
                id: components["parameters"]["ComicId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The document. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": string;
                };
            };
            /** @description 403 comic_taken_down; 409 comic_not_finished; 503 server_busy. */
            default: components["responses"]["Error"];
        };
    };
    getComicCover: {
        parameters: {
            query?: {
                layout?: "book" | "series";
                paperSize?: components["parameters"]["PaperSize"];
                panelIndex?: components["parameters"]["SelectedPanelIndex"];
            };
            header?: never;
            path: {
                id: components["parameters"]["ComicId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The cover, 900 pixels wide. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            /** @description 403 comic_taken_down; 404 not_found for a panel that has no art; 409 comic_not_finished; 503 server_busy. */
            default: components["responses"]["Error"];
        };
    };
    getComicSocialImage: {
        parameters: {
            query?: {
                /** @description `portrait` is 1080 x 1350, and `story` is 1080 x 1920. */
                format?: "portrait" | "story";
                panelIndex?: components["parameters"]["SelectedPanelIndex"];
            };
            header?: never;
            path: {
                id: components["parameters"]["ComicId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The image. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            /** @description 403 comic_taken_down; 404 not_found for a panel that has no art; 409 comic_not_finished; 503 server_busy. */
            default: components["responses"]["Error"];
        };
    };
    shareComic: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ComicId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The link. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShareLink"];
                };
            };
            /** @description 403 comic_taken_down; 409 comic_not_finished. */
            default: components["responses"]["Error"];
        };
    };
    stopSharingComic: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ComicId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    reportComic: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ComicId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportRequest"];
            };
        };
        responses: {
            /** @description Received. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getSharedPage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                slug: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description The comic is no longer shared. */
            410: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
}
