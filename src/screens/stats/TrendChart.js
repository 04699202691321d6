import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { useSvgGradient } from '../../components/useSvgGradient';
import { formatDate } from '../../lib/formatDate';
import { formatNumber } from '../../lib/formatText';
import { colors, fonts } from '../../theme/tokens';

export const RATING_SERIES = [
  { key: 'mood', label: 'Mood', color: colors.mood },
  { key: 'energy', label: 'Energy', color: colors.energy, dashArray: [5, 4] },
];

// In viewBox units. Ratings are drawn above the minutes, on the same weeks.
const WIDTH = 328;
const HEIGHT = 210;
const PLOT_LEFT = 40;
const COLUMN_WIDTH = 24;
const BAR_WIDTH = 16;
const RATING_TOP = 8;
const RATING_STEP = 22;
const BAR_BOTTOM = 190;
const MAX_BAR_HEIGHT = 70;
const MIN_BAR_HEIGHT = 2;
const MAX_RATING = 5;
const LABELLED_WEEK_INTERVAL = 3;

const getColumnCenter = (weekIndex) => PLOT_LEFT + (weekIndex + 0.5) * COLUMN_WIDTH;
const getRatingY = (rating) => RATING_TOP + (MAX_RATING - rating) * RATING_STEP;

function AxisText(props) {
  return <SvgText fill={colors.textSecondary} fontFamily={fonts.medium} fontSize={11} {...props} />;
}

function GridLine({ y, label }) {
  return (
    <G>
      <Path d={`M${PLOT_LEFT} ${y}H${WIDTH}`} stroke={colors.divider} />
      <AxisText x={PLOT_LEFT - 6} y={y + 4} textAnchor="end">
        {label}
      </AxisText>
    </G>
  );
}

/** A week without an entry has a null rating, and the line breaks there. */
function RatingLine({ ratings, color, dashArray }) {
  const points = ratings
    .map((rating, weekIndex) => ({ rating, weekIndex }))
    .filter(({ rating }) => rating !== null)
    .map(({ rating, weekIndex }) => ({
      x: getColumnCenter(weekIndex),
      y: getRatingY(rating),
      command: ratings[weekIndex - 1] ? 'L' : 'M',
    }));
  return (
    <G>
      <Path
        d={points.map(({ command, x, y }) => `${command}${x} ${y}`).join('')}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeDasharray={dashArray}
      />
      {points.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={3} fill={color} />
      ))}
    </G>
  );
}

export function TrendChart({ weeks }) {
  const gradient = useSvgGradient();
  const maxMinutes = Math.max(1, ...weeks.map(({ minutes }) => minutes));
  return (
    <View style={styles.chart}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {gradient.definition}
        {[1, 3, 5].map((rating) => (
          <GridLine key={rating} y={getRatingY(rating)} label={rating} />
        ))}
        <GridLine y={BAR_BOTTOM - MAX_BAR_HEIGHT} label={formatNumber(maxMinutes)} />
        <GridLine y={BAR_BOTTOM} label="0" />
        {weeks.map(({ firstDate, minutes }, weekIndex) => {
          const height = Math.max(MIN_BAR_HEIGHT, (minutes * MAX_BAR_HEIGHT) / maxMinutes);
          const center = getColumnCenter(weekIndex);
          return (
            <G key={firstDate}>
              <Rect
                x={center - BAR_WIDTH / 2}
                y={BAR_BOTTOM - height}
                width={BAR_WIDTH}
                height={height}
                rx={4}
                fill={minutes > 0 ? gradient.paint : colors.progressTrack}
              />
              {weekIndex % LABELLED_WEEK_INTERVAL === 1 && (
                <AxisText x={center} y={HEIGHT - 3} textAnchor="middle">
                  {formatDate(firstDate, 'MMM d')}
                </AxisText>
              )}
            </G>
          );
        })}
        {RATING_SERIES.map(({ key, color, dashArray }) => (
          <RatingLine
            key={key}
            ratings={weeks.map((week) => week[key])}
            color={color}
            dashArray={dashArray}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { aspectRatio: WIDTH / HEIGHT },
});
