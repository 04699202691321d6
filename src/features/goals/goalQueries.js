import { addMonths } from '../../lib/calendarDate';
import { calculateOverallProgress, calculateTargetProgress } from './goalProgress';
import { listGoals } from './goalRepository';

function addTargetProgress(goal) {
  const { loggedValue, targetValue } = goal;
  const targetProgress = targetValue ? calculateTargetProgress(loggedValue, targetValue) : null;
  return { ...goal, targetProgress };
}

export async function loadMonthGoals(connection, { month }) {
  const goals = await listGoals(connection, month);
  const canCopyPreviousMonth =
    goals.length === 0 && (await listGoals(connection, addMonths(month, -1))).length > 0;
  return {
    month,
    goals: goals.map(addTargetProgress),
    overallProgress: calculateOverallProgress(goals),
    canCopyPreviousMonth,
  };
}
