import { memo } from 'react';

import { SectionLabel } from '../../components/SectionLabel';
import { colors } from '../../theme/tokens';
import { HeatmapCard } from './HeatmapCard';
import { PersonalBestsCard } from './PersonalBestsCard';
import { TrendCard } from './TrendCard';

/** Memoized, because stepping through periods changes nothing here. */
export const Insights = memo(function Insights({ overview }) {
  return (
    <>
      <SectionLabel color={colors.accent}>Insights</SectionLabel>
      <HeatmapCard heatmap={overview.heatmap} />
      <TrendCard weeks={overview.weeklyTrend} />
      <PersonalBestsCard personalBests={overview.personalBests} />
    </>
  );
});
