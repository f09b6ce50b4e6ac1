import type { LoadFigures } from '../../records/loadsheet';
import type { WeightUnit } from '../../records/user';
import { balanceModelOf, type Station } from '../balance/model';
import { amountAt } from '../balance/stowage';
import { formatCount, formatMass } from '../units';

/** Cabin zones and holds obey the same rules. This table names each one's fields and words. */
export const STATION_GROUPS = {
  zones: { noun: 'zone', title: 'Zone', pins: 'pinnedZones', stowage: 'paxByZone', total: 'paxCount' },
  holds: { noun: 'hold', title: 'Hold', pins: 'pinnedHolds', stowage: 'kgByHold', total: 'cargoKg' },
} as const;

export type StationGroup = keyof typeof STATION_GROUPS;
export const GROUP_ORDER: StationGroup[] = ['zones', 'holds'];

export interface LoadedStation extends Station {
  group: StationGroup;
  name: string;
  amount: number;
  pinned: boolean;
  /** Whole passengers or kg above capacity; zero when within it. */
  excess: number;
}

export function formatAmount(group: StationGroup, amount: number, unit: WeightUnit): string {
  return group === 'zones' ? formatCount(amount, 'passenger') : formatMass(amount, unit);
}

export function loadedStations(figures: LoadFigures, group: StationGroup): LoadedStation[] {
  const { title, pins, stowage } = STATION_GROUPS[group];
  return (balanceModelOf(figures.profile)?.[group] ?? []).map((station) => {
    const amount = amountAt(figures[stowage], station);
    return {
      ...station,
      group,
      name: `${title} ${station.id}`,
      amount,
      pinned: figures.load[pins][station.id] !== undefined,
      excess: Math.max(0, Math.round(amount) - station.capacity),
    };
  });
}
