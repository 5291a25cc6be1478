import {phone} from './state.js';

const others = ({id}) => phone.tray.get().filter(notice => notice.id !== id);

/** A notice is `{id, source, title, body, data}`, from `local` or `push`. */
export const postNotice = notice => phone.tray.set([notice, ...others(notice)]);

export const postPush = payload =>
  postNotice({
    id: crypto.randomUUID(),
    source: 'push',
    title: payload.sender,
    body: payload.subject,
    data: payload,
  });

export const tapNotice = notice => {
  phone.tray.set(others(notice));
  phone.tappedNotice.set(notice);
  phone.appOpen.set(true);
};

/** A tap waits in storage for its listener, so it outlasts a cold start. */
export const onNoticeTap = (source, listener) => {
  const deliver = () => {
    const notice = phone.tappedNotice.get();
    if (notice?.source === source) {
      phone.tappedNotice.set(null);
      listener(notice.data);
    }
  };
  const first = setTimeout(deliver);
  const unsubscribe = phone.tappedNotice.subscribe(deliver);
  return () => {
    clearTimeout(first);
    unsubscribe();
  };
};
