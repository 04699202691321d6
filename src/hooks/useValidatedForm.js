import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

// Neither VoiceOver nor TalkBack reads out text that appears with the alert role.
function announceFirstError(errors) {
  AccessibilityInfo.announceForAccessibility(Object.values(errors)[0].message);
}

/**
 * A form that saves at most once. `saveValues(values)` is a mutation that reports its own failure;
 * the input then stays. `onSaved(result, values)` closes the form.
 */
export function useValidatedForm({ schema, defaultValues, saveValues, onSaved }) {
  const form = useForm({ resolver: valibotResolver(schema), defaultValues });
  // A ref, because a second tap can arrive before a state change has rendered.
  const isLockedRef = useRef(false);

  async function saveOnce(values) {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    let result;
    try {
      result = await saveValues(values);
    } catch {
      isLockedRef.current = false;
      return;
    }
    onSaved(result, values);
  }

  return { form, submitForm: () => form.handleSubmit(saveOnce, announceFirstError)() };
}
