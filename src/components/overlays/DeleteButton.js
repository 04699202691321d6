import { useState } from 'react';

import { colors } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { ConfirmDialog } from './ConfirmDialog';

/** A bin icon that calls `onDelete` after the player confirms. */
export function DeleteButton({ label, title, message, onDelete }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={label}
        color={colors.error}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={title}
          message={message}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
