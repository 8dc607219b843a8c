use std::cmp::Reverse;
use std::collections::BTreeMap;

use super::dto::{AttendanceTotals, CompanyTotals, DayTotals, HistorySummary, PersonTotals};
use super::record::Record;
use crate::attendance::models::AttendanceRow;
use crate::clock::CalendarDate;
use crate::db::Id;

/// Accumulates a summary from a stream of records. Its text keys are lowercased as SQLite's
/// `NOCASE` does, so that filtering by a person or company selects exactly that group.
#[derive(Default)]
pub struct SummaryBuilder {
    totals: AttendanceTotals,
    days: BTreeMap<CalendarDate, AttendanceTotals>,
    people: BTreeMap<PersonKey, PersonTotals>,
    companies: BTreeMap<String, CompanyTotals>,
}

#[derive(PartialEq, Eq, PartialOrd, Ord)]
enum PersonKey {
    Member(Id),
    Visitor { full_name: String, company: String },
}

impl SummaryBuilder {
    pub fn add_record(&mut self, record: &Record) {
        if record.row.is_voided() {
            return;
        }
        self.totals.add_record(record);
        self.days
            .entry(record.arrival_date)
            .or_default()
            .add_record(record);
        self.get_person_totals(&record.row).add_record(record);
        self.get_company_totals(&record.row).add_record(record);
    }

    pub fn into_summary(self) -> HistorySummary {
        let days = self.days.into_iter().rev();
        let mut summary = HistorySummary {
            totals: self.totals,
            days: days
                .map(|(date, totals)| DayTotals { date, totals })
                .collect(),
            people: self.people.into_values().collect(),
            companies: self.companies.into_values().collect(),
        };
        summary
            .people
            .sort_by_key(|person| Reverse(person.totals.duration_ms));
        summary
            .companies
            .sort_by_key(|company| Reverse(company.totals.duration_ms));
        summary
    }

    fn get_person_totals(&mut self, row: &AttendanceRow) -> &mut AttendanceTotals {
        let key = match row.user_id {
            Some(user_id) => PersonKey::Member(user_id),
            None => PersonKey::Visitor {
                full_name: row.full_name.to_ascii_lowercase(),
                company: row.company.to_ascii_lowercase(),
            },
        };
        let person = self.people.entry(key).or_insert_with(|| PersonTotals {
            user_id: row.user_id,
            full_name: row.full_name.clone(),
            company: row.company.clone(),
            totals: AttendanceTotals::default(),
        });
        &mut person.totals
    }

    fn get_company_totals(&mut self, row: &AttendanceRow) -> &mut AttendanceTotals {
        let key = row.company.to_ascii_lowercase();
        let company = self.companies.entry(key).or_insert_with(|| CompanyTotals {
            company: row.company.clone(),
            totals: AttendanceTotals::default(),
        });
        &mut company.totals
    }
}

impl AttendanceTotals {
    pub fn add_record(&mut self, record: &Record) {
        self.attendance_count += 1;
        self.duration_ms += record.counted_duration_ms().unwrap_or(0);
        self.auto_closed_count += u32::from(record.is_auto_closed());
    }
}
