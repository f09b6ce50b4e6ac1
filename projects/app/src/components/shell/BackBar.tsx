import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ChevronLeft } from '../../lib/icons';
import { SPACE } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

export function BackBar({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Row gap="md" style={{ padding: SPACE.md, paddingBottom: SPACE.xs }}>
      <Button label="Back" icon={ChevronLeft} iconOnly onPress={useNavigation().goBack} />
      <Text role="heading" variant="value" numberOfLines={2} fill>
        {title}
      </Text>
      {children}
    </Row>
  );
}
