import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

interface Props {
  /** Without one, a spinner shows that something is on its way. */
  icon?: LucideIcon;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  const { accent } = usePalette();
  return (
    <Column style={styles.centred}>
      <Row style={styles.picture}>
        {icon ? (
          <Icon shape={icon} tone="accent" size={44} />
        ) : (
          <ActivityIndicator aria-label={title} size="large" color={accent} />
        )}
      </Row>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="secondary" align="center">
          {message}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  centred: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    padding: SPACE.lg,
  },
  picture: { justifyContent: 'center' },
});
