import { unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { Image } from 'react-native-compressor';
import { generatePDF } from 'react-native-html-to-pdf';
import { launchImageLibrary } from 'react-native-image-picker';
import { captureRef } from 'react-native-view-shot';
import { createPdfPrinter } from '@/adapters/journal/pdf-printer';
import { photoLibrary } from '@/adapters/journal/photo-library';
import { viewCapturer } from '@/adapters/journal/view-capturer';
import { MINUTE_MS } from '@/lib/time/durations';
import { createFakeClock } from '../../dev/fakes/clock';
import { flushPromises } from '../support/phone';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  unlink: jest.fn(async () => {}),
}));
jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn(async () => 'AQID') } }));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/tmp/out.pdf', base64: 'AQID' })),
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'AQID') }));

const PAGE = { width: 595, height: 842, margin: 44 };

beforeEach(() => jest.clearAllMocks());

async function readPickedPhoto(uri) {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri }] });
  const [photo] = await photoLibrary.pickPhotos(1);
  return photo.readJpeg();
}

describe('photo library', () => {
  it('has no photos after a cancellation', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await photoLibrary.pickPhotos(1)).toEqual([]);
  });

  it('rejects when the picker resolves with an error code', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'No activity' });

    await expect(photoLibrary.pickPhotos(1)).rejects.toThrow('No activity');
  });

  it('decodes the line-wrapped base64 that Android returns', async () => {
    Image.compress.mockResolvedValueOnce('AQID\nBAUG\n');

    expect(await readPickedPhoto('file:///cache/a.jpg')).toEqual(Uint8Array.of(1, 2, 3, 4, 5, 6));
  });

  it('passes only file URIs to the compressor', async () => {
    await expect(readPickedPhoto('ph://asset')).rejects.toThrow('not a file URI');

    expect(Image.compress).not.toHaveBeenCalled();
  });

  it('deletes the temporary copy', async () => {
    await readPickedPhoto('file:///cache/a.jpg');

    expect(unlink).toHaveBeenCalledWith('/cache/a.jpg');
  });

  it('does not delete an original on Android', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');

    await readPickedPhoto('file:///storage/DCIM/a.jpg');

    platform.restore();
    expect(unlink).not.toHaveBeenCalled();
  });
});

describe('view capturer', () => {
  it('gives the size in pixels, which iOS would otherwise read as points', async () => {
    await viewCapturer.captureView({}, { width: 720, height: 4096 });

    expect(captureRef.mock.lastCall[1]).toMatchObject({ width: 720, height: 4096, sizeUnit: 'px' });
  });
});

describe('PDF printer', () => {
  function startStalledPrint() {
    const clock = createFakeClock(0, 'UTC');
    const printer = createPdfPrinter(clock);
    generatePDF.mockReturnValueOnce(new Promise(() => {}));
    return { clock, printer, printing: printer.printHtml('<p>', PAGE) };
  }

  it('returns the bytes and deletes the temporary file', async () => {
    const bytes = await createPdfPrinter(createFakeClock(0, 'UTC')).printHtml('<p>', PAGE);

    expect(bytes).toEqual(Uint8Array.of(1, 2, 3));
    expect(unlink).toHaveBeenCalledWith('/tmp/out.pdf');
  });

  it('does not start a conversion while another is pending', async () => {
    const { printer } = startStalledPrint();

    void printer.printHtml('<p>', PAGE);
    await flushPromises();

    expect(generatePDF).toHaveBeenCalledTimes(1);
  });

  it('times out when the library never replies', async () => {
    const { clock, printing } = startStalledPrint();
    await flushPromises();

    clock.advance(MINUTE_MS);

    await expect(printing).rejects.toThrow('timed out');
  });
});
