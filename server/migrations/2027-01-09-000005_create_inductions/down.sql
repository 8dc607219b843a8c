DROP TABLE reports;
DROP TABLE acknowledgements;
DROP TABLE saved_cards;
DROP TABLE submitted_cards;
DROP TABLE inductions;
