import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from '../components/Toast';
import {hideToast, useToast} from '../stores/ToastStore';
import {layout} from '../Tokens';

// Clear of the banner above the tabs, so that a late Undo cannot tap an ad.
const LIFT = 144;

const ToastHost = () => {
  const {toast} = useToast();
  const bottom = useSafeAreaInsets().bottom + LIFT;
  const act = () => {
    hideToast();
    toast.action.onPress();
  };
  return (
    toast && (
      <View style={[styles.host, {bottom}]}>
        <View style={[layout.column, styles.open]}>
          <Toast
            text={toast.text}
            icon={toast.icon}
            actionLabel={toast.action?.label}
            onAction={act}
          />
        </View>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  host: {position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none'},
  open: {pointerEvents: 'box-none'},
});

export default memo(ToastHost);
