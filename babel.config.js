const releaseServerUrl = () => {
  const setting = process.env.DEWPOST_SERVER_URL ?? '';
  const url = URL.canParse(setting) ? new URL(setting) : null;
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error(
      'A release needs DEWPOST_SERVER_URL, in the environment or in .env: ' +
        "the server's HTTPS address with no path, such as https://api.example.com",
    );
  }
  return url.origin;
};

const settingsFor = environment => {
  switch (environment) {
    case 'test':
      return {};
    case 'development':
      return {'process.env.PORT': process.env.PORT};
    default:
      return {'process.env.DEWPOST_SERVER_URL': releaseServerUrl()};
  }
};

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [['transform-define', settingsFor(api.env())]],
});
