import { execSync } from 'node:child_process';
import { findChromium } from './chromium.mjs';

if (!findChromium()) {
  const asRoot = process.getuid?.() === 0;
  execSync(
    asRoot ? 'apt-get update && apt-get install -y chromium' : 'npx playwright install chromium',
    { stdio: 'inherit' },
  );
}
