// A4 paper in the app's colours and type. Measures are in points.
import { createRequire } from 'node:module';

import PDFDocument from 'pdfkit';

export const page = { width: 595.28, left: 48, right: 547, lastLine: 760 };

export const colors = {
  deep: '#063B4D',
  onDeep: '#FFFFFF',
  mutedOnDeep: '#BBD8E2',
  ground: '#F0F5F6',
  line: '#DCE6E9',
  ink: '#0C2731',
  muted: '#4A626C',
};

const app = createRequire(new URL('../../../app/', import.meta.url));
const titillium = (weight: string) =>
  app.resolve(`@expo-google-fonts/titillium-web/${weight}/TitilliumWeb_${weight}.ttf`);

export interface Look {
  x?: number;
  width?: number;
  size?: number;
  color?: string;
  isStrong?: boolean;
  align?: 'right';
}

export type Paper = ReturnType<typeof createPaper>;

export function createPaper(title: string) {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    lang: 'it-IT',
    displayTitle: true,
    info: { Title: title },
  });
  pdf.registerFont('regular', titillium('400Regular'));
  pdf.registerFont('strong', titillium('600SemiBold'));

  return {
    pdf,

    /** One line of text, cut short where it does not fit. */
    write: (text: string, y: number, look: Look = {}) => {
      const { x = page.left, width = page.right - x, size = 10, color = colors.ink, align } = look;
      pdf
        .font(look.isStrong ? 'strong' : 'regular', size)
        .fillColor(color)
        .text(text, x, y, { width, align, height: 2 * size, ellipsis: true });
    },

    rule: (y: number, from = page.left) => {
      pdf.moveTo(from, y).lineTo(page.right, y).lineWidth(0.5).stroke(colors.line);
    },
  };
}
