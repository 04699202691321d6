import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { IconTile } from '../../components/IconTile';
import { ItemSummary } from '../../components/ItemSummary';
import { Sheet } from '../../components/overlays/Sheet';
import { useEraseAllData } from '../../features/settings/settingsHooks';
import { eraseFormSchema } from '../../features/settings/settingsSchema';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { colors } from '../../theme/tokens';
import { useScreenReset } from './useScreenReset';

export function EraseSheet({ onClose }) {
  const eraseMutation = useEraseAllData();
  const resetScreens = useScreenReset();
  const { form, submitForm } = useValidatedForm({
    schema: eraseFormSchema,
    defaultValues: { confirmation: '' },
    saveValues: eraseMutation.mutateAsync,
    onSaved() {
      onClose();
      resetScreens('All data erased');
    },
  });
  return (
    <Sheet
      label="Erase all data"
      header={
        <ItemSummary
          tile={<IconTile icon="trash-can-outline" color={colors.error} />}
          title="Erase all data?"
          details="This can't be undone."
        />
      }
      onClose={onClose}
    >
      <AppText color={colors.textSecondary}>
        Every session, journal entry, goal and streak on this phone will be deleted. Save a backup
        first if you might want them back.
      </AppText>
      <TextField
        control={form.control}
        name="confirmation"
        label="Type ERASE"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        label="Erase everything"
        variant="danger"
        isBusy={eraseMutation.isPending}
        onPress={submitForm}
      />
    </Sheet>
  );
}
