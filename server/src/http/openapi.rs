use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::extensions::Extensions;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use super::routes::configure_routes;
use crate::clock::CalendarDate;
use crate::error::ErrorResponse;
use crate::limits::describe_limits;

#[derive(OpenApi)]
#[openapi(
    info(title = "Tallygate API"),
    components(schemas(CalendarDate, ErrorResponse)),
    security(("accessToken" = [])),
)]
struct BaseDocument;

/// Builds the OpenAPI document from the same route table that the server uses.
pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(configure_routes)
        .split_for_parts();
    document.info.license = None;
    document.extensions = Some(Extensions::from_iter([("x-limits", describe_limits())]));
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "accessToken",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    add_error_responses(&mut document);
    document
}

fn add_error_responses(document: &mut utoipa::openapi::OpenApi) {
    let error_response = ResponseBuilder::new()
        .description("The request was refused or failed")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorResponse"))),
        )
        .build();
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.patch,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
}
