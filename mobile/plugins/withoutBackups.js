const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

// The folders of expo-sqlite and of src/services/files/privateFiles.ts.
const EXCLUDE_FOLDERS = `    // Patient details stay out of iCloud and computer backups.
    for name in ["SQLite", "attachments"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0].appendingPathComponent(name)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }

`;

/** iOS backs up the documents folder, and neither expo-sqlite nor expo-file-system can opt a file out. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents)) throw new Error('withoutBackups found no didFinishLaunchingWithOptions to add to.');
    if (!contents.includes(EXCLUDE_FOLDERS)) mod.modResults.contents = contents.replace(LAUNCH, `$&${EXCLUDE_FOLDERS}`);
    return mod;
  });
