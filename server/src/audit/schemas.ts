import {z} from 'zod';
import {createTextSchema, equipmentIdSchema} from '../common/schemas.js';
import {timeOrderedQuerySchema} from '../db/timeOrderedPage.js';
import {AREA_BY_AUDIT_ACTION, type AuditAction} from './actions.js';

const auditAreaSchema = z
  .enum([...new Set(Object.values(AREA_BY_AUDIT_ACTION))])
  .meta({id: 'AuditArea'});

export const auditSnapshotSchema = z
  .record(
    z.string(),
    z.union([
      z.string(),
      z.number(),
      z.boolean(),
      z.array(z.string()),
      z.null(),
    ]),
  )
  .meta({id: 'AuditSnapshot'});

export const auditEntrySchema = z
  .object({
    id: z.string(),
    time: z.iso.datetime(),
    operatorId: z
      .uuid()
      .nullable()
      .describe('Null for an action taken with the command-line tool'),
    operatorName: z.string().nullable(),
    area: auditAreaSchema,
    action: z
      .enum(Object.keys(AREA_BY_AUDIT_ACTION) as AuditAction[])
      .meta({id: 'AuditAction'}),
    targetId: z.string().nullable(),
    targetName: z.string().nullable(),
    siteIds: z
      .array(z.string())
      .nullable()
      .describe(
        'A reader needs every one. Null is the whole installation; empty is shared by all sites.',
      ),
    before: z.union([auditSnapshotSchema, z.null()]),
    after: z.union([auditSnapshotSchema, z.null()]),
  })
  .meta({id: 'AuditEntry'});

export const auditQuerySchema = timeOrderedQuerySchema.safeExtend({
  operatorId: z.uuid().optional(),
  area: auditAreaSchema.optional(),
  targetId: equipmentIdSchema.optional(),
  search: createTextSchema(0, 120)
    .optional()
    .describe(
      'Words of the subject, its card number, or a level or door that the entry added or removed',
    ),
});

export const auditMessageSchema = z
  .object({kind: z.literal('audit'), siteIds: z.array(z.string()).nullable()})
  .describe('GET /audit-entries has new entries of these sites.')
  .meta({id: 'AuditMessage'});

export const auditOperatorSchema = z
  .object({id: z.uuid(), username: z.string(), displayName: z.string()})
  .meta({id: 'AuditOperator'});

export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type AuditMessage = z.infer<typeof auditMessageSchema>;
export type AuditQuery = z.output<typeof auditQuerySchema>;
export type AuditOperator = z.infer<typeof auditOperatorSchema>;
