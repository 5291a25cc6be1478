import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMutation} from '@tanstack/react-query';
import {foldFeedback} from '@dewpost/rules';
import {APP_VERSION} from '../Config';
import {sendFeedback} from '../services/Device';
import {useForeground} from '../stores/ConnectionStore';
import {useDraft} from '../stores/DraftStore';
import {showToast} from '../stores/ToastStore';

/** The draft is stored on leaving the screen or the app, never per keystroke. */
export const useFeedback = onSent => {
  const {t} = useTranslation();
  const [text, setText] = useState(useDraft.getState().feedback);
  const keepDraft = useEffectEvent(() => useDraft.setState({feedback: text}));
  const foreground = useForeground();
  useEffect(() => () => keepDraft(), [foreground]);

  const {mutate, isPending, error, reset} = useMutation({
    mutationFn: withVersion =>
      sendFeedback({
        body: foldFeedback(text),
        app_version: withVersion ? APP_VERSION : undefined,
      }),
    onMutate: () => useDraft.setState({feedback: text}),
    onSuccess: () => {
      setText('');
      useDraft.setState({feedback: ''});
      showToast(t('feedback.sent'));
    },
  });

  const type = typed => {
    setText(typed);
    if (error) {
      reset();
    }
  };
  const send = withVersion => mutate(withVersion, {onSuccess: onSent});
  return {text, type, send, sending: isPending, error};
};
