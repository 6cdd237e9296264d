import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { View, useColorScheme, type ViewProps } from 'react-native';
import { PALETTES, type Scheme } from './palette';

const SchemeContext = createContext<Scheme | null>(null);

export function useScheme(): Scheme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return useContext(SchemeContext) ?? system;
}

/** The palette as values, for what takes no class: SVG, icons, navigation. */
export const useColors = () => PALETTES[useScheme()];

/** Gives the colour classes inside it their values: the system's scheme unless one is named. */
export function Themed({ scheme, style, ...view }: ViewProps & { scheme?: Scheme }) {
  const inherited = useScheme();
  const chosen = scheme ?? inherited;
  return (
    <SchemeContext value={chosen}>
      <View {...view} style={[vars(PALETTES[chosen]), style]} />
    </SchemeContext>
  );
}
