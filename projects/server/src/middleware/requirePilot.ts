import { ACCOUNT_DELETED_STATUS } from '@efb/shared/api';
import { DELETED_ACCOUNTS } from '@efb/shared/recordKinds';
import type { RequestHandler } from 'express';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { Refusal } from '../lib/refusal';

export type PilotHandler = RequestHandler<unknown, unknown, unknown, unknown, { uid: string }>;

const accountDeleted = (): Refusal => new Refusal(ACCOUNT_DELETED_STATUS, 'This account has been deleted.');

export const requirePilot: PilotHandler = async (request, response, next) => {
  const token = /^Bearer (.+)$/.exec(request.get('authorization') ?? '')?.[1] ?? '';
  const { uid } = await getAuth()
    .verifyIdToken(token)
    .catch((error: { code?: string }) => {
      // Against the emulator, verifying also looks the user up.
      throw error.code === 'auth/user-not-found'
        ? accountDeleted()
        : new Refusal(401, 'Sign in again to do this.');
    });
  const mayFinishDeleting = request.path === '/deleteAccount';
  if (!mayFinishDeleting && (await getFirestore().collection(DELETED_ACCOUNTS).doc(uid).get()).exists)
    throw accountDeleted();
  response.locals.uid = uid;
  next();
};
