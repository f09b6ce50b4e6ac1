import type { ReactNode } from 'react';
import { Square, SquareCheck } from '../../lib/icons';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: Props): ReactNode {
  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={checked} onPress={() => onChange(!checked)}>
      <Row gap="md">
        <Icon shape={checked ? SquareCheck : Square} tone={checked ? 'accent' : 'outline'} size={26} />
        <Text variant="strong" fill>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
