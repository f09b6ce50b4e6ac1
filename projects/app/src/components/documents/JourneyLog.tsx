import { journeyLogText } from '@efb/shared/domain/flight/logbook';
import type { Flight } from '@efb/shared/records/flight';
import type { ReactNode } from 'react';
import { useWeightUnit } from '../../hooks/useWeightUnit';
import { useEditions } from '../../stores/loadsheet';
import { Page } from '../ui/layout';
import { PrintedText } from '../ui/PrintedText';

export function JourneyLog({ flight }: { flight: Flight }): ReactNode {
  const text = journeyLogText(flight, useEditions(flight).at(-1), useWeightUnit());
  return (
    <Page readable>
      <PrintedText label="Journey log" text={text} />
    </Page>
  );
}
