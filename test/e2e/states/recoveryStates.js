export const RECOVERY_STATES = [
  {
    name: 'recovery-startup-failure',
    searchParams: { fault: 'startup' },
    expectedText: "Couldn't open your data",
  },
  {
    name: 'recovery-newer-database',
    searchParams: { fault: 'newer-database' },
    expectedText: 'Update Keepup',
  },
  {
    name: 'recovery-render-error',
    searchParams: { fault: 'render' },
    expectedText: 'Something went wrong',
  },
];
