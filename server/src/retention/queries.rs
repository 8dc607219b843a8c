use diesel::dsl::{exists, not};
use diesel::prelude::*;

use crate::clock::UtcInstant;
use crate::db::Id;
use crate::db::schema::{
    acknowledgements, attendance, inductions, media, memberships, roll_calls, submitted_cards,
};
use crate::memberships::models::MembershipRow;

/// Uses the server's times, so that neither a wrong device clock nor a backdated correction
/// shortens a record's retention.
pub fn list_expired_attendance_ids(
    connection: &mut SqliteConnection,
    cutoff: UtcInstant,
) -> QueryResult<Vec<Id>> {
    attendance::table
        .filter(attendance::effective_arrived_at.lt(cutoff))
        .filter(attendance::received_at.lt(cutoff))
        .select(attendance::id)
        .load(connection)
}

pub fn delete_attendance(
    connection: &mut SqliteConnection,
    attendance_ids: &[Id],
) -> QueryResult<usize> {
    diesel::delete(attendance::table.filter(attendance::id.eq_any(attendance_ids)))
        .execute(connection)
}

pub fn delete_expired_roll_calls(
    connection: &mut SqliteConnection,
    cutoff: UtcInstant,
) -> QueryResult<usize> {
    diesel::delete(roll_calls::table.filter(roll_calls::received_at.lt(cutoff))).execute(connection)
}

/// Inducted members with no attendance left, and no induction, card or acknowledgement since `cutoff`.
pub fn list_inactive_memberships(
    connection: &mut SqliteConnection,
    cutoff: UtcInstant,
) -> QueryResult<Vec<MembershipRow>> {
    let recent_induction = inductions::table
        .filter(inductions::id.nullable().eq(memberships::induction_id))
        .filter(inductions::received_at.ge(cutoff));
    let recent_card = submitted_cards::table
        .filter(submitted_cards::membership_id.eq(memberships::id))
        .filter(submitted_cards::submitted_at.ge(cutoff));
    let recent_acknowledgement = acknowledgements::table
        .filter(
            acknowledgements::induction_id
                .nullable()
                .eq(memberships::induction_id),
        )
        .filter(acknowledgements::received_at.ge(cutoff));
    let remaining_attendance = attendance::table
        .filter(attendance::user_id.eq(memberships::user_id.nullable()))
        .filter(attendance::site_id.eq(memberships::site_id));
    memberships::table
        .filter(memberships::induction_id.is_not_null())
        .filter(not(exists(recent_induction)))
        .filter(not(exists(recent_card)))
        .filter(not(exists(recent_acknowledgement)))
        .filter(not(exists(remaining_attendance)))
        .load(connection)
}

/// Deletes the member's inductions, cards and their media rows, and returns the media ids.
pub fn delete_induction_evidence(
    connection: &mut SqliteConnection,
    membership: &MembershipRow,
) -> QueryResult<Vec<Id>> {
    let photo_ids: Vec<Id> = diesel::delete(submitted_cards::table)
        .filter(submitted_cards::membership_id.eq(membership.id))
        .returning(submitted_cards::photo_media_id)
        .get_results(connection)?;
    let signature_ids: Vec<Id> = diesel::delete(inductions::table)
        .filter(inductions::user_id.eq(membership.user_id))
        .filter(inductions::site_id.eq(membership.site_id))
        .returning(inductions::signature_media_id)
        .get_results(connection)?;
    let media_ids = [photo_ids, signature_ids].concat();
    diesel::delete(media::table.filter(media::id.eq_any(&media_ids))).execute(connection)?;
    Ok(media_ids)
}
