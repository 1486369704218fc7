-- One surveyed part with its company, in the schema of migration 0001. Tables share the id
-- 00000000-0000-4000-8000-000000000001, which each statement reads from `companies`.
INSERT INTO companies (id, owner_company_id, revision, name, type)
VALUES ('00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000001', 1,
  '調査会社', 'owner');

INSERT INTO revision_counters (owner_company_id, revision) SELECT id, 5 FROM companies;

INSERT INTO users (id, owner_company_id, company_id, revision, email, password_hash, role,
  display_name, is_active, session_generation)
SELECT id, id, id, 2, 'admin@sekimap.example', :password_hash, 'admin', '管理者', true, 0
FROM companies;

INSERT INTO clients (id, owner_company_id, created_by, updated_by, created_at, updated_at,
  revision, version, is_deleted, name)
SELECT id, id, id, id, now(), now(), 3, 1, false, '港南不動産' FROM companies;

INSERT INTO projects (id, owner_company_id, created_by, updated_by, client_id, created_at,
  updated_at, revision, version, is_deleted, name, site_address, building_use, structure,
  floor_area_m2, year_built, construction_start, survey_from, status, partner_company_ids)
SELECT id, id, id, id, id, now(), now(), 4, 1, false, '港南ビル解体', '東京都港区', '事務所', 'RC',
  1250.5, 1978, '1977-04-01', '2026-05-11', 'surveying', '{}'
FROM companies;

INSERT INTO parts (id, owner_company_id, created_by, updated_by, project_id, created_at,
  updated_at, revision, version, is_deleted, part_number, "order", floor, room, location,
  material_category, planned_action, sample_count, judgement, level)
SELECT id, id, id, id, id, now(), now(), 5, 3, false, 1, 1000, '1F', '機械室', 'ceiling',
  'sprayedCoating', 'sample', 3, 'present', 1
FROM companies;
