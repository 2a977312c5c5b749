import type { Printer } from './index';

let frame: HTMLIFrameElement | undefined;

// In a browser expo-print prints the whole app, so the paper is given a frame of its own.
export const printer: Printer = {
  async print(html) {
    frame?.remove();
    const page = (frame = document.createElement('iframe'));
    page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    page.srcdoc = html;
    await new Promise((loaded) => {
      page.onload = loaded;
      document.body.append(page);
    });
    await Promise.all([...page.contentDocument!.fonts].map((font) => font.load()));
    page.contentWindow!.print();
  },
};

export async function printableFontUrl(uri: string): Promise<string> {
  const font = await fetch(uri, { cache: 'force-cache' });
  return URL.createObjectURL(await font.blob());
}
