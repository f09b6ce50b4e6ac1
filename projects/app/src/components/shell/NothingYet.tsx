import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useRecords } from '../../stores/records';
import { EmptyState } from '../ui/EmptyState';

/** An empty list, which is not called empty until the pilot's history has been read. */
export function NothingYet(props: { icon: LucideIcon; title: string; message: string }): ReactNode {
  return useRecords(({ historyLoaded }) => historyLoaded) ? (
    <EmptyState {...props} />
  ) : (
    <EmptyState title="Reading your records" />
  );
}
