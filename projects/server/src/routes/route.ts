import type { RouteName, RouteReply, RouteRequest } from '@efb/shared/api';
import type { Config } from '../config';
import type { IvaoClient } from '../lib/ivao';
import type { VatsimClient } from '../lib/vatsim';

export interface RouteContext {
  uid: string;
  config: Config;
  vatsim: VatsimClient;
  ivao: IvaoClient;
}

/** Called with input that has passed the route's schema, for a signed-in pilot. */
export type Route<Name extends RouteName> = (
  request: RouteRequest<Name>,
  context: RouteContext,
) => Promise<RouteReply<Name>>;
