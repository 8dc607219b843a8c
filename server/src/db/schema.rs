// @generated automatically by Diesel CLI.

diesel::table! {
    acknowledgements (id) {
        id -> Binary,
        induction_id -> Binary,
        revision_number -> Integer,
        document_version_id -> Nullable<Binary>,
        acknowledged_at -> BigInt,
        received_at -> BigInt,
    }
}

diesel::table! {
    attendance (id) {
        id -> Binary,
        site_id -> Binary,
        user_id -> Nullable<Binary>,
        full_name -> Text,
        company -> Text,
        trade -> Text,
        visitor_mobile -> Nullable<Text>,
        induction_state -> Text,
        reason -> Text,
        status -> Text,
        arrived_at -> BigInt,
        departed_at -> Nullable<BigInt>,
        effective_arrived_at -> BigInt,
        received_at -> BigInt,
        clock_offset_ms -> BigInt,
        is_received_late -> Bool,
        signed_in_by -> Nullable<Text>,
        signed_off_by -> Nullable<Text>,
        corrected_at -> Nullable<BigInt>,
        voided_at -> Nullable<BigInt>,
        reminder_count -> Integer,
        last_reminder_at -> Nullable<BigInt>,
    }
}

diesel::table! {
    attendance_events (id) {
        id -> Binary,
        attendance_id -> Binary,
        sequence_number -> Integer,
        kind -> Text,
        actor_id -> Nullable<Binary>,
        actor_name -> Nullable<Text>,
        old_value -> Nullable<Text>,
        new_value -> Nullable<Text>,
        note -> Nullable<Text>,
        occurred_at -> BigInt,
        received_at -> BigInt,
        clock_offset_ms -> BigInt,
    }
}

diesel::table! {
    document_versions (id) {
        id -> Binary,
        document_id -> Binary,
        number -> Integer,
        media_id -> Binary,
        revision_label -> Nullable<Text>,
        note -> Nullable<Text>,
        uploader_name -> Text,
        created_at -> BigInt,
        thumbnail_media_id -> Nullable<Binary>,
        is_thumbnail_pending -> Bool,
    }
}

diesel::table! {
    document_views (version_id, user_id) {
        version_id -> Binary,
        user_id -> Binary,
        opened_at -> BigInt,
    }
}

diesel::table! {
    documents (id) {
        id -> Binary,
        site_id -> Binary,
        title -> Text,
        category -> Text,
        required -> Bool,
        current_version_number -> Integer,
        edit_version -> Integer,
        updated_at -> BigInt,
        deleted_at -> Nullable<BigInt>,
        is_evidence -> Bool,
    }
}

diesel::table! {
    inductions (id) {
        id -> Binary,
        site_id -> Binary,
        user_id -> Binary,
        revision_number -> Integer,
        status -> Text,
        full_name -> Text,
        company -> Text,
        trade -> Text,
        rules_acknowledged_at -> BigInt,
        opened_document_ids -> Text,
        signature_media_id -> Binary,
        completed_at -> BigInt,
        received_at -> BigInt,
        clock_offset_ms -> BigInt,
        is_received_late -> Bool,
        signature_strokes -> Text,
    }
}

diesel::table! {
    issued_site_codes (code) {
        code -> Text,
    }
}

diesel::table! {
    media (id) {
        id -> Binary,
        uploader_id -> Binary,
        owner_kind -> Text,
        site_id -> Nullable<Binary>,
        mime_type -> Nullable<Text>,
        size_bytes -> BigInt,
        page_count -> Integer,
        created_at -> BigInt,
        stored_at -> Nullable<BigInt>,
    }
}

diesel::table! {
    memberships (id) {
        id -> Binary,
        site_id -> Binary,
        user_id -> Binary,
        role -> Text,
        induction_state -> Text,
        induction_id -> Nullable<Binary>,
        joined_revision_number -> Integer,
        created_at -> BigInt,
        promoted_at -> Nullable<BigInt>,
        blocked_at -> Nullable<BigInt>,
        is_hidden -> Bool,
    }
}

diesel::table! {
    notices (id) {
        id -> Binary,
        site_id -> Binary,
        text -> Text,
        pinned -> Bool,
        position -> Integer,
        edit_version -> Integer,
        updated_at -> BigInt,
    }
}

diesel::table! {
    one_time_codes (id) {
        id -> Binary,
        contact -> Text,
        code_hash -> Text,
        attempt_count -> Integer,
        created_at -> BigInt,
    }
}

diesel::table! {
    rate_limit_events (id) {
        id -> Binary,
        key_hash -> Binary,
        expires_at -> BigInt,
    }
}

diesel::table! {
    refresh_tokens (token_hash) {
        token_hash -> Binary,
        family_id -> Binary,
        is_used -> Bool,
    }
}

diesel::table! {
    reports (id) {
        id -> Binary,
        induction_id -> Binary,
        site_id -> Binary,
        to_email -> Nullable<Text>,
        status -> Text,
        attempts -> Integer,
        last_error -> Nullable<Text>,
        due_at -> Nullable<BigInt>,
        created_at -> BigInt,
        sent_at -> Nullable<BigInt>,
    }
}

diesel::table! {
    roll_calls (id) {
        id -> Binary,
        site_id -> Binary,
        taken_by_id -> Binary,
        taken_by_name -> Text,
        started_at -> BigInt,
        finished_at -> BigInt,
        listed_at -> Nullable<BigInt>,
        received_at -> BigInt,
        clock_offset_ms -> BigInt,
        is_received_late -> Bool,
        safe_count -> Integer,
        not_seen_count -> Integer,
        people -> Text,
    }
}

diesel::table! {
    saved_cards (id) {
        id -> Binary,
        user_id -> Binary,
        licence_type -> Nullable<Text>,
        number -> Text,
        expiry_date -> Nullable<Text>,
        photo_media_id -> Binary,
        updated_at -> BigInt,
    }
}

diesel::table! {
    site_revisions (site_id, number) {
        site_id -> Binary,
        number -> Integer,
        content -> Text,
        created_at -> BigInt,
    }
}

diesel::table! {
    sites (id) {
        id -> Binary,
        code -> Text,
        owner_id -> Binary,
        name -> Text,
        address_text -> Text,
        time_zone -> Text,
        report_email -> Nullable<Text>,
        required_licence_types -> Text,
        reason_presets -> Text,
        revision_number -> Integer,
        edit_version -> Integer,
        created_at -> BigInt,
        archived_at -> Nullable<BigInt>,
    }
}

diesel::table! {
    sms_requests (id) {
        id -> Binary,
        attendance_id -> Binary,
        to_mobile -> Nullable<Text>,
        status -> Text,
        sent_by -> Binary,
        created_at -> BigInt,
    }
}

diesel::table! {
    submitted_cards (id) {
        id -> Binary,
        membership_id -> Binary,
        induction_id -> Nullable<Binary>,
        licence_type -> Nullable<Text>,
        number -> Text,
        expiry_date -> Nullable<Text>,
        photo_media_id -> Binary,
        submitted_at -> BigInt,
    }
}

diesel::table! {
    token_families (id) {
        id -> Binary,
        user_id -> Binary,
        last_used_at -> BigInt,
    }
}

diesel::table! {
    users (id) {
        id -> Binary,
        full_name -> Text,
        company -> Text,
        trade -> Text,
        mobile -> Nullable<Text>,
        is_mobile_verified -> Bool,
        email -> Nullable<Text>,
        is_email_verified -> Bool,
        created_at -> BigInt,
        deleted_at -> Nullable<BigInt>,
    }
}

diesel::joinable!(acknowledgements -> document_versions (document_version_id));
diesel::joinable!(acknowledgements -> inductions (induction_id));
diesel::joinable!(attendance -> sites (site_id));
diesel::joinable!(attendance -> users (user_id));
diesel::joinable!(attendance_events -> attendance (attendance_id));
diesel::joinable!(attendance_events -> users (actor_id));
diesel::joinable!(document_versions -> documents (document_id));
diesel::joinable!(document_versions -> media (media_id));
diesel::joinable!(document_views -> document_versions (version_id));
diesel::joinable!(document_views -> users (user_id));
diesel::joinable!(documents -> sites (site_id));
diesel::joinable!(inductions -> media (signature_media_id));
diesel::joinable!(inductions -> sites (site_id));
diesel::joinable!(inductions -> users (user_id));
diesel::joinable!(media -> sites (site_id));
diesel::joinable!(media -> users (uploader_id));
diesel::joinable!(memberships -> sites (site_id));
diesel::joinable!(memberships -> users (user_id));
diesel::joinable!(notices -> sites (site_id));
diesel::joinable!(refresh_tokens -> token_families (family_id));
diesel::joinable!(reports -> inductions (induction_id));
diesel::joinable!(reports -> sites (site_id));
diesel::joinable!(roll_calls -> sites (site_id));
diesel::joinable!(roll_calls -> users (taken_by_id));
diesel::joinable!(saved_cards -> media (photo_media_id));
diesel::joinable!(saved_cards -> users (user_id));
diesel::joinable!(site_revisions -> sites (site_id));
diesel::joinable!(sites -> issued_site_codes (code));
diesel::joinable!(sites -> users (owner_id));
diesel::joinable!(sms_requests -> attendance (attendance_id));
diesel::joinable!(sms_requests -> users (sent_by));
diesel::joinable!(submitted_cards -> inductions (induction_id));
diesel::joinable!(submitted_cards -> media (photo_media_id));
diesel::joinable!(submitted_cards -> memberships (membership_id));
diesel::joinable!(token_families -> users (user_id));

diesel::allow_tables_to_appear_in_same_query!(
    acknowledgements,
    attendance,
    attendance_events,
    document_versions,
    document_views,
    documents,
    inductions,
    issued_site_codes,
    media,
    memberships,
    notices,
    one_time_codes,
    rate_limit_events,
    refresh_tokens,
    reports,
    roll_calls,
    saved_cards,
    site_revisions,
    sites,
    sms_requests,
    submitted_cards,
    token_families,
    users,
);
