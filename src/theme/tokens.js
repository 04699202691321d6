export const colors = {
  background: '#0A0F1E',
  backgroundTop: '#0D1F3C',
  surface: '#0F182C',
  surfaceElevated: '#16223C',
  sheetBackground: '#111C33',
  sheetField: '#1C2A48',
  tabBar: '#0B1224',
  backdrop: 'rgba(2,5,12,0.72)',
  border: 'rgba(0,212,255,0.14)',
  borderStrong: 'rgba(0,212,255,0.45)',
  divider: 'rgba(255,255,255,0.08)',
  progressTrack: '#22304F',
  inactive: '#4A5A80',
  ripple: 'rgba(255,255,255,0.12)',
  accent: '#00D4FF',
  accentDeep: '#3D8BFF',
  accentTint: 'rgba(0,212,255,0.16)',
  onAccent: '#04101F',
  text: '#FFFFFF',
  textSecondary: '#A9B4C9',
  textMuted: '#8E9AB2',
  success: '#00FF9D',
  streak: '#FFB800',
  warning: '#FFB800',
  warningTint: 'rgba(255,184,0,0.10)',
  warningBorder: 'rgba(255,184,0,0.45)',
  error: '#FF7A7A',
  errorBorder: 'rgba(255,122,122,0.45)',
  mood: '#FFDD66',
  energy: '#FF8AC2',
  transparent: 'transparent',
};

export const categoryColors = {
  team_practice: '#00D4FF',
  idp: '#B69CFF',
  ball_skills: '#B8F04A',
  video_review: '#FF8AC2',
  pro_review: '#FFDD66',
  physical: '#FF8A65',
  reflection: '#8FB0FF',
};

/** Indexed by heatmap level, from no training to the most. */
export const heatmapColors = ['#1A2642', '#0E4D6E', '#0B7BA3', '#05A9D6', '#5CE6FF'];

export const gradients = {
  primary: [colors.accent, colors.accentDeep],
  background: [colors.backgroundTop, colors.background],
};

export const shadows = {
  accentGlow: '0 4px 18px rgba(0,212,255,0.30)',
  successGlow: '0 0 16px rgba(0,255,157,0.35)',
  overlay: '0 8px 28px rgba(0,0,0,0.55)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { field: 12, button: 14, card: 16, sheet: 28, round: 999 };

export const durations = { fast: 150, normal: 250, slow: 350 };

export const TOUCH_TARGET_SIZE = 44;

/** Text scale cap for display figures and for labels inside fixed grids (calendar, tab bar). */
export const COMPACT_FONT_SCALE = 1.3;

export const fonts = {
  display: 'BebasNeue_400Regular',
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  semibold: 'DMSans_600SemiBold',
  bold: 'DMSans_700Bold',
  label: 'SpaceMono_700Bold',
};

export const typography = {
  title: { fontFamily: fonts.display, fontSize: 40, letterSpacing: 0.5, color: colors.text },
  figure: { fontFamily: fonts.display, fontSize: 34, letterSpacing: 0.5, color: colors.text },
  figureSmall: { fontFamily: fonts.display, fontSize: 26, letterSpacing: 0.5, color: colors.text },
  heading: { fontFamily: fonts.semibold, fontSize: 22, color: colors.text },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 17, color: colors.text },
  body: { fontFamily: fonts.regular, fontSize: 16, color: colors.text },
  button: { fontFamily: fonts.bold, fontSize: 16, color: colors.text },
  secondary: { fontFamily: fonts.regular, fontSize: 14, color: colors.textSecondary },
  strong: { fontFamily: fonts.semibold, fontSize: 14, color: colors.text },
  caption: { fontFamily: fonts.medium, fontSize: 12, color: colors.textSecondary },
  label: {
    fontFamily: fonts.label,
    fontSize: 11,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
    color: colors.textMuted,
  },
};
