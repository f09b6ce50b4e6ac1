import type { AcarsContent, AcarsMessage } from '../../records/acarsMessage';

export const LOGON_REQUEST = 'REQUEST LOGON';
export const LOGOFF = 'LOGOFF';
const STANDBY = 'STANDBY';

const ANSWERS_BY_REPLY_CODE: Record<string, string[]> = {
  WU: ['WILCO', 'UNABLE', STANDBY],
  AN: ['AFFIRM', 'NEGATIVE', STANDBY],
  R: ['ROGER', STANDBY],
};

export type LogonState = 'none' | 'requested' | 'accepted';

/** `thread` is one flight's messages with one station, newest first. */
export function logonStateOf(thread: readonly AcarsMessage[]): LogonState {
  const datalink = thread.filter((message) => message.cpdlc && message.status !== 'failed');
  for (const { direction, text, cpdlc } of datalink) {
    if (/^(LOGOFF|HANDOVER)/.test(text)) return 'none';
    if (direction === 'in' && text.includes('LOGON ACCEPTED')) return 'accepted';
    if (direction === 'out' && text === LOGON_REQUEST) {
      // Matched by number, since a fast tablet clock can date the request after its answer.
      const answer = datalink.find(
        (message) => message.direction === 'in' && message.cpdlc?.mrn === cpdlc?.min,
      );
      if (!answer) return 'requested';
      return answer.text.includes('ACCEPTED') ? 'accepted' : 'none';
    }
  }
  return 'none';
}

/** The standard answers still open to an uplink. STANDBY leaves it open. */
export function openAnswers(uplink: AcarsMessage, thread: readonly AcarsMessage[]): string[] {
  if (uplink.direction === 'out' || !uplink.cpdlc) return [];
  const given = thread
    .filter((message) => message.answersId === uplink.id && message.status !== 'failed')
    .map(({ text }) => text);
  if (given.some((text) => text !== STANDBY)) return [];
  return (ANSWERS_BY_REPLY_CODE[uplink.cpdlc.reply] ?? []).filter((answer) => !given.includes(answer));
}

/** A request, or the answer to `uplink`, numbered after the flight's last downlink. */
export function downlink(
  peer: string,
  text: string,
  flightMessages: readonly AcarsMessage[],
  uplink?: AcarsMessage,
): AcarsContent {
  const lastMin = flightMessages.reduce(
    (highest, { direction, cpdlc }) => (direction === 'out' ? Math.max(highest, cpdlc?.min ?? 0) : highest),
    0,
  );
  return {
    peer,
    type: 'cpdlc',
    text,
    answersId: uplink?.id,
    cpdlc: { min: lastMin + 1, mrn: uplink?.cpdlc?.min, reply: uplink || text === LOGOFF ? 'N' : 'Y' },
  };
}

/** In CPDLC, "@" only marks a field or a line break. */
export function readableText({ cpdlc, text }: AcarsContent): string {
  return cpdlc
    ? text
        .replace(/@_@/g, '\n')
        .replace(/ ?@+ ?/g, ' ')
        .replace(/ {2,}/g, ' ')
        .trim()
    : text;
}
