import { request, type IncomingMessage } from 'node:http';
import { onTestFinished } from 'vitest';

/** Sends the headers and the first byte of a room scan, and never the rest of its body. */
export function startStalledUpload(serverUrl: string, token: string) {
  const upload = request(`${serverUrl}/ai/room-scan`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', 'Content-Length': 1000 },
  });
  upload.write('{');
  onTestFinished(() => void upload.destroy());

  return {
    /** The response, or the error when the connection closes without one. */
    outcome: new Promise<IncomingMessage | Error>((resolve) =>
      upload.on('response', resolve).on('error', resolve),
    ),
    closeConnection: () => upload.destroy(),
  };
}
