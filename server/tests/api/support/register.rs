use futures_util::{SinkExt, StreamExt};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::sites::TestSite;
use super::*;

impl TestApp {
    /// Records a whole visit, moving the clock to each of its times. Returns the record's id.
    pub async fn create_visit(
        &self,
        site: &TestSite,
        worker: &TestUser,
        arrived_at: &str,
        departed_at: &str,
    ) -> Id {
        self.clock.set_time(parse_instant(arrived_at));
        let id = worker.create_attendance(site, worker.get_time()).await;
        self.clock.set_time(parse_instant(departed_at));
        worker.sign_off(id).await.expect_success();
        id
    }

    pub async fn create_second_manager(&self, site: &TestSite) -> TestUser {
        let manager = self.create_inducted_worker(site, "Priya Nair").await;
        site.set_role(&manager, "manager").await;
        manager
    }

    /// Opens the board's socket and sends `access_token`, without reading the answer.
    pub async fn open_board_socket(&self, site: &TestSite, access_token: &str) -> TestSocket {
        let base_url = self.url.replacen("http", "ws", 1);
        let (mut stream, _) = connect_async(format!("{base_url}/sites/{}/board/socket", site.id))
            .await
            .unwrap();
        stream.send(Message::text(access_token)).await.unwrap();
        TestSocket { stream }
    }

    /// Opens the board's socket as `manager`, and reads its first message.
    pub async fn subscribe_to_board(&self, site: &TestSite, manager: &TestUser) -> TestSocket {
        let mut socket = self
            .open_board_socket(site, &manager.get_access_token().await)
            .await;
        assert_eq!(socket.read_message().await, "changed");
        socket
    }
}

pub struct TestSocket {
    pub stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
}

impl TestSocket {
    /// Returns the next text message other than a heartbeat, or `close <code>` for a close frame.
    pub async fn read_message(&mut self) -> String {
        loop {
            match self.stream.next().await.unwrap().unwrap() {
                Message::Text(text) if text != "heartbeat" => return text.to_string(),
                Message::Close(frame) => return format!("close {}", frame.unwrap().code),
                _ => {}
            }
        }
    }
}

impl TestSite {
    pub async fn get_board(&self) -> Value {
        self.manager
            .get(&format!("/sites/{}/board", self.id))
            .await
            .expect_success()
    }

    /// Builds the query string of a History filter for this site.
    pub fn build_filter(&self, start_date: &str, end_date: &str) -> String {
        format!(
            "siteId={}&startDate={start_date}&endDate={end_date}",
            self.id
        )
    }

    /// The filter for the month in which a test starts.
    pub fn build_january_filter(&self) -> String {
        self.build_filter("2027-01-01", "2027-01-31")
    }
}

impl TestUser {
    pub async fn send_reminder(&self, attendance_id: Id) -> TestResponse {
        self.send_reminder_with_id(attendance_id, Id::generate())
            .await
    }

    pub async fn send_reminder_with_id(&self, attendance_id: Id, request_id: Id) -> TestResponse {
        self.post(
            &format!("/attendance/{attendance_id}/sms"),
            &json!({ "id": request_id }),
        )
        .await
    }

    pub async fn get_history(&self, filter: &str) -> Value {
        self.get(&format!("/history?{filter}"))
            .await
            .expect_success()
    }

    pub async fn list_history_names(&self, filter: &str) -> Vec<Value> {
        pluck_field(&self.get_history(filter).await["items"], "fullName")
    }

    pub async fn get_history_summary(&self, filter: &str) -> Value {
        self.get(&format!("/history/summary?{filter}"))
            .await
            .expect_success()
    }

    pub async fn export_register(&self, filter: &str, format: &str) -> TestResponse {
        self.get(&format!("/history/export?{filter}&format={format}"))
            .await
    }
}

/// Returns `field` of each object in the array `items`.
pub fn pluck_field(items: &Value, field: &str) -> Vec<Value> {
    items
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}
