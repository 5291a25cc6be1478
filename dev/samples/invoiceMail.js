import {drawInvoice} from './invoicePdf.js';
import {
  SERIF,
  button,
  facts,
  footnote,
  heading,
  page,
  paragraph,
  preheader,
  wordmark,
} from './layout.js';

const SHOP = 'Paper & Pine';
const BROWN = '#6f4423';
const LEAD = 'Thanks for your order. The invoice is attached.';
const LINK = 'https://paperandpine.example/orders/track';
const LINES = {
  'Green Hills print': '$38.00',
  'Oak frame': '$24.00',
  Shipping: 'Free',
  Total: '$62.00',
};

export const invoiceMail = async () => ({
  from: {name: SHOP, address: 'orders@paperandpine.example'},
  subject: 'Your invoice',
  text: `${LEAD}\n\nTrack your parcel: ${LINK}\n`,
  html: page(
    preheader(LEAD),
    wordmark('Paper &amp; Pine', BROWN, SERIF),
    heading('Thanks for your order'),
    paragraph(
      'Your print leaves the workshop <strong>tomorrow</strong>. The invoice is attached.',
    ),
    facts(LINES),
    button('Track your parcel', LINK, BROWN),
    footnote('Changed your mind? Returns are <em>free</em> for a month.'),
  ),
  attachments: [
    {
      filename: 'Invoice.pdf',
      content: await drawInvoice({shop: SHOP, color: BROWN, lines: LINES}),
    },
  ],
});
