import {useDispatch, useSelector, useStore} from 'react-redux';
import {servicesOf, type AppState, type AppStore} from '../store';
import {selectFormat} from '../store/selectors';

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppStore = useStore.withTypes<AppStore>();

export const useServices = () => servicesOf(useAppStore());
export const useFormat = () => useAppSelector(selectFormat);
