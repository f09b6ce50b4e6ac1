import type { Outcome } from '@efb/shared/domain/outcome';
import { PLAN_UNREADABLE, readPlan, UNKNOWN_SIMBRIEF_USER } from '@efb/shared/domain/simbrief/readPlan';
import type { Plan } from '@efb/shared/records/plan';
import type { Config } from '../config';
import { fetchText } from './outsideCall';
import { outsideFailure } from './refusal';

export async function fetchLatestPlan(config: Config, name: string): Promise<Outcome<Plan>> {
  const askBy = async (parameter: 'userid' | 'username'): Promise<Outcome<Plan>> =>
    readPlan(
      await fetchText(config, {
        service: 'SimBrief',
        url: config.SIMBRIEF_URL,
        query: { [parameter]: name, json: 'v2' },
        readableStatus: 400,
        unusable: (cause) => outsideFailure(`${PLAN_UNREADABLE}: ${cause}`),
      }),
    );

  if (!/^\d{1,7}$/.test(name)) return askBy('username');
  const plan = await askBy('userid');
  // An alias can be all digits too.
  return !plan.ok && plan.message === UNKNOWN_SIMBRIEF_USER ? askBy('username') : plan;
}
