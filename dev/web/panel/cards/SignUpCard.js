import {useMutation} from '@tanstack/react-query';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';
import {backstage} from '../../backstage.js';
import Card from '../controls/Card.js';
import Field from '../controls/Field.js';
import Form from '../controls/Form.js';
import Outcome from '../controls/Outcome.js';

const SignUpCard = () => {
  const [mailedTo, setMailedTo] = useState(null);

  const mailCode = async email => {
    await backstage.post('/preview/sign-up', {email});
    setMailedTo(email);
    return 'Code sent. Copy it from the app.';
  };
  const confirm = async code => {
    await backstage.post('/preview/sign-up/confirm', {email: mailedTo, code});
    setMailedTo(null);
    return 'That is the code. You are signed up.';
  };
  const step = useMutation({
    mutationFn: ({email, code}) => (email ? mailCode(email) : confirm(code)),
  });

  return (
    <Card icon={UserPlus} title="Try a sign-up">
      <p className="hint">
        Real sites cannot reach a dev server. This form can.
      </p>
      <Form onSubmit={step.mutate}>
        <Field
          label="Email"
          name="email"
          type="email"
          placeholder="Paste the address"
        />
        <button className="button primary">Send code</button>
      </Form>
      <Form key={mailedTo} onSubmit={step.mutate}>
        <Field
          label="Code"
          name="code"
          inputMode="numeric"
          placeholder="6 digits"
          disabled={!mailedTo}
        />
        <button className="button primary" disabled={!mailedTo}>
          Sign up
        </button>
      </Form>
      <Outcome of={step} />
    </Card>
  );
};

export default SignUpCard;
