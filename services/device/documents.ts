import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DocumentOutput } from '~/services/pdf/export-pdf';
import { buildPageStyle } from '~/services/pdf/paper';

export const documentOutput: DocumentOutput = {
  async printPdf(html, paper) {
    const { width, height, margin } = paper;
    // iOS takes its margins from the options and Android from the CSS page box. Giving both would double them.
    const layout =
      Platform.OS === 'ios'
        ? { html, margins: { top: margin, right: margin, bottom: margin, left: margin } }
        : { html: html + buildPageStyle(paper), textZoom: 100 };
    return (await printToFileAsync({ width, height, ...layout })).uri;
  },

  async sharePdf(uri, fileName) {
    const printedFile = new File(uri);
    const namedFile = new File(printedFile.parentDirectory, fileName);
    await printedFile.move(namedFile, { overwrite: true });
    // The receiving app may read the file after this resolves, so clearTemporaryFiles deletes it later.
    await shareAsync(namedFile.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: fileName,
    });
  },
};
