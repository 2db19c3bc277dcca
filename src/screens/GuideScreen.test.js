import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices } from '../../dev/fakes/services';
import { pressButton, pressControl, renderApp } from '../testing/renderApp';

async function renderGuide(services) {
  await renderApp(services);
  await pressButton(/^(Guide|使用指南)$/);
}

function getStepTitle() {
  return screen.getAllByRole('heading').at(-1).props.children;
}

async function readStepTitles(nextLabel) {
  const titles = [getStepTitle()];
  while (screen.queryByRole('button', { name: nextLabel })) {
    await pressButton(nextLabel);
    titles.push(getStepTitle());
  }
  return titles;
}

describe('Guide', () => {
  it('leads from sharing through the Inbox to saving', async () => {
    await renderGuide();

    expect(await readStepTitles('Next')).toEqual([
      'Share the image',
      'Choose Dateglean',
      'Import from the Inbox',
      'Check and save',
    ]);
  });

  it('shows every step in Chinese when Settings selects Chinese', async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton('Guide language, English');
    await pressControl('radio', '简体中文');
    await pressButton('Back');

    await pressButton('Guide');

    expect(await readStepTitles('下一步')).toEqual([
      '分享图片',
      '选择 Dateglean',
      '从收件箱导入',
      '核对并保存',
    ]);
  });

  it('defaults to the device language', async () => {
    const services = createFakeServices();
    services.locale.setDeviceLocale({ languageTag: 'zh-Hans-CN', languageCode: 'zh' });

    await renderGuide(services);

    expect(getStepTitle()).toBe('分享图片');
  });

  it('leaves the rest of the app in English after its switch selects Chinese', async () => {
    await renderGuide();

    await pressControl('radio', '中文');
    await pressButton('返回');

    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  it.each([
    ['Files', 'Share the PDF'],
    ['Mail', 'Share the attachment'],
    ['Browser', 'Share the page'],
  ])('opens the first step of the %s tab', async (tabName, expectedTitle) => {
    await renderGuide();
    await pressButton('Next');

    await pressControl('tab', tabName);

    expect(getStepTitle()).toBe(expectedTitle);
  });

  it('words the steps for the platform', async () => {
    await renderGuide();

    await pressControl('tab', 'Browser');

    const expectedText = Platform.select({ ios: /in Safari/, android: /in your browser, tap ⋮/ });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('closes from the last step', async () => {
    await renderGuide();
    await readStepTitles('Next');

    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Dateglean' })).toBeOnTheScreen();
  });
});
