import { buildUpOf } from '@efb/shared/domain/loadsheet/readouts';
import { formatMass } from '@efb/shared/domain/units';
import type { ReactNode } from 'react';
import type { LoadDesk } from '../../../hooks/useLoadDesk';
import { Table } from '../../ui/Table';

export function BuildUpTool({ desk: { figures, unit } }: { desk: LoadDesk }): ReactNode {
  return (
    <Table
      label="Weight build-up"
      rows={buildUpOf(figures).map(({ label, massKg, isTotal }) => ({
        cells: [label, formatMass(massKg, unit)],
        strong: isTotal,
      }))}
    />
  );
}
