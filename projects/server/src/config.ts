import { z } from 'zod';

const configSchema = z.object({
  SIMBRIEF_URL: z.url().default('https://www.simbrief.com/api/xml.fetcher.php'),
  VATSIM_METAR_URL: z.url().default('https://metar.vatsim.net'),
  VATSIM_FEED_URL: z.url().default('https://data.vatsim.net/v3/vatsim-data.json'),
  IVAO_FEED_URL: z.url().default('https://api.ivao.aero/v2/tracker/whazzup'),
  IVAO_TAF_URL: z.url().default('https://api.ivao.aero/v2/airports/all/taf'),
  HOPPIE_URL: z.url().default('https://www.hoppie.nl/acars/system/connect.html'),
  OUTSIDE_TIMEOUT_MS: z.coerce.number().positive().default(15_000),
});

export type Config = z.infer<typeof configSchema>;

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  return configSchema.parse(environment);
}
