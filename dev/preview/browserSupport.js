import { TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { colors } from '../../src/theme/tokens';

// BottomSheetTextInput calls this method, which react-native-web has under an older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// Takes the inactive tabs out of the layout, as a phone does by default.
enableScreens();

// Makes the browser's defaults behave as a phone does.
const style = document.createElement('style');
style.textContent = `
  html { background: ${colors.background}; color-scheme: dark; }
  * { scrollbar-width: none; }
  textarea { field-sizing: content; }
  input:focus { outline: none; }
`;
document.head.append(style);

// A browser scrolls a clipped view to reveal a control, which displaces a sheet that is still opening.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);
