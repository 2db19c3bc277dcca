/** Checks an image or a PDF against the limits, and stores it through the `files` service. */

import { AppError } from './errors';
import {
  BYTES_PER_MEGABYTE,
  MAX_IMAGE_BYTE_COUNT,
  MAX_PDF_BYTE_COUNT,
  MAX_PDF_PAGE_COUNT,
} from './limits';

const MAX_BYTE_COUNT_BY_KIND = { image: MAX_IMAGE_BYTE_COUNT, pdf: MAX_PDF_BYTE_COUNT };
const TENTHS_PER_UNIT = 10;

// Rounds up to one decimal, so that a file just over a limit is not shown as equal to it.
function toMegabytes(byteCount) {
  return Math.ceil((byteCount / BYTES_PER_MEGABYTE) * TENTHS_PER_UNIT) / TENTHS_PER_UNIT;
}

function validateByteCount(byteCount, kind) {
  const maxByteCount = MAX_BYTE_COUNT_BY_KIND[kind];
  if (byteCount > maxByteCount) {
    const message = `byteCount=${byteCount} exceeds maxByteCount=${maxByteCount}`;
    const details = {
      context: kind,
      megabytes: toMegabytes(byteCount),
      maxMegabytes: toMegabytes(maxByteCount),
    };
    throw new AppError('file_too_large', message, { details });
  }
}

function validatePageCount(pageCount) {
  if (pageCount !== null && pageCount > MAX_PDF_PAGE_COUNT) {
    const message = `pageCount=${pageCount} exceeds MAX_PDF_PAGE_COUNT=${MAX_PDF_PAGE_COUNT}`;
    const details = { context: 'counted', pageCount, maxPageCount: MAX_PDF_PAGE_COUNT };
    throw new AppError('too_many_pages', message, { details });
  }
}

/** Resolves to null if the page tree is encrypted or malformed; the server then decides. */
async function countPdfPages(base64) {
  // An inline require defers the evaluation of this large library from launch to the first PDF.
  const { ParseSpeeds, PDFDocument } = require('@cantoo/pdf-lib');
  try {
    // Without a `password` nothing is decrypted, which can take over a minute on Hermes.
    const document = await PDFDocument.load(base64, {
      ignoreEncryption: true,
      updateMetadata: false,
      parseSpeed: ParseSpeeds.Fast,
    });
    return document.getPageCount() || null;
  } catch {
    return null;
  }
}

/**
 * Copies the file to the sources directory and resolves to `addRecord({ fileName, pageCount })`.
 * If that rejects, the copy is deleted, because no record refers to it.
 */
export async function importSourceFile({ kind, uri }, files, addRecord) {
  validateByteCount(await files.getByteCount(uri), kind);
  const pageCount = kind === 'pdf' ? await countPdfPages(await files.readBase64(uri)) : null;
  validatePageCount(pageCount);

  const fileName = kind === 'pdf' ? await files.importPdf(uri) : await files.importImage(uri);
  try {
    return await addRecord({ fileName, pageCount });
  } catch (error) {
    await files.deleteSource(fileName);
    throw error;
  }
}
