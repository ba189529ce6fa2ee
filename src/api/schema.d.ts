// Generated from server/openapi.yaml by `npm run generate`. Do not edit.
export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Reports whether PostgreSQL and Redis answer. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contacts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listContacts"];
        put?: never;
        post: operations["createContact"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contacts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getContact"];
        put?: never;
        post?: never;
        delete: operations["deleteContact"];
        options?: never;
        head?: never;
        patch: operations["updateContact"];
        trace?: never;
    };
    "/contacts/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreContact"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contacts/bulk-update": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Changes the labels or the owner of several contacts, all or none. */
        post: operations["bulkUpdateContacts"];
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
        Error: {
            code: string;
            message: string;
            fieldErrors?: {
                [key: string]: string;
            };
            currentRecord?: {
                [key: string]: unknown;
            };
            /** Format: uuid */
            existingRecordId?: string;
        };
        /** @description A record that is deleted, or that the caller may no longer see. */
        Tombstone: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            syncTimestamp: string;
            /** Format: date-time */
            deletedAt: string;
        };
        /** @description Every record that an action changed. */
        ChangeSet: {
            changes: {
                entity: string;
                record: {
                    [key: string]: unknown;
                };
                /** Format: date-time */
                previousUpdatedAt: string | null;
            }[];
        };
        /**
         * @description A colour of the app's theme.
         * @enum {string}
         */
        Tone: "primary" | "success" | "warning" | "danger" | "info" | "neutral";
        Contact: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            syncTimestamp: string;
            /** Format: uuid */
            createdBy: string | null;
            /** Format: uuid */
            updatedBy: string | null;
            salutation: string;
            firstName: string;
            lastName: string;
            email: string;
            otherEmails: string[];
            phone: string;
            mobilePhone: string;
            address: string;
            postcode: string;
            city: string;
            region: string;
            /** @description An ISO 3166-1 alpha-2 code. */
            country: string;
            lat: number | null;
            lng: number | null;
            socialUrls: {
                [key: string]: string;
            };
            labels: string[];
            notes: string;
            /**
             * Format: uuid
             * @description The caller when omitted.
             */
            ownerId: string;
            attentionThresholdDays: number | null;
            optOut: boolean;
            /** Format: date-time */
            readonly optOutAt: string | null;
            /** @description How the opt-out came about, such as manual, unsubscribe or import. */
            readonly optOutSource: string;
            /** Format: date-time */
            readonly lastActivityAt: string | null;
            readonly sortKey: string;
        };
        ContactPage: {
            items: (components["schemas"]["Contact"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        ContactCreate: {
            /** Format: uuid */
            id?: string;
            salutation?: string | null;
            firstName?: string | null;
            lastName: string;
            email?: string | null;
            otherEmails?: string[] | null;
            phone?: string | null;
            mobilePhone?: string | null;
            address?: string | null;
            postcode?: string | null;
            city?: string | null;
            region?: string | null;
            /** @description An ISO 3166-1 alpha-2 code. */
            country?: string | null;
            lat?: number | null;
            lng?: number | null;
            socialUrls?: {
                [key: string]: string;
            } | null;
            labels?: string[] | null;
            notes?: string | null;
            /**
             * Format: uuid
             * @description The caller when omitted.
             */
            ownerId?: string;
            attentionThresholdDays?: number | null;
            optOut?: boolean;
        };
        ContactPatch: {
            /** Format: date-time */
            updatedAt: string;
            salutation?: string | null;
            firstName?: string | null;
            lastName?: string;
            email?: string | null;
            otherEmails?: string[] | null;
            phone?: string | null;
            mobilePhone?: string | null;
            address?: string | null;
            postcode?: string | null;
            city?: string | null;
            region?: string | null;
            /** @description An ISO 3166-1 alpha-2 code. */
            country?: string | null;
            lat?: number | null;
            lng?: number | null;
            socialUrls?: {
                [key: string]: string;
            } | null;
            labels?: string[] | null;
            notes?: string | null;
            /**
             * Format: uuid
             * @description The caller when omitted.
             */
            ownerId?: string;
            attentionThresholdDays?: number | null;
            optOut?: boolean;
        };
        RelationBulkUpdate: {
            ids: string[];
            addLabels?: string[];
            removeLabels?: string[];
            /** Format: uuid */
            ownerId?: string;
        };
    };
    responses: {
        /** @description The request was refused or failed. */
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
        Id: string;
        /** @description The nextCursor of the previous page. */
        Cursor: string;
        /** @description The page size; 100 when omitted. */
        Limit: number;
        /** @description Text to match. Even an empty one orders the list by name. */
        Search: string;
        /** @description Lists records with a later syncTimestamp, tombstones included. */
        UpdatedSince: string;
        /** @description The updatedAt that the client last read. Another value answers 409. */
        UpdatedAt: string;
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
            /** @description Both answer. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listContacts: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
                /** @description Text to match. Even an empty one orders the list by name. */
                search?: components["parameters"]["Search"];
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
                    "application/json": components["schemas"]["ContactPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createContact: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ContactCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Contact"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getContact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Contact"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteContact: {
        parameters: {
            query?: {
                /** @description The updatedAt that the client last read. Another value answers 409. */
                updatedAt?: components["parameters"]["UpdatedAt"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The record is deleted, or already was. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateContact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ContactPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Contact"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreContact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Contact"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    bulkUpdateContacts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RelationBulkUpdate"];
            };
        };
        responses: {
            /** @description The changed records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangeSet"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
}
