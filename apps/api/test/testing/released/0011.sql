-- A sandbox of fictional people, as the release that ended at migration 0011 wrote it.
-- It is that release's `pg_dump --data-only`, and 0011.json holds what its API answered.
INSERT INTO public.accounts (id, owner_id, kind, asset, balance, may_go_negative, posted_at, deposit_address) VALUES
	('01a2eb47-097a-708a-a7b5-01bc83899d5c', '01a2eb47-093d-7a78-b5e4-055302b03898', 'wallet', 'EUR', 0, false, NULL, NULL),
	('01a2eb47-097a-7e1a-afbb-8e388b9b0b47', '01a2eb47-093d-7a78-b5e4-055302b03898', 'wallet', 'USD', 0, false, NULL, NULL),
	('01a2eb47-097a-7b43-a673-31c2aeca0ac2', '01a2eb47-093d-7a78-b5e4-055302b03898', 'wallet', 'AUD', 0, false, NULL, NULL),
	('01a2eb47-097a-72e0-a26a-f46a56f36bab', '01a2eb47-093d-7a78-b5e4-055302b03898', 'wallet', 'SGD', 0, false, NULL, NULL),
	('01a2eb47-097a-7a5a-872a-749874b86848', '01a2eb47-093d-7a78-b5e4-055302b03898', 'wallet', 'FLN', 0, false, NULL, NULL),
	('01a2eb47-097a-7c7b-845d-a9bcd01e873e', '01a2eb47-093d-7a78-b5e4-055302b03898', 'wallet', 'BTC', 0, false, NULL, NULL),
	('01a2eb47-097a-7759-9510-86d2bd6250c2', '01a2eb47-093d-7a78-b5e4-055302b03898', 'wallet', 'LTC', 0, false, NULL, NULL),
	('01a2eb47-097a-770d-bd47-711049637288', '01a2eb47-093d-7a78-b5e4-055302b03898', 'wallet', 'XRP', 0, false, NULL, NULL),
	('01a2eb47-097a-7ef5-aa42-cdc340151447', '01a2eb47-093d-7a78-b5e4-055302b03898', 'wallet', 'USDC', 0, false, NULL, NULL),
	('01a2eb47-097a-7871-b0cb-57fdbbe30c11', '01a2eb47-093d-7a78-b5e4-055302b03898', 'wallet', 'EUROC', 0, false, NULL, NULL),
	('01a2eb47-097a-7f7e-9a66-0bc32037ffba', '01a2eb47-093d-7a78-b5e4-055302b03898', 'wallet', 'BNB', 0, false, NULL, NULL),
	('01a2eb47-097a-7774-b58d-b99b91dde40e', '01a2eb47-093d-7a78-b5e4-055302b03898', 'wallet', 'BCH', 0, false, NULL, NULL),
	('01a2eb47-097a-74d3-91c0-2b4839c22fb4', '01a2eb47-093d-7a78-b5e4-055302b03898', 'wallet', 'PMGT', 0, false, NULL, NULL),
	('01a2eb47-097a-77e6-a98b-9fff4019e604', '01a2eb47-093d-7a78-b5e4-055302b03898', 'wallet', 'UNI', 0, false, NULL, NULL),
	('01a2eb47-09c6-7142-afdd-cccd036a122e', '00000000-0000-0000-0000-000000000000', 'clearing', 'ETH', -112345678, true, '2027-01-06 13:53:51.046+00', NULL),
	('01a2eb47-097a-7278-adba-e4364ce96687', '01a2eb47-093d-7a78-b5e4-055302b03898', 'wallet', 'ETH', 112345678, false, '2027-01-06 13:53:51.046+00', NULL),
	('01a2eb47-0af5-70f8-a760-0e8b36992923', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'wallet', 'EUR', 0, false, NULL, NULL),
	('01a2eb47-0af5-7ca7-a9ef-0b40cf1dbbbb', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'wallet', 'USD', 0, false, NULL, NULL),
	('01a2eb47-0af5-7b9e-981a-a30ac3641745', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'wallet', 'AUD', 0, false, NULL, NULL),
	('01a2eb47-0af5-73a5-a024-12489b849eb1', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'wallet', 'SGD', 0, false, NULL, NULL),
	('01a2eb47-0af5-7657-acb1-9f714b9d1ad5', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'wallet', 'FLN', 0, false, NULL, NULL),
	('01a2eb47-0af5-7974-b550-e92ea3e3bd2b', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'wallet', 'ETH', 0, false, NULL, NULL),
	('01a2eb47-0af5-7469-84a1-d5986ce6657f', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'wallet', 'BTC', 0, false, NULL, NULL),
	('01a2eb47-0af5-7c15-9063-7f72c46450f7', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'wallet', 'LTC', 0, false, NULL, NULL),
	('01a2eb47-0af5-767b-9fbd-e025597dc21e', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'wallet', 'XRP', 0, false, NULL, NULL),
	('01a2eb47-0af5-7278-8be2-02091782f157', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'wallet', 'USDC', 0, false, NULL, NULL),
	('01a2eb47-0af5-711d-a10a-b20ab513d6b0', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'wallet', 'EUROC', 0, false, NULL, NULL),
	('01a2eb47-0af5-7875-b339-b185c9024f1b', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'wallet', 'BNB', 0, false, NULL, NULL),
	('01a2eb47-0af5-7fa3-83d3-c87736767986', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'wallet', 'BCH', 0, false, NULL, NULL),
	('01a2eb47-0af5-73a1-89c0-22a1adad6464', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'wallet', 'PMGT', 0, false, NULL, NULL),
	('01a2eb47-0af5-76ac-bd3c-7ee0babcaf5a', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'wallet', 'UNI', 0, false, NULL, NULL),
	('01a2eb47-0bdb-7ea6-a5b4-1ae29e04d551', '01a2eb47-0b94-7544-8881-b93380673fba', 'wallet', 'GBP', 0, false, NULL, NULL),
	('01a2eb47-0bdb-7d61-99ad-a43fa7272c01', '01a2eb47-0b94-7544-8881-b93380673fba', 'wallet', 'EUR', 0, false, NULL, NULL),
	('01a2eb47-0bdb-7bc2-810f-cca8fcaece8a', '01a2eb47-0b94-7544-8881-b93380673fba', 'wallet', 'USD', 0, false, NULL, NULL),
	('01a2eb47-0bdb-7642-a6ba-1ee72d2f7d7b', '01a2eb47-0b94-7544-8881-b93380673fba', 'wallet', 'AUD', 0, false, NULL, NULL),
	('01a2eb47-0bdb-7383-a31a-1c3b4e284df4', '01a2eb47-0b94-7544-8881-b93380673fba', 'wallet', 'SGD', 0, false, NULL, NULL),
	('01a2eb47-0bdb-7e68-9ebb-42c09ba76c8e', '01a2eb47-0b94-7544-8881-b93380673fba', 'wallet', 'FLN', 0, false, NULL, NULL),
	('01a2eb47-0bdb-7993-a71d-36f79c1a541e', '01a2eb47-0b94-7544-8881-b93380673fba', 'wallet', 'ETH', 0, false, NULL, NULL),
	('01a2eb47-0bdb-77fe-bce0-a501ba72ee69', '01a2eb47-0b94-7544-8881-b93380673fba', 'wallet', 'BTC', 0, false, NULL, NULL),
	('01a2eb47-0bdb-7dec-aeb6-53e341e526fd', '01a2eb47-0b94-7544-8881-b93380673fba', 'wallet', 'LTC', 0, false, NULL, NULL),
	('01a2eb47-0bdb-7e4c-b2f9-128f15827686', '01a2eb47-0b94-7544-8881-b93380673fba', 'wallet', 'XRP', 0, false, NULL, NULL),
	('01a2eb47-0bdb-7341-b192-85b13f72e43a', '01a2eb47-0b94-7544-8881-b93380673fba', 'wallet', 'USDC', 0, false, NULL, NULL),
	('01a2eb47-0bdb-71f1-b8cc-c7bf86fd310c', '01a2eb47-0b94-7544-8881-b93380673fba', 'wallet', 'EUROC', 0, false, NULL, NULL),
	('01a2eb47-0bdb-7d4b-b3a2-edcfcf80c0fd', '01a2eb47-0b94-7544-8881-b93380673fba', 'wallet', 'BNB', 0, false, NULL, NULL),
	('01a2eb47-0bdb-7a64-b372-6c0cea31bfcb', '01a2eb47-0b94-7544-8881-b93380673fba', 'wallet', 'BCH', 0, false, NULL, NULL),
	('01a2eb47-0bdb-7282-b5d9-808cb0990b7e', '01a2eb47-0b94-7544-8881-b93380673fba', 'wallet', 'PMGT', 0, false, NULL, NULL),
	('01a2eb47-0bdb-77de-87ab-4fbb18457a7f', '01a2eb47-0b94-7544-8881-b93380673fba', 'wallet', 'UNI', 0, false, NULL, NULL),
	('01a2eb47-0af5-7f36-b0f1-ce8712a6614a', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'wallet', 'GBP', 1234, false, '2027-01-06 13:53:52.064+00', NULL),
	('01a2eb47-09ac-7597-b1f3-e97a225c5485', '00000000-0000-0000-0000-000000000000', 'clearing', 'GBP', -2032500, true, '2027-01-06 14:55:52.496+00', NULL),
	('01a2eb47-0f0d-7efa-aef2-93b63a078861', '00000000-0000-0000-0000-000000000000', 'fees', 'GBP', 0, false, '2027-01-06 14:55:52.496+00', NULL),
	('01a2eb47-0979-7ee2-ad57-a70ae331a428', '01a2eb47-093d-7a78-b5e4-055302b03898', 'wallet', 'GBP', 961166, false, '2027-01-06 14:56:12.679+00', NULL),
	('01a2eb47-0e9f-73ec-8411-47bd5cfb870b', '00000000-0000-0000-0000-000000000000', 'held', 'GBP', 1070100, false, '2027-01-06 14:56:12.679+00', NULL);
INSERT INTO public.users (id, email, handle, legal_name, dob, country, home_currency, kyc_status, role, banners_enabled, created_at) VALUES
	('01a2eb47-093d-7a78-b5e4-055302b03898', 'ada@example.com', 'ada', 'Ada Example', '1990-05-17', 'GB', 'GBP', 'passed', 'customer', true, '2027-01-06 13:53:50.956+00'),
	('01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'ben@example.com', 'ben', 'Ben Example', '1990-05-17', 'GB', 'GBP', 'passed', 'customer', true, '2027-01-06 13:53:51.336+00'),
	('01a2eb47-0b94-7544-8881-b93380673fba', 'rita@example.com', 'rita', 'Rita Example', '1990-05-17', 'GB', 'GBP', 'passed', 'reviewer', true, '2027-01-06 13:53:51.569+00');
INSERT INTO public.bank_accounts (id, user_id, currency, sort_code, account_number, iban, status, opened_at) VALUES
	('01a2eb47-0d1f-7aa1-818c-aec6c83ea019', '01a2eb47-093d-7a78-b5e4-055302b03898', 'GBP', '990001', '34339405', 'GB41FLRN99000134339405', 'open', '2027-01-06 13:53:51.903+00');
INSERT INTO public.bank_entries (key, direction, currency, amount, booked_on) VALUES
	('7fLIGw6itf0WKKgdenH1WlxxyZf8nrNkZsj5WKMKdC8-0', 'credit', 'GBP', 700, '2027-01-06'),
	('D0npmXZf0ibAvJu9RYMdAHD7OK8YrW06Y-LzktuioXY-0', 'credit', 'GBP', 25000, '2027-01-06'),
	('MZMgaDNxI2W4Snm3hw0MQ8JTOYKjTOfAtWmLi6KQsb4-0', 'credit', 'GBP', 7500, '2027-01-06');
INSERT INTO public.transfers (id, sender_id, recipient_id, entry_id, rail, payee, payee_key, payee_name, reference, asset, amount, fee, received_asset, received_amount, rate, gbp_value, running_gbp, status, flag_reasons, review_due_at, cancel_requested_at, decided_at, dispatch_at, dispatched_at, completed_at, failure, failure_reason, failed_at, created_at) VALUES
	('01a2eb47-0dbb-7f00-b081-07234a2cc16b', '01a2eb47-093d-7a78-b5e4-055302b03898', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', '01a2eb47-0dc0-778b-b751-e399333d9348', 'florin', '{"handle":"ben"}', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'Ben E.', 'Lunch', 'GBP', 1234, 0, 'GBP', 1234, NULL, 1234, 1234, 'completed', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-06 13:53:52.064+00', NULL, NULL, NULL, '2027-01-06 13:53:52.064+00'),
	('01a2eb47-0e99-7a9c-9fd5-54230035bde0', '01a2eb47-093d-7a78-b5e4-055302b03898', NULL, '01a2eb47-0ea0-774c-b824-288fd7c5925b', 'faster_payments', '{"sortCode":"990000","accountNumber":"10000004","name":"Felix Hart"}', '99000010000004', 'Felix Hart', '', 'GBP', 3000, 50, 'GBP', 3000, NULL, 3000, 4234, 'failed', NULL, NULL, NULL, NULL, '2027-01-06 13:54:07.288+00', '2027-01-06 13:54:12.332+00', '2027-01-06 13:54:12.398+00', 'returned', 'The payee refused it.', '2027-01-06 14:55:52.497+00', '2027-01-06 13:53:52.288+00'),
	('01a2eb47-0fa6-7c25-837b-4df1e50f3ffb', '01a2eb47-093d-7a78-b5e4-055302b03898', NULL, '01a2eb47-0fa8-767e-a4b2-01c927a6ab6a', 'faster_payments', '{"sortCode":"990000","accountNumber":"10000002","name":"Tomas Reed"}', '99000010000002', 'Tomas Reed', '', 'GBP', 20000, 100, 'GBP', 20000, NULL, 20000, 24234, 'pending', NULL, NULL, NULL, NULL, '2027-01-06 14:56:07.552+00', '2027-01-06 14:56:12.579+00', NULL, NULL, NULL, NULL, '2027-01-06 14:55:52.552+00'),
	('01a2eb47-1025-7fdc-adb1-7624a505106f', '01a2eb47-093d-7a78-b5e4-055302b03898', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', '01a2eb47-1027-7265-8479-5ee8dc619b29', 'florin', '{"handle":"ben"}', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'Ben E.', '', 'GBP', 1050000, 0, 'GBP', 1050000, NULL, 1050000, 1074234, 'flagged', '[{"rule": "daily_total", "totalGbp": "10712.34"}]', '2027-01-07 14:56:12.679+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-06 14:56:12.679+00');
INSERT INTO public.bank_exceptions (id, kind, why, entry_key, transfer_id, currency, amount, counterparty, reference, end_to_end_id, created_at, action, note, resolved_by, resolved_at) VALUES
	('01a2eb47-0d8f-7f43-829c-a6db3964fb25', 'unmatched_credit', 'It names no account that it was paid to.', '7fLIGw6itf0WKKgdenH1WlxxyZf8nrNkZsj5WKMKdC8-0', NULL, 'GBP', 700, 'Unknown Payer', '', NULL, '2027-01-06 13:53:52.015+00', NULL, NULL, NULL, NULL);
INSERT INTO public.credentials (user_id, password_hash, recovery_hash, pin_hash, wrong_pins) VALUES
	('01a2eb47-093d-7a78-b5e4-055302b03898', '$argon2id$v=19$m=19456,t=2,p=1$GVXr7MVfFExqp5k//iyOIw$cTT6a2qyfSaho2yw/IviU8D2CSWaXAG+VeHlzUekwag', 'cv4abEdg82-8WNeY6HU98LPnzTp28lPMofuq7sUZjaA', '$argon2id$v=19$m=19456,t=2,p=1$SV1WfblI4N2gSpqQ0eRreg$L0AVxBQgPAwHMI/5EzX+LiXniaS0aBN8kCoviT1MTdo', 0),
	('01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', '$argon2id$v=19$m=19456,t=2,p=1$nO+4WgHkP41TrIuBK1NGbg$g0WMUPTHEwdNRoqF2hYANiRRBDnyHKoT7kgEyOorsE0', 'gxWxMeOeJoiRS16gSxwtFBOK8oq6ixRb5v0xsPoWe2k', '$argon2id$v=19$m=19456,t=2,p=1$5KHwdssQBzjbA5cubSTFFA$R8XEWRrlwKQCaVErYgBGbPJvU8XzPbcg/oy4AlWP6pA', 0),
	('01a2eb47-0b94-7544-8881-b93380673fba', '$argon2id$v=19$m=19456,t=2,p=1$IyhngMLfczMrFAwrINApCA$olnGsh3oOvADjSBm1f6bAIHKaPgmNEUnWiY9UCYKCw0', 'lP5E_UMT33Hf-aLSzAEYixNYJp8h58uxx8wm_2kZkP0', '$argon2id$v=19$m=19456,t=2,p=1$4/uON8kVVsSNK/yANh8Okg$ZcOgZHH/GVGYA+XcZlvQEfVo1nisuWy67aG6Uj4u+Ag', 0);
INSERT INTO public.entries (id, seq, posting_id, account_id, asset, change, balance_after, created_at, user_id, type, fee, counterparty, reference, rate, transfer_id) OVERRIDING SYSTEM VALUE VALUES
	('01a2eb47-09ac-7067-9d13-bd0638842ff5', 1, '01a2eb47-09ac-713c-822e-01fb7bf8157f', '01a2eb47-09ac-7597-b1f3-e97a225c5485', 'GBP', -2000000, -2000000, '2027-01-06 13:53:51.02+00', NULL, NULL, 0, NULL, NULL, NULL, NULL),
	('01a2eb47-09ad-7b04-833e-f9507d8a5aa2', 2, '01a2eb47-09ac-713c-822e-01fb7bf8157f', '01a2eb47-0979-7ee2-ad57-a70ae331a428', 'GBP', 2000000, 2000000, '2027-01-06 13:53:51.02+00', '01a2eb47-093d-7a78-b5e4-055302b03898', 'deposit', 0, 'Play money', NULL, NULL, NULL),
	('01a2eb47-09c6-7b93-baed-9f8f6d064305', 3, '01a2eb47-09c6-7dcf-aafa-3549d19c9147', '01a2eb47-09c6-7142-afdd-cccd036a122e', 'ETH', -112345678, -112345678, '2027-01-06 13:53:51.046+00', NULL, NULL, 0, NULL, NULL, NULL, NULL),
	('01a2eb47-09c6-7014-96a7-ee5700a02a4a', 4, '01a2eb47-09c6-7dcf-aafa-3549d19c9147', '01a2eb47-097a-7278-adba-e4364ce96687', 'ETH', 112345678, 112345678, '2027-01-06 13:53:51.046+00', '01a2eb47-093d-7a78-b5e4-055302b03898', 'deposit', 0, 'Play money', NULL, NULL, NULL),
	('01a2eb47-0d88-74a0-8169-984e78f6fd43', 5, '01a2eb47-0d88-73f1-b0a8-d665bc3c9234', '01a2eb47-09ac-7597-b1f3-e97a225c5485', 'GBP', -25000, -2025000, '2027-01-06 13:53:52.007+00', NULL, NULL, 0, NULL, NULL, NULL, NULL),
	('01a2eb47-0d88-7954-a318-449fac62ed7f', 6, '01a2eb47-0d88-73f1-b0a8-d665bc3c9234', '01a2eb47-0979-7ee2-ad57-a70ae331a428', 'GBP', 25000, 2025000, '2027-01-06 13:53:52.007+00', '01a2eb47-093d-7a78-b5e4-055302b03898', 'deposit', 0, 'Example Employer', NULL, NULL, NULL),
	('01a2eb47-0d88-72aa-a7b4-4f70b1b299d2', 7, '01a2eb47-0d88-7821-a825-5fe76acf5b6b', '01a2eb47-09ac-7597-b1f3-e97a225c5485', 'GBP', -7500, -2032500, '2027-01-06 13:53:52.007+00', NULL, NULL, 0, NULL, NULL, NULL, NULL),
	('01a2eb47-0d88-7299-9965-e928ea0f315a', 8, '01a2eb47-0d88-7821-a825-5fe76acf5b6b', '01a2eb47-0979-7ee2-ad57-a70ae331a428', 'GBP', 7500, 2032500, '2027-01-06 13:53:52.007+00', '01a2eb47-093d-7a78-b5e4-055302b03898', 'deposit', 0, 'Example Employer', NULL, NULL, NULL),
	('01a2eb47-0dc0-778b-b751-e399333d9348', 9, '01a2eb47-0dc0-7945-ad2e-ad6b62533540', '01a2eb47-0979-7ee2-ad57-a70ae331a428', 'GBP', -1234, 2031266, '2027-01-06 13:53:52.064+00', '01a2eb47-093d-7a78-b5e4-055302b03898', 'p2p_out', 0, 'Ben E. (@ben)', 'Lunch', NULL, '01a2eb47-0dbb-7f00-b081-07234a2cc16b'),
	('01a2eb47-0dc0-7c5d-bf8e-f205e2f7653a', 10, '01a2eb47-0dc0-7945-ad2e-ad6b62533540', '01a2eb47-0af5-7f36-b0f1-ce8712a6614a', 'GBP', 1234, 1234, '2027-01-06 13:53:52.064+00', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'p2p_in', 0, 'Ada E. (@ada)', 'Lunch', NULL, '01a2eb47-0dbb-7f00-b081-07234a2cc16b'),
	('01a2eb47-0ea0-774c-b824-288fd7c5925b', 11, '01a2eb47-0ea0-7049-9476-c02b1fa3143d', '01a2eb47-0979-7ee2-ad57-a70ae331a428', 'GBP', -3050, 2028216, '2027-01-06 13:53:52.288+00', '01a2eb47-093d-7a78-b5e4-055302b03898', 'p2p_out', 50, 'Felix Hart', NULL, NULL, '01a2eb47-0e99-7a9c-9fd5-54230035bde0'),
	('01a2eb47-0ea0-7e49-bc17-31118c5446b5', 12, '01a2eb47-0ea0-7049-9476-c02b1fa3143d', '01a2eb47-0e9f-73ec-8411-47bd5cfb870b', 'GBP', 3050, 3050, '2027-01-06 13:53:52.288+00', NULL, NULL, 0, NULL, NULL, NULL, NULL),
	('01a2eb47-0f0d-7366-a3d1-09419b52b370', 13, '01a2eb47-0f0d-7475-92a5-fc6cf873cfe9', '01a2eb47-0e9f-73ec-8411-47bd5cfb870b', 'GBP', -3050, 0, '2027-01-06 13:54:12.397+00', NULL, NULL, 0, NULL, NULL, NULL, NULL),
	('01a2eb47-0f0d-7ca8-965b-5fb599fc24c4', 14, '01a2eb47-0f0d-7475-92a5-fc6cf873cfe9', '01a2eb47-0f0d-7efa-aef2-93b63a078861', 'GBP', 50, 50, '2027-01-06 13:54:12.397+00', NULL, NULL, 0, NULL, NULL, NULL, NULL),
	('01a2eb47-0f0d-75d0-8fc0-ce2f212ae3df', 15, '01a2eb47-0f0d-7475-92a5-fc6cf873cfe9', '01a2eb47-09ac-7597-b1f3-e97a225c5485', 'GBP', 3000, -2029500, '2027-01-06 13:54:12.397+00', NULL, NULL, 0, NULL, NULL, NULL, NULL),
	('01a2eb47-0f70-764a-9e88-551416894421', 16, '01a2eb47-0f70-7fb3-98c9-ff0e71d8e141', '01a2eb47-09ac-7597-b1f3-e97a225c5485', 'GBP', -3000, -2032500, '2027-01-06 14:55:52.496+00', NULL, NULL, 0, NULL, NULL, NULL, NULL),
	('01a2eb47-0f70-79e9-bd38-1abb08de0151', 17, '01a2eb47-0f70-7fb3-98c9-ff0e71d8e141', '01a2eb47-0f0d-7efa-aef2-93b63a078861', 'GBP', -50, 0, '2027-01-06 14:55:52.496+00', NULL, NULL, 0, NULL, NULL, NULL, NULL),
	('01a2eb47-0f70-7fbb-9b5e-03246a0e89b1', 18, '01a2eb47-0f70-7fb3-98c9-ff0e71d8e141', '01a2eb47-0979-7ee2-ad57-a70ae331a428', 'GBP', 3050, 2031266, '2027-01-06 14:55:52.496+00', '01a2eb47-093d-7a78-b5e4-055302b03898', 'deposit', 0, 'Felix Hart', NULL, NULL, '01a2eb47-0e99-7a9c-9fd5-54230035bde0'),
	('01a2eb47-0fa8-767e-a4b2-01c927a6ab6a', 19, '01a2eb47-0fa8-7596-a7e5-31c351a28b33', '01a2eb47-0979-7ee2-ad57-a70ae331a428', 'GBP', -20100, 2011166, '2027-01-06 14:55:52.552+00', '01a2eb47-093d-7a78-b5e4-055302b03898', 'p2p_out', 100, 'Tomas Reed', NULL, NULL, '01a2eb47-0fa6-7c25-837b-4df1e50f3ffb'),
	('01a2eb47-0fa8-7ca3-aa70-79474d96be81', 20, '01a2eb47-0fa8-7596-a7e5-31c351a28b33', '01a2eb47-0e9f-73ec-8411-47bd5cfb870b', 'GBP', 20100, 20100, '2027-01-06 14:55:52.552+00', NULL, NULL, 0, NULL, NULL, NULL, NULL),
	('01a2eb47-1027-7265-8479-5ee8dc619b29', 21, '01a2eb47-1027-794b-87ba-97386034646c', '01a2eb47-0979-7ee2-ad57-a70ae331a428', 'GBP', -1050000, 961166, '2027-01-06 14:56:12.679+00', '01a2eb47-093d-7a78-b5e4-055302b03898', 'p2p_out', 0, 'Ben E. (@ben)', NULL, NULL, '01a2eb47-1025-7fdc-adb1-7624a505106f'),
	('01a2eb47-1027-7c72-a02f-b631f31b8335', 22, '01a2eb47-1027-794b-87ba-97386034646c', '01a2eb47-0e9f-73ec-8411-47bd5cfb870b', 'GBP', 1050000, 1070100, '2027-01-06 14:56:12.679+00', NULL, NULL, 0, NULL, NULL, NULL, NULL);
INSERT INTO public.instance (singleton, mode, key_fingerprint, clock_offset_ms, has_demo_data) VALUES
	(true, 'sandbox', NULL, 3740000, false);
INSERT INTO public.kyc_checks (id, user_id, legal_name, dob, country, address, result, reason, screening_match, submitted_at, decided_at) VALUES
	('01a2eb47-0990-76d0-905a-bca31f18e58c', '01a2eb47-093d-7a78-b5e4-055302b03898', 'Ada Example', '1990-05-17', 'GB', '1 Example Street (fictional)', 'passed', NULL, NULL, '2027-01-06 13:53:50.992+00', '2027-01-06 13:53:50.992+00'),
	('01a2eb47-0b01-7daa-b9d1-28e71b1a1bdc', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 'Ben Example', '1990-05-17', 'GB', '1 Example Street (fictional)', 'passed', NULL, NULL, '2027-01-06 13:53:51.361+00', '2027-01-06 13:53:51.361+00'),
	('01a2eb47-0bf0-775e-87cb-c2b7bfabef5f', '01a2eb47-0b94-7544-8881-b93380673fba', 'Rita Example', '1990-05-17', 'GB', '1 Example Street (fictional)', 'passed', NULL, NULL, '2027-01-06 13:53:51.6+00', '2027-01-06 13:53:51.6+00');
INSERT INTO public.lending_pool (singleton, staked, operator_stake, lent, yield) VALUES
	(true, 0, 0, 0, 0);
INSERT INTO public.market_catalogue (revision) VALUES
	(1);
INSERT INTO public.market_partners (id, name, legal_name, firm_reference, licence_group, domains, register_checked_by, register_checked_on, paused, fictional) VALUES
	('01a2eb47-084e-7ddf-a535-f4dc0f215d2b', 'Quillmere Bank', 'Quillmere Bank plc (fictional)', '0000101', 'Quillmere Bank plc', '{quillmerebank.example}', 'Nobody: the firm is fictional', '2027-01-06', false, true);
INSERT INTO public.market_offers (id, partner_id, fields, was_published, revision, updated_at) VALUES
	('01a2eb47-0851-7499-bec7-2901ee9e5eb6', '01a2eb47-084e-7ddf-a535-f4dc0f215d2b', '{"aer": "7.00", "url": "https://quillmerebank.example/savings-01", "code": "SAVINGS-01", "kind": "regular", "title": "Monthly Habit Saver", "status": "published", "partner": "Quillmere Bank", "summary": "Pay in up to £300 a month for a year.", "category": "savings", "laterRate": "1.50", "maxAmount": "1000000.00", "minAmount": "1.00", "commission": "25.00", "protection": "fscs", "fixedMonths": 12, "interestPaid": "yearly", "termsCheckedOn": "2027-01-06", "maxMonthlyDeposit": "300.00"}', true, 1, '2027-01-06 13:53:50.571+00');
INSERT INTO public.market_offer_changes (id, offer_id, reviewer_id, source, created, changes, at) OVERRIDING SYSTEM VALUE VALUES
	(1, '01a2eb47-0851-7499-bec7-2901ee9e5eb6', NULL, 'schedule', true, '[]', '2027-01-06 13:53:50.571+00');
INSERT INTO public.market_saves (user_id, offer_id, at) VALUES
	('01a2eb47-093d-7a78-b5e4-055302b03898', '01a2eb47-0851-7499-bec7-2901ee9e5eb6', '2027-01-06 14:56:12.781+00');
INSERT INTO public.notifications (user_id, id, type, title, body, subject_kind, subject_id, created_at) OVERRIDING SYSTEM VALUE VALUES
	('01a2eb47-093d-7a78-b5e4-055302b03898', 1, 'payment_received', 'You received £250.00', 'Example Employer', 'transaction', '01a2eb47-0d88-7954-a318-449fac62ed7f', '2027-01-06 13:53:52.011+00'),
	('01a2eb47-093d-7a78-b5e4-055302b03898', 2, 'payment_received', 'You received £75.00', 'Example Employer', 'transaction', '01a2eb47-0d88-7299-9965-e928ea0f315a', '2027-01-06 13:53:52.011+00'),
	('01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', 3, 'payment_received', 'You received £12.34', 'From Ada E. (@ada): Lunch', 'transaction', '01a2eb47-0dc0-7c5d-bf8e-f205e2f7653a', '2027-01-06 13:53:52.065+00'),
	('01a2eb47-093d-7a78-b5e4-055302b03898', 4, 'payment_completed', 'Payment arrived', 'Your payment of £30.00 to Felix Hart has reached their bank.', 'transfer', '01a2eb47-0e99-7a9c-9fd5-54230035bde0', '2027-01-06 13:54:12.399+00'),
	('01a2eb47-093d-7a78-b5e4-055302b03898', 5, 'payment_returned', 'Payment returned', 'Your payment of £30.00 to Felix Hart was sent back by their bank. It is in your wallet, with the fee.', 'transfer', '01a2eb47-0e99-7a9c-9fd5-54230035bde0', '2027-01-06 14:55:52.498+00'),
	('01a2eb47-093d-7a78-b5e4-055302b03898', 6, 'payment_in_review', 'Payment in review', 'Your payment of £10,500.00 to Ben E. is in review. Expect news within 24 hours.', 'transfer', '01a2eb47-1025-7fdc-adb1-7624a505106f', '2027-01-06 14:56:12.68+00');
INSERT INTO public.operations (user_id, key, route, request_hash, response) VALUES
	('01a2eb47-093d-7a78-b5e4-055302b03898', 'paid', 'POST /transfers', 'YUNZguJRpBjn3bCfHhJ0snW_8obTm6xDeC-ic6uJxzk', '{"id":"01a2eb47-0dbb-7f00-b081-07234a2cc16b","status":"completed","rail":"florin","currency":"GBP","amount":"12.34","fee":"0.00","total":"12.34","recipientCurrency":"GBP","recipientGets":"12.34","rate":null,"transactionId":"01a2eb47-0dc0-778b-b751-e399333d9348","to":{"handle":"ben"},"payeeName":"Ben E.","reference":"Lunch","createdAt":"2027-01-06T13:53:52.064Z","undoSecondsLeft":0,"failureReason":null,"review":null,"timeline":[{"step":"created","at":"2027-01-06T13:53:52.064Z"},{"step":"completed","at":"2027-01-06T13:53:52.064Z"}]}'),
	('01a2eb47-093d-7a78-b5e4-055302b03898', 'called-off', NULL, NULL, 'null'),
	('01a2eb47-093d-7a78-b5e4-055302b03898', '20fe936b-a4f2-44f9-83af-d5f73b7624f0', 'POST /transfers', 'qanZtUClFkJ6sh4M8lyrEYlLH_CzZuNezdDWYm9jtiE', '{"id":"01a2eb47-0e99-7a9c-9fd5-54230035bde0","status":"pending","rail":"faster_payments","currency":"GBP","amount":"30.00","fee":"0.50","total":"30.50","recipientCurrency":"GBP","recipientGets":"30.00","rate":null,"transactionId":"01a2eb47-0ea0-774c-b824-288fd7c5925b","to":{"sortCode":"990000","accountNumber":"10000004","name":"Felix Hart"},"payeeName":"Felix Hart","reference":"","createdAt":"2027-01-06T13:53:52.288Z","undoSecondsLeft":15,"failureReason":null,"review":null,"timeline":[{"step":"created","at":"2027-01-06T13:53:52.288Z"}]}'),
	('01a2eb47-093d-7a78-b5e4-055302b03898', '7d8dc266-7ec4-472b-8176-8ea319fbafab', 'POST /transfers', 'C5E_Bn6eyPa4zWvKLi-8Heq4P2Z_E8PONBp_rgmaf5Q', '{"id":"01a2eb47-0fa6-7c25-837b-4df1e50f3ffb","status":"pending","rail":"faster_payments","currency":"GBP","amount":"200.00","fee":"1.00","total":"201.00","recipientCurrency":"GBP","recipientGets":"200.00","rate":null,"transactionId":"01a2eb47-0fa8-767e-a4b2-01c927a6ab6a","to":{"sortCode":"990000","accountNumber":"10000002","name":"Tomas Reed"},"payeeName":"Tomas Reed","reference":"","createdAt":"2027-01-06T14:55:52.552Z","undoSecondsLeft":15,"failureReason":null,"review":null,"timeline":[{"step":"created","at":"2027-01-06T14:55:52.552Z"}]}'),
	('01a2eb47-093d-7a78-b5e4-055302b03898', 'e6703b3d-793f-454f-bca4-8b913ca53517', 'POST /transfers', '1Fu5Ju4JaLrrksXg4NO0xUgGumc6-NczIWh9lXIrliE', '{"id":"01a2eb47-1025-7fdc-adb1-7624a505106f","status":"flagged","rail":"florin","currency":"GBP","amount":"10500.00","fee":"0.00","total":"10500.00","recipientCurrency":"GBP","recipientGets":"10500.00","rate":null,"transactionId":"01a2eb47-1027-7265-8479-5ee8dc619b29","to":{"handle":"ben"},"payeeName":"Ben E.","reference":"","createdAt":"2027-01-06T14:56:12.679Z","undoSecondsLeft":0,"failureReason":null,"review":{"newsBy":"2027-01-07T14:56:12.679Z","cancelRequested":false,"messages":[]},"timeline":[{"step":"created","at":"2027-01-06T14:56:12.679Z"},{"step":"in_review","at":"2027-01-06T14:56:12.679Z"}]}');
INSERT INTO public.rail_batches (id, created_at, submit_at, draft) VALUES
	('01a2eb47-0ece-70d6-b527-cdabef89c433', '2027-01-06 13:54:12.332+00', NULL, '01a2eb470ece70d6b527cdabef89c433'),
	('01a2eb47-0fcd-7470-9734-497110bc0513', '2027-01-06 14:56:12.579+00', NULL, '01a2eb470fcd74709734497110bc0513');
INSERT INTO public.rail_payments (transfer_id, batch_id, payer_name, enquire_at, overdue_at, debited) VALUES
	('01a2eb47-0e99-7a9c-9fd5-54230035bde0', '01a2eb47-0ece-70d6-b527-cdabef89c433', 'Ada Example', NULL, '2027-01-09 13:54:07.288+00', false),
	('01a2eb47-0fa6-7c25-837b-4df1e50f3ffb', '01a2eb47-0fcd-7470-9734-497110bc0513', 'Ada Example', '2027-01-06 16:56:07.552+00', '2027-01-09 14:56:07.552+00', false);
INSERT INTO public.receipt_links (transfer_id, token_hash, sealed_token) VALUES
	('01a2eb47-0dbb-7f00-b081-07234a2cc16b', 'SqEK8fpmaDL4fzGKBAbVioA-SZnzUzbqWB-3to9V4Fs', '\xe8328e9061161b36659f9fbe7210c153a1af2bbe68fa712ac982c4b24fd77a6d181c46296fe9f8a5bfcb5013');
INSERT INTO public.sanctions_lists (id, names, name_count, designation_count, imported_at) OVERRIDING SYSTEM VALUE VALUES
	(1, '[{"name":"Edith MORVANE","surname":"MORVANE","uniqueId":"F1","regime":"Fictional","birthDates":[],"weak":false}]', 1, 1, '2027-01-06 13:53:51.824+00');
INSERT INTO public.sessions (token_hash, user_id, device_key_hash, locked, started_at, expires_at) VALUES
	('U2iKcTgc6X1F4OmZcL--eW8xxylVD4OUPQNe2GlxaAw', '01a2eb47-093d-7a78-b5e4-055302b03898', 'nvjlJPAUJpF-It9flY20rQ_oK7K-pzPce4yAPHl5_Qs', false, '2027-01-06 13:53:50.971+00', '2027-02-05 13:53:50.971+00'),
	('fpysvlvCxqKcjnfrv_LyQOCwxj3OA6VxvxdPaMdFN-c', '01a2eb47-0aaa-7790-a3e1-d0a8ffe80ef5', '6jFdq5lXP3_9einpVtoqs5XIC5LSvPSVuqNaR73WdpE', false, '2027-01-06 13:53:51.35+00', '2027-02-05 13:53:51.35+00'),
	('uT-A_0T3VuEtZg1re3S1YQJMd434Hls93m_QjEyfOvk', '01a2eb47-0b94-7544-8881-b93380673fba', 'TS_dScuU3CGThpIKjgyN6OO5-VQNXAbwdIw3om8_O1Q', false, '2027-01-06 13:53:51.58+00', '2027-02-05 13:53:51.58+00');
SELECT pg_catalog.setval('public.deposit_indexes_index_seq', 0, false);
SELECT pg_catalog.setval('public.entries_seq_seq', 22, true);
SELECT pg_catalog.setval('public.loan_applications_seq_seq', 1, false);
SELECT pg_catalog.setval('public.market_offer_changes_id_seq', 40, true);
SELECT pg_catalog.setval('public.market_opens_id_seq', 1, false);
SELECT pg_catalog.setval('public.market_reports_id_seq', 1, false);
SELECT pg_catalog.setval('public.notifications_id_seq', 6, true);
SELECT pg_catalog.setval('public.review_log_id_seq', 1, false);
SELECT pg_catalog.setval('public.sanctions_lists_id_seq', 1, true);
SELECT pg_catalog.setval('public.transfer_messages_id_seq', 1, false);
