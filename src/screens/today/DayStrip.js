import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DayButton, DayCircle, DayGrid } from '../../components/DayGrid';
import { getMonthDay } from '../../lib/calendarDate';
import { formatDate, formatLongDate } from '../../lib/formatDate';
import { colors, radii } from '../../theme/tokens';

const MARKER_LABELS = { trained: 'trained', missed: 'nothing logged' };

function getMarker({ doneMinutes, occurrences }) {
  if (doneMinutes > 0) {
    return 'trained';
  }
  return occurrences.some(({ status }) => status === 'missed') ? 'missed' : null;
}

function StripDay({ agenda, isSelected, onPress }) {
  const marker = getMarker(agenda);
  return (
    <DayButton
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatLongDate(agenda.date), MARKER_LABELS[marker]].filter(Boolean).join(': ')}
      onPress={onPress}
    >
      <AppText variant="label" color={isSelected && colors.text} isCompact style={styles.weekday}>
        {formatDate(agenda.date, 'EEEEE')}
      </AppText>
      <DayCircle text={getMonthDay(agenda.date)} isSelected={isSelected} />
      <View collapsable={false} style={[styles.marker, styles[marker]]} />
    </DayButton>
  );
}

export function DayStrip({ agendas, selectedDate, onSelect }) {
  return (
    <DayGrid role="radiogroup" aria-label="Last seven days">
      {agendas.map((agenda) => (
        <StripDay
          key={agenda.date}
          agenda={agenda}
          isSelected={agenda.date === selectedDate}
          onPress={() => onSelect(agenda.date)}
        />
      ))}
    </DayGrid>
  );
}

const styles = StyleSheet.create({
  weekday: { letterSpacing: 0 },
  marker: { width: 7, height: 7, borderRadius: radii.round },
  trained: { backgroundColor: colors.success },
  missed: { borderWidth: 1, borderColor: colors.warning },
});
