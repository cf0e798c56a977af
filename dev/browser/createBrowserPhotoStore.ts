import type { PhotoStore } from '@/services/device/photoStore';
import { createFakePhotoStore } from '@/dev/fakes/createFakePhotoStore';

async function readAsBase64(uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** The fake photo store, kept across reloads in the browser's Cache Storage. */
export async function createBrowserPhotoStore(): Promise<PhotoStore> {
  const cache = await caches.open('photos');
  const photoStore = createFakePhotoStore({
    readAsBase64,
    onWrite: (path, base64) => cache.put(path, new Response(base64)),
    onDelete: (path) => cache.delete(path),
  });
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) photoStore.files.set(new URL(request.url).pathname, await response.text());
  }
  return photoStore;
}
