import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/layout/Row';
import { useSettings } from '../../features/settings/settingsHooks';
import { HEATMAP_COLUMN_COUNT, layOutHeatmap } from '../../features/stats/heatmapLayout';
import { DAYS_PER_WEEK } from '../../lib/calendarDate';
import { formatDate } from '../../lib/formatDate';
import { formatCount, formatMinutes, joinDetails } from '../../lib/formatText';
import { colors, fonts, heatmapColors, spacing } from '../../theme/tokens';
import { InsightCard } from './InsightCard';

// In viewBox units. A cell is a square with a round-joined stroke, which rounds its corners.
const CELL_PITCH = 12;
const CELL_SIDE = 6;
const CELL_STROKE_WIDTH = 4;
const CELL_INSET = (CELL_PITCH - CELL_SIDE) / 2;
const LABEL_HEIGHT = 16;
const LABEL_WIDTH = 24;
const WIDTH = HEATMAP_COLUMN_COUNT * CELL_PITCH;
const HEIGHT = LABEL_HEIGHT + DAYS_PER_WEEK * CELL_PITCH;

function drawCell({ column, row }) {
  const x = column * CELL_PITCH + CELL_INSET;
  const y = LABEL_HEIGHT + row * CELL_PITCH + CELL_INSET;
  return `M${x} ${y}h${CELL_SIDE}v${CELL_SIDE}h${-CELL_SIDE}z`;
}

/** Draws one path per level, since a native view per day would slow the screen down. */
function HeatmapBlock({ cells, monthStarts }) {
  return (
    <View style={styles.block}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {monthStarts.map(({ column, date }) => (
          <SvgText
            key={date}
            x={Math.min(column * CELL_PITCH + 1, WIDTH - LABEL_WIDTH)}
            y={LABEL_HEIGHT - 5}
            fill={colors.textSecondary}
            fontFamily={fonts.medium}
            fontSize={11}
          >
            {formatDate(date, 'MMM')}
          </SvgText>
        ))}
        {heatmapColors.map((color, level) => (
          <Path
            key={color}
            d={cells
              .filter((cell) => cell.level === level)
              .map(drawCell)
              .join('')}
            fill={color}
            stroke={color}
            strokeWidth={CELL_STROKE_WIDTH}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

export function HeatmapCard({ heatmap }) {
  const { weekStart } = useSettings();
  const summary = joinDetails(
    formatCount(heatmap.trainingDayCount, 'training day'),
    formatMinutes(heatmap.totalMinutes),
  );
  return (
    <InsightCard title="The past year" subtitle={summary}>
      <View
        accessible
        role="img"
        aria-label={`Minutes per day over the past year: ${summary}`}
        style={styles.blocks}
      >
        {layOutHeatmap(heatmap, weekStart).map((block) => (
          <HeatmapBlock key={block.cells[0].day} {...block} />
        ))}
      </View>
      <Row gap={spacing.xs} isWrapping aria-hidden style={styles.legend}>
        <AppText variant="caption">Rest</AppText>
        {heatmapColors.map((color) => (
          <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
        ))}
        <AppText variant="caption">More minutes</AppText>
      </Row>
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm },
  block: { aspectRatio: WIDTH / HEIGHT },
  legend: { justifyContent: 'flex-end' },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
