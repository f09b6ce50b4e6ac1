import { EMULATOR_PROJECT, emulatorApiUrl } from '@efb/shared/emulators';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

const settings = z
  .object({
    commit: z.string(),
    hasMapKey: z.record(z.string(), z.boolean()),
    production: z.object({ apiKey: z.string(), projectId: z.string(), apiUrl: z.string() }).optional(),
  })
  .parse(Constants.expoConfig?.extra);

/** The emulators run on the computer that served the app. */
const servingHost =
  Platform.OS === 'web' ? location.hostname : (Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1');

export const BACKEND: { apiKey: string; projectId: string; apiUrl: string; emulatorHost?: string } =
  settings.production ?? {
    apiKey: 'demo',
    projectId: EMULATOR_PROJECT,
    apiUrl: emulatorApiUrl(servingHost),
    emulatorHost: servingHost,
  };

export const BUILD = {
  version: Constants.expoConfig?.version ?? 'unknown',
  commit: settings.commit,
  hasMapKey: settings.hasMapKey[Platform.OS] ?? false,
};
