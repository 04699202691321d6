import { useDatabaseMutation } from '../../hooks/useDatabase';
import { pauseSchedules, resumeSchedules } from './pauseRepository';
import { createSchedule, deleteSchedule, updateSchedule } from './scheduleRepository';
import { createSkip, deleteSkip } from './skipRepository';

export const useCreateSchedule = () => useDatabaseMutation(createSchedule);
export const useUpdateSchedule = () => useDatabaseMutation(updateSchedule);
export const useDeleteSchedule = () => useDatabaseMutation(deleteSchedule);
export const usePauseSchedules = () => useDatabaseMutation(pauseSchedules);
export const useResumeSchedules = () => useDatabaseMutation(resumeSchedules);
export const useCreateSkip = () => useDatabaseMutation(createSkip);
export const useDeleteSkip = () => useDatabaseMutation(deleteSkip);
