import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';

export function SectionLabel(props) {
  return <AppText variant="label" role="heading" style={styles.label} {...props} />;
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs, marginBottom: -spacing.xs, marginLeft: spacing.xs },
});
