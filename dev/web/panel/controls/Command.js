import {useMutation} from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';

const Command = ({text}) => {
  const copy = useMutation({
    mutationFn: line => navigator.clipboard.writeText(line),
  });
  const Icon = copy.isSuccess && copy.variables === text ? Check : Copy;
  return (
    <div className="command">
      <code>{text}</code>
      <button aria-label="Copy the command" onClick={() => copy.mutate(text)}>
        <Icon size={16} aria-hidden />
      </button>
    </div>
  );
};

export default Command;
