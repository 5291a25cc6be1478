import {useTranslation} from 'react-i18next';
import {useMutation} from '@tanstack/react-query';
import {foldFeedback} from '@dewpost/rules';
import {APP_VERSION} from '../Config';
import {sendFeedback} from '../services/Device';
import {useDraft} from '../stores/DraftStore';
import {showToast} from '../stores/ToastStore';

const sendDraft = async withVersion => {
  const {feedback} = useDraft.getState();
  await sendFeedback({
    body: foldFeedback(feedback),
    app_version: withVersion ? APP_VERSION : undefined,
  });
  // What was typed meanwhile has not been sent.
  if (useDraft.getState().feedback === feedback) {
    useDraft.setState({feedback: ''});
  }
};

export const useFeedback = onSent => {
  const {t} = useTranslation();
  const text = useDraft(draft => draft.feedback);
  const {mutate, isPending, error, reset} = useMutation({
    mutationFn: sendDraft,
    onSuccess: () => showToast(t('feedback.sent')),
  });

  const type = feedback => {
    useDraft.setState({feedback});
    if (error) {
      reset();
    }
  };
  const send = withVersion => mutate(withVersion, {onSuccess: onSent});
  return {text, type, send, sending: isPending, error};
};
