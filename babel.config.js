module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // A release bundle fails to build without API_BASE_URL.
    ['module:react-native-dotenv', { allowUndefined: !api.env('production'), quiet: true }],
  ],
});
