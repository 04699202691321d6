import { createContext, useContext, useEffect, useState } from 'react';

/** Lets any number of components set a flag, and others ask whether at least one is set. */
export function createFlagRegistry() {
  const IsAnyFlagSetContext = createContext(false);
  const SetFlagCountContext = createContext(null);

  function FlagProvider({ children }) {
    const [flagCount, setFlagCount] = useState(0);
    return (
      <SetFlagCountContext value={setFlagCount}>
        <IsAnyFlagSetContext value={flagCount > 0}>{children}</IsAnyFlagSetContext>
      </SetFlagCountContext>
    );
  }

  function useFlag(isSet = true) {
    const setFlagCount = useContext(SetFlagCountContext);
    useEffect(() => {
      if (!isSet) {
        return undefined;
      }
      setFlagCount((count) => count + 1);
      return () => setFlagCount((count) => count - 1);
    }, [isSet, setFlagCount]);
  }

  function useIsAnyFlagSet() {
    return useContext(IsAnyFlagSetContext);
  }

  return { FlagProvider, useFlag, useIsAnyFlagSet };
}
