import { imageRoutes, layRow, showRoutes, tableRoutes, type Placement } from '@card-show/core';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { TestShow } from '../../apps/server/src/testing';

/** Rows A, B, C… across the plan. */
export function hallOf(rows: number, perRow: number): Placement[] {
  return Array.from({ length: rows }, (_, row) => {
    const y = 0.1 + (0.8 * row) / (rows - 1);
    return layRow(`${String.fromCharCode(65 + row)}1`, perRow, { x: 0.1, y }, { x: 0.9, y });
  }).flat();
}

export async function placeTables({ id, organizer }: TestShow, tables: Placement[]): Promise<void> {
  await organizer.call(tableRoutes.place, { params: { id }, body: { tables } });
}

export async function uploadPlan({ id, organizer }: TestShow, width = 1200): Promise<void> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}" viewBox="0 0 400 300">
    <rect width="400" height="300" fill="#fff"/>
    <path d="M180 292H8V8H392V292H220" fill="none" stroke="#8a94a6" stroke-width="3"/>
  </svg>`;
  const picture = await organizer.call(imageRoutes.upload, {
    file: await sharp(Buffer.from(drawing)).png().toBuffer(),
  });
  const settings = await organizer.call(showRoutes.read, { params: { id } });
  await organizer.call(showRoutes.update, { params: { id }, body: { ...settings, floorPlanId: picture.id } });
}

export const planOf = (page: Page) => page.getByRole('group', { name: 'Floor plan' });

export interface Touch {
  x: number;
  y: number;
}

/** Puts fingers down at the first step, moves them through the rest, and lifts them. */
export async function touch(page: Page, steps: Touch[][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [step, fingers] of steps.entries()) {
    const touchPoints = fingers.map((finger, id) => ({ ...finger, id }));
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Two fingers either side of `middle`, going from one distance to another. */
export const pinch = (middle: Touch, from: number, to: number, steps = 12): Touch[][] =>
  Array.from({ length: steps + 1 }, (_, step) => {
    const reach = (from + ((to - from) * step) / steps) / 2;
    return [-reach, reach].map((offset) => ({ x: middle.x + offset, y: middle.y }));
  });
