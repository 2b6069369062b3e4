/** Each tone's text colour, background class and border class. */
export const TONES = {
  neutral: { color: 'muted-foreground', surface: 'bg-muted', border: 'border-border' },
  primary: { color: 'primary', surface: 'bg-tile', border: 'border-border' },
  alert: { color: 'alert', surface: 'bg-alert-surface', border: 'border-alert-border' },
  caution: { color: 'caution', surface: 'bg-caution-surface', border: 'border-caution-border' },
  success: { color: 'success', surface: 'bg-success-surface', border: 'border-success-border' },
} as const;

export type Tone = keyof typeof TONES;
