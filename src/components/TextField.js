import {memo, useState} from 'react';
import {Platform, StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from '../Theme';
import {FONT, layout, MAX_TEXT_SCALE, RADIUS, SIZE, SPACE} from '../Tokens';
import Card from './Card';
import FieldNote from './FieldNote';
import Icon from './Icon';
import Label from './Label';
import Txt from './Txt';

// Android paints a selection in exactly this colour, where iOS thins it.
const SELECTION_ALPHA = Platform.select({android: '55', default: ''});

const TextField = ({label, hint, error, valid, counter, ...input}) => {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const calmEdge = focused || valid ? 'accent' : 'border';
  return (
    <View style={[layout.tight, input.multiline && styles.stretchy]}>
      <View style={layout.spread}>
        <Label>{label}</Label>
        {counter && (
          <Txt size="caption" tone="muted">
            {counter}
          </Txt>
        )}
      </View>
      <Card
        edge={error ? 'danger' : calmEdge}
        style={[layout.row, styles.box, input.multiline && styles.proseBox]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={theme.muted}
          cursorColor={theme.accent}
          selectionColor={theme.accent + SELECTION_ALPHA}
          selectionHandleColor={theme.accent}
          keyboardAppearance={theme.dark ? 'dark' : 'light'}
          style={[
            styles.input,
            input.multiline ? styles.prose : styles.name,
            {color: theme.text},
          ]}
          {...input}
        />
        {valid && <Icon name="circleCheck" tone="success" />}
      </Card>
      <FieldNote hint={hint} error={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  box: {borderWidth: 2, borderRadius: RADIUS.button, paddingRight: SPACE.lg},
  // Prose takes the spare height, and gives it up to the keyboard.
  stretchy: {flexGrow: 1, maxHeight: 320},
  proseBox: {flexGrow: 1, height: 88, alignItems: 'stretch'},
  // The box's own border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    paddingLeft: SPACE.lg,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  name: {minHeight: SIZE.button, fontFamily: FONT.mono, fontSize: 18},
  prose: {
    paddingVertical: SPACE.md,
    fontFamily: FONT.regular,
    fontSize: 16,
    textAlignVertical: 'top',
  },
});

export default memo(TextField);
