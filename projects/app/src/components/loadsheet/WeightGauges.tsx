import { gaugesOf } from '@efb/shared/domain/loadsheet/readouts';
import { formatMass } from '@efb/shared/domain/units';
import type { ReactNode } from 'react';
import type { LoadDesk } from '../../hooks/useLoadDesk';
import { Card } from '../ui/Card';
import { Row } from '../ui/layout';
import { Meter } from '../ui/Meter';
import { Readout } from '../ui/Readout';

export function WeightGauges({ desk: { figures, unit } }: { desk: LoadDesk }): ReactNode {
  return (
    <Card title="Weights" note={figures.profile.name}>
      <Row wrap align="stretch">
        {gaugesOf(figures).map(({ label, massKg, limitKg, marginKg, share, governs }) => {
          const tone = marginKg !== undefined && marginKg < 0 ? 'red' : undefined;
          const margin =
            marginKg === undefined
              ? 'No trip fuel'
              : `${formatMass(Math.abs(marginKg), unit)} ${tone ? 'over' : 'spare'}`;
          return (
            <Readout
              key={label}
              label={label}
              value={formatMass(massKg, unit)}
              tone={tone}
              note={`${margin}\nMax ${formatMass(limitKg, unit)}`}
            >
              <Meter
                label={`${label} against its limit`}
                share={share}
                tone={tone ?? (governs ? 'violet' : 'accent')}
              />
            </Readout>
          );
        })}
      </Row>
    </Card>
  );
}
