export type ColorScheme = 'light' | 'dark';

/** The same in both schemes. */
const brandColors = {
  brand: '#00C896',
  neon: '#EBFF00',
  /** Text on `brand` and `neon`. White on teal has a contrast of only 2.2. */
  onBrand: '#121212',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

const lightColors = {
  ...brandColors,
  background: '#F5F7FA',
  card: '#FFFFFF',
  muted: '#F0F3F6',
  border: '#E2E7EA',
  disabled: '#E2E7EA',
  /** The surface of the quota banner and toasts, whose content uses the dark scheme. */
  statusCard: '#121212',
  text: '#121212',
  textSecondary: '#57606F',
  brandText: '#007A5C',
  brandTint: '#DDF8EF',
  success: '#00A37A',
  error: '#C92A20',
  errorTint: '#FDECEA',
  warning: '#A85A00',
  warningTint: '#FFF6E6',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...brandColors,
  background: '#121212',
  card: '#262626',
  muted: '#333333',
  border: '#3D3D3D',
  disabled: '#1C1C1C',
  statusCard: '#2E2E2E',
  text: '#FFFFFF',
  textSecondary: '#B4BCC6',
  brandText: '#5FE8C2',
  brandTint: '#0F352B',
  success: '#00C896',
  error: '#FF9187',
  errorTint: '#3F1B18',
  warning: '#FFB85C',
  warningTint: '#3A2A12',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

interface Gradient {
  colors: readonly [string, string];
  /** The scheme that is legible on this gradient. */
  scheme: ColorScheme;
}

/** The last three are the recipe slots. */
export const gradients = {
  brand: { colors: ['#1FDDAA', '#00C896'], scheme: 'light' },
  quickest: { colors: ['#5FE8C2', '#00C896'], scheme: 'light' },
  filling: { colors: ['#FFE2A8', '#FFB85C'], scheme: 'light' },
  surprise: { colors: ['#1A211F', '#1B4036'], scheme: 'dark' },
} satisfies Record<string, Gradient>;

export type GradientName = keyof typeof gradients;
