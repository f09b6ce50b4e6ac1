import { readPlan } from '@efb/shared/domain/simbrief/readPlan';
import { samplePlanReply } from '@efb/shared/domain/simbrief/samplePlan';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { Download } from '../../lib/icons';
import { loadNewFlight } from '../../stores/newFlight';
import { useUser } from '../../stores/records';
import { askServer } from '../../stores/serverCalls';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import { useConfirm } from '../ui/useConfirm';
import { ManualFlightSheet } from './ManualFlightSheet';

export function NewFlightButtons({ isMainAction }: { isMainAction?: boolean }): ReactNode {
  const { navigate } = useNavigation();
  const { simbriefUsername: username } = useUser();
  const { busy, failure, run } = useAction();
  const [dialog, confirm] = useConfirm();
  const [isTyping, setIsTyping] = useState(false);

  const importPlan = (): void => {
    if (username) run(() => loadNewFlight(() => askServer('simbriefPlan', { username }), confirm));
    else navigate('Settings', { needsUsername: true });
  };
  const loadSample = (): void =>
    run(() => loadNewFlight(() => readPlan(samplePlanReply(Date.now())), confirm));

  return (
    <>
      <Button
        kind={isMainAction ? 'main' : 'plain'}
        label="Import from SimBrief"
        icon={Download}
        busy={busy}
        onPress={importPlan}
      />
      <Banner tone="red" message={failure} />
      <Row wrap>
        <Button grow label="Try a sample flight" disabled={busy} onPress={loadSample} />
        <Button grow label="Fly without SimBrief" disabled={busy} onPress={() => setIsTyping(true)} />
      </Row>
      {isTyping && <ManualFlightSheet onClose={() => setIsTyping(false)} />}
      {dialog}
    </>
  );
}
