import {phone} from '../phone/state.js';
import {useStored} from '../phone/useStored.js';
import '../styles/frame.css';
import {APP_FRAME} from './appLife.js';
import Banner from './Banner.js';
import LockScreen from './LockScreen.js';

const PhoneFrame = () => (
  <main className="phone">
    <div className="screen">
      {useStored(phone.appOpen) ? (
        <>
          <iframe name={APP_FRAME} title="Dewpost" src="/app.html" />
          <Banner />
        </>
      ) : (
        <LockScreen />
      )}
    </div>
  </main>
);

export default PhoneFrame;
