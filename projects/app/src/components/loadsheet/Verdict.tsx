import { editionName } from '@efb/shared/domain/loadsheet/editions';
import { formatCount } from '@efb/shared/domain/units';
import type { ReactNode } from 'react';
import type { LoadDesk } from '../../hooks/useLoadDesk';
import { Banner } from '../ui/Banner';

export function Verdict({ desk: { breaches, figures, locked } }: { desk: LoadDesk }): ReactNode {
  if (breaches.length > 0)
    return <Banner tone="red" message={`${formatCount(breaches.length, 'limit')} breached`} />;
  const standing = locked ? editionName(locked) : 'Within limits';
  return figures.profile.balance ? (
    <Banner tone="green" message={standing} />
  ) : (
    <Banner tone="amber" message={`${standing}, balance not checked`} />
  );
}
