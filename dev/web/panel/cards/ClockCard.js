import {useMutation} from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import {backstage} from '../../backstage.js';
import {returnToApp} from '../../frame/appLife.js';
import ActionRow from '../controls/ActionRow.js';
import Card from '../controls/Card.js';
import Outcome from '../controls/Outcome.js';

const STEPS = [
  {
    days: 1,
    span: '1 day',
    label: 'Tomorrow',
    hint: 'Rechecks private domains.',
  },
  {days: 8, span: '8 days', label: 'Next week', hint: 'Outlasts a 7-day plan.'},
  {
    days: 31,
    span: '31 days',
    label: 'Next month',
    hint: 'Expires a free address.',
  },
];

const advance = async ({days, span}) => {
  await backstage.post('/dev/clock', {advance_days: days});
  await returnToApp();
  return `Moved ${span} ahead, and the due jobs have run.`;
};

const ClockCard = () => {
  const move = useMutation({mutationFn: advance});
  return (
    <Card icon={Clock} title="Server clock">
      {STEPS.map(step => (
        <ActionRow
          key={step.days}
          label={step.label}
          hint={step.hint}
          action={`+${step.span}`}
          onClick={() => move.mutate(step)}
        />
      ))}
      <Outcome of={move} />
    </Card>
  );
};

export default ClockCard;
