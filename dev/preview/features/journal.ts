import { toByteArray } from 'base64-js';
import { openDatabase } from '@/db/open-database';
import type { Size } from '@/lib/geo/mercator';
import type { PickedPhoto, ViewCapturer } from '@/lib/interfaces/journal';
import { SHARE_FORMATS } from '@/lib/journal/share-formats';
import { DEMO_PHOTOS } from '../../demo/photos';
import { createDemoTravelogues } from '../../demo/travelogues';
import type { FakeDependencies } from '../../fakes/dependencies';
import type { PreviewSetup } from './setup';

const MAXIMUM_SIDE_PX = 1600;

export async function setUpJournal({ phone, scenario }: PreviewSetup): Promise<void> {
  phone.photoLibrary.pickPhotos = pickPhotos;
  phone.viewCapturer = { captureView };
  addPrintDialog(phone);
  if (scenario === 'newDemo') {
    await createDemoTravelogues(await openDatabase(await phone.openSqlDriver()), phone, name =>
      convertToJpeg(new Blob([DEMO_PHOTOS[name]()], { type: 'image/svg+xml' })),
    );
  }
}

function pickPhotos(maximumCount: number): Promise<PickedPhoto[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: maximumCount > 1 });
    input.onchange = input.oncancel = () => {
      const files = [...(input.files ?? [])].slice(0, maximumCount);
      resolve(files.map(file => ({ readJpeg: () => convertToJpeg(file) })));
    };
    input.click();
  });
}

const captureView: ViewCapturer['captureView'] = async (view, size) => {
  const { default: renderToCanvas } = await import('html2canvas-pro');
  // In the browser, a View's ref is its element.
  const element = view as unknown as HTMLElement;
  const scale = size.width / element.offsetWidth;
  return encodeJpeg(
    await renderToCanvas(element, { scale, logging: false, onclone: replaceSvgFonts }),
    size,
  );
};

/** Each SVG is drawn as a separate image, which cannot use the page's web fonts. */
function replaceSvgFonts(clone: Document): void {
  for (const text of clone.querySelectorAll<SVGElement>('svg text, svg tspan')) {
    text.style.setProperty('font-family', 'sans-serif', 'important');
  }
}

/** The fake "PDF" is HTML, so sharing it opens the print dialog, which can save a real one. */
function addPrintDialog({ shareSheet, fileSystem }: FakeDependencies): void {
  const { shareFile } = shareSheet;
  shareSheet.shareFile = async (path, mimeType) => {
    if (mimeType !== SHARE_FORMATS.pdf.mimeType) return shareFile(path, mimeType);
    const frame = document.createElement('iframe');
    frame.style.cssText = 'position: absolute; visibility: hidden';
    frame.srcdoc = await fileSystem.readText(path);
    frame.onload = () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    };
    document.body.append(frame);
  };
}

async function convertToJpeg(file: Blob): Promise<Uint8Array> {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  const scale = Math.min(1, MAXIMUM_SIDE_PX / Math.max(image.width, image.height));
  return encodeJpeg(image, { width: image.width * scale, height: image.height * scale });
}

function encodeJpeg(source: CanvasImageSource, { width, height }: Size): Uint8Array {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(source, 0, 0, width, height);
  return toByteArray(canvas.toDataURL('image/jpeg', 0.9).replace(/^.*,/, ''));
}
