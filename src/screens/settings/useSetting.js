import { useSettings, useUpdateSettings } from '../../features/settings/settingsHooks';

/** Returns a control's props. It shows a change at once, and the stored value if the write fails. */
export function useSetting(name) {
  const settings = useSettings();
  const mutation = useUpdateSettings();
  return {
    value: mutation.isPending ? mutation.variables[name] : settings[name],
    onChange: (value) => mutation.mutate({ [name]: value }),
  };
}
