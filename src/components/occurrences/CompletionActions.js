import { useState } from 'react';

import {
  useDeleteCompletion,
  useRestoreCompletion,
} from '../../features/completions/completionHooks';
import { isLoggableDate } from '../../features/completions/lateLogging';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatMinutes } from '../../lib/formatText';
import { showUndoMessage } from '../../lib/toast';
import { colors } from '../../theme/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ItemSummary } from '../ItemSummary';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

export const EXPIRED_COMPLETION_WARNING =
  "It's more than 7 days old, so you won't be able to log it again.";

export function CompletionActions({ completion, onEdit, onDeleted }) {
  const today = useCurrentDate();
  const deleteMutation = useDeleteCompletion();
  const restoreMutation = useRestoreCompletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const canLogAgain = isLoggableDate(completion.occurrenceDate, today);

  function deleteCompletion() {
    setIsConfirming(false);
    deleteMutation.mutate(completion.id, {
      onSuccess() {
        onDeleted();
        showUndoMessage(`${completion.title}: ${formatMinutes(completion.minutes)} removed`, () =>
          restoreMutation.mutate(completion),
        );
      },
    });
  }

  return (
    <>
      <Card>
        <ItemSummary
          tile={<IconTile icon="check" color={colors.success} />}
          title={`${formatMinutes(completion.minutes)} logged`}
          details={completion.note}
        />
      </Card>
      <Button label="Edit" icon="pencil-outline" onPress={onEdit} />
      <Button
        label="Undo completion"
        icon="undo"
        variant="danger"
        onPress={canLogAgain ? deleteCompletion : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Remove this logged session?"
          message={EXPIRED_COMPLETION_WARNING}
          confirmLabel="Remove"
          onConfirm={deleteCompletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
