export {AddReadingScreen} from './AddReadingScreen';
export {Attribution} from './Attribution';
export {SpotScreen} from './SpotScreen';
