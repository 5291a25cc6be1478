export const openDomains = async user => {
  await user.openTab('More');
  await user.press(/^Private domains/);
};

export const submitDomain = async (user, typed) => {
  await user.type('Domain name', typed);
  await user.press('Continue');
};

export const addDomain = async (user, typed) => {
  await openDomains(user);
  await user.press('Add Domain');
  await submitDomain(user, typed);
  await user.see('MX record');
};

export const leaveDomain = async user => {
  await user.press('Back');
  await user.find('heading', 'Private domains').waitFor();
  await user.press('Back');
  await user.openTab('Home');
};

export const seeInRecord = (user, type, words) =>
  user.app
    .getByTestId(`record-${type}`)
    .getByText(words, {exact: true})
    .waitFor();

/** Publishes one of the panel's sets of records for the phone's first domain. */
export const publish = async (user, records) => {
  await user.card('DNS').getByLabel('Records').selectOption(records);
  await user.pressOnPanel('DNS', 'Publish');
  await user.card('DNS').getByText(`Published “${records}”`).waitFor();
};

/** Plays the DNS provider's form: only what the Copy buttons give goes in. */
export const pasteRecords = async (user, api) => {
  const host = await user.copy('Copy MX Host');
  const exchange = await user.copy('Copy MX Value');
  const priority = Number(await user.copy('Copy MX Priority'));
  const token = await user.copy('Copy TXT Value');
  await api.put(`/dev/dns/${host}`, {
    mx: [{exchange, priority}],
    txt: [[token]],
  });
};

export const addVerifiedDomain = async (user, api, name) => {
  await addDomain(user, name);
  await pasteRecords(user, api);
  await user.press('Verify');
  await user.see('Ready for mail');
};
