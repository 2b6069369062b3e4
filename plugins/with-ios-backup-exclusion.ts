import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const EXCLUSION_SOURCE = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

/**
 * Excludes the Documents directory, which holds the databases and media, from iCloud and computer backups. iOS has
 * only a run-time flag for this, and no Expo module sets it.
 */
const withIosBackupExclusion: ConfigPlugin = (expoConfig) =>
  withAppDelegate(expoConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: config.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return config;
  });

export default withIosBackupExclusion;
