import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DAY_ROW_MARGIN, DayCircle } from '../../components/DayCircle';
import { Touchable } from '../../components/Touchable';
import { getMonthDay } from '../../lib/calendarDate';
import { formatDate, formatLongDate } from '../../lib/formatDate';
import { colors, radii, spacing } from '../../theme/tokens';

const MARKER_LABELS = { trained: 'trained', missed: 'nothing logged' };

function getMarker({ doneMinutes, occurrences }) {
  if (doneMinutes > 0) {
    return 'trained';
  }
  return occurrences.some(({ status }) => status === 'missed') ? 'missed' : null;
}

function DayButton({ agenda, isSelected, onPress }) {
  const marker = getMarker(agenda);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatLongDate(agenda.date), MARKER_LABELS[marker]].filter(Boolean).join(': ')}
      style={styles.day}
      onPress={onPress}
    >
      <AppText variant="label" color={isSelected && colors.text} isCompact style={styles.weekday}>
        {formatDate(agenda.date, 'EEEEE')}
      </AppText>
      <DayCircle text={getMonthDay(agenda.date)} isSelected={isSelected} />
      <View style={[styles.marker, styles[marker]]} />
    </Touchable>
  );
}

export function DayStrip({ agendas, selectedDate, onSelect }) {
  return (
    <View role="radiogroup" aria-label="Last seven days" style={styles.strip}>
      {agendas.map((agenda) => (
        <DayButton
          key={agenda.date}
          agenda={agenda}
          isSelected={agenda.date === selectedDate}
          onPress={() => onSelect(agenda.date)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: DAY_ROW_MARGIN },
  day: { flex: 1, alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  weekday: { letterSpacing: 0, marginTop: spacing.xs },
  marker: { width: 7, height: 7, borderRadius: radii.round },
  trained: { backgroundColor: colors.success },
  missed: { borderWidth: 1, borderColor: colors.warning },
});
