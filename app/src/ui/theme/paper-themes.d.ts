// Paper's Babel plugin cannot find these two by name, and would bundle all of Paper for them.
declare module 'react-native-paper/lib/module/styles/themes' {
  export { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
}
