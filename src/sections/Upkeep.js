import {memo, useEffect} from 'react';
import {useDeviceSync} from '../hooks/useDeviceSync';
import {useLiveMail} from '../hooks/useLiveMail';
import {useNoticeUpkeep} from '../hooks/useNotifications';
import {followNoticeTaps} from '../services/NoticeTaps';

/** The work that goes on behind every screen, apart so that it renders none. */
const Upkeep = () => {
  useEffect(followNoticeTaps, []);
  useLiveMail();
  useDeviceSync();
  useNoticeUpkeep();
  return null;
};

export default memo(Upkeep);
