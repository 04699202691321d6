import Toast from 'react-native-toast-message';

const MESSAGE_DURATION_MS = 3500;
const UNDO_DURATION_MS = 6000;

export function showMessage(message) {
  Toast.show({ type: 'info', text1: message, visibilityTime: MESSAGE_DURATION_MS });
}

export function showUndoMessage(message, onUndo) {
  Toast.show({ type: 'info', text1: message, props: { onUndo }, visibilityTime: UNDO_DURATION_MS });
}

/** Errors show at the top, where neither the keyboard nor a Save button is covered. */
export function showError(message) {
  Toast.show({
    type: 'error',
    position: 'top',
    text1: message,
    visibilityTime: MESSAGE_DURATION_MS,
  });
}

export function showShareError() {
  showError("Couldn't share the file, try again");
}

export function hideToast() {
  Toast.hide();
}
