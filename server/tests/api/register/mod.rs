mod board;
mod board_socket;
mod csv_export;
mod exports;
mod history_filters;
mod history_ranges;
mod history_sites;
mod reminders;
