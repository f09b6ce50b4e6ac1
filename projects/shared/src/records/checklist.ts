import { z } from 'zod';
import { recordId, title } from './fields';

export const MAX_CHECKLIST_ITEMS = 200;

export const checklistSchema = z.object({
  id: recordId,
  title,
  items: z.array(z.object({ id: recordId, text: title, done: z.boolean() })).max(MAX_CHECKLIST_ITEMS),
});

export type Checklist = z.infer<typeof checklistSchema>;
export type ChecklistItem = Checklist['items'][number];
