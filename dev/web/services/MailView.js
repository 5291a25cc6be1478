import {useLayoutEffect, useRef} from 'react';
import '../styles/services.css';

const CLICKS = ['click', 'auxclick'];

const scrollToFragment = (mail, fragment) => {
  const name = CSS.escape(fragment);
  const target = mail.querySelector(`[id="${name}"], a[name="${name}"]`);
  (target ?? mail.documentElement).scrollIntoView();
};

/**
 * The sandbox runs none of the mail's scripts. It keeps this page's origin only
 * so that this page can listen for clicks inside it.
 */
const MailView = ({document: html, label, onLink}) => {
  const frame = useRef(null);

  // With srcdoc, links would be live until the slowest image had loaded.
  useLayoutEffect(() => {
    const mail = frame.current.contentDocument;
    mail.write(html);
    mail.close();
  }, [html]);

  useLayoutEffect(() => {
    const mail = frame.current.contentDocument;
    const onClick = event => {
      const link = event.target.closest(':any-link');
      if (link && event.button !== 2) {
        event.preventDefault();
        const href = link.getAttribute('href').trim();
        if (href.startsWith('#')) {
          scrollToFragment(mail, href.slice(1));
        } else {
          onLink(href);
        }
      }
    };
    CLICKS.forEach(type => mail.addEventListener(type, onClick));
    return () =>
      CLICKS.forEach(type => mail.removeEventListener(type, onClick));
  }, [html, onLink]);

  // A frame never drops a content security policy, so each document gets its own.
  return (
    <iframe
      key={html}
      ref={frame}
      title={label}
      sandbox="allow-same-origin"
      className="mail-view"
    />
  );
};

export default MailView;
