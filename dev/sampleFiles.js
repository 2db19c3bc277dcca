/** Draws the sample sources. Each function resolves to the file's content in base64. */

import { PDFDocument } from '@cantoo/pdf-lib';

import { getWeekdayIndex } from '../src/domain/dates';
import { readBlobAsBase64 } from './browser/blobs';

const IMAGE_SIZE = 1200;
const MARGIN = 50;
const CELL_GAP = 10;
const COLUMN_WIDTH = 220;
const HEADER_HEIGHT = 110;
const ROW_HEIGHT = 330;
const LINE_HEIGHT = 40;
const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
const PAGE_COLOR = '#FCFAF2';
const TEXT_COLOR = '#3D4454';
const CELL_COLORS = ['#C7DBF7', '#CDE8DF', '#EEEBE0', '#DDD1F5', '#F8D9C2', '#FCE4EE'];

function drawCell(context, { x, y, height, lines, color, textColor = TEXT_COLOR }) {
  context.fillStyle = color;
  context.fillRect(x, y, COLUMN_WIDTH - CELL_GAP, height - CELL_GAP);
  context.fillStyle = textColor;
  lines.forEach((line, index) => {
    context.fillText(line, x + CELL_GAP, y + CELL_GAP + (index + 1) * LINE_HEIGHT);
  });
}

export async function drawTimetableImage(events) {
  const canvas = new OffscreenCanvas(IMAGE_SIZE, IMAGE_SIZE);
  const context = canvas.getContext('2d');
  const titles = [...new Set(events.map((event) => event.title))];
  context.font = '22px sans-serif';
  context.fillStyle = PAGE_COLOR;
  context.fillRect(0, 0, IMAGE_SIZE, IMAGE_SIZE);

  WEEKDAY_NAMES.forEach((weekdayName, weekdayIndex) => {
    const x = MARGIN + weekdayIndex * COLUMN_WIDTH;
    const header = { lines: [weekdayName], color: TEXT_COLOR, textColor: PAGE_COLOR };
    drawCell(context, { x, y: MARGIN, height: HEADER_HEIGHT, ...header });

    const dayEvents = events.filter((event) => getWeekdayIndex(event.date) === weekdayIndex);
    dayEvents.forEach(({ title, startTime, endTime, location }, rowIndex) => {
      drawCell(context, {
        x,
        y: MARGIN + HEADER_HEIGHT + rowIndex * ROW_HEIGHT,
        height: ROW_HEIGHT,
        lines: [title, `${startTime}–${endTime}`, location],
        color: CELL_COLORS[titles.indexOf(title) % CELL_COLORS.length],
      });
    });
  });
  return readBlobAsBase64(await canvas.convertToBlob());
}

export async function drawTextPdf(pageTexts) {
  const document = await PDFDocument.create();
  for (const pageText of pageTexts) {
    const page = document.addPage();
    page.drawText(pageText, { x: MARGIN, y: page.getHeight() - MARGIN, size: 14 });
  }
  // Saving in one tick needs no timer, so it also works under the fake timers of a test.
  return document.saveAsBase64({ objectsPerTick: Infinity });
}
