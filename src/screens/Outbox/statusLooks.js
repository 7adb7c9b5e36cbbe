export const STATUS_LOOKS = {
  queued: { tone: 'warning', icon: 'time-outline' },
  sending: { tone: 'info', icon: 'paper-plane-outline' },
  delivered: { tone: 'success', icon: 'checkmark' },
  failed: { tone: 'danger', icon: 'close' },
};
