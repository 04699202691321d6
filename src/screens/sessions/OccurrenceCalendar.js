import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/layout/Row';
import { Touchable } from '../../components/Touchable';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { getMonth, getMonthDay } from '../../lib/calendarDate';
import { formatDate, formatLongDate } from '../../lib/formatDate';
import { colors, fonts, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const CELL_PADDING = 2.5;
const OPENABLE_STATUSES = ['done', 'missed', 'skipped', 'due'];
const LEGEND_LABELS = { done: 'Done', missed: 'Missed', skipped: 'Skipped', paused: 'Paused' };
const TEXT_COLORS = { done: colors.onAccent, missed: colors.error, due: colors.text };

const DayCell = memo(function DayCell({ date, status, isToday, onOpenDate }) {
  const content = (
    <View collapsable={false} style={[styles.square, styles[status]]}>
      <AppText
        variant="secondary"
        color={TEXT_COLORS[status] ?? (isToday ? colors.accent : colors.textMuted)}
        isCompact
        style={[
          (status === 'done' || isToday) && styles.boldText,
          status === 'paused' && styles.pausedText,
        ]}
      >
        {getMonthDay(date)}
      </AppText>
    </View>
  );
  if (status === null) {
    return (
      <View aria-hidden style={styles.cell}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${formatLongDate(date)}: ${status}`}
      disabled={!OPENABLE_STATUSES.includes(status)}
      style={styles.cell}
      onPress={() => onOpenDate(date)}
    >
      {content}
    </Touchable>
  );
});

function Legend() {
  return (
    <Row isWrapping aria-hidden style={styles.legend}>
      {Object.entries(LEGEND_LABELS).map(([status, label]) => (
        <Row key={status} gap={6}>
          <View style={[styles.swatch, styles[status]]} />
          <AppText variant="caption" style={status === 'paused' && styles.pausedText}>
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

export function OccurrenceCalendar({ calendar: { weeks, doneCount, plannedCount }, onOpenDate }) {
  const today = useCurrentDate();
  const weekMonths = weeks.map(([firstCell]) => getMonth(firstCell.date));
  return (
    <Card style={styles.card}>
      <Row isSpread isWrapping style={styles.header}>
        <AppText variant="label" role="heading">
          Past 8 weeks
        </AppText>
        {plannedCount > 0 && (
          <AppText variant="secondary">
            {doneCount} of {plannedCount} done
          </AppText>
        )}
      </Row>
      <View>
        <Row gap={0} aria-hidden>
          <View style={styles.month} />
          {weeks[0].map(({ date }) => (
            <AppText key={date} variant="label" isCentered isCompact style={styles.weekday}>
              {formatDate(date, 'EEEEE')}
            </AppText>
          ))}
        </Row>
        {weeks.map((week, weekIndex) => (
          <Row key={week[0].date} gap={0}>
            <AppText variant="caption" allowFontScaling={false} aria-hidden style={styles.month}>
              {weekMonths[weekIndex] !== weekMonths[weekIndex - 1] &&
                formatDate(week[0].date, 'MMM')}
            </AppText>
            {week.map((cell) => (
              <DayCell
                key={cell.date}
                {...cell}
                isToday={cell.date === today}
                onOpenDate={onOpenDate}
              />
            ))}
          </Row>
        ))}
      </View>
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, gap: spacing.sm },
  header: { paddingHorizontal: 6 },
  month: { width: 32, paddingLeft: 6, fontSize: 11 },
  weekday: { flex: 1, letterSpacing: 0, marginBottom: spacing.xs },
  cell: { flex: 1, padding: CELL_PADDING },
  square: {
    minHeight: TOUCH_TARGET_SIZE - 2 * CELL_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  boldText: { fontFamily: fonts.bold },
  pausedText: { textDecorationLine: 'line-through' },
  done: { backgroundColor: colors.success },
  missed: { borderWidth: 1, borderColor: colors.error },
  skipped: { borderWidth: 1, borderColor: colors.textMuted, borderStyle: 'dashed' },
  paused: { backgroundColor: colors.progressTrack },
  due: { borderWidth: 2, borderColor: colors.accent },
  upcoming: { backgroundColor: colors.surfaceElevated },
  legend: { justifyContent: 'center' },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});
