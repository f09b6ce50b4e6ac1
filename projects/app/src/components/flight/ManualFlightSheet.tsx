import { readStation } from '@efb/shared/domain/acars/messages';
import { type ManualEntry, manualPlan } from '@efb/shared/domain/flight/manualPlan';
import { entryRules } from '@efb/shared/domain/loadsheet/edits';
import { accept, refuse } from '@efb/shared/domain/outcome';
import { massRule } from '@efb/shared/domain/typedNumber';
import { readIcao } from '@efb/shared/domain/typedText';
import { builtInProfile, FLEET } from '@efb/shared/fleet/fleet';
import type { AircraftProfile } from '@efb/shared/records/aircraftProfile';
import { MAX_CODE_CHARS } from '@efb/shared/records/fields';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useNumberField, useTextField } from '../../hooks/useForm';
import { useWeightUnit } from '../../hooks/useWeightUnit';
import { loadNewFlight } from '../../stores/newFlight';
import { useAllProfiles } from '../../stores/profiles';
import { Banner } from '../ui/Banner';
import { Chips } from '../ui/Chips';
import { FormSheet } from '../ui/FormSheet';
import { Row } from '../ui/layout';
import { NumberField } from '../ui/NumberField';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useConfirm } from '../ui/useConfirm';
import { IcaoField } from './IcaoField';

export function ManualFlightSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { navigate } = useNavigation();
  const unit = useWeightUnit();
  const [dialog, confirm] = useConfirm();
  const profiles = useAllProfiles();
  const fields = {
    originIcao: useTextField('', readIcao),
    destIcao: useTextField('', readIcao),
    callsign: useTextField('', (text) => (text.trim() ? readStation(text) : accept(''))),
    profileId: useTextField('', (id) => (id ? accept(id) : refuse('Pick an aircraft'))),
    tripKg: useNumberField(undefined, 'optional'),
    blockFuelKg: useNumberField(undefined, 'optional'),
  };
  const profileWith = (id: string): AircraftProfile | undefined =>
    profiles.find((candidate) => candidate.id === id);
  const profile = profileWith(fields.profileId.props.value);
  const fuelRule = profile
    ? entryRules(profile, unit).fuel
    : massRule(unit, { max: Math.max(...FLEET.map(({ maxFuelKg }) => maxFuelKg)) });

  const create = async (entry: ManualEntry): Promise<void> => {
    const loaded =
      profile && (await loadNewFlight(() => accept(manualPlan(entry, profile)), confirm, profile));
    if (loaded?.ok && loaded.value) navigate('Loadsheet');
  };

  return (
    <FormSheet
      title="A flight without SimBrief"
      fields={fields}
      submitLabel="Create flight"
      onSubmit={create}
      onClose={onClose}
    >
      {() => (
        <>
          <Row wrap align="top">
            <IcaoField label="From" autoFocus {...fields.originIcao.props} />
            <IcaoField label="To" {...fields.destIcao.props} />
            <TextField
              label="Callsign"
              fit="row"
              placeholder="Optional"
              autoCapitalize="characters"
              maxChars={MAX_CODE_CHARS}
              {...fields.callsign.props}
            />
          </Row>
          <Banner tone="red" message={fields.profileId.props.error} />
          <Chips
            label="Aircraft"
            options={profiles.map(({ id }) => id)}
            nameOf={(id) => (builtInProfile(id) ? id : (profileWith(id)?.name ?? id))}
            selected={profile?.id}
            onSelect={fields.profileId.props.onChange}
          />
          {profile && <Text variant="strong">{profile.name}</Text>}
          <Row wrap align="top">
            <NumberField
              label="Trip fuel"
              fit="row"
              rule={fuelRule}
              hint="Gives the landing weight."
              {...fields.tripKg.props}
            />
            <NumberField
              label="Block fuel"
              fit="row"
              rule={fuelRule}
              placeholder="Optional"
              {...fields.blockFuelKg.props}
            />
          </Row>
          {dialog}
        </>
      )}
    </FormSheet>
  );
}
