import { type Outcome, accept, refuse } from '@efb/shared/domain/outcome';
import { readName } from '@efb/shared/domain/typedText';
import { readBridgeAddress, tidyPairingCode } from '@efb/shared/gsxBridge';
import type { BridgeLink } from '@efb/shared/records/bridgeLink';
import { MAX_CODE_CHARS, MAX_TITLE_CHARS } from '@efb/shared/records/fields';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { readForm, useTextField } from '../../hooks/useForm';
import { bridgeHosts } from '../../services/bridgeHosts';
import { findBridge } from '../../services/gsxBridge';
import { saveBridgeLink } from '../../stores/bridgeLink';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function BridgeCard({ link }: { link: BridgeLink | undefined }): ReactNode {
  const search = useAction();
  const fields = {
    address: useTextField(link?.address ?? '', readBridgeAddress),
    pairingCode: useTextField(link?.pairingCode ?? '', (typed) => readName(tidyPairingCode(typed))),
  };
  const find = async (): Promise<Outcome<void>> => {
    const address = await findBridge(await bridgeHosts());
    return address
      ? accept(fields.address.props.onChange(address))
      : refuse('No bridge was found. Type the address that it shows.');
  };
  const connect = (): void => {
    const values = readForm(fields);
    if (values) saveBridgeLink(values);
  };

  return (
    <Card title="Bridge">
      <Text tone="secondary">
        Start the bridge on your simulator PC. It shows its address and pairing code.
      </Text>
      <Row wrap align="top">
        <TextField
          label="Bridge address"
          fit="row"
          inputMode="url"
          maxChars={MAX_TITLE_CHARS}
          {...fields.address.props}
        />
        <TextField
          label="Pairing code"
          fit="row"
          autoCapitalize="characters"
          maxChars={MAX_CODE_CHARS}
          onSubmitEditing={connect}
          {...fields.pairingCode.props}
        />
      </Row>
      <Banner tone="amber" message={search.failure} />
      <Row>
        <Button grow label="Find the bridge" busy={search.busy} onPress={() => search.run(find)} />
        <Button grow kind="main" label="Connect" onPress={connect} />
      </Row>
    </Card>
  );
}
