import type { Slot } from '@efb/shared/domain/drawing/planView';
import { pinStation, releaseStation } from '@efb/shared/domain/loadsheet/edits';
import { filledTanksOf } from '@efb/shared/domain/loadsheet/readouts';
import { formatAmount, loadedStations } from '@efb/shared/domain/loadsheet/stationGroups';
import { formatMass } from '@efb/shared/domain/units';
import type { Load } from '@efb/shared/records/loadDraft';
import type { LoadFigures } from '@efb/shared/records/loadsheet';
import type { ReactNode } from 'react';
import type { LoadDesk } from '../../hooks/useLoadDesk';
import { PinOff } from '../../lib/icons';
import { LoadField } from '../loadsheet/LoadField';
import { ToolSheet } from '../loadsheet/ToolSheet';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import { Table } from '../ui/Table';

interface Props {
  desk: LoadDesk;
  onClose: () => void;
}

function TanksSheet({ desk, onClose }: Props): ReactNode {
  const { figures, unit } = desk;
  const rows = filledTanksOf(figures).map(({ name, fuelKg, capacityKg }) => ({
    cells: [name, formatMass(fuelKg, unit), formatMass(capacityKg, unit)],
  }));
  return (
    <ToolSheet desk={desk} title="Tanks" onClose={onClose}>
      <Row>
        <LoadField
          desk={desk}
          label="Fuel in tanks"
          autoFocus
          sets="fuelKg"
          rule={desk.rules.fuel}
          value={figures.fuelKg}
          hint="The split by tank is approximate. The CG comes from the type’s fuel curve."
        />
      </Row>
      <Table label="Fuel by tank" headings={['Tank', 'Fuel', 'Capacity']} rows={rows} />
    </ToolSheet>
  );
}

export function StationSheet({ desk, slot, onClose }: Props & { slot: Slot }): ReactNode {
  const station =
    slot.group !== 'tanks' && loadedStations(desk.figures, slot.group).find(({ id }) => id === slot.id);
  if (!station) return <TanksSheet desk={desk} onClose={onClose} />;
  const pin = (figures: LoadFigures, amount: number): Load => pinStation(figures, station, amount);
  return (
    <ToolSheet desk={desk} title={station.name} onClose={onClose}>
      <Row>
        <LoadField
          desk={desk}
          label={`Load in ${station.name}`}
          autoFocus
          sets={pin}
          rule={station.group === 'zones' ? desk.rules.pax : desk.rules.hold}
          value={station.amount}
          hint={`Takes ${formatAmount(station.group, station.capacity, desk.unit)}. What you set stays until released; the other ${station.group} take the rest.`}
        />
      </Row>
      {!desk.locked && (
        <Row wrap>
          <Button grow label="Empty" onPress={() => desk.edit((figures) => pin(figures, 0))} />
          <Button grow label="Fill" onPress={() => desk.edit((figures) => pin(figures, station.capacity))} />
          <Button
            grow
            label="Release"
            icon={PinOff}
            disabled={!station.pinned}
            onPress={() => desk.edit(({ load }) => releaseStation(load, station))}
          />
        </Row>
      )}
    </ToolSheet>
  );
}
