import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, test } from 'node:test';

const INPUTS = [
  'app.config.ts',
  'package.json',
  'react-native.config.js',
  'assets',
  'modules',
];
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

// Prebuild writes into its folder, so it gets a copy. It needs no phone SDK.
const copy = mkdtempSync(join(tmpdir(), 'aidbell-prebuild-'));
const read = path => readFileSync(join(copy, path), 'utf8');

function run(program, args, serverUrl = 'https://sos.example.org/app/') {
  return execFileSync(resolve('node_modules/.bin', program), args.split(' '), {
    cwd: copy,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      AIDBELL_SERVER_URL: serverUrl,
    },
  });
}

function permissions({ blocked }) {
  return read(MANIFEST)
    .match(/<uses-permission [^>]+>/g)
    .filter(tag => tag.includes('tools:node="remove"') === blocked)
    .map(tag => /android\.permission\.(\w+)/.exec(tag)[1])
    .sort();
}

before(() => {
  for (const path of INPUTS)
    cpSync(path, join(copy, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  run('expo', 'prebuild --no-install');
});
after(() => rmSync(copy, { recursive: true }));

test('both projects carry the sounds, as PCM under 30 seconds', () => {
  for (const name of ['alarm.wav', 'nudge.wav']) {
    const sound = readFileSync(`assets/sounds/${name}`);
    assert.equal(sound.readUInt16LE(20), 1);
    assert.ok(sound.length / sound.readUInt32LE(28) < 30);
    for (const folder of ['android/app/src/main/res/raw', 'ios/Aidbell']) {
      assert.ok(readFileSync(join(copy, folder, name)).equals(sound));
    }
    const project = read('ios/Aidbell.xcodeproj/project.pbxproj');
    assert.ok(project.includes(`${name} in Resources`));
  }
});

test('Android has the notification icon that the app names', () => {
  assert.ok(
    read('android/app/src/main/res/drawable-mdpi/notification_icon.png')
  );
});

test('the foreground service is of the type that never times out', () => {
  const [service] =
    /<service [^>]*notifee\.core\.ForegroundService.*?<\/service>/s.exec(
      read(MANIFEST)
    );
  assert.match(service, /foregroundServiceType="specialUse"/);
  assert.match(service, /PROPERTY_SPECIAL_USE_FGS_SUBTYPE/);
});

test('Android asks for what ringing needs, and blocks location, microphone and backup', () => {
  assert.deepEqual(permissions({ blocked: false }), [
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'USE_FULL_SCREEN_INTENT',
    'VIBRATE',
  ]);
  for (const name of [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'RECORD_AUDIO',
  ]) {
    assert.ok(permissions({ blocked: true }).includes(name), name);
  }
  assert.match(read(MANIFEST), /android:allowBackup="false"/);
});

test('iOS asks for nothing private and no background mode, and may pass Focus', () => {
  assert.doesNotMatch(
    read('ios/Aidbell/Info.plist'),
    /UsageDescription|UIBackgroundModes/
  );
  assert.match(read('ios/Aidbell/Aidbell.entitlements'), /time-sensitive/);
});

test('our native module is linked on Android, and one notification library on iOS', () => {
  const linked = args => run('expo-modules-autolinking', `${args} --json`);
  const android = linked('resolve --platform android');
  assert.match(android, /org\.aidbell\.wakefulness\.WakefulnessModule/);
  assert.match(android, /org\.aidbell\.wakefulness\.WakefulnessPackage/);
  assert.match(linked('react-native-config --platform android'), /notify-kit/);
  assert.doesNotMatch(
    linked('react-native-config --platform ios'),
    /notify-kit/
  );
});

test('the server address is tidied, and a wrong one is named', () => {
  const { extra } = JSON.parse(run('expo', 'config --json'));
  assert.equal(extra.serverUrl, 'https://sos.example.org');
  assert.throws(
    () => run('expo', 'config', 'sos.example.org'),
    /AIDBELL_SERVER_URL/
  );
});
