import { marginKg } from '@efb/shared/domain/balance/weightPoints';
import { planTaxiKgOf, STANDARD_TAXI_KG } from '@efb/shared/domain/loadsheet/figures';
import { loadFromPlan } from '@efb/shared/domain/loadsheet/load';
import { formatMass } from '@efb/shared/domain/units';
import type { ReactNode } from 'react';
import type { LoadDesk } from '../../hooks/useLoadDesk';
import { PinOff, Undo2 } from '../../lib/icons';
import { undoLoadEdit, useCanUndo } from '../../stores/loadsheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { LoadField } from './LoadField';

export function LoadEntries({ desk }: { desk: LoadDesk }): ReactNode {
  const { flight, figures, locked, rules, unit, edit } = desk;
  const canUndo = useCanUndo(flight);
  const planTaxiKg = planTaxiKgOf(flight);
  const taxiDiffers = marginKg(figures.taxiKg, planTaxiKg) !== 0;
  const canReturnToStandard =
    !taxiDiffers && figures.profile.balance && marginKg(STANDARD_TAXI_KG, planTaxiKg) !== 0;
  const releaseBags = figures.load.pinnedBagCount !== undefined && !locked && (
    <Button
      label="Let bags follow passengers"
      icon={PinOff}
      iconOnly
      onPress={() => edit(({ load }) => ({ ...load, pinnedBagCount: undefined }))}
    />
  );

  return (
    <Card title="Load" note={`Cargo ${formatMass(figures.cargoKg, unit)}`}>
      <Row align="top">
        <LoadField desk={desk} label="Passengers" sets="paxCount" rule={rules.pax} value={figures.paxCount} />
        <LoadField
          desk={desk}
          label="Bags"
          sets="pinnedBagCount"
          rule={rules.bags}
          value={figures.bagCount}
          beside={releaseBags}
        />
      </Row>
      <Row align="top">
        <LoadField
          desk={desk}
          label="Freight"
          sets="freightKg"
          rule={rules.freight}
          value={figures.load.freightKg}
        />
        <LoadField desk={desk} label="Block fuel" sets="fuelKg" rule={rules.fuel} value={figures.fuelKg} />
      </Row>
      <Row>
        <Text variant="small" tone="secondary" fill>
          {`Taxi fuel ${formatMass(figures.taxiKg, unit)}${taxiDiffers ? `\nThe plan has ${formatMass(planTaxiKg, unit)}` : ''}`}
        </Text>
        {!locked && (taxiDiffers || canReturnToStandard) && (
          <Button
            label={taxiDiffers ? 'Match plan' : 'Standard taxi'}
            onPress={() => edit(({ load }) => ({ ...load, matchPlanTaxi: taxiDiffers }))}
          />
        )}
      </Row>
      {!locked && (
        <Row>
          <Button grow label="Undo" icon={Undo2} disabled={!canUndo} onPress={() => undoLoadEdit(flight)} />
          <Button
            grow
            label="Reset to plan"
            onPress={() => edit(({ load }) => loadFromPlan(flight, load.matchPlanTaxi))}
          />
        </Row>
      )}
    </Card>
  );
}
