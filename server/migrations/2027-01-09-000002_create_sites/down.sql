DROP TABLE notices;
DROP TABLE memberships;
DROP TABLE site_revisions;
DROP TABLE sites;
DROP TABLE issued_site_codes;
