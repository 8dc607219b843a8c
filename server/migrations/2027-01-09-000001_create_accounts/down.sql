DROP TABLE rate_limit_events;
DROP TABLE refresh_tokens;
DROP TABLE token_families;
DROP TABLE one_time_codes;
DROP TABLE users;
