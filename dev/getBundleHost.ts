import { Platform, TurboModuleRegistry } from 'react-native';

type SourceCodeModule = { getConstants: () => { scriptURL: string } };

/** The host that served the running bundle. */
export function getBundleHost(): string {
  if (Platform.OS === 'web') return location.hostname;
  // Constants.expoConfig.hostUri comes from a manifest, which Expo Go requests and a debug build does not.
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return new URL(sourceCode.getConstants().scriptURL).hostname;
}
