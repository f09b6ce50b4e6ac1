/** A result, or a refusal in words that the pilot can act on. */
export type Outcome<Value> = { ok: true; value: Value } | { ok: false; message: string };

export function accept<Value>(value: Value): Outcome<Value> {
  return { ok: true, value };
}

export function refuse(message: string): Outcome<never> {
  return { ok: false, message };
}
