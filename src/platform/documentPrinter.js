import { generatePDF } from 'react-native-html-to-pdf';
import { COLORS } from '../constants/theme.js';
import { rethrowAs } from './adapterError.js';
import { toSafeFileName } from './files.js';
import { shareFile } from './shareFile.js';

// In points. Only iOS reads `padding`; Android takes the margin from the page's CSS.
const A4_PAGE = { width: 595, height: 842, padding: 40 };

export const documentPrinter = {
  async printDocument({ title, html }) {
    const { filePath } = await generatePDF({
      ...A4_PAGE,
      html,
      // Android rejects a name of under three characters, which a Chinese title can be.
      fileName: `EstateCrew-${toSafeFileName(title)}`,
      bgColor: COLORS.surface,
      shouldPrintBackgrounds: true,
    }).catch(rethrowAs('share_failed', 'generatePDF'));
    await shareFile(filePath, title);
  },
};
