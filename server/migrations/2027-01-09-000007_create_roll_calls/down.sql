DROP TABLE roll_calls;
