//! The board's WebSocket, and the only module that uses actix-web-actors.
//!
//! The client sends its access token as the first text message. The server answers `changed`, and
//! repeats it after each change. While nothing changes it sends `heartbeat`, because JavaScript
//! cannot observe ping frames. A refusal closes the socket with 4000 plus its HTTP status.

use std::time::Duration;

use actix::{Actor, ActorContext, AsyncContext, StreamHandler};
use actix_web::web::{Data, Payload};
use actix_web::{HttpRequest, HttpResponse, ResponseError};
use actix_web_actors::ws::{
    CloseCode, Message, ProtocolError, WebsocketContext, WsResponseBuilder,
};
use jiff::SignedDuration;

use super::subscription::{BoardMessage, subscribe_to_board};
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const TOKEN_TIMEOUT: Duration = Duration::from_secs(15);
const PONG_TIMEOUT: SignedDuration = SignedDuration::from_secs(30);
const MAX_FRAME_BYTES: usize = 4096;
const REFUSAL_CLOSE_CODE_BASE: u16 = 4000;

pub fn start_socket(
    state: Data<AppState>,
    site_id: Id,
    request: &HttpRequest,
    payload: Payload,
) -> ApiResult<HttpResponse> {
    let socket = BoardSocket {
        state,
        site_id,
        has_received_token: false,
        unanswered_ping_at: None,
    };
    WsResponseBuilder::new(socket, request, payload)
        .frame_size(MAX_FRAME_BYTES)
        .start()
        .map_err(|error| ApiError::MalformedRequest(error.to_string()))
}

struct BoardSocket {
    state: Data<AppState>,
    site_id: Id,
    has_received_token: bool,
    unanswered_ping_at: Option<UtcInstant>,
}

impl Actor for BoardSocket {
    type Context = WebsocketContext<Self>;

    fn started(&mut self, context: &mut Self::Context) {
        context.run_later(TOKEN_TIMEOUT, |socket, context| {
            if !socket.has_received_token {
                close_socket(context, get_close_code(&ApiError::Unauthenticated));
            }
        });
    }
}

impl StreamHandler<Result<Message, ProtocolError>> for BoardSocket {
    fn handle(&mut self, message: Result<Message, ProtocolError>, context: &mut Self::Context) {
        match message {
            Ok(Message::Text(access_token)) if !self.has_received_token => {
                self.has_received_token = true;
                let state = self.state.clone();
                context.add_stream(subscribe_to_board(state, self.site_id, access_token.into()));
            }
            Ok(Message::Ping(payload)) => context.pong(&payload),
            Ok(Message::Pong(_)) => self.unanswered_ping_at = None,
            Ok(Message::Close(_)) => close_socket(context, CloseCode::Normal),
            _ => close_socket(context, CloseCode::Protocol),
        }
    }
}

impl StreamHandler<ApiResult<BoardMessage>> for BoardSocket {
    fn handle(&mut self, message: ApiResult<BoardMessage>, context: &mut Self::Context) {
        match message {
            Ok(message) => {
                context.text(message.to_string());
                self.check_client_is_reading(context);
            }
            Err(error) => close_socket(context, get_close_code(&error)),
        }
    }
}

impl BoardSocket {
    /// A client answers a ping only after it has read every earlier message.
    fn check_client_is_reading(&mut self, context: &mut WebsocketContext<Self>) {
        let now = self.state.clock.now();
        match self.unanswered_ping_at {
            None => {
                self.unanswered_ping_at = Some(now);
                context.ping(b"");
            }
            Some(ping_at) if now - ping_at > PONG_TIMEOUT => {
                close_socket(context, get_close_code(&ApiError::RequestTimeout));
            }
            Some(_) => {}
        }
    }
}

fn get_close_code(error: &ApiError) -> CloseCode {
    CloseCode::Other(REFUSAL_CLOSE_CODE_BASE + error.status_code().as_u16())
}

fn close_socket(context: &mut WebsocketContext<BoardSocket>, code: CloseCode) {
    context.close(Some(code.into()));
    context.stop();
}
