import { z } from 'zod';
import { hasMemberPermission, hasPermission } from '../permissions.js';
import { createTextSchema } from '../schemas.js';

const MAX_FILE_NAME_LENGTH = 255;

export const documentSchema = z.object({ fileName: createTextSchema(MAX_FILE_NAME_LENGTH).min(1) });

/** Members hand in their own documents, such as a doctor's note. */
export function canAddDocument(actor, member) {
  return actor.id === member.id || hasMemberPermission(actor, 'team.manage', member);
}

export function canDeleteDocument(actor, document) {
  return actor.id === document.uploaderId || hasPermission(actor, 'org.manage');
}
