use std::collections::HashMap;
use std::sync::{Mutex, PoisonError};

use tokio::sync::watch;

use crate::db::Id;

/// Tells subscribers that a site's board changed. A `watch` channel coalesces a burst of changes.
#[derive(Default)]
pub struct BoardChanges {
    senders_by_site: Mutex<HashMap<Id, watch::Sender<()>>>,
}

impl BoardChanges {
    /// Call this after the transaction that changed the board, or who may see it, has committed.
    pub fn notify_site(&self, site_id: Id) {
        let mut senders = self
            .senders_by_site
            .lock()
            .unwrap_or_else(PoisonError::into_inner);
        let has_no_subscribers = senders
            .get(&site_id)
            .is_some_and(|sender| sender.send(()).is_err());
        if has_no_subscribers {
            senders.remove(&site_id);
        }
    }

    pub fn subscribe_to_site(&self, site_id: Id) -> watch::Receiver<()> {
        let mut senders = self
            .senders_by_site
            .lock()
            .unwrap_or_else(PoisonError::into_inner);
        senders.entry(site_id).or_default().subscribe()
    }
}
