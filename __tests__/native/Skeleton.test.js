import {fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import Skeleton from '../../src/native/Skeleton';

const SIZE = {width: 200, height: 16};

const shimmerOf = animated => {
  render(
    <Skeleton color="#DCE4E3" highlight="#F3F6F6" animated={animated}>
      <View style={SIZE} />
    </Skeleton>,
  );
  fireEvent(screen.root, 'layout', {nativeEvent: {layout: SIZE}});
  return screen.UNSAFE_queryByType(LinearGradient);
};

jest.useFakeTimers();

test('the shimmer has the highlight colour and fills the skeleton', () => {
  const {colors, style} = shimmerOf(true).props;
  expect(colors).toContain('#F3F6F6');
  expect(style).toMatchObject({position: 'absolute', top: 0, bottom: 0});
});

test('nothing shimmers when it is not animated', () => {
  expect(shimmerOf(false)).toBeNull();
});
