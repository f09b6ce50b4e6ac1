import {
  ALL_KINDS,
  FLIGHT_CHILD_KINDS,
  RECORD_KINDS,
  type RecordChange,
  type RecordKind,
  type RecordOf,
} from '@efb/shared/recordKinds';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValue } from './keyValue';
import { storableFields, type Row, type ServerRow } from './row';
import { afterEdit, afterReceiving, markAttempted } from './rowChanges';
import { RowStorage } from './rowStorage';
import type { Later } from './writeQueue';

export type Tables = { [Kind in RecordKind]: ReadonlyMap<string, RecordOf<Kind>> };

export interface RecordsState {
  tables: Tables;
  historyLoaded: boolean;
  /** Rows that owe the server something. */
  pending: readonly Row[];
  storageFailed: boolean;
  damagedKinds: RecordKind[];
}

export interface Device {
  storage: KeyValue;
  newId: () => string;
  later: Later;
}

const byKind = <Value>(make: () => Value): Record<RecordKind, Value> =>
  Object.fromEntries(ALL_KINDS.map((kind) => [kind, make()])) as Record<RecordKind, Value>;

const FLIGHT_KINDS: RecordKind[] = ['flights', ...FLIGHT_CHILD_KINDS];
const isHistory = (kind: RecordKind): boolean => RECORD_KINDS[kind].history === true;

/** One pilot's records. Every change shows at once and is then made durable; nothing here waits for a network. */
export class RecordStore {
  readonly state: StoreApi<RecordsState> = createStore<RecordsState>(() => ({
    tables: byKind(() => new Map<string, never>()),
    historyLoaded: false,
    pending: [],
    storageFailed: false,
    damagedKinds: [],
  }));
  readonly storage: RowStorage;
  private readonly rows = byKind(() => new Map<string, Row>());

  constructor(
    private readonly uid: string,
    readonly device: Device,
  ) {
    this.storage = new RowStorage(uid, device.storage, device.later, (storageFailed) => {
      if (storageFailed !== this.state.getState().storageFailed) this.state.setState({ storageFailed });
    });
  }

  /** Only what the first screen needs, so that a long history does not slow the start. */
  async loadEssentials(): Promise<void> {
    await this.load(ALL_KINDS.filter((kind) => !isHistory(kind) && !FLIGHT_KINDS.includes(kind)));
    const flightId = this.state.getState().tables.users.get(this.uid)?.currentFlightId;
    if (flightId) await this.loadFlight(flightId);
  }

  loadFlight(flightId: string): Promise<void> {
    return this.load(
      FLIGHT_KINDS.filter((kind) => !isHistory(kind)),
      flightId,
    );
  }

  /** Plans are large, so another flight's is read only if it has still to be sent. */
  async loadHistory(): Promise<void> {
    await this.load(
      ALL_KINDS.filter((kind) => isHistory(kind) || (FLIGHT_KINDS.includes(kind) && kind !== 'planParts')),
    );
    for (const flight of this.rows.flights.values()) if (flight.rev === 0) await this.loadFlight(flight.id);
    this.state.setState({ historyLoaded: true });
  }

  row(kind: RecordKind, id: string): Row | undefined {
    return this.rows[kind].get(id);
  }

  /** The changes reach storage, and later the server, whole or not at all. */
  save(changes: readonly RecordChange[]): void {
    const batchId = this.device.newId();
    const joinedBatches = new Set<string | undefined>();
    const edited = changes.flatMap((change) => {
      const { kind } = change;
      const [id, data] =
        'put' in change ? [change.put.id, storableFields(kind, change.put)] : [change.remove, null];
      const flightId = RECORD_KINDS[kind].flightChild && (data?.flightId as string | undefined);
      const before = this.row(kind, id) ?? { kind, id, flightId, data: null, rev: 0, writeIds: [] };
      const after = afterEdit(before, data, batchId);
      if (after === before) return [];
      joinedBatches.add(before.unsent?.batchId);
      return [after];
    });
    const joined = this.state
      .getState()
      .pending.flatMap(({ unsent, ...row }) =>
        unsent && joinedBatches.has(unsent.batchId) ? [{ ...row, unsent: { ...unsent, batchId } }] : [],
      );
    this.put([...joined, ...edited]);
  }

  receive(serverRows: readonly ServerRow[]): void {
    this.put(serverRows.map((theirs) => afterReceiving(this.row(theirs.kind, theirs.id), theirs)));
  }

  put(rows: readonly Row[]): void {
    const changedKinds = new Set<RecordKind>();
    for (const row of rows) {
      const before = this.row(row.kind, row.id);
      if (row === before || this.isOrphan(row)) continue;
      this.rows[row.kind].set(row.id, row);
      this.storage.write(row);
      changedKinds.add(row.kind);
      if (row.kind === 'flights' && row.data === null) this.dropChildren(row.id, changedKinds);
    }
    this.publish(changedKinds);
  }

  private isOrphan({ flightId }: Row): boolean {
    return flightId !== undefined && this.row('flights', flightId)?.data === null;
  }

  private dropChildren(flightId: string, changedKinds: Set<RecordKind>): void {
    for (const kind of FLIGHT_CHILD_KINDS) {
      this.storage.removeFlightRows(kind, flightId);
      for (const child of this.rows[kind].values()) {
        if (child.flightId === flightId && this.rows[kind].delete(child.id)) changedKinds.add(kind);
      }
    }
  }

  private async load(kinds: RecordKind[], flightId?: string): Promise<void> {
    const results = await Promise.all(kinds.map((kind) => this.storage.read(kind, flightId)));
    const changedKinds = new Set<RecordKind>();
    for (const row of results.flatMap(({ rows }) => rows)) {
      // What is already in memory is newer.
      if (this.row(row.kind, row.id) || this.isOrphan(row)) continue;
      this.rows[row.kind].set(row.id, markAttempted(row));
      changedKinds.add(row.kind);
    }
    const damaged = kinds.filter((_, index) => results[index]?.damagedCount);
    if (damaged.length > 0)
      this.state.setState(({ damagedKinds }) => ({ damagedKinds: [...damagedKinds, ...damaged] }));
    this.publish(changedKinds);
  }

  /** A table keeps its identity unless one of its records changed, so sync's bookkeeping redraws nothing. */
  private publish(kinds: Set<RecordKind>): void {
    void this.storage.queue.flush();
    if (kinds.size === 0) return;
    let { tables, pending } = this.state.getState();
    for (const kind of kinds) {
      const rows = [...this.rows[kind].values()];
      const live = rows.filter((row) => row.data);
      const shown = tables[kind];
      if (live.length !== shown.size || live.some((row) => shown.get(row.id) !== row.data))
        tables = { ...tables, [kind]: new Map(live.map((row) => [row.id, row.data])) };
      pending = [
        ...pending.filter((row) => row.kind !== kind),
        ...rows.filter((row) => row.unsent || row.purgeDue),
      ];
    }
    this.state.setState({ tables, pending });
  }
}
