import {create} from 'zustand';

// `dialog` outlasts `open`, so that it keeps its words while it fades.
export const useDialog = create(() => ({open: false, dialog: null}));

export const answerDialog = value => {
  useDialog.getState().dialog?.resolve(value);
  useDialog.setState({open: false});
};

/**
 * Shows `{title, body, content, choices: [{value, label, icon, kind}]}`, and
 * resolves to the chosen value, or null if the user backs out.
 */
export const ask = dialog =>
  new Promise(resolve => {
    useDialog.getState().dialog?.resolve(null);
    useDialog.setState({open: true, dialog: {choices: [], ...dialog, resolve}});
  });

export const askToConfirm = ({label, kind = 'danger', ...dialog}) =>
  ask({...dialog, choices: [{value: true, label, kind}]});
