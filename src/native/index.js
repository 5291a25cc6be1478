import {backgroundCheck} from './BackgroundCheck';
import {clipboard} from './Clipboard';
import {files} from './Files';
import {languages} from './Languages';
import MailView from './MailView';
import {network} from './Network';
import {notices} from './Notices';
import {randomBytes} from './RandomBytes';
import {secrets} from './Secrets';
import Skeleton from './Skeleton';

export const nativeServices = {
  backgroundCheck,
  clipboard,
  files,
  languages,
  network,
  notices,
  randomBytes,
  secrets,
  MailView,
  Skeleton,
};
