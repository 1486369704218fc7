import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import type { BoardText, Part, Photo } from '@/domain/entities';
import { colors } from '@/theme/theme';

import type { ApiSession } from '../ApiSession';

const WIDTH = 1200;
const HEIGHT = 900;
const THUMBNAIL_WIDTH = 800;
const JPEG_QUALITY = 70;

GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  'Inter',
);

function drawSurface(context: SKRSContext2D, color: string, maxGrainRadius: number): void {
  context.fillStyle = color;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  for (let index = 0; index < 5000; index += 1) {
    context.fillStyle = index % 2 ? 'rgba(0, 0, 0, 0.1)' : 'rgba(255, 255, 255, 0.16)';
    context.beginPath();
    const grainRadius = 1 + Math.random() * maxGrainRadius;
    context.arc(Math.random() * WIDTH, Math.random() * HEIGHT, grainRadius, 0, 2 * Math.PI);
    context.fill();
  }
}

function drawJoints(context: SKRSContext2D, tileSize: number): void {
  context.fillStyle = 'rgba(0, 0, 0, 0.3)';
  for (let offset = tileSize / 3; offset < WIDTH; offset += tileSize) {
    context.fillRect(offset, 0, 5, HEIGHT);
    context.fillRect(0, offset, WIDTH, 5);
  }
}

/** Strokes the polyline `points` as a shaded cylinder. */
function drawPipe(context: SKRSContext2D, points: [number, number][], shades: string[]): void {
  context.lineJoin = 'round';
  shades.forEach((shade, index) => {
    context.strokeStyle = shade;
    context.lineWidth = 190 * (1 - index / shades.length);
    context.beginPath();
    points.forEach(([x, y]) => context.lineTo(x - index * 8, y - index * 8));
    context.stroke();
  });
}

function drawMaterial(context: SKRSContext2D, part: Part): void {
  if (part.materialCategory === 'sprayedCoating') {
    drawSurface(context, '#B3AD9C', 10);
    const beam: [number, number][] = [
      [-100, 400],
      [WIDTH + 100, 90],
    ];
    drawPipe(context, beam, ['#5E6876', '#7A8594', '#9AA5B3']);
  } else if (part.location === 'pipe') {
    drawSurface(context, '#8B8E91', 3);
    const elbow: [number, number][] = [
      [-100, 260],
      [380, 260],
      [470, 350],
      [470, HEIGHT + 100],
    ];
    drawPipe(context, elbow, ['#B8B2A0', '#D2CCBA', '#E2DDCD', '#EFEBDF']);
  } else if (part.location === 'floor') {
    drawSurface(context, '#8FA391', 5);
    drawJoints(context, 300);
  } else {
    drawSurface(context, '#DAD6CA', 3);
    drawJoints(context, part.location === 'ceiling' ? 420 : 1000);
  }
}

function drawBoard(context: SKRSContext2D, board: BoardText): void {
  const [left, top, width, rowHeight] = [630, 620, 540, 60];
  context.fillStyle = colors.board;
  context.fillRect(left, top, width, 4 * rowHeight + 12);
  context.font = '28px Inter';
  context.fillStyle = colors.textInverse;
  context.strokeStyle = 'rgba(255, 255, 255, 0.7)';
  context.lineWidth = 2;
  [board.project, board.part, board.date, board.surveyor].forEach((text, index) => {
    context.strokeRect(left + 6, top + 6 + index * rowHeight, width - 12, rowHeight);
    context.fillText(text, left + 22, top + 46 + index * rowHeight, width - 44);
  });
}

/** Draws the part's material, with the board if `boardText` is given, and stores it as a photo. */
export async function seedPhoto(
  api: ApiSession,
  part: Part,
  boardText?: BoardText,
): Promise<Photo> {
  const photo = createCanvas(WIDTH, HEIGHT);
  drawMaterial(photo.getContext('2d'), part);
  if (boardText) drawBoard(photo.getContext('2d'), boardText);
  const thumbnail = createCanvas(THUMBNAIL_WIDTH, (THUMBNAIL_WIDTH * HEIGHT) / WIDTH);
  thumbnail.getContext('2d').drawImage(photo, 0, 0, thumbnail.width, thumbnail.height);

  async function uploadCanvas(canvas: typeof photo): Promise<string> {
    const bytes = await canvas.encode('jpeg', JPEG_QUALITY);
    return api.uploadFile(part.projectId, { name: 'photo.jpg', mime: 'image/jpeg', bytes });
  }

  return api.createRecord('photo', {
    projectId: part.projectId,
    partId: part.id,
    fileKey: await uploadCanvas(photo),
    thumbnailFileKey: await uploadCanvas(thumbnail),
    boardShown: boardText !== undefined,
    boardText: boardText ?? { project: '', part: '', date: '', surveyor: '', free: '' },
    takenAt: part.surveyedAt ?? part.createdAt,
  });
}
