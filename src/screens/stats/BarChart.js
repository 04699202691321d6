import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { useSvgGradient } from '../../components/useSvgGradient';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { getMonthDay } from '../../lib/calendarDate';
import { formatDate, formatDateRange, formatLongDate } from '../../lib/formatDate';
import { formatCount, formatNumber } from '../../lib/formatText';
import { colors, spacing } from '../../theme/tokens';

const MAX_BAR_HEIGHT = 108;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 8;

function getAxisLabel({ firstDate, lastDate }, unit) {
  if (unit === 'week') {
    return formatDate(firstDate, 'EEEEE');
  }
  return [...new Set([firstDate, lastDate])].map(getMonthDay).join('–');
}

function Bar({ bar, unit, maxMinutes }) {
  const today = useCurrentDate();
  const gradient = useSvgGradient();
  const { firstDate, lastDate, minutes } = bar;
  const height = Math.max(MIN_BAR_HEIGHT, Math.round((minutes * MAX_BAR_HEIGHT) / maxMinutes));
  const name =
    firstDate === lastDate
      ? formatLongDate(firstDate)
      : formatDateRange(firstDate, lastDate, today);
  const isCurrent = firstDate <= today && today <= lastDate;
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${formatCount(minutes, 'minute')}`}
      style={styles.column}
    >
      <AppText variant="caption" isCentered isCompact style={styles.overhangingText}>
        {firstDate > today && minutes === 0 ? '' : formatNumber(minutes)}
      </AppText>
      <Svg width="100%" height={height}>
        {gradient.definition}
        <Rect
          width="100%"
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={minutes > 0 ? gradient.paint : colors.progressTrack}
        />
      </Svg>
      <AppText
        variant="label"
        color={isCurrent && colors.accent}
        isCentered
        isCompact
        style={[styles.overhangingText, styles.axisLabel]}
      >
        {getAxisLabel(bar, unit)}
      </AppText>
    </View>
  );
}

/** Each bar is its own accessible element, which is the chart's text equivalent. */
export function BarChart({ bars, unit }) {
  const maxMinutes = Math.max(1, ...bars.map(({ minutes }) => minutes));
  return (
    <View style={styles.chart}>
      {bars.map((bar) => (
        <Bar key={bar.firstDate} bar={bar} unit={unit} maxMinutes={maxMinutes} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    minHeight: MAX_BAR_HEIGHT + 44,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
  },
  column: { flex: 1, gap: spacing.xs },
  overhangingText: { marginHorizontal: -spacing.sm },
  axisLabel: { letterSpacing: 0, marginTop: 2 },
});
