import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {DevSettings} from 'react-native';
import {createTapQueue} from '../../src/native/TapQueue.js';

const TOKEN_KEY = 'dev.pushToken';
const SAMPLE_PUSH = {sender: 'Dewpost', subject: 'A test notice'};

const restartAfter = async change => {
  await change;
  DevSettings.reload();
};

const latestPush = async serverUrl => {
  const token = await AsyncStorage.getItem(TOKEN_KEY);
  const {data} = await axios.get(`${serverUrl}/dev/pushes`);
  return data.pushes.findLast(push => push.token === token)?.payload;
};

/**
 * A PushChannel worked from the dev menu. It has no token until asked for one,
 * because a token silences the background check. Its test notice is a local
 * one, so it also returns `notices` with those taps taken out.
 */
export const createPush = ({serverUrl, notices}) => {
  const tokenListeners = new Set();
  const taps = {push: createTapQueue(), local: createTapQueue()};

  notices.onOpen(data =>
    ('sender' in data ? taps.push : taps.local).deliver(data),
  );

  DevSettings.addMenuItem('Push: use a fake token', () =>
    restartAfter(AsyncStorage.setItem(TOKEN_KEY, `phone-${Date.now()}`)),
  );
  DevSettings.addMenuItem('Push: use the background check', () =>
    restartAfter(AsyncStorage.removeItem(TOKEN_KEY)),
  );
  DevSettings.addMenuItem('Push: show a test notice', async () => {
    const push = (await latestPush(serverUrl)) ?? SAMPLE_PUSH;
    await notices.show({
      id: 'test-push',
      title: push.sender,
      body: push.subject,
      channelName: 'New mail',
      data: push,
    });
  });

  return {
    notices: {...notices, onOpen: taps.local.subscribe},
    pushChannel: {
      register: async () => {
        const token = await AsyncStorage.getItem(TOKEN_KEY);
        if (!token) {
          throw new Error('The dev menu has not asked for a token');
        }
        tokenListeners.forEach(listener => listener(token));
      },
      onToken: listener => {
        tokenListeners.add(listener);
        return () => {
          tokenListeners.delete(listener);
        };
      },
      onOpen: taps.push.subscribe,
    },
  };
};
