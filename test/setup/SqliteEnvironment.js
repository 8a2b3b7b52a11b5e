const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

// Shared by a worker's test files, so that it is compiled once. Each database has its own file.
let sqlite3;

async function loadSqlite() {
  const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
  // A failed statement throws. By default, sqlite-wasm would also print a warning about it.
  globalThis.sqlite3ApiConfig = { warn() {} };
  return initializeSqlite();
}

/** Loads sqlite-wasm outside Jest's module system, which cannot run its `import.meta`. */
module.exports = class SqliteEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    sqlite3 ??= await loadSqlite();
    this.global.sqlite3 = sqlite3;
  }
};
