import type { PickResult } from '@app/services/photoServices';

import { encodeDataUri } from './dataUri';

/** Smaller than on a phone, so that queued photos fit in `sessionStorage`. */
const MAX_EDGE_PX = 1280;

/** The preview's camera and gallery: the browser's file chooser. */
export async function chooseImageFile(): Promise<PickResult> {
  const file = await openFileChooser();
  if (!file) return { status: 'cancelled' };
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) return { status: 'failed', failure: 'unreadable' };

  const scale = Math.min(
    1,
    MAX_EDGE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  const uri = encodeDataUri(new Uint8Array(await blob.arrayBuffer()));
  return {
    status: 'picked',
    image: { uri, sizeBytes: blob.size, pixelCount: width * height },
  };
}

function openFileChooser(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}
