const reanimated = jest.requireActual('react-native-reanimated');

reanimated.setUpTests();

module.exports = reanimated;
