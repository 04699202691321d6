import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../layout/Row';

export function FieldError({ error, isCentered }) {
  return (
    error && (
      <AppText variant="secondary" role="alert" color={colors.error} isCentered={isCentered}>
        {error.message}
      </AppText>
    )
  );
}

/** A control between its label and its error. `accessory` sits at the end of the label's line. */
export function Field({ label, icon, accessory, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <Row gap={6}>
        {icon && <Icon name={icon} size={16} color={colors.accent} />}
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {accessory}
      </Row>
      {children}
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  label: { flex: 1 },
});
