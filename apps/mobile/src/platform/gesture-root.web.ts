// The web's navigation needs no gesture library, which would add much to the first download.
export { View as GestureRoot } from 'react-native';
