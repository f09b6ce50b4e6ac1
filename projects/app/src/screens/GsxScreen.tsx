import { formatFacts } from '@efb/shared/domain/units';
import { type MenuRequest, GSX_SERVICES } from '@efb/shared/gsxBridge';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BridgeCard } from '../components/gsx/BridgeCard';
import { Banner } from '../components/ui/Banner';
import { type ButtonProps, Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Column, Page, Row } from '../components/ui/layout';
import { Text } from '../components/ui/Text';
import { useGsx } from '../hooks/useGsx';
import { X } from '../lib/icons';
import { triggerService, workMenu } from '../services/gsxBridge';
import { useBridgeLink } from '../stores/bridgeLink';

export function GsxScreen(): ReactNode {
  const link = useBridgeLink();
  const { state, problem, order } = useGsx(link);
  const menuButton = (request: MenuRequest, isOffered = true): Pick<ButtonProps, 'disabled' | 'onPress'> => ({
    disabled: !state || !isOffered || order.busy,
    onPress: () => order.send((bridge) => workMenu(bridge, request)),
  });

  return (
    <Page readable>
      {state ? (
        <Banner tone="green" message={order.busy ? 'Waiting for GSX…' : 'Connected to GSX'} />
      ) : (
        <Banner tone={problem ? 'amber' : 'accent'} message={problem ?? 'Calling the bridge…'} />
      )}
      {state && <Banner tone="red" message={order.failure} />}
      <Banner tone="accent" message={state?.message} />
      {state?.question && (
        <Card title="GSX asks">
          <Text variant="heading">{state.question.title}</Text>
          {state.question.options.map(
            ({ label, disabled }, index) =>
              label !== '' && (
                <Button
                  key={index}
                  label={label}
                  {...menuButton({ action: 'pick', index, label }, !disabled)}
                />
              ),
          )}
          <Button label="Close the menu" icon={X} {...menuButton({ action: 'close' })} />
        </Card>
      )}
      <Card title="Ground services">
        <Row wrap align="top">
          {Object.entries(GSX_SERVICES).map(([id, label]) => {
            const service = state?.services.find((each) => each.id === id);
            return (
              <Column key={id} role="group" aria-label={label} gap="xs" style={styles.service}>
                <Button
                  label={label}
                  disabled={!service?.canTrigger || order.busy}
                  onPress={() => order.send((bridge) => triggerService(bridge, id))}
                  style={styles.serviceButton}
                />
                <Text variant="small" tone="secondary" align="center">
                  {service ? formatFacts(service.state, service.statusText) : 'unavailable'}
                </Text>
              </Column>
            );
          })}
        </Row>
        <Button label="Open the GSX menu" {...menuButton({ action: 'open' })} />
      </Card>
      <BridgeCard link={link} />
    </Page>
  );
}

const styles = StyleSheet.create({
  service: { flexGrow: 1, flexBasis: '30%', minWidth: 130 },
  serviceButton: { minHeight: 64 },
});
