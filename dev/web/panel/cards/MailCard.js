import {useMutation, useQuery} from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import Send from 'lucide-react-native/icons/send';
import {backstage} from '../../backstage.js';
import Card from '../controls/Card.js';
import Command from '../controls/Command.js';
import Outcome from '../controls/Outcome.js';
import {useActiveAddress} from '../useActiveAddress.js';

const SAMPLES = [
  {name: 'code', label: 'Sign-in code', Icon: KeyRound},
  {name: 'link', label: 'Confirm link', Icon: Link},
  {name: 'newsletter', label: 'Newsletter', Icon: Image},
  {name: 'pdf', label: '1 MB PDF', Icon: FileText},
];

const MailCard = () => {
  const to = useActiveAddress()?.email;
  const {data: smtp} = useQuery({
    queryKey: ['smtp'],
    queryFn: () => backstage.get('/preview/smtp'),
  });
  const send = useMutation({
    mutationFn: async name => {
      const {subject} = await backstage.post(`/preview/samples/${name}`, {to});
      return `Delivered “${subject}”.`;
    },
  });
  const recipient = (
    <p className="hint recipient">
      {to ? (
        <>
          to <code>{to}</code>
        </>
      ) : (
        'The app has no address yet'
      )}
    </p>
  );

  return (
    <Card icon={Send} title="Send a mail" aside={recipient} className="wide">
      <div className="samples">
        {SAMPLES.map(({name, label, Icon}) => (
          <button
            key={name}
            className="button"
            disabled={!to}
            onClick={() => send.mutate(name)}>
            <Icon size={22} aria-hidden />
            {label}
          </button>
        ))}
      </div>
      <Outcome of={send}>
        {send.isPending
          ? 'Sending…'
          : 'Each goes through the real SMTP port, as mail from your terminal does:'}
      </Outcome>
      {smtp && (
        <Command
          text={`swaks --server ${smtp.host} --port ${smtp.port} --to ${to ?? 'ADDRESS'}`}
        />
      )}
    </Card>
  );
};

export default MailCard;
