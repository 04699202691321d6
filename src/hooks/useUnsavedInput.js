import { createFlagRegistry } from './createFlagRegistry';

export const {
  FlagProvider: UnsavedInputProvider,
  useFlag: useUnsavedInputFlag,
  useIsAnyFlagSet: useHasUnsavedInput,
} = createFlagRegistry();
