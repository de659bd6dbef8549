/** A position as a point on the unit sphere, so that matching compares distances without trigonometry. */
const spherePoint = (lat: string, lng: string): string => `
  x float8 generated always as (cos(radians(${lat})) * cos(radians(${lng}))) stored,
  y float8 generated always as (cos(radians(${lat})) * sin(radians(${lng}))) stored,
  z float8 generated always as (sin(radians(${lat}))) stored`;

const accounts = [
  `create table nurses (
    id text collate "C" primary key,
    phone text not null unique,
    name text not null default '',
    licence_no text not null default '',
    photo_id text,
    verification text not null default 'pending' check (verification in ('pending', 'verified', 'rejected')),
    radius_km int not null default 10 check (radius_km between 1 and 50),
    accepting_now boolean not null default true,
    home_lat float8,
    home_lng float8,
    ${spherePoint('home_lat', 'home_lng')},
    -- The square of the straight line through the unit sphere that spans her radius.
    reach float8 generated always as (power(2 * sin(radius_km / 6371.0088::float8 / 2), 2)) stored,
    item_ids text[] collate "C" not null default '{}',
    -- Her slots as minutes of the week, and her closed dates, both in China time.
    open_minutes int4multirange not null default '{}',
    closed_dates text[] collate "C" not null default '{}',
    created_at timestamptz(3) not null default now()
  )`,
  `create index nurses_by_age on nurses (created_at, id)`,
  `create table availabilities (nurse_id text collate "C" primary key references nurses, saved json not null)`,
  `create table nurse_photos (nurse_id text collate "C" primary key references nurses, bytes bytea not null)`,
  `create table sign_in_codes (
    phone text primary key,
    code_hash text not null,
    tries int not null default 0,
    expires_at timestamptz(3) not null
  )`,
  `create table sessions (
    token_hash text collate "C" primary key,
    nurse_id text collate "C" not null references nurses,
    expires_at timestamptz(3) not null
  )`,
  `create table allowances (key text primary key, spent int not null, resets_at timestamptz(3) not null)`,
];

const orders = [
  `create table service_terms (id text collate "C" primary key, description text not null, checklist json not null)`,
  `create table service_items (
    id text collate "C" primary key,
    position int not null,
    name text not null,
    kind text not null,
    template_id text,
    terms_id text collate "C" not null references service_terms,
    base_price_cents int not null,
    duration_min int not null
  )`,
  // No index names state, progress or revision, so that a step rewrites the row without touching an index.
  `create table orders (
    id text collate "C" primary key,
    item_id text collate "C" not null,
    kind text not null check (kind in ('visit', 'consult_text', 'consult_phone')),
    requested_at timestamptz(3) not null,
    duration_min int not null,
    fee_cents int not null,
    lat float8,
    lng float8,
    ${spherePoint('lat', 'lng')},
    week_minute int not null,
    china_date text collate "C" not null,
    item_name text not null,
    terms_id text collate "C" not null references service_terms,
    district text not null,
    reference text,
    patient_name text not null,
    patient_phone text not null,
    address text not null,
    notes text not null,
    state text not null default 'open',
    nurse_id text collate "C" references nurses,
    accepted_at timestamptz(3),
    ended_at timestamptz(3),
    cancel_reason text,
    cancelled_by text,
    held tstzrange,
    progress json,
    flags text[] not null default '{}',
    revision int not null default 0,
    created_at timestamptz(3) not null default now(),
    constraint open_is_unclaimed check ((state = 'open') = (nurse_id is null and ended_at is null)),
    constraint no_overlap exclude using gist (nurse_id with =, held with &&) where (held is not null)
  ) with (fillfactor = 80)`,
  `create unique index orders_by_reference on orders (reference) where reference is not null`,
  `create index orders_open on orders (requested_at, id) where nurse_id is null and ended_at is null`,
  `create index orders_active on orders (nurse_id, requested_at, id) where nurse_id is not null and ended_at is null`,
  `create index orders_ended on orders (nurse_id, ended_at, id) where ended_at is not null`,
  `create index orders_ended_by_kind on orders (nurse_id, kind, ended_at, id) where ended_at is not null`,
  `create index orders_by_age on orders (created_at, id)`,
  `create index orders_flagged on orders (created_at, id) where flags <> '{}'`,
  // A log that gains hundreds of rows for each order. Foreign keys would lock as many nurses.
  `create table matches (
    order_id text collate "C" not null,
    nurse_id text collate "C" not null,
    distance_km float8,
    pushed_at timestamptz(3) not null default now(),
    primary key (order_id, nurse_id)
  )`,
  `create table passes (
    nurse_id text collate "C" not null references nurses,
    order_id text collate "C" not null references orders,
    primary key (nurse_id, order_id)
  )`,
  `create table patient_links (secret_hash text primary key, order_id text collate "C" not null references orders)`,
];

const visits = [
  `create table record_entries (
    nurse_id text collate "C" not null,
    type text collate "C" not null,
    id text collate "C" not null,
    order_id text collate "C" not null references orders,
    sequence int not null,
    digest text not null,
    body json not null,
    primary key (nurse_id, id, type),
    unique (order_id, sequence)
  )`,
  `create table attachments (
    nurse_id text collate "C" not null references nurses,
    id text collate "C" not null,
    order_id text collate "C" not null references orders,
    kind text not null,
    content_type text not null,
    bytes bytea not null,
    primary key (nurse_id, id)
  )`,
  `create index attachments_by_order on attachments (order_id)`,
  `alter table attachments alter bytes set storage external`,
];

const conversations = [
  `create table consultations (
    id text collate "C" primary key references orders,
    started_at timestamptz(3),
    summary text
  )`,
  `create table messages (
    order_id text collate "C" not null references orders,
    id text collate "C" not null,
    sequence int generated by default as identity,
    sender text not null check (sender in ('nurse', 'patient')),
    text text,
    attachment_id text,
    sent_at timestamptz(3) not null default now(),
    read_at timestamptz(3),
    primary key (order_id, id)
  )`,
  `create index messages_in_order on messages (order_id, sequence)`,
  `create table calls (
    id text collate "C" primary key,
    order_id text collate "C" not null references orders,
    channel text not null,
    started_at timestamptz(3) not null default now(),
    answered_at timestamptz(3),
    connected_at timestamptz(3),
    ended_at timestamptz(3),
    outcome text
  )`,
  `create index calls_by_order on calls (order_id)`,
  `create table socket_io_attachments (id bigserial unique, created_at timestamptz default now(), payload bytea)`,
];

const earnings = [
  `create table earnings (
    id text collate "C" primary key,
    nurse_id text collate "C" not null references nurses,
    order_id text collate "C" not null unique references orders,
    item_name text not null,
    amount_cents int not null check (amount_cents >= 0),
    state text not null default 'pending' check (state in ('pending', 'settled', 'reversed')),
    created_at timestamptz(3) not null default now()
  )`,
  `create index earnings_by_nurse on earnings (nurse_id, created_at, id)`,
  `create index earnings_by_age on earnings (created_at, id)`,
  `create table earning_months (
    nurse_id text collate "C" not null,
    month text collate "C" not null,
    amount_cents bigint not null,
    primary key (nurse_id, month)
  )`,
  // Kept by the database, so that no way of writing an earning can leave the sums behind.
  `create function sum_earning_months() returns trigger language plpgsql as $$
  begin
    insert into earning_months (nurse_id, month, amount_cents)
    select nurse_id, to_char(created_at at time zone 'UTC' + interval '8 hours', 'YYYY-MM'), sum(cents)
    from (values
      (new.nurse_id, new.created_at, new.state, new.amount_cents),
      (old.nurse_id, old.created_at, old.state, -old.amount_cents)
    ) change (nurse_id, created_at, state, cents)
    where state <> 'reversed'
    group by 1, 2
    on conflict (nurse_id, month) do update set amount_cents = earning_months.amount_cents + excluded.amount_cents;
    return null;
  end $$`,
  `create trigger sum_months after insert or update or delete on earnings
    for each row execute function sum_earning_months()`,
];

export const firstRelease = [
  'create extension if not exists btree_gist',
  ...accounts,
  ...orders,
  ...visits,
  ...conversations,
  ...earnings,
];
