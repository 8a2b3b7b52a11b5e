import { screen } from '@testing-library/react-native';
import type { NetworkInterface } from '../../src/services/LocalNetwork';
import { pressButton, renderApp, runAndSettle } from '../../test/renderApp';
import { finishUpload, reportUploadProgress } from '../../test/transferActions';

const VPN: NetworkInterface = { transport: 'vpn', ipv4Address: '10.8.0.2' };
const CELLULAR: NetworkInterface = { transport: 'cellular', ipv4Address: '100.64.0.7' };
const WIFI: NetworkInterface = { transport: 'wifi', ipv4Address: '192.168.1.23' };
const ADDRESS_PATTERN = /^http:\/\/192\.168\.1\.23:8080\/\d{6}$/;

async function openTransfer() {
  await pressButton('Import');
  await pressButton('Transfer over Wi-Fi');
}

async function renderTransfer(interfaces = [WIFI]) {
  const app = await renderApp();
  app.localNetwork.interfaces = interfaces;
  await openTransfer();
  return app;
}

async function renderReceivingUpload() {
  const app = await renderTransfer();
  await runAndSettle(() => reportUploadProgress(app, 'Book.m4b'));
  return app;
}

describe('the address', () => {
  test('is the Wi-Fi one if VPN and cellular are listed first', async () => {
    await renderTransfer([VPN, CELLULAR, WIFI]);

    expect(screen.getByLabelText(ADDRESS_PATTERN)).toBeVisible();
    expect(screen.getByText('Running')).toBeVisible();
  });

  test('is absent, like the server, without Wi-Fi', async () => {
    const app = await renderTransfer([VPN, CELLULAR]);

    expect(screen.getByText('Connect to Wi-Fi to transfer')).toBeVisible();
    expect(screen.queryByLabelText(/^http/)).toBeNull();
    expect(app.transferServer.options).toBeNull();
  });

  test('appears when Wi-Fi connects', async () => {
    const app = await renderTransfer([]);

    await runAndSettle(() => app.localNetwork.changeInterfaces([WIFI]));

    expect(screen.getByLabelText(ADDRESS_PATTERN)).toBeVisible();
  });

  test("has the server's own port and code", async () => {
    const app = await renderApp();
    app.transferServer.takenPorts.add(8080);
    jest.spyOn(app.secureRandom, 'generateUint32').mockReturnValue(482_916);

    await openTransfer();

    expect(screen.getByLabelText('http://192.168.1.23:49152/482916')).toBeVisible();
  });

  test('appears after Start again if the first start failed', async () => {
    const app = await renderApp();
    jest.spyOn(app.transferServer, 'start').mockRejectedValueOnce(new Error('EACCES'));
    await openTransfer();

    await pressButton('Start again');

    expect(screen.getByLabelText(ADDRESS_PATTERN)).toBeVisible();
  });
});

describe('uploads', () => {
  test('each show their progress', async () => {
    const app = await renderReceivingUpload();

    await runAndSettle(() => reportUploadProgress(app, 'Talk.mp3', 25_000_000));

    expect(screen.getByRole('progressbar', { name: 'Book.m4b' })).toHaveAccessibilityValue({
      now: 50,
    });
    expect(screen.getByRole('progressbar', { name: 'Talk.mp3' })).toHaveAccessibilityValue({
      now: 25,
    });
  });

  test('appear in Library when they finish', async () => {
    const app = await renderReceivingUpload();
    await runAndSettle(() => ['Book.m4b', 'Talk.mp3'].forEach(name => finishUpload(app, name)));

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Book,/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /^Talk,/ })).toBeVisible();
  });

  test('fail visibly on Stop', async () => {
    await renderReceivingUpload();

    await pressButton('Stop');

    expect(screen.getByText('Stopped before the file arrived')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start again' })).toBeVisible();
  });
});

describe('leaving', () => {
  test('stops the server without a question if no file is arriving', async () => {
    const app = await renderTransfer();

    await pressButton('Back');

    expect(screen.getByText('No audio yet')).toBeVisible();
    expect(app.transferServer.options).toBeNull();
  });

  test('can be cancelled while a file is arriving', async () => {
    await renderReceivingUpload();
    await pressButton('Back');

    await pressButton('Cancel');

    expect(screen.getByText('Running')).toBeVisible();
    expect(screen.getByRole('progressbar', { name: 'Book.m4b' })).toBeVisible();
  });

  test('stops the server once it is confirmed', async () => {
    const app = await renderReceivingUpload();
    await pressButton('Back');

    await pressButton('Stop and leave');

    expect(screen.getByText('No audio yet')).toBeVisible();
    expect(app.transferServer.options).toBeNull();
  });
});
