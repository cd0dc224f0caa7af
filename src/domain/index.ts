export {calculateDay} from './prayer/calculate';
