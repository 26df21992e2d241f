export const colors = {
  page: '#F3F5F6',
  surface: '#FFFFFF',
  fill: '#E9ECEF',
  hairline: '#DFE3E8',
  outline: '#8B95A3',
  backdrop: 'rgba(15, 23, 35, 0.45)',

  text: '#111827',
  textMuted: '#4B5565',
  textSubtle: '#636D7D',
  onAccent: '#FFFFFF',

  accent: '#0F766E',
  accentFill: '#E3F4F1',
};

/** Each `text` has a contrast of at least 4.5 on `fill`, on the page and on a surface. */
export const toneColors = {
  neutral: { text: colors.textMuted, dot: colors.outline, fill: colors.fill },
  accent: { text: colors.accent, dot: colors.accent, fill: colors.accentFill },
  success: { text: '#15703C', dot: '#1FA75A', fill: '#EAF8EF' },
  warning: { text: '#A14A07', dot: '#EE8B0B', fill: '#FEF5E2' },
  danger: { text: '#B3261E', dot: '#E5483D', fill: '#FDEFED' },
  info: { text: '#1D58C2', dot: '#3B86F0', fill: '#ECF4FE' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { sm: 6, md: 10, lg: 12, xl: 16 };
export const sizes = {
  touchTarget: 44,
  input: 48,
  column: 640,
  wideColumn: 1200,
  wideBreakpoint: 840,
};

export const typography = {
  timer: { fontSize: 36, lineHeight: 42, fontWeight: '700', color: colors.text },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', color: colors.text },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600', color: colors.text },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '500', color: colors.text },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400', color: colors.text },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600', color: colors.textMuted },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '400', color: colors.textMuted },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400', color: colors.textSubtle },
};
