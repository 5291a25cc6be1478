import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useMutation} from '@tanstack/react-query';
import Row from '../components/Row';
import Spinner from '../components/Spinner';
import {eraseDevice} from '../services/Device';
import {askToConfirm} from '../stores/DialogStore';
import {showFailure} from '../stores/ToastStore';

const EraseRow = () => {
  const {t} = useTranslation();
  const {mutate, isPending} = useMutation({
    mutationFn: eraseDevice,
    onError: showFailure,
  });
  const erase = async () => {
    if (
      await askToConfirm({
        title: t('erase.title'),
        body: t('erase.body'),
        label: t('erase.confirm'),
      })
    ) {
      mutate();
    }
  };
  return (
    <Row
      icon="trash"
      tone="danger"
      title={t('erase.action')}
      disabled={isPending}
      onPress={erase}>
      {isPending && <Spinner />}
    </Row>
  );
};

export default memo(EraseRow);
