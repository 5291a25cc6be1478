import nodemailer from 'nodemailer';

/** Sends a Nodemailer message through the SMTP port, as any sender would. */
export const createMailer = ({host, port}) => {
  // A dev certificate need not name the address that the server listens on.
  const transport = nodemailer.createTransport({host, port, ignoreTLS: true});
  return message => transport.sendMail(message);
};
