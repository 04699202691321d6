import { useDatabaseMutation, useDatabaseQuery } from '../../hooks/useDatabase';
import { copyPreviousMonthGoals, deleteGoal, saveGoalProgress } from './goalMutations';
import { loadMonthGoals } from './goalQueries';
import { createGoal, updateGoal } from './goalRepository';

export function useMonthGoals(month) {
  return useDatabaseQuery('monthGoals', loadMonthGoals, { month });
}

export const useCreateGoal = () => useDatabaseMutation(createGoal);
export const useUpdateGoal = () => useDatabaseMutation(updateGoal);
export const useDeleteGoal = () => useDatabaseMutation(deleteGoal);
export const useCopyPreviousMonthGoals = () => useDatabaseMutation(copyPreviousMonthGoals);

export function useSaveGoalProgress(onCelebration) {
  return useDatabaseMutation(saveGoalProgress, {
    onSuccess(celebration) {
      if (celebration) {
        onCelebration(celebration);
      }
    },
  });
}
