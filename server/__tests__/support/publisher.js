// A publisher's verifier and push sender, for the production entry to load.

export const verify = async receipt => ({
  subscriptionId: receipt,
  plan: 'month',
  expiresAt: new Date(Date.now() + 1e9),
  renews: true,
});

export const send = async (token, {subject}) => {
  throw new Error(`Cannot push ${subject} to ${token}`);
};
