CREATE TABLE venues (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    category text NOT NULL DEFAULT 'cafe' CHECK (category IN ('cafe', 'bar', 'restaurant')),
    address text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    -- In the format of venue.ParseOpeningHours.
    opening_hours text NOT NULL DEFAULT 'Mo-Su 00:00-24:00',
    -- NULL when the venue does not support a safe word.
    safe_word text,
    qr_secret text NOT NULL,
    -- An input of both page tokens, so an increment revokes them.
    page_token_version integer NOT NULL DEFAULT 1,
    is_active boolean NOT NULL DEFAULT true
);
