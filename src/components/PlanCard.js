import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../Tokens';
import ChoiceCard from './ChoiceCard';
import RadioMark from './RadioMark';
import Txt from './Txt';

const PlanCard = ({plan: {id, price}, checked, onChoose}) => {
  const {t} = useTranslation();
  return (
    <ChoiceCard
      checked={checked}
      onPress={() => onChoose(id)}
      style={[layout.padded, layout.tight]}>
      <View style={layout.spread}>
        <Txt font="semibold">{t(`premium.plan.${id}`)}</Txt>
        <RadioMark checked={checked} />
      </View>
      <View>
        <Txt size="title" numberOfLines={1} adjustsFontSizeToFit>
          {price}
        </Txt>
        <Txt size="secondary" tone="muted">
          {t(`premium.per.${id}`)}
        </Txt>
      </View>
    </ChoiceCard>
  );
};

export default memo(PlanCard);
