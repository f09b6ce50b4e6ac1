import { hoppiePacket, readHoppiePackets } from '@efb/shared/domain/acars/hoppieFormat';
import { documentId } from '@efb/shared/records/syncHeader';
import { getFirestore } from 'firebase-admin/firestore';
import { callHoppie } from '../lib/hoppie';
import { ACARS_RECEIPTS, expiresAfterHours } from '../lib/serverCollections';
import type { Route } from './route';

export const acarsSend: Route<'acarsSend'> = async (message, { config, uid }) => {
  // The receipt stops a second copy when the app retries because our answer was lost.
  const receipt = getFirestore().collection(ACARS_RECEIPTS).doc(documentId(uid, message.id));
  if ((await receipt.get()).exists) return {};
  const { hoppieLogon, station, peer, type } = message;
  await callHoppie(
    config,
    { logon: hoppieLogon, from: station, to: peer, type, packet: hoppiePacket(message) },
    readHoppiePackets,
  );
  await receipt.set({ userId: uid, ...expiresAfterHours(24) });
  return {};
};
