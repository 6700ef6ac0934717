import {dirname, relative} from 'node:path/posix';
import {Linter} from 'eslint';
import config from '../../eslint.config';
import {exists, pathTo, ROOT} from './project';

const linter = new Linter({cwd: ROOT});

function isRefused(code, file) {
  const messages = linter.verify(code, config, pathTo(file));
  expect(messages.filter(({fatal}) => fatal)).toEqual([]);
  return messages.some(({ruleId}) => ruleId.includes('no-restricted-'));
}

describe('bans', () => {
  test.each([
    'fetch(address);',
    'const send = fetch;',
    'new XMLHttpRequest();',
    'new WebSocket(address);',
    'new EventSource(address);',
    'navigator.sendBeacon(address);',
    'globalThis.fetch(address);',
    'global["fetch"](address);',
    'const {WebSocket: Socket} = window;',
    '(self as Browser).fetch(address);',
    'import {Linking as Links} from "react-native";',
    'import * as Native from "react-native";',
    'import Links from "react-native/Libraries/Linking/Linking";',
    'require("react-native").Linking.openURL(address);',
    '<Image source={{uri: "https://example.invalid/a.png"}} />;',
    '<Image src={`https://${host}/a.png`} />;',
  ])('the network: %s', code => {
    expect(isRefused(code, 'screens/New.tsx')).toBe(true);
  });

  test.each([
    'list.toSorted();',
    'Object.groupBy(list, keyOf);',
    'Map.groupBy(list, keyOf);',
    'structuredClone(list);',
    'new TextDecoder();',
    'crypto.randomUUID();',
    'new Intl.Segmenter();',
    'new Intl.RelativeTimeFormat();',
    'new Intl.PluralRules();',
  ])('what Hermes lacks: %s', code => {
    expect(isRefused(code, 'rules/new.ts')).toBe(true);
  });

  test.each([
    '[...list].sort();',
    'new Intl.DateTimeFormat();',
    'import {View} from "react-native";',
    'const widthOf = window => window.width;',
  ])('leave alone: %s', code => {
    expect(isRefused(code, 'screens/New.tsx')).toBe(false);
  });

  test.each([
    ['index.js', true],
    ['App.tsx', true],
    ['components/New.tsx', true],
    ['services/device/new.ts', true],
    ['rules/new.ts', true],
    ['utils/log.ts', true],
    ['config/new.ts', true],
    ['dev/new.ts', false],
    ['scripts/new.ts', false],
  ])('apply to %s: %s', (file, refused) => {
    expect(isRefused('fetch(address);', file)).toBe(refused);
    expect(isRefused('import {Linking} from "react-native";', file)).toBe(
      refused,
    );
  });
});

describe('imports', () => {
  function mayImport(file, target) {
    // The rule says nothing of an import that it cannot resolve.
    expect(exists(target)).toBe(true);
    const path = relative(dirname(file), target).replace(/\.\w+$/, '');
    return !isRefused(`import './${path}';`, file);
  }

  test.each([
    ['screens/New.tsx', 'App.tsx'],
    ['components/New.tsx', 'screens/routes.ts'],
    ['components/New.tsx', 'services/types.ts'],
    ['services/new.ts', 'components/Text.tsx'],
    ['rules/new.ts', 'services/types.ts'],
    ['utils/new.ts', 'rules/records.ts'],
    ['config/new.ts', 'rules/records.ts'],
    ['App.tsx', 'services/device/speech.ts'],
    ['screens/New.tsx', 'services/device/speech.ts'],
    ['services/new.ts', 'services/device/speech.ts'],
    ['services/family/new.ts', 'services/device/speech.ts'],
    ['dev/new.ts', 'services/device/speech.ts'],
    ['index.js', 'dev/BrowserDatePicker.tsx'],
    ['screens/New.tsx', 'test/release/project.js'],
    ['rules/new.ts', 'scripts/icons.ts'],
  ])('%s may not import %s', (file, target) => {
    expect(mayImport(file, target)).toBe(false);
  });

  test.each([
    ['index.js', 'services/device/speech.ts'],
    ['services/device/new.ts', 'services/device/speech.ts'],
    ['screens/New.tsx', 'services/types.ts'],
    ['components/New.tsx', 'rules/records.ts'],
    ['rules/new.ts', 'utils/day.ts'],
  ])('%s may import %s', (file, target) => {
    expect(mayImport(file, target)).toBe(true);
  });

  test('rules may not import React', () => {
    expect(isRefused('import {useMemo} from "react";', 'rules/new.ts')).toBe(
      true,
    );
  });
});
