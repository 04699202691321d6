import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { NewerDatabaseError } from '../../lib/database/migrateDatabase';
import { colors } from '../../theme/tokens';

function getExplanation(startupError) {
  if (startupError instanceof NewerDatabaseError) {
    return {
      title: 'Update Keepup',
      message: 'Your data was saved by a newer version of the app. It has not been changed.',
    };
  }
  if (startupError) {
    return {
      title: "Couldn't open your data",
      message: 'Nothing has been deleted. Check that your phone has free space, then try again.',
    };
  }
  return {
    title: 'Something went wrong',
    message: 'Everything you saved is still on your phone.',
  };
}

/** Shown after a failed startup (`startupError`) or a render error. */
export function RecoveryScreen({ startupError, onRetry }) {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="whistle-outline"
          iconColor={colors.warning}
          {...getExplanation(startupError)}
        >
          <Button label="Try again" onPress={() => onRetry()} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
