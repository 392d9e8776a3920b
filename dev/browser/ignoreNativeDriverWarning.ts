const WARNING_PREFIX = 'Animated: `useNativeDriver` is not supported';

/**
 * Paper's snackbar and progress bar request the native animation driver, which a browser
 * lacks, and `LogBox.ignoreLogs` does nothing in react-native-web.
 */
export function ignoreNativeDriverWarning(): void {
  const logWarning = console.warn;
  console.warn = (...values: unknown[]): void => {
    if (!String(values[0]).startsWith(WARNING_PREFIX)) {
      logWarning(...values);
    }
  };
}
