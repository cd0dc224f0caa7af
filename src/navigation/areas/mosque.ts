import {MosqueDetailsScreen} from '../../screens/mosque/MosqueDetailsScreen';
import {MyMosquesScreen} from '../../screens/mosque/MyMosquesScreen';
import {TimetableScreen} from '../../screens/mosque/timetable/TimetableScreen';
import type {StackRoutes} from '../stackRoute';

declare module '../../hooks/useAppNavigation' {
  interface Routes {
    MyMosques: undefined;
    /** Without `mosqueId` it creates a mosque. */
    MosqueDetails: {mosqueId?: string} | undefined;
    Timetable: {mosqueId?: string; month?: string} | undefined;
  }
}

export const mosqueRoutes: StackRoutes = {
  MyMosques: {path: 'mosque-admin', screen: MyMosquesScreen},
  MosqueDetails: {path: 'mosque-details', screen: MosqueDetailsScreen},
  Timetable: {path: 'timetable', screen: TimetableScreen},
};
