import axios from 'axios';

const NO_ANSWER =
  'The dev server did not answer. Is npm run dev still running?';

/** The panel's line to the servers. It sends no cookie, so no cut reaches it. */
export const backstage = axios.create({
  adapter: 'fetch',
  withCredentials: false,
});

backstage.interceptors.response.use(
  ({data}) => data,
  cause => {
    throw new Error(cause.response?.data?.message ?? NO_ANSWER, {cause});
  },
);
