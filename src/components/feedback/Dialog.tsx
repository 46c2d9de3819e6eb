import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { DialogCard } from '@/components/feedback/DialogCard';
import { Text } from '@/components/Text';
import type { DialogRequest } from '@/systems/feedback';

interface DialogProps {
  request: DialogRequest;
  onClose(actionId: string | null): void;
}

export function Dialog({ request, onClose }: DialogProps): ReactNode {
  return (
    <DialogCard title={request.title}>
      <Text isMuted className="mb-3 text-center">
        {request.message}
      </Text>
      {request.actions.map(({ id, label, variant }) => (
        <Button key={id} label={label} variant={variant} size="small" onPress={() => onClose(id)} />
      ))}
      <Button
        label={request.cancelLabel ?? 'Cancel'}
        variant="secondary"
        size="small"
        onPress={() => onClose(null)}
      />
    </DialogCard>
  );
}
