import { join } from 'node:path';

import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

import { ROOT } from '../lib/paths';

const eslint = new ESLint({ cwd: ROOT });

async function rulesBrokenBy(file, code) {
  const [result] = await eslint.lintText(code, { filePath: join(ROOT, file) });
  return result.messages.map(({ ruleId }) => ruleId);
}

const SCREEN = 'mobile/src/components/Sample.tsx';
const DIRECTION = 'import/no-restricted-paths';
const IMPORTS = '@typescript-eslint/no-restricted-imports';
const RAW_VALUE = 'no-restricted-syntax';

test.each([
  ['a raw colour', SCREEN, "export const style = { color: '#2E3191' };", RAW_VALUE],
  ['a named colour', SCREEN, "export const style = { backgroundColor: 'white' };", RAW_VALUE],
  ['a raw size', SCREEN, 'export const style = { paddingTop: 12 };', RAW_VALUE],
  ['a raw size in a property', SCREEN, 'export const icon = <svg width={22} />;', RAW_VALUE],
  ['the schemas in the app', SCREEN, "import '@home-nursing/domain/schemas';", IMPORTS],
  ['React Navigation', SCREEN, "import '@react-navigation/native';", IMPORTS],
  ['the app in the server', 'server/src/sample.ts', "import '../../mobile/src/logging/log';", DIRECTION],
  ['the server in the app', SCREEN, "import '../../../server/package.json';", DIRECTION],
  ['the app in the domain', 'domain/src/sample.ts', "import '../../mobile/src/logging/log';", DIRECTION],
  ['a cycle', 'domain/src/money.ts', "export { LIMITS } from './index';", 'import/no-cycle'],
  ['no return type', SCREEN, 'export function one() { return 1; }', '@typescript-eslint/explicit-function-return-type'],
  [
    'a control that a screen reader cannot name',
    SCREEN,
    "import { Pressable } from 'react-native';\nexport const control = <Pressable />;",
    'react-native-a11y/has-valid-accessibility-descriptors',
  ],
])('lint refuses %s', async (_name, file, code, rule) => {
  expect(await rulesBrokenBy(file, code)).toContain(rule);
});

test.each([
  [
    'raw values in the design system',
    'mobile/src/design-system/sample.ts',
    "export const a = { color: '#fff', gap: 4 };",
  ],
  ['zero and flex', SCREEN, "export const style = { top: 0, flex: 1, width: '100%' };"],
  ['the server in a test', 'mobile/src/__tests__/sample.test.ts', "import '../../../server/package.json';"],
])('lint allows %s', async (_name, file, code) => {
  expect(await rulesBrokenBy(file, code)).toEqual([]);
});
