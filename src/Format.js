// By file name, so that every bundler gives the locales this same copy.
import moment from 'moment/moment.js';
import 'moment/locale/de.js';
import 'moment/locale/es.js';
import 'moment/locale/fr.js';
import i18n from './I18n';

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;

const daysAgo = (at, now) =>
  moment(now).startOf('day').diff(moment(at).startOf('day'), 'days');

const dayName = (at, now) => {
  const days = daysAgo(at, now);
  if (days === 0) {
    return i18n.t('time.today');
  }
  return days === 1
    ? i18n.t('time.yesterday')
    : new Date(at).toLocaleDateString(i18n.language, {
        day: 'numeric',
        month: 'short',
        year: moment(at).isSame(now, 'year') ? undefined : 'numeric',
      });
};

/** "now", "4 min", "2 h", "Yesterday" or "3 Jan". */
export const formatAge = (at, now) => {
  const minutes = moment(now).diff(at, 'minutes');
  if (minutes < 1) {
    return i18n.t('time.now');
  }
  if (minutes < 60) {
    return i18n.t('time.minutes', {minutes});
  }
  return daysAgo(at, now) === 0
    ? i18n.t('time.hours', {hours: Math.floor(minutes / 60)})
    : dayName(at, now);
};

export const formatDayAndTime = at =>
  i18n.t('time.dayAndTime', {
    day: dayName(at, Date.now()),
    time: new Date(at).toLocaleTimeString(i18n.language, {
      hour: 'numeric',
      minute: '2-digit',
    }),
  });

export const formatDate = at =>
  new Date(at).toLocaleDateString(i18n.language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });

// A server clock ahead of the phone's must not read "in a minute".
export const formatAgo = (at, now) =>
  moment.min(moment(at), moment(now)).locale(i18n.resolvedLanguage).from(now);

export const formatSize = bytes => {
  if (bytes >= 1000 * KILOBYTE) {
    return i18n.t('size.megabytes', {
      size: (bytes / MEGABYTE).toLocaleString(i18n.language, {
        minimumFractionDigits: 1,
        maximumFractionDigits: 1,
      }),
    });
  }
  return bytes >= KILOBYTE
    ? i18n.t('size.kilobytes', {size: Math.round(bytes / KILOBYTE)})
    : i18n.t('size.bytes', {size: bytes});
};

export const senderOf = message =>
  message.from_name || message.from || i18n.t('message.noSender');

export const subjectOf = message =>
  message.subject || i18n.t('message.noSubject');

/** What happened and what to do, for any failure. */
export const describeFailure = ({code, reason}) =>
  i18n.t([`error.${code}`, 'error.unknown'], {context: reason});
