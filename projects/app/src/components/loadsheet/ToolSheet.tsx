import { formatCg, formatFacts, formatMass } from '@efb/shared/domain/units';
import type { ReactNode } from 'react';
import type { LoadDesk } from '../../hooks/useLoadDesk';
import { Banner } from '../ui/Banner';
import { type SheetProps, Sheet } from '../ui/Sheet';

/** A sheet covers the loadsheet, so its foot repeats the figures that an edit moves. */
export function ToolSheet({ desk, ...sheet }: { desk: LoadDesk } & Omit<SheetProps, 'footer'>): ReactNode {
  const { figures, breaches, locked, unit } = desk;
  const standing = formatFacts(
    breaches[0]?.message ?? (locked ? 'Locked' : 'Within limits'),
    `ZFW ${formatMass(figures.zfwKg, unit)}`,
    `ZFWCG ${formatCg(figures.zfwCgPctMac)}`,
  );
  return (
    <Sheet {...sheet} footer={<Banner tone={breaches.length > 0 ? 'red' : 'green'} message={standing} />} />
  );
}
