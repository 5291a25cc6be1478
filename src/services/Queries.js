import {notifyManager, QueryClient} from '@tanstack/react-query';

// The default scheduler is a timer, which leaves a submit button enabled for a second tap.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    // Our own failed calls are what tells us that we are offline.
    queries: {networkMode: 'always', retry: false},
    mutations: {networkMode: 'always'},
  },
});

export const keys = {
  inbox: addressId => ['inbox', addressId],
  opened: addressId => ['message', addressId],
  overview: ['overview'],
  sharedDomains: ['sharedDomains'],
  domains: ['domains'],
  entitlement: ['entitlement'],
  claim: ['claim'],
};

/** The kinds of query that are kept on the phone, to be shown offline. */
export const SAVED_KINDS = ['inbox', 'overview', 'sharedDomains'];

SAVED_KINDS.forEach(kind =>
  queryClient.setQueryDefaults([kind], {gcTime: Infinity}),
);

export const invalidate = queryKey => queryClient.invalidateQueries({queryKey});
