declare module '*.ttf' {
  /** An address in a browser. */
  const asset: number | string;
  export default asset;
}

declare module 'react-native-paper/lib/module/styles/themes' {
  export { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
}
