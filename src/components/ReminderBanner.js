import { StyleSheet } from 'react-native';

import { usePermissionRepair, useReminderStatus } from '../features/reminders/reminderHooks';
import { colors, radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './layout/Row';
import { Touchable } from './Touchable';

/** `hasUnsavedReminder` is true in a form whose reminder is switched on but not stored yet. */
export function ReminderBanner({ hasUnsavedReminder = false }) {
  const { isBlocked, permission } = useReminderStatus();
  const repairPermission = usePermissionRepair();
  if (!isBlocked && !(hasUnsavedReminder && permission !== 'granted')) {
    return null;
  }
  return (
    <Touchable style={styles.banner} onPress={repairPermission}>
      <Row>
        <Icon name="bell-off-outline" color={colors.warning} />
        <AppText variant="secondary" color={colors.text} style={styles.message}>
          Reminders are off — enable notifications in Settings
        </AppText>
        <AppText variant="button" color={colors.warning} isCompact>
          {permission === 'undetermined' ? 'Allow' : 'Open'}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.warningBorder,
    backgroundColor: colors.warningTint,
  },
  message: { flex: 1 },
});
