import { execSync } from 'node:child_process';
import { LAUNCH_OPTIONS } from './chromium';

export default function installChromium() {
  if (!LAUNCH_OPTIONS.executablePath) execSync('playwright install chromium', { stdio: 'inherit' });
}
