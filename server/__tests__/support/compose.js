import nodemailer from 'nodemailer';

const composer = nodemailer.createTransport({
  streamTransport: true,
  buffer: true,
  newline: 'windows',
});

/** The bytes of a mail, from Nodemailer's message fields. */
export const composeMail = async fields =>
  (
    await composer.sendMail({
      from: 'Acme <hello@acme.example>',
      subject: 'Hello',
      ...fields,
    })
  ).message;

/** A plain mail of exactly `size` bytes. */
export const mailOfSize = size => {
  const mail = Buffer.alloc(size, `${'x'.repeat(78)}\r\n`);
  mail.write('Subject: Large\r\n\r\n');
  mail.write('xx\r\n', size - 4);
  return mail;
};
