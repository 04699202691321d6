import { formatInlineDate } from '../../lib/formatDate';
import { joinDetails } from '../../lib/formatText';

export function describePause({ returnDate }, today) {
  return joinDetails('Paused', returnDate && `back ${formatInlineDate(returnDate, today)}`);
}
