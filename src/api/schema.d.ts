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
    "/acquaintances": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listAcquaintances"];
        put?: never;
        post: operations["createAcquaintance"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/acquaintances/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getAcquaintance"];
        put?: never;
        post?: never;
        delete: operations["deleteAcquaintance"];
        options?: never;
        head?: never;
        patch: operations["updateAcquaintance"];
        trace?: never;
    };
    "/acquaintances/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreAcquaintance"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/activities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listActivities"];
        put?: never;
        post: operations["createActivity"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/activities/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getActivity"];
        put?: never;
        post?: never;
        delete: operations["deleteActivity"];
        options?: never;
        head?: never;
        patch: operations["updateActivity"];
        trace?: never;
    };
    "/activities/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreActivity"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/activity-types": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listActivityTypes"];
        put?: never;
        post: operations["createActivityType"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/activity-types/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getActivityType"];
        put?: never;
        post?: never;
        delete: operations["deleteActivityType"];
        options?: never;
        head?: never;
        patch: operations["updateActivityType"];
        trace?: never;
    };
    "/activity-types/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreActivityType"];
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
        post: operations["signInWithPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["signInWithCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["requestPasswordReset"];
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
        /** Sets a new password, ends the user's other sessions and signs in. */
        post: operations["resetPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Rotates the refresh token. A 401 has the code session_expired or session_revoked. */
        post: operations["refreshSession"];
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
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPasswordStatus"];
        put?: never;
        /** Sets the caller's password and ends their other sessions. */
        post: operations["changePassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the caller's sessions, the current one first. */
        get: operations["listDevices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revokes one of the caller's sessions; that device then deletes its saved data. */
        delete: operations["revokeDevice"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/activities/{id}/invitation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Reports who has been invited to a meeting. */
        get: operations["getMeetingInvitation"];
        put?: never;
        /** Mails the meeting to the attendees who do not have its current version. From then on, a change or a deletion of the meeting is mailed too. */
        post: operations["sendMeetingInvitation"];
        /** Mails a cancellation to those who were invited, and keeps the activity. */
        delete: operations["cancelMeetingInvitation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendar-files/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Returns the events of an .ics file as activity fields, and stores nothing. */
        post: operations["readCalendarFile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listCampaigns"];
        put?: never;
        post: operations["createCampaign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getCampaign"];
        put?: never;
        post?: never;
        delete: operations["deleteCampaign"];
        options?: never;
        head?: never;
        patch: operations["updateCampaign"];
        trace?: never;
    };
    "/campaigns/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreCampaign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the members by name. */
        get: operations["listCampaignMembers"];
        put?: never;
        /** Adds the contacts behind a selection, before launch. */
        post: operations["addCampaignMembers"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/members/{contactId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Removes a member before launch. The campaign's query does not add them again. */
        delete: operations["removeCampaignMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/members/{contactId}/response": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Records or clears a member's response. */
        put: operations["setCampaignResponse"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/refresh-members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Runs the query again and updates who will be skipped. Does nothing after launch. */
        post: operations["refreshCampaignMembers"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the mail as a contact gets it; by default as the first recipient does. */
        get: operations["previewCampaignMail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/test-mail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sends the preview to the caller. */
        post: operations["sendCampaignTestMail"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/launch": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Freezes the members and the text, and starts the mailing. A repeat changes nothing. */
        post: operations["launchCampaign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/unschedule": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Turns a campaign whose mailing has not started back into a draft. */
        post: operations["unscheduleCampaign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/pause": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stops the mailing after the mail that is being sent. */
        post: operations["pauseCampaign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/resume": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Continues a paused mailing, or starts a scheduled one now. */
        post: operations["resumeCampaign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/retry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Queues failed members again, with their contact's current address. */
        post: operations["retryCampaignMembers"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/follow-up-calls": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Plans a call for up to 500 members who responded and have none yet. */
        post: operations["planCampaignCalls"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Starts a job that writes every member and their result to a file. */
        post: operations["exportCampaignMembers"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contacts/{id}/campaigns": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists a contact's memberships of the 200 latest campaigns, newest first. */
        get: operations["listContactCampaigns"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/unsubscribe/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Asks the recipient to confirm, and changes nothing. */
        get: operations["showUnsubscribePage"];
        put?: never;
        /** Opts the recipient out. Also the target of RFC 8058 one-click requests. */
        post: operations["unsubscribe"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/connections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listConnections"];
        put?: never;
        post: operations["createConnection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/connections/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getConnection"];
        put?: never;
        post?: never;
        delete: operations["deleteConnection"];
        options?: never;
        head?: never;
        patch: operations["updateConnection"];
        trace?: never;
    };
    "/connections/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreConnection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/correspondence": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listCorrespondence"];
        put?: never;
        post: operations["createCorrespondence"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/correspondence/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getCorrespondence"];
        put?: never;
        post?: never;
        delete: operations["deleteCorrespondence"];
        options?: never;
        head?: never;
        patch: operations["updateCorrespondence"];
        trace?: never;
    };
    "/correspondence/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreCorrespondence"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bounces": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listBounces"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bounces/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getBounce"];
        put?: never;
        post?: never;
        delete: operations["deleteBounce"];
        options?: never;
        head?: never;
        patch: operations["updateBounce"];
        trace?: never;
    };
    "/correspondence/archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Archives an .eml or .msg file. The ids add links to those that matching finds. */
        post: operations["archiveCorrespondence"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/correspondence/{id}/content": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getCorrespondenceContent"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/correspondence/{id}/eml": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns any mail or letter as an .eml file. */
        get: operations["downloadCorrespondence"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listDocuments"];
        put?: never;
        post: operations["uploadDocument"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getDocument"];
        put?: never;
        post?: never;
        delete: operations["deleteDocument"];
        options?: never;
        head?: never;
        patch: operations["updateDocument"];
        trace?: never;
    };
    "/documents/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreDocument"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/{id}/versions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Adds a version; the earlier ones are kept. */
        post: operations["uploadDocumentVersion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/{id}/download-url": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getDocumentDownloadUrl"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/downloads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Serves a stored file as an attachment. The signed token stands in for a sign-in. */
        get: operations["downloadFile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/employments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listEmployments"];
        put?: never;
        post: operations["createEmployment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/employments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getEmployment"];
        put?: never;
        post?: never;
        delete: operations["deleteEmployment"];
        options?: never;
        head?: never;
        patch: operations["updateEmployment"];
        trace?: never;
    };
    "/employments/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreEmployment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contacts/{id}/change-job": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Records a job change as one transaction. */
        post: operations["changeJob"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Starts a job that writes a selection of records, or the table of a report, to a file. */
        post: operations["startExport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/live-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the caller's calendar feed and spreadsheet links. */
        get: operations["listLiveLinks"];
        put?: never;
        /** Turns on the caller's link to a query, or without queryId to their calendar. */
        post: operations["createLiveLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/live-links/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["revokeLiveLink"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/live/{token}/{fileName}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the current content of a link, as its user sees it. */
        get: operations["getLiveFile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/external-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listExternalLinks"];
        put?: never;
        post: operations["createExternalLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/external-links/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getExternalLink"];
        put?: never;
        post?: never;
        delete: operations["deleteExternalLink"];
        options?: never;
        head?: never;
        patch: operations["updateExternalLink"];
        trace?: never;
    };
    "/external-links/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreExternalLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/favours": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listFavours"];
        put?: never;
        post: operations["createFavour"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/favours/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getFavour"];
        put?: never;
        post?: never;
        delete: operations["deleteFavour"];
        options?: never;
        head?: never;
        patch: operations["updateFavour"];
        trace?: never;
    };
    "/favours/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreFavour"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feeds": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listFeeds"];
        put?: never;
        post: operations["createFeed"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feeds/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getFeed"];
        put?: never;
        post?: never;
        delete: operations["deleteFeed"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feeds/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreFeed"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPosts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPost"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feeds/{id}/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Queues a fetch, also of a dead feed. Answers 429 within a minute of the last one. */
        post: operations["refreshFeed"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Lists the changes of a record, latest first.
         * @description The history of a contact or an organization includes that of its employments.
         */
        get: operations["listHistory"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the latest 100 imports that were started; an admin sees everyone's. */
        get: operations["listImports"];
        put?: never;
        /** Stores a CSV, XLSX or vCard file and suggests a mapping. Nothing is imported yet. */
        post: operations["uploadImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getImport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{id}/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reports what the settings would import, and changes nothing. */
        post: operations["previewImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{id}/run": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Starts a pending import, or resumes a failed one with its earlier settings. */
        post: operations["runImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{id}/skipped-rows": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the skipped rows and their reasons as an XLSX file that can be imported. */
        get: operations["getImportSkippedRows"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the invitations that have not been accepted, newest first. Admins only. */
        get: operations["listInvitations"];
        put?: never;
        /** Mails an invitation, which replaces an earlier one to the same address. */
        post: operations["createInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["revokeInvitation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{id}/resend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mails a new code with a new expiry; the old code no longer works. */
        post: operations["resendInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/invitation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Describes the invitation that a code stands for. */
        post: operations["previewInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/invitation/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Creates the invited user and signs in. */
        post: operations["acceptInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/jobs/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a background job that the caller started. */
        get: operations["getJob"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/jobs/{id}/download-url": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Signs a link to the file that a finished job produced. */
        get: operations["getJobDownloadUrl"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/job-suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listJobSuggestions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/job-suggestions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getJobSuggestion"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateJobSuggestion"];
        trace?: never;
    };
    "/linkedin/review": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Matches the connections in a ZIP export or in Connections.csv. Stores nothing. */
        post: operations["reviewLinkedInExport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/linkedin/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Applies the user's choices in one transaction. Repeating it creates nothing. */
        post: operations["importLinkedInConnections"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mailboxes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getMailboxSettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mailboxes/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Polls the caller's mailbox and the archive mailbox in the background. */
        post: operations["syncMailboxes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mailboxes/archive-address": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Gives the caller a new personal archive address; the previous one stops working. */
        post: operations["replaceArchiveAddress"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mailboxes/{kind}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Tests the account and stores it. */
        put: operations["connectMailbox"];
        post?: never;
        /** Deletes the credentials. Archived mail stays. */
        delete: operations["disconnectMailbox"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mailboxes/{kind}/test": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["testMailbox"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/distinct-pairs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listDistinctPairs"];
        put?: never;
        post: operations["createDistinctPair"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/distinct-pairs/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getDistinctPair"];
        put?: never;
        post?: never;
        delete: operations["deleteDistinctPair"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contacts/{id}/merge-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Compares the record in the path, which would be kept, with the one to merge into it. */
        get: operations["previewContactMerge"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contacts/{id}/merge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Merges another record into the one in the path, as one transaction. */
        post: operations["mergeContacts"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organizations/{id}/merge-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Compares the record in the path, which would be kept, with the one to merge into it. */
        get: operations["previewOrganizationMerge"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organizations/{id}/merge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Merges another record into the one in the path, as one transaction. */
        post: operations["mergeOrganizations"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getNotification"];
        put?: never;
        post?: never;
        delete: operations["deleteNotification"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreNotification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/mark-read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sets readAt of those of the caller's notifications that have none. */
        post: operations["markNotificationsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/outgoing-mails": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listOutgoingMails"];
        put?: never;
        post: operations["createOutgoingMail"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/outgoing-mails/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getOutgoingMail"];
        put?: never;
        post?: never;
        delete: operations["deleteOutgoingMail"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mail-signatures": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listMailSignatures"];
        put?: never;
        post: operations["createMailSignature"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mail-signatures/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getMailSignature"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateMailSignature"];
        trace?: never;
    };
    "/mail-uploads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Keeps a file for 30 days, so that the caller can attach it to a mail. */
        post: operations["uploadMailAttachment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/printouts/check": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Tells who would get a label or letter, and who would be skipped. */
        post: operations["checkPrintout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/printouts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Starts a job that renders labels or letters as one PDF, and archives the letters. */
        post: operations["startPrintout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/erasures": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listErasures"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/erasures/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getErasure"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/personal-data": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Finds up to 20 contacts, deleted ones included. Admins only. */
        get: operations["searchPeople"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contacts/{id}/personal-data": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Counts what is held about a contact, who may be deleted. Admins only. */
        get: operations["getPersonalData"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contacts/{id}/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Starts a job that writes everything held about a contact to a ZIP file. Admins only. */
        post: operations["exportPerson"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contacts/{id}/erase": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Starts a job that erases a contact for good. Admins only. */
        post: operations["erasePerson"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspace-exports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Starts a job that writes the whole workspace to a ZIP file. Admins only. */
        post: operations["exportWorkspace"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/products": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listProducts"];
        put?: never;
        post: operations["createProduct"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/products/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getProduct"];
        put?: never;
        post?: never;
        delete: operations["deleteProduct"];
        options?: never;
        head?: never;
        patch: operations["updateProduct"];
        trace?: never;
    };
    "/products/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreProduct"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/proposals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listProposals"];
        put?: never;
        post: operations["createProposal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/proposals/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getProposal"];
        put?: never;
        post?: never;
        delete: operations["deleteProposal"];
        options?: never;
        head?: never;
        patch: operations["updateProposal"];
        trace?: never;
    };
    "/proposals/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreProposal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/proposals/{id}/mark-sent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Freezes a draft, starts the job that stores its PDF, and plans the follow-up. */
        post: operations["markProposalSent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/proposals/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Marks the sent version accepted and its sale won. */
        post: operations["acceptProposal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/proposals/{id}/render": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Starts a job whose file is the PDF of a proposal, without changing the proposal. */
        post: operations["renderProposal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/proposals/{id}/store": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Starts a job that stores the PDF on the sale; its result holds the documentId.
         * @description Sending the document of a draft by e-mail marks the draft as sent.
         */
        post: operations["storeProposal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/queries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listQueries"];
        put?: never;
        post: operations["createQuery"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/queries/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getQuery"];
        put?: never;
        post?: never;
        delete: operations["deleteQuery"];
        options?: never;
        head?: never;
        patch: operations["updateQuery"];
        trace?: never;
    };
    "/queries/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreQuery"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/queries/{id}/run": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Returns one page of the records that match a saved query, by name. */
        post: operations["runQuery"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/queries/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Returns one page of a selection that need not be saved. */
        post: operations["previewQuery"];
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
    "/organizations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listOrganizations"];
        put?: never;
        post: operations["createOrganization"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organizations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getOrganization"];
        put?: never;
        post?: never;
        delete: operations["deleteOrganization"];
        options?: never;
        head?: never;
        patch: operations["updateOrganization"];
        trace?: never;
    };
    "/organizations/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreOrganization"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/labels": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listLabels"];
        put?: never;
        post: operations["createLabel"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/labels/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getLabel"];
        put?: never;
        post?: never;
        delete: operations["deleteLabel"];
        options?: never;
        head?: never;
        patch: operations["updateLabel"];
        trace?: never;
    };
    "/labels/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreLabel"];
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
        /** Changes the labels or the owner of several records, all or none. */
        post: operations["bulkUpdateContacts"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organizations/bulk-update": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Changes the labels or the owner of several records, all or none. */
        post: operations["bulkUpdateOrganizations"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Counts the records of a subject per group and series. */
        get: operations["getReportSummary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/records": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the records behind a count of /reports/summary. */
        get: operations["listReportRecords"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/query-summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Counts the records of a selection per value of a field. */
        post: operations["getQueryReportSummary"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/query-records": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Lists the records behind a count of /reports/query-summary, by name. */
        post: operations["listQueryReportRecords"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sales": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listSales"];
        put?: never;
        post: operations["createSale"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sales/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSale"];
        put?: never;
        post?: never;
        delete: operations["deleteSale"];
        options?: never;
        head?: never;
        patch: operations["updateSale"];
        trace?: never;
    };
    "/sales/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreSale"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sale-participants": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listSaleParticipants"];
        put?: never;
        post: operations["createSaleParticipant"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sale-participants/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSaleParticipant"];
        put?: never;
        post?: never;
        delete: operations["deleteSaleParticipant"];
        options?: never;
        head?: never;
        patch: operations["updateSaleParticipant"];
        trace?: never;
    };
    "/sale-participants/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreSaleParticipant"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/lost-reasons": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listLostReasons"];
        put?: never;
        post: operations["createLostReason"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/lost-reasons/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getLostReason"];
        put?: never;
        post?: never;
        delete: operations["deleteLostReason"];
        options?: never;
        head?: never;
        patch: operations["updateLostReason"];
        trace?: never;
    };
    "/lost-reasons/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreLostReason"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exchange-rates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listExchangeRates"];
        put?: never;
        post: operations["createExchangeRate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exchange-rates/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getExchangeRate"];
        put?: never;
        post?: never;
        delete: operations["deleteExchangeRate"];
        options?: never;
        head?: never;
        patch: operations["updateExchangeRate"];
        trace?: never;
    };
    "/exchange-rates/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreExchangeRate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sales-targets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listSalesTargets"];
        put?: never;
        post: operations["createSalesTarget"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sales-targets/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSalesTarget"];
        put?: never;
        post?: never;
        delete: operations["deleteSalesTarget"];
        options?: never;
        head?: never;
        patch: operations["updateSalesTarget"];
        trace?: never;
    };
    "/sales-targets/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreSalesTarget"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sales/reassign": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Hands sales and their owner's open activities to another user, all or none. */
        post: operations["reassignSales"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/sales-cockpit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The forecast, pipeline, results and targets of a period. */
        get: operations["getSalesCockpit"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/sales-movement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** How the open pipeline went from its opening to its closing total. */
        get: operations["getSalesMovement"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/sales-statistics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Results, conversion and rankings of a period. */
        get: operations["getSalesStatistics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/sales-breakdown": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The sales behind one figure of a sales report, largest first. */
        get: operations["getSalesBreakdown"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Finds records by name, e-mail address, phone number or city. */
        get: operations["search"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Tells a client which entities to pull. */
        get: operations["getSyncStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/socket": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Opens the WebSocket that names the entities which change.
         * @description The client offers the subprotocols `entente.v1` and `bearer.<accessToken>`. The server sends `{"entities": ["contacts"]}` after each commit, and an empty list every 25 seconds.
         */
        get: operations["openSyncSocket"];
        put?: never;
        post?: never;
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
        get: operations["listTemplates"];
        put?: never;
        post: operations["createTemplate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/templates/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getTemplate"];
        put?: never;
        post?: never;
        delete: operations["deleteTemplate"];
        options?: never;
        head?: never;
        patch: operations["updateTemplate"];
        trace?: never;
    };
    "/templates/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreTemplate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/templates/merge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Fills a subject and a body with the values of one record, and stores nothing. */
        post: operations["mergeTemplate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trash": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the records that users deleted and that the caller may see, latest first. */
        get: operations["listTrash"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listUsers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getUser"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateUser"];
        trace?: never;
    };
    "/preferences": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPreferences"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/preferences/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPreferences"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updatePreferences"];
        trace?: never;
    };
    "/users/{id}/deactivate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Ends a user's access at once, and starts a job that hands over their records.
         * @description For a user who is already inactive, it only hands over what they still own.
         */
        post: operations["deactivateUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/reactivate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Lets a user sign in again. Records that were handed over stay with the successor. */
        post: operations["reactivateUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/word-templates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listWordTemplates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/word-templates/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getWordTemplate"];
        put?: never;
        post?: never;
        delete: operations["deleteWordTemplate"];
        options?: never;
        head?: never;
        patch: operations["updateWordTemplate"];
        trace?: never;
    };
    "/word-templates/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreWordTemplate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/word-templates/upload": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stores a .docx file as a template, and maps the fields whose names are known. */
        post: operations["uploadWordTemplate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/word-templates/starter": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createStarterWordTemplate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/word-templates/{id}/download-url": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getWordTemplateDownloadUrl"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/word-templates/{id}/merge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Starts a job that stores a merged document on each selected record, archives it as a letter, and offers all of them as one file. */
        post: operations["startWordMerge"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/word-fields": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the merge fields that a Word template can use. */
        get: operations["listWordFields"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listWorkspaces"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getWorkspace"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateWorkspace"];
        trace?: never;
    };
    "/workspace-logo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Scales a PNG, JPEG or WebP image of at most 5 MiB down and stores it as the logo. */
        put: operations["setWorkspaceLogo"];
        post?: never;
        delete: operations["deleteWorkspaceLogo"];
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
            /**
             * Format: uuid
             * @description The record that a merge kept instead.
             */
            mergedIntoId?: string;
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
        /** @description A colleague knows a contact. The app shows these as "Known by". */
        Acquaintance: {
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
            /** Format: uuid */
            contactId: string;
            /**
             * Format: uuid
             * @description Defaults to the caller.
             */
            userId: string;
            /**
             * Format: date
             * @description Null when unknown.
             */
            since: string | null;
            /** @enum {string} */
            readonly source: "manual" | "linkedin";
        };
        AcquaintancePage: {
            items: (components["schemas"]["Acquaintance"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        AcquaintanceCreate: {
            /** Format: uuid */
            id?: string;
            /** Format: uuid */
            contactId: string;
            /**
             * Format: uuid
             * @description Defaults to the caller.
             */
            userId?: string;
            /**
             * Format: date
             * @description Null when unknown.
             */
            since?: string | null;
        };
        AcquaintancePatch: {
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date
             * @description Null when unknown.
             */
            since?: string | null;
        };
        Activity: {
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
            /** @enum {string} */
            type: "call" | "meeting" | "task" | "email" | "message" | "letter";
            /** Format: uuid */
            customTypeId: string | null;
            subject: string;
            notes: string;
            /** Format: date-time */
            startAt: string;
            /** @description 30 when omitted. */
            durationMin: number;
            /**
             * Format: uuid
             * @description The caller when omitted.
             */
            ownerId: string;
            /** Format: uuid */
            contactId: string | null;
            /** Format: uuid */
            organizationId: string | null;
            /** Format: uuid */
            saleId: string | null;
            /** @description The contacts who take part besides contactId. */
            attendeeIds: string[];
            reminderMin: number | null;
            done: boolean;
            /**
             * Format: date-time
             * @description The time of the write when omitted for a done activity; null unless done.
             */
            doneAt: string | null;
        };
        ActivityPage: {
            items: (components["schemas"]["Activity"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        ActivityCreate: {
            /** Format: uuid */
            id?: string;
            /** @enum {string} */
            type: "call" | "meeting" | "task" | "email" | "message" | "letter";
            /** Format: uuid */
            customTypeId?: string | null;
            subject: string;
            notes?: string | null;
            /** Format: date-time */
            startAt: string;
            /** @description 30 when omitted. */
            durationMin?: number;
            /**
             * Format: uuid
             * @description The caller when omitted.
             */
            ownerId?: string;
            /** Format: uuid */
            contactId?: string | null;
            /** Format: uuid */
            organizationId?: string | null;
            /** Format: uuid */
            saleId?: string | null;
            /** @description The contacts who take part besides contactId. */
            attendeeIds?: string[] | null;
            reminderMin?: number | null;
            done?: boolean;
            /**
             * Format: date-time
             * @description The time of the write when omitted for a done activity; null unless done.
             */
            doneAt?: string | null;
        };
        ActivityPatch: {
            /** Format: date-time */
            updatedAt: string;
            /** @enum {string} */
            type?: "call" | "meeting" | "task" | "email" | "message" | "letter";
            /** Format: uuid */
            customTypeId?: string | null;
            subject?: string;
            notes?: string | null;
            /** Format: date-time */
            startAt?: string;
            /** @description 30 when omitted. */
            durationMin?: number;
            /**
             * Format: uuid
             * @description The caller when omitted.
             */
            ownerId?: string;
            /** Format: uuid */
            contactId?: string | null;
            /** Format: uuid */
            organizationId?: string | null;
            /** Format: uuid */
            saleId?: string | null;
            /** @description The contacts who take part besides contactId. */
            attendeeIds?: string[] | null;
            reminderMin?: number | null;
            done?: boolean;
            /**
             * Format: date-time
             * @description The time of the write when omitted for a done activity; null unless done.
             */
            doneAt?: string | null;
        };
        ActivityType: {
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
            name: string;
            /** @description A Material Design icon. */
            icon: string;
        };
        ActivityTypePage: {
            items: (components["schemas"]["ActivityType"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        ActivityTypeCreate: {
            /** Format: uuid */
            id?: string;
            name: string;
            /** @description A Material Design icon. */
            icon?: string;
        };
        ActivityTypePatch: {
            /** Format: date-time */
            updatedAt: string;
            name?: string;
            /** @description A Material Design icon. */
            icon?: string;
        };
        AuthCodeRequest: {
            email: string;
        };
        AuthRefreshRequest: {
            refreshToken: string;
        };
        AuthTokens: {
            accessToken: string;
            refreshToken: string;
        };
        AuthSignedIn: {
            accessToken: string;
            refreshToken: string;
            user: components["schemas"]["User"];
        };
        Device: {
            /** Format: uuid */
            id: string;
            name: string;
            /** Format: date-time */
            signedInAt: string;
            /** Format: date-time */
            lastUsedAt: string;
            isCurrent: boolean;
        };
        MeetingInvitation: {
            /** @enum {string} */
            status: "notSent" | "sent" | "cancelled";
            location: string;
            message: string;
            attendees: components["schemas"]["MeetingAttendee"][];
        };
        MeetingAttendee: {
            /** Format: uuid */
            contactId: string;
            name: string;
            email: string;
            /** @enum {string} */
            status: "noEmail" | "notInvited" | "pending" | "invited" | "failed";
        };
        CalendarEvent: {
            subject: string;
            notes: string;
            location: string;
            /** Format: date-time */
            startAt: string;
            durationMin: number;
            reminderMin?: number;
            contactIds: string[];
            /** @description The participants who are neither contacts nor colleagues. */
            unknownAttendees: string[];
            isAllDay: boolean;
            isRecurring: boolean;
            isCancelled: boolean;
            /**
             * Format: uuid
             * @description The caller's activity with the same subject and start.
             */
            existingActivityId?: string;
        };
        Campaign: {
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
            name: string;
            description: string;
            /**
             * Format: date
             * @description Today when omitted.
             */
            startDate: string;
            /** Format: date */
            endDate: string | null;
            /** @enum {string} */
            status: "draft" | "active" | "closed";
            /** Format: uuid */
            queryId: string | null;
            /** Format: uuid */
            templateId: string | null;
            /**
             * Format: uuid
             * @description The caller when omitted.
             */
            ownerId: string;
            /** @enum {string} */
            readonly mailingStatus: "none" | "scheduled" | "sending" | "paused" | "finished";
            /** @enum {string} */
            readonly pauseReason: "" | "user" | "outage" | "refusals" | "error" | "restore";
            /**
             * Format: date-time
             * @description When members were frozen.
             */
            readonly launchedAt: string | null;
            /**
             * Format: date-time
             * @description When sending starts.
             */
            readonly sendAt: string | null;
            /**
             * Format: uuid
             * @description The user who launched it.
             */
            readonly senderId: string | null;
            /** @description Members by status (pending, which includes sending; sent, failed, skipped, responded, declined) and their total; then mailed, unsubscribed and awaitingFollowUp. */
            readonly counts: {
                [key: string]: number;
            };
            /** @description Skipped members by statusReason. */
            readonly skipCounts: {
                [key: string]: number;
            };
        };
        CampaignPage: {
            items: (components["schemas"]["Campaign"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        CampaignCreate: {
            /** Format: uuid */
            id?: string;
            name: string;
            description?: string | null;
            /**
             * Format: date
             * @description Today when omitted.
             */
            startDate?: string;
            /** Format: date */
            endDate?: string | null;
            /** @enum {string} */
            status?: "draft" | "active" | "closed";
            /** Format: uuid */
            queryId?: string | null;
            /** Format: uuid */
            templateId?: string | null;
            /**
             * Format: uuid
             * @description The caller when omitted.
             */
            ownerId?: string;
        };
        CampaignPatch: {
            /** Format: date-time */
            updatedAt: string;
            name?: string;
            description?: string | null;
            /**
             * Format: date
             * @description Today when omitted.
             */
            startDate?: string;
            /** Format: date */
            endDate?: string | null;
            /** @enum {string} */
            status?: "draft" | "active" | "closed";
            /** Format: uuid */
            queryId?: string | null;
            /** Format: uuid */
            templateId?: string | null;
            /**
             * Format: uuid
             * @description The caller when omitted.
             */
            ownerId?: string;
        };
        /** @enum {string} */
        CampaignMemberStatus: "pending" | "sending" | "sent" | "failed" | "skipped" | "responded" | "declined";
        CampaignMember: {
            /**
             * Format: uuid
             * @description Also the id of the archived mail.
             */
            id: string;
            /** Format: uuid */
            campaignId: string;
            /** Format: uuid */
            contactId: string;
            name: string;
            email: string;
            status: components["schemas"]["CampaignMemberStatus"];
            /** @enum {string} */
            statusReason: "" | "opted_out" | "no_email" | "address_bounced" | "contact_deleted" | "deferred" | "address_refused" | "message_refused" | "bounced" | "delivery_unknown";
            /** Format: date-time */
            sentAt: string | null;
            /** Format: date-time */
            respondedAt: string | null;
            /** Format: date-time */
            unsubscribedAt: string | null;
            /** Format: uuid */
            followUpActivityId: string | null;
        };
        CampaignMemberPage: {
            items: components["schemas"]["CampaignMember"][];
            nextCursor: string | null;
        };
        CampaignPreview: {
            /** Format: uuid */
            contactId: string;
            name: string;
            email: string;
            subject: string;
            /** @description Sanitized, with the footer. */
            html: string;
            /** @description The merge fields that had neither a value nor a fallback. */
            emptyFields: string[];
        };
        Connection: {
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
            fromType: components["schemas"]["ConnectionEndType"];
            /** Format: uuid */
            fromId: string;
            /** @example contact */
            toType: components["schemas"]["ConnectionEndType"];
            /** Format: uuid */
            toId: string;
            /** @description What `from` is to `to`, such as supplier. Any other text reads the same from both ends. */
            kind: string;
            note: string;
        };
        ConnectionPage: {
            items: (components["schemas"]["Connection"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        ConnectionCreate: {
            /** Format: uuid */
            id?: string;
            fromType: components["schemas"]["ConnectionEndType"];
            /** Format: uuid */
            fromId: string;
            /** @example contact */
            toType: components["schemas"]["ConnectionEndType"];
            /** Format: uuid */
            toId: string;
            /** @description What `from` is to `to`, such as supplier. Any other text reads the same from both ends. */
            kind: string;
            note?: string | null;
        };
        ConnectionPatch: {
            /** Format: date-time */
            updatedAt: string;
            fromType?: components["schemas"]["ConnectionEndType"];
            /** Format: uuid */
            fromId?: string;
            /** @example contact */
            toType?: components["schemas"]["ConnectionEndType"];
            /** Format: uuid */
            toId?: string;
            /** @description What `from` is to `to`, such as supplier. Any other text reads the same from both ends. */
            kind?: string;
            note?: string | null;
        };
        /** @enum {string} */
        ConnectionEndType: "org" | "contact";
        /** @description An archived e-mail or a letter. POST registers a letter, or a mail that was sent from another program. Of a mail that was archived or sent by the server, only the links and the status can be changed. */
        Correspondence: {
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
            /** @enum {string} */
            direction: "in" | "out";
            /** @enum {string} */
            channel: "email" | "letter";
            /** @enum {string} */
            readonly kind: "personal" | "automatic" | "bounce" | "delay" | "bulk";
            /**
             * @description A mail in review becomes archived when it is linked to a record.
             * @enum {string}
             */
            status: "archived" | "review" | "dismissed";
            /** @enum {string} */
            readonly source: "manual" | "server" | "file" | "archive_mailbox" | "personal_mailbox";
            subject: string;
            /** @description Plain text; left out of a pull and a search. */
            body?: string;
            readonly snippet: string;
            from: string;
            readonly fromName: string;
            to: string[];
            cc: string[];
            readonly replyTo: string[];
            /** Format: date-time */
            sentAt: string;
            /** @description The mail has no date, so sentAt is the time of archiving. */
            readonly isDateMissing: boolean;
            /**
             * Format: uuid
             * @description The colleague whose mail it is.
             */
            readonly userId: string | null;
            /**
             * Format: uuid
             * @description The first of contactIds.
             */
            contactId: string | null;
            contactIds: string[];
            /** Format: uuid */
            organizationId: string | null;
            /** Format: uuid */
            saleId: string | null;
            /** Format: uuid */
            readonly campaignId: string | null;
            /**
             * Format: uuid
             * @description The original file or the scan of a letter.
             */
            documentId: string | null;
            /** @description Orders a search newest first. */
            readonly sortKey: string;
            /** Format: uuid */
            readonly threadId: string;
            readonly attachments: components["schemas"]["CorrespondenceAttachment"][];
            readonly deliveryStatuses: {
                recipient: string;
                action: string;
                status: string;
            }[];
            /** @description Only in the answer to a file that had been archived before. */
            readonly isDuplicate?: boolean;
        };
        CorrespondencePage: {
            items: (components["schemas"]["Correspondence"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        CorrespondenceCreate: {
            /** Format: uuid */
            id?: string;
            /** @enum {string} */
            direction?: "in" | "out";
            /** @enum {string} */
            channel?: "email" | "letter";
            /**
             * @description A mail in review becomes archived when it is linked to a record.
             * @enum {string}
             */
            status?: "archived" | "review" | "dismissed";
            subject?: string | null;
            /** @description Plain text; left out of a pull and a search. */
            body?: string | null;
            from?: string | null;
            to?: string[] | null;
            cc?: string[] | null;
            /** Format: date-time */
            sentAt?: string;
            /**
             * Format: uuid
             * @description The first of contactIds.
             */
            contactId?: string | null;
            contactIds?: string[] | null;
            /** Format: uuid */
            organizationId?: string | null;
            /** Format: uuid */
            saleId?: string | null;
            /**
             * Format: uuid
             * @description The original file or the scan of a letter.
             */
            documentId?: string | null;
        };
        CorrespondencePatch: {
            /** Format: date-time */
            updatedAt: string;
            /** @enum {string} */
            direction?: "in" | "out";
            /**
             * @description A mail in review becomes archived when it is linked to a record.
             * @enum {string}
             */
            status?: "archived" | "review" | "dismissed";
            subject?: string | null;
            /** @description Plain text; left out of a pull and a search. */
            body?: string | null;
            /** Format: date-time */
            sentAt?: string;
            /**
             * Format: uuid
             * @description The first of contactIds.
             */
            contactId?: string | null;
            contactIds?: string[] | null;
            /** Format: uuid */
            organizationId?: string | null;
            /** Format: uuid */
            saleId?: string | null;
            /**
             * Format: uuid
             * @description The original file or the scan of a letter.
             */
            documentId?: string | null;
        };
        /** @description An address of a contact that a mail server reported as unusable. */
        Bounce: {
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
            readonly email: string;
            /** Format: uuid */
            readonly contactId: string;
            /** Format: date-time */
            readonly bouncedAt: string;
            /** @description A user has said whether the person has left. */
            isAnswered: boolean;
        };
        BouncePage: {
            items: (components["schemas"]["Bounce"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        BouncePatch: {
            /** Format: date-time */
            updatedAt: string;
            /** @description A user has said whether the person has left. */
            isAnswered?: boolean;
        };
        CorrespondenceAttachment: {
            /** Format: uuid */
            documentId: string;
            name: string;
            mimeType: string;
            sizeBytes: number;
            /** @description An image that the HTML shows. */
            isInline: boolean;
            isMessage: boolean;
        };
        CorrespondenceContent: {
            subject: string;
            from: string;
            text: string;
            /** @description The earlier messages that follow text. */
            quotedText: string;
            /** @description Sanitized. A remote image has data-remote-src in place of src. */
            html: string;
            hasRemoteImages: boolean;
        };
        /** @description The file fields describe the newest version. */
        Document: {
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
            title: string;
            category: string;
            linkedType: components["schemas"]["DocumentLinkedType"];
            /** Format: uuid */
            linkedId: string;
            readonly version: number;
            readonly fileName: string;
            readonly mimeType: string;
            readonly sizeBytes: number;
            /** Format: uuid */
            readonly uploadedBy: string | null;
            /** Format: date-time */
            readonly uploadedAt: string;
            /** @description Oldest first. */
            readonly previousVersions: components["schemas"]["DocumentVersion"][];
        };
        DocumentPage: {
            items: (components["schemas"]["Document"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        DocumentPatch: {
            /** Format: date-time */
            updatedAt: string;
            title?: string;
            category?: string | null;
            linkedType?: components["schemas"]["DocumentLinkedType"];
            /** Format: uuid */
            linkedId?: string;
        };
        /**
         * @description Only the server links a document to correspondence.
         * @enum {string}
         */
        DocumentLinkedType: "org" | "contact" | "sale" | "correspondence";
        DocumentVersion: {
            version: number;
            fileName: string;
            mimeType: string;
            sizeBytes: number;
            /** Format: uuid */
            uploadedBy: string | null;
            /** Format: date-time */
            uploadedAt: string;
        };
        DownloadLink: {
            url: string;
            /** Format: date-time */
            expiresAt: string;
            fileName: string;
            mimeType: string;
        };
        Employment: {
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
            /** Format: uuid */
            contactId: string;
            /** Format: uuid */
            organizationId: string;
            roleTitle: string;
            /**
             * Format: date
             * @description Null when unknown.
             */
            startDate: string | null;
            /** Format: date */
            endDate: string | null;
            /** @description Demotes the contact's other employments. A past employment is saved as false. */
            isPrimary: boolean;
        };
        EmploymentPage: {
            items: (components["schemas"]["Employment"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        EmploymentCreate: {
            /** Format: uuid */
            id?: string;
            /** Format: uuid */
            contactId: string;
            /** Format: uuid */
            organizationId: string;
            roleTitle?: string | null;
            /**
             * Format: date
             * @description Null when unknown.
             */
            startDate: string | null;
            /** Format: date */
            endDate?: string | null;
            /** @description Demotes the contact's other employments. A past employment is saved as false. */
            isPrimary?: boolean;
        };
        EmploymentPatch: {
            /** Format: date-time */
            updatedAt: string;
            /** Format: uuid */
            organizationId?: string;
            roleTitle?: string | null;
            /**
             * Format: date
             * @description Null when unknown.
             */
            startDate?: string | null;
            /** Format: date */
            endDate?: string | null;
            /** @description Demotes the contact's other employments. A past employment is saved as false. */
            isPrimary?: boolean;
        };
        JobChange: {
            endedEmployment?: {
                /** Format: uuid */
                id: string;
                /** Format: date */
                endDate: string;
            };
            /** @description Becomes primary unless the contact keeps another primary employment. */
            newEmployment?: {
                /** Format: uuid */
                id: string;
                /** Format: uuid */
                organizationId: string;
                roleTitle?: string;
                /** Format: date */
                startDate: string;
            };
            /**
             * Format: uuid
             * @description The job suggestion to accept.
             */
            suggestionId?: string;
            moveEmailToOther?: boolean;
            newEmail?: string;
            /** @description Starts at the organization of endedEmployment. */
            successor?: {
                /** Format: uuid */
                employmentId: string;
                /** Format: uuid */
                contactId: string;
                roleTitle?: string;
                /** Format: date */
                startDate: string;
            };
            /** @description A call of 15 minutes with the contact, at the new organization. */
            call?: {
                /** Format: uuid */
                id: string;
                subject: string;
                /** Format: date-time */
                startAt: string;
            };
        };
        /** @description Has either `selection` or `table`. The format vcf needs a selection of contacts. */
        ExportRequest: {
            /** @enum {string} */
            format: "xlsx" | "csv" | "vcf";
            /** @description Names the file and its sheet. */
            name: string;
            selection?: components["schemas"]["QuerySelection"];
            table?: components["schemas"]["ExportTable"];
        };
        ExportTable: {
            columns: components["schemas"]["ExportColumn"][];
            /** @description Numbers have a decimal point, a percent is 40 for 40%, dates are YYYY-MM-DD. */
            rows: string[][];
        };
        ExportColumn: {
            header: string;
            /** @enum {string} */
            type: "text" | "number" | "money" | "percent" | "date" | "dateTime";
        };
        LiveLink: {
            /** Format: uuid */
            id: string;
            /**
             * Format: uuid
             * @description Null for the calendar.
             */
            queryId: string | null;
            url: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            lastUsedAt: string | null;
        };
        /** @description A button on every record of one type that opens it in another system. */
        ExternalLink: {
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
            name: string;
            /**
             * @description An http or https URL with `{{field}}` tokens after its host.
             * @example https://erp.example/customers/{{id}}
             */
            urlTemplate: string;
            /** @enum {string} */
            appliesTo: "org" | "contact" | "sale";
        };
        ExternalLinkPage: {
            items: (components["schemas"]["ExternalLink"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        ExternalLinkCreate: {
            /** Format: uuid */
            id?: string;
            name: string;
            /**
             * @description An http or https URL with `{{field}}` tokens after its host.
             * @example https://erp.example/customers/{{id}}
             */
            urlTemplate: string;
            /** @enum {string} */
            appliesTo: "org" | "contact" | "sale";
        };
        ExternalLinkPatch: {
            /** Format: date-time */
            updatedAt: string;
            name?: string;
            /**
             * @description An http or https URL with `{{field}}` tokens after its host.
             * @example https://erp.example/customers/{{id}}
             */
            urlTemplate?: string;
            /** @enum {string} */
            appliesTo?: "org" | "contact" | "sale";
        };
        /** @description Something that we gave to a contact or received from them. */
        Favour: {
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
            /** Format: uuid */
            contactId: string;
            /** @enum {string} */
            direction: "given" | "received";
            description: string;
            /** Format: date */
            date: string;
            /** @description In the workspace's currency. */
            value: string | null;
        };
        FavourPage: {
            items: (components["schemas"]["Favour"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        FavourCreate: {
            /** Format: uuid */
            id?: string;
            /** Format: uuid */
            contactId: string;
            /** @enum {string} */
            direction: "given" | "received";
            description: string;
            /** Format: date */
            date: string;
            /** @description In the workspace's currency. */
            value?: string | null;
        };
        FavourPatch: {
            /** Format: date-time */
            updatedAt: string;
            /** Format: uuid */
            contactId?: string;
            /** @enum {string} */
            direction?: "given" | "received";
            description?: string;
            /** Format: date */
            date?: string;
            /** @description In the workspace's currency. */
            value?: string | null;
        };
        /** @description A followed feed of one contact or one organization. */
        Feed: {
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
            /** Format: uuid */
            contactId: string | null;
            /** Format: uuid */
            organizationId: string | null;
            /** @description A feed, a page that links to one, or a Mastodon, Bluesky or YouTube profile. */
            url: string;
            /** @description A key of socialUrls. */
            readonly network: string;
            readonly title: string;
            /** @enum {string} */
            readonly status: "pending" | "active" | "failing" | "dead";
            /** @description Why the last fetch failed. */
            readonly statusMessage: string;
            /** Format: date-time */
            readonly failingSince: string | null;
        };
        FeedPage: {
            items: (components["schemas"]["Feed"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        FeedCreate: {
            /** Format: uuid */
            id?: string;
            /** Format: uuid */
            contactId?: string | null;
            /** Format: uuid */
            organizationId?: string | null;
            /** @description A feed, a page that links to one, or a Mastodon, Bluesky or YouTube profile. */
            url: string;
        };
        /** @description A recent item of a feed, as plain text. */
        Post: {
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
            /** Format: uuid */
            readonly feedId: string;
            readonly title: string;
            readonly text: string;
            /** @description Empty or an http(s) URL. */
            readonly url: string;
            /** Format: date-time */
            readonly publishedAt: string;
        };
        PostPage: {
            items: (components["schemas"]["Post"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        /** @enum {string} */
        HistoryEntity: "contacts" | "organizations" | "sales" | "proposals" | "activities" | "campaigns" | "documents" | "correspondence";
        HistoryPage: {
            items: components["schemas"]["HistoryEntry"][];
            nextCursor: string | null;
        };
        HistoryEntry: {
            id: string;
            entity: string;
            /** @enum {string} */
            action: "create" | "update" | "delete" | "restore" | "merge";
            /**
             * Format: uuid
             * @description Null for a change that the server made by itself.
             */
            changedBy: string | null;
            /** Format: date-time */
            changedAt: string;
            /** @description The `old` and `new` value of each changed field. A merge has the other name as the old `mergedRecord`. */
            fields: {
                [key: string]: {
                    [key: string]: unknown;
                };
            };
            /** @description The record with the values that its editable fields had after this change. */
            record: {
                [key: string]: unknown;
            };
        };
        /** @enum {string} */
        ImportEntity: "contact" | "org" | "sale";
        /** @description The field key of each imported column, by header. */
        ImportMapping: {
            [key: string]: string;
        };
        ImportOptions: {
            /** @enum {string} */
            encoding?: "windows-1250" | "windows-1251" | "windows-1252" | "windows-1253" | "windows-1254" | "windows-1257" | "macintosh";
            sheetName?: string;
            /** @enum {string} */
            dateOrder?: "dayFirst" | "monthFirst";
            /** @enum {string} */
            decimalSeparator?: "point" | "comma";
            /**
             * Format: uuid
             * @description Added to every imported record.
             */
            labelId?: string;
        };
        ImportSettings: {
            entity?: components["schemas"]["ImportEntity"];
            mapping?: components["schemas"]["ImportMapping"];
            options?: components["schemas"]["ImportOptions"];
        };
        ImportRowError: {
            /** @description The row number or the position of a vCard. */
            row: number;
            reason: string;
        };
        /** @description A value that was left out of rows that were imported. */
        ImportWarning: {
            message: string;
            firstRow: number;
            rowCount: number;
        };
        ImportJob: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            entity: components["schemas"]["ImportEntity"];
            fileName: string;
            /** @description False once the uploaded file has expired. */
            hasFile: boolean;
            mapping: components["schemas"]["ImportMapping"];
            options: components["schemas"]["ImportOptions"];
            /** @enum {string} */
            status: "pending" | "running" | "done" | "failed";
            /** @description Why a failed import stopped. */
            message: string;
            rowCount: number;
            created: number;
            updated: number;
            skipped: number;
            errors: components["schemas"]["ImportRowError"][];
            warnings: components["schemas"]["ImportWarning"][];
            /** Format: date-time */
            createdAt: string;
            preview?: components["schemas"]["ImportPreview"];
        };
        /** @description Present in the responses of the upload and of the preview. */
        ImportPreview: {
            fields: components["schemas"]["ImportField"][];
            columns: components["schemas"]["ImportColumn"][];
            questions: components["schemas"]["ImportQuestion"][];
            sheetNames: string[];
            sheetName: string;
            encoding: string;
            /** @description A value that depends on an encoding that is not Unicode, or empty. */
            encodingSample: string;
            footerRowCount: number;
            rows: components["schemas"]["ImportPreviewRow"][];
            created: number;
            updated: number;
            skipped: number;
            /** @description Created for contacts or sales. */
            newOrganizationCount: number;
            errors: components["schemas"]["ImportRowError"][];
            warnings: components["schemas"]["ImportWarning"][];
        };
        ImportField: {
            key: string;
            label: string;
            kind: string;
        };
        ImportColumn: {
            header: string;
            sampleValues: string[];
        };
        /** @description An ambiguity that the option of this name must settle before the import runs. */
        ImportQuestion: {
            /** @enum {string} */
            option: "dateOrder" | "decimalSeparator";
            header: string;
            value: string;
        };
        ImportPreviewRow: {
            row: number;
            /** @enum {string} */
            outcome: "created" | "updated" | "skipped";
            reason: string;
            /** @description The values as they are stored, by field key. */
            values: {
                [key: string]: string;
            };
        };
        Invitation: {
            /** Format: uuid */
            id: string;
            email: string;
            name: string;
            role: components["schemas"]["UserRole"];
            /** Format: uuid */
            invitedBy: string;
            /** Format: date-time */
            sentAt: string;
            /** Format: date-time */
            expiresAt: string;
        };
        InvitationPreview: {
            email: string;
            name: string;
            role: components["schemas"]["UserRole"];
            workspaceName: string;
        };
        Job: {
            /** Format: uuid */
            id: string;
            kind: string;
            title: string;
            /** @enum {string} */
            status: "pending" | "running" | "done" | "failed";
            completedCount: number;
            /** @description 0 while the amount of work is unknown. */
            totalCount: number;
            result: {
                [key: string]: unknown;
            };
            /** @description A summary, or the reason of a failure, for users. */
            message: string;
            file: {
                fileName: string;
                mimeType: string;
                /** Format: int64 */
                sizeBytes: number;
            } | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            finishedAt: string | null;
        };
        /** @description A job on LinkedIn that differs from the contact's current employments. */
        JobSuggestion: {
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
            /** Format: uuid */
            readonly contactId: string;
            readonly company: string;
            readonly position: string;
            /**
             * Format: uuid
             * @description The organization of that name, if there was one.
             */
            readonly organizationId: string | null;
            /** @enum {string} */
            status: "open" | "accepted" | "dismissed";
        };
        JobSuggestionPage: {
            items: (components["schemas"]["JobSuggestion"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        JobSuggestionPatch: {
            /** Format: date-time */
            updatedAt: string;
            /** @enum {string} */
            status?: "open" | "accepted" | "dismissed";
        };
        LinkedInConnection: {
            firstName: string;
            lastName: string;
            profileUrl: string;
            email: string;
            company: string;
            position: string;
            /** Format: date */
            connectedOn?: string;
        };
        LinkedInCandidate: {
            /** Format: uuid */
            contactId: string;
            name: string;
            roleTitle: string;
            organizationName: string;
            /** @description The caller is already listed as knowing them. */
            isKnown: boolean;
            /** @description Linking would add a job suggestion. */
            hasJobChange: boolean;
        };
        LinkedInPerson: {
            connection: components["schemas"]["LinkedInConnection"];
            /**
             * @description What is equal. A name alone is a possible match, and none is a new person.
             * @enum {string}
             */
            match: "profile" | "email" | "nameAndCompany" | "name" | "none";
            candidates: components["schemas"]["LinkedInCandidate"][];
        };
        LinkedInReview: {
            people: components["schemas"]["LinkedInPerson"][];
            /** @description Rows that LinkedIn exported without a name. */
            unnamedCount: number;
            warnings: string[];
        };
        LinkedInChoice: {
            connection: components["schemas"]["LinkedInConnection"];
            /**
             * Format: uuid
             * @description The contact to link. Without it, a contact is created unless one matches.
             */
            contactId?: string;
        };
        LinkedInImport: {
            choices: components["schemas"]["LinkedInChoice"][];
            /**
             * @description other stores an address among otherEmails, which get no mailings.
             * @enum {string}
             */
            emailUse: "none" | "other" | "main";
            /** @description For the employers of new contacts. */
            createsOrganizations: boolean;
            /** @description The labels of new contacts. */
            labelIds?: string[];
        };
        LinkedInImportResult: {
            contactCount: number;
            organizationCount: number;
            acquaintanceCount: number;
            suggestionCount: number;
            /** @description Choices whose contact no longer exists. */
            skippedCount: number;
        };
        /** @enum {string} */
        MailboxKind: "personal" | "archive";
        /** @enum {string} */
        MailboxSecurity: "tls" | "starttls";
        MailboxAccount: {
            address: string;
            host: string;
            port: number;
            security: components["schemas"]["MailboxSecurity"];
            username: string;
            /** @description Also archives the inbox and sent mail that involves a contact. */
            archivesKnownContacts?: boolean;
            /** @description May be omitted while host, port and username stay as stored. */
            password?: string;
        };
        Mailbox: {
            address: string;
            host: string;
            port: number;
            security: components["schemas"]["MailboxSecurity"];
            username: string;
            /** @description Also archives the inbox and sent mail that involves a contact. */
            archivesKnownContacts?: boolean;
            /** Format: date-time */
            lastSyncAt?: string;
            lastError: string;
            /** @description Messages that were too large or unreadable. */
            skippedCount: number;
        };
        MailboxSettings: {
            personal?: components["schemas"]["Mailbox"];
            archive?: components["schemas"]["Mailbox"];
            /** @description The caller's secret address; empty until an archive mailbox is connected. */
            archiveAddress: string;
        };
        DistinctPair: {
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
            recordType: components["schemas"]["ConnectionEndType"];
            /** Format: uuid */
            firstId: string;
            /** Format: uuid */
            secondId: string;
        };
        DistinctPairPage: {
            items: (components["schemas"]["DistinctPair"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        DistinctPairCreate: {
            /** Format: uuid */
            id?: string;
            recordType: components["schemas"]["ConnectionEndType"];
            /** Format: uuid */
            firstId: string;
            /** Format: uuid */
            secondId: string;
        };
        MergeRequest: {
            /**
             * Format: uuid
             * @description May be a deleted record.
             */
            mergedId: string;
            /** Format: date-time */
            keptUpdatedAt: string;
            /** Format: date-time */
            mergedUpdatedAt: string;
            /** @description The preview's choices for which the merged record's value wins. */
            takenFields?: string[];
        };
        MergePreview: {
            kept: {
                [key: string]: unknown;
            };
            merged: {
                [key: string]: unknown;
            };
            /** @description The fields that both records fill differently. `address` stands for the whole address, and `socialUrls.linkedin` for one profile. */
            choices: string[];
            /** @description The fields in which the kept record gains something without a choice. */
            additions: string[];
            /** @description The number of rows that refer to the merged record, by table name. */
            moveCounts: {
                [key: string]: number;
            };
            /** @description Why the caller cannot merge these two this way round, or empty. */
            refusal: string;
        };
        /** @description One entry in the caller's inbox. */
        Notification: {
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
            /** Format: uuid */
            readonly userId: string;
            /** @description Such as assigned or job_failed. */
            readonly kind: string;
            readonly title: string;
            readonly body: string;
            /** @description An entity name, or jobs. */
            readonly refType: string;
            /**
             * Format: uuid
             * @description Null when the notification is about several records.
             */
            readonly refId: string | null;
            /** Format: date-time */
            readonly readAt: string | null;
        };
        NotificationPage: {
            items: (components["schemas"]["Notification"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        /** @description Creating one sends it, once. It is private to its sender, and keeps its content until it has been sent. The archived copy is the Correspondence with the same id. */
        OutgoingMail: {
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
            to: string[];
            cc: string[];
            bcc: string[];
            subject: string;
            /** @description HTML; merge fields are filled in. */
            body: string;
            attachments: components["schemas"]["OutgoingMailAttachment"][];
            /**
             * Format: uuid
             * @description The correspondence that is answered and quoted.
             */
            parentId: string | null;
            isForward: boolean;
            /** Format: uuid */
            contactId: string | null;
            /** Format: uuid */
            organizationId: string | null;
            /** Format: uuid */
            saleId: string | null;
            /** @enum {string} */
            readonly status: "queued" | "sending" | "sent" | "failed";
            readonly failureReason: string;
        };
        OutgoingMailPage: {
            items: (components["schemas"]["OutgoingMail"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        OutgoingMailCreate: {
            /** Format: uuid */
            id?: string;
            to: string[];
            cc?: string[] | null;
            bcc?: string[] | null;
            subject?: string | null;
            /** @description HTML; merge fields are filled in. */
            body?: string | null;
            attachments?: components["schemas"]["OutgoingMailAttachment"][] | null;
            /**
             * Format: uuid
             * @description The correspondence that is answered and quoted.
             */
            parentId?: string | null;
            isForward?: boolean;
            /** Format: uuid */
            contactId?: string | null;
            /** Format: uuid */
            organizationId?: string | null;
            /** Format: uuid */
            saleId?: string | null;
        };
        /** @description Private to its user, whose id it has. */
        MailSignature: {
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
            /** @description HTML. */
            body: string;
        };
        MailSignaturePage: {
            items: (components["schemas"]["MailSignature"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        MailSignatureCreate: {
            /** Format: uuid */
            id?: string;
            /** @description HTML. */
            body?: string | null;
        };
        MailSignaturePatch: {
            /** Format: date-time */
            updatedAt: string;
            /** @description HTML. */
            body?: string | null;
        };
        /** @description The server sets name, mimeType and sizeBytes from the stored file. */
        OutgoingMailAttachment: {
            /**
             * Format: uuid
             * @description Of an upload or of a document.
             */
            id: string;
            isUpload: boolean;
            name?: string;
            mimeType?: string;
            /** Format: int64 */
            sizeBytes?: number;
        };
        PrintoutRequest: {
            /** @enum {string} */
            kind: "label" | "letter";
            selection: components["schemas"]["QuerySelection"];
            /**
             * Format: uuid
             * @description Required for letters. A label without one has the name and the address.
             */
            templateId?: string;
            /**
             * @description Which address of a contact to use; `work` when omitted.
             * @enum {string}
             */
            addressSource?: "work" | "own";
            /** @description Uses the other address of a contact who lacks that of addressSource. */
            usesOtherAddress?: boolean;
            /**
             * @description The label sheet; L7160 when omitted.
             * @enum {string}
             */
            sheet?: "L7160" | "L7163" | "L7159" | "5160" | "5163";
            /** @description The first free label of the first sheet, counted row by row from 1. */
            startPosition?: number;
            /**
             * @description The side of the envelope's window; `left` when omitted.
             * @enum {string}
             */
            windowSide?: "left" | "right";
            /** @description Renders only the first letter or the first sheet, and archives nothing. */
            isPreview?: boolean;
        };
        PrintoutCheck: {
            printableCount: number;
            skippedCount: number;
            /** @description The first 500, by name. */
            skipped: components["schemas"]["PrintoutSkip"][];
            /** @description The first label, or the address of the first letter. */
            sampleLines: string[];
        };
        PrintoutSkip: {
            /** @enum {string} */
            entity: "contact" | "org" | "sale";
            /** Format: uuid */
            id: string;
            name: string;
            /** @enum {string} */
            reason: "no_address" | "unsupported_script";
        };
        /** @description The erasure of one person, by createdBy at createdAt. Erased records leave no tombstone, so a client that keeps a copy must remove those in recordIds. */
        Erasure: {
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
            /** @description The ids of the erased records, by entity name. */
            readonly recordIds: {
                [key: string]: string[];
            };
            /** @description Whether a hash of the person's addresses keeps their opt-out. */
            readonly hasOptOut: boolean;
        };
        ErasurePage: {
            items: (components["schemas"]["Erasure"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        Person: {
            /** Format: uuid */
            id: string;
            name: string;
            email: string;
            isDeleted: boolean;
        };
        PersonalData: {
            person: components["schemas"]["Person"];
            hasOptOut: boolean;
            /** @description The categories that hold at least one record. */
            categories: components["schemas"]["PersonalDataCategory"][];
            /** @description Names, addresses and numbers that an erasure removes from other records' text. */
            identifiers: string[];
            /** @description Those that it leaves, because another contact, organization or user has them. */
            sharedIdentifiers: string[];
        };
        PersonalDataCategory: {
            name: string;
            title: string;
            count: number;
            /** @description False if the records stay and only lose the person. */
            isErased: boolean;
        };
        /** @description An item of the price list. Its price is before tax, in the base currency. */
        Product: {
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
            name: string;
            description: string;
            unit: string;
            unitPrice: components["schemas"]["SaleDecimal"];
            taxRate: string;
        };
        ProductPage: {
            items: (components["schemas"]["Product"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        ProductCreate: {
            /** Format: uuid */
            id?: string;
            name: string;
            description?: string | null;
            unit?: string | null;
            unitPrice: components["schemas"]["SaleDecimal"];
            taxRate?: string;
        };
        ProductPatch: {
            /** Format: date-time */
            updatedAt: string;
            name?: string;
            description?: string | null;
            unit?: string | null;
            unitPrice?: components["schemas"]["SaleDecimal"];
            taxRate?: string;
        };
        /** @description One version of the proposal for a sale. Saving a draft makes its subtotal the sale's amount. Any other status is frozen. */
        Proposal: {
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
            /** Format: uuid */
            saleId: string;
            /** @description The sale's when omitted. */
            currency: string;
            introduction: string;
            terms: string;
            /**
             * Format: date
             * @description Null in a draft means 30 days after it is sent.
             */
            validUntil: string | null;
            lines: {
                name: string;
                description?: string;
                unit?: string;
                quantity: components["schemas"]["SaleDecimal"];
                unitPrice: components["schemas"]["SaleDecimal"];
                discountPercent?: string;
                taxRate?: string;
            }[];
            /** @description Shared by all versions for one sale. */
            readonly number: string;
            readonly version: number;
            /** @enum {string} */
            readonly status: "draft" | "sent" | "superseded" | "accepted";
            readonly subtotal: string;
            readonly total: string;
            /** Format: date-time */
            readonly sentAt: string | null;
            /**
             * Format: uuid
             * @description The PDF that is stored on the sale. Editing a draft deletes it.
             */
            readonly documentId: string | null;
        };
        ProposalPage: {
            items: (components["schemas"]["Proposal"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        ProposalCreate: {
            /** Format: uuid */
            id?: string;
            /** Format: uuid */
            saleId: string;
            /** @description The sale's when omitted. */
            currency?: string;
            introduction?: string | null;
            terms?: string | null;
            /**
             * Format: date
             * @description Null in a draft means 30 days after it is sent.
             */
            validUntil?: string | null;
            lines: {
                name: string;
                description?: string;
                unit?: string;
                quantity: components["schemas"]["SaleDecimal"];
                unitPrice: components["schemas"]["SaleDecimal"];
                discountPercent?: string;
                taxRate?: string;
            }[];
        };
        ProposalPatch: {
            /** Format: date-time */
            updatedAt: string;
            /** @description The sale's when omitted. */
            currency?: string;
            introduction?: string | null;
            terms?: string | null;
            /**
             * Format: date
             * @description Null in a draft means 30 days after it is sent.
             */
            validUntil?: string | null;
            lines?: {
                name: string;
                description?: string;
                unit?: string;
                quantity: components["schemas"]["SaleDecimal"];
                unitPrice: components["schemas"]["SaleDecimal"];
                discountPercent?: string;
                taxRate?: string;
            }[];
        };
        Query: {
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
            name: string;
            /** @enum {string} */
            entity: "org" | "contact" | "sale";
            criteria: components["schemas"]["QueryCriterion"][];
            /**
             * Format: uuid
             * @description The caller when omitted.
             */
            ownerId: string;
            /** @description Whether colleagues see the query. */
            shared: boolean;
        };
        QueryPage: {
            items: (components["schemas"]["Query"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        QueryCreate: {
            /** Format: uuid */
            id?: string;
            name: string;
            /** @enum {string} */
            entity: "org" | "contact" | "sale";
            criteria?: components["schemas"]["QueryCriterion"][] | null;
            /**
             * Format: uuid
             * @description The caller when omitted.
             */
            ownerId?: string;
            /** @description Whether colleagues see the query. */
            shared?: boolean;
        };
        QueryPatch: {
            /** Format: date-time */
            updatedAt: string;
            name?: string;
            criteria?: components["schemas"]["QueryCriterion"][] | null;
            /**
             * Format: uuid
             * @description The caller when omitted.
             */
            ownerId?: string;
            /** @description Whether colleagues see the query. */
            shared?: boolean;
        };
        /** @description docs/reference/queries.md lists the fields and their operators. */
        QueryCriterion: {
            field: string;
            op: string;
            /** @description A text, number or boolean, or a list of them. */
            value?: unknown;
        };
        /** @description The records of the saved query `queryId`, or else those of `entity`, narrowed by `criteria` and by `ids` where these are given. */
        QuerySelection: {
            /** Format: uuid */
            queryId?: string;
            /** @enum {string} */
            entity?: "org" | "contact" | "sale" | "activity";
            criteria?: components["schemas"]["QueryCriterion"][];
            ids?: string[];
        };
        QueryResultPage: {
            items: (components["schemas"]["Contact"] | components["schemas"]["Organization"] | components["schemas"]["Sale"])[];
            nextCursor: string | null;
            totalCount: number;
        };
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
            /** @description Stored in lower case. */
            email: string;
            phone: string;
            address: string;
            postcode: string;
            city: string;
            region: string;
            /** @description An ISO 3166-1 alpha-2 code. */
            country: string;
            lat: number | null;
            lng: number | null;
            /** @description True once a client has set lat and lng, until the address changes. Send false to geocode again. */
            hasManualPin: boolean;
            /** @description Profile URLs by network name. */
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
            /** @description The name in lower case without accents. */
            readonly sortKey: string;
            otherEmails: string[];
            mobilePhone: string;
            attentionThresholdDays: number | null;
            optOut: boolean;
            /** Format: date-time */
            readonly optOutAt: string | null;
            /** @description How the opt-out came about, such as manual, unsubscribe or import. */
            readonly optOutSource: string;
            /** Format: date-time */
            readonly lastActivityAt: string | null;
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
            /** @description Stored in lower case. */
            email?: string | null;
            phone?: string | null;
            address?: string | null;
            postcode?: string | null;
            city?: string | null;
            region?: string | null;
            /** @description An ISO 3166-1 alpha-2 code. */
            country?: string | null;
            lat?: number | null;
            lng?: number | null;
            /** @description True once a client has set lat and lng, until the address changes. Send false to geocode again. */
            hasManualPin?: boolean;
            /** @description Profile URLs by network name. */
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
            otherEmails?: string[] | null;
            mobilePhone?: string | null;
            attentionThresholdDays?: number | null;
            optOut?: boolean;
        };
        ContactPatch: {
            /** Format: date-time */
            updatedAt: string;
            salutation?: string | null;
            firstName?: string | null;
            lastName?: string;
            /** @description Stored in lower case. */
            email?: string | null;
            phone?: string | null;
            address?: string | null;
            postcode?: string | null;
            city?: string | null;
            region?: string | null;
            /** @description An ISO 3166-1 alpha-2 code. */
            country?: string | null;
            lat?: number | null;
            lng?: number | null;
            /** @description True once a client has set lat and lng, until the address changes. Send false to geocode again. */
            hasManualPin?: boolean;
            /** @description Profile URLs by network name. */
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
            otherEmails?: string[] | null;
            mobilePhone?: string | null;
            attentionThresholdDays?: number | null;
            optOut?: boolean;
        };
        Organization: {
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
            name: string;
            regNo: string;
            website: string;
            /**
             * Format: uuid
             * @description Only an admin sets it.
             */
            parentId: string | null;
            /** @description Stored in lower case. */
            email: string;
            phone: string;
            address: string;
            postcode: string;
            city: string;
            region: string;
            /** @description An ISO 3166-1 alpha-2 code. */
            country: string;
            lat: number | null;
            lng: number | null;
            /** @description True once a client has set lat and lng, until the address changes. Send false to geocode again. */
            hasManualPin: boolean;
            /** @description Profile URLs by network name. */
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
            /** @description The name in lower case without accents. */
            readonly sortKey: string;
        };
        OrganizationPage: {
            items: (components["schemas"]["Organization"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        OrganizationCreate: {
            /** Format: uuid */
            id?: string;
            name: string;
            regNo?: string | null;
            website?: string | null;
            /**
             * Format: uuid
             * @description Only an admin sets it.
             */
            parentId?: string | null;
            /** @description Stored in lower case. */
            email?: string | null;
            phone?: string | null;
            address?: string | null;
            postcode?: string | null;
            city?: string | null;
            region?: string | null;
            /** @description An ISO 3166-1 alpha-2 code. */
            country?: string | null;
            lat?: number | null;
            lng?: number | null;
            /** @description True once a client has set lat and lng, until the address changes. Send false to geocode again. */
            hasManualPin?: boolean;
            /** @description Profile URLs by network name. */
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
        };
        OrganizationPatch: {
            /** Format: date-time */
            updatedAt: string;
            name?: string;
            regNo?: string | null;
            website?: string | null;
            /**
             * Format: uuid
             * @description Only an admin sets it.
             */
            parentId?: string | null;
            /** @description Stored in lower case. */
            email?: string | null;
            phone?: string | null;
            address?: string | null;
            postcode?: string | null;
            city?: string | null;
            region?: string | null;
            /** @description An ISO 3166-1 alpha-2 code. */
            country?: string | null;
            lat?: number | null;
            lng?: number | null;
            /** @description True once a client has set lat and lng, until the address changes. Send false to geocode again. */
            hasManualPin?: boolean;
            /** @description Profile URLs by network name. */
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
        };
        Label: {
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
            name: string;
            color: components["schemas"]["Tone"];
        };
        LabelPage: {
            items: (components["schemas"]["Label"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        LabelCreate: {
            /** Format: uuid */
            id?: string;
            name: string;
            color?: components["schemas"]["Tone"];
        };
        LabelPatch: {
            /** Format: date-time */
            updatedAt: string;
            name?: string;
            color?: components["schemas"]["Tone"];
        };
        RelationBulkUpdate: {
            ids: string[];
            addLabels?: string[];
            removeLabels?: string[];
            /** Format: uuid */
            ownerId?: string;
        };
        ReportQueryRequest: {
            selection: components["schemas"]["QuerySelection"];
            field: string;
            /** @description The group to list. An empty one holds the records without a value. */
            group?: string;
        };
        ReportSummary: {
            /** @description The 1,000 largest, largest first. */
            cells: components["schemas"]["ReportCell"][];
            /** @description The number of cells without that limit. */
            cellCount: number;
            totalCount: number;
        };
        ReportCell: {
            group: string;
            series: string;
            count: number;
            /** @description The value of favours, and otherwise 0. */
            amount: string;
        };
        ReportRecordPage: {
            items: components["schemas"]["ReportRecord"][];
            nextCursor: string | null;
        };
        ReportRecord: {
            /**
             * Format: uuid
             * @description Unique within the list.
             */
            id: string;
            /** @enum {string} */
            entity: "activity" | "contact" | "org" | "sale";
            /**
             * Format: uuid
             * @description The record of `entity` to open.
             */
            recordId: string;
            series: string;
            title: string;
            subtitle: string;
            /** @description YYYY-MM-DD, or empty. */
            date: string;
        };
        Sale: {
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
            title: string;
            /** Format: uuid */
            organizationId: string;
            /** Format: uuid */
            contactId: string | null;
            /**
             * Format: uuid
             * @description The caller when omitted.
             */
            ownerId: string;
            amount: components["schemas"]["SaleDecimal"];
            /** @description The workspace's when omitted. */
            currency: string;
            /** @description Always 100 for a won sale and 0 for a lost one. */
            probability: number;
            stage: components["schemas"]["SaleStage"];
            /**
             * Format: date
             * @description In 30 days when omitted.
             */
            expectedClose: string;
            /** Format: date */
            followUpDate: string | null;
            /** Format: date-time */
            proposalSentAt: string | null;
            /**
             * Format: date
             * @description 30 days after a new proposalSentAt, unless the same write sets it.
             */
            validUntil: string | null;
            /**
             * Format: date-time
             * @description The present when omitted.
             */
            openedAt: string;
            /**
             * Format: date-time
             * @description When the sale entered its stage. A write that changes the stage may set it.
             */
            stageChangedAt: string;
            /**
             * Format: date-time
             * @description Null for an open sale, and stageChangedAt when a closing write omits it.
             */
            closedAt: string | null;
            lostReason: string;
            notes: string;
            /** @description The probability before the sale closed, which reopening restores. */
            openProbability: number;
            /** @description The rate to the base currency, frozen when the sale closed. */
            readonly exchangeRate: string | null;
            readonly stageHistory: {
                stage: components["schemas"]["SaleStage"];
                /** Format: date-time */
                enteredAt: string;
            }[];
            readonly sortKey: string;
        };
        SalePage: {
            items: (components["schemas"]["Sale"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        SaleCreate: {
            /** Format: uuid */
            id?: string;
            title: string;
            /** Format: uuid */
            organizationId: string;
            /** Format: uuid */
            contactId?: string | null;
            /**
             * Format: uuid
             * @description The caller when omitted.
             */
            ownerId?: string;
            amount: components["schemas"]["SaleDecimal"];
            /** @description The workspace's when omitted. */
            currency?: string;
            /** @description Always 100 for a won sale and 0 for a lost one. */
            probability?: number;
            stage?: components["schemas"]["SaleStage"];
            /**
             * Format: date
             * @description In 30 days when omitted.
             */
            expectedClose?: string;
            /** Format: date */
            followUpDate?: string | null;
            /** Format: date-time */
            proposalSentAt?: string | null;
            /**
             * Format: date
             * @description 30 days after a new proposalSentAt, unless the same write sets it.
             */
            validUntil?: string | null;
            /**
             * Format: date-time
             * @description The present when omitted.
             */
            openedAt?: string;
            /**
             * Format: date-time
             * @description When the sale entered its stage. A write that changes the stage may set it.
             */
            stageChangedAt?: string;
            /**
             * Format: date-time
             * @description Null for an open sale, and stageChangedAt when a closing write omits it.
             */
            closedAt?: string | null;
            lostReason?: string | null;
            notes?: string | null;
            /** @description The probability before the sale closed, which reopening restores. */
            openProbability?: number;
        };
        SalePatch: {
            /** Format: date-time */
            updatedAt: string;
            title?: string;
            /** Format: uuid */
            organizationId?: string;
            /** Format: uuid */
            contactId?: string | null;
            /**
             * Format: uuid
             * @description The caller when omitted.
             */
            ownerId?: string;
            amount?: components["schemas"]["SaleDecimal"];
            /** @description The workspace's when omitted. */
            currency?: string;
            /** @description Always 100 for a won sale and 0 for a lost one. */
            probability?: number;
            stage?: components["schemas"]["SaleStage"];
            /**
             * Format: date
             * @description In 30 days when omitted.
             */
            expectedClose?: string;
            /** Format: date */
            followUpDate?: string | null;
            /** Format: date-time */
            proposalSentAt?: string | null;
            /**
             * Format: date
             * @description 30 days after a new proposalSentAt, unless the same write sets it.
             */
            validUntil?: string | null;
            /**
             * Format: date-time
             * @description When the sale entered its stage. A write that changes the stage may set it.
             */
            stageChangedAt?: string;
            /**
             * Format: date-time
             * @description Null for an open sale, and stageChangedAt when a closing write omits it.
             */
            closedAt?: string | null;
            lostReason?: string | null;
            notes?: string | null;
            /** @description The probability before the sale closed, which reopening restores. */
            openProbability?: number;
        };
        /** @description A contact's part in the decision on a sale. */
        SaleParticipant: {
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
            /** Format: uuid */
            saleId: string;
            /** Format: uuid */
            contactId: string;
            /** @enum {string} */
            role: "decision_maker" | "budget_holder" | "champion" | "influencer" | "user" | "blocker";
        };
        SaleParticipantPage: {
            items: (components["schemas"]["SaleParticipant"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        SaleParticipantCreate: {
            /** Format: uuid */
            id?: string;
            /** Format: uuid */
            saleId: string;
            /** Format: uuid */
            contactId: string;
            /** @enum {string} */
            role: "decision_maker" | "budget_holder" | "champion" | "influencer" | "user" | "blocker";
        };
        SaleParticipantPatch: {
            /** Format: date-time */
            updatedAt: string;
            /** @enum {string} */
            role?: "decision_maker" | "budget_holder" | "champion" | "influencer" | "user" | "blocker";
        };
        LostReason: {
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
            name: string;
        };
        LostReasonPage: {
            items: (components["schemas"]["LostReason"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        LostReasonCreate: {
            /** Format: uuid */
            id?: string;
            name: string;
        };
        LostReasonPatch: {
            /** Format: date-time */
            updatedAt: string;
            name?: string;
        };
        /** @description The value of one unit of a currency in the base currency. */
        ExchangeRate: {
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
            currency: string;
            rate: string;
        };
        ExchangeRatePage: {
            items: (components["schemas"]["ExchangeRate"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        ExchangeRateCreate: {
            /** Format: uuid */
            id?: string;
            currency: string;
            rate: string;
        };
        ExchangeRatePatch: {
            /** Format: date-time */
            updatedAt: string;
            rate?: string;
        };
        /** @description The revenue to win in one month, in the base currency. */
        SalesTarget: {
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
            /**
             * Format: date
             * @description The first day of the month.
             */
            month: string;
            /**
             * Format: uuid
             * @description Null for the team.
             */
            userId: string | null;
            amount: components["schemas"]["SaleDecimal"];
        };
        SalesTargetPage: {
            items: (components["schemas"]["SalesTarget"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        SalesTargetCreate: {
            /** Format: uuid */
            id?: string;
            /**
             * Format: date
             * @description The first day of the month.
             */
            month: string;
            /**
             * Format: uuid
             * @description Null for the team.
             */
            userId?: string | null;
            amount: components["schemas"]["SaleDecimal"];
        };
        SalesTargetPatch: {
            /** Format: date-time */
            updatedAt: string;
            amount?: components["schemas"]["SaleDecimal"];
        };
        /** @enum {string} */
        SaleStage: "lead" | "proposal" | "negotiation" | "won" | "lost";
        /** @description An exact decimal of zero or more. */
        SaleDecimal: string;
        /**
         * @description docs/reference/sales.md defines each.
         * @enum {string}
         */
        SalesFigure: "forecast" | "projected" | "pipeline" | "overdue" | "won" | "lost" | "unexplained" | "closed" | "reached" | "opening" | "new" | "changed" | "closing";
        /** @description The count covers every sale; the amount leaves out currencies without a rate. */
        SalesTotal: {
            count: number;
            amount: string;
        };
        SalesCockpit: {
            currency: string;
            weightedForecast: string;
            won: components["schemas"]["SalesTotal"];
            lost: components["schemas"]["SalesTotal"];
            /** @description Won divided by won and lost, by count, from 0 to 1. Null when nothing closed. */
            winRate: number | null;
            target: string | null;
            pipeline: components["schemas"]["SalesTotal"];
            overdue: components["schemas"]["SalesTotal"];
            /** @description The months of the period, and the months after it up to six in all. */
            months: components["schemas"]["SalesCockpitMonth"][];
            stages: components["schemas"]["SalesCockpitStage"][];
            owners: components["schemas"]["SalesCockpitOwner"][];
            unconverted: components["schemas"]["SalesCockpitCurrency"][];
        };
        SalesCockpitMonth: {
            /** Format: date */
            from: string;
            /** Format: date */
            to: string;
            isInPeriod: boolean;
            weightedForecast: string;
            won: components["schemas"]["SalesTotal"];
            target: string | null;
        };
        SalesCockpitStage: {
            stage: components["schemas"]["SaleStage"];
            total: components["schemas"]["SalesTotal"];
        };
        SalesCockpitOwner: {
            /** Format: uuid */
            ownerId: string;
            weightedForecast: string;
            won: components["schemas"]["SalesTotal"];
            target: string | null;
        };
        /** @description The figures of one currency without a rate, in that currency. */
        SalesCockpitCurrency: {
            currency: string;
            weightedForecast: string;
            pipeline: components["schemas"]["SalesTotal"];
            won: components["schemas"]["SalesTotal"];
            lost: components["schemas"]["SalesTotal"];
        };
        /** @description opening + new + changed - won - lost = closing. */
        SalesMovement: {
            currency: string;
            opening: components["schemas"]["SalesTotal"];
            new: components["schemas"]["SalesTotal"];
            changed: components["schemas"]["SalesTotal"];
            won: components["schemas"]["SalesTotal"];
            lost: components["schemas"]["SalesTotal"];
            closing: components["schemas"]["SalesTotal"];
        };
        SalesResult: {
            won: components["schemas"]["SalesTotal"];
            lost: components["schemas"]["SalesTotal"];
            /** @description Won divided by won and lost, by count, from 0 to 1. Null when nothing closed. */
            winRate: number | null;
            /** @description Of won sales. */
            averageAmount: string | null;
            /** @description From opening to winning. */
            averageCycleDays: number | null;
        };
        SalesStatistics: {
            currency: string;
            result: components["schemas"]["SalesResult"];
            months: components["schemas"]["SalesStatisticsMonth"][];
            /** @description How far the sales that opened in the period have come. */
            funnel: components["schemas"]["SalesFunnelStep"][];
            lostReasons: components["schemas"]["SalesLostReasonTotal"][];
            topCustomers: components["schemas"]["SalesCustomerTotal"][];
            owners: components["schemas"]["SalesOwnerResult"][];
            /** @description Won sales in currencies without a rate. */
            unconverted: components["schemas"]["SalesCurrencyTotal"][];
        };
        SalesStatisticsMonth: {
            /** Format: date */
            from: string;
            /** Format: date */
            to: string;
            won: components["schemas"]["SalesTotal"];
        };
        SalesFunnelStep: {
            stage: components["schemas"]["SaleStage"];
            count: number;
        };
        SalesLostReasonTotal: {
            lostReason: string;
            lost: components["schemas"]["SalesTotal"];
        };
        SalesCustomerTotal: {
            /** Format: uuid */
            organizationId: string;
            name: string;
            won: components["schemas"]["SalesTotal"];
        };
        SalesOwnerResult: {
            /** Format: uuid */
            ownerId: string;
            result: components["schemas"]["SalesResult"];
        };
        SalesCurrencyTotal: {
            currency: string;
            count: number;
            amount: string;
        };
        SalesBreakdown: {
            totals: components["schemas"]["SalesCurrencyTotal"][];
            items: components["schemas"]["SalesBreakdownItem"][];
            nextCursor: string | null;
        };
        SalesBreakdownItem: {
            sale: components["schemas"]["Sale"];
            organizationName: string;
            /** @description What this sale adds to the figure. */
            value: string;
            currency: string;
        };
        SearchResults: {
            contacts: components["schemas"]["Contact"][];
            organizations: components["schemas"]["Organization"][];
        } & {
            [key: string]: {
                [key: string]: unknown;
            }[];
        };
        SyncStatus: {
            /** @description Changes when clients must pull everything again. */
            syncEpoch: string;
            /** @description The latest syncTimestamp by entity name; null for an entity without records. */
            entities: {
                [key: string]: string | null;
            };
        };
        /** @description Text with {{field}} or {{field|fallback}} tokens. An unknown field is refused. */
        Template: {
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
            kind: components["schemas"]["TemplateKind"];
            name: string;
            subject: string;
            /** @description HTML for an e-mail, and plain text for a letter or label. */
            body: string;
            /** @description When omitted, true for the roles that may share a template. */
            shared: boolean;
        };
        TemplatePage: {
            items: (components["schemas"]["Template"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        TemplateCreate: {
            /** Format: uuid */
            id?: string;
            kind?: components["schemas"]["TemplateKind"];
            name: string;
            subject?: string | null;
            /** @description HTML for an e-mail, and plain text for a letter or label. */
            body: string;
            /** @description When omitted, true for the roles that may share a template. */
            shared?: boolean;
        };
        TemplatePatch: {
            /** Format: date-time */
            updatedAt: string;
            name?: string;
            subject?: string | null;
            /** @description HTML for an e-mail, and plain text for a letter or label. */
            body?: string;
            /** @description When omitted, true for the roles that may share a template. */
            shared?: boolean;
        };
        /** @enum {string} */
        TemplateKind: "email" | "letter" | "label";
        TrashPage: {
            items: components["schemas"]["TrashItem"][];
            nextCursor: string | null;
            /** @description On the first page, the entities that have a record in the trash, whatever the filter. */
            entities: string[];
        };
        TrashRecord: {
            entity: string;
            /** @description The record as it was deleted. Its `updatedBy` is the user who deleted it. */
            record: {
                [key: string]: unknown;
            };
            /** @description Whether the caller has the permission. */
            canRestore: boolean;
        };
        TrashItem: components["schemas"]["TrashRecord"] & {
            /** @description The records in the trash that must be restored first, in that order. */
            prerequisites: components["schemas"]["TrashRecord"][];
        };
        User: {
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
            readonly email: string;
            name: string;
            role: components["schemas"]["UserRole"];
            readonly active: boolean;
        };
        UserPage: {
            items: (components["schemas"]["User"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        UserPatch: {
            /** Format: date-time */
            updatedAt: string;
            name?: string;
            role?: components["schemas"]["UserRole"];
        };
        /** @description Private to one user, whose id it has. */
        Preferences: {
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
            attentionThresholdDays: number;
            /** @description An IANA time zone name. */
            timeZone: string;
            mutedNotificationKinds: string[];
            remindersEnabled: boolean;
            digestEnabled: boolean;
            digestHour: number;
        };
        PreferencesPage: {
            items: (components["schemas"]["Preferences"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        PreferencesPatch: {
            /** Format: date-time */
            updatedAt: string;
            attentionThresholdDays?: number;
            /** @description An IANA time zone name. */
            timeZone?: string;
            mutedNotificationKinds?: string[] | null;
            remindersEnabled?: boolean;
            digestEnabled?: boolean;
            digestHour?: number;
        };
        /** @enum {string} */
        UserRole: "admin" | "manager" | "sales" | "marketing";
        WordTemplate: {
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
            name: string;
            shared: boolean;
            /** @description What fills each of fieldNames: the name of a merge field, `empty`, or `keep` for the text as typed. A template can be merged once every field has an entry. */
            mapping: {
                [key: string]: string;
            };
            readonly fieldNames: string[];
            readonly fileName: string;
            readonly sizeBytes: number;
            /** @description Increases when the file is replaced. */
            readonly version: number;
        };
        WordTemplatePage: {
            items: (components["schemas"]["WordTemplate"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        WordTemplatePatch: {
            /** Format: date-time */
            updatedAt: string;
            name?: string;
            shared?: boolean;
            /** @description What fills each of fieldNames: the name of a merge field, `empty`, or `keep` for the text as typed. A template can be merged once every field has an entry. */
            mapping?: {
                [key: string]: string;
            } | null;
        };
        WordMergeRequest: {
            selection: components["schemas"]["QuerySelection"];
            /** @description Merges only the first record, and stores nothing on it. */
            isPreview?: boolean;
        };
        WordField: {
            name: string;
            label: string;
            group: string;
        };
        /** @description The one record that describes the caller's tenant. */
        Workspace: {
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
            name: string;
            address: string;
            postcode: string;
            city: string;
            region: string;
            /** @description An ISO 3166-1 alpha-2 code. */
            country: string;
            /** @description An ISO 4217 code. */
            currency: string;
            /** @description An IANA time zone name. */
            timeZone: string;
            /** @description Lets the server fetch the followed feeds. */
            feedsEnabled: boolean;
            /** @description Empty or a PNG data URI. */
            readonly logo: string;
        };
        WorkspacePage: {
            items: (components["schemas"]["Workspace"] | components["schemas"]["Tombstone"])[];
            nextCursor: string | null;
        };
        WorkspacePatch: {
            /** Format: date-time */
            updatedAt: string;
            name?: string;
            address?: string | null;
            postcode?: string | null;
            city?: string | null;
            region?: string | null;
            /** @description An ISO 3166-1 alpha-2 code. */
            country?: string | null;
            /** @description An ISO 4217 code. */
            currency?: string;
            /** @description An IANA time zone name. */
            timeZone?: string;
            /** @description Lets the server fetch the followed feeds. */
            feedsEnabled?: boolean;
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
        /** @description The user is signed in. */
        AuthSession: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["AuthSignedIn"];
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
    listAcquaintances: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["AcquaintancePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createAcquaintance: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AcquaintanceCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Acquaintance"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getAcquaintance: {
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
                    "application/json": components["schemas"]["Acquaintance"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteAcquaintance: {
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
    updateAcquaintance: {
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
                "application/json": components["schemas"]["AcquaintancePatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Acquaintance"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreAcquaintance: {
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
                    "application/json": components["schemas"]["Acquaintance"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listActivities: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
                /** @description The earliest startAt, inclusive. */
                startFrom?: string;
                /** @description The latest startAt, exclusive. */
                startTo?: string;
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
                    "application/json": components["schemas"]["ActivityPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createActivity: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ActivityCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Activity"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getActivity: {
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
                    "application/json": components["schemas"]["Activity"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteActivity: {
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
    updateActivity: {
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
                "application/json": components["schemas"]["ActivityPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Activity"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreActivity: {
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
                    "application/json": components["schemas"]["Activity"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listActivityTypes: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["ActivityTypePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createActivityType: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ActivityTypeCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ActivityType"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getActivityType: {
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
                    "application/json": components["schemas"]["ActivityType"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteActivityType: {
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
    updateActivityType: {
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
                "application/json": components["schemas"]["ActivityTypePatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ActivityType"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreActivityType: {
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
                    "application/json": components["schemas"]["ActivityType"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    signInWithPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                    password: string;
                    deviceName?: string;
                };
            };
        };
        responses: {
            200: components["responses"]["AuthSession"];
            default: components["responses"]["Error"];
        };
    };
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AuthCodeRequest"];
            };
        };
        responses: {
            /** @description A code is mailed if the address belongs to an active user. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    signInWithCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                    code: string;
                    deviceName?: string;
                };
            };
        };
        responses: {
            200: components["responses"]["AuthSession"];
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
                "application/json": components["schemas"]["AuthCodeRequest"];
            };
        };
        responses: {
            /** @description A code is mailed if the address belongs to an active user. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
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
                "application/json": {
                    email: string;
                    code: string;
                    newPassword: string;
                    deviceName?: string;
                };
            };
        };
        responses: {
            200: components["responses"]["AuthSession"];
            default: components["responses"]["Error"];
        };
    };
    refreshSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AuthRefreshRequest"];
            };
        };
        responses: {
            /** @description The new tokens. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthTokens"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AuthRefreshRequest"];
            };
        };
        responses: {
            /** @description The session has ended, or never existed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getPasswordStatus: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Whether the caller has a password, or signs in by code only. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        hasPassword: boolean;
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Ignored when the caller has no password. */
                    currentPassword: string;
                    newPassword: string;
                };
            };
        };
        responses: {
            /** @description The password is set. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listDevices: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The devices. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Device"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    revokeDevice: {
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
            /** @description The session is revoked, or already was. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getMeetingInvitation: {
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
            /** @description The invitation. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MeetingInvitation"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    sendMeetingInvitation: {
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
                "application/json": {
                    location?: string;
                    message?: string;
                };
            };
        };
        responses: {
            /** @description The invitation. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MeetingInvitation"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    cancelMeetingInvitation: {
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
            /** @description The invitation. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MeetingInvitation"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    readCalendarFile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Up to 100 events by start time, upcoming ones by preference. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["CalendarEvent"][];
                        totalCount: number;
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listCampaigns: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["CampaignPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createCampaign: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CampaignCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getCampaign: {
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
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteCampaign: {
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
    updateCampaign: {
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
                "application/json": components["schemas"]["CampaignPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreCampaign: {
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
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listCampaignMembers: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
                /** @description Text to match. Even an empty one orders the list by name. */
                search?: components["parameters"]["Search"];
                status?: components["schemas"]["CampaignMemberStatus"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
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
                    "application/json": components["schemas"]["CampaignMemberPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    addCampaignMembers: {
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
                "application/json": components["schemas"]["QuerySelection"];
            };
        };
        responses: {
            /** @description The campaign. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeCampaignMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                contactId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The campaign. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setCampaignResponse: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                contactId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    response: "responded" | "declined" | "none";
                };
            };
        };
        responses: {
            /** @description The campaign. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    refreshCampaignMembers: {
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
            /** @description The campaign. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    previewCampaignMail: {
        parameters: {
            query?: {
                contactId?: string;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The mail. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignPreview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    sendCampaignTestMail: {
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
                "application/json": {
                    /** Format: uuid */
                    contactId?: string;
                };
            };
        };
        responses: {
            /** @description The mail server accepted the mail. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    launchCampaign: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /**
                     * Format: date-time
                     * @description Now when omitted.
                     */
                    sendAt?: string;
                };
            };
        };
        responses: {
            /** @description The campaign. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    unscheduleCampaign: {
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
            /** @description The campaign. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    pauseCampaign: {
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
            /** @description The campaign. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    resumeCampaign: {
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
            /** @description The campaign. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    retryCampaignMembers: {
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
                "application/json": {
                    /**
                     * Format: uuid
                     * @description Without it, every failed member whose delivery is not unknown.
                     */
                    contactId?: string;
                };
            };
        };
        responses: {
            /** @description The campaign. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    planCampaignCalls: {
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
                "application/json": {
                    subject: string;
                    /** Format: date-time */
                    startAt: string;
                    /**
                     * Format: uuid
                     * @description The owner of each contact when omitted.
                     */
                    ownerId?: string;
                };
            };
        };
        responses: {
            /** @description The calls and the campaign. */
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
    exportCampaignMembers: {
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
                "application/json": {
                    /** @enum {string} */
                    format: "xlsx" | "csv";
                };
            };
        };
        responses: {
            /** @description The job. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Job"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listContactCampaigns: {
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
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignMemberPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    showUnsubscribePage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page for the recipient. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description A page for the recipient. */
            404: {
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
    unsubscribe: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page for the recipient. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description A page for the recipient. */
            404: {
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
    listConnections: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["ConnectionPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createConnection: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ConnectionCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Connection"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getConnection: {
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
                    "application/json": components["schemas"]["Connection"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteConnection: {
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
    updateConnection: {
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
                "application/json": components["schemas"]["ConnectionPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Connection"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreConnection: {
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
                    "application/json": components["schemas"]["Connection"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listCorrespondence: {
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
                /** @description Lists only the bulk mail that this contact got. */
                bulkContactId?: string;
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
                    "application/json": components["schemas"]["CorrespondencePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createCorrespondence: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CorrespondenceCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Correspondence"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getCorrespondence: {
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
                    "application/json": components["schemas"]["Correspondence"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteCorrespondence: {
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
    updateCorrespondence: {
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
                "application/json": components["schemas"]["CorrespondencePatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Correspondence"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreCorrespondence: {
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
                    "application/json": components["schemas"]["Correspondence"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listBounces: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["BouncePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getBounce: {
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
                    "application/json": components["schemas"]["Bounce"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteBounce: {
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
    updateBounce: {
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
                "application/json": components["schemas"]["BouncePatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Bounce"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    archiveCorrespondence: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: uuid */
                    contactId?: string;
                    /** Format: uuid */
                    organizationId?: string;
                    /** Format: uuid */
                    saleId?: string;
                    /**
                     * Format: binary
                     * @description At most 35 MiB; the last part.
                     */
                    file: string;
                };
            };
        };
        responses: {
            /** @description The mail was archived before. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Correspondence"];
                };
            };
            /** @description The archived mail. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Correspondence"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getCorrespondenceContent: {
        parameters: {
            query?: {
                /** @description The documentId of an attached message, to read that one instead. */
                attachmentId?: string;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The readable content. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CorrespondenceContent"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    downloadCorrespondence: {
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
            /** @description The file. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "message/rfc822": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listDocuments: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["DocumentPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    uploadDocument: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /**
                     * Format: uuid
                     * @description Repeating an upload with the same id returns the first document.
                     */
                    id?: string;
                    /** @description The file name when omitted. */
                    title?: string;
                    category?: string;
                    linkedType: components["schemas"]["DocumentLinkedType"];
                    /** Format: uuid */
                    linkedId: string;
                    /**
                     * Format: binary
                     * @description At most 25 MiB; the last part.
                     */
                    file: string;
                };
            };
        };
        responses: {
            /** @description The document. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Document"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getDocument: {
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
                    "application/json": components["schemas"]["Document"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteDocument: {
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
    updateDocument: {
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
                "application/json": components["schemas"]["DocumentPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Document"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreDocument: {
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
                    "application/json": components["schemas"]["Document"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    uploadDocumentVersion: {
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
                "multipart/form-data": {
                    /**
                     * Format: binary
                     * @description At most 25 MiB; the last part.
                     */
                    file: string;
                };
            };
        };
        responses: {
            /** @description The document. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Document"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getDocumentDownloadUrl: {
        parameters: {
            query?: {
                /** @description The newest when omitted. */
                version?: number;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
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
                    "application/json": components["schemas"]["DownloadLink"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    downloadFile: {
        parameters: {
            query: {
                token: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listEmployments: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["EmploymentPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createEmployment: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmploymentCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Employment"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getEmployment: {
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
                    "application/json": components["schemas"]["Employment"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteEmployment: {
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
    updateEmployment: {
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
                "application/json": components["schemas"]["EmploymentPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Employment"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreEmployment: {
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
                    "application/json": components["schemas"]["Employment"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    changeJob: {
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
                "application/json": components["schemas"]["JobChange"];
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
    startExport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ExportRequest"];
            };
        };
        responses: {
            /** @description The job. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Job"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listLiveLinks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The links, oldest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["LiveLink"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createLiveLink: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    queryId?: string;
                };
            };
        };
        responses: {
            /** @description The new link, or the one that was already on. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LiveLink"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    revokeLiveLink: {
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
            /** @description The link is revoked, or already was. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getLiveFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
                /** @description data.csv or data.xlsx for a query, and calendar.ics for a calendar. */
                fileName: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listExternalLinks: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["ExternalLinkPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createExternalLink: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ExternalLinkCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ExternalLink"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getExternalLink: {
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
                    "application/json": components["schemas"]["ExternalLink"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteExternalLink: {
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
    updateExternalLink: {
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
                "application/json": components["schemas"]["ExternalLinkPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ExternalLink"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreExternalLink: {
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
                    "application/json": components["schemas"]["ExternalLink"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listFavours: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["FavourPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createFavour: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FavourCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Favour"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getFavour: {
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
                    "application/json": components["schemas"]["Favour"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteFavour: {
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
    updateFavour: {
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
                "application/json": components["schemas"]["FavourPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Favour"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreFavour: {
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
                    "application/json": components["schemas"]["Favour"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listFeeds: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["FeedPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createFeed: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FeedCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Feed"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getFeed: {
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
                    "application/json": components["schemas"]["Feed"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteFeed: {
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
    restoreFeed: {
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
                    "application/json": components["schemas"]["Feed"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listPosts: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["PostPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getPost: {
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
                    "application/json": components["schemas"]["Post"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    refreshFeed: {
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
            /** @description The feed. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Feed"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listHistory: {
        parameters: {
            query: {
                entity: components["schemas"]["HistoryEntity"];
                recordId: string;
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 50 when omitted. */
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of changes. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HistoryPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listImports: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The imports, newest first, without their errors. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ImportJob"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    uploadImport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    entity?: components["schemas"]["ImportEntity"];
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description The import. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportJob"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getImport: {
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
            /** @description The import. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportJob"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    previewImport: {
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
                "application/json": components["schemas"]["ImportSettings"];
            };
        };
        responses: {
            /** @description The import. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportJob"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    runImport: {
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
                "application/json": components["schemas"]["ImportSettings"];
            };
        };
        responses: {
            /** @description The import. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportJob"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getImportSkippedRows: {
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
            /** @description The workbook. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listInvitations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The invitations. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Invitation"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                    name?: string;
                    role: components["schemas"]["UserRole"];
                };
            };
        };
        responses: {
            /** @description The invitation, whose code has been mailed. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invitation"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    revokeInvitation: {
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
            /** @description The code no longer works. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    resendInvitation: {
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
            /** @description The invitation, whose code has been mailed. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invitation"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    previewInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    code: string;
                };
            };
        };
        responses: {
            /** @description The invitation. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationPreview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    acceptInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    code: string;
                    name: string;
                    password: string;
                    deviceName?: string;
                };
            };
        };
        responses: {
            200: components["responses"]["AuthSession"];
            default: components["responses"]["Error"];
        };
    };
    getJob: {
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
            /** @description The job. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Job"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getJobDownloadUrl: {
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
            /** @description The link. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DownloadLink"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listJobSuggestions: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["JobSuggestionPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getJobSuggestion: {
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
                    "application/json": components["schemas"]["JobSuggestion"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateJobSuggestion: {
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
                "application/json": components["schemas"]["JobSuggestionPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["JobSuggestion"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    reviewLinkedInExport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description The people in the file, by name. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LinkedInReview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    importLinkedInConnections: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LinkedInImport"];
            };
        };
        responses: {
            /** @description What was stored. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LinkedInImportResult"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getMailboxSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The caller's mailbox settings. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MailboxSettings"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    syncMailboxes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The live update "mailboxes" follows. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    replaceArchiveAddress: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The caller's mailbox settings. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MailboxSettings"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    connectMailbox: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description The caller's own mailbox, or the workspace's archive mailbox (admins only). */
                kind: components["schemas"]["MailboxKind"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MailboxAccount"];
            };
        };
        responses: {
            /** @description The caller's mailbox settings. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MailboxSettings"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    disconnectMailbox: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description The caller's own mailbox, or the workspace's archive mailbox (admins only). */
                kind: components["schemas"]["MailboxKind"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The caller's mailbox settings. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MailboxSettings"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    testMailbox: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description The caller's own mailbox, or the workspace's archive mailbox (admins only). */
                kind: components["schemas"]["MailboxKind"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MailboxAccount"];
            };
        };
        responses: {
            /** @description Signing in succeeded. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listDistinctPairs: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["DistinctPairPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createDistinctPair: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DistinctPairCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DistinctPair"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getDistinctPair: {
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
                    "application/json": components["schemas"]["DistinctPair"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteDistinctPair: {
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
    previewContactMerge: {
        parameters: {
            query: {
                mergedId: string;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description What the merge would do. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MergePreview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    mergeContacts: {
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
                "application/json": components["schemas"]["MergeRequest"];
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
    previewOrganizationMerge: {
        parameters: {
            query: {
                mergedId: string;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description What the merge would do. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MergePreview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    mergeOrganizations: {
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
                "application/json": components["schemas"]["MergeRequest"];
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
    listNotifications: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["NotificationPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getNotification: {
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
                    "application/json": components["schemas"]["Notification"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteNotification: {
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
    restoreNotification: {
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
                    "application/json": components["schemas"]["Notification"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    markNotificationsRead: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    ids: string[];
                };
            };
        };
        responses: {
            /** @description The changed notifications. */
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
    listOutgoingMails: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["OutgoingMailPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createOutgoingMail: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OutgoingMailCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OutgoingMail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getOutgoingMail: {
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
                    "application/json": components["schemas"]["OutgoingMail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteOutgoingMail: {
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
    listMailSignatures: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["MailSignaturePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createMailSignature: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MailSignatureCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MailSignature"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getMailSignature: {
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
                    "application/json": components["schemas"]["MailSignature"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateMailSignature: {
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
                "application/json": components["schemas"]["MailSignaturePatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MailSignature"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    uploadMailAttachment: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /**
                     * Format: binary
                     * @description At most 25 MiB.
                     */
                    file: string;
                };
            };
        };
        responses: {
            /** @description The attachment. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OutgoingMailAttachment"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    checkPrintout: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PrintoutRequest"];
            };
        };
        responses: {
            /** @description The outcome. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PrintoutCheck"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    startPrintout: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PrintoutRequest"];
            };
        };
        responses: {
            /** @description The job. Its result has printedCount, skippedCount and pageCount. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Job"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listErasures: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["ErasurePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getErasure: {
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
                    "application/json": components["schemas"]["Erasure"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    searchPeople: {
        parameters: {
            query: {
                search: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The people, by name. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Person"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getPersonalData: {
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
            /** @description What an export holds, and what an erasure does. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PersonalData"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    exportPerson: {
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
            /** @description The job. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Job"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    erasePerson: {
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
                "application/json": {
                    /** @description The word "erase", which the user types, in any letter case. */
                    confirmation: string;
                };
            };
        };
        responses: {
            /** @description The job. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Job"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    exportWorkspace: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The job. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Job"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listProducts: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["ProductPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createProduct: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProductCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Product"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getProduct: {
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
                    "application/json": components["schemas"]["Product"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteProduct: {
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
    updateProduct: {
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
                "application/json": components["schemas"]["ProductPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Product"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreProduct: {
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
                    "application/json": components["schemas"]["Product"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listProposals: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["ProposalPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createProposal: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProposalCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Proposal"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getProposal: {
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
                    "application/json": components["schemas"]["Proposal"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteProposal: {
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
    updateProposal: {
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
                "application/json": components["schemas"]["ProposalPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Proposal"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreProposal: {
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
                    "application/json": components["schemas"]["Proposal"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    markProposalSent: {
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
                "application/json": {
                    /**
                     * Format: date-time
                     * @description The present when omitted.
                     */
                    sentAt?: string;
                    /** Format: date */
                    validUntil?: string;
                    /**
                     * Format: date
                     * @description Seven days after sentAt when omitted.
                     */
                    followUpDate?: string;
                };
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
    acceptProposal: {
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
                "application/json": {
                    /**
                     * Format: date-time
                     * @description The present when omitted.
                     */
                    closedAt?: string;
                };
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
    renderProposal: {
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
            /** @description The job. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Job"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    storeProposal: {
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
            /** @description The job. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Job"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listQueries: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["QueryPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createQuery: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QueryCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Query"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getQuery: {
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
                    "application/json": components["schemas"]["Query"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteQuery: {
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
    updateQuery: {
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
                "application/json": components["schemas"]["QueryPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Query"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreQuery: {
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
                    "application/json": components["schemas"]["Query"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    runQuery: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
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
                    "application/json": components["schemas"]["QueryResultPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    previewQuery: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QuerySelection"];
            };
        };
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QueryResultPage"];
                };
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
                /** @description Keeps the records that have any of these labels. */
                labelId?: string[];
                ownerId?: string;
                /** @description Keeps this organization and those under it, or their current employees. */
                concernId?: string;
                /** @description The date that concernId takes as today. Defaults to the database's date. */
                employedOn?: string;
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
    listOrganizations: {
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
                /** @description Keeps the records that have any of these labels. */
                labelId?: string[];
                ownerId?: string;
                /** @description Keeps this organization and those under it, or their current employees. */
                concernId?: string;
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
                    "application/json": components["schemas"]["OrganizationPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createOrganization: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrganizationCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Organization"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getOrganization: {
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
                    "application/json": components["schemas"]["Organization"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteOrganization: {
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
    updateOrganization: {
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
                "application/json": components["schemas"]["OrganizationPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Organization"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreOrganization: {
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
                    "application/json": components["schemas"]["Organization"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listLabels: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["LabelPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createLabel: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LabelCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Label"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getLabel: {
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
                    "application/json": components["schemas"]["Label"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteLabel: {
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
    updateLabel: {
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
                "application/json": components["schemas"]["LabelPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Label"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreLabel: {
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
                    "application/json": components["schemas"]["Label"];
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
    bulkUpdateOrganizations: {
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
    getReportSummary: {
        parameters: {
            query: {
                /** @description docs/reference/reports.md defines the groups and series of each. */
                subject: "activities" | "newRelations" | "employees" | "jobChanges" | "favours";
                /** @description The first day, in the workspace's time zone. */
                from: string;
                /** @description The last day, which is the report date of `employees`. */
                to: string;
                ownerId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The counts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportSummary"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listReportRecords: {
        parameters: {
            query: {
                /** @description docs/reference/reports.md defines the groups and series of each. */
                subject: "activities" | "newRelations" | "employees" | "jobChanges" | "favours";
                /** @description The first day, in the workspace's time zone. */
                from: string;
                /** @description The last day, which is the report date of `employees`. */
                to: string;
                ownerId?: string;
                group?: string;
                series?: string;
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["ReportRecordPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getQueryReportSummary: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportQueryRequest"];
            };
        };
        responses: {
            /** @description The counts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportSummary"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listQueryReportRecords: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportQueryRequest"];
            };
        };
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportRecordPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listSales: {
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
                    "application/json": components["schemas"]["SalePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createSale: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SaleCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Sale"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getSale: {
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
                    "application/json": components["schemas"]["Sale"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteSale: {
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
    updateSale: {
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
                "application/json": components["schemas"]["SalePatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Sale"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreSale: {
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
                    "application/json": components["schemas"]["Sale"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listSaleParticipants: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["SaleParticipantPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createSaleParticipant: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SaleParticipantCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SaleParticipant"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getSaleParticipant: {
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
                    "application/json": components["schemas"]["SaleParticipant"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteSaleParticipant: {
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
    updateSaleParticipant: {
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
                "application/json": components["schemas"]["SaleParticipantPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SaleParticipant"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreSaleParticipant: {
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
                    "application/json": components["schemas"]["SaleParticipant"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listLostReasons: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["LostReasonPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createLostReason: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LostReasonCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LostReason"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getLostReason: {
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
                    "application/json": components["schemas"]["LostReason"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteLostReason: {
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
    updateLostReason: {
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
                "application/json": components["schemas"]["LostReasonPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LostReason"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreLostReason: {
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
                    "application/json": components["schemas"]["LostReason"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listExchangeRates: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["ExchangeRatePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createExchangeRate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ExchangeRateCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ExchangeRate"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getExchangeRate: {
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
                    "application/json": components["schemas"]["ExchangeRate"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteExchangeRate: {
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
    updateExchangeRate: {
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
                "application/json": components["schemas"]["ExchangeRatePatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ExchangeRate"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreExchangeRate: {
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
                    "application/json": components["schemas"]["ExchangeRate"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listSalesTargets: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["SalesTargetPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createSalesTarget: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SalesTargetCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SalesTarget"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getSalesTarget: {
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
                    "application/json": components["schemas"]["SalesTarget"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteSalesTarget: {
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
    updateSalesTarget: {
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
                "application/json": components["schemas"]["SalesTargetPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SalesTarget"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreSalesTarget: {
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
                    "application/json": components["schemas"]["SalesTarget"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    reassignSales: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    ids: string[];
                    /** Format: uuid */
                    ownerId: string;
                };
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
    getSalesCockpit: {
        parameters: {
            query?: {
                /** @description The first day, in the workspace's time zone. Defaults to the first of this month. */
                from?: string;
                /** @description The last day. Defaults to the last of this month. */
                to?: string;
                ownerId?: string;
                /** @description Keeps the sales of this organization and its descendants. */
                concernId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The cockpit. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SalesCockpit"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getSalesMovement: {
        parameters: {
            query?: {
                /** @description The first day, in the workspace's time zone. Defaults to the first of this month. */
                from?: string;
                /** @description The last day. Defaults to the last of this month. */
                to?: string;
                ownerId?: string;
                /** @description Keeps the sales of this organization and its descendants. */
                concernId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The movement in the base currency, then one per currency without a rate. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        movements: components["schemas"]["SalesMovement"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getSalesStatistics: {
        parameters: {
            query?: {
                /** @description The first day, in the workspace's time zone. Defaults to the first of this month. */
                from?: string;
                /** @description The last day. Defaults to the last of this month. */
                to?: string;
                ownerId?: string;
                /** @description Keeps the sales of this organization and its descendants. */
                concernId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The statistics. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SalesStatistics"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getSalesBreakdown: {
        parameters: {
            query: {
                figure: components["schemas"]["SalesFigure"];
                /** @description The first day, in the workspace's time zone. Defaults to the first of this month. */
                from?: string;
                /** @description The last day. Defaults to the last of this month. */
                to?: string;
                ownerId?: string;
                /** @description Keeps the sales of this organization and its descendants. */
                concernId?: string;
                organizationId?: string;
                /** @description The present stage; for the figure `reached`, the stage that was reached. */
                stage?: components["schemas"]["SaleStage"];
                /** @description Keeps the sales lost for this reason. */
                lostReason?: string;
                /** @description Keeps the sales that are reported in this currency. */
                currency?: string;
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page, and the totals of all pages. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SalesBreakdown"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    search: {
        parameters: {
            query: {
                query: string;
                /** @description The number of matches per entity; 20 when omitted. */
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The matches of each searchable entity, by entity name, ordered by name. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SearchResults"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getSyncStatus: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The status. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncStatus"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    openSyncSocket: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The connection is upgraded. */
            101: {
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
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["TemplatePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createTemplate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TemplateCreate"];
            };
        };
        responses: {
            /** @description The record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Template"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getTemplate: {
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
                    "application/json": components["schemas"]["Template"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteTemplate: {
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
    updateTemplate: {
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
                "application/json": components["schemas"]["TemplatePatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Template"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreTemplate: {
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
                    "application/json": components["schemas"]["Template"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    mergeTemplate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    kind: components["schemas"]["TemplateKind"];
                    subject: string;
                    body: string;
                    /** Format: uuid */
                    contactId?: string;
                    /** Format: uuid */
                    organizationId?: string;
                    /** Format: uuid */
                    saleId?: string;
                };
            };
        };
        responses: {
            /** @description The filled text. An e-mail's body is sanitized. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        subject: string;
                        body: string;
                        /** @description The fields that had neither a value nor a fallback. */
                        emptyFields: string[];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listTrash: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 50 when omitted. */
                limit?: number;
                /** @description Every word must occur, ignoring case and accents. */
                search?: string;
                /** @description Lists only this entity, such as `contacts`. */
                entity?: string;
                recordId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of the trash. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TrashPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listUsers: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["UserPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getUser: {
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
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateUser: {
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
                "application/json": components["schemas"]["UserPatch"];
            };
        };
        responses: {
            /** @description The record. */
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
    listPreferences: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["PreferencesPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getPreferences: {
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
                    "application/json": components["schemas"]["Preferences"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updatePreferences: {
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
                "application/json": components["schemas"]["PreferencesPatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Preferences"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deactivateUser: {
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
                "application/json": {
                    /** Format: uuid */
                    successorId: string;
                };
            };
        };
        responses: {
            /** @description The inactive user and the job. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        user: components["schemas"]["User"];
                        job: components["schemas"]["Job"];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    reactivateUser: {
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
            /** @description The active user. */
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
    listWordTemplates: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["WordTemplatePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getWordTemplate: {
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
                    "application/json": components["schemas"]["WordTemplate"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteWordTemplate: {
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
    updateWordTemplate: {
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
                "application/json": components["schemas"]["WordTemplatePatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WordTemplate"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restoreWordTemplate: {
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
                    "application/json": components["schemas"]["WordTemplate"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    uploadWordTemplate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /**
                     * Format: uuid
                     * @description The template whose file to replace.
                     */
                    id?: string;
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description The template. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WordTemplate"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createStarterWordTemplate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    kind: "letter" | "proposal";
                };
            };
        };
        responses: {
            /** @description The template. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WordTemplate"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getWordTemplateDownloadUrl: {
        parameters: {
            query?: {
                /** @description Tells versions apart in a client's cache. The current file is always served. */
                version?: number;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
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
                    "application/json": components["schemas"]["DownloadLink"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    startWordMerge: {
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
                "application/json": components["schemas"]["WordMergeRequest"];
            };
        };
        responses: {
            /** @description The job. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Job"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listWordFields: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The fields. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["WordField"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listWorkspaces: {
        parameters: {
            query?: {
                /** @description Lists records with a later syncTimestamp, tombstones included. */
                updatedSince?: components["parameters"]["UpdatedSince"];
                /** @description The nextCursor of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size; 100 when omitted. */
                limit?: components["parameters"]["Limit"];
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
                    "application/json": components["schemas"]["WorkspacePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getWorkspace: {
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
                    "application/json": components["schemas"]["Workspace"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateWorkspace: {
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
                "application/json": components["schemas"]["WorkspacePatch"];
            };
        };
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Workspace"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setWorkspaceLogo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description The workspace. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Workspace"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteWorkspaceLogo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The workspace. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Workspace"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
}
