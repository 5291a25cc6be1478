import {memo, useMemo} from 'react';
import {FlatList} from 'react-native';
import {layout} from '../Tokens';
import Card from './Card';
import LinkedText from './LinkedText';

// Megabytes in one native text view freeze a phone. A piece ends at a line's
// end where it can, else at a space.
const PIECE = /[^]{1,4000}(?:\n|$)|[^]{1,4000}\s|[^]{1,4000}/gu;

const split = text =>
  (text.replace(/\r\n?/g, '\n').trim().match(PIECE) ?? []).map(piece =>
    piece.replace(/\n$/, ''),
  );

const PlainText = ({text, ...props}) => (
  <Card style={layout.fill}>
    <FlatList
      tabIndex={0}
      data={useMemo(() => split(text), [text])}
      renderItem={({item}) => <LinkedText text={item} {...props} />}
      initialNumToRender={2}
      // Android cannot select text in a list that detaches its views.
      removeClippedSubviews={false}
      contentContainerStyle={layout.padded}
    />
  </Card>
);

export default memo(PlainText);
