import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { useSession } from './bag';

/** State held in memory for one pilot. It starts afresh for the next. */
export function createPilotStore<State>(initial: State): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initial);
  useSession.subscribe((session, before) => session.bag !== before.bag && store.setState(initial, true));
  return store;
}
