import { vars } from 'nativewind';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { Appearance, View, type ViewProps } from 'react-native';
import { PALETTES, type Scheme } from './palette';

const SchemeContext = createContext<Scheme>('light');

const VARIABLES = {
  light: vars(PALETTES.light),
  dark: vars(PALETTES.dark),
  pearl: vars(PALETTES.pearl),
};

function watchAppearance(onChange: () => void) {
  const watching = Appearance.addChangeListener(onChange);
  return () => watching.remove();
}

/** The web's `useColorScheme` subscribes afresh at every render, and can miss a change meanwhile. */
export const useSystemScheme = () =>
  useSyncExternalStore(watchAppearance, () =>
    Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
  );

export const useScheme = () => useContext(SchemeContext);

/** The palette as values, for what takes no class: SVG, icons, navigation. */
export const useColors = () => PALETTES[useScheme()];

/** Gives the colour classes inside it their values: the scheme around it, unless one is named. */
export function Themed({ scheme, style, ...view }: ViewProps & { scheme?: Scheme }) {
  const inherited = useScheme();
  const chosen = scheme ?? inherited;
  return (
    <SchemeContext value={chosen}>
      <View {...view} style={[VARIABLES[chosen], style]} />
    </SchemeContext>
  );
}
