import { Button } from '../../components/Button';
import { usePauseSchedules, useResumeSchedules } from '../../features/schedules/scheduleHooks';
import { useCurrentDate } from '../../hooks/useCurrentDate';

const DOUBLE_TAP_INTERVAL_MS = 400;

export function PauseButton({ schedule }) {
  const today = useCurrentDate();
  const pauseMutation = usePauseSchedules();
  const resumeMutation = useResumeSchedules();

  function togglePause() {
    // The button changes meaning under the finger, so a double tap would reverse the first tap.
    const lastToggleTime = Math.max(pauseMutation.submittedAt, resumeMutation.submittedAt);
    if (Math.abs(Date.now() - lastToggleTime) < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    const scheduleIds = [schedule.id];
    if (schedule.paused) {
      resumeMutation.mutate({ scheduleIds });
    } else {
      pauseMutation.mutate({ scheduleIds, startDate: today, endDate: null });
    }
  }

  return schedule.paused ? (
    <Button label="Resume" icon="play" onPress={togglePause} />
  ) : (
    <Button label="Pause" icon="pause" variant="outline" onPress={togglePause} />
  );
}
