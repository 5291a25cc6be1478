import AppIcon from '../frame/AppIcon.js';
import '../styles/controls.css';
import '../styles/panel.css';
import ClockCard from './cards/ClockCard.js';
import DnsCard from './cards/DnsCard.js';
import MailCard from './cards/MailCard.js';
import NotificationsCard from './cards/NotificationsCard.js';
import PhoneCard from './cards/PhoneCard.js';
import SignUpCard from './cards/SignUpCard.js';
import StoreCard from './cards/StoreCard.js';

const Panel = () => (
  <aside className="panel" aria-label="Panel">
    <header className="masthead">
      <AppIcon size={46} />
      <h1>Dewpost preview</h1>
      <p>
        The app and its server are real. This panel plays the world around them.
      </p>
    </header>
    <MailCard />
    <SignUpCard />
    <PhoneCard />
    <NotificationsCard />
    <StoreCard />
    <ClockCard />
    <DnsCard />
  </aside>
);

export default Panel;
