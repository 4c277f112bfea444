const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// A development build leaves the start to its launcher, which picks the bundle.
const START_HOST = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
#endif`;

/**
 * Under the scene life cycle, React starts when a scene connects. None does when iOS starts a killed app for a fix, so
 * nothing would be recorded. This starts the JavaScript at every launch, and a scene then draws into the same host.
 * A prebuild fails if Expo's template no longer has the line that this goes before.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (appDelegate) => {
    appDelegate.modResults.contents = CodeGenerator.mergeContents({
      tag: 'react-host-at-launch',
      src: appDelegate.modResults.contents,
      newSrc: START_HOST,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegate;
  });
