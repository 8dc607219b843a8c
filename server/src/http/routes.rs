use actix_web::middleware::from_fn;
use utoipa_actix_web::scope;
use utoipa_actix_web::service_config::ServiceConfig;

use super::authentication::require_access_token;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.configure(configure_public_routes).service(
        scope("")
            .wrap(from_fn(require_access_token))
            .configure(configure_authenticated_routes),
    );
}

fn configure_public_routes(config: &mut ServiceConfig) {
    config.configure(super::health::configure_public_routes);
    config.configure(crate::accounts::routes::configure_public_routes);
    config.configure(crate::board::routes::configure_public_routes);
    config.configure(crate::posters::routes::configure_public_routes);
}

fn configure_authenticated_routes(config: &mut ServiceConfig) {
    config.configure(crate::account_deletion::routes::configure_routes);
    config.configure(crate::accounts::routes::configure_routes);
    config.configure(crate::attendance::routes::configure_routes);
    config.configure(crate::board::routes::configure_routes);
    config.configure(crate::cards::routes::configure_routes);
    config.configure(crate::inductions::routes::configure_routes);
    config.configure(crate::documents::routes::configure_routes);
    config.configure(crate::exports::routes::configure_routes);
    config.configure(crate::history::routes::configure_routes);
    config.configure(crate::media::routes::configure_routes);
    config.configure(crate::notices::routes::configure_routes);
    config.configure(crate::people::routes::configure_routes);
    config.configure(crate::reminders::routes::configure_routes);
    config.configure(crate::reports::routes::configure_routes);
    config.configure(crate::posters::routes::configure_routes);
    config.configure(crate::revisions::routes::configure_routes);
    config.configure(crate::roll_calls::routes::configure_routes);
    config.configure(crate::sites::routes::configure_routes);
}
