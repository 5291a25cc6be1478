import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import {useBreakAtDomain} from '../components/useBreakAtDomain';
import {answerDialog, useDialog} from '../stores/DialogStore';
import {layout, SPACE} from '../Tokens';

const dismiss = () => answerDialog(null);

const DialogHost = () => {
  const {t} = useTranslation();
  const {open, dialog} = useDialog();
  const detail = useBreakAtDomain(dialog?.detail);
  if (!dialog) {
    return null;
  }
  const {title, body, content, choices} = dialog;
  return (
    <Dialog
      open={open}
      title={title}
      body={body}
      detail={detail}
      onDismiss={dismiss}>
      {content}
      <View style={[layout.tight, styles.choices]}>
        {choices.map(({value, ...button}) => (
          <Button
            key={button.label}
            onPress={() => answerDialog(value)}
            {...button}
          />
        ))}
        <Button
          kind="plain"
          small
          label={choices.length > 0 ? t('action.cancel') : t('action.close')}
          onPress={dismiss}
        />
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({choices: {marginTop: SPACE.sm}});

export default memo(DialogHost);
