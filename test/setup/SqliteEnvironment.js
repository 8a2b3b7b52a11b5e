const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/** Loads sqlite-wasm outside Jest's module system, which cannot run its `import.meta`. */
module.exports = class SqliteEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
    // A failed statement throws. By default, sqlite-wasm would also print a warning about it.
    globalThis.sqlite3ApiConfig = { warn() {} };
    this.global.sqlite3 = await initializeSqlite();
  }
};
