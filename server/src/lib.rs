//! The Tallygate server. A binary builds an [`state::AppState`] from its clock, SMS sender and
//! mail transport, then calls [`http::start_server`] and [`jobs::spawn_jobs`].

pub mod account_deletion;
pub mod accounts;
pub mod attendance;
pub mod backup;
pub mod board;
pub mod cards;
pub mod clock;
pub mod config;
pub mod db;
pub mod documents;
pub mod error;
pub mod exports;
pub mod history;
pub mod http;
pub mod inductions;
pub mod jobs;
pub mod limits;
pub mod media;
pub mod memberships;
pub mod messaging;
pub mod notices;
pub mod people;
pub mod posters;
pub mod rate_limits;
pub mod reminders;
pub mod rendering;
pub mod reports;
pub mod retention;
pub mod revisions;
pub mod roll_calls;
pub mod search;
pub mod sites;
pub mod state;
pub mod telemetry;
pub mod validation;
