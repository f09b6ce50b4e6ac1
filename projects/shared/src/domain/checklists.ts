import type { Checklist } from '../records/checklist';
import { formatCount } from './units';

export function checklistName({ title }: Checklist): string {
  return title.trim() || 'Unnamed checklist';
}

export function checklistProgress({ items }: Checklist): string {
  return `${items.filter(({ done }) => done).length} of ${formatCount(items.length, 'item')} done`;
}
