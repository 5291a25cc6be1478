import {useCallback, useMemo, useState} from 'react';
import {useQuery} from '@tanstack/react-query';
import {
  ErrorCode,
  foldDomain,
  foldLocalPart,
  localPartProblem,
  splitEmail,
} from '@dewpost/rules';
import {fetchSharedDomains} from '../services/Domains';
import {keys} from '../services/Queries';
import {activeAddress} from '../stores/AddressStore';
import {useIsPremium} from '../stores/EntitlementStore';
import {useDomains} from './useDomains';

const useDomainChoices = () => {
  const {
    data: shared,
    error,
    refetch,
  } = useQuery({queryKey: keys.sharedDomains, queryFn: fetchSharedDomains});
  const isPremium = useIsPremium();
  const own = useDomains({enabled: isPremium}).data;
  const names = useMemo(() => {
    const verified = (own ?? []).filter(
      ({status}) => isPremium && status === 'verified',
    );
    return shared ? [...verified.map(({name}) => name), ...shared] : [];
  }, [shared, own, isPremium]);
  return {names, shared, error, retry: refetch};
};

export const useAddressForm = firstDomain => {
  const domains = useDomainChoices();
  const [text, setText] = useState('');
  const [picked, setPicked] = useState(
    firstDomain ?? splitEmail(activeAddress().email).domain,
  );
  const [refusal, setRefusal] = useState(null);

  // A whole address, pasted or typed, fills both fields.
  const type = typed => {
    const {localPart, domain} = splitEmail(typed);
    const known =
      domain && domains.names.find(name => name === foldDomain(domain));
    setText(known ? localPart.trim() : typed);
    setPicked(known || picked);
    setRefusal(null);
  };
  const pick = useCallback(name => {
    setPicked(name);
    setRefusal(null);
  }, []);

  const domain = domains.names.includes(picked) ? picked : domains.names[0];
  const name = foldLocalPart(text);
  const reason = name.includes('@')
    ? 'has_domain'
    : localPartProblem(name, {
        shared: domains.shared?.includes(domain) ?? true,
      });
  const problem =
    name && reason ? {code: ErrorCode.INVALID_LOCAL_PART, reason} : refusal;

  return {
    domains,
    text,
    name,
    domain,
    problem,
    valid: !reason && !refusal,
    type,
    pick,
    refuse: setRefusal,
  };
};
