import { createFlagRegistry } from './createFlagRegistry';

export const {
  FlagProvider: OpenOverlayProvider,
  useFlag: useOpenOverlayFlag,
  useIsAnyFlagSet: useHasOpenOverlay,
} = createFlagRegistry();
