import logo from '../../icon/logo.svg';
import './styles/page.css';

const fonts = import.meta.glob('../../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

// As on the phones, a font's family is its file's name.
for (const [file, url] of Object.entries(fonts)) {
  const [, family] = /([^/]+)\.ttf$/.exec(file);
  document.fonts.add(new FontFace(family, `url("${url}")`, {display: 'block'}));
}

document.head.append(
  Object.assign(document.createElement('link'), {rel: 'icon', href: logo}),
);
