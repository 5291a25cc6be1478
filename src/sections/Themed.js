import {Platform, StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useMotionAllowed, usePalette} from '../hooks/useAppearance';
import {MotionContext, ThemeContext} from '../Theme';
import {layout} from '../Tokens';

const Themed = ({children}) => {
  const palette = usePalette();
  return (
    <ThemeContext value={palette}>
      <MotionContext value={useMotionAllowed()}>
        {/* iOS derives the bar style from the color scheme that `usePalette` sets. */}
        {Platform.OS === 'android' && (
          <StatusBar
            barStyle={palette.dark ? 'light-content' : 'dark-content'}
          />
        )}
        <GestureHandlerRootView
          style={[layout.fill, {backgroundColor: palette.background}]}>
          {children}
        </GestureHandlerRootView>
      </MotionContext>
    </ThemeContext>
  );
};

export default Themed;
