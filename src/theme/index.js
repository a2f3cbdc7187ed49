export { columnStyle, contentStyle, opacities, radii, sizes, spacing } from './sizes';
export { ThemeProvider, useTheme } from './ThemeContext';
