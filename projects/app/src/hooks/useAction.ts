import type { Outcome } from '@efb/shared/domain/outcome';
import { useState } from 'react';

export interface Action {
  busy: boolean;
  /** Why the last run was refused. */
  failure?: string;
  run: (work: () => Promise<Outcome<unknown>>) => void;
}

/** The wait and the error of something that the pilot started. */
export function useAction(): Action {
  const [state, setState] = useState<Omit<Action, 'run'>>({ busy: false });
  return {
    ...state,
    run(work) {
      if (state.busy) return;
      setState({ busy: true });
      work().then(
        (outcome) => setState({ busy: false, failure: outcome.ok ? undefined : outcome.message }),
        (error: unknown) => setState({ busy: false, failure: `That did not work. ${String(error)}` }),
      );
    },
  };
}
