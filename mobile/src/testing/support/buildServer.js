const { execSync } = require('node:child_process');

module.exports = ({ rootDir }) =>
  void execSync('npm run --silent build -- server', { cwd: `${rootDir}/..`, stdio: 'inherit' });
