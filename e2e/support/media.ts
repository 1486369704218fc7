import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect, type Locator } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Project } from '@/domain/entities';

import type { Credentials, FileContent } from '../../dev/server/ApiSession';
import type { Device } from './Device';

const VIDEO_HAS_ENOUGH_DATA = 4;

export type Rgb = [number, number, number];

export interface DecodedImage {
  width: number;
  height: number;
  getPixel(x: number, y: number): Rgb;
}

export async function decodeImage(bytes: Buffer): Promise<DecodedImage> {
  const image = await loadImage(bytes);
  const { width, height } = image;
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  return {
    width,
    height,
    getPixel(x, y) {
      const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
      return [...data.subarray(offset, offset + 3)] as Rgb;
    },
  };
}

/** Picks `files` in the Drawings tab, which opens the import screen. */
export async function pickDrawings(
  device: Device,
  t: TFunction,
  files: string[] | FileContent[],
): Promise<void> {
  await device.pickFiles(() => device.getButton(t('drawings.importAction')).click(), files);
}

/** Imports all `pageCount` pages of `files` from the Drawings tab, with the proposed names. */
export async function importDrawings(
  device: Device,
  t: TFunction,
  files: string[] | FileContent[],
  pageCount: number,
): Promise<void> {
  await pickDrawings(device, t, files);
  await device.getButton(t('drawings.import.submit', { count: pageCount })).click();
  await expect(device.getText(t('drawings.import.done', { count: pageCount }))).toBeVisible({
    timeout: 90_000,
  });
}

export async function pressShutter(device: Device, t: TFunction): Promise<void> {
  // In a browser, expo-camera reports ready before its video has a frame to capture.
  await expect(device.page.locator('video')).toHaveJSProperty('readyState', VIDEO_HAS_ENOUGH_DATA);
  await device.getButton(t('camera.shutter')).click();
}

/** Opens the camera from the open part, saves one photo and returns to the part. */
export async function takePhoto(device: Device, t: TFunction): Promise<void> {
  await device.getButton(t('camera.photoTile')).click();
  await pressShutter(device, t);
  await savePhoto(device, t);
  await device.getButton(t('action.close')).click();
}

/** Saves the shot that is under review. */
export async function savePhoto(device: Device, t: TFunction): Promise<void> {
  await expect(device.page.getByRole('img', { name: t('camera.preview') })).toBeVisible();
  await device.getButton(t('action.save')).click();
  await expect(device.getButton(t('camera.pickFromLibrary'))).toBeVisible();
}

/** Signs in and opens the survey of part 1. */
export async function openFirstPart(
  device: Device,
  t: TFunction,
  account: Credentials,
  project: Project,
): Promise<void> {
  await device.signIn(account);
  await device.openProject(project.name, t('projectTab.Survey'));
  await openPart(device, t, 1);
}

export async function openPart({ page }: Device, t: TFunction, partNumber: number): Promise<void> {
  await page.getByRole('button', { name: `${t('survey.partNumber', { partNumber })},` }).click();
}

export function getPhotoTile(
  device: Device,
  t: TFunction,
  status: 'pending' | 'uploaded',
): Locator {
  return device.getButton(
    t('camera.photoLabel', { photoNumber: 1, status: t(`camera.upload.${status}`) }),
  );
}
