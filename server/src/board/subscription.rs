use std::time::Duration;

use actix_web::web::Data;
use futures_util::stream::{self, Stream};
use tokio::sync::watch;
use tokio::time::{Instant, sleep_until, timeout};

use crate::accounts::service::authenticate_user;
use crate::db::Id;
use crate::error::ApiResult;
use crate::memberships::guards::require_manager;
use crate::state::AppState;

const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(15);

/// Changes within this interval of a message are coalesced into the next one.
const MIN_MESSAGE_INTERVAL: Duration = Duration::from_millis(50);

#[derive(strum::Display)]
#[strum(serialize_all = "snake_case")]
pub enum BoardMessage {
    Changed,
    Heartbeat,
}

/// Yields `Changed` at once and after each change. The stream is pulled, so a slow subscriber
/// queues nothing. The token and the membership are checked before every message.
pub fn subscribe_to_board(
    state: Data<AppState>,
    site_id: Id,
    access_token: String,
) -> impl Stream<Item = ApiResult<BoardMessage>> {
    let subscription = Subscription {
        state,
        site_id,
        access_token,
        changes: None,
        next_message_at: Instant::now(),
    };
    stream::try_unfold(subscription, async |mut subscription| {
        Ok(Some((subscription.wait_for_message().await?, subscription)))
    })
}

struct Subscription {
    state: Data<AppState>,
    site_id: Id,
    access_token: String,
    /// `None` until the first authorization, so that only a manager can allocate a site's channel.
    changes: Option<watch::Receiver<()>>,
    next_message_at: Instant,
}

impl Subscription {
    async fn wait_for_message(&mut self) -> ApiResult<BoardMessage> {
        let Some(changes) = &mut self.changes else {
            self.authorize_subscriber().await?;
            self.changes = Some(self.state.board_changes.subscribe_to_site(self.site_id));
            return Ok(BoardMessage::Changed);
        };
        sleep_until(self.next_message_at).await;
        let message = match timeout(HEARTBEAT_INTERVAL, changes.changed()).await {
            Ok(_) => BoardMessage::Changed,
            Err(_) => BoardMessage::Heartbeat,
        };
        self.authorize_subscriber().await?;
        self.next_message_at = Instant::now() + MIN_MESSAGE_INTERVAL;
        Ok(message)
    }

    async fn authorize_subscriber(&self) -> ApiResult<()> {
        let user = authenticate_user(&self.state, &self.access_token).await?;
        let site_id = self.site_id;
        self.state
            .db
            .read(move |connection| require_manager(connection, site_id, user.id))
            .await?;
        Ok(())
    }
}
