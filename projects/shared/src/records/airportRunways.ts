import { z } from 'zod';
import { airportIcao, recordId } from './fields';
import { runwaySchema } from './plan';

export const airportRunwaysSchema = z.object({
  id: recordId,
  airportIcao,
  runways: z.array(runwaySchema).max(60),
});
