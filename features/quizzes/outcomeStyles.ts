export const OUTCOME_STYLES = {
  correct: { icon: 'checkmark-circle', color: 'success' },
  wrong: { icon: 'close-circle', color: 'danger' },
  timeout: { icon: 'time', color: 'danger' },
} as const;
