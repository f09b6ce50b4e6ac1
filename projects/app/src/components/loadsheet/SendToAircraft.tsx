import type { Edition } from '@efb/shared/domain/loadsheet/editions';
import { acarsSheetText } from '@efb/shared/domain/loadsheet/sheetText';
import type { Outcome } from '@efb/shared/domain/outcome';
import { type ReactNode, useState } from 'react';
import type { LoadDesk } from '../../hooks/useLoadDesk';
import { Send } from '../../lib/icons';
import { queueToAircraft } from '../../stores/acars';
import { useRecords } from '../../stores/records';
import { DeliveryStatus } from '../acars/DeliveryStatus';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function SendToAircraft({
  desk: { flight, unit },
  sheet,
}: {
  desk: LoadDesk;
  sheet: Edition;
}): ReactNode {
  const [queued, setQueued] = useState<Outcome<string>>();
  const message = useRecords(({ tables }) =>
    queued?.ok ? tables.acarsMessages.get(queued.value) : undefined,
  );
  return (
    <>
      <Button
        label="Send to aircraft"
        icon={Send}
        disabled={message?.status === 'queued'}
        onPress={() => setQueued(queueToAircraft(flight, acarsSheetText(sheet, unit)))}
      />
      {queued?.ok === false && <Banner tone="amber" message={queued.message} />}
      {message && <DeliveryStatus message={message} />}
    </>
  );
}
