import { execFileSync } from 'node:child_process';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { manifest } = config._internal.modResults.android.manifest;

it('leaves no Android permission', () => {
  expect(manifest['uses-permission'].filter((permission) => permission.$['tools:node'] !== 'remove')).toEqual(
    [],
  );
});

it('turns Android backup off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('asks for no iOS permission', () => {
  expect(Object.keys(config.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});
