// Jest applies this to every test. The real sheet needs native modules, so the Chromium tests cover it.
module.exports = { __esModule: true, ...require('@gorhom/bottom-sheet/mock') };
