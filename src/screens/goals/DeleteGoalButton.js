import { DeleteButton } from '../../components/overlays/DeleteButton';
import { useDeleteGoal } from '../../features/goals/goalHooks';

/** `onDeleted` receives the month's celebration when the deletion completes the month. */
export function DeleteGoalButton({ goal, onDeleted }) {
  const deleteMutation = useDeleteGoal();
  return (
    <DeleteButton
      label={`Delete ${goal.title}`}
      title="Delete this goal?"
      message="The sessions you logged towards it stay in your stats."
      onDelete={() => deleteMutation.mutate(goal, { onSuccess: onDeleted })}
    />
  );
}
