// React Native's own preset fails on zod 4 and leaves process.env.EXPO_OS undefined.
module.exports = { presets: ['babel-preset-expo'] }
