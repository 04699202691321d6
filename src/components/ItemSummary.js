import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './layout/Row';

/** A tile beside a title, a line of `details` and any further `children`. */
export function ItemSummary({
  tile,
  title,
  titleVariant = 'rowTitle',
  details,
  trailing,
  children,
}) {
  return (
    <Row>
      {tile}
      <View style={styles.text}>
        <AppText variant={titleVariant}>{title}</AppText>
        {details ? <AppText variant="secondary">{details}</AppText> : null}
        {children}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 1 },
});
