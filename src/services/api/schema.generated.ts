// Generated from server/openapi.json by `npm run generate:api`.

export interface paths {
    "/attendance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's own records at every site, newest first */
        get: operations["list_own_attendance"];
        put?: never;
        /** Sign in to a site or, as its manager, sign in a member or a visitor */
        post: operations["sign_in_to_site"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attendance/{attendanceId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get one record with its timeline */
        get: operations["get_attendance_detail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Sign off the caller's own record or, as a manager, someone who is on site */
        patch: operations["sign_off_site"];
        trace?: never;
    };
    "/attendance/{attendanceId}/corrections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Correct the times or the reason of a record */
        post: operations["correct_attendance"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attendance/{attendanceId}/sms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Ask a worker by SMS to sign off
         * @description A message that the provider rejects is returned with the status `failed` and uses no quota.
         */
        post: operations["send_reminder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attendance/{attendanceId}/void": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Void a mistaken record, which keeps it and its timeline */
        post: operations["void_attendance"];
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
        /** Send a one-time code to a mobile number or an e-mail address */
        post: operations["send_code"];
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
        /** Revoke the access and refresh tokens of one log-in */
        post: operations["log_out"];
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
        /** Exchange a refresh token for new tokens */
        post: operations["refresh_login"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a one-time code for tokens */
        post: operations["log_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/capabilities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Describe what this server is configured to do */
        get: operations["get_capabilities"];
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
        /** Check that the database accepts a write transaction and that the data directory is writable */
        get: operations["check_health"];
        put?: never;
        post?: never;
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
        /** List the attendance that overlaps a range of dates, at one or all of the caller's managed sites */
        get: operations["list_history"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/history/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download every attendance record that matches a History filter */
        get: operations["export_register"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/history/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Total the filtered attendance by day, person and company */
        get: operations["summarize_history"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inductions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Submit an induction. It stays `pending_upload` until its photos and signature are uploaded */
        post: operations["submit_induction"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inductions/{inductionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an induction, as its worker or a manager of its site */
        get: operations["get_induction_detail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inductions/{inductionId}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a complete induction's report as a PDF */
        get: operations["download_induction_pdf"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inductions/{inductionId}/report/resend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Queue a failed report again, with its attempt count reset */
        post: operations["resend_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the caller's profile */
        get: operations["get_profile"];
        /** Save the caller's profile */
        put: operations["update_profile"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/cards": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's saved cards, safety card first */
        get: operations["list_saved_cards"];
        put?: never;
        /** Save a card to the caller's account, replacing any of the same type */
        post: operations["save_card"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/cards/{cardId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a saved card and its photo. Sites keep their copies */
        delete: operations["delete_saved_card"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/contacts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify a mobile number or an e-mail address, which replaces the caller's previous one */
        post: operations["verify_contact"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete the caller's account, given a fresh code for one of its verified contacts */
        post: operations["delete_account"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/owned-sites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's own sites, and who would take each over if the account were deleted */
        get: operations["list_owned_sites"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/timesheet": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the caller's own attendance at every site */
        get: operations["export_timesheet"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload a PDF, JPEG or PNG of up to 25 MiB */
        post: operations["upload_media"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{mediaId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a file, with support for `ETag` and `Range` */
        get: operations["download_media"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notices/{noticeId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change a notice's text or pin */
        put: operations["update_notice"];
        post?: never;
        /** Delete a notice; inductions that showed it keep their copy */
        delete: operations["delete_notice"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reachability": {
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
        /** Answer the app's connectivity check */
        head: operations["check_reachability"];
        patch?: never;
        trace?: never;
    };
    "/s/{code}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the web page that opens the app at a site code */
        get: operations["get_site_link_page"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's sites, most recently joined first */
        get: operations["list_sites"];
        put?: never;
        /** Create a site that the caller owns and manages */
        post: operations["create_site"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/lookup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Find a site by its code and join it */
        post: operations["look_up_site"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change a site's details */
        put: operations["update_site"];
        post?: never;
        /** Delete a site that has no safety records */
        delete: operations["delete_site"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/acknowledgements": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record that the caller opened a new document version or read changed notices */
        post: operations["create_acknowledgement"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/board": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List everyone who is on the site now */
        get: operations["get_board"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/board/socket": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Open a WebSocket that reports changes to the board
         * @description Send the access token as the first text message. The server sends `changed` at once and after
         *     each change, and otherwise `heartbeat` every 15 seconds. It closes with 4401 when the token
         *     expires, and with 4403 when the user does not manage the site.
         */
        get: operations["open_board_socket"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/cards": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Submit a renewed or newly required card to a site where the caller is inducted */
        post: operations["submit_card"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace a site's code; the old one stops working */
        post: operations["change_site_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/document-views": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record that the caller opened a version; repeating it changes nothing */
        post: operations["record_document_view"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/documents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the documents that the caller may read: only the safety documents before an induction */
        get: operations["list_documents"];
        put?: never;
        /** Create a document from an uploaded file */
        post: operations["create_document"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/documents/{documentId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change a document's title, category and required flag */
        put: operations["update_document"];
        post?: never;
        /** Delete a document; inductions keep the safety document versions that they name */
        delete: operations["delete_document"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/documents/{documentId}/readers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the members who may read a document, and when each opened its current version */
        get: operations["list_document_readers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/documents/{documentId}/versions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a document's versions, newest first */
        get: operations["list_document_versions"];
        put?: never;
        /** Make an uploaded file the document's current version */
        post: operations["add_document_version"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/hide": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Remove a site from the calling worker's list, until they enter its code again */
        post: operations["hide_site"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/induction-summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the site's inducted members, failed reports, and expiring and expired cards */
        get: operations["get_induction_summary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/inductions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the site's inductions with their reports, newest first */
        get: operations["list_inductions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the site's members, except deleted accounts */
        get: operations["list_members"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/members/{userId}/block": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** End a worker's access to the site, keeping their records */
        put: operations["block_member"];
        post?: never;
        /** Restore a blocked worker's access */
        delete: operations["unblock_member"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/members/{userId}/role": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Promote or demote a member, as the owner */
        put: operations["set_member_role"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/notices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a site's rules and notices, pinned ones first */
        get: operations["list_notices"];
        put?: never;
        /** Add a notice at the end of a site's list */
        post: operations["create_notice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/notices/order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set the order of a site's notices */
        put: operations["reorder_notices"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/outstanding-requirements": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the documents, notices and licences that the site has required since the caller's induction */
        get: operations["get_outstanding_requirements"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/owner": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Make another manager the site's owner, as the owner */
        put: operations["transfer_ownership"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/poster": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a site's gate poster as an A4 PDF */
        get: operations["download_gate_poster"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/reports/resend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Queue all of the site's failed reports again */
        post: operations["resend_failed_reports"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/revision": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the site's current notices, safety documents and required licence types */
        get: operations["get_current_revision"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/roll-calls": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a site's roll calls, newest first */
        get: operations["list_roll_calls"];
        put?: never;
        /** Record a finished roll call */
        post: operations["create_roll_call"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/roll-calls/{rollCallId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get one roll call with each person's result */
        get: operations["get_roll_call"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/roll-calls/{rollCallId}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download one roll call as a PDF */
        get: operations["download_roll_call_pdf"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Archive or restore a site */
        put: operations["set_site_status"];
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
        /** @description One visit. The name, company, trade and induction state are those at sign-in. */
        Attendance: {
            arrivedAt: components["schemas"]["UtcInstant"];
            company: string;
            departedAt: components["schemas"]["UtcInstant"] | null;
            /** @description `arrivedAt` on the server's clock. The 12-hour and 18-hour limits count from it. */
            effectiveArrivedAt: components["schemas"]["UtcInstant"];
            fullName: string;
            /** @description A time came from a device whose clock was wrong by more than 5 minutes. */
            hasClockWarning: boolean;
            id: components["schemas"]["Id"];
            inductionState: components["schemas"]["InductionState"];
            isCorrected: boolean;
            isReceivedLate: boolean;
            isVoided: boolean;
            lastReminderAt: components["schemas"]["UtcInstant"] | null;
            reason: string;
            /** Format: int32 */
            reminderCount: number;
            siteId: components["schemas"]["Id"];
            siteName: string;
            status: components["schemas"]["AttendanceStatus"];
            timeZone: string;
            /** @description Empty for a visitor. */
            trade: string;
            userId: components["schemas"]["Id"] | null;
        };
        AttendanceDetail: {
            attendance: components["schemas"]["Attendance"];
            /** @description Whether the caller manages the record's site. */
            canManage: boolean;
            /**
             * Format: int64
             * @description The largest error of a clock that supplied a time. Positive when that clock was slow.
             */
            clockOffsetMs: number;
            /** @description In the order in which the server received them. */
            events: components["schemas"]["AttendanceEvent"][];
            induction: components["schemas"]["AttendanceInduction"] | null;
            /** @description The attendee's current number. Null in the caller's own record. */
            mobile: string | null;
        };
        AttendanceEvent: {
            actorId: components["schemas"]["Id"] | null;
            actorName: string | null;
            /** Format: int64 */
            clockOffsetMs: number;
            id: components["schemas"]["Id"];
            kind: components["schemas"]["AttendanceEventKind"];
            newValue: components["schemas"]["AttendanceValues"] | null;
            note: string | null;
            /** @description For an arrival or a departure, the time that the device gave. */
            occurredAt: components["schemas"]["UtcInstant"];
            oldValue: components["schemas"]["AttendanceValues"] | null;
            receivedAt: components["schemas"]["UtcInstant"];
        };
        /** @enum {string} */
        AttendanceEventKind: "signed_in" | "signed_off" | "departure_reported" | "closed_overdue" | "closed_superseded" | "closed_received_late" | "closed_account_deleted" | "corrected" | "voided" | "reminder_sent" | "reminder_failed";
        AttendanceInduction: {
            completedAt: components["schemas"]["UtcInstant"];
            id: components["schemas"]["Id"];
            /** Format: int64 */
            licenceCount: number;
        };
        /** @enum {string} */
        AttendanceStatus: "on_site" | "signed_off" | "auto_closed";
        AttendanceTotals: {
            /** Format: int32 */
            attendanceCount: number;
            /** Format: int32 */
            autoClosedCount: number;
            /**
             * Format: int64
             * @description The sum over the signed-off records that began within the range.
             */
            durationMs: number;
        };
        /** @description The mutable fields of a record, before or after an event. */
        AttendanceValues: {
            arrivedAt: components["schemas"]["UtcInstant"];
            departedAt: components["schemas"]["UtcInstant"] | null;
            reason: string;
            status: components["schemas"]["AttendanceStatus"];
        };
        Attendee: {
            /** @enum {string} */
            kind: "member";
            userId: components["schemas"]["Id"];
        } | {
            company: string;
            fullName: string;
            /** @enum {string} */
            kind: "visitor";
            mobile?: string | null;
        };
        /**
         * Format: binary
         * @description The bytes of a file.
         */
        BinaryBody: string;
        /** @description Everyone who is on a site now. */
        Board: {
            /** @description The earliest arrival comes first. */
            entries: components["schemas"]["BoardEntry"][];
            /** @description The server's time when the list was read. */
            generatedAt: components["schemas"]["UtcInstant"];
            /**
             * Format: int64
             * @description Arrivals on the site's current date, whether or not they have left.
             */
            todayAttendanceCount: number;
        };
        BoardEntry: {
            /** @description The device's time, which is the one to show. */
            arrivedAt: components["schemas"]["UtcInstant"];
            attendanceId: components["schemas"]["Id"];
            company: string;
            /** @description `arrivedAt` on the server's clock. Time on site counts from here. */
            effectiveArrivedAt: components["schemas"]["UtcInstant"];
            expiredCards: components["schemas"]["ExpiredCards"];
            fullName: string;
            /** @description The arrival came from a device whose clock was wrong by more than 5 minutes. */
            hasClockWarning: boolean;
            /** @description The member's current state, which changes when a pending upload completes. */
            inductionState: components["schemas"]["InductionState"];
            lastReminderAt: components["schemas"]["UtcInstant"] | null;
            lastSmsStatus: components["schemas"]["SmsRequestStatus"] | null;
            mobile: string | null;
            reason: string;
            reminderQuota: components["schemas"]["ReminderQuota"];
            trade: string;
            userId: components["schemas"]["Id"] | null;
        };
        /**
         * Format: date
         * @description A date with no time zone, written `2027-01-09`.
         */
        CalendarDate: string;
        Capabilities: {
            /** @description When false, log-in is by e-mail only and sign-off requests are unavailable. */
            isSmsAvailable: boolean;
        };
        CardDetails: {
            expiryDate: components["schemas"]["CalendarDate"] | null;
            /** @description Null for the safety card. */
            licenceType: string | null;
            number: string;
        };
        /** @description A card as it is submitted to a site. */
        CardSubmission: components["schemas"]["CardDetails"] & {
            /** @description A new random UUID, which is reserved for the photo's upload. */
            photoMediaId: components["schemas"]["Id"];
            sourceMediaId?: components["schemas"]["Id"] | null;
        };
        ChangeSiteCodeRequest: {
            /** @description The code to replace, so that a replay changes nothing. */
            currentCode: string;
        };
        CompanyTotals: {
            company: string;
            totals: components["schemas"]["AttendanceTotals"];
        };
        /** @description An omitted field keeps its value, so a correction never undoes a concurrent change to another. */
        CorrectAttendanceRequest: {
            arrivedAt?: components["schemas"]["UtcInstant"] | null;
            departedAt?: components["schemas"]["UtcInstant"] | null;
            id: components["schemas"]["Id"];
            /** @description Why the record is corrected. */
            note: string;
            reason?: string | null;
        };
        CreateAcknowledgementRequest: {
            acknowledgedAt: components["schemas"]["UtcInstant"];
            documentVersionId: components["schemas"]["Id"] | null;
            id: components["schemas"]["Id"];
            /** Format: int32 */
            revisionNumber: number;
            /** @description The device's clock when it sent this request. */
            sentAt: components["schemas"]["UtcInstant"];
        };
        CreateDocumentRequest: components["schemas"]["DocumentDetails"] & components["schemas"]["NewDocumentVersion"] & {
            id: components["schemas"]["Id"];
        };
        CreateNoticeRequest: {
            id: components["schemas"]["Id"];
            pinned: boolean;
            text: string;
        };
        CreateRollCallRequest: {
            finishedAt: components["schemas"]["UtcInstant"];
            id: components["schemas"]["Id"];
            listedAt: components["schemas"]["UtcInstant"] | null;
            people: components["schemas"]["RollCallPerson"][];
            /** @description The device's clock when it sent this request. */
            sentAt: components["schemas"]["UtcInstant"];
            startedAt: components["schemas"]["UtcInstant"];
        };
        CreateSiteRequest: components["schemas"]["SiteDetails"] & {
            id: components["schemas"]["Id"];
            templateSiteId?: components["schemas"]["Id"] | null;
        };
        DayTotals: {
            date: components["schemas"]["CalendarDate"];
            totals: components["schemas"]["AttendanceTotals"];
        };
        /**
         * @description Why an attempt failed. The mail server's own reply is not stored, as it may quote the address.
         * @enum {string}
         */
        DeliveryError: "address_rejected" | "mailbox_full" | "message_rejected" | "mail_server_unavailable" | "timed_out" | "lease_expired" | "render_failed";
        /** @description A document, with the fields of its current version. */
        Document: components["schemas"]["DocumentVersion"] & {
            category: components["schemas"]["DocumentCategory"];
            /** Format: int32 */
            editVersion: number;
            id: components["schemas"]["Id"];
            /** @description Whether the caller has opened the current version. */
            isOpened: boolean;
            required: boolean;
            siteId: components["schemas"]["Id"];
            title: string;
            updatedAt: components["schemas"]["UtcInstant"];
        };
        /** @enum {string} */
        DocumentCategory: "plan" | "spec" | "safety";
        /** @description The fields that a manager can edit. */
        DocumentDetails: {
            category: components["schemas"]["DocumentCategory"];
            /** @description Whether an induction must open it. Only a safety document can be required. */
            required: boolean;
            title: string;
        };
        /** @description A member who may read a document. */
        DocumentReader: {
            company: string;
            fullName: string;
            openedAt: components["schemas"]["UtcInstant"] | null;
            userId: components["schemas"]["Id"];
        };
        DocumentVersion: {
            fileUrl: string;
            isThumbnailPending: boolean;
            mediaId: components["schemas"]["Id"];
            mimeType: components["schemas"]["MimeType"];
            note: string | null;
            /** Format: int32 */
            pageCount: number;
            revisionLabel: string | null;
            /** Format: int64 */
            sizeBytes: number;
            thumbnailMediaId: components["schemas"]["Id"] | null;
            uploadedAt: components["schemas"]["UtcInstant"];
            uploaderName: string;
            /**
             * Format: int32
             * @description Counts uploads from 1. The highest is current, whatever its `revisionLabel`.
             */
            version: number;
            versionId: components["schemas"]["Id"];
        };
        /**
         * @description The cause of an error response.
         * @enum {string}
         */
        ErrorCode: "required" | "too_long" | "too_many" | "invalid_value" | "malformed_request" | "body_too_large" | "request_timeout" | "unauthenticated" | "forbidden" | "not_found" | "id_conflict" | "edit_conflict" | "rate_limited" | "internal" | "invalid_mobile" | "invalid_email" | "code_incorrect" | "code_expired" | "contact_in_use" | "verification_required" | "sms_unavailable" | "sms_country_not_allowed" | "sms_budget_exhausted" | "sms_failed" | "email_failed" | "site_code_not_found" | "site_closed" | "site_has_records" | "member_blocked" | "member_conflict" | "induction_required" | "file_empty" | "file_too_large" | "file_type_unsupported" | "file_damaged" | "file_password_protected" | "image_too_large" | "upload_quota_exceeded" | "card_expired" | "licence_missing" | "document_not_opened" | "signature_empty" | "departure_before_arrival" | "departure_too_late" | "time_in_future" | "not_on_site" | "already_on_site" | "attendance_voided" | "reminder_too_soon" | "reminder_limit_reached" | "reminder_to_visitor" | "export_too_large";
        ErrorResponse: {
            code: components["schemas"]["ErrorCode"];
            /** @description The request field that caused the error. */
            field?: string;
            /** @description The length or count that was exceeded. */
            limit?: number;
            /** @description Technical English, for logs and developers. */
            message: string;
        };
        EvidenceDocument: {
            id: components["schemas"]["Id"];
            isOpened: boolean;
            required: boolean;
            title: string;
            versionId: components["schemas"]["Id"];
            /** Format: int32 */
            versionNumber: number;
        };
        /** @description Which of a member's newest cards are past their expiry date. */
        ExpiredCards: {
            hasSafetyCard: boolean;
            /** Format: int32 */
            licenceCount: number;
        };
        HistoryItem: components["schemas"]["Attendance"] & {
            /** @description In the site's time zone. */
            arrivalDate: components["schemas"]["CalendarDate"];
            /** @description The record overlaps the range, and its hours count in an earlier one. */
            beganBeforeRange: boolean;
        };
        HistoryPage: {
            /** @description Ordered by local arrival date, then by arrival time, newest first. */
            items: components["schemas"]["HistoryItem"][];
            nextCursor: string | null;
        };
        /** @description Totals of the records that match a filter. A voided record counts in none of them. */
        HistorySummary: {
            /** @description The longest total duration comes first. */
            companies: components["schemas"]["CompanyTotals"][];
            /** @description Each arrival date that has a record, newest first. */
            days: components["schemas"]["DayTotals"][];
            /** @description The longest total duration comes first. */
            people: components["schemas"]["PersonTotals"][];
            totals: components["schemas"]["AttendanceTotals"];
        };
        /**
         * Format: uuid
         * @description A record's UUID.
         */
        Id: string;
        InductionDetail: {
            evidence: components["schemas"]["InductionEvidence"];
            /** @description The worker's current number. Null once their account is deleted. */
            mobile: string | null;
            outstanding: components["schemas"]["OutstandingRequirements"] | null;
            report: components["schemas"]["Report"] | null;
            /** @description What the worker provided after the induction, newest first. */
            updates: components["schemas"]["InductionUpdate"][];
        };
        /** @description What the worker was shown and submitted. Later changes to the site never affect it. */
        InductionEvidence: {
            cards: components["schemas"]["SubmittedCard"][];
            company: string;
            completedAt: components["schemas"]["UtcInstant"];
            documents: components["schemas"]["EvidenceDocument"][];
            fullName: string;
            hasClockWarning: boolean;
            id: components["schemas"]["Id"];
            isReceivedLate: boolean;
            notices: components["schemas"]["RevisionNotice"][];
            receivedAt: components["schemas"]["UtcInstant"];
            rulesAcknowledgedAt: components["schemas"]["UtcInstant"];
            signatureMediaId: components["schemas"]["Id"];
            siteAddress: string;
            siteName: string;
            status: components["schemas"]["InductionStatus"];
            trade: string;
            userId: components["schemas"]["Id"];
        };
        InductionListItem: {
            company: string;
            completedAt: components["schemas"]["UtcInstant"];
            fullName: string;
            id: components["schemas"]["Id"];
            report: components["schemas"]["Report"] | null;
        };
        InductionPage: {
            /**
             * Format: int64
             * @description For the whole site, whatever the filter.
             */
            failedReportCount: number;
            items: components["schemas"]["InductionListItem"][];
            nextCursor: components["schemas"]["Id"] | null;
        };
        /** @enum {string} */
        InductionState: "not_inducted" | "pending_upload" | "inducted";
        /** @enum {string} */
        InductionStatus: "pending_upload" | "complete" | "superseded";
        /** @description The counts of members and cards exclude blocked members and deleted accounts. */
        InductionSummary: {
            expiredCardCount: number;
            expiringCardCount: number;
            /** Format: int64 */
            failedReportCount: number;
            inductedCount: number;
            memberCount: number;
        };
        InductionUpdate: {
            id: components["schemas"]["Id"];
            occurredAt: components["schemas"]["UtcInstant"];
            subject: components["schemas"]["InductionUpdateSubject"];
        };
        InductionUpdateSubject: {
            /** @enum {string} */
            kind: "notices";
        } | {
            /** @enum {string} */
            kind: "document";
            title: string;
            /** Format: int32 */
            version: number;
        } | {
            card: components["schemas"]["SubmittedCard"];
            /** @enum {string} */
            kind: "card";
        };
        Login: {
            tokens: components["schemas"]["Tokens"];
            user: components["schemas"]["User"];
        };
        LookUpSiteRequest: {
            code: string;
        };
        ManagerContact: {
            fullName: string;
            mobile: string | null;
            userId: components["schemas"]["Id"];
        };
        Member: {
            /** @description The newest card of each type that the member submitted to this site. */
            cards: components["schemas"]["SubmittedCard"][];
            company: string;
            fullName: string;
            inductionId: components["schemas"]["Id"] | null;
            inductionState: components["schemas"]["InductionState"];
            isBlocked: boolean;
            isOwner: boolean;
            joinedAt: components["schemas"]["UtcInstant"];
            mobile: string | null;
            role: components["schemas"]["Role"];
            trade: string;
            userId: components["schemas"]["Id"];
        };
        Membership: {
            inductionId: components["schemas"]["Id"] | null;
            inductionState: components["schemas"]["InductionState"];
            isBlocked: boolean;
            isOwner: boolean;
            role: components["schemas"]["Role"];
        };
        /** @enum {string} */
        MimeType: "application/pdf" | "image/jpeg" | "image/png";
        NewDocumentVersion: {
            /** @description Unattached media that the caller uploaded. */
            mediaId: components["schemas"]["Id"];
            note?: string | null;
            revisionLabel?: string | null;
            versionId: components["schemas"]["Id"];
        };
        Notice: {
            /** Format: int32 */
            editVersion: number;
            id: components["schemas"]["Id"];
            pinned: boolean;
            text: string;
            updatedAt: components["schemas"]["UtcInstant"];
        };
        /** @description What a site's current revision asks for that an inducted worker has not yet provided. */
        OutstandingRequirements: {
            /** @description Required documents whose current version has not been acknowledged. */
            documents: components["schemas"]["RevisionDocument"][];
            licenceTypes: string[];
            /** @description Notices that were added or reworded since the last acknowledged ones. */
            notices: components["schemas"]["RevisionNotice"][];
            /** Format: int32 */
            revisionNumber: number;
        };
        OwnAttendancePage: {
            items: components["schemas"]["Attendance"][];
            nextCursor: components["schemas"]["Id"] | null;
            open: components["schemas"]["Attendance"] | null;
        };
        OwnedSite: {
            id: components["schemas"]["Id"];
            name: string;
            /** @description The manager who would own the site. Null when there is none, so that it would be archived. */
            successorName: string | null;
        };
        PersonTotals: {
            company: string;
            fullName: string;
            totals: components["schemas"]["AttendanceTotals"];
            userId: components["schemas"]["Id"] | null;
        };
        RecordDocumentViewRequest: {
            /** @description The device's clock when the document had rendered. */
            openedAt: components["schemas"]["UtcInstant"];
            /** @description The device's clock when it sent this request. */
            sentAt: components["schemas"]["UtcInstant"];
            versionId: components["schemas"]["Id"];
        };
        RefreshTokenRequest: {
            refreshToken: string;
        };
        /** @description The sign-off requests that one attendance record has left, shared by all managers. */
        ReminderQuota: {
            nextAllowedAt: components["schemas"]["UtcInstant"] | null;
            /** Format: int32 */
            remainingCount: number;
        };
        ReorderNoticesRequest: {
            /** @description Every notice of the site, in the new order. */
            noticeIds: components["schemas"]["Id"][];
            /** @description The order that the caller last read, to detect a concurrent change. */
            previousNoticeIds: components["schemas"]["Id"][];
        };
        /** @description The delivery of an induction's e-mail. */
        Report: {
            /** Format: int32 */
            attempts: number;
            lastError: components["schemas"]["DeliveryError"] | null;
            nextAttemptAt: components["schemas"]["UtcInstant"] | null;
            sentAt: components["schemas"]["UtcInstant"] | null;
            status: components["schemas"]["ReportStatus"];
            /** @description The address of the latest attempt. Null before the first, or if its account was deleted. */
            toEmail: string | null;
        };
        /** @enum {string} */
        ReportStatus: "queued" | "sending" | "sent" | "failed";
        RevisionContent: {
            addressText: string;
            name: string;
            /** @description In display order: pinned notices first. */
            notices: components["schemas"]["RevisionNotice"][];
            requiredLicenceTypes: string[];
            safetyDocuments: components["schemas"]["RevisionDocument"][];
        };
        RevisionDocument: {
            id: components["schemas"]["Id"];
            mediaId: components["schemas"]["Id"];
            mimeType: components["schemas"]["MimeType"];
            /** Format: int32 */
            pageCount: number;
            required: boolean;
            /** Format: int64 */
            sizeBytes: number;
            title: string;
            versionId: components["schemas"]["Id"];
            /** Format: int32 */
            versionNumber: number;
        };
        RevisionNotice: {
            id: components["schemas"]["Id"];
            pinned: boolean;
            text: string;
        };
        /** @enum {string} */
        Role: "worker" | "manager";
        RollCall: {
            /** @description Those not seen come first, and each group is in order of name. */
            people: components["schemas"]["RollCallPerson"][];
            summary: components["schemas"]["RollCallSummary"];
        };
        RollCallPage: {
            items: components["schemas"]["RollCallSummary"][];
            nextCursor: components["schemas"]["Id"] | null;
        };
        /** @description One person as listed, with their result. It holds no contact, so account deletion leaves it alone. */
        RollCallPerson: {
            arrivedAt: components["schemas"]["UtcInstant"] | null;
            company: string | null;
            fullName: string;
            /** @description Whether a newer list, loaded during the roll call, no longer had this person. */
            isNoLongerListed: boolean;
            kind: components["schemas"]["RollCallPersonKind"];
            markedSafeAt: components["schemas"]["UtcInstant"] | null;
        };
        /** @enum {string} */
        RollCallPersonKind: "member" | "visitor" | "added";
        RollCallSummary: {
            finishedAt: components["schemas"]["UtcInstant"];
            /** @description Whether the phone's clock was more than 5 minutes out. */
            hasClockWarning: boolean;
            id: components["schemas"]["Id"];
            /** @description Whether it arrived after the site was archived. */
            isReceivedLate: boolean;
            listedAt: components["schemas"]["UtcInstant"] | null;
            /** Format: int32 */
            notSeenCount: number;
            /** Format: int32 */
            safeCount: number;
            startedAt: components["schemas"]["UtcInstant"];
            takenByName: string;
        };
        SaveCardRequest: {
            card: components["schemas"]["CardDetails"];
            id: components["schemas"]["Id"];
            uploadedMediaId?: components["schemas"]["Id"] | null;
        };
        SavedCard: components["schemas"]["CardDetails"] & {
            id: components["schemas"]["Id"];
            /** @description The caller's open sites whose newest card of this type has another number or expiry date. */
            outdatedSiteIds: components["schemas"]["Id"][];
            photoMediaId: components["schemas"]["Id"];
        };
        SendCodeRequest: {
            /** @description An e-mail address, or a mobile number in E.164 form. */
            contact: string;
        };
        SendReminderRequest: {
            id: components["schemas"]["Id"];
        };
        SetRoleRequest: {
            role: components["schemas"]["Role"];
        };
        SetSiteStatusRequest: {
            status: components["schemas"]["SiteStatus"];
        };
        SignInRequest: {
            arrivedAt: components["schemas"]["UtcInstant"];
            attendee?: components["schemas"]["Attendee"] | null;
            /** @description Also the id of the new record. */
            id: components["schemas"]["Id"];
            reason: string;
            /** @description The device's clock when it sent this request. */
            sentAt: components["schemas"]["UtcInstant"];
            siteId: components["schemas"]["Id"];
        };
        SignOffRequest: {
            departedAt: components["schemas"]["UtcInstant"];
            id: components["schemas"]["Id"];
            /** @description The device's clock when it sent this request. */
            sentAt: components["schemas"]["UtcInstant"];
        };
        SignaturePoint: {
            /** Format: double */
            x: number;
            /** Format: double */
            y: number;
        };
        SignatureSubmission: {
            /** @description A new random UUID, which is reserved for the image's upload. */
            mediaId: components["schemas"]["Id"];
            strokes: components["schemas"]["SignaturePoint"][][];
        };
        /** @description A site as one member sees it. */
        Site: {
            addressText: string;
            createdAt: components["schemas"]["UtcInstant"];
            id: components["schemas"]["Id"];
            /** @description Empty until the caller is inducted. */
            managers: components["schemas"]["ManagerContact"][];
            membership: components["schemas"]["Membership"];
            name: string;
            reasonPresets: string[];
            requiredLicenceTypes: string[];
            /** Format: int32 */
            revisionNumber: number;
            settings: components["schemas"]["SiteSettings"] | null;
            status: components["schemas"]["SiteStatus"];
            timeZone: string;
        };
        /** @description The fields of the site editor. */
        SiteDetails: {
            addressText: string;
            name: string;
            reasonPresets: string[];
            reportEmail: string;
            requiredLicenceTypes: string[];
            /** @description An IANA name, such as `Australia/Sydney`. */
            timeZone: string;
        };
        SiteRevision: components["schemas"]["RevisionContent"] & {
            /** Format: int32 */
            number: number;
        };
        SiteSettings: {
            code: string;
            /** Format: int32 */
            editVersion: number;
            /** @description Whether the site has safety records, which forbid its deletion. */
            hasRecords: boolean;
            /** @description Null after the account that owned the address was deleted. */
            reportEmail: string | null;
        };
        /** @enum {string} */
        SiteStatus: "active" | "archived";
        SmsRequest: {
            attendanceId: components["schemas"]["Id"];
            createdAt: components["schemas"]["UtcInstant"];
            id: components["schemas"]["Id"];
            sentBy: components["schemas"]["Id"];
            status: components["schemas"]["SmsRequestStatus"];
            /** @description Null once the recipient's account has been deleted. */
            toMobile: string | null;
        };
        /** @enum {string} */
        SmsRequestStatus: "queued" | "sent" | "failed";
        SubmitCardRequest: {
            card: components["schemas"]["CardSubmission"];
            id: components["schemas"]["Id"];
            /** @description The device's clock when it sent this request. */
            sentAt: components["schemas"]["UtcInstant"];
            submittedAt: components["schemas"]["UtcInstant"];
        };
        SubmitInductionRequest: {
            completedAt: components["schemas"]["UtcInstant"];
            id: components["schemas"]["Id"];
            licences: components["schemas"]["CardSubmission"][];
            openedDocumentIds: components["schemas"]["Id"][];
            /**
             * Format: int32
             * @description The site revision that the worker was shown.
             */
            revisionNumber: number;
            rulesAcknowledgedAt: components["schemas"]["UtcInstant"];
            safetyCard: components["schemas"]["CardSubmission"];
            /** @description The device's clock when it sent this request. */
            sentAt: components["schemas"]["UtcInstant"];
            signature: components["schemas"]["SignatureSubmission"];
            siteId: components["schemas"]["Id"];
        };
        SubmittedCard: {
            expiryDate: components["schemas"]["CalendarDate"] | null;
            id: components["schemas"]["Id"];
            /** @description Null for the safety card. */
            licenceType: string | null;
            number: string;
            photoMediaId: components["schemas"]["Id"];
        };
        SubmittedInduction: {
            id: components["schemas"]["Id"];
            status: components["schemas"]["InductionStatus"];
        };
        Tokens: {
            accessToken: string;
            refreshToken: string;
        };
        TransferOwnershipRequest: {
            userId: components["schemas"]["Id"];
        };
        UpdateDocumentRequest: components["schemas"]["DocumentDetails"] & {
            /** Format: int32 */
            editVersion: number;
        };
        UpdateNoticeRequest: {
            /**
             * Format: int32
             * @description The `editVersion` on which the edit is based.
             */
            editVersion: number;
            pinned: boolean;
            text: string;
        };
        UpdateProfileRequest: {
            company: string;
            email?: string | null;
            fullName: string;
            mobile: string;
            trade: string;
        };
        UpdateSiteRequest: components["schemas"]["SiteDetails"] & {
            /**
             * Format: int32
             * @description The `settings.editVersion` on which the edit is based.
             */
            editVersion: number;
        };
        UploadForm: {
            file: components["schemas"]["BinaryBody"];
        };
        UploadedMedia: {
            id: components["schemas"]["Id"];
            url: string;
        };
        User: {
            company: string;
            createdAt: components["schemas"]["UtcInstant"];
            email: string | null;
            fullName: string;
            /** @description False until Profile setup is saved; `fullName`, `company` and `trade` are empty until then. */
            hasProfile: boolean;
            id: components["schemas"]["Id"];
            isEmailVerified: boolean;
            isMobileVerified: boolean;
            mobile: string | null;
            trade: string;
        };
        /**
         * Format: date-time
         * @description An instant with millisecond precision: RFC 3339 in JSON, an integer in the database.
         */
        UtcInstant: string;
        VerifyCodeRequest: {
            code: string;
            contact: string;
        };
        VoidAttendanceRequest: {
            id: components["schemas"]["Id"];
            /** @description Why the record is voided. */
            note: string;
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
    list_own_attendance: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["schemas"]["Id"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwnAttendancePage"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in_to_site: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attendance"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_attendance_detail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                attendanceId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AttendanceDetail"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_off_site: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                attendanceId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignOffRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attendance"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    correct_attendance: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                attendanceId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CorrectAttendanceRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attendance"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    send_reminder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                attendanceId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SendReminderRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SmsRequest"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    void_attendance: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                attendanceId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VoidAttendanceRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attendance"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    send_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SendCodeRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    log_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refresh_login: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Tokens"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    log_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyCodeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Login"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_capabilities: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Capabilities"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_history: {
        parameters: {
            query: {
                /** @description Omitted for every site that the caller manages. */
                siteId?: components["schemas"]["Id"];
                /** @description The first date, in each site's own time zone. */
                startDate: components["schemas"]["CalendarDate"];
                /** @description The last date, inclusive. */
                endDate: components["schemas"]["CalendarDate"];
                userId?: components["schemas"]["Id"];
                /** @description The full name of a visitor, who has no user id. */
                visitorName?: string;
                company?: string;
                status?: "on_site" | "signed_off" | "auto_closed" | "corrected" | "voided";
                /** @description Words that must each occur in the name, company, trade or reason, ignoring case and accents. */
                search?: string;
                /** @description The `nextCursor` of the previous page. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HistoryPage"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_register: {
        parameters: {
            query: {
                /** @description Omitted for every site that the caller manages. */
                siteId?: components["schemas"]["Id"];
                /** @description The first date, in each site's own time zone. */
                startDate: components["schemas"]["CalendarDate"];
                /** @description The last date, inclusive. */
                endDate: components["schemas"]["CalendarDate"];
                userId?: components["schemas"]["Id"];
                /** @description The full name of a visitor, who has no user id. */
                visitorName?: string;
                company?: string;
                status?: "on_site" | "signed_off" | "auto_closed" | "corrected" | "voided";
                /** @description Words that must each occur in the name, company, trade or reason, ignoring case and accents. */
                search?: string;
                format: "csv" | "xlsx" | "pdf";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": components["schemas"]["BinaryBody"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    summarize_history: {
        parameters: {
            query: {
                /** @description Omitted for every site that the caller manages. */
                siteId?: components["schemas"]["Id"];
                /** @description The first date, in each site's own time zone. */
                startDate: components["schemas"]["CalendarDate"];
                /** @description The last date, inclusive. */
                endDate: components["schemas"]["CalendarDate"];
                userId?: components["schemas"]["Id"];
                /** @description The full name of a visitor, who has no user id. */
                visitorName?: string;
                company?: string;
                status?: "on_site" | "signed_off" | "auto_closed" | "corrected" | "voided";
                /** @description Words that must each occur in the name, company, trade or reason, ignoring case and accents. */
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HistorySummary"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submit_induction: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SubmitInductionRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubmittedInduction"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_induction_detail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inductionId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InductionDetail"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_induction_pdf: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inductionId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": components["schemas"]["BinaryBody"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    resend_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inductionId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateProfileRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_saved_cards: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedCard"][];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_card: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SaveCardRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_saved_card: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                cardId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_contact: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyCodeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyCodeRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_owned_sites: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwnedSite"][];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_timesheet: {
        parameters: {
            query: {
                /** @description The first date, in each site's own time zone. */
                startDate: components["schemas"]["CalendarDate"];
                /** @description The last date, inclusive. */
                endDate: components["schemas"]["CalendarDate"];
                format: "csv" | "xlsx" | "pdf";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": components["schemas"]["BinaryBody"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upload_media: {
        parameters: {
            query?: {
                /** @description A random UUID from the client, which makes the upload repeatable. It may name a reserved row. */
                id?: components["schemas"]["Id"] | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["UploadForm"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadedMedia"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mediaId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": components["schemas"]["BinaryBody"];
                };
            };
            206: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": components["schemas"]["BinaryBody"];
                };
            };
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_notice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                noticeId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateNoticeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Notice"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_notice: {
        parameters: {
            query: {
                /** @description The `editVersion` that the caller last read. */
                editVersion: number;
            };
            header?: never;
            path: {
                noticeId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_reachability: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    get_site_link_page: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                code: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_sites: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Site"][];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_site: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateSiteRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Site"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    look_up_site: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LookUpSiteRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Site"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_site: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateSiteRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Site"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_site: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_acknowledgement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateAcknowledgementRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_board: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Board"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    open_board_socket: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            101: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submit_card: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SubmitCardRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_site_code: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChangeSiteCodeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Site"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_document_view: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordDocumentViewRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_documents: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Document"][];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_document: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateDocumentRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Document"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_document: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
                documentId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateDocumentRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Document"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_document: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
                documentId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_document_readers: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
                documentId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DocumentReader"][];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_document_versions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
                documentId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DocumentVersion"][];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    add_document_version: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
                documentId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewDocumentVersion"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Document"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    hide_site: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_induction_summary: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InductionSummary"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_inductions: {
        parameters: {
            query?: {
                /** @description Words that must all occur in the name, company or trade, ignoring case and accents. */
                search?: string;
                /** @description `queued` includes the reports that are being sent. */
                status?: "queued" | "sending" | "sent" | "failed";
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["schemas"]["Id"];
            };
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InductionPage"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_members: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Member"][];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    block_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
                userId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unblock_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
                userId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_member_role: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
                userId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SetRoleRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_notices: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Notice"][];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_notice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateNoticeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Notice"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reorder_notices: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReorderNoticesRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Notice"][];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_outstanding_requirements: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OutstandingRequirements"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    transfer_ownership: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TransferOwnershipRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_gate_poster: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": components["schemas"]["BinaryBody"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    resend_failed_reports: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_current_revision: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SiteRevision"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_roll_calls: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["schemas"]["Id"] | null;
            };
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RollCallPage"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_roll_call: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateRollCallRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RollCall"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_roll_call: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
                rollCallId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RollCall"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_roll_call_pdf: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
                rollCallId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": components["schemas"]["BinaryBody"];
                };
            };
            /** @description The request was refused or failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_site_status: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                siteId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SetSiteStatusRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Site"];
                };
            };
            /** @description The request was refused or failed */
            default: {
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
