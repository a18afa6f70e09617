const light = {
  background: '#f5f5f5',
  card: '#ffffff',
  dialog: '#ffffff',
  input: '#f5f5f5',
  border: '#e0e0e0',
  outline: '#d0d4d9',
  scrim: 'rgba(0, 0, 0, 0.5)',

  // Inks: for text and icons, on any ground above or on their own tint.
  text: '#333333',
  secondary: '#666666',
  blue: '#1565c0',
  red: '#c62828',
  amber: '#9a5200',
  green: '#2a722e',

  blueTint: '#dcebfa',
  redTint: '#fdecea',
  amberTint: '#fff1db',
  greenTint: '#e6f4e7',

  // Fills: solid grounds that carry `onFill`.
  primary: '#1976d2',
  redFill: '#d32f2f',
  greenFill: '#2e7d32',
  onFill: '#ffffff',

  snackbar: '#323232',
  snackbarAction: '#90caf9',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  background: '#121212',
  card: '#1e1e1e',
  dialog: '#2c2c2c',
  input: '#383838',
  border: '#383838',
  outline: '#505050',
  scrim: 'rgba(0, 0, 0, 0.7)',

  text: '#e0e0e0',
  secondary: '#ababab',
  blue: '#7ab8f5',
  red: '#ff8a80',
  amber: '#ffb74d',
  green: '#81c784',

  blueTint: '#17324d',
  redTint: '#43211f',
  amberTint: '#3d2c12',
  greenTint: '#1d3320',

  snackbar: '#424242',
};

export const PALETTES = {light, dark};

export type Scheme = keyof typeof PALETTES;

export type Ink =
  'text' | 'secondary' | 'blue' | 'red' | 'amber' | 'green' | 'onFill';
