import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {useMutation, useQuery} from '@tanstack/react-query';
import {fetchPlans, purchase, restorePurchases} from '../services/Billing';
import {showFailure, showToast} from '../stores/ToastStore';

export const usePlans = () =>
  useQuery({queryKey: ['plans'], queryFn: fetchPlans});

/** Buys or restores, then returns the user to what they were doing. */
export const usePurchase = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const outcome = text => ({
    onError: showFailure,
    onSuccess: () => {
      showToast(text);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  const buying = useMutation({
    mutationFn: purchase,
    ...outcome(t('premium.welcome')),
  });
  const restoring = useMutation({
    mutationFn: restorePurchases,
    ...outcome(t('premium.restored')),
  });
  return {
    buy: buying.mutate,
    buying: buying.isPending,
    restore: restoring.mutate,
    restoring: restoring.isPending,
  };
};
