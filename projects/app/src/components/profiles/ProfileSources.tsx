import { formatList } from '@efb/shared/domain/units';
import type { AircraftProfile } from '@efb/shared/records/aircraftProfile';
import type { ReactNode } from 'react';
import { Card } from '../ui/Card';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';

const PART_NAMES: Record<string, string> = {
  emptyCg: 'Empty CG',
  zones: 'Cabin zones',
  holds: 'Holds',
  fuel: 'Fuel curve',
  envelopes: 'Envelopes',
};
const GRADE_NAMES = { sourced: 'Sourced', derived: 'Derived from other figures', recalled: 'Estimated' };

export function ProfileSources({
  profile: { balance, sources = [] },
}: {
  profile: AircraftProfile;
}): ReactNode {
  if (!balance) return null;
  return (
    <Card title="Balance data">
      <Table
        label="Where each part comes from"
        rows={Object.entries(balance.grades).map(([part, grade]) => ({
          cells: [PART_NAMES[part] ?? part, GRADE_NAMES[grade]],
        }))}
      />
      <Text selectable variant="small" tone="secondary">{`Figures from ${formatList(sources)}.`}</Text>
    </Card>
  );
}
