export function nowInstant(): string {
  return new Date().toISOString();
}
