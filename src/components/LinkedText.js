import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {findLinks} from '@dewpost/rules';
import Txt from './Txt';

const LinkedText = ({text, onLink, ...type}) => {
  const links = findLinks(text);
  return (
    <Txt selectable {...type}>
      {links.flatMap(({url, start, end}, index) => [
        text.slice(links[index - 1]?.end ?? 0, start),
        <Txt
          key={start}
          role="link"
          tone="accent"
          onPress={() => onLink(url)}
          style={styles.link}
          {...type}>
          {text.slice(start, end)}
        </Txt>,
      ])}
      {text.slice(links[links.length - 1]?.end ?? 0)}
    </Txt>
  );
};

const styles = StyleSheet.create({link: {textDecorationLine: 'underline'}});

export default memo(LinkedText);
