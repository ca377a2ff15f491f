import { z } from 'zod';
import { reasonSchema } from '../../http/validation.js';

const revisionSchema = z.int('Name the revision that you reviewed.');

export const approvalSchema = z
  .object({ revision: revisionSchema, featured: z.boolean().optional() })
  .meta({ id: 'ApprovalInput' });

export const rejectionSchema = z
  .object({ revision: revisionSchema, reason: reasonSchema })
  .meta({ id: 'RejectionInput' });
