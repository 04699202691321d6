import { memo } from 'react';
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

const StripDay = memo(function StripDay({ date, marker, isSelected, onSelect }) {
  return (
    <DayButton
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatLongDate(date), MARKER_LABELS[marker]].filter(Boolean).join(': ')}
      onPress={() => onSelect(date)}
    >
      <AppText variant="label" color={isSelected && colors.text} isCompact style={styles.weekday}>
        {formatDate(date, 'EEEEE')}
      </AppText>
      <DayCircle text={getMonthDay(date)} isSelected={isSelected} />
      <View collapsable={false} style={[styles.marker, styles[marker]]} />
    </DayButton>
  );
});

export function DayStrip({ agendas, selectedDate, onSelect }) {
  return (
    <DayGrid role="radiogroup" aria-label="Last seven days">
      {agendas.map((agenda) => (
        <StripDay
          key={agenda.date}
          date={agenda.date}
          marker={getMarker(agenda)}
          isSelected={agenda.date === selectedDate}
          onSelect={onSelect}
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
