import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { showMessage } from '../../lib/toast';

/** Returns a function that opens a new Today, with no screen state or cached data from before. */
export function useScreenReset() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useCallback(
    (message) => {
      queryClient.removeQueries({ type: 'inactive' });
      navigation.reset({ routes: [{ name: 'Tabs' }] });
      showMessage(message);
    },
    [navigation, queryClient],
  );
}
