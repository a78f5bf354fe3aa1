module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The allowlist keeps the server's secrets in the same .env out of the app.
  plugins: [
    ['module:react-native-dotenv', { allowlist: ['SERVER_URL'], quiet: true }],
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
