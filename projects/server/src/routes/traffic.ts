import type { Route } from './route';

export const traffic: Route<'traffic'> = async ({ network }, context) => {
  const { aircraft, controllers } = await context[network].feed();
  return { network, servedAtMs: Date.now(), aircraft, controllers };
};
