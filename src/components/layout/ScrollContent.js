import { ScrollView } from 'react-native';

import { useContentStyle } from './useContentStyle';

export function ScrollContent({ style, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle(), style]}
    >
      {children}
    </ScrollView>
  );
}
