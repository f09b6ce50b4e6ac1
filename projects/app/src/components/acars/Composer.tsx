import { LOGOFF, LOGON_REQUEST, type LogonState, logonStateOf } from '@efb/shared/domain/acars/cpdlc';
import { readAcarsText, readStation, toAcarsText } from '@efb/shared/domain/acars/messages';
import { type AcarsMessage, MAX_ACARS_CHARS } from '@efb/shared/records/acarsMessage';
import { MAX_CODE_CHARS } from '@efb/shared/records/fields';
import type { Flight } from '@efb/shared/records/flight';
import { type ReactNode, useState } from 'react';
import { readForm, useTextField } from '../../hooks/useForm';
import { Send } from '../../lib/icons';
import { ownStationOf, queueDownlink, queueMessage, useDatalink } from '../../stores/acars';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Row } from '../ui/layout';
import { TextField } from '../ui/TextField';

/** Room to paste a long text and cut it down to the limit. */
const MAX_DRAFT_CHARS = 2_000;
const LOGON_NOTES: Record<LogonState, string> = {
  none: 'Log on before a request.',
  requested: 'Logon requested.',
  accepted: 'Logged on.',
};

interface Props {
  flight: Flight | undefined;
  /** The station whose thread is open, which is offered as the recipient. */
  openPeer: string | undefined;
  dialogueWith: (peer: string) => AcarsMessage[];
  onSent: (peer: string) => void;
}

export function Composer({ flight, openPeer, dialogueWith, onSent }: Props): ReactNode {
  const flightStation = ownStationOf(flight, undefined);
  const typedStation = useTextField(useDatalink.getState().typedCallsign ?? '', (typed) =>
    readStation(flightStation ?? typed),
  );
  const peer = useTextField('', (typed) => readStation(typed || (openPeer ?? '')));
  const text = useTextField('', readAcarsText);
  const [type, setType] = useState<AcarsMessage['type']>('telex');
  const logon = peer.outcome.ok ? logonStateOf(dialogueWith(peer.outcome.value)) : 'none';

  const rememberCallsign = (): void => {
    if (!flightStation && typedStation.outcome.ok)
      useDatalink.setState({ typedCallsign: typedStation.outcome.value });
  };
  const send = (fixedText?: string): void => {
    const ends = readForm({ station: typedStation, peer });
    const body = fixedText ?? readForm({ text })?.text;
    if (!ends || body === undefined) return;
    if (type === 'telex') queueMessage(ends.station, { peer: ends.peer, type, text: body });
    else queueDownlink(ends.station, ends.peer, body);
    if (!fixedText) text.props.onChange('');
    rememberCallsign();
    onSent(ends.peer);
  };

  return (
    <Card title="New message" note={flightStation && `From ${flightStation}`}>
      <Row wrap align="top">
        {!flightStation && (
          <TextField
            label="Your callsign"
            fit="row"
            autoCapitalize="characters"
            maxChars={MAX_CODE_CHARS}
            onBlur={rememberCallsign}
            {...typedStation.props}
          />
        )}
        <TextField
          label="Recipient"
          fit="row"
          placeholder={openPeer}
          autoCapitalize="characters"
          maxChars={MAX_CODE_CHARS}
          {...peer.props}
        />
        <Chips
          label="Type"
          options={['telex', 'cpdlc']}
          nameOf={(each) => (each === 'telex' ? 'Telex' : 'CPDLC request')}
          selected={type}
          onSelect={setType}
        />
      </Row>
      {type === 'cpdlc' && (
        <Banner
          tone={logon === 'accepted' ? 'green' : 'accent'}
          message={LOGON_NOTES[logon]}
          action={
            logon === 'accepted'
              ? { label: 'Log off', onPress: () => send(LOGOFF) }
              : { label: 'Log on', onPress: () => send(LOGON_REQUEST) }
          }
        />
      )}
      <TextField
        label="Message"
        multiline
        autoCapitalize="characters"
        maxChars={MAX_DRAFT_CHARS}
        hint={`${toAcarsText(text.props.value).length} of ${MAX_ACARS_CHARS} characters`}
        {...text.props}
      />
      <Button kind="main" label="Send" icon={Send} onPress={send} />
    </Card>
  );
}
