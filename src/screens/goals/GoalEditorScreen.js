import { useController } from 'react-hook-form';

import { CategoryField } from '../../components/forms/CategoryField';
import { Field } from '../../components/forms/Field';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { TextField } from '../../components/forms/TextField';
import { Hint } from '../../components/Hint';
import { EditorScreen } from '../../components/layout/EditorScreen';
import { useExitGuard } from '../../components/overlays/useExitGuard';
import { useCreateGoal, useUpdateGoal } from '../../features/goals/goalHooks';
import { getGoalFormValues, goalFormSchema } from '../../features/goals/goalSchema';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { formatDate } from '../../lib/formatDate';
import { DeleteGoalButton } from './DeleteGoalButton';

const TARGET_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'sessions', label: 'Sessions' },
  { value: 'minutes', label: 'Minutes' },
];

function TargetFields({ control }) {
  // `deps` validates targetValue again, so that its error does not outlast its field.
  const { field } = useController({ control, name: 'targetType', rules: { deps: 'targetValue' } });
  return (
    <>
      <Field label="Target">
        <SegmentedControl
          label="Target"
          options={TARGET_OPTIONS}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
      {field.value !== 'none' && (
        <TextField
          control={control}
          name="targetValue"
          label={`Target ${field.value}`}
          placeholder={field.value === 'minutes' ? '300' : '12'}
          inputMode="numeric"
        />
      )}
      <Hint>A target counts what you log in this category during the month.</Hint>
    </>
  );
}

/** Edits `route.params.goal`, or adds a goal to `route.params.month`. */
export function GoalEditorScreen({ navigation, route }) {
  const { goal, month } = route.params;
  const createMutation = useCreateGoal();
  const updateMutation = useUpdateGoal();
  const { form, submitForm } = useValidatedForm({
    schema: goalFormSchema,
    defaultValues: getGoalFormValues(goal),
    saveValues: (values) =>
      goal
        ? updateMutation.mutateAsync({ id: goal.id, ...values })
        : createMutation.mutateAsync({ month, ...values }),
    onSaved: () => exitScreen(),
  });
  const { exitScreen, discardDialog } = useExitGuard(form.formState.isDirty);
  const { control } = form;

  function returnToGoals(celebration) {
    exitScreen(() => navigation.popTo('Tabs', { screen: 'Goals', params: { celebration } }));
  }

  return (
    <EditorScreen
      title={goal ? 'Edit goal' : `New goal for ${formatDate(`${month}-01`, 'MMMM')}`}
      action={goal && <DeleteGoalButton goal={goal} onDeleted={returnToGoals} />}
      control={control}
      saveLabel="Save goal"
      onSave={submitForm}
    >
      <TextField control={control} name="title" label="Title" placeholder="Name your goal" />
      <CategoryField control={control} />
      <TargetFields control={control} />
      {discardDialog}
    </EditorScreen>
  );
}
