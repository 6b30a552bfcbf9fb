import { createTestDevice } from '@/dev/testing/createTestDevice';

async function createDeviceWithExportedFile() {
  const device = await createTestDevice();
  await device.services.fileExporter.shareText({
    fileName: 'a.txt',
    mimeType: 'text/plain',
    text: '',
  });
  return device;
}

test('the next launch deletes exported files', async () => {
  const device = await createDeviceWithExportedFile();

  const { services } = await device.restart();

  expect(services.fileExporter.getSharedFiles()).toEqual([]);
});

test('returning from the receiving app keeps the exported file', async () => {
  const { services, flush } = await createDeviceWithExportedFile();

  services.lifecycle.setState('background');
  services.lifecycle.setState('active');
  await flush();

  expect(services.fileExporter.getSharedFiles()).toHaveLength(1);
});
