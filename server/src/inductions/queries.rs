use diesel::dsl::exists;
use diesel::prelude::*;

use super::models::{AcknowledgementRow, InductionRow, InductionStatus};
use crate::db::Id;
use crate::db::schema::{acknowledgements, inductions, media, submitted_cards};

pub fn get_induction(
    connection: &mut SqliteConnection,
    induction_id: Id,
) -> QueryResult<InductionRow> {
    inductions::table.find(induction_id).first(connection)
}

/// A member has at most one, because each submission supersedes the pending one.
pub fn find_pending_induction(
    connection: &mut SqliteConnection,
    site_id: Id,
    user_id: Id,
) -> QueryResult<Option<InductionRow>> {
    inductions::table
        .filter(inductions::user_id.eq(user_id))
        .filter(inductions::site_id.eq(site_id))
        .filter(inductions::status.eq(InductionStatus::PendingUpload))
        .first(connection)
        .optional()
}

pub fn insert_induction(
    connection: &mut SqliteConnection,
    induction: &InductionRow,
) -> QueryResult<usize> {
    diesel::insert_into(inductions::table)
        .values(induction)
        .execute(connection)
}

pub fn update_induction_status(
    connection: &mut SqliteConnection,
    induction_id: Id,
    status: InductionStatus,
) -> QueryResult<usize> {
    diesel::update(inductions::table.find(induction_id))
        .set(inductions::status.eq(status))
        .execute(connection)
}

pub fn has_missing_files(
    connection: &mut SqliteConnection,
    induction: &InductionRow,
) -> QueryResult<bool> {
    let photo_ids = submitted_cards::table
        .filter(submitted_cards::induction_id.eq(induction.id))
        .select(submitted_cards::photo_media_id);
    let is_signature = media::id.eq(induction.signature_media_id);
    let missing_files = media::table
        .filter(is_signature.or(media::id.eq_any(photo_ids)))
        .filter(media::stored_at.is_null());
    diesel::select(exists(missing_files)).get_result(connection)
}

/// Oldest first.
pub fn list_acknowledgements(
    connection: &mut SqliteConnection,
    induction_id: Id,
) -> QueryResult<Vec<AcknowledgementRow>> {
    acknowledgements::table
        .filter(acknowledgements::induction_id.eq(induction_id))
        .order((acknowledgements::acknowledged_at, acknowledgements::id))
        .load(connection)
}

pub fn find_user_of_acknowledgement(
    connection: &mut SqliteConnection,
    acknowledgement_id: Id,
) -> QueryResult<Option<Id>> {
    acknowledgements::table
        .find(acknowledgement_id)
        .inner_join(inductions::table)
        .select(inductions::user_id)
        .first(connection)
        .optional()
}

pub fn insert_acknowledgement(
    connection: &mut SqliteConnection,
    acknowledgement: &AcknowledgementRow,
) -> QueryResult<usize> {
    diesel::insert_into(acknowledgements::table)
        .values(acknowledgement)
        .execute(connection)
}
