import fs from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import {
  chooseBackupFile,
  EMPTY,
  failNextWrite,
  fillField,
  PERMISSION_DENIED,
  pressButton,
  pressSwitch,
  WRITE_ERROR_TEXT,
} from './steps';

const BACKUP_PATH = path.join(__dirname, '../../fixtures/backup-v1.json');
const OPEN_SETTINGS = pressButton('Settings');
const OPEN_ERASE_SHEET = [OPEN_SETTINGS, pressButton('Erase all data')];
const OPEN_RESTORE = [OPEN_SETTINGS, pressButton('Restore from a backup')];

function createInvalidBackupFile() {
  const backup = JSON.parse(fs.readFileSync(BACKUP_PATH, 'utf8'));
  backup.completions[0].minutes = 601;
  return {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(backup)),
  };
}

async function waitForProgress(app) {
  await expect(app.page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]\d$/);
}

export const SETTINGS_STATES = [
  { name: 'settings', steps: [OPEN_SETTINGS], expectedText: /^Reminders are set through/ },
  {
    name: 'settings-empty',
    searchParams: EMPTY,
    steps: [OPEN_SETTINGS],
    expectedText: 'Not exported yet',
  },
  {
    name: 'settings-android',
    searchParams: { platform: 'android' },
    steps: [OPEN_SETTINGS],
    expectedText: 'Alarms & reminders',
  },
  {
    name: 'settings-permission-banner',
    searchParams: PERMISSION_DENIED,
    steps: [OPEN_SETTINGS],
    expectedText: /^Reminders are off/,
  },
  {
    name: 'settings-write-error',
    steps: [OPEN_SETTINGS, failNextWrite(), pressSwitch('Completion sound')],
    expectedText: WRITE_ERROR_TEXT,
  },
  { name: 'erase-sheet', steps: [...OPEN_ERASE_SHEET], expectedText: 'Erase all data?' },
  {
    name: 'erase-sheet-field-error',
    steps: [...OPEN_ERASE_SHEET, fillField('Type ERASE', 'yes'), pressButton('Erase everything')],
    expectedText: /ERASE ./,
  },
  { name: 'restore', steps: [...OPEN_RESTORE], expectedText: 'Bring your history back' },
  {
    name: 'restore-checking',
    steps: [...OPEN_RESTORE, (app) => app.openBackupPicker()],
    expectedText: 'Checking the file',
  },
  {
    name: 'restore-refusal',
    steps: [...OPEN_RESTORE, chooseBackupFile(createInvalidBackupFile())],
    expectedText: "That file can't be restored",
  },
  {
    name: 'restore-comparison',
    steps: [...OPEN_RESTORE, chooseBackupFile(BACKUP_PATH)],
    expectedText: 'This backup is ready',
  },
  {
    name: 'restore-progress',
    searchParams: { fault: 'stalled-restore' },
    steps: [
      ...OPEN_RESTORE,
      chooseBackupFile(BACKUP_PATH),
      pressButton('Restore'),
      waitForProgress,
    ],
    expectedText: 'Restoring your backup',
  },
  {
    name: 'restore-done',
    steps: [...OPEN_RESTORE, chooseBackupFile(BACKUP_PATH), pressButton('Restore')],
    expectedText: 'Backup restored',
  },
];
