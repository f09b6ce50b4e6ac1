import { z } from 'zod';

export const GSX_PORT = 8744;
export const BRIDGE_PORT = 8745;
export const BRIDGE_NAME = 'efb-gsx-bridge';
export const PAIRING_HEADER = 'x-pairing-code';
export const GSX_NOT_RUNNING = 'GSX is not running';

/** Our buttons, by GSX's service id. */
export const GSX_SERVICES: Record<string, string> = {
  Refueling: 'Refuel',
  Catering: 'Catering',
  Boarding: 'Boarding',
  Deboarding: 'Deboarding',
  Departure: 'Pushback',
  OperateJetways: 'Jetway',
};

export const pingSchema = z.object({ name: z.literal(BRIDGE_NAME), gsxRunning: z.boolean() });

export const gsxStateSchema = z.object({
  gsxRunning: z.boolean(),
  services: z.array(
    z.object({
      id: z.string(),
      state: z.string(),
      canTrigger: z.boolean(),
      statusText: z.string().optional(),
    }),
  ),
  question: z
    .object({ title: z.string(), options: z.array(z.object({ label: z.string(), disabled: z.boolean() })) })
    .optional(),
  message: z.string().optional(),
});

export const menuRequestSchema = z.discriminatedUnion('action', [
  /** The label guards against a menu that changed while the pilot was reading it. */
  z.object({ action: z.literal('pick'), index: z.number().int().min(0), label: z.string() }),
  z.object({ action: z.enum(['open', 'close']) }),
]);

export type GsxState = z.infer<typeof gsxStateSchema>;
export type MenuRequest = z.infer<typeof menuRequestSchema>;

export function tidyPairingCode(typed: string): string {
  return typed.toUpperCase().replace(/[^A-Z0-9]/g, '');
}
