import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {SCENES, drawLandscape} from './landscape.js';

const MARGIN = 64;

// Uncompressed, at three bytes a pixel, this picture brings the file to 1 MB.
const PRINT = {width: 750, height: 466, deflateLevel: 0};

export const drawInvoice = ({shop, color, lines}) => {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    info: {Title: 'Invoice', Author: shop},
  });
  pdf.font('Times-Bold', 30).fillColor(color).text(shop);
  pdf
    .font('Helvetica', 13)
    .fillColor('#22262a')
    .text('Invoice, paid in full')
    .moveDown(2);
  pdf
    .image(drawLandscape(SCENES.forest, PRINT), {
      width: pdf.page.width - 2 * MARGIN,
    })
    .moveDown(2);
  pdf.table({
    data: Object.entries(lines),
    defaultStyle: {
      border: [0, 0, 0.5, 0],
      borderColor: '#c9cdd1',
      padding: [10, 0],
    },
    columnStyles: [{}, {align: {x: 'right'}}],
  });
  pdf.end();
  return buffer(pdf);
};
