import { classifySharedText, getSharedFileKind } from './shareKinds';

it.each([
  ['https://example.org/agenda?day=1#am', 'link'],
  ['HTTP://example.cn/课表.pdf', 'link'],
  ['Agenda: https://example.org', 'text'],
  ['https://example.org\nMonday 9:00', 'text'],
  ['https://example.cn/a，周一9点开会', 'text'],
  ['mailto:office@example.org', 'text'],
])('classifies %j as %s', (text, expectedKind) => {
  expect(classifySharedText(text).kind).toBe(expectedKind);
});

it.each([
  ['application/pdf', null, 'pdf'],
  ['application/octet-stream', 'Rota.PDF', 'pdf'],
  ['image/png', 'Screenshot', 'image'],
  ['application/octet-stream', 'IMG_1.HEIC', 'image'],
  ['video/mp4', 'Clip.mp4', 'unsupported'],
  [null, null, 'unsupported'],
])('classifies mimeType=%s and fileName=%s as %s', (mimeType, fileName, expectedKind) => {
  expect(getSharedFileKind({ mimeType, fileName })).toBe(expectedKind);
});
