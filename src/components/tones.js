/** A tinted ground, the token that reads on it, and the icon that says the same without colour. */
export const TONES = {
  neutral: { ground: 'bg-sunken', ink: 'text', icon: 'information-circle' },
  success: { ground: 'bg-successBg', ink: 'success', icon: 'checkmark-circle' },
  warning: { ground: 'bg-warningBg', ink: 'warning', icon: 'alert-circle' },
  danger: { ground: 'bg-dangerBg', ink: 'danger', icon: 'alert-circle' },
  info: { ground: 'bg-infoBg', ink: 'info', icon: 'information-circle' },
  brand: { ground: 'bg-brand', ink: 'onBrand', icon: 'checkmark-circle' },
  chrome: { ground: 'bg-chrome', ink: 'onChrome', icon: 'information-circle' },
};
