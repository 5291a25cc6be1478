import {useEffect} from 'react';
import {useDomains} from '../hooks/useDomains';
import DomainDetail from '../sections/DomainDetail';

const DomainScreen = ({navigation, route}) => {
  const domain = useDomains({refetchOnMount: false}).data?.find(
    ({id}) => id === route.params.id,
  );
  const removed = !domain;
  useEffect(() => {
    if (removed) {
      navigation.popTo('Domains');
    }
  }, [removed, navigation]);
  return domain && <DomainDetail key={domain.id} domain={domain} />;
};

export default DomainScreen;
