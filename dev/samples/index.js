import {codeMail} from './codeMail.js';
import {confirmMail} from './confirmMail.js';
import {invoiceMail} from './invoiceMail.js';
import {newsletterMail} from './newsletterMail.js';

/** Each makes a Nodemailer message, or a promise of one, that lacks only `to`. */
export const samples = {
  code: codeMail,
  link: confirmMail,
  newsletter: newsletterMail,
  pdf: invoiceMail,
};
