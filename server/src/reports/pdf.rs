use super::content::ReportContent;
use super::evidence::require_evidence_access;
use crate::accounts::queries::get_user;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::inductions::models::InductionStatus;
use crate::inductions::queries::get_induction;
use crate::rendering::PdfRequest;
use crate::state::AppState;

const TEMPLATE: &str = include_str!("../../templates/induction_report.typ");

pub struct ReportPdf {
    pub file_name: String,
    pub bytes: Vec<u8>,
}

/// An induction whose files have not all arrived has no PDF, and is `NotFound`.
pub async fn export_report_pdf(
    state: &AppState,
    user_id: Id,
    induction_id: Id,
) -> ApiResult<ReportPdf> {
    let now = state.clock.now();
    let content = state
        .db
        .read(move |connection| {
            let induction = get_induction(connection, induction_id)?;
            require_evidence_access(connection, &induction, user_id)?;
            if induction.status != InductionStatus::Complete {
                return Err(ApiError::NotFound);
            }
            let generated_by = get_user(connection, user_id)?.full_name;
            ReportContent::load(connection, induction, generated_by, now)
        })
        .await?;
    Ok(render_report_pdf(state, &content).await?)
}

pub async fn render_report_pdf(
    state: &AppState,
    content: &ReportContent,
) -> anyhow::Result<ReportPdf> {
    let mut request = PdfRequest::new(TEMPLATE, content)?;
    for media_id in content.list_media_ids() {
        request.add_image(
            media_id.to_string(),
            state.media_storage.get_file_path(media_id),
        );
    }
    Ok(ReportPdf {
        file_name: content.build_file_name(),
        bytes: state.renderer.write_pdf(request).await?,
    })
}
