import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useColors, useScheme } from './themed.component';

export function useNavigationTheme(): Theme {
  const { ground, ink, rule, accent } = useColors();
  return {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: {
      background: ground,
      card: ground,
      text: ink,
      primary: ink,
      border: rule,
      notification: accent,
    },
  };
}
