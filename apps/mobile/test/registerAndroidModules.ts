// jest-expo lacks these Android-only native modules, without which their libraries cannot load.
Object.assign(globalThis.expo.modules, {
  ExpoIntentLauncher: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {},
});
