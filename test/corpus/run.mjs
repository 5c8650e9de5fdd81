import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const [folder, ...filters] = process.argv.slice(2);
if (!folder) {
  console.error('Name the folder of real documents: npm run test:corpus -- DIR');
  process.exit(2);
}

const playwright = createRequire(import.meta.url).resolve('@playwright/test/cli');
const { status } = spawnSync(
  process.execPath,
  [playwright, 'test', '--project=corpus', ...filters],
  {
    stdio: 'inherit',
    env: { ...process.env, CORPUS: folder },
  },
);
process.exit(status ?? 1);
