import {existsSync} from 'node:fs';
import path from 'node:path';
import {type Browser, chromium} from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Uses the browser that `CHROMIUM` names, or else the first one on the PATH. */
export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(folder => NAMES.map(name => path.join(folder, name)))
      .find(file => existsSync(file));
  if (!executablePath) {
    throw new Error('Install Chromium, or set CHROMIUM to its path.');
  }
  return chromium.launch({executablePath});
}
