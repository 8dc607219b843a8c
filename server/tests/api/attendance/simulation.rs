//! One worker with two devices and two sites, driven by generated steps against the real server.

use std::collections::VecDeque;

use proptest::prelude::*;
use tallygate_server::attendance::auto_close::close_overdue_attendance;
use tallygate_server::clock::UtcInstant;

use super::*;

const DEVICE_COUNT: usize = 2;
const SITE_COUNT: usize = 2;
const DAY_MINUTES: i32 = 24 * 60;

#[derive(Debug, Clone, Copy)]
pub enum Action {
    SignIn {
        site_index: usize,
    },
    SignOff {
        minutes_ago: i32,
    },
    /// Sends the oldest queued request. When its response is lost, it stays queued for a replay.
    Deliver {
        is_response_lost: bool,
    },
    SetClockError {
        minutes: i32,
    },
    /// Delays every queued request, and runs the auto-close job.
    AdvanceTime {
        minutes: i32,
    },
}

/// A device's index and what it does.
pub type Step = (usize, Action);

pub fn generate_steps() -> impl Strategy<Value = Vec<Step>> {
    let action = prop_oneof![
        3 => (0..SITE_COUNT).prop_map(|site_index| Action::SignIn { site_index }),
        3 => prop_oneof![Just(0), -30..120].prop_map(|minutes_ago| Action::SignOff { minutes_ago }),
        5 => any::<bool>().prop_map(|is_response_lost| Action::Deliver { is_response_lost }),
        1 => (-DAY_MINUTES..DAY_MINUTES).prop_map(|minutes| Action::SetClockError { minutes }),
        3 => prop_oneof![1..60, 1..DAY_MINUTES].prop_map(|minutes| Action::AdvanceTime { minutes }),
    ];
    prop::collection::vec((0..DEVICE_COUNT, action), 1..40)
}

#[derive(Default)]
pub struct Outcome {
    /// The id of each request that got a 2xx response, once for each time that it did.
    pub accepted_ids: Vec<Id>,
    /// The worker's records after each delivery.
    pub snapshots: Vec<Vec<Value>>,
    /// The events of all of the worker's records at the end.
    pub events: Vec<Value>,
}

#[derive(Clone, Copy)]
enum Request {
    SignIn {
        id: Id,
        site_index: usize,
        arrived_at: UtcInstant,
    },
    SignOff {
        id: Id,
        attendance_id: Id,
        departed_at: UtcInstant,
    },
}

#[derive(Default)]
struct Device {
    clock_error: SignedDuration,
    outbox: VecDeque<Request>,
    /// The record that this device last created or heard of.
    attendance_id: Option<Id>,
}

struct Simulation {
    app: TestApp,
    sites: [TestSite; SITE_COUNT],
    worker: TestUser,
    outcome: Outcome,
}

/// Runs `steps`, then delivers every request that is still queued.
pub async fn run_simulation(steps: &[Step]) -> Outcome {
    let (app, site, worker) = spawn_with_worker().await;
    let mut simulation = Simulation {
        sites: [site, join_second_site(&app, &worker).await],
        app,
        worker,
        outcome: Outcome::default(),
    };
    let mut devices: [Device; DEVICE_COUNT] = Default::default();
    for &(device_index, action) in steps {
        simulation
            .apply_action(&mut devices[device_index], action)
            .await;
    }
    for device in &mut devices {
        while let Some(request) = device.outbox.pop_front() {
            simulation.send_request(device, request).await;
        }
    }
    for record in list_own_records(&simulation.worker).await {
        let events = list_events(&simulation.worker, parse_record_id(&record)).await;
        simulation.outcome.events.extend(events);
    }
    simulation.outcome
}

impl Simulation {
    async fn apply_action(&mut self, device: &mut Device, action: Action) {
        let id = Id::generate();
        let device_time = self.worker.get_time() + device.clock_error;
        match action {
            Action::SignIn { site_index } => {
                device.attendance_id = Some(id);
                device.outbox.push_back(Request::SignIn {
                    id,
                    site_index,
                    arrived_at: device_time,
                });
            }
            Action::SignOff { minutes_ago } => {
                if let Some(attendance_id) = device.attendance_id {
                    let departed_at = device_time - MINUTE * minutes_ago;
                    device.outbox.push_back(Request::SignOff {
                        id,
                        attendance_id,
                        departed_at,
                    });
                }
            }
            Action::Deliver { is_response_lost } => {
                self.sync_device(device, is_response_lost).await
            }
            Action::SetClockError { minutes } => device.clock_error = MINUTE * minutes,
            Action::AdvanceTime { minutes } => {
                self.app.clock.advance_by(MINUTE * minutes);
                close_overdue_attendance(&self.app.state).await.unwrap();
            }
        }
    }

    /// With nothing to send, the device learns of the newest record, which may be the other's.
    async fn sync_device(&mut self, device: &mut Device, is_response_lost: bool) {
        let Some(&request) = device.outbox.front() else {
            device.attendance_id = list_own_records(&self.worker)
                .await
                .first()
                .map(parse_record_id);
            return;
        };
        self.send_request(device, request).await;
        if !is_response_lost {
            device.outbox.pop_front();
        }
    }

    async fn send_request(&mut self, device: &Device, request: Request) {
        let sent_at = self.worker.get_time() + device.clock_error;
        match request {
            Request::SignIn {
                id,
                site_index,
                arrived_at,
            } => {
                let body = json!({ "id": id, "arrivedAt": arrived_at, "sentAt": sent_at });
                self.worker
                    .sign_in_with(&self.sites[site_index], body)
                    .await
                    .expect_success();
                self.outcome.accepted_ids.push(id);
            }
            Request::SignOff {
                id,
                attendance_id,
                departed_at,
            } => {
                let body = json!({ "id": id, "departedAt": departed_at, "sentAt": sent_at });
                let response = self.worker.sign_off_with(attendance_id, body).await;
                if response.status != StatusCode::UNPROCESSABLE_ENTITY {
                    response.expect_success();
                    self.outcome.accepted_ids.push(id);
                }
            }
        }
        self.outcome
            .snapshots
            .push(list_own_records(&self.worker).await);
    }
}
