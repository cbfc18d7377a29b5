import type { OutgoingFile, PickedFile } from '../types';

const TIDY_UP_AFTER = 60_000;
const PRINT_FRAME = 'print-frame';

export function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      if (!file) return resolve(null);
      resolve({
        name: file.name,
        size: file.size,
        read: async () => new Uint8Array(await file.arrayBuffer()),
      });
    };
    input.click();
  });
}

export async function saveFile(file: OutgoingFile): Promise<void> {
  const { name, mimeType, content } = file;
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), TIDY_UP_AFTER);
}

export function printHtml(html: string): Promise<void> {
  document.getElementById(PRINT_FRAME)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  // Some browsers print nothing from a frame that is not laid out.
  Object.assign(frame.style, { position: 'fixed', visibility: 'hidden' });
  frame.srcdoc = html;
  return new Promise(resolve => {
    frame.onload = () => {
      frame.contentWindow?.addEventListener('afterprint', () =>
        setTimeout(() => frame.remove(), TIDY_UP_AFTER)
      );
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}
