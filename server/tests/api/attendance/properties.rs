use proptest::test_runner::{Config, RngSeed, TestRunner};

use super::simulation::{Outcome, generate_steps, run_simulation};
use super::*;

const CASE_COUNT: u32 = 16;

/// Asserts `check_invariant` on each simulation that `seed` generates, and shrinks a failure.
fn check_simulations(seed: u64, check_invariant: impl Fn(Outcome)) {
    let mut runner = TestRunner::new(Config {
        cases: CASE_COUNT,
        rng_seed: RngSeed::Fixed(seed),
        failure_persistence: None,
        ..Config::default()
    });
    let system = actix_web::rt::System::new();
    let result = runner.run(&generate_steps(), |steps| {
        check_invariant(system.block_on(run_simulation(&steps)));
        Ok(())
    });
    result.unwrap();
}

#[test]
fn no_accepted_event_is_lost_or_doubled() {
    check_simulations(1, |outcome| {
        let mut expected_ids = outcome.accepted_ids;
        expected_ids.sort();
        expected_ids.dedup();

        let worker_events = outcome
            .events
            .iter()
            .filter(|event| !event["actorId"].is_null());
        let mut stored_ids: Vec<Id> = worker_events.map(parse_record_id).collect();
        stored_ids.sort();

        assert_eq!(stored_ids, expected_ids);
    });
}

#[test]
fn user_has_at_most_one_open_record() {
    check_simulations(2, |outcome| {
        for records in outcome.snapshots {
            let open_count = records
                .iter()
                .filter(|record| record["status"] == "on_site")
                .count();

            assert!(open_count <= 1, "{records:?}");
        }
    });
}

#[test]
fn no_departure_is_before_its_arrival() {
    check_simulations(3, |outcome| {
        for record in outcome.snapshots.iter().flatten() {
            let arrived_at = parse_instant(record["arrivedAt"].as_str().unwrap());
            let departed_at = record["departedAt"].as_str().map(parse_instant);

            assert!(
                departed_at.is_none_or(|instant| instant >= arrived_at),
                "{record}"
            );
        }
    });
}
