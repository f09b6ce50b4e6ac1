import type { ReactNode } from 'react';
import { Trash } from '../../lib/icons';
import { Button, type ButtonProps } from './Button';
import { useConfirm } from './useConfirm';

interface Props extends Pick<ButtonProps, 'label' | 'iconOnly' | 'busy' | 'disabled'> {
  consequence: string;
  onDelete: () => void;
}

export function DeleteButton({ consequence, onDelete, ...button }: Props): ReactNode {
  const [dialog, confirm] = useConfirm();
  const ask = async (): Promise<void> => {
    if (await confirm({ title: `${button.label}?`, message: consequence, action: 'Delete' })) onDelete();
  };
  return (
    <>
      <Button {...button} kind="danger" icon={Trash} onPress={ask} />
      {dialog}
    </>
  );
}
