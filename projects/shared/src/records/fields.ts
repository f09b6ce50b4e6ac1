import { z } from 'zod';

/** Above the take-off weight of any aircraft. */
export const MAX_MASS_KG = 1_000_000;

/** No underscore: that separates the owner's uid from this id in Firestore. */
export const recordId = z
  .string()
  .max(128)
  .regex(/^[A-Za-z0-9-]+$/);
export const airportIcao = z
  .string()
  .max(4)
  .regex(/^[A-Z0-9]{3,4}$/, 'Enter an ICAO code, such as EGLL');
/** UTC, as `Date.toISOString` writes it. */
export const instant = z.iso.datetime().max(40);
export const massKg = z.number().min(0).max(MAX_MASS_KG);
export const count = z.number().int().min(0).max(100_000);
export const MAX_CODE_CHARS = 40;
export const code = z.string().max(MAX_CODE_CHARS);
export const MAX_TITLE_CHARS = 200;
export const title = z.string().max(MAX_TITLE_CHARS);
export const latitudeDeg = z.number().min(-90).max(90);
export const longitudeDeg = z.number().min(-180).max(180);
export const network = z.enum(['vatsim', 'ivao']);

export type Network = z.infer<typeof network>;

/** One malformed record is left out, and the rest still show. */
export function readableItems<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((items) =>
    items.flatMap((value) => {
      const result = item.safeParse(value);
      return result.success ? [result.data] : [];
    }),
  );
}
