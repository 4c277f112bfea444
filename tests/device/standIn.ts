/** Puts stand-ins in the place of Expo's native modules, by name. Call it before their JavaScript is loaded. */
export function standIn(modules: Record<string, object | null>) {
  const core = jest.requireMock('expo-modules-core');
  for (const name of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const requireOther = core[name];
    core[name] = (moduleName: string) => (moduleName in modules ? modules[moduleName] : requireOther(moduleName));
  }
}

export function nativeModule<T extends object>(members: T) {
  return Object.assign(new globalThis.expo.NativeModule(), { __expo_module_name__: 'Fake' }, members);
}
