import { duplicateProfile } from '@efb/shared/domain/profiles/editing';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ProfileEditor } from '../components/profiles/ProfileEditor';
import { BackBar } from '../components/shell/BackBar';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { DeleteButton } from '../components/ui/DeleteButton';
import { Row } from '../components/ui/layout';
import { Copy, Plane } from '../lib/icons';
import { newId } from '../lib/newId';
import type { RecordRoute } from '../navigation/routeParams';
import { useCurrentFlight } from '../stores/currentFlight';
import { pickProfile, useAllProfiles } from '../stores/profiles';
import { putRecord, removeRecord } from '../stores/records';

export function ProfileScreen({ route }: RecordRoute): ReactNode {
  const { navigate, goBack } = useNavigation();
  const flight = useCurrentFlight();
  const profile = useAllProfiles().find(({ id }) => id === route.params.id);
  if (!profile) return <BackBar title="This profile was deleted" />;

  const isInUse = flight?.aircraftProfileId === profile.id;
  const duplicate = (): void => {
    const copy = duplicateProfile(profile, newId());
    putRecord('aircraftProfiles', copy);
    navigate('Profile', { id: copy.id });
  };
  const remove = (): void => {
    goBack();
    removeRecord('aircraftProfiles', profile.id);
  };

  return (
    <>
      <BackBar title={profile.name} />
      <ProfileEditor key={profile.id} saved={profile}>
        {(hasEdits) => (
          <>
            {isInUse && (
              <Banner
                tone="accent"
                message="The current flight uses this profile, so it cannot be deleted. A final loadsheet keeps the figures it was made with."
              />
            )}
            <Row wrap>
              {flight && !isInUse && (
                <Button
                  grow
                  label="Use for this flight"
                  icon={Plane}
                  onPress={() => pickProfile(flight, profile)}
                />
              )}
              <Button grow label="Duplicate" icon={Copy} disabled={hasEdits} onPress={duplicate} />
              {!profile.builtIn && !isInUse && (
                <DeleteButton
                  label="Delete profile"
                  disabled={hasEdits}
                  consequence="Final loadsheets made with it are kept."
                  onDelete={remove}
                />
              )}
            </Row>
          </>
        )}
      </ProfileEditor>
    </>
  );
}
