DROP TABLE sms_requests;
DROP TABLE attendance_events;
DROP TABLE attendance;
