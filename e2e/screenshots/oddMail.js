const file = (filename, kilobytes) => ({
  filename,
  content: Buffer.alloc(kilobytes * 1024),
});

/** Mail that the samples lack, as Nodemailer messages without `to`. */
export const ODD_MAIL = {
  plain: {
    subject: 'Trip confirmed',
    text: 'Coach 4, seat 61, by the window.\n\nYour train leaves from platform 2. Times can change, so look at https://northline.example/trips before you set off.\n\nHave a good journey,\nNorthline Rail',
  },
  crowded: {
    from: 'The International Society of Amateur Cloud Watchers <membership.renewals@notifications.cloudwatchers.example>',
    subject:
      'Action needed: confirm your membership before the spring meeting, and bring the papers attached',
    html: '<p>Your verification code is <b>48291375</b>.</p><p><a href="https://accounts.members.cloudwatchers.example/confirm?token=7f3a">Confirm your email</a></p><p><a href="clouds://meeting/spring">Meeting notes</a></p>',
    attachments: [
      file('Agenda for the spring meeting (final, revised).pdf', 1100),
      file('Lenticular.jpg', 340),
      file('Sightings.csv', 12),
      file('Photos.zip', 96),
    ],
  },
  blank: {from: '', raw: 'Date: Mon, 4 Jan 2027 09:41:00 +0000\r\n\r\n'},
  malformed: {
    raw: 'From: robot@legacy.example\r\nSubject: Nightly report\r\nContent-Type: multipart/mixed; boundary=lost\r\n\r\nAll 12 jobs have finished.\r\n',
  },
};
