import { EMULATOR_PROJECT, emulatorApiUrl } from '@efb/shared/emulators';
import { expect, test } from 'vitest';
import { readBuildSettings } from './buildSettings';

const PRODUCTION = {
  EFB_BACKEND: 'production',
  EFB_FIREBASE_API_KEY: 'key',
  EFB_FIREBASE_PROJECT_ID: 'my-efb',
  EFB_API_URL: 'https://api.example.com',
};

test('a production build carries its Firebase project, and any other build none', () => {
  expect(readBuildSettings(PRODUCTION).production).toEqual({
    apiKey: 'key',
    projectId: 'my-efb',
    apiUrl: 'https://api.example.com',
  });
  expect(readBuildSettings({ ...PRODUCTION, EFB_BACKEND: undefined }).production).toBeUndefined();
});

test.each([
  ['EFB_FIREBASE_PROJECT_ID', EMULATOR_PROJECT],
  ['EFB_API_URL', emulatorApiUrl('127.0.0.1')],
  ['EFB_FIREBASE_API_KEY', undefined],
])('a production build refuses %s = %s', (name, value) => {
  expect(() => readBuildSettings({ ...PRODUCTION, [name]: value })).toThrow(name);
});
