import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { colors } from '../../theme/tokens';

export function SettingsGroup({ title, children }) {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
});
