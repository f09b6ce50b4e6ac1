import { refusalSchema } from '@efb/shared/api';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

export const SERVER_UNREACHABLE = 'The server is not reachable. Check your connection.';

export type HttpOutcome<Value> =
  { ok: true; value: Value } | { ok: false; message: string; status: number | 'offline' | 'timeout' };

/** Never throws. A refusal in the other side's own words is passed on; any other failure is `unreachable`. */
export async function requestJson<Value>(
  request: AxiosRequestConfig,
  replySchema: z.ZodType<Value>,
  unreachable: string,
): Promise<HttpOutcome<Value>> {
  try {
    const { status, data } = await axios.request<unknown>({ ...request, validateStatus: null });
    const reply = status === 200 ? replySchema.safeParse(data) : undefined;
    if (reply?.success) return { ok: true, value: reply.data };
    return { ok: false, status, message: refusalSchema.safeParse(data).data?.message ?? unreachable };
  } catch (error) {
    const timedOut = isAxiosError(error) && error.code === 'ECONNABORTED';
    return { ok: false, status: timedOut ? 'timeout' : 'offline', message: unreachable };
  }
}
