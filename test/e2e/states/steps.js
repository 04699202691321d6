// A step is a function of the AppDriver. These functions return steps.

export const openTab = (name) => (app) => app.openTab(name);
export const pressButton = (name) => (app) => app.pressButton(name);
export const pressRadio = (name) => (app) => app.pressRadio(name);
export const pressCheckbox = (name) => (app) => app.pressCheckbox(name);
export const pressSwitch = (name) => (app) => app.pressSwitch(name);
export const fillField = (name, text) => (app) => app.fillField(name, text);
export const pickValue = (label, value) => (app) => app.pickValue(label, value);
export const dragSlider = (name, percent) => (app) => app.dragSlider(name, percent);
export const chooseBackupFile = (file) => (app) => app.chooseBackupFile(file);
export const waitForText = (text) => (app) => app.expectText(text);
export const failNextWrite = () => (app) => app.failNextWrite();
export const failReads = () => (app) => app.failReads();

export const EMPTY = { scenario: 'empty' };
export const CROWDED = { scenario: 'crowded' };
export const PERMISSION_DENIED = { permission: 'denied' };

export const READ_ERROR_TEXT = "Couldn't load this";
export const WRITE_ERROR_TEXT = "Couldn't save, try again";
export const FIELD_ERROR_TEXT = /^Not saved yet\./;
export const DISCARD_TEXT = 'Discard your changes?';
