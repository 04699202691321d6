import { addMonths } from '../../lib/calendarDate';
import { calculateOverallProgress, isPastMonth, MAX_PROGRESS } from './goalProgress';
import {
  createGoal,
  deleteGoalRow,
  listGoals,
  markGoalCelebrated,
  markMonthCelebrated,
  updateGoal,
} from './goalRepository';

// A celebration is `{ goalTitle, completedMonth }`, where either may be null. It is returned only
// by the transaction that sets its flag, so it fires once.

async function claimMonthCelebration(connection, month, { today, timestamp }) {
  const overallProgress = calculateOverallProgress(await listGoals(connection, month));
  if (overallProgress < MAX_PROGRESS || isPastMonth(month, today)) {
    return false;
  }
  return markMonthCelebrated(connection, month, timestamp);
}

/** Returns a celebration or null. */
export async function saveGoalProgress(connection, { goal, progress }, context) {
  await updateGoal(connection, { id: goal.id, progress });
  const isGoalCelebrated =
    progress === MAX_PROGRESS && (await markGoalCelebrated(connection, goal.id));
  const isMonthCelebrated = await claimMonthCelebration(connection, goal.month, context);
  if (!isGoalCelebrated && !isMonthCelebrated) {
    return null;
  }
  return {
    goalTitle: isGoalCelebrated ? goal.title : null,
    completedMonth: isMonthCelebrated ? goal.month : null,
  };
}

/** Returns a celebration or null. */
export async function deleteGoal(connection, goal, context) {
  await deleteGoalRow(connection, goal.id);
  const isMonthCelebrated = await claimMonthCelebration(connection, goal.month, context);
  return isMonthCelebrated ? { goalTitle: null, completedMonth: goal.month } : null;
}

/** Does nothing when `month` already has goals, so a double tap copies once. */
export async function copyPreviousMonthGoals(connection, month, context) {
  if ((await listGoals(connection, month)).length > 0) {
    return;
  }
  const previousGoals = await listGoals(connection, addMonths(month, -1));
  for (const { title, category, targetType, targetValue } of previousGoals) {
    await createGoal(connection, { month, title, category, targetType, targetValue }, context);
  }
}
