import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { SAMPLE_RATE, synthesise } from '@/services/device/sounds';
import type { SoundName } from '@/services/device/sounds';
import { chromiumOptions } from './chromium';

/** A ringing bell with a pulse through it, on a square of 100. */
const MARK = `
  <mask id="pulse">
    <rect width="100" height="100" fill="#fff"/>
    <path d="M20 55h18l5-7l6 16l6-27l5 18h20" fill="none" stroke="#000"
      stroke-width="4.5" stroke-linejoin="round"/>
  </mask>
  <g fill="#fff">
    <circle cx="50" cy="15" r="5.5"/>
    <path mask="url(#pulse)" d="M50 17c-15 0-24 11-24 26v13c0 7-3 10-7 14
      c-3 3-1 7 3 7h56c4 0 6-4 3-7c-4-4-7-7-7-14v-13c0-15-9-26-24-26z"/>
    <path d="M40 81h20a10 10 0 0 1-20 0z"/>
  </g>
  <path d="M14 41a37 37 0 0 1 11-24M86 41a37 37 0 0 0-11-24" fill="none"
    stroke="#fff" stroke-width="5" stroke-linecap="round"/>`;

const GROUND = `
  <rect width="100" height="100" fill="#D32F2F"/>
  <path d="M0 72L100 52V100H0z" fill="#B71C1C"/>`;

interface Picture {
  path: string;
  pixels: number;
  /** The share of the square that the mark takes. */
  scale: number;
  /** The ground's corner radius in percent. Without one, it is transparent. */
  corner?: number;
}

const PICTURES: Picture[] = [
  { path: 'assets/icon.png', pixels: 1024, scale: 0.78, corner: 0 },
  { path: 'assets/adaptive-icon.png', pixels: 1024, scale: 0.54 },
  { path: 'assets/notification-icon.png', pixels: 96, scale: 1.1 },
  { path: 'assets/splash.png', pixels: 768, scale: 0.68, corner: 50 },
  { path: 'assets/favicon.png', pixels: 64, scale: 0.95, corner: 22 },
  { path: 'public/icon-192.png', pixels: 192, scale: 0.78, corner: 22 },
];

/** An iPhone's notification plays its sound once, so the alarm's file repeats. */
const REPEATS: [SoundName, number][] = [
  ['alarm', 5],
  ['nudge', 1],
  ['beat', 1],
];

function draw({ scale, corner }: Picture): string {
  return `<body style="margin:0">
    <svg viewBox="0 0 100 100" style="display:block;border-radius:${corner ?? 0}%">
      ${corner === undefined ? '' : GROUND}
      <g transform="scale(${scale})" transform-origin="50 50">${MARK}</g>
    </svg>`;
}

/** 16-bit mono PCM, which both phones accept as a notification sound. */
function toWav(samples: Float32Array, repeats: number): Buffer {
  const data = Buffer.alloc(samples.length * 2);
  samples.forEach((sample, index) =>
    data.writeInt16LE(Math.round(sample * 32767), index * 2)
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length * repeats, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length * repeats, 40);
  return Buffer.concat([header, ...Array<Buffer>(repeats).fill(data)]);
}

async function makeAssets(): Promise<void> {
  for (const [name, repeats] of REPEATS) {
    const wav = toWav(synthesise(name), repeats);
    await writeFile(`assets/sounds/${name}.wav`, wav);
  }
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const picture of PICTURES) {
    const { path, pixels } = picture;
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(draw(picture));
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void makeAssets();
