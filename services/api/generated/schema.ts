// Generated from server/openapi.json by `npm run generate:api`.

export interface paths {
    "/entries/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Put Entry
         * @description Merge an entry and return the stored result.
         */
        put: operations["putEntry"];
        post?: never;
        /**
         * Delete Entry
         * @description Clear every field as of updatedAt, which the query or the body gives.
         *
         *     With date, an unknown id creates the tombstone.
         */
        delete: operations["deleteEntry"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/entries/batch": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Post Entry Batch
         * @description Merge up to 512,000 bytes of entries and return a result for each, in order.
         */
        post: operations["postEntryBatch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/doses/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Put Dose
         * @description Merge a dose and return the stored result.
         */
        put: operations["putDose"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/packs/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Put Pack
         * @description Merge a pack and return the stored result.
         */
        put: operations["putPack"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Put Profile
         * @description Merge the profile and return the stored result.
         */
        put: operations["putProfile"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Changes
         * @description Return one page of the records that changed after the cursor since.
         */
        get: operations["getChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Register
         * @description Create an account and return its first token.
         */
        post: operations["register"];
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
         * Login
         * @description Return a new token for an existing account.
         */
        post: operations["login"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/forgot": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Password Reset
         * @description Mail a reset code. The response is the same for an unknown email.
         */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reset Password
         * @description Set a new password, revoke every earlier token and return a new one.
         */
        post: operations["resetPassword"];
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
        /**
         * Logout
         * @description Revoke the request's token.
         */
        post: operations["logout"];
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
        get?: never;
        put?: never;
        post?: never;
        /**
         * Delete Account
         * @description Delete the account and all of its records.
         */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guidance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Guidance
         * @description Return the missed-pill rule table.
         */
        get: operations["getGuidance"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Report whether this process can query the database.
         */
        get: operations["getHealth"];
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
        /** AuthResponse */
        AuthResponse: {
            /** Token */
            token: string;
            user: components["schemas"]["User"];
        };
        /** BatchEntryInput */
        BatchEntryInput: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Fieldupdatedat */
            fieldUpdatedAt?: {
                [key: string]: string;
            } | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Flow */
            flow?: ("none" | "spotting" | "light" | "medium" | "heavy") | null;
            /**
             * Moods
             * @default []
             */
            moods?: string[];
            /**
             * Body
             * @default []
             */
            body?: string[];
            sex?: components["schemas"]["SexInput"] | null;
            /**
             * Conditionsymptoms
             * @default []
             */
            conditionSymptoms?: components["schemas"]["ConditionSymptomInput"][];
            /**
             * Note
             * @default
             */
            note?: string;
        };
        /** ChangesPage */
        ChangesPage: {
            /** @description Null when unchanged. Always present for since=0. */
            profile: components["schemas"]["Profile"] | null;
            /** Packs */
            packs: components["schemas"]["Pack"][];
            /** Doses */
            doses: components["schemas"]["Dose"][];
            /** Entries */
            entries: components["schemas"]["Entry"][];
            /**
             * Cursor
             * @description The since parameter of the next request.
             */
            cursor: number;
            /** Hasmore */
            hasMore: boolean;
        };
        /** ConditionSymptom */
        ConditionSymptom: {
            /** Code */
            code: string;
            /** Intensity */
            intensity: number;
        };
        /** ConditionSymptomInput */
        ConditionSymptomInput: {
            /** Code */
            code: string;
            /** Intensity */
            intensity: number;
        };
        /** Credentials */
        Credentials: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
        };
        /** Dose */
        Dose: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Fieldupdatedat */
            fieldUpdatedAt: {
                [key: string]: string;
            };
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Packid
             * Format: uuid
             */
            packId: string;
            /** Dayindex */
            dayIndex: number;
            /**
             * Dueat
             * Format: date-time
             */
            dueAt: string;
            /** Takenat */
            takenAt: string | null;
            /**
             * Source
             * @enum {string}
             */
            source: "manual" | "case";
        };
        /** DoseInput */
        DoseInput: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Fieldupdatedat */
            fieldUpdatedAt?: {
                [key: string]: string;
            } | null;
            /** Id */
            id?: string | null;
            /**
             * Packid
             * Format: uuid
             */
            packId: string;
            /** Dayindex */
            dayIndex: number;
            /**
             * Dueat
             * Format: date-time
             */
            dueAt: string;
            /** Takenat */
            takenAt?: string | null;
            /**
             * Source
             * @default manual
             * @enum {string}
             */
            source?: "manual" | "case";
        };
        /** Entry */
        Entry: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Fieldupdatedat */
            fieldUpdatedAt: {
                [key: string]: string;
            };
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Flow */
            flow: ("none" | "spotting" | "light" | "medium" | "heavy") | null;
            /** Moods */
            moods: string[];
            /** Body */
            body: string[];
            sex: components["schemas"]["Sex"] | null;
            /** Conditionsymptoms */
            conditionSymptoms: components["schemas"]["ConditionSymptom"][];
            /** Note */
            note: string;
        };
        /** EntryBatchRequest */
        EntryBatchRequest: {
            /** Entries */
            entries: {
                /**
                 * Updatedat
                 * Format: date-time
                 */
                updatedAt: string;
                /** Fieldupdatedat */
                fieldUpdatedAt?: {
                    [key: string]: string;
                } | null;
                /**
                 * Id
                 * Format: uuid
                 */
                id: string;
                /**
                 * Date
                 * Format: date
                 */
                date: string;
                /** Flow */
                flow?: ("none" | "spotting" | "light" | "medium" | "heavy") | null;
                /**
                 * Moods
                 * @default []
                 */
                moods?: string[];
                /**
                 * Body
                 * @default []
                 */
                body?: string[];
                sex?: components["schemas"]["SexInput"] | null;
                /**
                 * Conditionsymptoms
                 * @default []
                 */
                conditionSymptoms?: components["schemas"]["ConditionSymptomInput"][];
                /**
                 * Note
                 * @default
                 */
                note?: string;
            }[];
        };
        /** EntryBatchResponse */
        EntryBatchResponse: {
            /** Results */
            results: components["schemas"]["EntryBatchResult"][];
        };
        /** EntryBatchResult */
        EntryBatchResult: {
            /**
             * Id
             * @description Null when the entry has no valid id.
             */
            id: string | null;
            /**
             * Status
             * @enum {integer}
             */
            status: 200 | 422;
            entry: components["schemas"]["Entry"] | null;
            error: components["schemas"]["ErrorResponse"] | null;
        };
        /** EntryDeletionInput */
        EntryDeletionInput: {
            /** Updatedat */
            updatedAt?: string | null;
        };
        /** EntryInput */
        EntryInput: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Fieldupdatedat */
            fieldUpdatedAt?: {
                [key: string]: string;
            } | null;
            /** Id */
            id?: string | null;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Flow */
            flow?: ("none" | "spotting" | "light" | "medium" | "heavy") | null;
            /**
             * Moods
             * @default []
             */
            moods?: string[];
            /**
             * Body
             * @default []
             */
            body?: string[];
            sex?: components["schemas"]["SexInput"] | null;
            /**
             * Conditionsymptoms
             * @default []
             */
            conditionSymptoms?: components["schemas"]["ConditionSymptomInput"][];
            /**
             * Note
             * @default
             */
            note?: string;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Message */
            message: string;
            /** Fielderrors */
            fieldErrors: components["schemas"]["FieldError"][];
        };
        /** ExtendedBackup */
        ExtendedBackup: {
            /** Afterhours */
            afterHours: number;
            /** Backupdays */
            backupDays: number;
        };
        /** FieldError */
        FieldError: {
            /** Field */
            field: string;
            /** Message */
            message: string;
        };
        /** ForgotPasswordRequest */
        ForgotPasswordRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** GuidanceRuleSet */
        GuidanceRuleSet: {
            /** Missthresholdhours */
            missThresholdHours: number;
            /** Backupdays */
            backupDays: number;
            /** Backupfrommissedcount */
            backupFromMissedCount: number;
            extendedBackup: components["schemas"]["ExtendedBackup"] | null;
            /**
             * Allowscatchup
             * @description Whether a missed pill may still be taken after the following pill.
             */
            allowsCatchUp: boolean;
            takeMissedPill: components["schemas"]["GuidanceStep"];
            takeLatestMissedPill: components["schemas"]["GuidanceStep"];
            /** Nextpilldetail */
            nextPillDetail: string;
            leafletNote: components["schemas"]["LeafletNote"] | null;
        };
        /** GuidanceStep */
        GuidanceStep: {
            /** Title */
            title: string;
            /** Detail */
            detail: string;
        };
        /** GuidanceTable */
        GuidanceTable: {
            /** Version */
            version: number;
            /** Lastactiveweekdays */
            lastActiveWeekDays: number;
            /** Afterbreakbackupdays */
            afterBreakBackupDays: number;
            /** Rulesets */
            ruleSets: {
                [key: string]: components["schemas"]["GuidanceRuleSet"];
            };
            text: components["schemas"]["GuidanceText"];
        };
        /**
         * GuidanceText
         * @description Text shared by all rule sets. The app fills {pill}, {time}, {days} and {date}.
         */
        GuidanceText: {
            /** Takenextpill */
            takeNextPill: string;
            /** Takeduepill */
            takeDuePill: string;
            useBackup: components["schemas"]["GuidanceStep"];
            /** Usebackupacrossbreak */
            useBackupAcrossBreak: string;
            noBackup: components["schemas"]["GuidanceStep"];
            skipBreak: components["schemas"]["GuidanceStep"];
            endBreak: components["schemas"]["GuidanceStep"];
            /** Latestart */
            lateStart: string;
            /** Longgap */
            longGap: string;
            /** Backupnotstarted */
            backupNotStarted: string;
            /** Backupacrossbreak */
            backupAcrossBreak: string;
            /** Backupafterbreak */
            backupAfterBreak: string;
            emergencyContraception: components["schemas"]["GuidanceStep"];
        };
        /** Health */
        Health: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** LeafletNote */
        LeafletNote: {
            /** Text */
            text: string;
            /**
             * Pilltypeid
             * @description Limits the note to one catalog product.
             */
            pillTypeId: string | null;
        };
        /** Pack */
        Pack: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Fieldupdatedat */
            fieldUpdatedAt: {
                [key: string]: string;
            };
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Pilltypeid */
            pillTypeId: string;
            pillType: components["schemas"]["PillType"];
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /** Remindertimes */
            reminderTimes: string[];
            /** Packsonhand */
            packsOnHand: number;
            /** Refillalertdaysbefore */
            refillAlertDaysBefore: number;
            /**
             * Status
             * @enum {string}
             */
            status: "active" | "finished";
            /** Schedulesegments */
            scheduleSegments: components["schemas"]["ScheduleSegment"][];
            /** Trackingstartdate */
            trackingStartDate: string | null;
            /** Enddate */
            endDate: string | null;
            /** Previouspackid */
            previousPackId: string | null;
            /** Previousdueat */
            previousDueAt: string | null;
            /** Startedat */
            startedAt: string | null;
        };
        /** PackInput */
        PackInput: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Fieldupdatedat */
            fieldUpdatedAt?: {
                [key: string]: string;
            } | null;
            /** Id */
            id?: string | null;
            /** Pilltypeid */
            pillTypeId: string;
            pillType: components["schemas"]["PillTypeInput"];
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /** Remindertimes */
            reminderTimes: string[];
            /** Packsonhand */
            packsOnHand: number;
            /** Refillalertdaysbefore */
            refillAlertDaysBefore: number;
            /**
             * Status
             * @enum {string}
             */
            status: "active" | "finished";
            /**
             * Schedulesegments
             * @default []
             */
            scheduleSegments?: components["schemas"]["ScheduleSegmentInput"][];
            /** Trackingstartdate */
            trackingStartDate?: string | null;
            /** Enddate */
            endDate?: string | null;
            /** Previouspackid */
            previousPackId?: string | null;
            /** Previousdueat */
            previousDueAt?: string | null;
            /** Startedat */
            startedAt?: string | null;
        };
        /** PillType */
        PillType: {
            /** Id */
            id: string;
            /** Name */
            name: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "combination" | "progestin_only";
            /** Activedays */
            activeDays: number;
            /** Placebodays */
            placeboDays: number;
            /** Iscustom */
            isCustom: boolean;
            /**
             * Breaktype
             * @enum {string}
             */
            breakType: "placebo" | "pill_free" | "low_dose_estrogen" | "none";
            /**
             * Ruleset
             * @enum {string}
             */
            ruleSet: "combined" | "progestin_only" | "desogestrel_only" | "drospirenone_only" | "estradiol_valerate";
        };
        /**
         * PillTypeInput
         * @description An omitted breakType or ruleSet is derived from kind and placeboDays.
         */
        PillTypeInput: {
            /** Id */
            id: string;
            /** Name */
            name: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "combination" | "progestin_only";
            /** Activedays */
            activeDays: number;
            /** Placebodays */
            placeboDays: number;
            /** Iscustom */
            isCustom: boolean;
            /** Breaktype */
            breakType?: ("placebo" | "pill_free" | "low_dose_estrogen" | "none") | null;
            /** Ruleset */
            ruleSet?: ("combined" | "progestin_only" | "desogestrel_only" | "drospirenone_only" | "estradiol_valerate") | null;
        };
        /** Profile */
        Profile: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Fieldupdatedat */
            fieldUpdatedAt: {
                [key: string]: string;
            };
            /** Hometimezone */
            homeTimeZone: string;
            /**
             * Travelmode
             * @enum {string}
             */
            travelMode: "local" | "home";
            /** Enabledconditions */
            enabledConditions: string[];
        };
        /** ProfileInput */
        ProfileInput: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt?: string;
            /** Fieldupdatedat */
            fieldUpdatedAt?: {
                [key: string]: string;
            } | null;
            /**
             * Hometimezone
             * @default UTC
             */
            homeTimeZone?: string;
            /**
             * Travelmode
             * @default local
             * @enum {string}
             */
            travelMode?: "local" | "home";
            /**
             * Enabledconditions
             * @default []
             */
            enabledConditions?: string[];
        };
        /** ResetPasswordRequest */
        ResetPasswordRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
            /** Password */
            password: string;
        };
        /** ScheduleSegment */
        ScheduleSegment: {
            /** Firstdayindex */
            firstDayIndex: number;
            /** Remindertime */
            reminderTime: string;
            /** Timezone */
            timeZone: string;
            /** Changedat */
            changedAt: string | null;
        };
        /** ScheduleSegmentInput */
        ScheduleSegmentInput: {
            /** Firstdayindex */
            firstDayIndex: number;
            /** Remindertime */
            reminderTime: string;
            /** Timezone */
            timeZone: string;
            /** Changedat */
            changedAt?: string | null;
        };
        /** Sex */
        Sex: {
            /** Activity */
            activity: ("none" | "protected" | "unprotected") | null;
            /** Libido */
            libido: number | null;
        };
        /** SexInput */
        SexInput: {
            /** Activity */
            activity?: ("none" | "protected" | "unprotected") | null;
            /** Libido */
            libido?: number | null;
        };
        /** User */
        User: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Hometimezone */
            homeTimeZone: string;
            /**
             * Travelmode
             * @enum {string}
             */
            travelMode: "local" | "home";
            /** Enabledconditions */
            enabledConditions: string[];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    putEntry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EntryInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Entry"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Request Entity Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteEntry: {
        parameters: {
            query?: {
                updatedAt?: string | null;
                date?: string | null;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["EntryDeletionInput"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Entry"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Not Found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    postEntryBatch: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EntryBatchRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EntryBatchResponse"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Request Entity Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    putDose: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DoseInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Dose"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Request Entity Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    putPack: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PackInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Pack"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Request Entity Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    putProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Request Entity Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getChanges: {
        parameters: {
            query?: {
                since?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangesPage"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    register: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Credentials"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            /** @description Conflict */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Request Entity Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    login: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Credentials"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Request Entity Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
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
                "application/json": components["schemas"]["ForgotPasswordRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Request Entity Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    resetPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ResetPasswordRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Request Entity Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    logout: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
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
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getGuidance: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuidanceTable"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
