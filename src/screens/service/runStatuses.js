/** The badge for each status of the procedure runner. */
export const RUN_STATUSES = {
  checking: { text: 'Checking', tone: 'neutral' },
  ready: { text: 'Ready', tone: 'accent' },
  running: { text: 'Running', tone: 'warning' },
  success: { text: 'Done', tone: 'success' },
  failed: { text: 'Failed', tone: 'warning' },
  aborted: { text: 'Aborted', tone: 'warning' },
};
