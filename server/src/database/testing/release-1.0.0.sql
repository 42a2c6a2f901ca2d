-- The database of release 1.0.0, with rows in every table. Never regenerate it: it stands for deployed databases.
-- Written by pg_dump --no-owner --inserts, without its comments and SET statements.

CREATE SCHEMA drizzle;

CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);

CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;

ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;

CREATE TABLE public.accounts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text,
    password_hash text,
    recovery_code_hash text,
    sync_epoch uuid DEFAULT gen_random_uuid() NOT NULL,
    last_sequence_number bigint DEFAULT 0 NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);

CREATE TABLE public.ai_usage (
    account_id uuid NOT NULL,
    tool text NOT NULL,
    utc_date date NOT NULL,
    request_count integer NOT NULL
);

CREATE TABLE public.leaderboard_entries (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    account_id uuid NOT NULL,
    pumpkin_id uuid NOT NULL,
    season_year smallint NOT NULL,
    weight_lb double precision NOT NULL,
    result_type text NOT NULL,
    competition_name text NOT NULL,
    event_key text NOT NULL,
    grower_display_name text NOT NULL,
    pumpkin_label text NOT NULL,
    published_at timestamp with time zone DEFAULT now() NOT NULL
)
WITH (autovacuum_vacuum_scale_factor='0', autovacuum_vacuum_insert_scale_factor='0');

CREATE TABLE public.photo_files (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    quota_bytes integer NOT NULL
);

CREATE TABLE public.purchases (
    account_id uuid NOT NULL,
    billing_provider text NOT NULL,
    purchase_id text NOT NULL,
    purchased_at timestamp with time zone NOT NULL,
    verified_at timestamp with time zone DEFAULT now() NOT NULL
);

CREATE TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);

CREATE TABLE public.sync_records (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    sequence_number bigint NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    record jsonb NOT NULL
);

CREATE TABLE public.token_pairs (
    access_token_hash text NOT NULL,
    refresh_token_hash text NOT NULL,
    parent_refresh_token_hash text,
    session_id uuid NOT NULL,
    account_id uuid NOT NULL,
    issued_at timestamp with time zone DEFAULT now() NOT NULL
);

ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);

INSERT INTO drizzle.__drizzle_migrations VALUES (1, '42748e0cb5283109eb7eff6dcf7290390d807c6fdb5e67973265f62857638fd3', 1799435720266);

INSERT INTO public.accounts VALUES ('2f067240-9cfa-4be8-a972-0046d19bbecc', 'fixture@example.com', '$argon2id$v=19$m=19456,t=2,p=1$mkZOj7+g29dySX0PMvBHeA$XYz4dLDvf02pUsIUMm+JJdgVye10Pxa23nXm/SlK4SA', 'yfFosDx-D5AganUCAFi_-C-a6w6aX1RSMjM0AXZJcv8', '155fbfce-fa81-46cb-b014-722fc5286eb6', 12, '2027-01-08 20:02:15.223835+00');

INSERT INTO public.ai_usage VALUES ('2f067240-9cfa-4be8-a972-0046d19bbecc', 'photoEstimate', '2027-01-08', 20);

INSERT INTO public.leaderboard_entries VALUES ('60c1b40c-21af-448d-865c-812a75e6cc46', '2f067240-9cfa-4be8-a972-0046d19bbecc', '0e7c6fa0-ed66-48de-8b2a-982ac6aee8ef', 2024, 1624.8, 'official', 'County Fair', 'COUNTYFAIR', 'Robin', 'P1', '2027-01-08 20:02:15.800152+00');

INSERT INTO public.photo_files VALUES ('2f067240-9cfa-4be8-a972-0046d19bbecc', '8c228582-985d-4d82-9f45-6afcec34a815', 16384);

INSERT INTO public.purchases VALUES ('2f067240-9cfa-4be8-a972-0046d19bbecc', 'apple', '2000000123', '2027-01-08 20:02:15.747+00', '2027-01-08 20:02:15.764975+00');

INSERT INTO public.rate_limits VALUES ('sign-ins-per-address:0n-xtFwmcPpkwD0B1CYVaUDduUtUVVbIT1RKu3N_DnY', 10, 1799439434153);
INSERT INTO public.rate_limits VALUES ('sign-ins-per-email:Ek_NC3lurzDJ6w0W3zwmBDRfO3FKjbMX9VzxlJGolL0', 10, 1799439434188);
INSERT INTO public.rate_limits VALUES ('accounts-per-address:0n-xtFwmcPpkwD0B1CYVaUDduUtUVVbIT1RKu3N_DnY', 1, 1799442135172);
INSERT INTO public.rate_limits VALUES ('verifyReceipt:5tBPaD4jZKrNi5Ffy68lKhogp3ZG-v6vlzbHgIr12bs', 1, 1799439135740);
INSERT INTO public.rate_limits VALUES ('publishEntry:5tBPaD4jZKrNi5Ffy68lKhogp3ZG-v6vlzbHgIr12bs', 1, 1799442135787);

INSERT INTO public.sync_records VALUES ('2f067240-9cfa-4be8-a972-0046d19bbecc', 'af87277b-0f5f-4a91-a570-be256e502ebf', 1, '2024-08-01 12:00:00+00', '{"id": "af87277b-0f5f-4a91-a570-be256e502ebf", "name": "Kürbis 🎃", "notes": "", "seedId": "97221869-e3d8-4247-be7d-d475f0f43122", "deleted": false, "ownerId": "2f067240-9cfa-4be8-a972-0046d19bbecc", "sowDate": null, "createdAt": "2024-08-01T12:00:00.000Z", "seedLabel": "1624 Example", "updatedAt": "2024-08-01T12:00:00.000Z", "entityType": "plant", "seasonYear": 2024, "transplantDate": null}');
INSERT INTO public.sync_records VALUES ('2f067240-9cfa-4be8-a972-0046d19bbecc', '0e7c6fa0-ed66-48de-8b2a-982ac6aee8ef', 2, '2024-08-01 12:00:00+00', '{"id": "0e7c6fa0-ed66-48de-8b2a-982ac6aee8ef", "label": "P1", "status": "weighed", "deleted": false, "ownerId": "2f067240-9cfa-4be8-a972-0046d19bbecc", "plantId": "af87277b-0f5f-4a91-a570-be256e502ebf", "createdAt": "2024-08-01T12:00:00.000Z", "updatedAt": "2024-08-01T12:00:00.000Z", "entityType": "pumpkin", "resultType": null, "goalWeightLb": null, "vinePosition": null, "weighOffDate": null, "actualWeightLb": 1624.8, "pollinationDate": null, "pollinatorLabel": null}');
INSERT INTO public.sync_records VALUES ('2f067240-9cfa-4be8-a972-0046d19bbecc', '081812db-b544-599d-b153-6050a99dc626', 3, '2024-08-01 12:00:00+00', '{"id": "081812db-b544-599d-b153-6050a99dc626", "ccIn": 150.25, "date": "2024-08-01", "ssIn": 100, "stIn": 90, "source": "manual", "deleted": false, "ownerId": "2f067240-9cfa-4be8-a972-0046d19bbecc", "photoIds": [], "createdAt": "2024-08-01T12:00:00.000Z", "pumpkinId": "0e7c6fa0-ed66-48de-8b2a-982ac6aee8ef", "updatedAt": "2024-08-01T12:00:00.000Z", "confidence": null, "entityType": "measurement"}');
INSERT INTO public.sync_records VALUES ('2f067240-9cfa-4be8-a972-0046d19bbecc', 'b6ee0d41-945a-4c76-8e90-40e5d333820a', 4, '2024-08-01 12:00:00+00', '{"id": "b6ee0d41-945a-4c76-8e90-40e5d333820a", "note": "", "type": "water", "dueAt": "2024-08-01T07:00", "doneAt": null, "repeat": "none", "deleted": false, "ownerId": "2f067240-9cfa-4be8-a972-0046d19bbecc", "plantId": "af87277b-0f5f-4a91-a570-be256e502ebf", "repeatN": null, "reminder": false, "seriesId": null, "createdAt": "2024-08-01T12:00:00.000Z", "isSkipped": false, "updatedAt": "2024-08-01T12:00:00.000Z", "entityType": "careTask", "repeatEndDate": null}');
INSERT INTO public.sync_records VALUES ('2f067240-9cfa-4be8-a972-0046d19bbecc', 'fc675f4e-2c71-4142-b10d-7bb3bbd798aa', 5, '2024-08-01 12:00:00+00', '{"id": "fc675f4e-2c71-4142-b10d-7bb3bbd798aa", "date": "2024-08-01", "kind": "note", "text": "Buried the vines.\n=1+1", "deleted": false, "ownerId": "2f067240-9cfa-4be8-a972-0046d19bbecc", "plantId": null, "photoIds": [], "createdAt": "2024-08-01T12:00:00.000Z", "updatedAt": "2024-08-01T12:00:00.000Z", "entityType": "journalEntry"}');
INSERT INTO public.sync_records VALUES ('2f067240-9cfa-4be8-a972-0046d19bbecc', '47e2400e-b3ef-4f9c-8933-a5795f64e3ca', 6, '2024-08-01 12:00:00+00', '{"id": "47e2400e-b3ef-4f9c-8933-a5795f64e3ca", "date": "2024-08-01", "note": "", "type": "sown", "deleted": false, "ownerId": "2f067240-9cfa-4be8-a972-0046d19bbecc", "plantId": "af87277b-0f5f-4a91-a570-be256e502ebf", "photoIds": [], "createdAt": "2024-08-01T12:00:00.000Z", "pumpkinId": null, "updatedAt": "2024-08-01T12:00:00.000Z", "entityType": "milestone"}');
INSERT INTO public.sync_records VALUES ('2f067240-9cfa-4be8-a972-0046d19bbecc', '8c228582-985d-4d82-9f45-6afcec34a815', 7, '2024-08-01 12:00:00+00', '{"id": "8c228582-985d-4d82-9f45-6afcec34a815", "tags": ["stem"], "deleted": false, "ownerId": "2f067240-9cfa-4be8-a972-0046d19bbecc", "plantId": "af87277b-0f5f-4a91-a570-be256e502ebf", "takenAt": "2024-08-01T07:00:00", "createdAt": "2024-08-01T12:00:00.000Z", "pumpkinId": null, "remoteKey": "8c228582-985d-4d82-9f45-6afcec34a815", "updatedAt": "2024-08-01T12:00:00.000Z", "entityType": "photo"}');
INSERT INTO public.sync_records VALUES ('2f067240-9cfa-4be8-a972-0046d19bbecc', 'af455c3f-140a-4aab-9226-0b22cfb68392', 8, '2024-08-01 12:00:00+00', '{"id": "af455c3f-140a-4aab-9226-0b22cfb68392", "date": "2024-08-01", "note": "", "deleted": false, "ownerId": "2f067240-9cfa-4be8-a972-0046d19bbecc", "plantId": null, "category": "other", "currency": "USD", "createdAt": "2024-08-01T12:00:00.000Z", "updatedAt": "2024-08-01T12:00:00.000Z", "entityType": "expense", "seasonYear": 2024, "amountMinor": 1000}');
INSERT INTO public.sync_records VALUES ('2f067240-9cfa-4be8-a972-0046d19bbecc', '97221869-e3d8-4247-be7d-d475f0f43122', 9, '2024-08-01 12:00:00+00', '{"id": "97221869-e3d8-4247-be7d-d475f0f43122", "year": null, "label": "1624 Example", "notes": "", "source": "", "deleted": false, "ownerId": "2f067240-9cfa-4be8-a972-0046d19bbecc", "quantity": 1, "createdAt": "2024-08-01T12:00:00.000Z", "updatedAt": "2024-08-01T12:00:00.000Z", "entityType": "seed"}');
INSERT INTO public.sync_records VALUES ('2f067240-9cfa-4be8-a972-0046d19bbecc', '908262cd-7691-476a-b183-4f96c49663fc', 10, '2024-08-01 12:00:00+00', '{"id": "908262cd-7691-476a-b183-4f96c49663fc", "date": "2024-08-01", "name": "County Fair", "place": "", "deleted": false, "ownerId": "2f067240-9cfa-4be8-a972-0046d19bbecc", "createdAt": "2024-08-01T12:00:00.000Z", "updatedAt": "2024-08-01T12:00:00.000Z", "entityType": "competition", "pumpkinIds": ["0e7c6fa0-ed66-48de-8b2a-982ac6aee8ef"]}');
INSERT INTO public.sync_records VALUES ('2f067240-9cfa-4be8-a972-0046d19bbecc', '00000000-0000-4000-8000-000000000001', 11, '2024-08-01 12:00:00+00', '{"id": "00000000-0000-4000-8000-000000000001", "units": "metric", "deleted": false, "ownerId": "2f067240-9cfa-4be8-a972-0046d19bbecc", "createdAt": "2024-08-01T12:00:00.000Z", "formulaId": "gpc-2025", "updatedAt": "2024-08-01T12:00:00.000Z", "entityType": "settings", "lengthUnit": "in", "displayName": "", "defaultSeason": null}');
INSERT INTO public.sync_records VALUES ('2f067240-9cfa-4be8-a972-0046d19bbecc', 'a7675abc-81fc-4a98-a4f3-17a6d23f95f7', 12, '2024-08-01 12:00:01+00', '{"id": "a7675abc-81fc-4a98-a4f3-17a6d23f95f7", "deleted": true, "ownerId": "2f067240-9cfa-4be8-a972-0046d19bbecc", "createdAt": "2024-08-01T12:00:00.000Z", "updatedAt": "2024-08-01T12:00:01.000Z", "entityType": "plant"}');

INSERT INTO public.token_pairs VALUES ('JIZugD_TQvhGdTxZeWq2aAk4w13HsQ6-Yn2dVrMYlZc', 'uRMCfRq-IH1GadRXxbAe60yg0g3uw8EOGXihsl0pru0', NULL, 'e9d6b0d7-32a4-4337-ad6e-ac86ce921333', '2f067240-9cfa-4be8-a972-0046d19bbecc', '2027-01-08 20:02:15.223835+00');

SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);

ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_email_unique UNIQUE (email);

ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.ai_usage
    ADD CONSTRAINT ai_usage_pkey PRIMARY KEY (account_id, tool, utc_date);

ALTER TABLE ONLY public.leaderboard_entries
    ADD CONSTRAINT leaderboard_entries_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.leaderboard_entries
    ADD CONSTRAINT leaderboard_entries_pumpkin_unique UNIQUE (account_id, pumpkin_id);

ALTER TABLE ONLY public.photo_files
    ADD CONSTRAINT photo_files_owner_id_id_pk PRIMARY KEY (owner_id, id);

ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_pkey PRIMARY KEY (account_id, billing_provider, purchase_id);

ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);

ALTER TABLE ONLY public.sync_records
    ADD CONSTRAINT sync_records_owner_id_id_pk PRIMARY KEY (owner_id, id);

ALTER TABLE ONLY public.token_pairs
    ADD CONSTRAINT token_pairs_pkey PRIMARY KEY (access_token_hash);

ALTER TABLE ONLY public.token_pairs
    ADD CONSTRAINT token_pairs_refresh_token_hash_unique UNIQUE (refresh_token_hash);

CREATE INDEX leaderboard_entries_event_index ON public.leaderboard_entries USING btree (season_year, event_key, weight_lb, id);

CREATE INDEX leaderboard_entries_event_name_index ON public.leaderboard_entries USING btree (season_year, event_key, competition_name);

CREATE INDEX leaderboard_entries_event_rank_index ON public.leaderboard_entries USING btree (season_year, event_key, weight_lb) WHERE (result_type = 'official'::text);

CREATE INDEX leaderboard_entries_season_index ON public.leaderboard_entries USING btree (season_year, weight_lb, id);

CREATE INDEX leaderboard_entries_season_rank_index ON public.leaderboard_entries USING btree (season_year, weight_lb) WHERE (result_type = 'official'::text);

CREATE INDEX purchases_purchase_index ON public.purchases USING btree (billing_provider, purchase_id);

CREATE INDEX sync_records_sequence_index ON public.sync_records USING btree (owner_id, sequence_number);

CREATE INDEX token_pairs_session_index ON public.token_pairs USING btree (account_id, session_id);

ALTER TABLE ONLY public.ai_usage
    ADD CONSTRAINT ai_usage_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.leaderboard_entries
    ADD CONSTRAINT leaderboard_entries_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.photo_files
    ADD CONSTRAINT photo_files_owner_id_accounts_id_fk FOREIGN KEY (owner_id) REFERENCES public.accounts(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.token_pairs
    ADD CONSTRAINT token_pairs_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;

