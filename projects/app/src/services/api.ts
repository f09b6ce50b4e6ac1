import { API_ROUTES, type RouteName, type RouteReply, type RouteRequest } from '@efb/shared/api';
import type { z } from 'zod';
import { BACKEND } from '../lib/buildConfig';
import { idToken } from './account';
import { requestJson, SERVER_UNREACHABLE, type HttpOutcome } from './http';

/** Longer than two of the function's own outside calls. */
const TIMEOUT_MS = 40_000;

export async function callRoute<Name extends RouteName>(
  name: Name,
  data: RouteRequest<Name>,
): Promise<HttpOutcome<RouteReply<Name>>> {
  const replySchema = API_ROUTES[name].reply as unknown as z.ZodType<RouteReply<Name>>;
  const request = { method: 'POST', baseURL: BACKEND.apiUrl, url: name, data, timeout: TIMEOUT_MS };
  const attempt = (renewToken: boolean): Promise<HttpOutcome<RouteReply<Name>>> =>
    idToken(renewToken).then(
      (token = '') =>
        requestJson(
          { ...request, headers: { authorization: `Bearer ${token}` } },
          replySchema,
          SERVER_UNREACHABLE,
        ),
      () => ({ ok: false, status: 'offline', message: SERVER_UNREACHABLE }),
    );
  const reply = await attempt(false);
  return !reply.ok && reply.status === 401 ? attempt(true) : reply;
}
