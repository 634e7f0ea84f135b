CREATE TABLE venues (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    address text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    -- NULL when the venue does not support a safe word.
    safe_word text,
    qr_secret text NOT NULL,
    is_active boolean NOT NULL DEFAULT true
);
