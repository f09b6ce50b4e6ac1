import { type RecordKind, RECORD_KINDS } from '@efb/shared/recordKinds';
import type { ServerRow } from '../../projects/app/src/services/records/row';

type Stored = ServerRow & { syncedAtMs: number };

/** The shared database, with what firestore.rules enforce about revisions, tombstones and flights. */
export class FakeFirestore {
  readonly documents = new Map<string, Stored>();
  refusesEverything = false;

  get(kind: RecordKind, id: string) {
    const { syncedAtMs, ...row } = this.documents.get(`${kind}/${id}`) ?? {};
    return syncedAtMs === undefined ? undefined : (structuredClone(row) as ServerRow);
  }

  commit(writes: ServerRow[], syncedAtMs: number) {
    const flightAfter = (id: string) =>
      writes.find((write) => write.kind === 'flights' && write.id === id) ?? this.get('flights', id);
    const isAllowed = ({ kind, id, rev, flightId }: ServerRow) => {
      const before = this.get(kind, id);
      if (before && (before.data === null || RECORD_KINDS[kind].frozen)) return false;
      return rev === (before?.rev ?? 0) + 1 && (!flightId || Boolean(flightAfter(flightId)?.data));
    };
    if (this.refusesEverything || !writes.every(isAllowed)) return 'refused';
    for (const write of writes)
      this.documents.set(`${write.kind}/${write.id}`, { ...structuredClone(write), syncedAtMs });
    return 'landed';
  }

  purge(flightId: string) {
    if (this.get('flights', flightId)?.data)
      throw new Error('The children of a live flight cannot be deleted');
    for (const [name, document] of this.documents)
      if (document.flightId === flightId) this.documents.delete(name);
  }

  live(kind: RecordKind) {
    return new Map(
      [...this.documents.values()]
        .filter((row) => row.kind === kind && row.data)
        .map(({ id, data }) => [id, data!]),
    );
  }
}
