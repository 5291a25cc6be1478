import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../Theme';
import {layout, SPACE} from '../Tokens';
import IconTile from './IconTile';
import Txt from './Txt';

const ICONS = [
  [/^image\//, 'fileImage'],
  [/^audio\//, 'fileMusic'],
  [/^video\//, 'filePlay'],
  [/^message\//, 'mail'],
  [/calendar/, 'calendar'],
  [/spreadsheet|excel|csv/, 'fileSpreadsheet'],
  [/zip|compressed|[-.]rar|x-tar/, 'fileArchive'],
  [/^text\/|pdf|word|document/, 'fileText'],
];

const iconFor = type => ICONS.find(([kind]) => kind.test(type))?.[1] ?? 'file';

/** `children` is the row's button; `progress` runs from 0 to 1. */
const FileRow = ({
  name,
  type,
  note,
  noteTone = 'muted',
  progress,
  children,
}) => {
  const bar = {width: `${progress * 100}%`, backgroundColor: useTheme().accent};
  return (
    <View style={[layout.row, styles.row]}>
      <IconTile icon={iconFor(type)} />
      <View style={layout.fill}>
        <Txt font="semibold" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Txt>
        <Txt size="secondary" tone={noteTone}>
          {note}
        </Txt>
      </View>
      {children}
      {progress > 0 && <View style={[styles.bar, bar]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: 10,
    paddingVertical: 9,
  },
  bar: {position: 'absolute', left: 0, bottom: 0, height: 3},
});

export default memo(FileRow);
