import { missedTargetCaution } from '@efb/shared/domain/loadsheet/cautions';
import { CG_RULE, withZfwKg } from '@efb/shared/domain/loadsheet/edits';
import { isPlacedByHand, releasePlacement } from '@efb/shared/domain/loadsheet/load';
import type { ReactNode } from 'react';
import type { LoadDesk } from '../../../hooks/useLoadDesk';
import { PinOff } from '../../../lib/icons';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { LoadField } from '../LoadField';

export function AutoLoadTool({ desk }: { desk: LoadDesk }): ReactNode {
  const { figures, rules, locked, edit } = desk;
  const { load } = figures;
  return (
    <>
      <Row wrap align="top">
        {figures.profile.balance && (
          <LoadField
            desk={desk}
            label="Target ZFWCG"
            placeholder="None"
            optional
            sets="targetZfwCgPctMac"
            rule={CG_RULE}
            value={load.targetZfwCgPctMac}
            hint="Moves hold load, then passengers."
          />
        )}
        <LoadField
          desk={desk}
          label="Target ZFW"
          sets={withZfwKg}
          rule={rules.zfw}
          value={figures.zfwKg}
          hint="Boards or offloads to this weight."
        />
      </Row>
      <Banner tone="amber" message={missedTargetCaution(figures)} />
      <Row wrap align="top">
        <LoadField
          desk={desk}
          label="Passenger mass"
          sets="paxMassKg"
          rule={rules.paxMass}
          value={load.paxMassKg}
        />
        <LoadField
          desk={desk}
          label="Bag mass"
          sets="bagMassKg"
          rule={rules.bagMass}
          value={load.bagMassKg}
        />
      </Row>
      <Button
        label="Release the target, zones and holds"
        icon={PinOff}
        disabled={locked !== undefined || !isPlacedByHand(load)}
        onPress={() => edit(() => releasePlacement(load))}
      />
    </>
  );
}
