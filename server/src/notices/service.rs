use diesel::prelude::*;

use super::dto::{CreateNoticeRequest, Notice, ReorderNoticesRequest, UpdateNoticeRequest};
use super::models::NoticeRow;
use super::queries;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::limits::{MAX_NOTICE_LENGTH, MAX_NOTICES_PER_SITE};
use crate::memberships::guards::{require_manager, require_member};
use crate::revisions::service::record_revision;
use crate::state::AppState;
use crate::validation::{check_count, parse_multiline_text};

pub async fn list_notices(state: &AppState, user_id: Id, site_id: Id) -> ApiResult<Vec<Notice>> {
    state
        .db
        .read(move |connection| {
            require_member(connection, site_id, user_id)?;
            load_notices(connection, site_id)
        })
        .await
}

pub async fn create_notice(
    state: &AppState,
    user_id: Id,
    site_id: Id,
    request: CreateNoticeRequest,
) -> ApiResult<Notice> {
    let now = state.clock.now();
    state
        .db
        .write(move |connection| {
            require_manager(connection, site_id, user_id)?;
            match queries::get_notice(connection, request.id).optional()? {
                Some(notice) if notice.site_id == site_id => return Ok(notice.into()),
                Some(_) => return Err(ApiError::IdConflict),
                None => {}
            }
            let notice = NoticeRow {
                id: request.id,
                site_id,
                text: parse_multiline_text("text", &request.text, MAX_NOTICE_LENGTH)?,
                pinned: request.pinned,
                position: get_next_position(connection, site_id)?,
                edit_version: 1,
                updated_at: now,
            };
            queries::insert_notice(connection, &notice)?;
            record_revision(connection, site_id, now)?;
            Ok(notice.into())
        })
        .await
}

pub async fn update_notice(
    state: &AppState,
    user_id: Id,
    notice_id: Id,
    request: UpdateNoticeRequest,
) -> ApiResult<Notice> {
    let now = state.clock.now();
    state
        .db
        .write(move |connection| {
            let notice = queries::get_notice(connection, notice_id)?;
            require_manager(connection, notice.site_id, user_id)?;
            let text = parse_multiline_text("text", &request.text, MAX_NOTICE_LENGTH)?;
            // A replay carries a stale `edit_version`, and must succeed.
            if notice.text == text && notice.pinned == request.pinned {
                return Ok(notice.into());
            }
            if notice.edit_version != request.edit_version {
                return Err(ApiError::EditConflict);
            }
            let notice = NoticeRow {
                text,
                pinned: request.pinned,
                edit_version: notice.edit_version + 1,
                updated_at: now,
                ..notice
            };
            queries::update_notice(connection, &notice)?;
            record_revision(connection, notice.site_id, now)?;
            Ok(notice.into())
        })
        .await
}

/// Deleting a notice that no longer exists succeeds, so that a replay does.
pub async fn delete_notice(
    state: &AppState,
    user_id: Id,
    notice_id: Id,
    edit_version: i32,
) -> ApiResult<()> {
    let now = state.clock.now();
    state
        .db
        .write(move |connection| {
            let Some(notice) = queries::get_notice(connection, notice_id).optional()? else {
                return Ok(());
            };
            require_manager(connection, notice.site_id, user_id)?;
            if notice.edit_version != edit_version {
                return Err(ApiError::EditConflict);
            }
            queries::delete_notice(connection, notice_id)?;
            record_revision(connection, notice.site_id, now)?;
            Ok(())
        })
        .await
}

pub async fn reorder_notices(
    state: &AppState,
    user_id: Id,
    site_id: Id,
    request: ReorderNoticesRequest,
) -> ApiResult<Vec<Notice>> {
    let now = state.clock.now();
    state
        .db
        .write(move |connection| {
            require_manager(connection, site_id, user_id)?;
            check_new_order(&queries::list_notices(connection, site_id)?, &request)?;
            queries::update_positions(connection, &request.notice_ids)?;
            record_revision(connection, site_id, now)?;
            load_notices(connection, site_id)
        })
        .await
}

fn load_notices(connection: &mut SqliteConnection, site_id: Id) -> ApiResult<Vec<Notice>> {
    let notices = queries::list_notices(connection, site_id)?;
    Ok(notices.into_iter().map(Notice::from).collect())
}

/// Fails with `TooMany` when the site has no room for another notice.
fn get_next_position(connection: &mut SqliteConnection, site_id: Id) -> ApiResult<i32> {
    let notices = queries::list_notices(connection, site_id)?;
    check_count("notices", notices.len() + 1, MAX_NOTICES_PER_SITE)?;
    let last_position = notices.iter().map(|notice| notice.position).max();
    Ok(last_position.map_or(0, |position| position + 1))
}

fn check_new_order(notices: &[NoticeRow], request: &ReorderNoticesRequest) -> ApiResult<()> {
    let current_ids: Vec<Id> = notices.iter().map(|notice| notice.id).collect();
    let is_replay = current_ids == request.notice_ids;
    if !is_replay && current_ids != request.previous_notice_ids {
        return Err(ApiError::EditConflict);
    }
    let is_permutation = current_ids.len() == request.notice_ids.len()
        && current_ids.iter().all(|id| request.notice_ids.contains(id));
    if !is_permutation {
        return Err(ApiError::invalid_value(
            "noticeIds",
            "is not a permutation of the site's notices",
        ));
    }
    Ok(())
}
