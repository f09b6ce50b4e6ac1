import { describeDelivery } from '@efb/shared/domain/acars/messages';
import { formatFacts } from '@efb/shared/domain/units';
import type { AcarsMessage } from '@efb/shared/records/acarsMessage';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme/tokens';
import { Text } from '../ui/Text';

const TONES: Record<AcarsMessage['status'], Tone> = {
  queued: 'amber',
  failed: 'red',
  sent: 'green',
  received: 'secondary',
};

export function DeliveryStatus({ message }: { message: AcarsMessage }): ReactNode {
  return (
    <Text role="status" variant="label" tone={TONES[message.status]}>
      {formatFacts(describeDelivery(message), message.failure)}
    </Text>
  );
}
