export {calculateDay} from './prayer/calculate';
export {readQuickEntry} from './quickEntry/readQuickEntry';
