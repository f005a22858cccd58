// Metro finds this file only under this name. With a .cjs extension it adds React Native's preset, and bundling fails.
// That preset cannot replace this one: it fails on zod 4 and leaves process.env.EXPO_OS undefined.
export default {
  presets: ['babel-preset-expo'],
  // Leaves Paper's unused components out of release bundles.
  env: { production: { plugins: ['react-native-paper/babel'] } }
}
