import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

export function InsightCard({ title, subtitle, children }) {
  return (
    <Card>
      <View>
        <AppText variant="rowTitle" role="heading">
          {title}
        </AppText>
        {subtitle && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {children}
    </Card>
  );
}
