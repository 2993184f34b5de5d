import type { SharedFile } from '../../src/platform/fileSharing';

/** Stands in for the share sheet by downloading the file. */
export function downloadFile({ name, text, mimeType }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
  link.download = name;
  link.click();
  return Promise.resolve();
}
