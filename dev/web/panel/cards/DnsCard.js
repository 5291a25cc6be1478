import {useMutation, useQuery} from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import {backstage} from '../../backstage.js';
import {phone} from '../../phone/state.js';
import {useStored} from '../../phone/useStored.js';
import Card from '../controls/Card.js';
import Field from '../controls/Field.js';
import Form from '../controls/Form.js';
import Outcome from '../controls/Outcome.js';
import {DNS_ANSWERS, rightRecords} from '../dnsAnswers.js';
import {useActiveAddress} from '../useActiveAddress.js';

const POLL_MS = 2000;

const useDomains = () => {
  const address = useActiveAddress();
  const appOpen = useStored(phone.appOpen);
  const connected = useStored(phone.connected);
  const {data} = useQuery({
    queryKey: ['domains', address?.address_id],
    queryFn: () =>
      backstage.get('/v1/domains', {
        headers: {
          Authorization: `Bearer ${address.address_id}.${address.secret}`,
        },
      }),
    // The call counts as use, which must not keep an idle address alive.
    enabled: Boolean(address) && appOpen && connected,
    refetchInterval: ({state}) => !state.error && POLL_MS,
  });
  return data?.domains ?? [];
};

const DnsCard = () => {
  const domains = useDomains();
  const publish = useMutation({
    mutationFn: async ({name, answer}) => {
      const records = rightRecords(
        domains.find(domain => domain.name === name),
      );
      await backstage.put(`/dev/dns/${name}`, DNS_ANSWERS[answer](records));
      return `Published “${answer}”. Tap Verify in the app.`;
    },
  });

  return (
    <Card icon={Globe} title="DNS">
      {domains.length === 0 ? (
        <p className="hint empty">
          Add a private domain in the app, under More. You can then publish
          right and wrong records for it here.
        </p>
      ) : (
        <>
          <Form onSubmit={publish.mutate}>
            <Field
              label="Domain"
              name="name"
              options={domains.map(({name}) => name)}
            />
            <Field
              label="Records"
              name="answer"
              options={Object.keys(DNS_ANSWERS)}
            />
            <button className="button primary">Publish</button>
          </Form>
          <Outcome of={publish} />
        </>
      )}
    </Card>
  );
};

export default DnsCard;
