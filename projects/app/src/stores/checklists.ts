import type { ChecklistItem } from '@efb/shared/records/checklist';
import { currentTables, putRecord } from './records';

export function changeItems(checklistId: string, change: (items: ChecklistItem[]) => ChecklistItem[]): void {
  const checklist = currentTables().checklists.get(checklistId);
  if (checklist) putRecord('checklists', { ...checklist, items: change(checklist.items) });
}

export function changeItem(checklistId: string, itemId: string, fields: Partial<ChecklistItem>): void {
  changeItems(checklistId, (items) =>
    items.map((item) => (item.id === itemId ? { ...item, ...fields } : item)),
  );
}

export function moveItem(checklistId: string, itemId: string, toIndex: number): void {
  changeItems(checklistId, (items) => {
    const others = items.filter(({ id }) => id !== itemId);
    others.splice(toIndex, 0, ...items.filter(({ id }) => id === itemId));
    return others;
  });
}
