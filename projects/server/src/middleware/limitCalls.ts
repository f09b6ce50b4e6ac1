import { MS_PER_MIN } from '@efb/shared/domain/time';
import { documentId } from '@efb/shared/records/syncHeader';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { Refusal } from '../lib/refusal';
import { CALL_COUNTS, expiresAfterHours } from '../lib/serverCollections';
import type { PilotHandler } from './requirePilot';

/** A tablet with the map open on both networks makes about 10. */
const MAX_CALLS_PER_MIN = 120;

/** Counted in Firestore, so that the limit holds across function instances. */
export const limitCalls: PilotHandler = async (_request, response, next) => {
  const { uid } = response.locals;
  const counter = getFirestore()
    .collection(CALL_COUNTS)
    .doc(documentId(uid, String(Math.floor(Date.now() / MS_PER_MIN))));
  await counter.set(
    { userId: uid, calls: FieldValue.increment(1), ...expiresAfterHours(1) },
    { merge: true },
  );
  if ((await counter.get()).get('calls') > MAX_CALLS_PER_MIN)
    throw new Refusal(429, 'Too many requests. Try again in a minute.');
  next();
};
