import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { buildSync } from 'esbuild';

rmSync('dist/server', { recursive: true, force: true });
buildSync({
  entryPoints: [
    'deploy/main.ts',
    'deploy/backups/backup.ts',
    'deploy/backups/copyWorker.ts',
    'deploy/backups/restore.ts',
  ],
  entryNames: '[name]',
  outdir: 'dist/server',
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
});

if (!process.argv.includes('--server-only')) {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform=web',
      '--output-dir=dist/web',
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
      },
    }
  );
}
