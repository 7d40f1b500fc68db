module.exports = {
  presets: ['expo/internal/babel-preset'],
  // Without it, the first use of any part of Paper runs all of them.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
