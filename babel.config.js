module.exports = function createBabelConfig(api) {
  return {
    presets: ["babel-preset-expo"],
    // app.json enables React Compiler in Metro only. The tests must run the code that ships.
    overrides: api.env("test") ? [{ test: "./src", plugins: ["babel-plugin-react-compiler"] }] : [],
  };
};
