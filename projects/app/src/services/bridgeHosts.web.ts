/** A browser cannot learn its own address, so it tries this computer and the one that served the page. */
export async function bridgeHosts(): Promise<string[]> {
  return [...new Set(['127.0.0.1', location.hostname])];
}
