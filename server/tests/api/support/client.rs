use std::cell::RefCell;

use actix_web::web::Data;
use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder, StatusCode};
use serde_json::{Value, json};
use tallygate_server::accounts::dto::{Login, Tokens};
use tallygate_server::db::Id;
use tallygate_server::state::AppState;

use super::TestApp;

pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
    /// `Value::Null` when the body is not JSON.
    pub body: Value,
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status(), response.headers().clone());
        let bytes = response.bytes().await.unwrap().to_vec();
        let body = serde_json::from_slice(&bytes).unwrap_or_default();
        Self {
            status,
            headers,
            bytes,
            body,
        }
    }

    /// Returns the JSON body of a 2xx response.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(
            self.status.is_success(),
            "expected 2xx, got {}: {}",
            self.status,
            self.body
        );
        self.body
    }
}

#[track_caller]
pub fn assert_error(response: &TestResponse, status: StatusCode, code: &str) {
    assert_eq!(
        (response.status, &response.body["code"]),
        (status, &json!(code)),
        "{}",
        response.body
    );
}

#[track_caller]
pub fn assert_field_error(response: &TestResponse, code: &str, field: &str) {
    assert_error(response, StatusCode::UNPROCESSABLE_ENTITY, code);
    assert_eq!(response.body["field"], field);
}

/// A logged-in client. Like the app, it refreshes its access token when that has expired.
pub struct TestUser {
    pub id: Id,
    /// The mobile number or e-mail address with which the user logged in.
    pub contact: String,
    pub tokens: RefCell<Tokens>,
    base_url: String,
    http_client: reqwest::Client,
    pub(super) state: Data<AppState>,
}

impl TestUser {
    pub fn new(app: &TestApp, contact: &str, login: Login) -> Self {
        Self {
            id: login.user.id,
            contact: contact.to_owned(),
            tokens: RefCell::new(login.tokens),
            base_url: app.url.clone(),
            http_client: app.http_client.clone(),
            state: app.state.clone(),
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::GET, path).await).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::POST, path).await.json(body)).await
    }

    pub async fn put(&self, path: &str, body: &Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PUT, path).await.json(body)).await
    }

    pub async fn patch(&self, path: &str, body: &Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PATCH, path).await.json(body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::DELETE, path).await).await
    }

    pub async fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let url = format!("{}{path}", self.base_url);
        self.http_client
            .request(method, url)
            .bearer_auth(self.get_access_token().await)
    }

    pub async fn get_access_token(&self) -> String {
        let access_token = self.tokens.borrow().access_token.clone();
        if self
            .state
            .access_token_keys
            .verify_token(&access_token, self.state.clock.now())
            .is_none()
        {
            self.refresh_tokens().await;
        }
        self.tokens.borrow().access_token.clone()
    }

    async fn refresh_tokens(&self) {
        let body = json!({ "refreshToken": self.tokens.borrow().refresh_token });
        let request = self
            .http_client
            .post(format!("{}/auth/refresh", self.base_url))
            .json(&body);
        let tokens = TestResponse::receive(request).await.expect_success();
        self.tokens.replace(Tokens {
            access_token: tokens["accessToken"].as_str().unwrap().to_owned(),
            refresh_token: tokens["refreshToken"].as_str().unwrap().to_owned(),
        });
    }
}
