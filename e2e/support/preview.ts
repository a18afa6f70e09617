import assert from 'node:assert/strict';
import {after, before, type TestContext} from 'node:test';
import type {Browser, Page} from 'playwright-core';
import type {Language} from '../../src/types/settings';
import {launchChromium} from './chromium';
import {type Seed, seededImage, storeImage} from './seed';
import {serveBuild, type Site} from './server';

const TIME_ZONE = 'Asia/Seoul';
// Seeds run in this process, and must agree with the page on what today is.
process.env.TZ = TIME_ZONE;

const LOCALES: Record<Language, string> = {en: 'en-US', ko: 'ko-KR'};

interface PreviewOptions {
  /** Seoul time. The clock runs on from it; jump with `page.clock.fastForward`. */
  now?: string;
  language?: Language;
  scheme?: 'light' | 'dark';
  viewport?: {width: number; height: number};
  /** Fills the database through the app's own services, before the page opens. */
  seed?: Seed;
  /** A database file to start from, instead of a seed. */
  image?: Buffer;
}

let browser: Browser;
let site: Site;

before(async () => {
  site = await serveBuild();
  browser = await launchChromium();
});

after(async () => {
  await site?.close();
  await browser?.close();
});

/**
 * Opens the preview on a touch phone with storage of its own. The test fails
 * if the page throws, logs an error or asks anything of another host.
 */
export async function openPreview(
  test: TestContext,
  {
    now = '2026-03-10T08:00',
    language = 'en',
    scheme = 'light',
    viewport = {width: 390, height: 844},
    seed,
    image,
  }: PreviewOptions = {},
): Promise<Page> {
  const time = new Date(now).getTime();
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: LOCALES[language],
    timezoneId: TIME_ZONE,
    colorScheme: scheme,
  });

  const faults: string[] = [];
  context.on('weberror', fault => faults.push(String(fault.error().stack)));
  context.on('console', message => {
    if (message.type() === 'error') {
      faults.push(message.text());
    }
  });
  await context.route(
    url => !url.href.startsWith(site.url),
    route => {
      faults.push(`Outside request: ${route.request().url()}`);
      return route.abort();
    },
  );
  test.after(async () => {
    await context.close();
    assert.deepEqual(faults, []);
  });

  const page = await context.newPage();
  const database = seed ? await seededImage(seed, time, language) : image;
  if (database) {
    // A page of the same origin, without the app.
    await page.goto(`${site.url}favicon.svg`);
    await storeImage(page, database);
  }
  await context.clock.install({time});
  await page.goto(site.url);
  return page;
}

export async function say(page: Page, text: string): Promise<void> {
  await page.getByTestId('chat-input').fill(text);
  await page.getByTestId('chat-send').tap();
}
