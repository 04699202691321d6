import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ItemSummary } from '../../components/ItemSummary';
import { Row } from '../../components/layout/Row';
import { ENERGY_LABELS, getExcerpt, MOODS } from '../../features/journal/journalEntry';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatRelativeDate } from '../../lib/formatDate';
import { colors, radii, spacing } from '../../theme/tokens';

function EnergyBolts({ energy }) {
  return (
    <Row gap={0} accessible role="img" aria-label={`Energy: ${energy} of ${ENERGY_LABELS.length}`}>
      {ENERGY_LABELS.map((label, index) => (
        <Icon
          key={label}
          name={index < energy ? 'lightning-bolt' : 'lightning-bolt-outline'}
          size={15}
          color={index < energy ? colors.accent : colors.inactive}
        />
      ))}
    </Row>
  );
}

/** Takes the entry's fields as props, so that it does not re-render when a new entry shifts it. */
export const EntryCard = memo(function EntryCard({ searchText, ...entry }) {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const mood = MOODS[entry.mood - 1];
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('JournalEditor', { date: entry.date })}
    >
      <View accessible role="img" aria-label={`Mood: ${mood.label}`} style={styles.mood}>
        <AppText allowFontScaling={false} style={styles.emoji}>
          {mood.emoji}
        </AppText>
      </View>
      <View style={styles.text}>
        <Row isSpread isWrapping>
          <AppText variant="rowTitle">{formatRelativeDate(entry.date, today)}</AppText>
          <EnergyBolts energy={entry.energy} />
        </Row>
        <AppText variant="secondary" numberOfLines={2}>
          {getExcerpt(entry, searchText) || "Mood only, so it doesn't count towards your streak"}
        </AppText>
      </View>
    </Card>
  );
});

export function DraftCard({ date }) {
  const navigation = useNavigation();
  const today = useCurrentDate();
  return (
    <Card onPress={() => navigation.navigate('JournalEditor', { date })}>
      <ItemSummary
        tile={<IconTile icon="pencil-outline" color={colors.warning} />}
        title="Finish your draft"
        details={formatRelativeDate(date, today)}
        trailing={<Icon name="chevron-right" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  mood: {
    width: 44,
    height: 44,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceElevated,
  },
  emoji: { fontSize: 24 },
  text: { flex: 1, gap: spacing.xs },
});
