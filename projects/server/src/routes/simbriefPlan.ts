import { Refusal } from '../lib/refusal';
import { fetchLatestPlan } from '../lib/simbrief';
import type { Route } from './route';

export const simbriefPlan: Route<'simbriefPlan'> = async ({ username }, { config }) => {
  const plan = await fetchLatestPlan(config, username);
  if (!plan.ok) throw new Refusal(422, plan.message);
  return plan.value;
};
