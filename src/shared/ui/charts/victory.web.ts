// victory-native passes native-only props to the DOM, so the browser uses Victory's own build.
export { VictoryArea, VictoryAxis, VictoryLine, VictoryScatter } from 'victory';
