CREATE TABLE helplines (
    id text PRIMARY KEY,
    sort_order integer NOT NULL,
    name text NOT NULL,
    -- As it is dialled. E.164 would break short numbers such as 116 016.
    phone text NOT NULL,
    url text,
    description_de text NOT NULL,
    description_en text NOT NULL,
    hours_de text NOT NULL,
    hours_en text NOT NULL,
    -- Daily hours in Munich, [open_hour, close_hour). NULL when they are not known exactly.
    open_hour integer,
    close_hour integer,
    -- A removed helpline keeps its row, so that start-up does not insert the default again.
    is_active boolean NOT NULL DEFAULT true,
    CHECK ((open_hour IS NULL) = (close_hour IS NULL)),
    CHECK (0 <= open_hour AND open_hour < close_hour AND close_hour <= 24)
);
