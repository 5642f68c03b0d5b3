-- Up Migration

-- permissions now holds only what the operator has beyond the roles. A NULL site_ids is all sites.
ALTER TABLE operators
  ADD COLUMN roles text[] NOT NULL DEFAULT '{}',
  ADD COLUMN site_ids text[] CHECK (cardinality(site_ids) > 0),
  ADD COLUMN revision integer NOT NULL DEFAULT 1;

-- The roles of release 1.0. A role that a larger role of the operator contains is left out.
WITH role (rank, name, permissions) AS (
  VALUES
    (1, 'administrator', '{doors.view, doors.control, elevators.view, elevators.control, events.view,
      events.acknowledge, cards.view, cards.edit, levels.view, levels.edit, levels.assign, reports.request,
      reports.administer, video.view, intrusion.view, intrusion.control, lockdown.start, lockdown.end,
      audit.view}'::text[]),
    (2, 'guard', '{doors.view, doors.control, elevators.view, elevators.control, events.view,
      events.acknowledge, video.view, intrusion.view, intrusion.control, lockdown.start}'),
    (3, 'cardAdministrator', '{cards.view, cards.edit, levels.view, levels.assign}'),
    (4, 'observer', '{doors.view, elevators.view, events.view, intrusion.view}')
)
UPDATE operators SET
  roles = ARRAY(
    SELECT name FROM role
    WHERE role.permissions <@ operators.permissions AND NOT EXISTS (
      SELECT FROM role AS larger
      WHERE larger.rank < role.rank AND larger.permissions @> role.permissions
        AND larger.permissions <@ operators.permissions
    )
    ORDER BY rank
  ),
  permissions = ARRAY(
    SELECT permission FROM unnest(operators.permissions) AS permission
    WHERE NOT EXISTS (
      SELECT FROM role WHERE role.permissions <@ operators.permissions AND permission = ANY(role.permissions)
    )
  );
