const brandColors = {
  accent: '#FFD700',
  onAccent: '#1E2B4F',
  headerControl: '#41547A',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#D5DEF0',
  // Signatures and QR codes are dark on white in both themes.
  paper: '#FFFFFF',
  ink: '#1E2B4F',
  inkSecondary: '#566482',
  scrim: 'rgba(9, 14, 28, 0.6)',
  backdrop: '#090E1C',
};

const lightColors = {
  ...brandColors,
  background: '#F4F6FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EBEFF6',
  text: '#1E2B4F',
  textSecondary: '#566482',
  border: '#E5EAF2',
  inputBorder: '#8592AD',
  primary: '#2C3D5B',
  onPrimary: '#FFFFFF',
  primarySoft: '#E0E7F4',
  header: '#2C3D5B',
  success: '#17693F',
  successSoft: '#E1F4E9',
  danger: '#B3261E',
  dangerSoft: '#FDE9E7',
  warning: '#7A5200',
  warningSoft: '#FFF2CC',
};

const darkColors = {
  ...brandColors,
  background: '#111A2E',
  surface: '#1C2740',
  surfaceMuted: '#283654',
  text: '#F1F4FA',
  textSecondary: '#A9B5CE',
  border: '#283654',
  inputBorder: '#6F7FA0',
  primary: '#C9D7F5',
  onPrimary: '#111A2E',
  primarySoft: '#2E3E60',
  header: '#22304D',
  success: '#7FDCA8',
  successSoft: '#173B2C',
  danger: '#FFB4AB',
  dangerSoft: '#4A1F1C',
  warning: '#FFD876',
  warningSoft: '#43350F',
};

const metrics = {
  spacing: {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32},
  radii: {input: 12, button: 14, card: 20, header: 32, pill: 999},
  touchTarget: 44,
  pressedOpacity: 0.7,
  disabledOpacity: 0.45,
  typography: {
    display: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
    title: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
    heading: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
    body: {fontSize: 16, lineHeight: 23},
    bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
    label: {fontSize: 14, lineHeight: 19, fontWeight: '600'},
    secondary: {fontSize: 13.5, lineHeight: 19},
    caption: {fontSize: 12, lineHeight: 16},
    captionStrong: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
    code: {fontSize: 26, lineHeight: 34, fontWeight: '700', letterSpacing: 4},
  },
};

function createTheme(scheme, colors, shadows) {
  const tones = {
    neutral: {color: 'textSecondary', backgroundColor: colors.surfaceMuted},
    success: {color: 'success', backgroundColor: colors.successSoft},
    danger: {color: 'danger', backgroundColor: colors.dangerSoft},
    warning: {color: 'warning', backgroundColor: colors.warningSoft},
  };
  return {...metrics, scheme, colors, shadows, tones};
}

export const themes = {
  light: createTheme('light', lightColors, {
    card: '0 2px 8px rgba(30, 43, 79, 0.06)',
    floating: '0 6px 20px rgba(30, 43, 79, 0.2)',
  }),
  dark: createTheme('dark', darkColors, {
    card: '0 2px 8px rgba(0, 0, 0, 0.12)',
    floating: '0 6px 20px rgba(0, 0, 0, 0.45)',
  }),
};
