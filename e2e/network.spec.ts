import { expect, test } from '@/test/browser/fixtures';

test('makes no request beyond loading its own files', async ({ app, page, baseURL }) => {
  const requests: string[] = [];
  page.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  page.on('websocket', (socket) => requests.push(`WebSocket ${socket.url()}`));

  await app.launch({ lastPage: 'countdown' });
  await app.tapAndAnimate('countdown-target');
  await app.tapAndAnimate(app.getControl('button', 'Set'));
  await app.tap('countdown-start');
  await app.tapAndAnimate(app.getControl('button', 'Settings'));
  await app.tapAndAnimate(app.getControl('button', 'Done'));
  await app.tap('countdown-display');
  await app.advanceTime(60_000);

  await expect(app.locate('fullscreen-display')).toBeVisible();
  const ownFilePattern = new RegExp(
    `^GET ${baseURL}/(metadata\\.json|_expo/static/.+\\.js|assets/.+\\.ttf)?$`,
  );
  expect(requests.filter((request) => !ownFilePattern.test(request))).toEqual([]);
});
