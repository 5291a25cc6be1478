const OTHER_MX = 'mx.elsewhere.example';

/**
 * What the panel can publish for a domain. Each gets the right
 * records, `{name, mx, token}`, and gives the body of `PUT /dev/dns/{name}`.
 */
export const DNS_ANSWERS = {
  'Both records, correct': ({mx, token}) => ({mx: [mx], txt: [[token]]}),
  'MX only': ({mx}) => ({mx: [mx]}),
  'TXT only': ({token}) => ({txt: [[token]]}),
  'Zone appended to the MX target': ({name, mx, token}) => ({
    mx: [{...mx, exchange: `${mx.exchange}.${name}`}],
    txt: [[token]],
  }),
  'Another MX has priority': ({mx, token}) => ({
    mx: [mx, {exchange: OTHER_MX, priority: 1}],
    txt: [[token]],
  }),
  'An old token': ({mx, token}) => ({
    mx: [mx],
    txt: [[token.replace(/[^=]+$/, random => [...random].reverse().join(''))]],
  }),
  'Mail goes elsewhere': () => ({
    mx: [{exchange: OTHER_MX, priority: 10}],
    txt: [['v=spf1 mx -all']],
  }),
  'No records': () => ({}),
  'Name server fails (SERVFAIL)': () => ({error: 'ESERVFAIL'}),
};

/** The right records of a domain as `GET /v1/domains` lists it. */
export const rightRecords = ({name, records}) => {
  const record = wanted => records.find(({type}) => type === wanted);
  const {value: exchange, priority} = record('MX');
  return {name, mx: {exchange, priority}, token: record('TXT').value};
};
