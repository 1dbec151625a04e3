// Jest applies this to every test. The real provider renders nothing until a native view reports its insets.
module.exports = require('react-native-safe-area-context/jest/mock').default;
