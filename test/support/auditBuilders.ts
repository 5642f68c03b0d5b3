import type {AuditEntry} from '../../src/api/audit';

export function buildAuditEntry(
  overrides: Partial<AuditEntry> = {},
): AuditEntry {
  return {
    id: '1',
    time: '2026-07-10T08:30:15Z',
    operatorId: 'operator-2',
    operatorName: 'Inès Moreau',
    area: 'cards',
    action: 'updateCard',
    targetId: 'card-1',
    targetName: 'Mei Lin',
    siteIds: [],
    before: null,
    after: null,
    ...overrides,
  };
}
