import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { withBlankBacks } from '@/core';

export interface Printer {
  print(html: string, fileName: string): Promise<void>;
  /** Absent in a browser, whose print dialog saves the PDF itself. */
  share?(html: string, fileName: string): Promise<void>;
}

// In points. Without these, expo-print makes US Letter.
const A4 = { width: 595, height: 842 };
const IOS_CANCELLED = 'ERR_PRINT_INCOMPLETE';

async function writePdf(html: string, fileName: string): Promise<string> {
  const pdf = new File((await printToFileAsync({ html, ...A4, textZoom: 100 })).uri);
  const named = new File(Paths.cache, fileName);
  await pdf.move(named, { overwrite: true });
  return named.uri;
}

export const printer: Printer = {
  async print(html, fileName) {
    // On iOS expo-print always asks for both sides, which would put one child's report behind another's.
    const uri = await writePdf(Platform.OS === 'ios' ? withBlankBacks(html) : html, fileName);
    await printAsync({ uri }).catch((error: { code?: string }) => {
      if (error.code !== IOS_CANCELLED) throw error;
    });
  },
  share: async (html, fileName) =>
    shareAsync(await writePdf(html, fileName), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    }),
};

/** A URL by which a printed page can load one of the app's fonts, offline too. */
export async function printableFontUrl(uri: string): Promise<string> {
  return `data:font/ttf;base64,${await new File(uri).base64()}`;
}
